// With the whole video seen: joins the fragments of each plate and vehicle, and names each plate.
import {isChinesePlate} from '../detection/plateGrammar.js';
import {plateMerit} from '../detection/plateMerit.js';
import {agreement, gapBetween, joinSamples, leadInWith} from './fragments.js';
import {roundSec} from './samples.js';
import {addVote, isSimilarText, voteColour, voteText, winner} from './vote.js';

// A fragment this soon after another continues its track; one within RETURN_SEC shares its text.
const JOIN_SEC = 1;
const RETURN_SEC = 30;
// A plate is masked whatever its confidence, but listed only from here up.
const MIN_CONFIDENCE = 0.3;
const SURE_CONFIDENCE = 0.85;

const vote = readings => (readings.length ? voteText(readings) : {});

function haveOneText(a, b) {
  if (!a.text || !b.text || !isSimilarText(a.text, b.text)) return false;
  const areSure = Math.min(a.confidence, b.confidence) > SURE_CONFIDENCE;
  return !areSure || a.text.includes(b.text) || b.text.includes(a.text);
}

function continues(a, b) {
  if (gapBetween(a, b) > JOIN_SEC) return false;
  if (a.text && b.text) return haveOneText(a, b) && agreement(a, b) > 0;
  return agreement(a, b) > 0.3 && [...a.carriers.keys()].some(id => b.carriers.has(id));
}

function joinPlates(fragments) {
  const plates = [];
  let recent = [];
  for (const fragment of fragments.toSorted((a, b) => a.samples[0].sec - b.samples[0].sec)) {
    const plate = {...fragment, ...vote(fragment.readings)};
    recent = recent.filter(other => gapBetween(other, plate) < RETURN_SEC);
    const earlier = recent.find(other => continues(other, plate));
    if (earlier) {
      const readings = [...earlier.readings, ...plate.readings];
      plate.carriers.forEach((count, id) => addVote(earlier.carriers, id, count));
      earlier.isLikely ||= plate.isLikely;
      Object.assign(earlier, {samples: joinSamples(earlier, plate), readings}, vote(readings));
    } else {
      const before = recent.find(
        other => gapBetween(other, plate) > 0 && haveOneText(other, plate),
      );
      plate.appearances = before?.appearances ?? [];
      [plates, recent, plate.appearances].forEach(list => list.push(plate));
    }
  }
  return plates;
}

/** Vehicle tracks by id, where those that carried one plate in turn have become one. */
function joinVehicles(vehicles, plates) {
  const byId = new Map(vehicles.map(vehicle => [vehicle.id, {...vehicle}]));
  for (const {carriers} of plates.filter(plate => plate.text)) {
    const main = byId.get(winner(carriers));
    for (const other of new Set([...carriers.keys()].map(id => byId.get(id)))) {
      const isInTurn = other !== main && Math.abs(gapBetween(main, other)) < 2 * JOIN_SEC;
      if (!isInTurn || agreement(main, other) < 0.3) continue;
      main.samples = joinSamples(main, other);
      byId.forEach((vehicle, id) => vehicle === other && byId.set(id, main));
    }
  }
  return byId;
}

function wordingOf({readings, appearances}) {
  const pooled = appearances.flatMap(plate => plate.readings);
  const {text, confidence = 0} = vote(pooled);
  const colour = voteColour(pooled);
  // These are more often a fleet number, or the legible end of a plate, than a whole one.
  const looksPartial = !/[A-Z]/.test(text) || (colour === 'blue' && !isChinesePlate(text));
  if (confidence < (looksPartial ? SURE_CONFIDENCE : MIN_CONFIDENCE)) return null;
  return {
    text,
    confidence: Math.round(confidence * 100) / 100,
    colour,
    bestSec: roundSec((readings.find(reading => reading.text === text) ?? readings[0]).sec),
  };
}

const meritOf = ({wording}) =>
  wording ? plateMerit({text: wording.text, textScore: wording.confidence}) : 0;

/** Of the texts on one vehicle at one time, only the likeliest is its plate. */
const isOutranked = (plate, plates) =>
  Boolean(plate.vehicle) &&
  plates.some(
    other =>
      other.vehicle === plate.vehicle &&
      gapBetween(other, plate) <= 0 &&
      meritOf(other) > meritOf(plate),
  );

/**
 * The plate and vehicle tracks of a scan. A fragment is {samples, carriers, readings, isLikely,
 * isLate}: `carriers` counts its sightings by vehicle id, and a late one began before its samples do.
 */
export function settlePlates(fragments, vehicles, size) {
  const joined = joinPlates(fragments);
  const vehiclesById = joinVehicles(vehicles, joined);
  const plates = joined.map(plate => ({
    ...plate,
    vehicle: vehiclesById.get(winner(plate.carriers)),
    wording: wordingOf(plate),
  }));
  const tracks = plates
    .map(plate => ({...plate, isRunnerUp: isOutranked(plate, plates)}))
    .filter(({isLikely, isRunnerUp}) => isLikely || !isRunnerUp)
    .map(({samples, vehicle, wording, isLate, isRunnerUp}, index) => ({
      id: `plate-${index + 1}`,
      kind: 'plate',
      samples: vehicle && isLate && !isRunnerUp ? leadInWith(vehicle, samples, size) : samples,
      vehicleId: vehicle?.id,
      ...(!isRunnerUp && wording),
    }));
  return [...tracks, ...new Set(vehiclesById.values())];
}
