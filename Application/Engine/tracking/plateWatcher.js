// Tracks all plate-shaped text. Only when a track ends is it read, and kept or dropped.
import {findPlates} from '../detection/findPlates.js';
import {vehicleOf} from '../detection/judgePlate.js';
import {clipTo, overlap, shareInside} from '../geometry.js';
import {planPlateLooks} from './plateLooks.js';
import {readViews, withView} from './plateViews.js';
import {samplesOf} from './samples.js';
import {boxOf, createTracker} from './tracker.js';
import {winner} from './vote.js';

const RULES = {
  // A plate is flat and fixed, so the panel around it helps to follow it.
  context: [1.5, 3],
  minWidth: 14,
  lostSec: 0.5,
  patience: track => Math.min(8, 2 * track.sightings),
  coverBoth: true,
  matchParts: true,
};
// Surveys find the plates whose vehicle is too near or too dark to be recognised.
const SURVEY_SIZES = [640, 320, 448, 320];

const isSame = (a, b) => shareInside(a.box, b.box) > 0.5 || shareInside(b.box, a.box) > 0.5;

const withoutRepeats = found =>
  found.reduce((kept, one) => (kept.some(other => isSame(one, other)) ? kept : [...kept, one]), []);

async function takeLook(picture, {region, scale, plate}) {
  const found = await findPlates(picture, {region, scale});
  return plate ? found.filter(({box}) => overlap(box, boxOf(plate)) > 0.1) : found;
}

export function createPlateWatcher(vehicleTracker, job) {
  const finished = [];

  const tracker = createTracker(RULES, ({path, views, carriers, sightings, looks}) => {
    const vehicleId = winner(carriers);
    const facts = {samples: samplesOf(path), vehicleId, sightings, looks};
    const reading = job.stage('read', () => readViews(views, {onVehicle: Boolean(vehicleId)}));
    finished.push(reading.then(read => ({...facts, ...read})));
    // A failure is thrown by `finish`.
    finished.at(-1).catch(() => {});
  });

  const survey = (picture, turn) =>
    findPlates(picture, {size: SURVEY_SIZES[turn % SURVEY_SIZES.length]});

  async function inspect(picture, frame, surveyed = []) {
    const vehicles = vehicleTracker.tracks();
    // The closest look gives the truest box, so it goes first.
    const looks = planPlateLooks({vehicles, plates: tracker.tracks(), frame}).reverse();
    const seen = await Promise.all(looks.map(look => takeLook(picture, look)));
    const found = withoutRepeats([...seen.flat(), ...surveyed]);
    const places = vehicles.map(track => ({track, box: clipTo(boxOf(track), frame)}));
    const wasLookedFor = track => looks.some(({plate}) => plate === track);
    tracker.observe(found, wasLookedFor).forEach((track, index) => {
      track.views = withView(track.views ?? [], picture, found[index], frame.sec);
      track.carriers ??= new Map();
      const vehicle = vehicleOf(clipTo(found[index].box, frame), places)?.track;
      track.vehicleId = vehicle?.id;
      if (!vehicle) return;
      vehicle.hasPlate = true;
      track.carriers.set(vehicle.id, (track.carriers.get(vehicle.id) ?? 0) + 1);
    });
  }

  return {tracker, survey, inspect, finish: () => Promise.all(finished)};
}
