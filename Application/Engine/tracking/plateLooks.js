// Chooses where the text finder looks on a stop. Looks go where there is most that is new to see.
import {area, clipTo, overlap, pad} from '../geometry.js';
import {boxOf, isHeld} from './tracker.js';
import {winner} from './vote.js';

// On a smaller vehicle a plate is under 25 pixels wide. Once found, it is followed back from there.
const MIN_VEHICLE_HEIGHT = 64;
const DISTANT_HEIGHT = 110;
// At this model height a car's plate is about 60 pixels wide. A lorry's is smaller for its size.
const MODEL_HEIGHT = {car: 192, other: 224};
const MAX_MODEL_PIXELS = 320 * 224;
const MAX_ZOOM = 2;
// What the finder misses at one scale it often finds at another.
const SCALE_TURNS = [1, 1.35];
const VEHICLE_GAP_SEC = {searching: 0.3, fruitless: 0.75, plateHeld: 2};
const FRUITLESS_LOOKS = 2;
const PLATE_GAP_SEC = {unconfirmed: 0.3, onVehicle: 0.6, alone: 2};
const PLATE_MODEL_WIDTH = 72;

const resizeSince = (look, box) => 1 - overlap({...box, x: 0, y: 0}, {...look.box, x: 0, y: 0});

function isVehicleDue(vehicle, box, plates, hasWaited) {
  const {look, misses} = vehicle;
  if (box.h < MIN_VEHICLE_HEIGHT || box.w < MIN_VEHICLE_HEIGHT / 2 || misses > 1) return false;
  if (!look) return true;
  const hasPlate = plates.some(
    plate => plate.carrier === vehicle && isHeld(plate) && plate.sightings > 1 && !plate.misses,
  );
  const searching = look.count < FRUITLESS_LOOKS ? 'searching' : 'fruitless';
  const gapSec = VEHICLE_GAP_SEC[hasPlate ? 'plateHeld' : searching];
  // A vehicle that nears, turns or comes into view shows what it did not before.
  const isShowingMore =
    area(box) > area(look.box) && resizeSince(look, box) > (hasPlate ? 0.5 : 0.3);
  return isShowingMore || hasWaited(look, gapSec * (box.h < DISTANT_HEIGHT ? 2 : 1));
}

function isPlateDue(plate, hasWaited) {
  const {look, sightings, carrier} = plate;
  if (!look || (sightings > 1 && !isHeld(plate))) return true;
  const place = carrier ? 'onVehicle' : 'alone';
  const gapSec = PLATE_GAP_SEC[sightings < 3 ? 'unconfirmed' : place];
  return hasWaited(look, gapSec) || boxOf(plate).w > look.box.w * (carrier ? 1.12 : 1.3);
}

function noteLook(track, box, sec) {
  track.look = {sec, box, count: (track.look?.count ?? 0) + 1};
  return SCALE_TURNS[(track.look.count - 1) % SCALE_TURNS.length];
}

function lookAtVehicle(vehicle, box, frame) {
  // No plate is on a roof, but the top of a vehicle that fills the picture is not its roof.
  const roof = box.y > 0.05 * frame.height ? 0.2 * box.h : 0;
  const region = clipTo(pad({...box, y: box.y + roof, h: box.h - roof}, 0.04 * box.w), frame);
  const height = MODEL_HEIGHT[winner(vehicle.labels)] ?? MODEL_HEIGHT.other;
  const scale = Math.min(height / box.h, Math.sqrt(MAX_MODEL_PIXELS / area(region)), MAX_ZOOM);
  return {region, scale: scale * noteLook(vehicle, box, frame.sec)};
}

function lookAtPlate(plate, frame) {
  const box = boxOf(plate);
  const scale = Math.min(PLATE_MODEL_WIDTH / box.w, MAX_ZOOM) * noteLook(plate, box, frame.sec);
  return {plate, region: pad(box, 0.4 * box.w, 0.25 * box.w), scale};
}

/** The looks that are due, closest first: {region, scale}, and `plate` if it is for one track. */
export function planPlateLooks({vehicles, plates, frame, isSurvey}) {
  // Routine looks share the surveys' frames, so that few frames have to be drawn at full size.
  const hasWaited = (look, gapSec) => isSurvey && frame.sec - look.sec >= gapSec;
  return [
    ...plates.filter(plate => isPlateDue(plate, hasWaited)).map(plate => lookAtPlate(plate, frame)),
    ...vehicles.flatMap(vehicle => {
      const box = clipTo(boxOf(vehicle), frame);
      const isDue = isVehicleDue(vehicle, box, plates, hasWaited);
      return isDue ? lookAtVehicle(vehicle, box, frame) : [];
    }),
  ];
}
