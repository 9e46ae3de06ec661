import {REJECT_REASONS} from '@kerbsight/rules';
import i18next, {t} from 'i18next';

const locale = () => i18next.resolvedLanguage;
const dated = options => date => new Date(date).toLocaleString(locale(), options);

export const formatDate = dated({dateStyle: 'medium'});
export const formatDateTime = dated({dateStyle: 'medium', timeStyle: 'short', hourCycle: 'h23'});
export const formatNumber = number => number.toLocaleString(locale());

export function formatAge(date) {
  const minutes = Math.floor((Date.now() - new Date(date)) / 60_000);
  const ago = (amount, unit) =>
    new Intl.RelativeTimeFormat(locale()).format(-Math.floor(amount), unit);
  if (minutes < 1) return t('common.justNow');
  if (minutes < 60) return ago(minutes, 'minute');
  return minutes < 48 * 60 ? ago(minutes / 60, 'hour') : ago(minutes / (24 * 60), 'day');
}

/** Day 1 is Monday, as was 1 January 2024. */
export const formatWeekday = day => dated({weekday: 'short'})(new Date(2024, 0, day));

function formatDays(days) {
  const sorted = [...new Set(days)].sort();
  if (sorted.length === 7) return t('hours.everyDay');
  const isRun = sorted.length > 2 && sorted.at(-1) - sorted[0] === sorted.length - 1;
  return isRun
    ? `${formatWeekday(sorted[0])}–${formatWeekday(sorted.at(-1))}`
    : formatList(sorted.map(formatWeekday));
}

export const formatList = items => new Intl.ListFormat(locale(), {style: 'narrow'}).format(items);

const FIELD_FORMATS = {
  hours: hours => hours.map(({days, from, to}) => `${formatDays(days)} ${from}–${to}`).join('\n'),
  maxStayMinutes: minutes =>
    minutes % 60 ? t('hours.minutes', {count: minutes}) : t('hours.hours', {count: minutes / 60}),
};

/** The value of one of a spot's fields, as text. */
export const formatField = (name, value) =>
  (value ?? '') === '' ? t('common.notGiven') : (FIELD_FORMATS[name] ?? String)(value);

export const formatReason = reason =>
  REJECT_REASONS.includes(reason) ? t(`reasons.${reason}`) : reason;
export const formatAddress = address => address || t('common.noAddress');
export const formatName = (name, id) => name || t('common.unnamed', {id: id.slice(-6)});
export const formatError = ({code}) => t([`errors.${code}`, 'errors.other']);
