// Keeps the few best full-resolution views of each plate, and reads them when its track ends.
import {judgePlate} from '../detection/judgePlate.js';
import {isChinesePlate} from '../detection/plateGrammar.js';
import {readPlate} from '../detection/readPlate.js';
import {grow, pad, shareInside, wholePicture} from '../geometry.js';
import {voteText} from './vote.js';

const MAX_VIEWS = 5;
// A thorough reading costs five plain ones, and does not rescue a narrow plate.
const THOROUGH = {views: 2, minWidth: 36};
const LEGIBLE_WIDTH = 26;
// A wider plate reads no better.
const AMPLE_WIDTH = 200;
const MAX_VIEW_WIDTH = 280;
const SURE_CONFIDENCE = 0.8;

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

const isPlateLike = ({verdict, raw}) =>
  verdict === 'plate' || (verdict === 'unreadable' && /\d.*\d/.test(raw));

const platesAmong = readings => readings.filter(({verdict}) => verdict === 'plate');

function isSettled(all) {
  const readings = platesAmong(all);
  if (readings.length < 2) return false;
  const {text, confidence} = voteText(readings);
  const lacksProvince = readings.some(({colour}) => colour === 'blue') && !isChinesePlate(text);
  return confidence > SURE_CONFIDENCE && !lacksProvince;
}

/**
 * Reads a little, and more only while a plate is in doubt. Resolves to the `readings` that were of
 * a plate. The track `isLikely` a plate if one of its views could be; it `isDoubtful` if nothing
 * shows that it is some other text.
 */
export async function readViews(views, {onVehicle}) {
  const readAll = (some, thorough) =>
    Promise.all(
      some.map(async ({sec, source, detection}) => {
        const reading = await readPlate(source, detection, {thorough});
        const {text, textScore, colour, raw} = reading;
        return {
          sec,
          text,
          textScore,
          colour,
          raw,
          verdict: judgePlate(reading, {onVehicle}),
          s: detection.score,
          thorough,
        };
      }),
    );
  const firstCount = onVehicle ? 2 : 1;
  let all = await readAll(views.slice(0, firstCount), false);
  const isPromising = one => isPlateLike(one) || (!onVehicle && /\d.*\d/.test(one.text));
  if (all.some(isPromising) && !isSettled(all)) {
    all.push(...(await readAll(views.slice(firstCount), false)));
  }
  if (all.some(isPromising) && !isSettled(all)) {
    const scoreOf = view => all[views.indexOf(view)].textScore;
    const clearest = views
      .filter(({detection}) => detection.box.w >= THOROUGH.minWidth)
      .sort((a, b) => scoreOf(b) * b.worth - scoreOf(a) * a.worth)
      .slice(0, all.some(isPlateLike) ? THOROUGH.views : 1);
    const again = await readAll(clearest, true);
    all = all.map(first => again.find(({sec}) => sec === first.sec) ?? first);
  }
  const count = verdict => all.filter(reading => reading.verdict === verdict).length;
  const isDoubtful = all.length ? count('unreadable') >= count('other') : onVehicle;
  return {readings: platesAmong(all), isLikely: all.some(isPlateLike), isDoubtful, all};
}
