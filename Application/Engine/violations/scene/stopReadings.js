// Measures one vehicle against one place to stop, frame by frame.
import {shapeOf} from './footprint.js';

// The paint may be hidden or worn where the vehicle passes, but not a lane away.
const MAX_BESIDE_M = 1.5;
const MAX_ASIDE_M = 8;
const MAX_WIDTH_IN_HEIGHTS = 1.75;
const MAX_DISTANCE_M = 80;

/**
 * A reading for each footprint from the first sighting of the line:
 * - `pastM`, `clearM`: how far its near end is beyond the first and the last of the paint. Once the
 *   paint is under our bonnet they count from where it was last seen, which understates them.
 * - `isOnOurWay`: it faces along our road, in a lane that the paint covers
 */
export function readAgainstStopLine(path, sightings) {
  return path.flatMap(foot => {
    const line = sightings.findLast(({sec}) => sec <= foot.sec);
    const {ground, horizon} = foot.frame;
    const aheadM = ground.ahead(foot.row);
    if (!line || foot.isHidden || aheadM > MAX_DISTANCE_M) return [];
    const metres = pixels => ground.across(pixels, foot.row);
    const besideM = metres(Math.max(line.left - foot.x, foot.x - line.right));
    return {
      sec: foot.sec,
      pastM: aheadM - line.nearM,
      clearM: aheadM - line.farM,
      lineM: line.nearM,
      size: foot.box.h,
      isLineSeen: line.sec === foot.sec,
      hasCrossing: line.hasCrossing,
      isOnOurWay:
        foot.width <= MAX_WIDTH_IN_HEIGHTS * foot.box.h &&
        besideM <= MAX_BESIDE_M + shapeOf(foot.label).widthM / 2 &&
        metres(Math.abs(foot.x - horizon.x)) <= MAX_ASIDE_M,
      line,
      foot,
    };
  });
}
