import {drawPerson} from './drawPerson.js';
import {drawRoad, drawSky} from './drawRoad.js';
import {drawVehicle} from './drawVehicle.js';
import {createLens, NEAR} from './lens.js';
import {drawTrafficLights, roadside} from './roadside.js';
import {SCENARIOS} from './scenarios.js';
import {CAR_SIZE, JUNCTION, laneLines} from './world.js';

const farthestFirst = things => things.sort((a, b) => b.z - a.z);

/** Paints what the dashcam sees `sec` into a scenario, given by name or as itself. It loops. */
export function drawDrive(ctx, {scenario = 'cruise', sec, width, height}) {
  const {at, durationSec, markings = laneLines(), stopLineZ} = SCENARIOS[scenario] ?? scenario;
  const {own, vehicles = [], people = [], light} = at(sec % durationSec);
  const lens = createLens(own, {width, height});
  const {buildings, furniture} = roadside(lens, stopLineZ);
  const flat = [
    ...furniture,
    ...people.map(person => ({...person, draw: drawPerson})),
    ...(light ? [{z: stopLineZ + JUNCTION.lights, light, draw: drawTrafficLights}] : []),
  ].filter(({z}) => z > lens.z + NEAR);
  const traffic = vehicles
    .filter(({z, length = CAR_SIZE.length}) => z + length > lens.z + NEAR)
    .map(vehicle => ({...vehicle, draw: drawVehicle}));

  drawSky(ctx, lens);
  drawRoad(ctx, lens, {markings, stopLineZ});
  for (const thing of [...farthestFirst(buildings), ...farthestFirst([...flat, ...traffic])]) {
    thing.draw(ctx, lens, thing, sec);
  }
}
