import {shareInside} from '../geometry.js';
import {judgePlate, mayBeVanity, vehicleOf} from './judgePlate.js';
import {cluster} from './merge.js';
import {plateMerit} from './plateMerit.js';

const isSamePlace = (a, b) => Math.max(shareInside(a.box, b.box), shareInside(b.box, a.box)) > 0.4;

/** A vehicle shows one plate, so beside a plate that was read, doubtful text is a badge or a lamp. */
const isOutshone = (plate, plates) =>
  !/(\d.*){4}/.test(plate.raw) &&
  plates.some(
    other =>
      other.isRead && other.textScore > 0.3 && other.vehicle && other.vehicle === plate.vehicle,
  );

/** The plates among a photo's results of `readPlate`, each once. */
export function choosePlates(read, vehicles) {
  const judged = read.flatMap(plate => {
    const vehicle = vehicleOf(plate.box, vehicles);
    const verdict = judgePlate(plate, {onVehicle: Boolean(vehicle)});
    const isRead = verdict === 'plate';
    const score = isRead || mayBeVanity(plate) ? (1 + plateMerit(plate)) / 2 : plate.score / 2;
    return verdict === 'other' ? [] : {...plate, vehicle, isRead, score};
  });
  const plates = cluster(judged, isSamePlace).map(([best]) => best);
  return plates
    .filter(plate => plate.isRead || !isOutshone(plate, plates))
    .map(plate => {
      const {kind, box, score, text, textScore, colour} = plate;
      return {
        kind,
        box,
        score,
        ...((plate.isRead || mayBeVanity(plate)) && {text, textScore, colour}),
      };
    });
}
