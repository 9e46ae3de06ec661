// Reads one plate: finds its rows exactly, then votes over differently framed views of them.
import {runModel} from '../../models/runtime.js';
import {isChinesePlate} from '../plateGrammar.js';
import {plateMerit} from '../plateMerit.js';
import {enclose, extend} from '../textLine.js';
import {negate, stretchContrast} from './contrast.js';
import {fitLine} from './fitLine.js';
import {locateRows} from './locateRows.js';
import {plateColour} from './plateColour.js';
import {spanOf, spellFreely, spellPlates, stepsOf} from './spell.js';
import {straighten} from './straighten.js';
import {voteReadings} from './voteReadings.js';

const READER_HEIGHT = 48;
// Margins are in character heights, and `width` is in the reader's pixels.
const VIEWS = [
  {left: 0.3, right: 0.1, above: 0.34, width: 160},
  {left: 0.5, right: 0.2, above: 0.14, width: 192, negative: true},
  {left: 0.2, right: 0.1, above: 0.22, width: 128},
  {left: 0.1, right: 0, above: 0.3, width: 160, negative: true},
  {left: 0.9, right: 0.3, above: 0.26, width: 176},
  {left: 0.4, right: 0, above: 0.45, width: 208},
];
const WIDE_VIEW = {left: 2.4, right: 2.4, above: 0.3, width: 224};
const SURE_SCORE = 0.9;

function frame(row, {left, right, above}) {
  const [before, after, margin] = [left, right, above].map(share => share * row.height);
  return extend(row, {left: before, right: after, top: margin, bottom: margin});
}

async function look(image, row, view) {
  // A short row is not stretched to a full plate's width.
  const width =
    8 * Math.max(4, Math.round((view.width / 8) * Math.min(1, row.length / row.height / 3)));
  const picture = stretchContrast(
    straighten(image, frame(row, view), view === WIDE_VIEW ? view.width : width, READER_HEIGHT),
  );
  const {characters} = await runModel('textReader', view.negative ? negate(picture) : picture);
  return stepsOf(characters.data);
}

const countIn = (raw, pattern) => raw.match(pattern)?.length ?? 0;
const plateCharacters = steps => countIn(spellFreely(steps), /[^a-z ·.:/?-]/g);

/** The text finder often marks only part of a plate. The reader shows where the rest stands. */
async function widen(image, row, steps) {
  const wide = await look(image, row, WIDE_VIEW);
  if (plateCharacters(wide) <= plateCharacters(steps)) return null;
  const {first, last} = spanOf(wide);
  const seen = frame(row, WIDE_VIEW);
  const margin = 0.6 * row.height;
  const reach = WIDE_VIEW.left * row.height + margin;
  const [left, right] = [reach - first * seen.length, reach - (1 - last) * seen.length];
  return Math.max(left, right) > margin / 2 ? extend(row, {left, right}) : null;
}

const colourOf = (image, row) =>
  plateColour(
    straighten(image, {...row, length: 0.8 * row.length, height: 1.1 * row.height}, 64, 14),
  );

/** Votes over views of the rows, top first, until it is sure. `first` is what the first view showed. */
async function readRows(image, rows, first, viewCount) {
  const colour = colourOf(image, rows.at(-1));
  const spell = steps => ({raw: spellFreely(steps), plates: spellPlates(steps)});
  const seen = [spell(first)];
  const [{raw}] = seen;
  let vote = voteReadings(seen, colour);
  const isPromising = plateCharacters(first) >= 4 && /\d/.test(raw);
  for (const view of VIEWS.slice(1, isPromising ? viewCount : 1)) {
    const steps = [];
    for (const row of rows) steps.push(...(await look(image, row, view)));
    seen.push(spell(steps));
    vote = voteReadings(seen, colour);
    if (vote.textScore > SURE_SCORE && !lacksProvince(vote.text, colour)) break;
  }
  return {...vote, colour, raw, line: rows.reduce(enclose), rowHeight: rows.at(-1).height};
}

const lacksProvince = (text, colour) => ['blue', 'green'].includes(colour) && !isChinesePlate(text);

export async function readLine(image, {line, thorough}) {
  const located = await locateRows(image, line);
  const viewCount = thorough ? VIEWS.length : 1;
  const row = fitLine(image, located.main);
  const steps = await look(image, row, VIEWS[0]);
  const readings = [await readRows(image, [row], steps, viewCount)];
  const [{text, textScore, colour}] = readings;
  const isWhole = textScore > 0.5 && text.length >= 7 && !lacksProvince(text, colour);

  if (!isWhole && located.rows) {
    const rows = located.rows.map(one =>
      one === located.main ? row : fitLine(image, {...one, angle: row.angle}),
    );
    const both = [];
    for (const one of rows) both.push(...(one === row ? steps : await look(image, one, VIEWS[0])));
    readings.push({...(await readRows(image, rows, both, viewCount))});
  }
  const wider =
    !isWhole && thorough && plateCharacters(steps) >= 2 && (await widen(image, row, steps));
  if (wider)
    {readings.push({
      ...(await readRows(image, [wider], await look(image, wider, VIEWS[0]), viewCount)),
    });}

  const [best] = readings.sort((a, b) => plateMerit(b) - plateMerit(a));
  return {...best, isText: located.confirmed};
}
