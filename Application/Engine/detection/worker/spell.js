// Decodes the reader's output, a probability for each character at each step along the line.
import {READER_CHARACTERS} from '../../models/classes.js';
import {isChinesePlate, plateFormat, PROVINCES, startsPlate} from '../plateGrammar.js';

const BLANK = '';
export const UNKNOWN = '?';
const COLUMNS = [BLANK, ...READER_CHARACTERS, UNKNOWN];
const SEPARATORS = ' ·-.:';
const BEAM_WIDTH = 12;
const UNLIKELY = 1e-4;

/** Splits the model's flat output into steps. */
export const stepsOf = data =>
  Array.from({length: data.length / COLUMNS.length}, (_, step) =>
    data.subarray(step * COLUMNS.length, (step + 1) * COLUMNS.length),
  );

/** The likeliest text with no grammar, with its case and punctuation. */
export function spellFreely(steps) {
  const best = steps.map(step => step.indexOf(Math.max(...step)));
  return best.map((column, index) => (column === best[index - 1] ? '' : COLUMNS[column])).join('');
}

/** A step's probabilities by plate character; separators count as blanks. */
function plateOdds(step) {
  const odds = new Map();
  COLUMNS.forEach((character, column) => {
    const key = SEPARATORS.includes(character) ? BLANK : character.replace('l', 'I').toUpperCase();
    odds.set(key, (odds.get(key) ?? 0) + step[column]);
  });
  // A Chinese character that no plate has is most likely a misread province.
  const provinces = [...PROVINCES];
  const share = odds.get(UNKNOWN) / provinces.reduce((sum, key) => sum + odds.get(key), 1e-9);
  provinces.forEach(key => odds.set(key, odds.get(key) * (1 + Math.min(share / 2, 30))));
  return [...odds].filter(([key, probability]) => key === BLANK || probability > UNLIKELY);
}

const SERIAL_DIGITS = {O: '0', I: '1'};

/** The likeliest plate numbers as {text, probability}, best first: a CTC prefix beam search. */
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
        const inSerial = text.length > 1 && isChinesePlate(text);
        const character = (inSerial && SERIAL_DIGITS[seen]) || seen;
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
    beam = [...next.values()]
      .sort((a, b) => b.open + b.closed - a.open - a.closed)
      .slice(0, BEAM_WIDTH);
  }
  return beam
    .filter(({text}) => plateFormat(text))
    .map(({text, open, closed}) => ({text, probability: open + closed}));
}
