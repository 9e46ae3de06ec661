// Where the road's lines meet. Its row is the horizon, and rows below it measure distance.
import {best, between, median, shareOf, sum} from '../numbers.js';
import {strokeAt, strokeLength} from '../observe/strokes.js';

const STROKES_PAIRED = 16;
const STROKES_VOTING = 48;
const MIN_ANGLE_APART = 0.2;
const AIM_TOLERANCE = 0.05;
const DIRECTIONS = 8;
// Longer is steadier on a bare road, and slower to follow a swerve.
const NEIGHBOURS_SEC = 1.5;
// About what two short dashes give; with less, the vehicles are the better guide.
const MIN_SUPPORT = 9;

/** The angle, in radians, by which a stroke misses `point`. */
export function aimError(stroke, point) {
  const row = (stroke.from + stroke.to) / 2;
  const slope = (strokeAt(stroke, row) - point.x) / (row - point.y);
  return Math.abs((slope - stroke.slope) / (1 + slope * stroke.slope));
}

// Poles and walls give upright strokes, and trees faint ones.
const weightOf = stroke =>
  strokeLength(stroke) *
  Math.min(1, stroke.contrast / 40) *
  Math.min(1, 0.1 + Math.abs(stroke.slope));

/** A vehicle stands below the horizon by the camera's height, which is not far from its own. */
function standsOnRoad({box}, point) {
  const heights = (box.y + box.h - point.y) / box.h;
  return heights > 0.2 && heights < 2.5;
}

/** Paint from several directions counts for more than as much paint along one line. */
function support({voters, vehicles}, point) {
  const byDirection = Array(DIRECTIONS).fill(0);
  for (const {stroke, weight, direction} of voters) {
    if (stroke.from < point.y) continue;
    const miss = aimError(stroke, point) / AIM_TOLERANCE;
    if (miss < 1) byDirection[direction] += weight * (1 - miss * miss);
  }
  const floating = shareOf(vehicles, vehicle => !standsOnRoad(vehicle, point));
  return sum(byDirection.map(Math.sqrt)) * (1 - 0.7 * floating);
}

function meetingPoints(strokes, {width, height}) {
  return strokes.flatMap((a, index) =>
    strokes.slice(0, index).flatMap(b => {
      if (Math.abs(Math.atan(a.slope) - Math.atan(b.slope)) < MIN_ANGLE_APART) return [];
      const y = (strokeAt(b, 0) - strokeAt(a, 0)) / (a.slope - b.slope);
      const x = strokeAt(a, y);
      const isAhead = Math.abs(x / width - 0.5) < 0.3 && y > -0.05 * height && y < 0.8 * height;
      return isAhead && y < Math.min(a.from, b.from) ? {x, y} : [];
    }),
  );
}

function ballotOf({sec, strokes, vehicles}, view) {
  const voters = strokes
    .map(stroke => ({
      stroke,
      // The road is at the bottom of the picture.
      weight: weightOf(stroke) * Math.min(1, (1.6 * stroke.to) / view.height) ** 2,
      direction: Math.floor((Math.atan(stroke.slope) / Math.PI + 0.5) * DIRECTIONS),
    }))
    .sort((a, b) => b.weight - a.weight)
    .slice(0, STROKES_VOTING);
  const ballot = {sec, voters, vehicles};
  const strongest = voters.slice(0, STROKES_PAIRED).map(({stroke}) => stroke);
  return {...ballot, choice: best(meetingPoints(strongest, view), point => support(ballot, point))};
}

/** A windscreen camera is about level with the roofs of cars. */
function guessFromVehicles(ballots, {width, height}) {
  const rows = ballots.flatMap(({vehicles}) => vehicles.map(({box}) => box.y + 0.15 * box.h));
  return {x: width / 2, y: median(rows) ?? height / 2, isGuess: true};
}

/** For each observation, the point that it and its neighbours in time support best. */
export function findVanishingPoints(observations, view) {
  const ballots = observations.map(observation => ballotOf(observation, view));
  return ballots.map(({sec}) => {
    const near = between(ballots, sec - NEIGHBOURS_SEC, sec + NEIGHBOURS_SEC);
    const says = near.map(other => 1 / (0.03 + Math.abs(other.sec - sec)));
    const backing = point =>
      sum(near.map((other, index) => says[index] * support(other, point))) / sum(says);
    const point = best(
      near.flatMap(({choice}) => choice ?? []),
      backing,
    );
    return point && backing(point) >= MIN_SUPPORT ? point : guessFromVehicles(near, view);
  });
}
