import {countValidCharacters} from './characters.js';
import {hashDistance} from './photoHash.js';

export const MIN_CHARACTERS = 10;
export const REWARD_CHARACTERS = 30;
const MIN_PHOTOS = 1;
export const REWARD_PHOTOS = 3;
export const MAX_PHOTOS = 9;

/** Two photos whose hashes differ by this many bits or fewer show the same view. */
export const DUPLICATE_BITS = 8;

const areAlike = (a, b) => hashDistance(a.pHash, b.pHash) <= DUPLICATE_BITS;

// Likeness is not transitive, so a greedy pick could miss a qualifying three. With nine photos at
// most, trying every set is cheap. Ties keep the earlier photo.
function largestDistinctSet([first, ...rest]) {
  if (!first) return [];
  const unlike = rest.filter(photo => !areAlike(first, photo));
  const withFirst = [first, ...largestDistinctSet(unlike)];
  if (unlike.length === rest.length) return withFirst;
  const withoutFirst = largestDistinctSet(rest);
  return withoutFirst.length > withFirst.length ? withoutFirst : withFirst;
}

/** Text that shows nothing (spaces, invisible fillers) is not filled in. */
export const isFilledIn = text => /[^\s\p{Default_Ignorable_Code_Point}]/u.test(text ?? '');

/** What a spot still lacks to be submitted at all, and to earn the reward. */
export function checkSubmission({lat, lng, description, freeConditions, photos}) {
  const validChars = countValidCharacters(description);
  const inApp = photos.filter(photo => photo.capturedInApp && photo.pHash);
  const distinct = largestDistinctSet(inApp);
  const galleryPhotoIds = photos.filter(photo => !photo.capturedInApp).map(photo => photo.id);
  const missing = [
    !(Number.isFinite(lat) && Number.isFinite(lng)) && 'location',
    validChars < MIN_CHARACTERS && 'description',
    !isFilledIn(freeConditions) && 'freeConditions',
    photos.length < MIN_PHOTOS && 'photos',
  ].filter(Boolean);
  const canSubmit = missing.length === 0;
  const enoughCharacters = validChars >= REWARD_CHARACTERS;
  const enoughPhotos = distinct.length >= REWARD_PHOTOS;
  return {
    validChars,
    missing,
    canSubmit,
    enoughCharacters,
    distinctPhotos: distinct.length,
    enoughPhotos,
    duplicatePhotoIds: inApp.filter(photo => !distinct.includes(photo)).map(photo => photo.id),
    galleryPhotoIds,
    rewardEligible: canSubmit && enoughCharacters && enoughPhotos && galleryPhotoIds.length === 0,
  };
}
