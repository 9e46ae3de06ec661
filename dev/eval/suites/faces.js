import {missedLimits, scanPhotos} from '../scanPhotos.js';
import {scoreFaces} from '../scoring.js';

const QUICK_STRIDE = 3;
const LIMITS = {
  full: {
    atLeast: {coveredFrom10px: 74, coveredFrom20px: 89, coveredFrom40px: 95},
    atMost: {pictureMasked: 13},
  },
  quick: {
    atLeast: {coveredFrom10px: 67, coveredFrom20px: 83, coveredFrom40px: 93},
    atMost: {pictureMasked: 13},
  },
};

export default async function faces({dir, quick}) {
  const photos = await scanPhotos(dir, 'faces', quick ? QUICK_STRIDE : 1);
  return photos && scoreFaces(photos);
}

export const floors = (figures, {quick}) =>
  missedLimits(figures, quick ? LIMITS.quick : LIMITS.full);
