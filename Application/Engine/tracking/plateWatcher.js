// Tracks all plate-shaped text. Only when a track ends is it read, and kept or dropped.
import {scaleFor} from '../detection/crop.js';
import {findPlates} from '../detection/findPlates.js';
import {vehicleOf} from '../detection/judgePlate.js';
import {clipTo, grow, overlap, shareInside, wholePicture} from '../geometry.js';
import {isOverlay, withSighting} from './overlay.js';
import {widenWhereUnsure} from './path.js';
import {planPlateLooks} from './plateLooks.js';
import {readViews, withView} from './plateViews.js';
import {samplesOf} from './samples.js';
import {boxOf, createTracker} from './tracker.js';
import {addVote} from './vote.js';

const RULES = {
  // A plate is flat and fixed, so the panel around it helps to follow it.
  context: [1.5, 3],
  minWidth: 14,
  lostSec: 0.5,
  patience: track => Math.min(24, 3 * track.sightings),
  coverBoth: true,
  matchParts: true,
};
const MIN_FOUND_WIDTH = 18;
// Surveys find the plates whose vehicle is too near or too dark to be recognised.
// They take turns; `share` is the middle part of the picture, where the road ahead is.
const SURVEYS = [
  {share: 1, size: 736},
  {share: 1, size: 320},
  {share: 0.45, size: 480},
  {share: 1, size: 384},
];

const isSame = (a, b) => shareInside(a.box, b.box) > 0.5 || shareInside(b.box, a.box) > 0.5;

const withoutRepeats = found =>
  found.reduce((kept, one) => (kept.some(other => isSame(one, other)) ? kept : [...kept, one]), []);

async function takeLook(picture, {region, scale, plate}) {
  const found = await findPlates(picture(), {region, scale});
  return plate ? found.filter(({box}) => overlap(box, boxOf(plate)) > 0.1) : found;
}

/** A finished track as {samples, carriers, readings}, or null if it is no plate. */
async function judgeTrack(track, size) {
  const {views, carriers = new Map(), sightings, misses, motion} = track;
  const isStamp = isOverlay(motion, size);
  const onVehicle = !isStamp && carriers.size > 0;
  const {readings, isLikely, isDoubtful, all} = await readViews(views, {onVehicle});
  // A lamp or grille passes for text on one frame, and then never again.
  const isFluke = sightings === 1 && misses > 1;
  const debug = {all, sightings, looks: track.looks, isStamp};
  if (!isLikely && (!isDoubtful || isFluke)) return null;
  const samples = samplesOf(widenWhereUnsure(track));
  // Some dashcams stamp the owner's plate number on the picture: it is masked, but not listed.
  return isStamp
    ? {samples, carriers: new Map(), readings: [], debug}
    : {samples, carriers, readings, debug};
}

export function createPlateWatcher(vehicleTracker, size, job) {
  const finished = [];

  const tracker = createTracker(RULES, track => {
    finished.push(job.stage('read', () => judgeTrack(track, size)));
    // A failure is thrown by `finish`.
    finished.at(-1).catch(() => {});
  });

  function survey(picture, turn) {
    const look = SURVEYS[turn % SURVEYS.length];
    const region = grow(wholePicture(size), look.share);
    return findPlates(picture, {region, scale: Math.min(scaleFor(region, look.size), 1.5)});
  }

  async function inspect(picture, frame, surveyed) {
    const vehicles = vehicleTracker.tracks();
    const looks = planPlateLooks({
      vehicles,
      plates: tracker.tracks(),
      frame,
      isSurvey: Boolean(surveyed),
    });
    const seen = await Promise.all(looks.map(look => takeLook(picture, look)));
    const found = withoutRepeats(
      [...seen.flat(), ...(surveyed ?? [])].filter(({box}) => box.w >= MIN_FOUND_WIDTH),
    );
    const places = vehicles
      .filter(track => track.misses < 2)
      .map(track => ({track, box: clipTo(boxOf(track), frame)}));
    const wasLookedFor = track => looks.some(({plate}) => plate === track);
    tracker.observe(found, wasLookedFor).forEach((track, index) => {
      const {box} = found[index];
      const vehicle = vehicleOf(clipTo(box, frame), places);
      track.views = withView(track.views ?? [], picture(), found[index], frame.sec);
      track.motion = withSighting(track.motion, {box, vehicleBox: vehicle?.box});
      track.carrier = vehicle?.track;
      if (!vehicle) return;
      vehicle.track.hasPlate = true;
      track.carriers = addVote(track.carriers, vehicle.track.id);
    });
  }

  const finish = async () => (await Promise.all(finished)).filter(Boolean);

  return {tracker, survey, inspect, finish};
}
