import {CARS, LANE_WIDTH, travel} from './world.js';

const G = 9.81;
const QUEUE = Array.from({length: 24}, (_, index) => ({
  ...Object.values(CARS)[index % 5],
  id: `queued-${index}`,
  x: (index % 3 ? -1 : 1) * (LANE_WIDTH - 0.3),
  z: 10 + 6 * index,
}));

const kerbside = (label, peopleAt) => ({
  label,
  durationSec: 24,
  at: sec => ({
    own: {x: 0, z: 0},
    vehicles: [{...CARS.red, x: -0.1, z: 15}],
    people: peopleAt(sec),
  }),
});

export const liveScenarios = {
  closing: {
    label: 'Closing on a slow car',
    durationSec: 7,
    at(sec) {
      const lead = 24 + travel(sec, {kmh: 20});
      const gained = travel(sec, {kmh: 20, brakeSec: 3, decel: 5});
      return {
        own: {x: 0, z: travel(sec, {kmh: 20}) + gained},
        vehicles: [{...CARS.red, x: 0, z: lead, braking: true}],
      };
    },
  },

  longApproach: {
    label: 'Closing for eight seconds',
    durationSec: 8,
    at(sec) {
      const z = travel(sec, {kmh: 40});
      return {own: {x: 0, z}, vehicles: [{...CARS.red, x: 0, z: z + 24 / 1.25 ** sec}]};
    },
  },

  hardBraking: {
    label: 'Car ahead brakes hard',
    durationSec: 8,
    // Had we not braked, we would hit it at 6.5 s.
    at: sec => ({
      own: {x: 0, z: travel(sec, {kmh: 72, brakeSec: 5.3, decel: 0.9 * G})},
      vehicles: [
        {
          ...CARS.red,
          x: 0,
          z: 30 + travel(sec, {kmh: 72, brakeSec: 2, decel: 0.3 * G}),
          braking: sec > 2,
        },
      ],
    }),
  },

  passingQueue: {
    label: 'Passing queues on both sides',
    durationSec: 8,
    at: sec => ({own: {x: 0, z: travel(sec, {kmh: 40})}, vehicles: QUEUE}),
  },

  strolling: kerbside('Parked, people stroll by', sec => [
    {x: 0.3 + 0.7 * Math.sin((Math.PI * sec) / 6), z: 5.5, colour: '#d9822b'},
    {x: -1.1 + 0.15 * Math.sin((Math.PI * sec) / 4), z: 7, colour: '#2b7f78'},
  ]),

  standing: kerbside('Parked, two people stand', () => [
    {x: 0.65, z: 5, colour: '#d9822b', walking: false},
    {x: -0.85, z: 6.2, colour: '#2b7f78', walking: false},
  ]),
};
