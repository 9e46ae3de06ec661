import {EngineError} from '../errors.js';

/** iOS draws nothing on a canvas of more pixels than this. */
export const MAX_CANVAS_PIXELS = 4096 * 4096;
const MAX_CANVAS_SIDE = 16384;

const MAX_PHOTO_MEGAPIXELS = 70;
const MAX_PHOTO_MEGABYTES = 200;
const MAX_VIDEO_SIDE = 4096;
const MAX_VIDEO_MINUTES = 120;

export function checkPhotoBytes(bytes) {
  if (bytes > MAX_PHOTO_MEGABYTES * 1e6) {
    throw new EngineError('tooLarge', {limit: `${MAX_PHOTO_MEGABYTES} MB`});
  }
}

export function checkPhotoSize({width, height}) {
  if (width * height > MAX_PHOTO_MEGAPIXELS * 1e6) {
    throw new EngineError('tooLarge', {limit: `${MAX_PHOTO_MEGAPIXELS} MP`});
  }
  if (Math.max(width, height) > MAX_CANVAS_SIDE) {
    throw new EngineError('tooLarge', {limit: `${MAX_CANVAS_SIDE} px`});
  }
}

export function checkVideoSize({width, height}) {
  if (Math.max(width, height) > MAX_VIDEO_SIDE) {
    throw new EngineError('tooLarge', {limit: `4K (${MAX_VIDEO_SIDE} px)`});
  }
}

export function checkVideoLength(durationSec) {
  if (durationSec > MAX_VIDEO_MINUTES * 60) {
    throw new EngineError('tooLong', {limit: `${MAX_VIDEO_MINUTES} min`});
  }
}
