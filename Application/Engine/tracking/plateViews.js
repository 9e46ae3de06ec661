// Keeps the few best full-resolution views of each plate, to be read when its track ends.
import {grow, pad, shareInside, wholePicture} from '../geometry.js';

const MAX_VIEWS = 5;
const LEGIBLE_WIDTH = 26;
// A wider plate reads no better.
const AMPLE_WIDTH = 200;
const MAX_VIEW_WIDTH = 280;

function worthOf({box, score}, picture) {
  const isWhole = shareInside(grow(box, 1.1, 1), wholePicture(picture)) > 0.99;
  return Math.min(box.w, AMPLE_WIDTH) * (1 + score) * (isWhole ? 1 : 0.3);
}

function cutOut(picture, {box, line}) {
  const around = pad(box, Math.max(3 * box.h, 0.8 * box.w), Math.max(1.5 * box.h, 0.4 * box.w));
  const zoom = Math.min(1, MAX_VIEW_WIDTH / box.w);
  const [left, top] = [Math.floor(around.x), Math.floor(around.y)];
  const source = new OffscreenCanvas(Math.ceil(around.w * zoom), Math.ceil(around.h * zoom));
  const context = source.getContext('2d', {willReadFrequently: true});
  context.scale(zoom, zoom);
  context.drawImage(picture, -left, -top);
  const moved = ({x, y}) => ({x: (x - left) * zoom, y: (y - top) * zoom});
  return {
    source,
    box: {...moved(box), w: box.w * zoom, h: box.h * zoom},
    line: {...line, ...moved(line), length: line.length * zoom, height: line.height * zoom},
  };
}

/** The views, best first, with this sighting among them if it is good enough. */
export function withView(views, picture, detection, sec) {
  const worth = worthOf(detection, picture);
  if (detection.box.w < LEGIBLE_WIDTH || worth <= views[MAX_VIEWS - 1]?.worth) return views;
  const {source, ...place} = cutOut(picture, detection);
  return [...views, {sec, worth, source, detection: {...detection, ...place}}]
    .sort((a, b) => b.worth - a.worth)
    .slice(0, MAX_VIEWS);
}
