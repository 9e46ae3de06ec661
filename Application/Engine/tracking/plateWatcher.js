// Tracks all plate-shaped text. Only when a track ends is it read, and kept or dropped.
import {findPlates} from '../detection/findPlates.js';
import {vehicleOf} from '../detection/judgePlate.js';
import {byScore} from '../detection/merge.js';
import {clipTo, grow, overlap, shareInside} from '../geometry.js';
import {judgeTrack} from './judgeTrack.js';
import {withSighting} from './overlay.js';
import {planPlateLooks} from './plateLooks.js';
import {withView} from './plateViews.js';
import {CLEAR_SCORE, surveyPlates} from './surveyPlates.js';
import {boxOf, createTracker} from './tracker.js';
import {addVote} from './vote.js';

export const RULES = {
  // A plate is flat and fixed, so the panel around it helps to follow it.
  regionOf: box => grow(box, 1.5, 3),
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
      const underRider = surveyed?.some(text => text.underRider && isSame(text, {box}));
      track.motion = withSighting(track.motion, {box, vehicleBox: vehicle?.box, underRider});
      track.carrier = vehicle?.track;
      if (!vehicle) return;
      if (track.rejoinedSec === frame.sec && found[index].score >= CLEAR_SCORE) {
        track.rejoinViews = withView(track.rejoinViews ?? [], picture(), found[index], frame.sec);
      }
      vehicle.track.hasPlate = true;
      track.carriers = addVote(track.carriers, vehicle.track.id);
    });
  }

  const finish = async () => (await Promise.all(finished)).filter(Boolean);

  return {tracker, survey: surveyPlates, inspect, finish};
}
