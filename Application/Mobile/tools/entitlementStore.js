import {createPersistedStore} from './persistedStore';

export const useEntitlements = createPersistedStore('entitlements', {entitlements: []});

const isVip = ({entitlements}) =>
  entitlements.some(({endsAt}) => endsAt === null || new Date(endsAt) > new Date());

export const useIsVip = () => useEntitlements(isVip);
export const isVipNow = () => isVip(useEntitlements.getState());
