import {CARS, travel} from './world.js';

export const liveScenarios = {
  closing: {
    label: 'Closing on a slow car',
    durationSec: 6,
    at(sec) {
      const lead = 24 + travel(sec, {kmh: 20});
      const gained = travel(sec, {kmh: 20, brakeSec: 3, decel: 5});
      return {
        own: {x: 0, z: travel(sec, {kmh: 20}) + gained},
        vehicles: [{...CARS.red, x: 0, z: lead, braking: true}],
      };
    },
  },
};
