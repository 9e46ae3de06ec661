import assert from 'node:assert/strict';
import {test} from 'node:test';
import {observeFrame} from '../violations/observe/observeFrame.js';
import {buildScene} from '../violations/scene/buildScene.js';
import {footprintOf} from '../violations/scene/footprint.js';
import {findStopLines} from '../violations/scene/stopLines.js';
import {focalLength, viewOf} from '../violations/view.js';

const VIEW = viewOf({width: 960, height: 540});
const HORIZON = {x: 500, y: 250};
const CAMERA_M = 1.3;
const [ASPHALT, WHITE, YELLOW, SKY] = [
  [80, 82, 88],
  [225, 225, 225],
  [190, 160, 50],
  [150, 180, 225],
];

/** The scene of a picture whose road is `paintAt(metres right, metres ahead)` and sky `skyAt(x, y)`. */
function frameOf({paintAt = () => {}, skyAt = () => {}, vehicles = []}) {
  const data = new Uint8Array(4 * VIEW.width * VIEW.height);
  for (let y = 0; y < VIEW.height; y++) {
    const metres = CAMERA_M / (y - HORIZON.y);
    for (let x = 0; x < VIEW.width; x++) {
      const colour =
        y > HORIZON.y
          ? paintAt((x - HORIZON.x) * metres, focalLength(VIEW) * metres) || ASPHALT
          : skyAt(x, y) || SKY;
      data.set(colour, 4 * (y * VIEW.width + x));
    }
  }
  return buildScene([{sec: 0, ...observeFrame({...VIEW, data}, vehicles)}], VIEW).frames[0];
}

const lanes = x => (Math.abs(x + 1.5) < 0.08 && YELLOW) || (Math.abs(x - 2) < 0.08 && WHITE);
const assertNear = (value, wanted, slack) =>
  assert.ok(Math.abs(value - wanted) <= slack, `${value} is not near ${wanted}`);

test('white and yellow lines give the horizon and their places; a shadow gives no line', () => {
  const {horizon, lines} = frameOf({paintAt: x => lanes(x) || (x > 0.5 && [35, 36, 42])});
  assertNear(Math.hypot(horizon.x - HORIZON.x, horizon.y - HORIZON.y), 0, 3);
  assert.deepEqual(lines.map(({side}) => (side * CAMERA_M).toFixed(1)).sort(), ['-1.5', '2.0']);
});

test('a stop line and the crossing behind it are one place to stop', () => {
  const paintAt = (x, z) =>
    z < 8
      ? lanes(x)
      : Math.abs(x) < 5 && (z < 8.4 || (z > 10 && z < 14 && (x + 9) % 1 < 0.45)) && WHITE;
  const [place, ...others] = findStopLines(frameOf({paintAt}));
  assertNear(place.nearM, 8, 0.5);
  assertNear(place.farM, 14, 1);
  assert.deepEqual([place.hasCrossing, others], [true, []]);
});

/** A dark box holding a disc, coloured by the distance from its middle. */
const disc = colourAt => (x, y) => {
  const radius = Math.hypot(x - 520, y - 100);
  return radius <= 8
    ? colourAt(radius)
    : Math.abs(x - 520) < 11 && Math.abs(y - 118) < 30 && [25, 25, 25];
};
const lampsIn = (skyAt, vehicles) => frameOf({skyAt, vehicles}).lamps.map(({colour}) => colour);

test('lit lamps are told by colour, also when their middle is burnt white', () => {
  assert.deepEqual(lampsIn(disc(() => [250, 40, 40])), ['red']);
  assert.deepEqual(lampsIn(disc(radius => (radius < 5 ? [255, 250, 245] : [200, 20, 60]))), [
    'red',
  ]);
  assert.deepEqual(lampsIn(disc(() => [30, 240, 170])), ['green']);
});

test('amber, a speed limit sign and a light on a vehicle are not red lamps', () => {
  const sign = radius => (radius < 3 && [20, 20, 20]) || (radius < 6 ? WHITE : [220, 30, 30]);
  assert.deepEqual(lampsIn(disc(() => [255, 170, 20])), []);
  assert.deepEqual(lampsIn(disc(sign)), []);
  assert.deepEqual(
    lampsIn(
      disc(() => [250, 40, 40]),
      [{box: {x: 400, y: 60, w: 220, h: 300}}],
    ),
    [],
  );
});

test('the flank of a vehicle in the next lane is not part of its footprint', () => {
  const footprint = box => footprintOf({box, label: 'car'}, {horizon: HORIZON, vehicles: []}, VIEW);
  assert.equal(footprint({x: 440, y: 240, w: 120, h: 100}).width, 120);
  const beside = footprint({x: 170, y: 240, w: 200, h: 110});
  assertNear(beside.x - beside.width / 2, 170, 0.01);
  assertNear(beside.width, 145, 15);
});
