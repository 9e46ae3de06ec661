// All that a mask keeps of what it hides: a few colours, each moved by secret noise.
import {clamp} from '../geometry.js';

// By strength, 1 to 10. The counts do not depend on the box, so a large plate is as safe as a small
// one. A plate's characters run across it, so its columns are what gives them away.
const FACE_CELLS = [7, 6, 5, 5, 4, 4, 3, 3, 2, 2];
const PLATE_COLUMNS = [5, 4, 3, 3, 2, 1, 1, 1, 1, 1];
const PLATE_ROWS = [3, 3, 3, 3, 3, 3, 3, 2, 2, 1];

// A cell is moved along its own contrast, as more or less ink would move it, by up to this share.
const FACE_NOISE = 0.4;
const PLATE_NOISE = 0.6;
const LEVELS_OF_COLOUR_NOISE = 3;
const SAMPLES_PER_SIDE = 30;
const NOISE_PER_CELL = 4;

const secrets = new Map();

/**
 * A track's noise. It is the same in every frame and every preview, so that averaging them gains
 * nothing, and it never leaves the page.
 */
function secretOf(id) {
  if (!secrets.has(id)) {
    secrets.set(id, crypto.getRandomValues(new Int8Array(NOISE_PER_CELL * FACE_CELLS[0] ** 2)));
  }
  return secrets.get(id);
}

/** The mean colour of a box, and one deviation along the colour axis on which it varies most. */
function measure({planes, area}, box, across, down) {
  const mean = [0, 0, 0];
  const products = new Float64Array(9);
  const colour = [0, 0, 0];
  const share = 1 / (across * down);
  for (let row = 0.5; row < down; row++) {
    const y = clamp(Math.floor(box.y - area.y + (box.h * row) / down), 0, area.h - 1);
    for (let column = 0.5; column < across; column++) {
      const x = clamp(Math.floor(box.x - area.x + (box.w * column) / across), 0, area.w - 1);
      for (let i = 0; i < 3; i++) {
        const {data, offset, stride, step, shift} = planes[i];
        colour[i] = data[offset + (y >> shift) * stride + (x >> shift) * step];
        mean[i] += colour[i] * share;
      }
      for (let i = 0; i < 9; i++) products[i] += colour[i % 3] * colour[(i / 3) | 0] * share;
    }
  }
  const covariance = (i, j) => products[3 * i + j] - mean[i] * mean[j];
  const lead = [1, 2].reduce(
    (best, i) => (covariance(i, i) > covariance(best, best) ? i : best),
    0,
  );
  const deviation = Math.sqrt(Math.max(1, covariance(lead, lead)));
  return {mean, contrast: mean.map((_, i) => covariance(i, lead) / deviation)};
}

/** Reduces what lies under `mask` to `{columns, rows, colours}`, row by row. */
export function maskCells(surface, mask, strength) {
  const isFace = mask.kind === 'face';
  const tables = isFace ? [FACE_CELLS, FACE_CELLS] : [PLATE_COLUMNS, PLATE_ROWS];
  const [columns, rows] = tables.map(table => table[strength - 1]);
  const [across, down] = [columns, rows].map(count => Math.ceil(SAMPLES_PER_SIDE / count));
  const [w, h] = [mask.w / columns, mask.h / rows];
  const secret = secretOf(mask.id);
  const colours = Array.from({length: columns * rows}, (_, cell) => {
    const box = {
      x: mask.x + w * (cell % columns),
      y: mask.y + h * Math.floor(cell / columns),
      w,
      h,
    };
    const {mean, contrast} = measure(surface, box, across, down);
    const noise = i => secret[cell * NOISE_PER_CELL + i] / 128;
    const ink = noise(3) * (isFace ? FACE_NOISE : PLATE_NOISE);
    return mean.map((level, i) =>
      clamp(level + ink * contrast[i] + noise(i) * LEVELS_OF_COLOUR_NOISE, 0, 255),
    );
  });
  return {columns, rows, colours};
}
