import {boxAround, scaleBox} from '@kerbsight/rules';
import {callApi} from '../api';
import {forgetSpots, keepArea, keepSpot, useMapMemory} from './spotCache';

// The whole town is fetched, so that the list, the search and a later drive offline reach past the screen.
const TOWN_METRES = 15_000;
const VIEW_MARGIN = 1.3;
const FRESH_MS = 60_000;

let expiredAt = Date.now();

/** Makes the next look at any area ask the server again. */
export function expireAreas() {
  expiredAt = Date.now();
}

const isFresh = ({at}) => at > Math.max(expiredAt, Date.now() - FRESH_MS) && at <= Date.now();

/** A view of a few streets, for where no map gives one. */
export const viewAround = centre => ({centre, box: boxAround(centre, 500)});

const eastward = (from, to) => to - from + (from > to ? 360 : 0);

function holds(outer, inner) {
  const width = eastward(outer.west, outer.east);
  const reach = eastward(outer.west, inner.west) + eastward(inner.west, inner.east);
  return (
    outer.south <= inner.south && outer.north >= inner.north && (width === 360 || reach <= width)
  );
}

// Widened to a grid of about a kilometre, so that a request does not tell where the driver is.
const down = degrees => Math.floor(degrees * 100) / 100;
const up = degrees => Math.ceil(degrees * 100) / 100;

async function syncBox(services, wanted, centre, signal) {
  const box = {
    west: down(wanted.west),
    south: down(wanted.south),
    east: up(wanted.east),
    north: up(wanted.north),
  };
  const params = {bbox: [box.west, box.south, box.east, box.north].join()};
  const answer = await callApi(services, {url: '/spots', params, signal, anonymous: true});
  await keepArea({box, centre}, answer);
  return !answer.truncated;
}

/**
 * Brings the cache up to date for the map's view, unless that was just done and `force` is off.
 * Resolves to whether the cache now holds every spot in the view.
 */
export async function syncView(services, {centre, box}, {force, signal} = {}) {
  const {areas} = useMapMemory.getState();
  const recent = force ? [] : areas.filter(area => isFresh(area) && holds(area.box, box));
  if (recent.some(area => !area.truncated)) return true;
  const town = boxAround(centre, TOWN_METRES);
  const tryTown = recent.length === 0 && holds(town, box);
  if (tryTown && (await syncBox(services, town, centre, signal))) return true;
  return syncBox(services, scaleBox(box, VIEW_MARGIN), centre, signal);
}

/** Fetches one spot into the cache, or drops it from there if it is no longer public. */
export async function syncSpot(services, id) {
  const {spot} = await callApi(services, {url: `/spots/${id}`}).catch(error =>
    error.code === 'notFound' ? {} : Promise.reject(error),
  );
  // Its author is sent a spot in any status; others only an approved one, without a status.
  const isPublic = spot && (spot.status ?? 'approved') === 'approved';
  await (isPublic ? keepSpot(spot) : forgetSpots([id]));
}
