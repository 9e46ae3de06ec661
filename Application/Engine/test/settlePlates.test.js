import assert from 'node:assert/strict';
import {test} from 'node:test';
import {shareInside} from '../geometry.js';
import {isOnVehicle, isOverlay, withSighting} from '../tracking/overlay.js';
import {settlePlates} from '../tracking/settlePlates.js';
import {boxAt, trackSpan} from '../tracking/trackBoxes.js';
import {voteText} from '../tracking/vote.js';

const SIZE = {width: 1280, height: 720};
const PLATE = {x: 600, y: 420, w: 80, h: 24};
const CAR = {x: 500, y: 300, w: 280, h: 220};

const reading = (text, textScore = 0.7) => ({text, textScore, sec: 1, colour: 'yellow'});
const during = (secs, box) => secs.map(sec => ({sec, box}));
const vehicle = (id, secs, box = CAR) => ({id, kind: 'vehicle', samples: during(secs, box)});
const fragment = (secs, carrier, readings, box = PLATE) => ({
  samples: during(secs, box),
  carriers: new Map([[carrier, 1]]),
  readings,
  isLikely: readings.length > 0,
});
const settle = (fragments, vehicles, kind = 'plate') =>
  settlePlates(fragments, vehicles, SIZE).filter(track => track.kind === kind);
const voted = (...texts) => voteText(texts.map(text => reading(text))).text;

test('characters are voted one by one, so the text can be right when no reading is', () => {
  assert.equal(voted('AB12C45', 'A812345', 'AB1234S'), 'AB12345');
});

test('readings of a part of a plate count for the whole', () => {
  assert.equal(voted('A12345', '沪A12345', '12345', 'A12345'), '沪A12345');
});

test('a stray character in one reading is voted out', () => {
  assert.equal(voted('XY4821', 'XYH4821', 'XY4821'), 'XY4821');
  assert.equal(voted('XY4821', 'EXY4821', 'XY4821', 'XY4821'), 'XY4821');
});

test('confidence rises with agreement and falls with dissent', () => {
  const confidence = (...texts) => voteText(texts.map(text => reading(text))).confidence;
  assert.ok(confidence('XY4821', 'XY4821') > confidence('XY4821'));
  assert.ok(confidence('XY4821', 'KV4327') < confidence('XY4821'));
});

test('fragments of one plate and its vehicle become one track each, with the gap masked', () => {
  const fragments = [
    fragment([0, 2], 'a', [reading('XY4821')]),
    fragment([2.6, 4], 'b', [reading('XY4827', 0.4)]),
  ];
  const vehicles = [vehicle('a', [0, 2]), vehicle('b', [2.6, 4])];
  const [plate, ...others] = settle(fragments, vehicles);
  assert.deepEqual([plate.text, plate.vehicleId, others], ['XY4821', 'a', []]);
  assert.deepEqual(boxAt(plate, 2.3), PLATE);
  assert.deepEqual(settle(fragments, vehicles, 'vehicle').map(trackSpan), [{fromSec: 0, toSec: 4}]);
});

test('a vehicle that returns has the same text, and no mask while it is away', () => {
  const plates = settle(
    [fragment([0, 2], 'a', [reading('XY4821')]), fragment([9, 11], 'b', [reading('XY4827', 0.4)])],
    [vehicle('a', [0, 2]), vehicle('b', [9, 11])],
  );
  assert.deepEqual(
    plates.map(plate => [plate.text, boxAt(plate, 5)]),
    [
      ['XY4821', null],
      ['XY4821', null],
    ],
  );
});

test('two clearly read plates that differ by one character stay apart', () => {
  const plates = settle(
    [
      fragment([0, 2], 'a', [reading('XY4821', 0.97)]),
      fragment([5, 7], 'b', [reading('XY4822', 0.96)]),
    ],
    [vehicle('a', [0, 2]), vehicle('b', [5, 7])],
  );
  assert.deepEqual(
    plates.map(plate => plate.text),
    ['XY4821', 'XY4822'],
  );
});

test('a fleet number or a doubtful reading is masked, but gives no text', () => {
  const plates = settle(
    [
      fragment([0, 2], 'a', [reading('XY4821')]),
      fragment([0, 2], 'a', [reading('3082', 0.99)], {...PLATE, y: 320}),
      fragment([5, 7], 'b', [reading('LM9035', 0.2)]),
    ],
    [vehicle('a', [0, 2]), vehicle('b', [5, 7])],
  );
  assert.deepEqual(
    plates.map(plate => plate.text),
    ['XY4821', undefined, undefined],
  );
});

test('an illegible mark is masked, unless its vehicle has a plate that was read', () => {
  const mark = fragment([0, 2], 'a', [], {...PLATE, y: 320});
  const cars = [vehicle('a', [0, 2])];
  assert.equal(settle([mark], cars).length, 1);
  const beside = settle([mark, fragment([0, 2], 'a', [reading('XY4821')])], cars);
  assert.deepEqual(
    beside.map(plate => plate.text),
    ['XY4821'],
  );
});

test('a plate that was found late is masked from the start of its vehicle', () => {
  const car = {
    id: 'a',
    kind: 'vehicle',
    samples: [{sec: 0, box: {...CAR, x: 100}}, ...during([6, 9], CAR)],
  };
  const [plate] = settle([{...fragment([6, 9], 'a', [reading('XY4821')]), isLate: true}], [car]);
  assert.equal(shareInside({...PLATE, x: 200}, boxAt(plate, 0)), 1);
});

test('a stamp is fixed near an edge; a plate there moves, or its vehicle stands still too', () => {
  const isStamp = sightingAt =>
    isOverlay([0, 1, 2, 3].map(sightingAt).reduce(withSighting, null), SIZE);
  const low = {...PLATE, y: 660};
  const near = {x: 300, y: 200, w: 700, h: 520};
  assert.equal(
    isStamp(() => ({box: low})),
    true,
  );
  assert.equal(
    isStamp(n => ({box: low, vehicleBox: {...near, x: 100 * n}})),
    true,
  );
  assert.equal(
    isStamp(() => ({box: low, vehicleBox: near})),
    false,
  );
  assert.equal(
    isStamp(n => ({box: {...low, y: 610 + 15 * n}})),
    false,
  );
  assert.equal(
    isStamp(() => ({box: PLATE})),
    false,
  );
});

test('the plate of a scooter that waits low in the picture is not dropped as a stamp', () => {
  const motionOf = (...sightings) =>
    sightings.map(more => ({box: {...PLATE, y: 600}, ...more})).reduce(withSighting, null);
  const scooter = {vehicleBox: {x: 580, y: 500, w: 120, h: 160}};
  const withRider = {vehicleBox: {x: 580, y: 400, w: 120, h: 260}};
  assert.ok(!isOverlay(motionOf({}, scooter, scooter, withRider, scooter, scooter), SIZE));
  assert.ok(isOverlay(motionOf(scooter, scooter, {}), SIZE));
  assert.ok(isOnVehicle(motionOf({underRider: true}, withRider, scooter, {}), SIZE));
  assert.ok(!isOnVehicle(motionOf({}, scooter, {}, {}), SIZE));
});
