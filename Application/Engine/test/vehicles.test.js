import assert from 'node:assert/strict';
import {test} from 'node:test';
import {canBeJudged, listVehicles} from '../violations/vehicles.js';
import {windowsOf} from '../violations/windows.js';

const SIZE = {width: 1280, height: 720};

const track = (id, secs, {x = 0, w = 200, ...fields} = {}) => ({
  id,
  kind: id.split('-')[0],
  samples: secs.map(sec => ({sec, box: {x, y: 300, w, h: w}})),
  ...fields,
});
const list = (tracks, range) => listVehicles({...SIZE, tracks}, range);
const outline = vehicles =>
  vehicles.map(({text, spans}) => [text, ...spans.flatMap(Object.values)]);

test('a vehicle that leaves and returns is one vehicle, and one without a number is listed too', () => {
  const tracks = [
    track('vehicle-1', [0, 3]),
    track('vehicle-2', [6, 9]),
    track('vehicle-3', [1, 8], {x: 600}),
    track('plate-1', [1, 2], {text: 'AB123', vehicleId: 'vehicle-1'}),
    track('plate-2', [7, 8], {text: 'AB123', vehicleId: 'vehicle-2'}),
    track('plate-3', [2, 3], {vehicleId: 'vehicle-3'}),
  ];
  assert.deepEqual(outline(list(tracks)), [
    ['AB123', 0, 3, 6, 9],
    [undefined, 1, 8],
  ]);
  assert.deepEqual(outline(list(tracks, {fromSec: 4, toSec: 5})), [[undefined, 4, 5]]);
});

test('a vehicle keeps its number in a clip that leaves out the moment when it was read', () => {
  const tracks = [
    track('vehicle-1', [0, 9]),
    track('plate-1', [1, 2], {text: 'AB123', vehicleId: 'vehicle-1'}),
  ];
  assert.deepEqual(outline(list(tracks, {fromSec: 4, toSec: 8})), [['AB123', 4, 8]]);
});

test('a track that slides to another vehicle does not lend one the deeds of the other', () => {
  const tracks = [
    track('vehicle-1', [0, 10]),
    track('plate-1', [1, 3], {text: 'AB123', vehicleId: 'vehicle-1'}),
    track('plate-2', [6, 8], {text: 'CD456', vehicleId: 'vehicle-1'}),
  ];
  assert.deepEqual(outline(list(tracks)), [
    ['AB123', 0, 3],
    ['CD456', 6, 10],
  ]);
});

test('two tracks of the same box are one vehicle', () => {
  const tracks = [track('vehicle-1', [0, 5]), track('vehicle-2', [3, 8], {x: 10})];
  assert.deepEqual(outline(list(tracks)), [[undefined, 0, 8]]);
});

test('a glimpse, a speck or a plate with no vehicle cannot be judged', () => {
  const judged = only => canBeJudged(list([only])[0], SIZE);
  assert.equal(judged(track('vehicle-1', [0, 2])), true);
  assert.equal(judged(track('vehicle-1', [0, 0.8])), false);
  assert.equal(judged(track('vehicle-1', [0, 9], {w: 20})), false);
  assert.equal(judged(track('plate-1', [0, 9], {text: 'AB123'})), false);
});

test('a long time in view is judged in overlapping windows that leave nothing out', () => {
  const ends = windowsOf({fromSec: 10, toSec: 130}).map(secs => [secs[0], secs.at(-1)]);
  assert.deepEqual(ends, [
    [10, 70],
    [58, 118],
    [106, 130],
  ]);
});
