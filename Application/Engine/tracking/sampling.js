// Decides, from pixels alone, which frames the models get to see. Every frame is followed; a few
// are stops, kept at full size for close looks; some stops are surveyed from edge to edge.
import {wholePicture} from '../geometry.js';
import {centreWeights, likeness, samplePatch} from './patch.js';
import {findTemplate, takeTemplate} from './template.js';

const STOP_GAP_SEC = 0.078;
// What is in view for less than a gap can go unseen; halving the gaps nearly doubles a scan's time.
const SURVEY_GAP_SEC = {stirring: 0.09, swinging: 0.19, moving: 0.39, still: 1.45};
const SWING_LIKENESS = 0.6;
const CUT_LIKENESS = 0.75;
const CUT_GREY_LEVELS = 8;
const STILL_GREY_LEVELS = 10;
// A stir is a change to `factor` times the share of the picture that is usual, plus `least`.
const STIR = {greyLevels: 20, factor: 2, least: 0.01, memorySec: 1};

const SIDE = 48;
const WEIGHTS = centreWeights(SIDE);

const thumbnail = frame => samplePatch(frame, wholePicture(frame), SIDE);

/** Whether no movement of the camera could lead from one frame to the next. */
export function isCut(before, after) {
  const [was, is] = [before, after].map(({levels}) => levels.at(-1).data);
  const change = was.reduce((sum, grey, cell) => sum + Math.abs(grey - is[cell]), 0) / was.length;
  if (change < CUT_GREY_LEVELS) return false;
  const whole = wholePicture(before);
  const template = takeTemplate(before, whole);
  return [0, 0.3].every(
    reach => findTemplate(template, after, whole, reach).likeness < CUT_LIKENESS,
  );
}

const shareChanged = (before, after, greyLevels) =>
  before.filter((grey, cell) => Math.abs(grey - after[cell]) > greyLevels).length / before.length;

function paceBetween(before, after) {
  if (shareChanged(before, after, STILL_GREY_LEVELS) === 0) return 'still';
  const isSwinging =
    shareChanged(before, after, STIR.greyLevels) > STIR.least &&
    likeness(before, WEIGHTS, after) < SWING_LIKENESS;
  return isSwinging ? 'swinging' : 'moving';
}

/**
 * Returns a function from each frame in turn to 'survey', 'stop' or 'follow'. The first and last
 * frames of a shot are always surveyed, since no later or earlier sighting could reach them.
 */
export function createSampler() {
  let stop;
  let surveyed;
  let usualChange;
  let wasStirring = false;

  // Something that bursts into view may be gone again before the next routine survey.
  function stirPace(current) {
    const change = shareChanged(stop.patch, current.patch, STIR.greyLevels);
    usualChange ??= change;
    const isStirring = change > STIR.factor * usualChange + STIR.least;
    usualChange += (change - usualChange) * Math.min(1, (current.sec - stop.sec) / STIR.memorySec);
    const pace = isStirring && (wasStirring ? 'swinging' : 'stirring');
    wasStirring = isStirring;
    return pace;
  }

  return (frame, {isEndOfShot}) => {
    if (!isEndOfShot && frame.sec - stop.sec < STOP_GAP_SEC) return 'follow';
    const current = {sec: frame.sec, patch: thumbnail(frame)};
    const pace = !isEndOfShot && (stirPace(current) || paceBetween(surveyed.patch, current.patch));
    stop = current;
    if (pace && frame.sec - surveyed.sec < SURVEY_GAP_SEC[pace]) return 'stop';
    surveyed = current;
    return 'survey';
  };
}
