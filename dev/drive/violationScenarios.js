import {CARS, glide, LANE_WIDTH, laneLines, travel} from './world.js';

export const violationScenarios = {
  solidCrossing: {
    label: 'A car crosses a solid line',
    durationSec: 8,
    markings: laneLines('solid'),
    at(sec) {
      const z = travel(sec, {kmh: 40});
      const x = glide(sec, {fromSec: 2.5, toSec: 5.5, from: 0, to: LANE_WIDTH});
      return {own: {x: 0, z}, vehicles: [{...CARS.red, x, z: z + 8.5}]};
    },
  },

  redRun: {
    label: 'A car runs a red light',
    durationSec: 8,
    stopLineZ: 36,
    at: sec => ({
      own: {x: 0, z: travel(sec, {kmh: 30, brakeSec: 2.2})},
      vehicles: [{...CARS.red, x: 0, z: 7.5 + travel(sec, {kmh: 30})}],
      light: 'red',
    }),
  },
};
