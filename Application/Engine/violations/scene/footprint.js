// Where a vehicle meets the road, from its box.
import {area, intersection, overlap} from '../../geometry.js';
import {best} from '../numbers.js';
import {focalLength} from '../view.js';

const CAR = {widthM: 1.8, lengthInWidths: 1.5};
// Lengths are less than the real ones, because a rounded nose adds less to a box than a corner.
const SHAPES = {
  truck: {widthM: 2.2, lengthInWidths: 2},
  bus: {widthM: 2.5, lengthInWidths: 3},
  motorcycle: {widthM: 0.8, lengthInWidths: 2},
  bicycle: {widthM: 0.6, lengthInWidths: 2},
};
const EDGE_PIXELS = 4;
const MENDING = {withinSec: 2, leastShare: 0.6};
const MAX_HIDDEN_SHARE = 0.25;
const SAME_VEHICLE_OVERLAP = 0.6;

export const shapeOf = label => SHAPES[label] ?? CAR;

/** Whether a nearer vehicle stands in front of this one's wheels. */
function isHidden({box}, vehicles) {
  const wheels = {...box, y: box.y + 0.8 * box.h, h: 0.2 * box.h};
  return vehicles.some(
    other =>
      other.box.y + other.box.h > box.y + 1.1 * box.h &&
      overlap(box, other.box) < SAME_VEHICLE_OVERLAP &&
      area(intersection(wheels, other.box)) > MAX_HIDDEN_SHARE * area(wheels),
  );
}

/**
 * The end of the vehicle that faces us, on the road: its `row`, middle `x` and `width`. The box of
 * a vehicle to one side also holds its flank, which hangs over the next lane in the picture only.
 */
export function footprintOf(vehicle, {horizon, vehicles}, view) {
  const {x, y, w, h} = vehicle.box;
  const isLeft = x + w / 2 < horizon.x;
  const aside = Math.max(0, isLeft ? horizon.x - x - w : x - horizon.x);
  const width = w / (1 + (shapeOf(vehicle.label).lengthInWidths * aside) / focalLength(view));
  return {
    box: vehicle.box,
    side: isLeft ? -1 : 1,
    row: y + h,
    x: isLeft ? x + width / 2 : x + w - width / 2,
    width,
    isCutAtSide: x < EDGE_PIXELS || x + w > view.width - EDGE_PIXELS,
    isCutBelow: y + h > view.height - EDGE_PIXELS,
    isHidden: isHidden(vehicle, vehicles),
  };
}

/**
 * Mends the footprints that the side of the picture cuts a little. A vehicle keeps its shape, so
 * its height gives its width, and its inner edge is still in view.
 */
export function mendCutFootprints(path) {
  const whole = path.filter(foot => !foot.isCutAtSide && !foot.isCutBelow);
  return path.map(foot => {
    if (!foot.isCutAtSide) return foot;
    const model = best(whole, ({sec}) => -Math.abs(sec - foot.sec));
    if (!(Math.abs(model?.sec - foot.sec) <= MENDING.withinSec)) return foot;
    const width = Math.max(foot.width, (foot.box.h * model.width) / model.box.h);
    if (foot.width < MENDING.leastShare * width) return foot;
    const hiddenWidth = foot.box.w * (width / foot.width - 1);
    const x = foot.x + foot.side * (hiddenWidth - (width - foot.width) / 2);
    return {...foot, x, width, isCutAtSide: false};
  });
}
