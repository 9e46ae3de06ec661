const DAY = 24 * 60;
const WEEK = 7 * DAY;

/** Hours list the periods in which parking is free. Days run from 1 (Monday) to 7. */
export const ALWAYS_FREE = [{days: [1, 2, 3, 4, 5, 6, 7], from: '00:00', to: '24:00'}];

export const MAX_PERIODS = 7;

const minutesOf = time => Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
const wrap = minutes => ((minutes % WEEK) + WEEK) % WEEK;
const minuteOfWeek = date =>
  wrap((date.getDay() - 1) * DAY + date.getHours() * 60 + date.getMinutes());

// A period that ends before it starts runs past midnight, and belongs to the day it starts on.
const stretchesOf = hours =>
  hours.flatMap(({days, from, to}) =>
    days.map(day => ({
      start: (day - 1) * DAY + minutesOf(from),
      length: minutesOf(to) - minutesOf(from) + (to > from ? 0 : DAY),
    })),
  );

const covers = (stretches, minute) =>
  stretches.some(({start, length}) => wrap(minute - start) < length);

/** Whether parking is free by the device's clock, or null when the spot gives no hours. */
export const isFreeNow = (hours, now = new Date()) =>
  hours?.length ? covers(stretchesOf(hours), minuteOfWeek(new Date(now))) : null;

/** `isFreeNow`, with the moment when that next changes (null when it never does). */
export function freeStatus(hours, now = new Date()) {
  if (!hours?.length) return {free: null, changesAt: null};
  const date = new Date(now);
  const stretches = stretchesOf(hours);
  const minute = minuteOfWeek(date);
  const free = covers(stretches, minute);
  const waits = stretches
    .flatMap(({start, length}) => [start, start + length])
    .filter(edge => covers(stretches, edge) !== free)
    .map(edge => wrap(edge - minute));
  if (waits.length === 0) return {free, changesAt: null};
  // setMinutes moves the wall clock, so the answer holds across a daylight-saving change.
  date.setMinutes(date.getMinutes() + Math.min(...waits), 0, 0);
  return {free, changesAt: date};
}
