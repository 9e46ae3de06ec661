// Joins the ridges of neighbouring rows, or columns, into straight pieces of paint.
import {best, linkChains, median, sum} from '../numbers.js';

const MIN_RIDGES = 4;
const SLOPE_RIDGES = 6;

function mismatch(chain, ridge) {
  const last = chain[chain.length - 1];
  const reach = (last.width + ridge.width) / 2 + 1.5;
  if (Math.abs(ridge.centre - last.centre) > 3 * reach) return 1;
  if (Math.max(last.width, ridge.width) > 2 * Math.min(last.width, ridge.width) + 2) return 1;
  const earlier = chain[Math.max(0, chain.length - SLOPE_RIDGES)];
  const slope = (last.centre - earlier.centre) / (last.at - earlier.at || 1);
  return Math.abs(last.centre + slope * (ridge.at - last.at) - ridge.centre) / reach;
}

/** Cuts a chain at its bends, so that a curve becomes several straight pieces. */
function straighten(chain) {
  if (chain.length < MIN_RIDGES) return [];
  const [first, last] = [chain[0], chain.at(-1)];
  const slope = (last.centre - first.centre) / (last.at - first.at);
  const bend = ({at, centre, width}) =>
    Math.abs(first.centre + slope * (at - first.at) - centre) / (1.5 + 0.3 * width);
  const corner = best(chain, bend);
  if (bend(corner) < 1) return [chain];
  const index = chain.indexOf(corner);
  return [...straighten(chain.slice(0, index + 1)), ...straighten(chain.slice(index))];
}

function fitStroke(chain) {
  const mean = valueOf => sum(chain.map(valueOf)) / chain.length;
  const [at, centre] = [mean(ridge => ridge.at), mean(ridge => ridge.centre)];
  const slope =
    mean(ridge => (ridge.at - at) * (ridge.centre - centre)) / mean(ridge => (ridge.at - at) ** 2);
  return {
    from: chain[0].at,
    to: chain.at(-1).at,
    start: centre + slope * (chain[0].at - at),
    slope,
    width: median(chain.map(ridge => ridge.width)),
    contrast: median(chain.map(ridge => ridge.contrast)),
  };
}

/**
 * `scans` holds the ridges of every `pitch`th row, from row 0. A stroke runs over the rows
 * `from`–`to`, from the column `start`, by `slope` columns a row. Scans of columns swap the two.
 */
export const findStrokes = (scans, pitch) =>
  linkChains(scans, {
    distance: mismatch,
    isOpen: (chain, step) => chain[chain.length - 1].at >= (step - 2) * pitch,
  })
    .flatMap(straighten)
    .map(fitStroke);

/** Where a stroke, carried on if need be, meets the row (or column) `at`. */
export const strokeAt = ({from, start, slope}, at) => start + slope * (at - from);

export const strokeLength = ({from, to, slope}) => (to - from) * Math.sqrt(1 + slope * slope);
