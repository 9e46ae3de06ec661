import {fitsLayout, spellLatin} from '../latinLayouts.js';
import {isChinesePlate, normalisePlate, plateFormat, plateKey} from '../plateGrammar.js';

// Prior odds against a Latin plate in a national layout.
const FREE_FORM_ODDS = 0.15;
const ODD_LENGTH_ODDS = 0.25;
const CHINESE_ODDS = 5;
// Only China has blue and green plates, and the reader easily overlooks a small province.
const CHINESE_COLOUR_ODDS = 1000;
// A Chinese serial number seldom has over two letters.
const MANY_LETTERS_ODDS = 0.5;
const COLOURS = {chinese: 'blue', newEnergy: 'green'};
const SURE_SCORE = 0.9;
const SETTLING_LEAD = 2;

function priorOf(key, colour) {
  const format = plateFormat(key);
  if (format !== 'latin') {
    const odds = COLOURS[format] === colour ? CHINESE_COLOUR_ODDS : CHINESE_ODDS;
    return /([A-Z].*){4}/.test(key) ? MANY_LETTERS_ODDS : odds;
  }
  const isOddLength = key.length < 6 || key.length > 7;
  return (fitsLayout(key) ? 1 : FREE_FORM_ODDS) * (isOddLength ? ODD_LENGTH_ODDS : 1);
}

const withoutProvince = key => (isChinesePlate(key) ? key.slice(1) : key);

/**
 * The plate number that several views of one plate agree on, as {text, textScore}. A
 * view is {raw, plates}, from `spellFreely` and `spellPlates`.
 */
export function voteReadings(views, colour) {
  const readings = views.map(view => view.plates);
  // A mean of square roots favours a text that every view allows over one that a single view is sure of.
  const supportFor = accepts =>
    (readings.reduce((sum, reading) => sum + Math.sqrt(accepts(reading)), 0) / readings.length) **
    2;
  const votes = [...new Set(readings.flatMap(reading => [...reading.keys()]))]
    .map(key => ({
      key,
      weight: priorOf(key, colour) * supportFor(reading => reading.get(key) ?? 0),
    }))
    .sort((a, b) => b.weight - a.weight);
  if (!votes[0]?.weight) return {text: '', textScore: 0};

  const [{key, weight}] = votes;
  const lead = weight / votes.reduce((sum, vote) => sum + vote.weight, 0);
  const serialSupport = supportFor(reading =>
    [...reading].reduce(
      (sum, [other, p]) => sum + (withoutProvince(other) === withoutProvince(key) ? p : 0),
      0,
    ),
  );
  const text = isChinesePlate(key)
    ? key
    : spellLatin(
        key,
        views.map(({raw}) => normalisePlate(raw)),
      );
  const isGuess = isChinesePlate(key) && !views.some(({raw}) => raw.includes(key[0]));
  return {text, textScore: Math.min(serialSupport, isGuess ? lead / 2 : lead)};
}

export const lacksProvince = ({text, colour}) =>
  Object.values(COLOURS).includes(colour) && !isChinesePlate(text);

/** Whether a vote needs no more views: it is sure, or most views spell its text with no grammar. */
export function isSettled(vote, views) {
  const agreeing = views.filter(({raw}) => plateKey(raw) === plateKey(vote.text)).length;
  const lead = agreeing - (views.length - agreeing);
  return (vote.textScore > SURE_SCORE || lead >= SETTLING_LEAD) && !lacksProvince(vote);
}
