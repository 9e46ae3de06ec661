import {areRows, boxAround, joinLines} from './textLine.js';

/** The whole plate around its text. */
const plateBox = line =>
  boxAround({...line, length: line.length + 0.2 * line.height, height: 1.1 * line.height});

const isPlateShaped = ({length, height}) => length > 1.1 * height && length < 8 * height;

/** The lines of text, {line, score}, that could be plates of one or two rows. */
export const plateCandidates = texts =>
  joinLines(texts, areRows)
    .filter(({line}) => isPlateShaped(line))
    .map(({line, score}) => ({kind: 'plate', box: plateBox(line), score, line}));
