// Tells text that the camera or an editor stamped on the picture from text in the scene.
import {centre, overlap} from '../geometry.js';

// Stamps sit along the top or bottom of the picture.
const BAND = 0.18;

// The text finder gives a different stretch of a long stamp each time.
function isFixed({box}, {box: other}) {
  const drop = Math.abs(centre(box).y - centre(other).y);
  return drop < 0.3 * Math.max(box.h, other.h) && Math.abs(box.x - other.x) < 2 * (box.w + other.w);
}

/** Adds a sighting, {box, vehicleBox, underRider}, to what is known of how a text moves. */
export function withSighting(motion, sighting) {
  const {vehicleBox, underRider} = sighting;
  const {first = sighting, firstVehicleBox = vehicleBox} = motion ?? {};
  const tally = (name, happened) => (motion?.[name] ?? 0) + (happened ? 1 : 0);
  return {
    first,
    firstVehicleBox,
    count: tally('count', true),
    moved: tally('moved', !isFixed(first, sighting)),
    carried: tally('carried', vehicleBox || underRider),
    withVehicle: tally('withVehicle', vehicleBox && overlap(firstVehicleBox, vehicleBox) > 0.75),
  };
}

/** A stamp keeps its place near an edge, and not because it is on a vehicle that stands still. */
export function isOverlay({first, count, moved, withVehicle}, {height}) {
  const level = centre(first.box).y / height;
  const isAtEdge = level < BAND || level > 1 - BAND;
  // The vehicle's first box matches itself, so only the later ones count.
  const standsWithVehicle = withVehicle - 1 > (count - 1) / 2;
  return isAtEdge && count > 1 && moved <= count / 5 && !standsWithVehicle;
}

/** Traffic passes under a stamp now and then. Text that is mostly on a vehicle may be its plate. */
export const isOnVehicle = (motion, size) =>
  motion.carried > (isOverlay(motion, size) ? motion.count / 2 : 0);
