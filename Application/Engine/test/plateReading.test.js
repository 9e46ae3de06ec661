import assert from 'node:assert/strict';
import {test} from 'node:test';
import {choosePlates} from '../detection/choosePlates.js';
import {judgePlate} from '../detection/judgePlate.js';
import {spellFreely, spellPlates} from '../detection/worker/spell.js';
import {isSettled, voteReadings} from '../detection/worker/voteReadings.js';
import {READER_CHARACTERS} from '../models/classes.js';

const COLUMNS = ['_', ...READER_CHARACTERS, '?'];

/** A view from the reader's steps: a string of sure characters (_ is the blank), or {character: odds}. */
function view(...parts) {
  const steps = parts
    .flatMap(part => (typeof part === 'string' ? [...part].map(sure => ({[sure]: 1})) : part))
    .map(odds => COLUMNS.map(character => odds[character] ?? 0));
  return {raw: spellFreely(steps), plates: spellPlates(steps)};
}

const textOf = (colour, ...views) => voteReadings(views, colour).text;

test('a repeated character needs a blank between', () => {
  assert.equal(textOf('white', view('AABB-77_7_744')), 'AB7774');
});

test('the grammar overrules a likelier character', () => {
  const seen = view('京', {8: 0.7, B: 0.3}, '·1O345');
  assert.equal(seen.raw, '京8·1O345');
  assert.equal(textOf('blue', seen), '京B10345');
});

test('a faint province counts on a blue plate only, and lowers the score', () => {
  const seen = view({_: 0.98, 闽: 0.02}, 'D73562');
  assert.equal(textOf('white', seen), 'D73562');
  const {text, textScore} = voteReadings([seen], 'blue');
  assert.equal(text, '闽D73562');
  assert.ok(textScore <= 0.5);
});

test('an emblem is dropped where the rest fits a layout', () => {
  assert.equal(textOf('white', view('7C4', {8: 0.7, ':': 0.3}, '3562')), '7C43562');
});

test('a text that every view allows beats one that a single view is sure of', () => {
  const ending = odds => view('KS24TR', odds);
  assert.equal(
    textOf('white', ending({K: 0.9, X: 0.1}), ending({X: 0.4, Y: 0.6}), ending({X: 0.35, V: 0.65})),
    'KS24TRX',
  );
});

test('views that agree settle a vote, unless the province is missing', () => {
  const settles = (colour, ...views) => isSettled({...voteReadings(views, colour), colour}, views);
  const [x, k] = [0.6, 0.4].map(odds => view('KS24 TR', {X: odds, K: 1 - odds}));
  assert.ok(settles('white', x, x));
  assert.ok(!settles('white', x, k, x));
  assert.ok(settles('white', x, k, x, x));
  assert.ok(!settles('blue', view('D73562'), view('D73562')));
});

const read = (raw, more) => ({
  kind: 'plate',
  box: {x: 100, y: 200, w: 90, h: 28},
  score: 0.8,
  isText: true,
  raw,
  text: raw.toUpperCase().replace(/[^A-Z\d京]/g, ''),
  textScore: 0.9,
  colour: 'white',
  ...more,
});

test('plates are told from other text, on and off a vehicle', () => {
  const cases = [
    [read('京A·12345', {colour: 'blue'}), 'plate', 'plate'],
    [read('KS24 TRX'), 'plate', 'plate'],
    [read('KS24 TRX', {colour: 'black'}), 'plate', 'other'],
    [read('7?4', {text: undefined, textScore: 0}), 'unreadable', 'other'],
    [read('MYWAGEN'), 'unreadable', 'other'],
    [read('NOTICE', {text: '京N0T1CE', colour: 'blue'}), 'other', 'other'],
    [read('2026/03/14'), 'other', 'other'],
    [read('22:44'), 'other', 'other'],
    [read('www.a24.nl'), 'other', 'other'],
    [read('88', {colour: undefined, textScore: 0}), 'other', 'other'],
  ];
  for (const [plate, ...verdicts] of cases) {
    assert.deepEqual(
      [true, false].map(onVehicle => judgePlate(plate, {onVehicle})),
      verdicts,
      plate.raw,
    );
  }
});

test('a vehicle keeps its whole plate, and loses fragments and badges', () => {
  const vehicles = [{box: {x: 0, y: 0, w: 300, h: 260}}];
  const badge = read('S', {box: {x: 30, y: 120, w: 40, h: 14}, text: undefined, textScore: 0});
  const fragment = read('24TRX', {box: {x: 125, y: 200, w: 65, h: 28}, textScore: 1});
  const whole = read('KS24TRX', {textScore: 0.5});
  assert.deepEqual(
    choosePlates([badge, fragment, whole], vehicles).map(({text}) => text),
    ['KS24TRX'],
  );
  assert.deepEqual(
    choosePlates([badge], vehicles).map(({box}) => box),
    [badge.box],
  );
});
