import {area, clipTo, grow, overlap} from '../geometry.js';
import {findPlates} from './findPlates.js';
import {cluster} from './merge.js';
import {readPlate} from './readPlate.js';
import {choosePlates} from './choosePlates.js';

// The whole picture is searched too, for vehicles that are too near or too dark to be recognised.
const WHOLE_PICTURE_SIZES = [736, 320];
const VEHICLE_SIZE = 320;
const MIN_VEHICLE_SIDE = 56;
const MAX_VEHICLES = 60;
const MAX_CANDIDATES = 150;
const MIN_PLATE_WIDTH = 14;

function lookAt({box}, source) {
  const region = clipTo(grow(box, 1.1), source);
  return {region, scale: Math.min(3, VEHICLE_SIZE / Math.sqrt(area(region)))};
}

/** The plates of a photo whose vehicles are known. `each` maps a list on the worker pool. */
export async function photoPlates(source, vehicles, each) {
  const nearest = vehicles
    .filter(({box}) => area(box) >= MIN_VEHICLE_SIDE ** 2)
    .sort((a, b) => area(b.box) - area(a.box))
    .slice(0, MAX_VEHICLES);
  const looks = [
    ...WHOLE_PICTURE_SIZES.map(size => ({size})),
    ...nearest.map(vehicle => lookAt(vehicle, source)),
  ];
  const found = await each(looks, look => findPlates(source, look));
  const candidates = cluster(
    found.filter(({box}) => box.w >= MIN_PLATE_WIDTH),
    (a, b) => overlap(a.box, b.box) > 0.55,
  ).slice(0, MAX_CANDIDATES);
  const read = await each(candidates, ([best]) => readPlate(source, best));
  return choosePlates(read, vehicles);
}
