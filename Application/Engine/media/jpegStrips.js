// Joins JPEGs of equal strips, made with the same tables and no subsampling, into one JPEG: each
// strip becomes one restart interval, so nothing is encoded twice.
import {findJpegSegment} from './photoBytes.js';

const START_OF_FRAME = 0xc0;
const START_OF_SCAN = 0xda;
const BLOCK_SIDE = 8;

/** At the widest photo, a strip's blocks still fit the 16 bits of a restart interval. */
export const STRIP_HEIGHT = 240;

const word = value => [value >> 8, value & 0xff];

/** The pieces that strip `index` adds to the file of a `width` × `height` picture. */
export function stripPieces(jpeg, index, {width, height}) {
  const scanAt = findJpegSegment(jpeg, START_OF_SCAN);
  const dataAt = scanAt + 2 + jpeg[scanAt + 3];
  // jpeg-js pads even a scan that ends on a byte boundary, and strict decoders reject that byte.
  const padding = jpeg.at(-4) === 0xff && jpeg.at(-3) === 0 ? 2 : 0;
  const isLast = (index + 1) * STRIP_HEIGHT >= height;
  const marker = Uint8Array.of(0xff, isLast ? 0xd9 : 0xd0 + (index % 8));
  const pieces = [jpeg.subarray(dataAt, -2 - padding), marker];
  if (index > 0) return pieces;

  const tables = jpeg.slice(0, scanAt);
  tables.set(word(height), findJpegSegment(jpeg, START_OF_FRAME) + 5);
  const blocks = Math.ceil(width / BLOCK_SIDE) * (STRIP_HEIGHT / BLOCK_SIDE);
  const restartInterval = Uint8Array.of(0xff, 0xdd, ...word(4), ...word(blocks));
  return [tables, restartInterval, jpeg.subarray(scanAt, dataAt), ...pieces];
}
