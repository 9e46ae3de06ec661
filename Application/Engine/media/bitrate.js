import {clamp} from '../geometry.js';

// H.264 from a real-time encoder needs this many times the source's bits to look the same.
const HEADROOM = {'H.264': 1.5};
const NEWER_CODEC_HEADROOM = 2;
// Bits a pixel: below the first a drive turns blocky, and above the second nobody sees a gain.
const FLOOR = 0.07;
const CEILING = 0.4;
// Within H.264 level 5.1, which phones that record 4K can encode.
const MAX_BITRATE = 80e6;

/** The bitrate at which a copy of `size` keeps the source's quality. */
export function bitrateFor(source, size) {
  const pixels = size.width * size.height;
  const pixelRate = pixels * clamp(source.fps, 24, 60);
  const share = pixels / (source.width * source.height);
  const wanted = source.bitrate * share * (HEADROOM[source.codec] ?? NEWER_CODEC_HEADROOM);
  return Math.round(Math.min(MAX_BITRATE, clamp(wanted, FLOOR * pixelRate, CEILING * pixelRate)));
}
