import {setAccountEntitlements} from './entitlementStore';
import {createPersistedStore} from './persistedStore';

const SIGNED_OUT = {user: null, signedInAt: null, accountUses: {}};

/**
 * Who is signed in, cached so that it is known offline; the token itself is in the keychain.
 * `accountUses` holds each month's count of uses as the server last gave it.
 */
export const useSession = createPersistedStore('session', SIGNED_OUT);

export const currentUser = () => useSession.getState().user;

export async function openSession(services, {token, user}) {
  await services.token.write(token);
  useSession.setState({...SIGNED_OUT, user, signedInAt: new Date().toISOString()});
}

/** Forgets the account and its rewards. The phone's count of uses and its purchases stay. */
export async function closeSession(services) {
  useSession.setState(SIGNED_OUT);
  setAccountEntitlements([]);
  await services.token.clear();
}
