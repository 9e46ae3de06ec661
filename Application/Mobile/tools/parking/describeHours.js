import dayjs from 'dayjs';
import {t} from 'i18next';

export const WEEK = [1, 2, 3, 4, 5, 6, 7];

/** `pattern` is one of dayjs's: dd, ddd or dddd. */
export const dayName = (day, pattern) =>
  dayjs()
    .day(day % 7)
    .format(pattern);

/** [1, 2, 3, 6] gives "Mon–Wed, Sat". */
export function formatDays(days) {
  const runs = [];
  for (const day of WEEK.filter(each => days.includes(each))) {
    if (days.includes(day - 1)) runs.at(-1).push(dayName(day, 'ddd'));
    else runs.push([dayName(day, 'ddd')]);
  }
  if (runs[0].length === WEEK.length) return t('parking.everyDay');
  return runs
    .flatMap(run => (run.length > 2 ? t('parking.dayRange', {from: run[0], to: run.at(-1)}) : run))
    .join(t('parking.daySeparator'));
}

export function formatPeriod({from, to}) {
  if (from === '00:00' && to === '24:00') return t('parking.allDay');
  return to < from ? t('parking.overnight', {from, to}) : `${from}–${to}`;
}
