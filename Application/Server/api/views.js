// Stored spots and photos as their author and the moderators see them.
import {getPhotosBySpot} from '../db/photoStore.js';
import {signedLinks} from '../photos/links.js';

export function photoView({keys}, photo) {
  const {id, pHash, capturedInApp, capturedAt, width, height} = photo;
  return {id, pHash, capturedInApp, capturedAt, width, height, ...signedLinks(keys, photo)};
}

export async function ownSpotViews(context, spots) {
  const ids = spots.map(spot => spot.id);
  const photosBySpot = await getPhotosBySpot(context.pool, ids);
  return spots.map(spot => {
    const photos = photosBySpot.get(spot.id).map(photo => photoView(context, photo));
    return {...spot, photos, photoIds: photos.map(photo => photo.id)};
  });
}

export const spotAnswer = async (context, spot) => ({
  spot: (await ownSpotViews(context, [spot]))[0],
});
