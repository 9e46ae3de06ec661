// Every video is looked at in one size and at one rate, so that thresholds in pixels and in
// frames mean the same for all of them.
const VIEW_PIXELS = 960 * 540;

export const LOOKS_PER_SEC = 10;

/** In fewer looks than this, no manoeuvre can be told from a wobbling box. */
export const MIN_JUDGED_LOOKS = 12;

/** The size at which a picture is observed; `scale` is view pixels per pixel of the picture. */
export function viewOf({width, height}) {
  const scale = Math.sqrt(VIEW_PIXELS / (width * height));
  return {width: Math.round(width * scale), height: Math.round(height * scale), scale};
}

/** In pixels. Files do not state it; this lies between a phone's lens and a dashcam's. */
export const focalLength = ({width, height}) => 0.62 * Math.max(width, height);

export const scaleBox = ({x, y, w, h}, scale) => ({
  x: x * scale,
  y: y * scale,
  w: w * scale,
  h: h * scale,
});

/** The times in a range at which the video is looked at. They are the same for every range. */
export function lookTimes(fromSec, toSec) {
  const first = Math.ceil(fromSec * LOOKS_PER_SEC);
  const length = Math.floor(toSec * LOOKS_PER_SEC) - first + 1;
  return Array.from({length}, (_, index) => (first + index) / LOOKS_PER_SEC);
}
