// A faulty WebView must never yield an unmasked file, so the engine first tries itself on a plate
// of its own: it has to read it, mask it, and then fail to read it.
import {VideoSample} from 'mediabunny';
import {readPlate} from '../detection/readPlate.js';
import {EngineError} from '../errors.js';
import {grow} from '../geometry.js';
import {createContext} from './canvas.js';
import {drawUpright} from './drawUpright.js';
import {maskBoxes} from './mask.js';
import {repaintOnCanvas} from './repaint.js';

const SIZE = {width: 480, height: 272};
// Off centre, so that a mask that is drawn turned or mirrored misses it.
const PLATE = {x: 232, y: 170, w: 200, h: 52};
const TEXT = 'KA4735';
// Strokes on a 20 × 32 grid, so that the check does not depend on the phone's fonts.
const STROKES = {
  K: 'M2 0V32M19 0L2 19M8 13L20 32',
  A: 'M0 32L10 1L20 32M4 22H16',
  4: 'M15 32V1L1 23H21',
  7: 'M1 2H19L7 32',
  3: 'M2 6C5 -2 18 0 17 8C17 13 12 15 8 15C22 15 21 31 10 31C5 31 2 28 1 25',
  5: 'M18 2H5L3 15C12 9 19 14 19 22C19 33 4 34 1 25',
};

function drawOwnPicture() {
  const context = createContext(SIZE);
  context.fillStyle = '#555';
  context.fillRect(0, 0, SIZE.width, SIZE.height);
  context.fillStyle = '#eee';
  context.fillRect(PLATE.x, PLATE.y, PLATE.w, PLATE.h);
  Object.assign(context, {lineWidth: 4.5, lineJoin: 'round', strokeStyle: '#111'});
  [...TEXT].forEach((character, i) => {
    context.setTransform(1, 0, 0, 1, PLATE.x + 15 + 30 * i, PLATE.y + 10);
    context.stroke(new Path2D(STROKES[character]));
  });
  return new VideoSample(context.canvas, {timestamp: 0});
}

async function read(sample) {
  const {canvas} = createContext(SIZE);
  drawUpright(sample, canvas);
  sample.close();
  return (await readPlate(canvas, {box: PLATE}, {thorough: false})).text;
}

async function tryOwnPicture() {
  const plain = drawOwnPicture();
  const masked = await repaintOnCanvas(plain, createContext(SIZE), context =>
    maskBoxes(context, [grow(PLATE, 1.1)]),
  );
  const [before, after] = [await read(plain), await read(masked)];
  if (before !== TEXT || after) throw new EngineError('selfCheckFailed');
}

let passed;

/** Resolves once this page has passed. A failure is not remembered, so the next job tries again. */
export function selfCheck() {
  passed ??= tryOwnPicture().catch(error => {
    passed = null;
    throw error.code === 'selfCheckFailed'
      ? error
      : new EngineError('selfCheckFailed', {reason: error.message});
  });
  return passed;
}
