import {freeStatus} from '@kerbsight/rules';
import dayjs from 'dayjs';
import {t} from 'i18next';
import memoize from 'lodash/memoize';
import {freeAt} from './findSpots';

const PIN_TONES = {true: 'free', false: 'closed', null: 'unknown'};

export const spotTitle = spot => spot.addressText.trim() || t('parking.noAddress');

export const formatPosition = ({lat, lng}) => `${lat.toFixed(5)}, ${lng.toFixed(5)}`;

export function formatDistance(metres) {
  if (metres < 995) return t('parking.metres', {value: Math.round(metres / 10) * 10});
  return t('parking.kilometres', {value: (metres / 1000).toFixed(metres < 99_950 ? 1 : 0)});
}

export function formatStay(minutes) {
  const inHours = minutes >= 60 && minutes % 30 === 0;
  return inHours
    ? t('parking.hoursLong', {value: minutes / 60})
    : t('parking.minutesLong', {value: minutes});
}

/** Whether the spot is free at `now`, as a Badge's props, and when that changes. */
export function describeFreedom(spot, now) {
  const {free, changesAt} = freeStatus(spot.hours, now);
  if (free === null) return {badge: {tone: 'accent', label: t('parking.checkSigns')}};
  const badge = free
    ? {tone: 'success', label: t('parking.freeNow')}
    : {label: t('parking.notFreeNow')};
  if (!changesAt) return {badge};
  const time = dayjs(changesAt).format(
    dayjs(changesAt).diff(now, 'hour') < 18 ? 'HH:mm' : 'ddd HH:mm',
  );
  return {badge, change: t(free ? 'parking.freeUntil' : 'parking.freeFrom', {time})};
}

/** The map page's pins for these spots. */
export function toPins(spots, now, language) {
  const isFree = freeAt(now);
  const labelOf = memoize(
    (free, stay) => {
      const state =
        free !== null && t(free ? 'parking.freeNow' : 'parking.notFreeNow', {lng: language});
      const limit =
        stay &&
        (state ? formatStay(stay) : t('parking.maxStay', {stay: formatStay(stay), lng: language}));
      return [state, limit].filter(Boolean).join(' · ');
    },
    (free, stay) => `${free} ${stay}`,
  );
  return spots.map(spot => {
    const {id, lat, lng, maxStayMinutes} = spot;
    const free = isFree(spot);
    return {id, lat, lng, tone: PIN_TONES[free], label: labelOf(free, maxStayMinutes)};
  });
}
