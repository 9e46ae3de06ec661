// Reads one plate: finds its rows exactly, then votes over differently framed views of them.
import {runModel} from '../../models/runtime.js';
import {plateMerit} from '../plateMerit.js';
import {enclose, extend, offsetFrom, pointOn} from '../textLine.js';
import {negate, stretchContrast} from './contrast.js';
import {fitLine} from './fitLine.js';
import {locateRows} from './locateRows.js';
import {plateColour} from './plateColour.js';
import {spanOf, spellFreely, spellPlates, stepsOf} from './spell.js';
import {straighten} from './straighten.js';
import {isSettled, lacksProvince, voteReadings} from './voteReadings.js';

const READER_HEIGHT = 48;
// Margins are in character heights, and `width` is in the reader's pixels.
const VIEWS = [
  {left: 0.3, right: 0.1, above: 0.34, width: 160},
  {left: 0.5, right: 0.2, above: 0.14, width: 192, negative: true},
  {left: 0.2, right: 0.1, above: 0.3, width: 144, plain: true},
  {left: 0.1, right: 0, above: 0.3, width: 160, negative: true},
  {left: 0.9, right: 0.3, above: 0.26, width: 176},
  {left: 0.4, right: 0, above: 0.45, width: 208},
];
const WIDE_VIEW = {left: 2.4, right: 2.4, above: 0.3, width: 224};

function frame(row, {left, right, above}) {
  const [before, after, margin] = [left, right, above].map(share => share * row.height);
  return extend(row, {left: before, right: after, top: margin, bottom: margin});
}

/** The reader's steps for one row. */
async function look(image, row, view) {
  // A short row is not stretched to a full plate's width.
  const fullness = view === WIDE_VIEW ? 1 : Math.min(1, row.length / row.height / 3);
  const width = 8 * Math.max(4, Math.round((fullness * view.width) / 8));
  const picture = straighten(image, frame(row, view), width, READER_HEIGHT);
  if (!view.plain) stretchContrast(picture);
  const {characters} = await runModel('textReader', view.negative ? negate(picture) : picture);
  return stepsOf(characters.data);
}

/** A row with the `steps` of its first view. */
const glanceAt = async (image, row) => ({...row, steps: await look(image, row, VIEWS[0])});

const plateCharacters = steps => spellFreely(steps).replace(/[a-z ·.:/?-]/g, '').length;

/** The text finder often marks only part of a plate. The reader shows where the rest stands. */
async function widen(image, row, rough) {
  const both = enclose(row, {
    ...rough,
    ...pointOn(row, offsetFrom(row, rough).along, 0),
    height: 0,
  });
  const wide = await look(image, both, WIDE_VIEW);
  if (plateCharacters(wide) <= plateCharacters(row.steps)) return null;
  const {first, last} = spanOf(wide);
  const seen = frame(both, {...WIDE_VIEW, above: 0});
  const margin = 0.6 * row.height;
  const whole = extend(seen, {
    left: margin - first * seen.length,
    right: margin - (1 - last) * seen.length,
  });
  return enclose(row, whole).length > row.length + margin / 2 ? whole : null;
}

const colourOf = (image, row) =>
  plateColour(
    straighten(image, {...row, length: 0.8 * row.length, height: 1.1 * row.height}, 64, 14),
  );

const spell = steps => ({raw: spellFreely(steps), plates: spellPlates(steps)});

/** Votes over views of glanced rows, top first, until the vote is settled. */
async function readRows(image, rows, thorough) {
  const colour = colourOf(image, rows.at(-1));
  const first = rows.flatMap(row => row.steps);
  const seen = [spell(first)];
  const [{raw}] = seen;
  const isPromising = plateCharacters(first) >= 3 && /\d/.test(raw);
  let vote = voteReadings(seen, colour);
  for (const view of thorough && isPromising ? VIEWS.slice(1) : []) {
    const steps = [];
    for (const row of rows) steps.push(...(await look(image, row, view)));
    seen.push(spell(steps));
    vote = voteReadings(seen, colour);
    if (isSettled({...vote, colour}, seen)) break;
  }
  return {...vote, colour, raw, line: rows.reduce(enclose), rowHeight: rows.at(-1).height};
}

export async function readLine(image, {line, thorough, isDoubtful}) {
  const {main, second, isText} = await locateRows(image, line);
  if (isDoubtful && !isText) return {raw: '', textScore: 0, isText};
  const row = await glanceAt(image, fitLine(image, main));
  const alone = await readRows(image, [row], thorough);
  if (alone.textScore > 0.5 && alone.text.length >= 7 && !lacksProvince(alone)) {
    return {...alone, isText};
  }

  const readings = [alone];
  if (second) {
    const other = await glanceAt(image, fitLine(image, {...second, angle: row.angle}));
    const isAbove = offsetFrom(main, second).across < 0;
    readings.push(await readRows(image, isAbove ? [other, row] : [row, other], thorough));
  }
  const wider = thorough && plateCharacters(row.steps) >= 2 && (await widen(image, row, line));
  if (wider) readings.push(await readRows(image, [await glanceAt(image, wider)], thorough));
  return {...readings.sort((a, b) => plateMerit(b) - plateMerit(a))[0], isText};
}
