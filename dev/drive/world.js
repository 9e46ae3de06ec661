// The words in which a scenario describes its world. Lengths are metres: `x` runs to the right from
// the middle of the lane we start in, `y` up from the road and `z` along it.

export const LANE_WIDTH = 3.5;
/** Three lanes run our way, and ours is the middle one. */
export const KERB_X = 1.5 * LANE_WIDTH + 0.4;
export const PAVEMENT_WIDTH = 3.2;

/** How far past the stop line each part of a junction lies. */
export const JUNCTION = {crossing: [1.5, 5.5], street: [7, 17], lights: 19};

export const mps = kmh => kmh / 3.6;

/** The two edge lines, and the lines to the `left` and `right` of our lane: solid or dashed. */
export const laneLines = (left = 'dashed', right = left) => [
  {x: -1.5 * LANE_WIDTH, style: 'solid'},
  {x: -0.5 * LANE_WIDTH, style: left},
  {x: 0.5 * LANE_WIDTH, style: right},
  {x: 1.5 * LANE_WIDTH, style: 'solid'},
];

/** A value that eases from `from` to `to`, such as `x` in a lane change. */
export function glide(sec, {fromSec, toSec, from, to}) {
  const part = Math.min(1, Math.max(0, (sec - fromSec) / (toSec - fromSec)));
  return from + (to - from) * part * part * (3 - 2 * part);
}

/** The distance covered at `kmh`, braking at `decel` m/s² from `brakeSec` to a standstill. */
export function travel(sec, {kmh, brakeSec = Infinity, decel = 3}) {
  const braking = Math.min(Math.max(0, sec - brakeSec), mps(kmh) / decel);
  return mps(kmh) * (Math.min(sec, brakeSec) + braking) - (decel * braking ** 2) / 2;
}

/** Vehicles to place in a scenario. The plates are made up. */
export const CARS = {
  red: {id: 'red', colour: '#a81f2b', plate: 'KS24 TRX'},
  silver: {id: 'silver', colour: '#b4bcc6', plate: 'LM57 HPA'},
  blue: {id: 'blue', colour: '#24509a', plate: 'RV39 ECN', height: 1.62},
  black: {id: 'black', colour: '#33373e', plate: 'DF62 YUK'},
  white: {id: 'white', colour: '#e6e8ea', plate: 'TN48 ZEB', height: 1.62},
};

/** A vehicle's size unless it gives its own. Its `x` and `z` are the middle of its rear bumper. */
export const CAR_SIZE = {width: 1.8, height: 1.46, length: 4.3};
