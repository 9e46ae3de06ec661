// Settles disagreements between frames.
import {isChinesePlate, plateFormat, plateKey} from '../detection/plateGrammar.js';

// On a coloured plate the reader drops a blurred province far more often than it invents one.
const CHINESE_FAVOUR = 3;
const OTHER_LENGTH_WEIGHT = 0.6;
const SAME_PLATE_SHARE = 0.7;

const sum = values => values.reduce((total, value) => total + value, 0);

export const addVote = (votes, value, weight = 1) =>
  (votes ?? new Map()).set(value, (votes?.get(value) ?? 0) + weight);

/** The value with the most weight among [value, weight] pairs; the earliest wins a tie. */
export function winner(votes) {
  const totals = new Map();
  for (const [value, weight] of votes) totals.set(value, (totals.get(value) ?? 0) + weight);
  return [...totals].sort((a, b) => b[1] - a[1])[0]?.[0];
}

export const voteColour = readings =>
  winner(readings.map(({colour, textScore}) => [colour, textScore]));

/** The shift of `text` along `target` at which most characters agree, and how many do. */
function align(text, target) {
  const [a, b] = [plateKey(text), plateKey(target)];
  const shifts = [0, 1, -1, 2, -2, 3, -3].map(shift => ({
    shift,
    agreed: [...a].filter((character, index) => character === b[index + shift]).length,
  }));
  return shifts.sort((one, other) => other.agreed - one.agreed)[0];
}

export const isSimilarText = (a, b) =>
  align(a, b).agreed >= SAME_PLATE_SHARE * Math.min(a.length, b.length);

/** The best reading's score, raised by readings that agree and lowered by those that do not. */
function confidenceIn(text, readings) {
  const [best, ...others] = readings
    .map(reading => reading.textScore * (align(reading.text, text).agreed / text.length) ** 3)
    .sort((a, b) => b - a);
  // Frames of one plate tend to be misread alike, so a further reading counts for a quarter.
  const doubt = others.reduce((left, score) => left * (1 - score / 4), 1 - best);
  return (1 - doubt) * Math.sqrt((best + sum(others)) / sum(readings.map(one => one.textScore)));
}

/** One {text, confidence} from readings of one plate, each {text, textScore}, by character. */
export function voteText(readings) {
  // A plate half out of view reads as a part of the whole, and so speaks for the whole, if less.
  const backing = (text, other) =>
    other.textScore *
    (align(other.text, text).agreed / other.text.length) ** 2 *
    (other.text.length === text.length ? 1 : OTHER_LENGTH_WEIGHT);
  const favour = ['white', 'black'].includes(voteColour(readings)) ? 1 : CHINESE_FAVOUR;
  const support = ({text}) =>
    (isChinesePlate(text) ? favour : 1) * sum(readings.map(other => backing(text, other)));
  const [lead] = [...readings].sort((a, b) => support(b) - support(a));
  const columns = [...lead.text].map((_, index) =>
    readings
      .filter(({text}) => isSimilarText(text, lead.text))
      .map(({text, textScore}) => [text[index - align(text, lead.text).shift], textScore])
      .filter(([seen]) => seen && isChinesePlate(seen) === isChinesePlate(lead.text[index])),
  );
  const voted = columns.map(winner).join('');
  const text = plateFormat(voted) ? voted : lead.text;
  return {text, confidence: confidenceIn(text, readings)};
}
