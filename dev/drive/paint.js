export const HAZE = '#cfdfec';

const channels = colour => [1, 3, 5].map(at => parseInt(colour.slice(at, at + 2), 16));

export function mix(colour, other, part) {
  const to = channels(other);
  const hex = (value, i) =>
    Math.round(value + (to[i] - value) * part)
      .toString(16)
      .padStart(2, '0');
  return `#${channels(colour).map(hex).join('')}`;
}

/** Lighter above 0 and darker below. */
export const shade = (colour, amount) =>
  mix(colour, amount > 0 ? '#ffffff' : '#000000', Math.abs(amount));

export const hazy = (colour, distance) =>
  mix(colour, HAZE, Math.min(0.9, Math.max(0, distance) / 260));

/** A number from 0 to 1 that depends only on `seed`. */
export const chance = seed => Math.abs(Math.sin(seed * 12.9898) * 43758.5453) % 1;

/** Evenly spaced colours, from the height `from` to the height `to`. */
export function gradient(ctx, from, to, colours) {
  const fill = ctx.createLinearGradient(0, from, 0, to);
  colours.forEach((colour, i) => fill.addColorStop(i / (colours.length - 1), colour));
  return fill;
}

/** Fills a polygon of [x, y, z] points of the world. */
export function face(ctx, lens, fill, points) {
  ctx.beginPath();
  for (const point of points) {
    const {x, y} = lens.project(...point);
    ctx.lineTo(x, y);
  }
  ctx.fillStyle = fill;
  ctx.fill();
}

/** Fills a level rectangle of the world. */
export const patch = (ctx, lens, fill, [left, right], [near, far], y = 0) =>
  face(ctx, lens, fill, [
    [left, y, near],
    [right, y, near],
    [right, y, far],
    [left, y, far],
  ]);

/** Fills an upright rectangle that runs along the road. */
export const wall = (ctx, lens, fill, x, [bottom, top], [near, far]) =>
  face(ctx, lens, fill, [
    [x, bottom, near],
    [x, top, near],
    [x, top, far],
    [x, bottom, far],
  ]);

/** Lets `draw` paint in metres, y up, on a plane that faces the camera and stands at `x`, `z`. */
export function standing(ctx, lens, {x, z}, draw) {
  const foot = lens.project(x, 0, z);
  ctx.save();
  ctx.transform(foot.scale, 0, 0, -foot.scale, foot.x, foot.y);
  draw();
  ctx.restore();
}

export function box(ctx, fill, [x, y, w, h], radius = 0) {
  ctx.beginPath();
  ctx.roundRect(x, y, w, h, radius);
  ctx.fillStyle = fill;
  ctx.fill();
}

export function oval(ctx, fill, x, y, radiusX, radiusY = radiusX) {
  ctx.beginPath();
  ctx.ellipse(x, y, radiusX, radiusY, 0, 0, 2 * Math.PI);
  ctx.fillStyle = fill;
  ctx.fill();
}

/** Fills an SVG path. */
export function shape(ctx, fill, path) {
  ctx.fillStyle = fill;
  ctx.fill(new Path2D(path));
}

/** Paints `draw` and its mirror image. */
export function mirrored(ctx, draw) {
  draw(1);
  ctx.scale(-1, 1);
  draw(-1);
  ctx.scale(-1, 1);
}
