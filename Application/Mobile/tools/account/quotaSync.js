import {quotaMonth} from '@kerbsight/rules';
import {callApi} from '../api';
import {keptUses, raiseUses, useQuota} from '../quotaStore';
import {currentUser, useSession} from '../sessionStore';

const RESEND_MS = 60_000;

/** The months, since signing in, in which the phone has counted more than the account knows. */
function unsentMonths() {
  const {user, signedInAt, accountUses} = useSession.getState();
  if (!user) return [];
  return Object.keys(useQuota.getState().ledgers).filter(
    month => month >= quotaMonth(signedInAt) && keptUses(month) > (accountUses[month] ?? 0),
  );
}

async function exchange(services, month) {
  const {id} = currentUser();
  const {used} = await callApi(services, {
    method: 'put',
    url: `/quota/${month}`,
    data: {used: keptUses(month), deviceId: useQuota.getState().deviceId ?? undefined},
  });
  if (currentUser()?.id !== id) return;
  useSession.setState(({accountUses}) => ({accountUses: {...accountUses, [month]: used}}));
  raiseUses(month, used, id);
}

// After a failure the phone's count stands, and the month is still unsent.
const exchangeAll = (services, months) =>
  Promise.allSettled([...new Set(months)].map(month => exchange(services, month)));

/** Brings this month's count on the phone and in the account to the larger of the two. */
export const syncQuota = services =>
  exchangeAll(services, [quotaMonth(new Date()), ...unsentMonths()]);

/** Sends each use as it is kept, and again until it arrives. Returns the way to stop. */
export function sendUsesAsKept(services) {
  const send = () => exchangeAll(services, unsentMonths());
  const timer = setInterval(send, RESEND_MS);
  const unsubscribe = useQuota.subscribe((now, before) => now.ledgers !== before.ledgers && send());
  return () => {
    clearInterval(timer);
    unsubscribe();
  };
}
