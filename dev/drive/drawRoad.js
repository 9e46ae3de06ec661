import {NEAR} from './lens.js';
import {box, chance, gradient, HAZE, oval, patch, wall} from './paint.js';
import {JUNCTION, KERB_X, PAVEMENT_WIDTH} from './world.js';

const FAR = 900;
const LAST_DASH = 150;
const DASH = {length: 3, period: 8};
const LINE_WIDTH = 0.15;
const PAINT = {white: '#eceeee', yellow: '#ecc23c'};

export function drawSky(ctx, {width, horizon, centre, focal}) {
  const top = horizon - 0.55 * focal;
  box(ctx, gradient(ctx, top, horizon, ['#2f6fc4', '#5c9be0', '#9cc5ee', '#e4edf3']), [
    0,
    0,
    width,
    horizon,
  ]);
  for (let cloud = 1; cloud <= 7; cloud++) {
    const x = centre + (cloud - 4.2 + 0.5 * chance(cloud)) * 0.19 * focal;
    const y = horizon - (0.14 + 0.36 * chance(cloud + 20)) * focal;
    const size = (horizon - y) * 0.16;
    for (let puff = -1; puff <= 1; puff++) {
      oval(
        ctx,
        '#ffffff40',
        x + puff * size * 0.7,
        y - (puff ? 0 : size * 0.14),
        size,
        size * 0.24,
      );
    }
  }
}

function drawLine(ctx, lens, {x, style, colour = 'white'}, [near, far]) {
  const sides = [x - LINE_WIDTH / 2, x + LINE_WIDTH / 2];
  const stroke = (from, to) => from < to && patch(ctx, lens, PAINT[colour], sides, [from, to]);
  if (style === 'solid') {
    stroke(near, far);
    return;
  }
  const end = Math.min(far, lens.z + LAST_DASH);
  for (let z = Math.floor(near / DASH.period) * DASH.period; z < end; z += DASH.period) {
    stroke(Math.max(z, near), Math.min(z + DASH.length, end));
  }
}

function drawJunction(ctx, lens, stopZ, asphalt) {
  const past = range => range.map(metres => stopZ + metres);
  patch(ctx, lens, asphalt, [-200, 200], past(JUNCTION.street));
  patch(ctx, lens, PAINT.white, [0.4 - KERB_X, KERB_X - 0.4], past([0, 0.45]));
  for (let x = 0.45 - KERB_X; x < KERB_X - 0.5; x += 1) {
    patch(ctx, lens, PAINT.white, [x, x + 0.45], past(JUNCTION.crossing));
  }
}

export function drawRoad(ctx, lens, {markings, stopLineZ}) {
  const {width, height, horizon, focal} = lens;
  const ground = colours => gradient(ctx, horizon, horizon + 0.06 * focal, [HAZE, ...colours]);
  const asphalt = ground(['#70767e', '#5d6269', '#565a61', '#52565c']);
  const ahead = [lens.z + NEAR, lens.z + FAR];
  /** The parts of a stretch of road that lie before and after the junction's gap. */
  const around = ([near, far], [from, to]) =>
    (stopLineZ === undefined
      ? [[near, far]]
      : [
          [near, Math.min(far, stopLineZ + from)],
          [Math.max(near, stopLineZ + to), far],
        ]
    ).filter(([start, end]) => start < end);

  box(ctx, ground(['#7f9d6a', '#66894e', '#5b8044']), [0, horizon, width, height - horizon]);
  patch(ctx, lens, asphalt, [-KERB_X, KERB_X], ahead);
  if (stopLineZ !== undefined) drawJunction(ctx, lens, stopLineZ, asphalt);
  for (const stretch of around(ahead, JUNCTION.street)) {
    for (const side of [-1, 1]) {
      const edges = [side * KERB_X, side * (KERB_X + PAVEMENT_WIDTH)];
      patch(ctx, lens, ground(['#a9a8a4', '#9c9993', '#97938c']), edges, stretch, 0.12);
      wall(ctx, lens, '#77766f', edges[0], [0, 0.12], stretch);
    }
  }
  for (const {fromZ = -Infinity, toZ = Infinity, ...line} of markings) {
    const extent = [Math.max(fromZ, ahead[0]), Math.min(toZ, ahead[1])];
    around(extent, [0, JUNCTION.lights]).forEach(stretch => drawLine(ctx, lens, line, stretch));
  }
}
