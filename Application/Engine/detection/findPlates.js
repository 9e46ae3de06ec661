import {wholePicture} from '../geometry.js';
import {runTask} from '../models/pool.js';
import {crop, inputSize, scaleFor} from './crop.js';
import {plateCandidates} from './plateCandidates.js';

/**
 * Text that is shaped like a plate, unread: {kind: 'plate', box, score, line}. Signs and timestamps
 * are among it, so pass each through `readPlate` and `judgePlate`.
 * @param size the region's longer side as the model sees it; or give `scale`, model pixels for each
 *   source pixel. A plate needs to be about 36 to 250 model pixels wide.
 * @param negative swaps light and dark, which finds some plates that a plain look misses
 */
export async function findPlates(
  source,
  {
    region = wholePicture(source),
    size = 320,
    scale = scaleFor(region, size),
    negative = false,
  } = {},
) {
  const {image} = crop(source, region, inputSize(region, scale));
  return plateCandidates(await runTask('textFinder', image, {region, negative}));
}
