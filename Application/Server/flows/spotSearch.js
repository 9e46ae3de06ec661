import {boxAround, distanceMetres, MAX_SPOTS_PER_BOX, scaleBox} from '@kerbsight/rules';
import {getPhotoIdsBySpot} from '../db/photoStore.js';
import {getModeratedSpots, getPublishedSpots, getSpotIdsInBox} from '../db/spotStore.js';

// Sixteen halvings take the whole world down to a few streets.
const MAX_HALVINGS = 16;
const NEIGHBOURS = {metres: 300, shown: 8};

/** The ids in a box. When they are too many, those of its middle come first. */
async function idsFromCentre(db, status, box, halvingsLeft = MAX_HALVINGS) {
  const ids = await getSpotIdsInBox(db, {status, box, limit: MAX_SPOTS_PER_BOX + 1});
  if (ids.length <= MAX_SPOTS_PER_BOX || halvingsLeft === 0) return ids;
  const inner = await idsFromCentre(db, status, scaleBox(box, 0.5), halvingsLeft - 1);
  return [...new Set([...inner, ...ids])].slice(0, MAX_SPOTS_PER_BOX + 1);
}

/** Spots as the public sees them: approved ones alone, with nothing about their authors. */
export async function readPublishedSpots(db, ids) {
  const [spots, photoIds] = await Promise.all([
    getPublishedSpots(db, ids),
    getPhotoIdsBySpot(db, ids),
  ]);
  return spots.map(spot => ({...spot, photoIds: photoIds.get(spot.id)}));
}

export async function findPublishedSpots(db, box) {
  const ids = await idsFromCentre(db, 'approved', box);
  return {
    spots: await readPublishedSpots(db, ids.slice(0, MAX_SPOTS_PER_BOX)),
    truncated: ids.length > MAX_SPOTS_PER_BOX,
  };
}

/** The nearest published and pending spots, among which a moderator looks for a duplicate. */
export async function findNeighbours(db, spot) {
  const box = boxAround(spot, NEIGHBOURS.metres);
  const ids = await Promise.all(['approved', 'pending'].map(each => idsFromCentre(db, each, box)));
  return (await getModeratedSpots(db, ids.flat()))
    .map(({id, lat, lng, addressText, status}) => {
      const metres = Math.round(distanceMetres(spot, {lat, lng}));
      return {id, lat, lng, addressText, status, metres};
    })
    .filter(({id, metres}) => id !== spot.id && metres <= NEIGHBOURS.metres)
    .sort((a, b) => a.metres - b.metres)
    .slice(0, NEIGHBOURS.shown);
}
