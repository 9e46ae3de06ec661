// Tells text that the camera or an editor stamped on the picture from text in the scene.
import {centre, overlap} from '../geometry.js';

// Stamps sit along the top or bottom of the picture.
const BAND = 0.18;

// The text finder gives a different stretch of a long stamp each time.
function isFixed({box}, {box: other}) {
  const drop = Math.abs(centre(box).y - centre(other).y);
  return drop < 0.3 * Math.max(box.h, other.h) && Math.abs(box.x - other.x) < 2 * (box.w + other.w);
}

/** Adds a sighting, {box, vehicleBox}, to what is known of how a text moves. */
export function withSighting(motion, sighting) {
  const {first = sighting, count = 0, moved = 0, withVehicle = 0} = motion ?? {};
  const sameVehicle =
    first.vehicleBox &&
    sighting.vehicleBox &&
    overlap(first.vehicleBox, sighting.vehicleBox) > 0.75;
  return {
    first,
    count: count + 1,
    moved: moved + (isFixed(first, sighting) ? 0 : 1),
    withVehicle: withVehicle + (sameVehicle ? 1 : 0),
  };
}

/** A stamp keeps its place near an edge, and not because it is on a vehicle that stands still. */
export function isOverlay({first, count, moved, withVehicle}, {height}) {
  const level = centre(first.box).y / height;
  const isAtEdge = level < BAND || level > 1 - BAND;
  return isAtEdge && count > 1 && moved <= count / 5 && withVehicle < 0.8 * count;
}
