// The paint at which traffic must stop: stop lines and zebra crossings, followed through time.
import {best, linkChains, shareOf, splitWhere, sum} from '../numbers.js';
import {strokeAt} from '../observe/strokes.js';

const MAX_DISTANCE_M = 28;
const STRIPE_PITCH_M = {least: 0.5, most: 2};
// Arrows and words on the road are narrower than this.
const MIN_BAR_LENGTH_M = 2.2;
const MAX_BAR_DEPTH_M = 1.6;
// A stop line and the crossing behind it are one place to stop.
const SAME_PLACE_M = 4;
const MAX_SPEED_MPS = 20;
const LOST_SEC = 0.65;
const MIN_SIGHTINGS = 5;
const MIN_DRIVING_FRAMES = 10;

function crossingMarks({crossings}, ground) {
  return crossings
    .filter(({top, bottom, pitch}) => {
      const pitchM = ground.across(pitch, (top + bottom) / 2);
      return pitchM > STRIPE_PITCH_M.least && pitchM < STRIPE_PITCH_M.most;
    })
    .map(crossing => ({...crossing, isCrossing: true}));
}

function barMarks({bars}, ground) {
  const pieces = bars
    .map(bar => {
      const row = strokeAt(bar, (bar.from + bar.to) / 2);
      return {left: bar.from, right: bar.to, top: row - bar.width / 2, bottom: row + bar.width / 2};
    })
    .filter(({top, bottom}) => ground.ahead(top + 1) - ground.ahead(bottom - 1) < MAX_BAR_DEPTH_M)
    .sort((a, b) => b.bottom - a.bottom);
  // A vehicle hides the middle of a line, so pieces at one distance add up.
  return splitWhere(pieces, (a, b) => a.top - b.bottom > 4)
    .filter(
      line =>
        sum(line.map(({left, right, top}) => ground.across(right - left, top))) >= MIN_BAR_LENGTH_M,
    )
    .flat();
}

/** One frame's places to stop, each from `nearM` to `farM` ahead; `plainest` is its largest mark. */
export function findStopLines(frame) {
  const {ground, sec} = frame;
  const marks = [...crossingMarks(frame, ground), ...barMarks(frame, ground)]
    .filter(
      ({top, bottom}) => ground.ahead(bottom) < MAX_DISTANCE_M && ground.ahead(top) < Infinity,
    )
    .sort((a, b) => b.bottom - a.bottom);
  const places = [];
  for (const mark of marks) {
    const farthest = best(places.at(-1) ?? [], ({top}) => -top);
    const joins = farthest && ground.ahead(mark.bottom) - ground.ahead(farthest.top) < SAME_PLACE_M;
    if (joins) places.at(-1).push(mark);
    else places.push([mark]);
  }
  return places.map(place => {
    const top = Math.min(...place.map(mark => mark.top));
    return {
      sec,
      top,
      bottom: place[0].bottom,
      left: Math.min(...place.map(mark => mark.left)),
      right: Math.max(...place.map(mark => mark.right)),
      nearM: ground.ahead(place[0].bottom),
      farM: ground.ahead(top),
      plainest: best(place, mark => (mark.right - mark.left) * (mark.bottom - mark.top)),
      hasCrossing: place.some(mark => mark.isCrossing),
    };
  });
}

function drift(chain, place) {
  const last = chain.at(-1);
  const apartM = Math.max(0, place.nearM - last.farM, last.nearM - place.farM);
  // Paint comes towards us or stays where it is.
  const slackM = place.nearM < last.nearM ? 1 + MAX_SPEED_MPS * (place.sec - last.sec) : 1;
  return apartM / slackM;
}

/** A bar that keeps its place while we drive is the edge of our bonnet, or a wiper. */
function ridesWithUs(bar, driving) {
  const x = (bar.from + bar.to) / 2;
  const isSame = other =>
    other.from < bar.to &&
    other.to > bar.from &&
    Math.abs(strokeAt(other, x) - strokeAt(bar, x)) < 4;
  return (
    driving.length >= MIN_DRIVING_FRAMES && shareOf(driving, ({bars}) => bars.some(isSame)) > 0.5
  );
}

/** Each place to stop as the list of its sightings. */
export function followStopLines(frames) {
  const driving = frames.filter(({isDriving}) => isDriving).slice(0, 4 * MIN_DRIVING_FRAMES);
  const places = frames.map(frame =>
    findStopLines({...frame, bars: frame.bars.filter(bar => !ridesWithUs(bar, driving))}),
  );
  return linkChains(places, {
    distance: drift,
    isOpen: (chain, step) => frames[step].sec - chain.at(-1).sec < LOST_SEC,
  }).filter(chain => chain.length >= MIN_SIGHTINGS);
}
