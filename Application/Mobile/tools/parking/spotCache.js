import {boxContains, distanceMetres} from '@kerbsight/rules';
import isEqual from 'lodash/isEqual';
import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';
import xor from 'lodash/xor';
import {create} from 'zustand';
import {createPersistedStore} from '../persistedStore';
import {readSpots, storedBytes, toCached, writeSpots} from './spotStorage';

const MAX_CACHED_SPOTS = 6000;
export const MAX_CACHED_BYTES = 3e6;
const KEPT_AREAS = 50;

/** The approved spots that this phone has seen. `spots` is null until they are loaded. */
export const useSpots = create(() => ({spots: null}));

/** The latest synced `areas`, newest first, as {box, at, truncated}; and where the map was left. */
export const useMapMemory = createPersistedStore('parking', {areas: [], camera: null});

/** Reads the cache on first use, which keeps it out of the app's start-up. */
export async function loadSpots() {
  if (useSpots.getState().spots) return;
  const stored = await readSpots().catch(() => []);
  useSpots.setState(({spots}) => ({spots: spots ?? stored}));
}

function withinBudget(spots, centre) {
  if (spots.length <= MAX_CACHED_SPOTS && sumBy(spots, storedBytes) <= MAX_CACHED_BYTES) {
    return spots;
  }
  let bytes = 0;
  return sortBy(spots, spot => distanceMetres(centre, spot))
    .slice(0, MAX_CACHED_SPOTS)
    .filter(spot => (bytes += storedBytes(spot)) <= MAX_CACHED_BYTES);
}

/** Adds or updates `fresh` and drops the others that `isGone` names. Unchanged spots keep their identity. */
async function merge(fresh, isGone, centre = fresh[0]) {
  await loadSpots();
  const before = useSpots.getState().spots;
  const others = new Map(before.map(spot => [spot.id, spot]));
  const current = fresh.map(spot => {
    const known = others.get(spot.id);
    others.delete(spot.id);
    return isEqual(known, toCached(spot, known?.fetchedAt)) ? known : toCached(spot, Date.now());
  });
  const all = [...current, ...[...others.values()].filter(spot => !isGone(spot))];
  const spots = centre ? withinBudget(all, centre) : all;
  const touched = xor(before, spots);
  if (touched.length === 0) return;
  useSpots.setState({spots});
  // On a full phone the spots still show; they are only not kept for later.
  await writeSpots(spots, touched).catch(() => {});
}

/** Keeps the server's answer for `box`. Only a whole answer tells which spots have left it. */
export async function keepArea({box, centre}, {spots, truncated}) {
  await merge(spots, spot => !truncated && boxContains(box, spot), centre);
  useMapMemory.setState(({areas}) => ({
    areas: [
      {box, at: Date.now(), truncated},
      ...areas.filter(area => !isEqual(area.box, box)),
    ].slice(0, KEPT_AREAS),
  }));
}

export const keepSpot = spot => merge([spot], () => false);

export const forgetSpots = ids => merge([], spot => ids.includes(spot.id));

/** When the server last vouched for this spot. */
export function confirmedAt(spot) {
  const area = useMapMemory
    .getState()
    .areas.find(({box, truncated}) => !truncated && boxContains(box, spot));
  return Math.max(spot.fetchedAt, area?.at ?? 0);
}
