// Whether we are driving or only creeping, from how fast the roadside streams out of the picture.
import {contains, pad} from '../../geometry.js';
import {CELL} from '../observe/mosaic.js';

const MIN_ASIDE = 0.2;

/** Roughly how many cells of the mosaic the roadside moved between two frames. It tops out near 1. */
export function roadsideFlow(before, frame, view) {
  const {mosaic, horizon} = frame;
  const vehicles = [...before.vehicles, ...frame.vehicles].map(({box}) => pad(box, CELL));
  let [overTime, overSpace] = [0, 0];
  for (let row = 1; row < mosaic.length - 1; row++) {
    for (let column = 1; column < mosaic[row].length - 1; column++) {
      const point = {x: (column + 0.5) * CELL, y: (row + 0.5) * CELL};
      const [x, y] = [point.x - horizon.x, point.y - horizon.y];
      if (Math.abs(x) < MIN_ASIDE * view.width || vehicles.some(box => contains(box, point))) {
        continue;
      }
      const across = mosaic[row][column + 1] - mosaic[row][column - 1];
      const down = mosaic[row + 1][column] - mosaic[row - 1][column];
      overSpace += Math.abs(x * across + y * down) / (2 * Math.sqrt(x * x + y * y));
      overTime += Math.abs(mosaic[row][column] - before.mosaic[row][column]);
    }
  }
  return overSpace && overTime / overSpace;
}
