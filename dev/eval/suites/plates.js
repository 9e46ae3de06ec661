import {missedLimits, scanPhotos} from '../scanPhotos.js';
import {scorePlates} from '../scoring.js';

const QUICK_STRIDE = 3;
// CI runs the quick subset on any Chromium, whose scaling may tip one plate.
const LIMITS = {
  full: {atLeast: {found: 100, readChinese: 96, readLatin: 96}, atMost: {straysPerPhoto: 0.3}},
  quick: {atLeast: {found: 98, readChinese: 90, readLatin: 93}, atMost: {straysPerPhoto: 0.5}},
};

export default async function plates({dir, quick}) {
  const photos = await scanPhotos(dir, 'plates', quick ? QUICK_STRIDE : 1);
  return photos && scorePlates(photos);
}

export const floors = (figures, {quick}) =>
  missedLimits(figures, quick ? LIMITS.quick : LIMITS.full);
