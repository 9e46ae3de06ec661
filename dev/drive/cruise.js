import {ROADSIDE_PERIOD} from './roadside.js';
import {CARS, KERB_X, LANE_WIDTH, mps} from './world.js';

const KMH = 40;
const LOOP_SEC = ROADSIDE_PERIOD / mps(KMH);
const WALKER_SPACING = 60;
const COATS = ['#d9822b', '#2b7f78', '#b8405e', '#e3c443'];

const walkers = Array.from({length: ROADSIDE_PERIOD / WALKER_SPACING + 2}, (_, i) => ({
  x: (i % 2 ? -1 : 1) * (KERB_X + 1.2),
  z: 26 + i * WALKER_SPACING,
  colour: COATS[i % COATS.length],
}));

/** Lawful town traffic, which loops without a jump. */
export const cruise = {
  label: 'Town traffic',
  durationSec: LOOP_SEC,
  at(sec) {
    const z = mps(KMH) * sec;
    const sway = (turns, metres) => metres * Math.sin((2 * Math.PI * turns * sec) / LOOP_SEC);
    return {
      own: {x: sway(3, 0.08), z},
      vehicles: [
        {...CARS.red, x: sway(2, 0.15), z: z + 7.5 + sway(2, 0.8)},
        {...CARS.silver, x: 0.2 - LANE_WIDTH, z: z + 9.5 - sway(1, 1.8)},
        {...CARS.blue, x: LANE_WIDTH - 0.2, z: z + 10.5 + sway(1, 2.8)},
        {...CARS.white, x: -LANE_WIDTH, z: z + 24 + sway(1, 3)},
      ],
      people: walkers.filter(walker => walker.z < z + 2 * WALKER_SPACING),
    };
  },
};
