import {boxAround} from './textLine.js';

const MIN_SCORE = 0.4;
const MAX_SLOPE = Math.PI / 3;

/** The whole plate around its line of text. */
export const plateBox = line =>
  boxAround({...line, length: line.length + 0.3 * line.height, height: 1.2 * line.height});

const isPlateShaped = ({length, height, angle}) =>
  length > 1.4 * height && length < 8 * height && Math.abs(angle) < MAX_SLOPE;

/** The lines of text, {line, score}, that could be plates. */
export const plateCandidates = texts =>
  texts
    .filter(({line, score}) => score >= MIN_SCORE && isPlateShaped(line))
    .map(({line, score}) => ({kind: 'plate', box: plateBox(line), score, line}));
