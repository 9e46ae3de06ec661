import {isActive, vipStatus} from '@kerbsight/rules';
import {t} from 'i18next';
import {formatDate} from '../format';

const byStart = (a, b) => new Date(a.startsAt) - new Date(b.startsAt);

/** A lease's end is only when Google Play is asked again, so it is never shown as a date. */
function describeEnd({endsAt, autoRenew, leased}) {
  if (leased) return t(autoRenew ? 'vip.status.renewsInPlay' : 'vip.status.endsInPlay');
  return t(autoRenew ? 'vip.status.renews' : 'vip.status.until', {date: formatDate(endsAt)});
}

function summarise(active) {
  const {lifetime, endsAt} = vipStatus(active);
  if (lifetime) return t('vip.status.lifetime');
  return describeEnd(
    active.find(each => each.autoRenew) ?? active.find(each => each.endsAt === endsAt),
  );
}

function describeDates(entitlement) {
  const {source, startsAt, endsAt} = entitlement;
  if (endsAt === null) return t('vip.dates.lifetime', {from: formatDate(startsAt)});
  if (source === 'subscription' && isActive(entitlement)) return describeEnd(entitlement);
  return t('vip.dates.range', {from: formatDate(startsAt), to: formatDate(endsAt)});
}

function phaseOf(entitlement) {
  if (!isActive(entitlement)) return 'ended';
  return new Date(entitlement.startsAt) > new Date() ? 'queued' : 'active';
}

/**
 * What the screens say of a list of entitlements: `vip` with its one-line `summary`, the subscribed
 * `plan`, the count of `rewardMonths`, and `periods` to list, the running ones first.
 */
export function describeMembership(entitlements) {
  // A paid download is held by both the phone and the account.
  const all = [...new Map(entitlements.map(each => [each.id, each])).values()].sort(byStart);
  const active = all.filter(each => isActive(each));
  const ended = all.filter(each => !active.includes(each) && !each.leased).reverse();
  return {
    vip: active.length > 0,
    lifetime: vipStatus(active).lifetime,
    summary: active.length > 0 ? summarise(active) : null,
    plan: active.findLast(({source}) => source === 'subscription')?.plan ?? null,
    rewardMonths: all.filter(({source}) => source === 'reward').length,
    periods: [...active, ...ended].map(each => ({
      id: each.id,
      source: each.source,
      title: t(`vip.sources.${each.plan ?? each.source}`),
      dates: describeDates(each),
      phase: phaseOf(each),
    })),
  };
}
