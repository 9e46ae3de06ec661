import {addCalendarMonth} from './calendar.js';

export const PLANS = ['month', 'quarter', 'year'];

const millis = date => new Date(date).getTime();
const endOf = ({endsAt}) => (endsAt === null ? Infinity : millis(endsAt));

/** A null end is a lifetime purchase. A missing or unreadable one grants nothing. */
export const isActive = (entitlement, now = new Date()) => endOf(entitlement) > millis(now);

export const isVip = (entitlements, now = new Date()) =>
  entitlements.some(entitlement => isActive(entitlement, now));

/** Sums up a list by the active entitlement that lasts longest. */
export function vipStatus(entitlements, now = new Date()) {
  const active = entitlements.filter(entitlement => isActive(entitlement, now));
  if (active.length === 0) {
    return {active: false, lifetime: false, endsAt: null, autoRenew: false, source: null};
  }
  const longest = active.reduce((best, next) => (endOf(next) > endOf(best) ? next : best));
  return {
    active: true,
    lifetime: longest.endsAt === null,
    endsAt: longest.endsAt,
    autoRenew: Boolean(longest.autoRenew),
    source: longest.source,
  };
}

/** Rewards stack: a new one starts now, or when the user's latest reward ends. */
export function nextRewardPeriod(latestEnd, now) {
  const startsAt = new Date(Math.max(millis(now), latestEnd ? millis(latestEnd) : 0));
  return {startsAt, endsAt: addCalendarMonth(startsAt)};
}
