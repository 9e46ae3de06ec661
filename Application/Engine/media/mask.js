// Masking for photos, video and the preview. A mask is a box with its track's `id` and `kind`.
import {EngineError} from '../errors.js';
import {area, carry, clipTo} from '../geometry.js';
import {maskBoxAt, trackSpan} from '../tracking/trackBoxes.js';
import {maskCells} from './maskCells.js';
import {
  DEFAULT_STRENGTH,
  DEFAULT_STYLE,
  MASK_STYLES,
  MAX_STRENGTH,
  MIN_STRENGTH,
} from './maskDefaults.js';
import {paintMask, reachOf} from './maskPaint.js';
import {rgbaSurface} from './surfaces.js';

/** A job's `{style, strength}`, checked. */
export function lookOf({style = DEFAULT_STYLE, strength = DEFAULT_STRENGTH}) {
  if (!MASK_STYLES.includes(style)) {
    throw new EngineError('failed', {reason: `the style must be one of ${MASK_STYLES.join(', ')}`});
  }
  if (!(strength >= MIN_STRENGTH && strength <= MAX_STRENGTH)) {
    throw new EngineError('failed', {
      reason: `the strength must be ${MIN_STRENGTH} to ${MAX_STRENGTH}`,
    });
  }
  return {style, strength: Math.round(strength)};
}

export const isMasked = ({kind, manual, keep}) =>
  !keep && Boolean(manual || kind === 'plate' || kind === 'face');

/**
 * The masks of a frame that shows from `sec` until `untilSec`. A track that starts while it shows
 * counts too: a user who pauses and draws a box is looking at that frame.
 */
export function masksAt(tracks, sec, size, untilSec = sec) {
  const masks = [];
  for (const track of tracks.filter(isMasked)) {
    const {fromSec} = trackSpan(track);
    const box = maskBoxAt(track, fromSec < untilSec ? Math.max(sec, fromSec) : sec, size);
    if (box) masks.push({...box, id: track.id, kind: track.manual ? 'manual' : track.kind});
  }
  return masks;
}

/** Where masks land when the box `from` of their picture is drawn at the box `to`. */
export const carryMasks = (masks, from, to) =>
  masks.map(mask => ({...mask, ...carry(mask, from, to)}));

export function maskSurface(surface, masks, look) {
  for (const mask of masks) paintMask(surface, mask, maskCells(surface, mask, look.strength), look);
}

/** Masks a canvas in place, reading back only the pixels around each mask. */
export function maskBoxes(context, masks, options = {}) {
  const look = lookOf(options);
  for (const mask of masks) {
    const reach = clipTo(reachOf(mask, look), context.canvas);
    if (area(mask) === 0 || area(reach) === 0) continue;
    const pixels = context.getImageData(reach.x, reach.y, reach.w, reach.h);
    maskSurface(rgbaSurface(pixels.data, reach), [mask], look);
    context.putImageData(pixels, reach.x, reach.y);
  }
}
