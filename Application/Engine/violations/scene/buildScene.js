// From what each frame shows to one road that lasts through time.
import {clamp} from '../../geometry.js';
import {between, median} from '../numbers.js';
import {focalLength} from '../view.js';
import {footprintOf, mendCutFootprints, shapeOf} from './footprint.js';
import {findLaneLines, followLaneLines} from './laneLines.js';
import {roadsideFlow} from './ownMotion.js';
import {followSignals} from './signals.js';
import {followStopLines} from './stopLines.js';
import {findVanishingPoints} from './vanishingPoint.js';

const CAMERA_HEIGHT_M = {least: 1.1, usual: 1.3, most: 3};
const MIN_RULER_PIXELS = 36;
// In camera heights. The box of a car farther to the side is mostly flank.
const MAX_RULER_SIDE = 3.5;
const STEADYING_SEC = 1;
// A creeping queue gives up to 0.2, and 30 km/h in town about 0.6.
const DRIVING_FLOW = 0.4;

/** Cars are the ruler: each is about as wide as the next. */
function cameraHeight(frames, view) {
  const heights = frames.flatMap(frame =>
    frame.vehicles
      .filter(({label}) => label === 'car')
      .map(car => footprintOf(car, frame, view))
      .filter(foot => foot.width >= MIN_RULER_PIXELS && !foot.isCutAtSide && !foot.isHidden)
      .filter(
        ({x, row}) => Math.abs(x - frame.horizon.x) < MAX_RULER_SIDE * (row - frame.horizon.y),
      )
      .map(({row, width}) => (shapeOf('car').widthM * (row - frame.horizon.y)) / width),
  );
  const {least, usual, most} = CAMERA_HEIGHT_M;
  return clamp(median(heights) ?? usual, least, most);
}

/** One frame's horizon may be off, and distances would jump with it. */
function steadyHorizon(frames, sec) {
  const near = between(frames, sec - STEADYING_SEC, sec + STEADYING_SEC);
  return {y: median(near.map(({horizon}) => horizon.y))};
}

/** Rough metres on a flat road: how far `ahead` a row is, and how far pixels reach `across` it. */
const groundOf = (horizon, heightM, view) => ({
  ahead: row => (focalLength(view) * heightM) / Math.max(0, row - horizon.y),
  across: (pixels, row) => (pixels * heightM) / Math.max(0, row - horizon.y),
});

/** `observations` are those of observeFrame, each with its `sec`, in order. */
export function buildScene(observations, view) {
  const horizons = findVanishingPoints(observations, view);
  const levelled = observations.map((frame, index) => ({...frame, horizon: horizons[index]}));
  const heightM = cameraHeight(levelled, view);
  const frames = levelled.map((frame, index) => ({
    ...frame,
    isDriving: index > 0 && roadsideFlow(levelled[index - 1], frame, view) >= DRIVING_FLOW,
    ground: groundOf(steadyHorizon(levelled, frame.sec), heightM, view),
    lines: frame.horizon.isGuess ? [] : findLaneLines(frame),
  }));
  return {
    view,
    frames,
    laneLines: followLaneLines(frames),
    stopLines: followStopLines(frames),
    signals: followSignals(frames, view),
  };
}

/** A vehicle's footprint in each frame that shows it, with that `frame` and its `sec`. */
export const pathOf = ({frames, view}, vehicleId) =>
  mendCutFootprints(
    frames.flatMap(frame => {
      const vehicle = frame.vehicles.find(({id}) => id === vehicleId);
      return vehicle
        ? {sec: frame.sec, frame, label: vehicle.label, ...footprintOf(vehicle, frame, view)}
        : [];
    }),
  );
