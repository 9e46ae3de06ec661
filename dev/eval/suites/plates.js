import {missedLimits, scanPhotos} from '../scanPhotos.js';
import {scorePlates} from '../scoring.js';

const QUICK_STRIDE = 3;
const LIMITS = {
  full: {atLeast: {found: 99, readChinese: 94, readLatin: 94}, atMost: {straysPerPhoto: 0.5}},
  quick: {atLeast: {found: 98, readChinese: 87, readLatin: 89}, atMost: {straysPerPhoto: 0.7}},
};

export default async function plates({dir, quick}) {
  const photos = await scanPhotos(dir, 'plates', quick ? QUICK_STRIDE : 1);
  return photos && scorePlates(photos);
}

export const floors = (figures, {quick}) =>
  missedLimits(figures, quick ? LIMITS.quick : LIMITS.full);
