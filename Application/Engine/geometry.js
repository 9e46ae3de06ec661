// Boxes are {x, y, w, h}, in pixels from the top left of the upright picture.

export const clamp = (value, low, high) => Math.min(high, Math.max(low, value));

export const area = box => box.w * box.h;

export const centre = box => ({x: box.x + box.w / 2, y: box.y + box.h / 2});

export const contains = (box, {x, y}) =>
  x >= box.x && x <= box.x + box.w && y >= box.y && y <= box.y + box.h;

/** The part that two boxes share; it has no area when they are apart. */
export function intersection(a, b) {
  const x = Math.max(a.x, b.x);
  const y = Math.max(a.y, b.y);
  return {
    x,
    y,
    w: Math.max(0, Math.min(a.x + a.w, b.x + b.w) - x),
    h: Math.max(0, Math.min(a.y + a.h, b.y + b.h) - y),
  };
}

/** The smallest box around both. */
export function union(a, b) {
  const x = Math.min(a.x, b.x);
  const y = Math.min(a.y, b.y);
  return {x, y, w: Math.max(a.x + a.w, b.x + b.w) - x, h: Math.max(a.y + a.h, b.y + b.h) - y};
}

/** Intersection over union, 0–1. */
export function overlap(a, b) {
  const shared = area(intersection(a, b));
  return shared && shared / (area(a) + area(b) - shared);
}

/** The share of `box` that lies inside `other`, 0–1. */
export const shareInside = (box, other) => area(intersection(box, other)) / (area(box) || 1);

/** Scales a box about its centre. */
export function grow(box, factorX, factorY = factorX) {
  const w = box.w * factorX;
  const h = box.h * factorY;
  return {x: box.x - (w - box.w) / 2, y: box.y - (h - box.h) / 2, w, h};
}

export const wholePicture = ({width, height}) => ({x: 0, y: 0, w: width, h: height});

export const clipTo = (box, size) => intersection(box, wholePicture(size));

/** Adds a margin in pixels on every side. */
export const pad = (box, marginX, marginY = marginX) => ({
  x: box.x - marginX,
  y: box.y - marginY,
  w: box.w + 2 * marginX,
  h: box.h + 2 * marginY,
});

/** The box `share` of the way from `a` to `b`. Outside 0–1 it carries on along the same line. */
export const blend = (a, b, share) => ({
  x: a.x + (b.x - a.x) * share,
  y: a.y + (b.y - a.y) * share,
  w: a.w + (b.w - a.w) * share,
  h: a.h + (b.h - a.h) * share,
});

/** Moves and stretches `box` as `from` must be moved and stretched to become `to`. */
export const carry = (box, from, to) => ({
  x: to.x + ((box.x - from.x) * to.w) / from.w,
  y: to.y + ((box.y - from.y) * to.h) / from.h,
  w: (box.w * to.w) / from.w,
  h: (box.h * to.h) / from.h,
});
