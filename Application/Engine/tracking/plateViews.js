// Keeps the few best full-resolution views of each plate, and reads them when its track ends.
import {judgePlate} from '../detection/judgePlate.js';
import {readPlate} from '../detection/readPlate.js';
import {grow, pad, shareInside, wholePicture} from '../geometry.js';
import {winner} from './vote.js';

const MAX_VIEWS = 5;
const FIRST_READS = 2;
const LEGIBLE_WIDTH = 26;
// A wider plate reads no better.
const AMPLE_WIDTH = 200;
const MAX_VIEW_WIDTH = 400;
const SURE_SCORE = 0.8;

function worthOf({box, score}, picture) {
  const isWhole = shareInside(grow(box, 1.1, 1), wholePicture(picture)) > 0.99;
  return Math.min(box.w, AMPLE_WIDTH) * score * (isWhole ? 1 : 0.3);
}

function cutOut(picture, {box, line}) {
  const around = pad(box, 2 * box.h, 1.2 * box.h);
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

/** Resolves to `judgePlate`'s verdict on the whole track, and the readings that were of a plate. */
export async function readViews(views, {onVehicle}) {
  const read = async ({sec, source, detection}, thorough) => {
    const reading = await readPlate(source, detection, {thorough});
    const {text, textScore, colour, raw} = reading;
    return {sec, text, textScore, colour, raw, verdict: judgePlate(reading, {onVehicle})};
  };
  const firstCount = onVehicle ? FIRST_READS : 1;
  const all = await Promise.all(views.slice(0, firstCount).map(view => read(view, false)));
  const isSettled =
    all.length > 1 &&
    all.every(({text, textScore}) => text === all[0].text && textScore > SURE_SCORE);
  const hasDigits = all.some(({raw}) => /\d.*\d/.test(raw));
  if (!isSettled && hasDigits) {
    const rest = views.length > firstCount ? views.slice(firstCount) : views;
    all.push(...(await Promise.all(rest.map(view => read(view, true)))));
  }
  const readings = all.filter(({verdict}) => verdict === 'plate');
  if (readings.length) return {verdict: 'plate', readings, hasDigits, all};
  const verdict = winner(all.map(reading => [reading.verdict, 1]));
  return {verdict: verdict ?? (onVehicle ? 'unreadable' : 'other'), readings, hasDigits, all};
}
