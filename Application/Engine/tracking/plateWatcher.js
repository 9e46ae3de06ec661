// Tracks all plate-shaped text. Only when a track ends is it read, and kept or dropped.
import {findPlates} from '../detection/findPlates.js';
import {vehicleOf} from '../detection/judgePlate.js';
import {byScore} from '../detection/merge.js';
import {clipTo, overlap, shareInside} from '../geometry.js';
import {isOverlay, withSighting} from './overlay.js';
import {widenWhereUnsure} from './path.js';
import {planPlateLooks} from './plateLooks.js';
import {readViews, withView} from './plateViews.js';
import {samplesOf} from './samples.js';
import {CLEAR_SCORE, surveyPlates} from './surveyPlates.js';
import {beganEarlier, boxOf, createTracker} from './tracker.js';
import {addVote} from './vote.js';

const RULES = {
  // A plate is flat and fixed, so the panel around it helps to follow it.
  context: [1.5, 3],
  minWidth: 14,
  lostSec: 0.5,
  patience: track => Math.min(24, 3 * track.sightings - 1),
  coverBoth: true,
  matchParts: true,
};
const MIN_FOUND_WIDTH = 18;

const isSame = (a, b) => shareInside(a.box, b.box) > 0.5 || shareInside(b.box, a.box) > 0.5;

const withoutRepeats = found =>
  found.reduce((kept, one) => (kept.some(other => isSame(one, other)) ? kept : [...kept, one]), []);

async function takeLook(picture, {region, scale, plate}) {
  const found = await findPlates(picture(), {region, scale});
  if (plate) return found.filter(({box}) => overlap(box, boxOf(plate)) > 0.1).sort(byScore);
  // A vehicle shows one plate, so of its faint marks only the clearest are followed up.
  return found.sort(byScore).filter(({score}, rank) => rank < 2 || score >= CLEAR_SCORE);
}

/** A finished track as a fragment for `settlePlates`, or null if it is no plate. */
async function judgeTrack(track, size) {
  const {views, carriers = new Map(), sightings, looks, motion} = track;
  const isStamp = isOverlay(motion, size);
  const onVehicle = !isStamp && carriers.size > 0;
  const {readings, isLikely, isDoubtful, all} = await readViews(
    isStamp ? views.slice(0, 1) : views,
    {onVehicle},
  );
  // A lamp or grille passes for text on one frame, and seldom again.
  const isFluke = sightings < 3 && track.denials >= 2 * sightings;
  const debug = {all, sightings, looks, isStamp};
  if (globalThis.DBG)
    {console.log(
      JSON.stringify([
        track.path[0].sec,
        track.firstSeenSec,
        track.path.at(-1).sec,
        Object.values(motion.first.box).map(Math.round),
        sightings,
        looks,
        isStamp,
        onVehicle,
        all.map(r =>
          [r.sec, r.raw, r.textScore.toFixed(2), r.verdict[0], r.s.toFixed(1)].join('/'),
        ),
      ]),
    );}
  if (!isLikely && (!isDoubtful || isFluke)) return null;
  const samples = samplesOf(widenWhereUnsure(track));
  // Some dashcams stamp the owner's plate number on the picture: it is masked, but not listed.
  if (isStamp) return {samples, carriers: new Map(), readings: [], debug};
  return {samples, carriers, readings, isLikely, isLate: isLikely && beganEarlier(track), debug};
}

export function createPlateWatcher(vehicleTracker, size, job) {
  const finished = [];

  const tracker = createTracker(RULES, track => {
    finished.push(job.stage('read', () => judgeTrack(track, size)));
    // A failure is thrown by `finish`.
    finished.at(-1).catch(() => {});
  });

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

  return {tracker, survey: surveyPlates, inspect, finish};
}
