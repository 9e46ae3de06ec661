// Learns the point of the picture that we drive towards, however the phone is mounted. The road's
// lines meet there, and the vehicles that we pass spread out from there.
import {contains} from '../geometry.js';
import {median, sum} from '../violations/numbers.js';
import {findRidges} from '../violations/observe/ridges.js';
import {findStrokes, strokeLength} from '../violations/observe/strokes.js';
import {findVanishingPoints} from '../violations/scene/vanishingPoint.js';

// Doubts are standard deviations, as shares of the picture's longer side. A witness's doubt is its
// `first` after one vote, and falls towards its `least` as far as its votes agree.
const MOUNT_DOUBT = 0.06;
const WITNESSES = {
  paint: {first: 0.04, least: 0.015, kept: 30},
  vehicles: {first: 0.2, least: 0.03, kept: 300},
};
// A vote farther than this share of the width from the middle comes from crossing traffic or a turn.
const MAX_ASKEW = 0.3;
const KEPT_HORIZONS = 300;
// The horizon crosses a car about this far down, seen from a windscreen.
const HORIZON_DEPTH = 0.25;
const HORIZON_REACH = 0.06;
const PAINT = {widths: [2, 5, 12, 28], pitch: 2, minLength: 8, maxSlope: 7};

export const longSide = ({width, height}) => Math.max(width, height);

function whereLinesMeet({sec, levels: [grey], scale}, boxes, horizon) {
  const {data, width, height} = grey;
  const isClear = (x, y) => !boxes.some(box => contains(box, {x: x / scale, y: y / scale}));
  const rows = Array.from({length: Math.floor(height / PAINT.pitch)}, (_, step) => {
    const y = step * PAINT.pitch;
    if (y < horizon * scale) return [];
    const ridges = findRidges(data.subarray(y * width, (y + 1) * width), y, PAINT.widths);
    return ridges.filter(ridge => isClear(ridge.centre, y));
  });
  const strokes = findStrokes(rows, PAINT.pitch).filter(
    stroke => strokeLength(stroke) >= PAINT.minLength && Math.abs(stroke.slope) <= PAINT.maxSlope,
  );
  const [point] = findVanishingPoints([{sec, strokes, vehicles: []}], grey);
  const isOnHorizon = Math.abs(point.y - horizon * scale) < HORIZON_REACH * longSide(grey);
  return isOnHorizon && !point.isGuess ? point.x / scale : null;
}

export function createHeading(size) {
  const side = longSide(size);
  const votes = {paint: [], vehicles: []};
  let horizons = [size.height / 2];
  const vote = (witness, x) => {
    if (x === null || Math.abs(x / size.width - 0.5) > MAX_ASKEW) return;
    votes[witness] = [...votes[witness].slice(1 - WITNESSES[witness].kept), x];
  };

  function opinionOf([witness, all]) {
    if (all.length === 0) return [];
    const {first, least} = WITNESSES[witness];
    const x = median(all);
    const scatter = median(all.map(each => Math.abs(each - x)));
    return {x, doubt: Math.hypot(least * side, (first * side) / Math.sqrt(all.length), scatter)};
  }

  return {
    /** `originX` is where the vehicle would be if it were far away, if that can be told. */
    learnFromVehicle(box, originX) {
      horizons = [...horizons.slice(1 - KEPT_HORIZONS), box.y + HORIZON_DEPTH * box.h];
      vote('vehicles', originX);
    },

    /** Reads the paint of a grey frame, outside the vehicles' `boxes`. */
    learnFromPaint(frame, boxes) {
      vote('paint', whereLinesMeet(frame, boxes, median(horizons)));
    },

    /** {x, y, doubt}, in pixels. */
    ahead() {
      const middle = {x: size.width / 2, doubt: MOUNT_DOUBT * side};
      const opinions = [middle, ...Object.entries(votes).flatMap(opinionOf)];
      const weight = sum(opinions.map(({doubt}) => doubt ** -2));
      const x = sum(opinions.map(opinion => opinion.x * opinion.doubt ** -2)) / weight;
      return {x, y: median(horizons), doubt: weight ** -0.5};
    },
  };
}
