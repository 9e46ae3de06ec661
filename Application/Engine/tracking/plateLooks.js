// Chooses where the text finder looks on a stop. Looks go where there is most that is new to see.
import {clipTo, grow, overlap, pad} from '../geometry.js';
import {boxOf} from './tracker.js';
import {winner} from './vote.js';

// On a smaller vehicle a plate is under 20 pixels wide, which nobody can read.
const MIN_VEHICLE_HEIGHT = 48;
// The model height at which each kind of vehicle's plate comes out about 45 pixels wide.
const MODEL_HEIGHTS = {car: 144, truck: 208, bus: 224, motorcycle: 208, bicycle: 208};
const MAX_MODEL_WIDTH = 352;
const MAX_ZOOM = 2;
// What the finder misses at one scale it often finds at another.
const SCALE_TURNS = [1, 1.25];
const VEHICLE_GAP_SEC = {searching: 0.3, fruitless: 0.6, plateHeld: 1.2};
const FRUITLESS_LOOKS = 3;
const PLATE_GAP_SEC = {onVehicle: 0.45, alone: 1.5};
const PLATE_MODEL_WIDTH = 72;

const isHeld = track => track.path.at(-1).held && track.misses === 0;

function isVehicleDue({look, id}, box, plates, sec) {
  if (!look) return true;
  const hasPlate = plates.some(
    plate => plate.vehicleId === id && isHeld(plate) && plate.sightings > 1,
  );
  // A vehicle that nears, turns or comes into view shows what it did not before.
  const change = 1 - overlap({...box, x: 0, y: 0}, {...look.box, x: 0, y: 0});
  const searching = look.count < FRUITLESS_LOOKS ? 'searching' : 'fruitless';
  const gapSec = VEHICLE_GAP_SEC[hasPlate ? 'plateHeld' : searching];
  return sec - look.sec >= gapSec || change > (hasPlate ? 0.5 : 0.25);
}

function isPlateDue(plate, sec) {
  const {look, path, sightings, vehicleId} = plate;
  if (!look || (sightings > 1 && !path.at(-1).held)) return true;
  const gapSec = PLATE_GAP_SEC[vehicleId ? 'onVehicle' : 'alone'];
  return sec - look.sec >= gapSec || boxOf(plate).w > look.box.w * (vehicleId ? 1.1 : 1.25);
}

function noteLook(track, box, sec) {
  track.look = {sec, box, count: (track.look?.count ?? 0) + 1};
  return SCALE_TURNS[(track.look.count - 1) % SCALE_TURNS.length];
}

/** The looks that are due, each {region, scale} with the `vehicle` or `plate` track it is for. */
export function planPlateLooks({vehicles, plates, frame}) {
  const looks = [];
  for (const vehicle of vehicles) {
    const box = clipTo(boxOf(vehicle), frame);
    if (box.h < MIN_VEHICLE_HEIGHT || box.w < MIN_VEHICLE_HEIGHT / 2) continue;
    if (!isVehicleDue(vehicle, box, plates, frame.sec)) continue;
    const scale = Math.min(
      MODEL_HEIGHTS[winner(vehicle.labels)] / box.h,
      MAX_MODEL_WIDTH / box.w,
      MAX_ZOOM,
    );
    const region = clipTo(grow(box, 1.1), frame);
    looks.push({vehicle, region, scale: scale * noteLook(vehicle, box, frame.sec)});
  }
  for (const plate of plates.filter(track => isPlateDue(track, frame.sec))) {
    const box = boxOf(plate);
    const scale = Math.min(PLATE_MODEL_WIDTH / box.w, MAX_ZOOM) * noteLook(plate, box, frame.sec);
    looks.push({plate, region: pad(box, 0.4 * box.w, 0.25 * box.w), scale});
  }
  return looks;
}
