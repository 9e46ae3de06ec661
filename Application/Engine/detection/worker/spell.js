// Decodes the reader's output, a probability for each character at each step along the line.
import {READER_CHARACTERS} from '../../models/classes.js';
import {isChinesePlate, plateFormat, plateKey, PROVINCES, startsPlate} from '../plateGrammar.js';

const BLANK = '';
const UNKNOWN = '?';
const COLUMNS = [BLANK, ...READER_CHARACTERS, UNKNOWN];
const KEYS = COLUMNS.map(character => plateKey(character.replace('l', '1').replace(':', '')));
// A small or strange character is often an emblem, a sticker or a bolt.
const EMBLEM_SHARES = COLUMNS.map(character => (/[a-z?]/.test(character) ? 0.5 : 0));
// The reader learnt from prose, where a letter seldom stands among digits.
const PLATE_ODDS = COLUMNS.map(character => {
  if (/[DQ]/.test(character)) return 4;
  return /[A-HJ-NP-Z]/.test(character) ? 2 : 1;
});
const BEAM_WIDTH = 10;
const UNLIKELY = 2e-4;
const UNLIKELY_PROVINCE = 2e-6;
const MAX_PROVINCE_GAIN = 30;

/** Splits the model's flat output into steps. */
export const stepsOf = data =>
  Array.from({length: data.length / COLUMNS.length}, (_, step) =>
    data.subarray(step * COLUMNS.length, (step + 1) * COLUMNS.length),
  );

const likeliestColumns = steps => steps.map(step => step.indexOf(Math.max(...step)));

/** The likeliest text with no grammar, with its case and punctuation; ? is any other character. */
export const spellFreely = steps =>
  likeliestColumns(steps)
    .map((column, index, all) => (column === all[index - 1] ? '' : COLUMNS[column]))
    .join('');

/** Where the first and last characters stand, as shares of the line's length. */
export function spanOf(steps) {
  const written = likeliestColumns(steps).map(column => KEYS[column] !== BLANK);
  return {
    first: (written.indexOf(true) + 0.5) / steps.length,
    last: (written.lastIndexOf(true) + 0.5) / steps.length,
  };
}

/** A step's likely characters of a `plateKey`, as [character, probability]. Separators count as blanks. */
function plateOdds(step) {
  const odds = new Map();
  const add = (key, probability) => odds.set(key, (odds.get(key) ?? 0) + probability);
  const weights = step.map((probability, column) => probability * PLATE_ODDS[column]);
  const totalWeight = weights.reduce((sum, weight) => sum + weight);
  weights.forEach((weight, column) => {
    const probability = weight / totalWeight;
    add(KEYS[column], probability * (1 - EMBLEM_SHARES[column]));
    add(BLANK, probability * EMBLEM_SHARES[column]);
  });
  // A Chinese character that no plate has may also be a misread province.
  const provinces = [...PROVINCES];
  const total = provinces.reduce((sum, key) => sum + odds.get(key), 1e-12);
  const gain = Math.min(odds.get(UNKNOWN) / total, MAX_PROVINCE_GAIN);
  provinces.forEach(key => add(key, odds.get(key) * gain));
  return [...odds].filter(
    ([key, probability]) =>
      key === BLANK || probability > (isChinesePlate(key) ? UNLIKELY_PROVINCE : UNLIKELY),
  );
}

/** A CTC prefix beam search under the plate grammar. Gives a Map from `plateKey` to probability. */
export function spellPlates(steps) {
  // `open` paths end in the text's last character, and `closed` ones in a blank.
  let beam = [{text: '', open: 0, closed: 1}];
  for (const step of steps) {
    const next = new Map();
    const add = (text, ending, probability) => {
      if (!next.has(text)) next.set(text, {text, open: 0, closed: 0});
      next.get(text)[ending] += probability;
    };
    for (const [seen, probability] of plateOdds(step)) {
      for (const {text, open, closed} of beam) {
        const character = seen === '0' && text.length === 1 && isChinesePlate(text) ? 'O' : seen;
        if (character === BLANK) {
          add(text, 'closed', (open + closed) * probability);
          continue;
        }
        const repeats = text.endsWith(character);
        if (repeats) add(text, 'open', open * probability);
        if (startsPlate(text + character)) {
          add(text + character, 'open', (repeats ? closed : open + closed) * probability);
        }
      }
    }
    // A faint province would be crowded out, so texts that have one keep a beam of their own.
    const ranked = [...next.values()].sort((a, b) => b.open + b.closed - a.open - a.closed);
    beam = [true, false].flatMap(chinese =>
      ranked.filter(({text}) => isChinesePlate(text) === chinese).slice(0, BEAM_WIDTH),
    );
  }
  return new Map(
    beam.filter(({text}) => plateFormat(text)).map(({text, open, closed}) => [text, open + closed]),
  );
}
