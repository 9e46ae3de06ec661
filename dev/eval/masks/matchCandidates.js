// How often a masked plate can be picked from a list. The matcher has every advantage: the font, the
// colours, the exact box, lossless pixels and the masking code. It lacks only the page's noise.
import {wholePicture} from '@kerbsight/engine/geometry.js';
import {masksAt, maskSurface} from '@kerbsight/engine/media/mask.js';
import {rgbaSurface} from '@kerbsight/engine/media/surfaces.js';

const GRID = {columns: 12, rows: 6};
const OWN_MASKINGS = 8;

const maskOf = (plate, id) =>
  masksAt([{id, kind: 'plate', samples: [{sec: 0, box: plate.box}]}], 0, plate);

/** The mean colours of a grid over the masked area. */
function features(plate, data = plate.data) {
  const [{x, y, w, h}] = maskOf(plate);
  const sums = new Float64Array(3 * GRID.columns * GRID.rows);
  const counts = new Float64Array(sums.length);
  for (let row = Math.ceil(y); row < y + h - 1; row++) {
    for (let column = Math.ceil(x); column < x + w - 1; column++) {
      const cell =
        GRID.columns * Math.floor((GRID.rows * (row - y)) / h) +
        Math.floor((GRID.columns * (column - x)) / w);
      for (let i = 0; i < 3; i++) {
        sums[3 * cell + i] += data[4 * (row * plate.width + column) + i];
        counts[3 * cell + i]++;
      }
    }
  }
  return sums.map((sum, i) => sum / counts[i]);
}

function maskedFeatures(plate, id, look) {
  const data = new Uint8Array(plate.data);
  maskSurface(rgbaSurface(data, wholePicture(plate)), maskOf(plate, id), look);
  return features(plate, data);
}

const meanOf = vectors =>
  vectors[0].map((_, i) => vectors.reduce((sum, vector) => sum + vector[i], 0) / vectors.length);
const distance = (a, b) => a.reduce((sum, value, i) => sum + (value - b[i]) ** 2, 0);
const direction = vector => {
  const length = Math.hypot(...vector) || 1;
  return vector.map(value => value / length);
};
const colourOnly = vector => vector.map((value, i) => value - vector[i - (i % 3) + 1]);

/** Takes away what all plates share, which leaves only what tells them apart. */
function centred(vectors) {
  const mean = meanOf(vectors);
  return vectors.map(vector => vector.map((value, i) => value - mean[i]));
}

function hitRate(seen, candidates) {
  const hits = seen.filter((vector, trial) => {
    const distances = candidates.map(candidate => distance(vector, candidate));
    return distances.indexOf(Math.min(...distances)) === trial % candidates.length;
  });
  return hits.length / seen.length;
}

/**
 * The share of right picks by the best of six matchers: distance, correlation and colour alone,
 * each against the plain candidates and against the matcher's own maskings of them.
 */
export function bestMatchRate(plates, look, rounds) {
  const trials = Array.from({length: rounds}, () => plates).flat();
  const seen = centred(trials.map(plate => maskedFeatures(plate, Symbol(), look)));
  // All candidates share each noise, so their differences are free of it.
  const ids = Array.from({length: OWN_MASKINGS}, () => Symbol());
  const masked = plates.map(plate => meanOf(ids.map(id => maskedFeatures(plate, id, look))));
  const references = [plates.map(plate => features(plate)), masked].map(centred);
  const views = [vector => vector, direction, colourOnly];
  return Math.max(
    ...references.flatMap(list => views.map(view => hitRate(seen.map(view), list.map(view)))),
  );
}
