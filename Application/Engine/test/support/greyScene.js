// Grey frames of mottled objects that move over a mottled ground, with their true boxes known.
import {clipTo, wholePicture} from '../../geometry.js';
import {greyFrame} from '../../tracking/greyFrame.js';

export const SIZE = {width: 640, height: 360};
const GREY = {width: 320, height: 180};

const NOISE = Float32Array.from(
  {length: 8192},
  (_, n) => Math.abs(Math.sin(n * 12.99) * 43758) % 1,
);

function mottle(x, y, seed) {
  const across = x - Math.floor(x);
  const down = y - Math.floor(y);
  const at = Math.floor(x) + 97 * Math.floor(y) + 1009 * seed;
  const upper = NOISE[at & 8191] * (1 - across) + NOISE[(at + 1) & 8191] * across;
  const lower = NOISE[(at + 97) & 8191] * (1 - across) + NOISE[(at + 98) & 8191] * across;
  return upper * (1 - down) + lower * down;
}

const texture = (x, y, seed) => 150 * mottle(x, y, seed) + 80 * mottle(3 * x, 3 * y, seed + 1);

/** `objects` are {box, seed}, nearest last. `ground` picks the scene, and `pan` shifts it. */
export function sceneFrame(sec, {objects = [], ground = 0, pan = {x: 0, y: 0}, light = 1}) {
  const data = new Uint8Array(GREY.width * GREY.height);
  function paint(within, box, seed) {
    for (let row = Math.round(within.y / 2); 2 * row + 1 < within.y + within.h; row++) {
      for (let column = Math.round(within.x / 2); 2 * column + 1 < within.x + within.w; column++) {
        const x = (4 * (2 * column + 1 - box.x)) / box.w;
        const y = (4 * (2 * row + 1 - box.y)) / box.h;
        data[row * GREY.width + column] = light * texture(x, y, seed);
      }
    }
  }
  paint(wholePicture(SIZE), {x: pan.x, y: pan.y, w: 300, h: 300}, ground);
  objects.forEach(({box, seed}) => paint(clipTo(box, SIZE), box, seed));
  return greyFrame(sec, {...GREY, data}, SIZE);
}

export const film = (seconds, fps, sceneAt) =>
  Array.from({length: seconds * fps + 1}, (_, n) => sceneFrame(n / fps, sceneAt(n / fps)));
