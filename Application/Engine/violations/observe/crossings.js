// A zebra crossing is a band of rows in which paint and road take turns at an even pace.
import {best, median, splitWhere} from '../numbers.js';

const MIN_STRIPES = 4;
const MIN_STRIPE_WIDTH = 6;
const MIN_ROWS = 3;
const MAX_MISSED_ROWS = 5;

const isAlike = (a, b, ratio) => Math.max(a, b) < ratio * Math.min(a, b);

function areNeighbours(a, b) {
  const painted = (a.width + b.width) / 2 / (b.centre - a.centre);
  return isAlike(a.width, b.width, 1.7) && painted > 0.25 && painted < 0.75;
}

function stripesIn(ridges) {
  const wide = ridges.filter(({width}) => width >= MIN_STRIPE_WIDTH);
  if (wide.length < MIN_STRIPES) return [];
  const runs = splitWhere(wide, (a, b) => !areNeighbours(a, b));
  const run = best(runs, ({length}) => length) ?? [];
  const gaps = run.slice(1).map((ridge, index) => ridge.centre - run[index].centre);
  const pitch = median(gaps);
  if (gaps.filter(gap => isAlike(gap, pitch, 1.2)).length < MIN_STRIPES - 1) return [];
  return {row: run[0].at, left: run[0].centre, right: run.at(-1).centre, pitch};
}

/** From each row's ridges to `{top, bottom, left, right, pitch}`. Fences and windows pass too. */
export const findCrossings = rows =>
  splitWhere(
    rows.flatMap(stripesIn),
    (a, b) => b.row - a.row > MAX_MISSED_ROWS || !isAlike(a.pitch, b.pitch, 1.3),
  )
    .filter(band => band.length >= MIN_ROWS)
    .map(band => ({
      top: band[0].row,
      bottom: band.at(-1).row,
      left: Math.min(...band.map(({left}) => left)),
      right: Math.max(...band.map(({right}) => right)),
      pitch: median(band.map(({pitch}) => pitch)),
    }));
