// Tiny copies of pictures, by which the engine checks what a WebView did with them.
import {wholePicture} from '../geometry.js';
import {copyRegion, createContext, freeCanvas, pixelsOf} from './canvas.js';
import {drawUpright} from './drawUpright.js';

const GLANCE = {width: 16, height: 16};
const STEP = {width: 256, height: 256};

/** The RGB levels of a decoded frame, upright, at 16 × 16. */
export function glanceAt(sample) {
  const {canvas} = createContext(STEP);
  drawUpright(sample, canvas);
  const {data} = pixelsOf(copyRegion(canvas, wholePicture(STEP), GLANCE));
  freeCanvas(canvas);
  return data.filter((_, i) => i % 4 < 3);
}

/** The mean difference of two glances, in levels. */
export const difference = (a, b) =>
  a.reduce((sum, level, i) => sum + Math.abs(level - b[i]), 0) / a.length;

export const isBlack = glance => glance.every(level => level < 3);
