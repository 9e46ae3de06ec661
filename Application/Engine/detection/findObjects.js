import {clipTo, wholePicture} from '../geometry.js';
import {runTask} from '../models/pool.js';
import {crop, inputSize, scaleFor} from './crop.js';

/**
 * Vehicles, persons and traffic lights.
 * @param size the region's longer side as the model sees it; or give `scale`, model pixels for each
 *   source pixel
 * @param minScore lower finds more of what is small or half hidden, and more that is not there
 */
export async function findObjects(
  source,
  {region = wholePicture(source), size = 416, scale = scaleFor(region, size), minScore = 0.35} = {},
) {
  const bounds = {width: source.width, height: source.height};
  const {image, toSource} = crop(source, region, inputSize(region, scale));
  const found = await runTask('objects', image, {minScore});
  return found.map(object => ({...object, box: clipTo(toSource(object.box), bounds)}));
}
