// Keeps the few best full-resolution views of each plate, and reads them when its track ends.
import {judgePlate} from '../detection/judgePlate.js';
import {readPlate} from '../detection/readPlate.js';
import {grow, pad, shareInside, wholePicture} from '../geometry.js';

const MAX_VIEWS = 5;
const FIRST_READS = 2;
const LEGIBLE_WIDTH = 26;
// A wider plate reads no better.
const AMPLE_WIDTH = 200;
const MAX_VIEW_WIDTH = 280;
const SURE_SCORE = 0.8;

function worthOf({box, score}, picture) {
  const isWhole = shareInside(grow(box, 1.1, 1), wholePicture(picture)) > 0.99;
  return Math.min(box.w, AMPLE_WIDTH) * score * (isWhole ? 1 : 0.3);
}

function cutOut(picture, {box, line}) {
  const around = pad(box, Math.max(3 * box.h, 0.7 * box.w), Math.max(1.5 * box.h, 0.3 * box.w));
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

const hasDigit = ({raw}) => /\d/.test(raw);

/**
 * Resolves to the `readings` that were of a plate. The track `isLikely` a plate if one of its views
 * could be; it `isDoubtful` if nothing shows that it is some other text.
 */
export async function readViews(views, {onVehicle}) {
  const read = async ({sec, source, detection}, thorough) => {
    const reading = await readPlate(source, detection, {thorough});
    const {text, textScore, colour, raw} = reading;
    return {sec, text, textScore, colour, raw, verdict: judgePlate(reading, {onVehicle})};
  };
  const readAll = (some, thorough) => Promise.all(some.map(view => read(view, thorough)));
  let all = await readAll(views.slice(0, FIRST_READS), false);
  const isSettled =
    all.length > 1 &&
    all.every(({text, textScore}) => text === all[0].text && textScore > SURE_SCORE);
  if (!isSettled && all.some(hasDigit)) {
    const [best, rest] = [views.slice(0, FIRST_READS), views.slice(FIRST_READS)];
    all = (await Promise.all([readAll(best, true), readAll(rest, false)])).flat();
  }
  const judged = verdict => all.filter(reading => reading.verdict === verdict);
  const readings = judged('plate');
  const isNumbered = judged('unreadable').some(hasDigit);
  const isDoubtful = all.length ? judged('unreadable').length >= judged('other').length : onVehicle;
  return {readings, isLikely: readings.length > 0 || isNumbered, isDoubtful, all};
}
