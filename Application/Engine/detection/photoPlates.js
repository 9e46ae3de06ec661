import {area, clipTo, grow, overlap, shareInside} from '../geometry.js';
import {choosePlates} from './choosePlates.js';
import {findPlates} from './findPlates.js';
import {cluster} from './merge.js';
import {readPlate} from './readPlate.js';

// The whole picture is searched too, for vehicles that are too near or too dark to be recognised.
const FIRST_SEARCH = {
  wholeSizes: [736, 320],
  vehicleSize: 320,
  minVehicleSide: 56,
  maxVehicles: 80,
};
// Only for where the first search read nothing.
const SECOND_SEARCH = {
  wholeSizes: [1024, 480],
  vehicleSize: 448,
  minVehicleSide: 140,
  maxVehicles: 4,
  negative: true,
};
const MAX_ZOOM = 3;
const MAX_CANDIDATES = 200;
const MIN_PLATE_WIDTH = 14;
const FAINT_SCORE = 0.3;

const isInside = (plate, {box}) => shareInside(plate.box, box) > 0.7;

const closeLooksAt = (vehicles, source, {vehicleSize, minVehicleSide, maxVehicles}) =>
  vehicles
    .filter(({box}) => area(box) >= minVehicleSide ** 2)
    .sort((a, b) => area(b.box) - area(a.box))
    .slice(0, maxVehicles)
    .map(({box}) => clipTo(grow(box, 1.1), source))
    .map(region => ({region, scale: Math.min(MAX_ZOOM, vehicleSize / Math.sqrt(area(region)))}));

/** `vehicles` may be a promise: the looks at the whole picture do not wait for it. */
async function search(source, plan, vehicles, known, each) {
  const take = looks => each(looks, look => findPlates(source, {...look, negative: plan.negative}));
  const lookClosely = async () => take(closeLooksAt(await vehicles, source, plan));
  const wholeLooks = plan.wholeSizes.map(size => ({size}));
  const found = (await Promise.all([take(wholeLooks), lookClosely()])).flat();
  const fresh = found.filter(
    one => one.box.w >= MIN_PLATE_WIDTH && !known.some(plate => isInside(one, plate)),
  );
  const candidates = cluster(fresh, (a, b) => overlap(a.box, b.box) > 0.55).slice(
    0,
    MAX_CANDIDATES,
  );
  return each(candidates, ([best]) =>
    readPlate(source, best, {isDoubtful: best.score <= FAINT_SCORE}),
  );
}

/** The plates of a photo. `each(items, step)` maps a list and flattens the results. */
export async function photoPlates(source, findingVehicles, each) {
  const first = await search(source, FIRST_SEARCH, findingVehicles, [], each);
  const vehicles = await findingVehicles;
  const known = choosePlates(first, vehicles).filter(
    ({text, textScore}) => textScore > 0.3 && text.length > 5,
  );
  const plateless = vehicles.filter(vehicle => !known.some(plate => isInside(plate, vehicle)));
  const plan = known.length ? {...SECOND_SEARCH, wholeSizes: []} : SECOND_SEARCH;
  const second = await search(source, plan, plateless, known, each);
  return choosePlates([...first, ...second], vehicles);
}
