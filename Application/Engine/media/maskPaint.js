// Paints a mask's few cells over it. No pixel inside the mask keeps any share of its old value.
import {clamp, intersection, pad} from '../geometry.js';

// A blur fades out over this share of its shorter side, all of it outside the mask.
const featherShare = strength => 0.06 + 0.02 * strength;
// Mosaic tiles are cut from the blur and then varied by a fixed pattern, so they tell nothing more.
const TILE_VARIETY = 13;
const tilesAcross = strength => 7.4 - 0.5 * strength;

const featherOf = (mask, strength) =>
  Math.max(2, featherShare(strength) * Math.min(mask.w, mask.h));

/** The whole pixels that touch a box. */
function outward({x, y, w, h}) {
  const [left, top] = [Math.floor(x), Math.floor(y)];
  return {x: left, y: top, w: Math.ceil(x + w) - left, h: Math.ceil(y + h) - top};
}

/** Every pixel that painting `mask` may change. */
export const reachOf = (mask, {strength}) => outward(pad(mask, featherOf(mask, strength) + 1));

/** The three cells around `share` of the way along `count` cells, with B-spline weights. */
function taps(share, count) {
  const position = clamp(share, 0, 1) * count;
  const cell = Math.floor(position);
  const t = position - cell;
  const [before, at, after] = [cell - 1, cell, cell + 1].map(i => clamp(i, 0, count - 1));
  return {before, at, after, a: (1 - t) ** 2 / 2, b: 0.5 + t * (1 - t), c: (t * t) / 2};
}

/** Each row of cells, interpolated at the given shares of the mask's width. */
function rowsAt(shares, {columns, rows, colours}, channel) {
  const across = shares.map(share => taps(share, columns));
  return Array.from({length: rows}, (_, row) => {
    const level = column => colours[row * columns + column][channel];
    return across.map(t => t.a * level(t.before) + t.b * level(t.at) + t.c * level(t.after));
  });
}

const centres = (start, count) => Array.from({length: count}, (_, i) => start + i + 0.5);
const outside = (at, start, length) => Math.max(0, start - at, at - start - length);

function paintBlur({data, offset, stride, step}, {box, bounds, feather, cells, channel}) {
  const reach = intersection(outward(pad(box, feather)), bounds);
  const xs = centres(reach.x, reach.w);
  const lines = rowsAt(
    xs.map(x => (x - box.x) / box.w),
    cells,
    channel,
  );
  const gapsX = xs.map(x => (outside(x, box.x, box.w) / feather) ** 2);
  for (let y = reach.y; y < reach.y + reach.h; y++) {
    const {before, at, after, a, b, c} = taps((y + 0.5 - box.y) / box.h, cells.rows);
    const [above, middle, below] = [lines[before], lines[at], lines[after]];
    const gapY = (outside(y + 0.5, box.y, box.h) / feather) ** 2;
    for (let i = 0, p = offset + y * stride + reach.x * step; i < reach.w; i++, p += step) {
      const level = a * above[i] + b * middle[i] + c * below[i];
      const gap = gapsX[i] + gapY;
      if (gap === 0) data[p] = level + 0.5;
      else if (gap < 1) data[p] = level + (data[p] - level) * gap * (3 - 2 * Math.sqrt(gap)) + 0.5;
    }
  }
}

function fill({data, offset, stride, step}, {x, y, w, h}, level) {
  for (let row = y; row < y + h; row++) {
    for (let i = 0, p = offset + row * stride + x * step; i < w; i++, p += step) data[p] = level;
  }
}

function paintMosaic(plane, {box, bounds, tiles: [across, down], cells, channel}) {
  const lines = rowsAt(
    centres(0, across).map(column => column / across),
    cells,
    channel,
  );
  const edgeX = column => box.x + Math.round((box.w * column) / across);
  const edgeY = row => box.y + Math.round((box.h * row) / down);
  for (let row = 0; row < down; row++) {
    const {before, at, after, a, b, c} = taps((row + 0.5) / down, cells.rows);
    for (let column = 0; column < across; column++) {
      const pattern = plane.isChroma ? 0 : (Math.sin(column * 12.99 + row * 78.23) * 43758.5) % 1;
      const level = a * lines[before][column] + b * lines[at][column] + c * lines[after][column];
      const [x, y] = [edgeX(column), edgeY(row)];
      const tile = {x, y, w: edgeX(column + 1) - x, h: edgeY(row + 1) - y};
      fill(plane, intersection(tile, bounds), clamp(level + pattern * TILE_VARIETY, 0, 255));
    }
  }
}

const paintSolid = (plane, {box, bounds}) => fill(plane, intersection(box, bounds), plane.solid);

const PAINTERS = {blur: paintBlur, mosaic: paintMosaic, solid: paintSolid};

/** Paints the part of `mask` that lies on the surface. */
export function paintMask({planes, area}, mask, cells, {style, strength}) {
  const tileSide = Math.min(mask.w, mask.h) / tilesAcross(strength);
  const tiles = [mask.w, mask.h].map(side => clamp(Math.round(side / tileSide), 1, 32));
  planes.forEach((plane, channel) => {
    const zoom = 1 / (1 << plane.shift);
    const onPlane = ({x, y, w, h}) =>
      outward({x: (x - area.x) * zoom, y: (y - area.y) * zoom, w: w * zoom, h: h * zoom});
    // A fourth plane is opacity, which can spell characters too.
    const paint = channel < 3 ? PAINTERS[style] : paintSolid;
    const feather = featherOf(mask, strength) * zoom;
    paint(plane, {box: onPlane(mask), bounds: onPlane(area), feather, tiles, cells, channel});
  });
}
