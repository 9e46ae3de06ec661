// Drives whose truth is known: `verdict` is the kind of result that the red car has earned, and
// `eventSec` is when. Every other vehicle in them is innocent.
import {CARS, glide, LANE_WIDTH, laneLines, travel} from './world.js';

const STOP_LINE_Z = 36;
const laneChange = sec => glide(sec, {fromSec: 2.5, toSec: 5.5, from: 0, to: LANE_WIDTH});
const straight = () => 0;

/** We follow the red car at 40 km/h. `leadX` and `ownX` place each across the road. */
const openRoad = ({leadX = straight, ownX = straight, ...scenario}) => ({
  durationSec: 8,
  verdict: 'none',
  ...scenario,
  at(sec) {
    const z = travel(sec, {kmh: 40});
    return {
      own: {x: ownX(sec), z},
      vehicles: [
        {...CARS.red, x: leadX(sec), z: z + 8.5},
        {...CARS.silver, x: -LANE_WIDTH, z: z + 9.5 + sec},
      ],
    };
  },
});

/** We follow the red car up to a junction at 30 km/h. Each brakes at its own time, or never. */
const junction = ({lightAt, ownBrakeSec = 2.2, leadBrakeSec, ...scenario}) => ({
  durationSec: 8,
  verdict: 'none',
  stopLineZ: STOP_LINE_Z,
  ...scenario,
  at: sec => ({
    own: {x: 0, z: travel(sec, {kmh: 30, brakeSec: ownBrakeSec})},
    vehicles: [
      {
        ...CARS.red,
        x: 0,
        z: 7.5 + travel(sec, {kmh: 30, brakeSec: leadBrakeSec}),
        braking: sec > leadBrakeSec,
      },
    ],
    light: lightAt(sec),
  }),
});

export const violationScenarios = {
  solidCrossing: openRoad({
    label: 'A car crosses a solid line',
    markings: laneLines('solid'),
    leadX: laneChange,
    verdict: 'lane',
    eventSec: 4,
  }),
  dashedChange: openRoad({label: 'A car changes lane over a dashed line', leadX: laneChange}),
  dashedSide: openRoad({
    label: 'A car crosses a double line from its dashed side',
    markings: [...laneLines(), {x: 0.5 * LANE_WIDTH + 0.35, style: 'solid'}],
    leadX: laneChange,
  }),
  ownCrossing: openRoad({
    label: 'We cross a solid line ourselves',
    markings: laneLines('solid'),
    ownX: laneChange,
  }),
  straddling: openRoad({
    label: 'A car drives astride a solid line',
    markings: laneLines('solid'),
    leadX: () => 0.48 * LANE_WIDTH,
    verdict: 'other',
    eventSec: 4,
  }),
  redRun: junction({
    label: 'A car runs a red light',
    lightAt: () => 'red',
    verdict: 'redLight',
    eventSec: 3.5,
  }),
  stopAtRed: junction({
    label: 'A car stops at a red light',
    lightAt: () => 'red',
    leadBrakeSec: 1.45,
    ownBrakeSec: 1.65,
  }),
  green: junction({label: 'A car passes on green', lightAt: () => 'green', ownBrakeSec: Infinity}),
  amber: junction({
    label: 'A car passes on amber, and the light turns red',
    lightAt: sec => (sec < 3.4 ? 'amber' : 'red'),
  }),
};
