import {callApi, expireSession} from '../api';
import {setAccountEntitlements} from '../entitlementStore';
import {currentUser, useSession} from '../sessionStore';
import {linkLegacyPurchase} from './legacyPurchase';
import {newestWins} from './newestWins';
import {syncQuota} from './quotaSync';

const keepAccount = newestWins(({user, entitlements}) => {
  if (user.id !== currentUser()?.id) return;
  // Screens that watch the user are left alone when nothing changed.
  if (JSON.stringify(user) !== JSON.stringify(currentUser())) useSession.setState({user});
  setAccountEntitlements(entitlements);
});

async function fetchAccount(services) {
  const [{user}, {entitlements}] = await Promise.all([
    callApi(services, {url: '/me'}),
    callApi(services, {url: '/entitlements'}),
  ]);
  return {user, entitlements};
}

/**
 * Fetches the signed-in user with their ban, rewards and uses; signed out it does nothing. It never
 * rejects: after a failure the cached values stand.
 */
export async function refreshAccount(services) {
  const user = currentUser();
  if (!user) return;
  const [account] = await Promise.allSettled([
    keepAccount(fetchAccount(services)),
    syncQuota(services),
    linkLegacyPurchase(services),
  ]);
  const deletedElsewhere = account.reason?.code === 'notFound' && currentUser()?.id === user.id;
  if (deletedElsewhere) await expireSession(services);
}
