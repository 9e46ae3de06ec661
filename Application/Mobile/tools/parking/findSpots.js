import {boxContains, distanceMetres, isFreeNow} from '@kerbsight/rules';
import deburr from 'lodash/deburr';
import memoize from 'lodash/memoize';
import {perObject} from '../perObject';

const LISTED_METRES = 100_000;

/** Text with case, accents and character width evened out. Upper case also unites ß, ı and ς. */
const fold = text => deburr(text.normalize('NFKD')).toUpperCase().replace(/[‘’]/g, "'");

const foldedAddress = perObject(spot => fold(spot.addressText));
const hoursKey = perObject(spot => JSON.stringify(spot.hours));

/** The spots whose address holds every word of `query`. */
export function searchSpots(spots, query) {
  const words = fold(query)
    .split(/[\s,、]+/)
    .filter(Boolean);
  if (words.length === 0) return spots;
  return spots.filter(spot => words.every(word => foldedAddress(spot).includes(word)));
}

/** Gives `isFreeNow` for many spots at one moment. Most of them share a few timetables. */
export const freeAt = now => memoize(spot => isFreeNow(spot.hours, now), hoursKey);

/** [{spot, metres}], nearest to `origin` first. */
export const byDistance = (spots, origin) =>
  spots
    .map(spot => ({spot, metres: distanceMetres(origin, spot)}))
    .sort((a, b) => a.metres - b.metres);

/** Those rows of `byDistance` that are in the map's `box` or a drive away. Only a search lists the rest. */
export const withinReach = (rows, box) =>
  rows.filter(({spot, metres}) => metres <= LISTED_METRES || boxContains(box, spot));

export function boxOf(spots) {
  const [lats, lngs] = [spots.map(spot => spot.lat), spots.map(spot => spot.lng)];
  return {
    west: Math.min(...lngs),
    south: Math.min(...lats),
    east: Math.max(...lngs),
    north: Math.max(...lats),
  };
}
