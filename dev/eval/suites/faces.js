import {missedLimits, scanPhotos} from '../scanPhotos.js';
import {scoreFaces} from '../scoring.js';

const QUICK_STRIDE = 3;
const LIMITS = {
  full: {
    atLeast: {coveredFrom10px: 77, coveredFrom20px: 90, coveredFrom40px: 97},
    atMost: {pictureMasked: 12},
  },
  quick: {
    atLeast: {coveredFrom10px: 70, coveredFrom20px: 84, coveredFrom40px: 95},
    atMost: {pictureMasked: 12},
  },
};

export default async function faces({dir, quick}) {
  const photos = await scanPhotos(dir, 'faces', quick ? QUICK_STRIDE : 1);
  return photos && scoreFaces(photos);
}

export const floors = (figures, {quick}) =>
  missedLimits(figures, quick ? LIMITS.quick : LIMITS.full);
