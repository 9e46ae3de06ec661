// Reads a track's views: a little at first, and more only while a plate is in doubt.
import {judgePlate} from '../detection/judgePlate.js';
import {isChinesePlate} from '../detection/plateGrammar.js';
import {readPlate} from '../detection/readPlate.js';
import {voteColour, voteText} from './vote.js';

// A thorough reading costs five plain ones, and does not rescue a narrow plate.
const THOROUGH = {views: 2, minWidth: 36};
const SURE_CONFIDENCE = 0.8;

const hasDigits = ({raw}) => /\d.*\d/.test(raw);

const isPlateLike = reading =>
  reading.verdict === 'plate' || (reading.verdict === 'unreadable' && hasDigits(reading));

const isPromising = reading =>
  isPlateLike(reading) || (hasDigits(reading) && /[A-Z]/.test(reading.raw));

const judged = (readings, wanted) => readings.filter(({verdict}) => verdict === wanted);

function isInDoubt(all) {
  const readings = judged(all, 'plate');
  if (readings.length < 2) return all.some(isPromising);
  const {text, confidence} = voteText(readings);
  return confidence < SURE_CONFIDENCE || (voteColour(readings) === 'blue' && !isChinesePlate(text));
}

/**
 * Resolves to the `readings` that were of a plate, best view first. The track `isLikely` a plate if
 * one of its views reads like one; it `isDoubtful` if nothing shows that it is some other text.
 */
export async function readViews(views, {onVehicle}) {
  const results = new Map();
  const all = () => views.flatMap(view => results.get(view) ?? []);
  async function read(view, thorough) {
    const reading = await readPlate(view.source, view.detection, {thorough});
    const {text, textScore, colour, raw} = reading;
    const verdict = judgePlate(reading, {onVehicle});
    const earlier = results.get(view);
    if (earlier && earlier.text === text && earlier.textScore > textScore) return;
    results.set(view, {sec: view.sec, text, textScore, colour, raw, verdict});
  }
  const readEach = (some, thorough) => Promise.all(some.map(view => read(view, thorough)));

  // The widest views are often smeared alike, so the second opinion is the least like them.
  const isFirst = view => view === views[0] || (onVehicle && view === views.at(-1));
  await readEach(views.filter(isFirst), false);
  if (isInDoubt(all())) {
    await readEach(
      views.filter(view => !isFirst(view)),
      false,
    );
  }
  if (isInDoubt(all())) {
    const promise = view => results.get(view).textScore * view.worth;
    const clearest = views
      .filter(({detection}) => detection.box.w >= THOROUGH.minWidth)
      .sort((a, b) => promise(b) - promise(a));
    await readEach(clearest.slice(0, all().some(isPlateLike) ? THOROUGH.views : 1), true);
  }
  return {
    readings: judged(all(), 'plate'),
    isLikely: all().some(isPlateLike),
    isDoubtful: views.length ? judged(all(), 'unreadable').length > 0 : onVehicle,
  };
}
