import {clipTo, grow, overlap, wholePicture} from '../geometry.js';
import {scaleFor} from './crop.js';
import {findFaces} from './findFaces.js';
import {findObjects} from './findObjects.js';
import {findPlates} from './findPlates.js';
import {judgePlate, vehicleOf} from './judgePlate.js';
import {cluster, mergeOverlapping} from './merge.js';
import {readPlate} from './readPlate.js';

async function platesIn(source, vehicles) {
  const found = await Promise.all([
    findPlates(source, {size: 640}),
    ...vehicles.map(({box}) => findPlates(source, {region: grow(box, 1.1), size: 256})),
  ]);
  const candidates = cluster(found.flat(), (a, b) => overlap(a.box, b.box) > 0.3);
  const read = await Promise.all(candidates.map(([best]) => readPlate(source, best)));
  return read.flatMap(plate => {
    const verdict = judgePlate(plate, {onVehicle: Boolean(vehicleOf(plate.box, vehicles))});
    return verdict === 'other'
      ? []
      : {...plate, text: verdict === 'plate' ? plate.text : undefined};
  });
}

async function facesIn(source) {
  const whole = wholePicture(source);
  const found = await Promise.all([
    findFaces(source, {scale: scaleFor(whole, 1536)}),
    findFaces(source, {scale: scaleFor(whole, 640), model: 'blazeFace'}),
  ]);
  return mergeOverlapping(found.flat(), 0.3);
}

/** Everything of the kinds in `find` in a whole photo. */
export async function detect(source, {find}) {
  const objects = await findObjects(source);
  const ofKind = kind => objects.filter(object => object.kind === kind);
  const finders = {
    plates: () => platesIn(source, ofKind('vehicle')),
    faces: () => facesIn(source),
    vehicles: () => ofKind('vehicle'),
    persons: () => ofKind('person'),
    trafficLights: () => ofKind('trafficLight'),
  };
  const found = await Promise.all(find.map(kind => finders[kind]()));
  return found
    .flat()
    .map(({line, raw, ...detection}) => ({...detection, box: clipTo(detection.box, source)}));
}
