import {callApi, expireSession} from '../api';
import {forgetContributions} from '../contribute/submissions';
import {setAccountEntitlements} from '../entitlementStore';
import {currentUser, useSession} from '../sessionStore';
import {linkLegacyPurchase} from './legacyPurchase';
import {newestWins} from './newestWins';
import {syncQuota} from './quotaSync';

const keepAccount = newestWins(([{user}, {entitlements}]) => {
  if (user.id !== currentUser()?.id) return;
  // Screens that watch the user are left alone when nothing changed.
  if (JSON.stringify(user) !== JSON.stringify(currentUser())) useSession.setState({user});
  setAccountEntitlements(entitlements);
});

/** The account was deleted on another phone, or by a call whose answer was lost. */
async function forgetAccount(services, user) {
  await forgetContributions(services, user);
  if (currentUser()?.id === user.id) await expireSession(services);
}

/**
 * Fetches the signed-in user with their ban, rewards and uses; signed out it does nothing. It never
 * rejects: after a failure the cached values stand.
 */
export async function refreshAccount(services) {
  const user = currentUser();
  if (!user) return;
  const answers = [callApi(services, {url: '/me'}), callApi(services, {url: '/entitlements'})];
  await Promise.allSettled([
    keepAccount(Promise.all(answers)),
    answers[0].catch(({code}) => code === 'notFound' && forgetAccount(services, user)),
    syncQuota(services),
    linkLegacyPurchase(services),
  ]);
}
