// What must be known about a photo before it is decoded.
import {imageMeta} from 'image-meta';
import {EngineError} from '../errors.js';
import {checkPhotoSize} from './limits.js';

const START_OF_SCAN = 0xda;
const END_OF_IMAGE = 0xd9;

/** Where a JPEG's first segment with `marker` begins, skipping over embedded thumbnails. */
export function findJpegSegment(bytes, marker) {
  let at = 2;
  while (at < bytes.length && !(bytes[at] === 0xff && bytes[at + 1] === marker)) {
    const isPadding = bytes[at] !== 0xff || bytes[at + 1] === 0xff;
    at += isPadding ? 1 : 2 + ((bytes[at + 2] << 8) | bytes[at + 3]);
  }
  return at;
}

function hasJpegEnd(bytes) {
  let at = findJpegSegment(bytes, START_OF_SCAN);
  while (at >= 0 && bytes[at + 1] !== END_OF_IMAGE) at = bytes.indexOf(0xff, at + 1);
  return at >= 0;
}

const viewOf = bytes => new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
const textOf = (bytes, start, end) => String.fromCharCode(...bytes.subarray(start, end));

/** Whether the length-prefixed chunks from `start` hold the whole of the one named `last`. */
function reachesChunk(bytes, {start, overhead, last}) {
  for (let at = start; at + 8 <= bytes.length;) {
    const length = viewOf(bytes).getUint32(at) + overhead;
    if (textOf(bytes, at + 4, at + 8) === last) {
      const isWide = length === 1 && at + 16 <= bytes.length;
      return at + (isWide ? viewOf(bytes).getUint32(at + 12) : length) <= bytes.length;
    }
    at += Math.max(8, length);
  }
  return false;
}

// Browsers decode the first part of a cut-off picture without complaint.
const IS_WHOLE = {
  jpeg: hasJpegEnd,
  png: bytes => reachesChunk(bytes, {start: 8, overhead: 12, last: 'IEND'}),
  heic: bytes => reachesChunk(bytes, {start: 0, overhead: 0, last: 'mdat'}),
  webp: bytes => viewOf(bytes).getUint32(4, true) + 8 <= bytes.length,
};

/** Refuses a photo that is cut off, damaged or too large, from its structure alone. */
export function checkPhoto(bytes, format) {
  if (IS_WHOLE[format]?.(bytes) === false) throw new EngineError('truncatedFile');
  let size;
  try {
    size = imageMeta(bytes);
  } catch {
    throw new EngineError('unreadableFile');
  }
  checkPhotoSize(size);
}

/** Whether a HEIC's colour box names Display P3, as an iPhone's does, by profile or by number. */
export const isDisplayP3 = bytes =>
  /D\0?i\0?s\0?p\0?l\0?a\0?y\0? \0?P\0?3|colrnclx\0\f/.test(textOf(bytes, 0, 16384));
