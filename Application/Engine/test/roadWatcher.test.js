import assert from 'node:assert/strict';
import {test} from 'node:test';
import {driveRig, rowOfCars} from './support/roadRig.js';

const NEIGHBOURS = [
  {x: 3.5, z: 22},
  {x: -3.5, z: 35},
];
const IMPACT_SEC = 5;

const closingOn = vehicle => sec => [{...vehicle, z: 7 * (IMPACT_SEC - sec)}, ...NEIGHBOURS];

test('a slow vehicle in our lane alerts at any pace of frames, with traffic on both sides', async () => {
  for (const fps of [3, 5, 15]) {
    const {alerts} = await driveRig(closingOn({x: 0.3}), {fps, seconds: 3});
    assert.ok(alerts[0] >= 1.5 && alerts[0] < 2.6, `${alerts} at ${fps} a second`);
  }
});

test('it alerts through a crooked mount, round a bend and for a motorcycle', async () => {
  const motorcycle = {x: 0.5, width: 0.8, length: 2, label: 'motorcycle'};
  for (const [vehicle, road] of [
    [{x: 0}, {askew: 70}],
    [{x: 0}, {askew: -70}],
    [{x: 0}, {radius: 400}],
    [motorcycle, {}],
  ]) {
    const {alerts} = await driveRig(closingOn(vehicle), {...road, painted: true, seconds: 3.5});
    assert.equal(alerts.length, 1, JSON.stringify([vehicle, road]));
  }
});

test('queues, parked and oncoming cars raise nothing, on the straight or round a bend', async () => {
  const rows = {
    queue: {x: -3.3, speed: 8},
    parked: {x: -2.6, speed: 9, spacing: 25, first: 40},
    oncoming: {x: -3.3, speed: 25, spacing: 60, first: 70},
  };
  for (const [name, row] of Object.entries(rows)) {
    for (const road of [{askew: 35}, {radius: 150}, {radius: 400, askew: 35, painted: true}]) {
      const {alerts} = await driveRig(rowOfCars(row), {...road, early: true, fps: 4, seconds: 5});
      assert.deepEqual(alerts, [], `${name} ${JSON.stringify(road)}`);
    }
  }
});

test('wipers raise nothing, lose no lead and hide no approach', async () => {
  const coverAt = sec =>
    sec % 1.1 > 0.85 && {x: 240 + 400 * ((sec % 1.1) - 0.85), y: 0, w: 60, h: 360};
  const steady = await driveRig(() => [{x: 0, z: 15}], {coverAt, early: true});
  assert.deepEqual([steady.alerts, steady.leadIds.length], [[], 1]);
  assert.equal((await driveRig(closingOn({x: 0}), {coverAt, seconds: 3.5})).alerts.length, 1);
});

test('a nearer car that cuts in becomes the lead, and its larger box is not growth', async () => {
  const cutIn = sec => [
    {x: 0, z: 28},
    {x: Math.max(0, 3.5 - 1.2 * sec), z: 12},
  ];
  const {alerts, leadIds} = await driveRig(cutIn, {early: true});
  assert.deepEqual([alerts, leadIds.length], [[], 2]);
});

test('road paint that the detector takes for a vehicle raises nothing', async () => {
  const stripe = sec => [{x: 0, z: 20 - 4 * sec, width: 1, height: 0.5, length: 0}];
  const {alerts, leadIds} = await driveRig(sec => [...stripe(sec), ...NEIGHBOURS], {
    painted: true,
    seconds: 3.5,
  });
  assert.deepEqual([alerts, leadIds.length], [[], 1]);
});
