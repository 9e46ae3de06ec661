import {callApi} from '../api';
import {keepLegacyPurchase, useEntitlements} from '../entitlementStore';

async function present(services, proof) {
  const {entitlement} = await callApi(services, {
    method: 'post',
    url: '/entitlements/legacy',
    data: {signedAppTransaction: proof},
  });
  keepLegacyPurchase(entitlement);
  useEntitlements.setState({unlinkedProof: entitlement.userId ? null : proof});
}

/** Has the server check the store's record of this download. A paid one is VIP for life. */
export const verifyLegacyPurchase = async services =>
  present(services, await services.billing.getDownloadProof());

/** Gives a purchase that was verified without an account to the first one that signs in. */
export async function linkLegacyPurchase(services) {
  const {unlinkedProof} = useEntitlements.getState();
  if (unlinkedProof) await present(services, unlinkedProof);
}
