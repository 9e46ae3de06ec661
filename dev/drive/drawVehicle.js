import {NEAR} from './lens.js';
import {box, face, gradient, mirrored, oval, patch, shade, shape, standing} from './paint.js';
import {CAR_SIZE} from './world.js';

// A car of CAR_SIZE from the side, as [half width, height, distance from the rear bumper].
const FLANK = '.88 .26 0,.9 .7 0,.84 1 0,.86 .98 3.1,.84 .8 4.1,.8 .6 4.3,.84 .24 4.25';
const CABIN = '.84 1 0,.6 1.4 0,.62 1.46 1,.62 1.44 2.3,.86 .98 3.1';
const WINDOWS = [
  '.83 1.03 .45,.66 1.36 .6,.66 1.38 1.5,.84 1.01 1.5',
  '.84 1.01 1.65,.66 1.38 1.65,.66 1.36 2.25,.85 1 2.9',
];
const AXLES = [3.45, 0.75];
const WHEEL_RADIUS = 0.33;
const BLINKS_PER_SEC = 1.5;

function drawFlank(ctx, lens, {x, z, colour, stretch}, side) {
  const place = ([across, up, along]) => [
    x + side * across * stretch.x,
    up * stretch.y,
    z + along * stretch.z,
  ];
  const panel = (fill, points) =>
    face(
      ctx,
      lens,
      fill,
      points.split(',').map(point => place(point.split(' ').map(Number))),
    );
  const disc = (fill, along, radius) =>
    face(
      ctx,
      lens,
      fill,
      Array.from({length: 16}, (_, i) =>
        place([
          0.9,
          WHEEL_RADIUS + radius * Math.sin((i * Math.PI) / 8),
          along + radius * Math.cos((i * Math.PI) / 8),
        ]),
      ),
    );
  const [top, bottom] = [1, 0.2].map(y => lens.project(x, y, z + 1).y);
  panel(shade(colour, -0.08), CABIN);
  panel(
    gradient(ctx, top, bottom, [shade(colour, 0.1), shade(colour, -0.25), shade(colour, -0.55)]),
    FLANK,
  );
  WINDOWS.forEach(points => panel('#1b2632', points));
  for (const axle of AXLES) {
    disc('#0d0e10', axle, WHEEL_RADIUS);
    disc('#8d949c', axle, 0.21);
    disc('#33373c', axle, 0.09);
  }
}

function drawPlate(ctx, plate) {
  box(ctx, '#15171a', [-0.315, 0.585, 0.63, 0.17], 0.018);
  box(ctx, '#f4f4ee', [-0.3, 0.597, 0.6, 0.146], 0.012);
  // Fonts are not drawn smoothly at a fraction of a pixel, so the text is set in millimetres.
  ctx.scale(0.001, -0.001);
  ctx.font = 'bold 122px "Liberation Sans", Arial, sans-serif';
  ctx.textAlign = 'center';
  ctx.textRendering = 'geometricPrecision';
  ctx.fillStyle = '#101216';
  ctx.fillText(plate, 0, -627, 540);
}

function drawRear(ctx, {colour, plate, braking, indicator}, sec) {
  const blinking = (sec * BLINKS_PER_SEC) % 1 < 0.5 && {left: -1, right: 1}[indicator];
  const paint = (from, to, lights) =>
    gradient(
      ctx,
      from,
      to,
      lights.map(light => shade(colour, light)),
    );
  box(ctx, '#0a0b0d', [-0.7, 0.14, 1.4, 0.2]);
  mirrored(ctx, () => box(ctx, '#111214', [0.62, 0, 0.26, 0.5], 0.06));
  shape(
    ctx,
    paint(1.46, 1, [0.35, 0, -0.1]),
    'M-.85 .98L-.64 1.38Q-.6 1.45-.45 1.455Q0 1.48 .45 1.455Q.6 1.45 .64 1.38L.85 .98Z',
  );
  shape(
    ctx,
    gradient(ctx, 1.39, 1.04, ['#5c748c', '#22303f', '#121a23']),
    'M-.71 1.07L-.57 1.35Q-.55 1.385-.48 1.385H.48Q.55 1.385 .57 1.35L.71 1.07Q0 1.01-.71 1.07Z',
  );
  mirrored(ctx, () => box(ctx, '#0b101699', [0.2, 1.07, 0.24, 0.17], 0.06));
  box(ctx, braking ? '#ff4036' : '#5c1216', [-0.16, 1.395, 0.32, 0.025], 0.01);
  shape(
    ctx,
    paint(1.02, 0.26, [0.35, 0, -0.18, -0.05, -0.45]),
    'M-.8 .26Q-.9 .27-.9 .42V.74Q-.9 .93-.83 1.01Q0 1 .83 1.01Q.9 .93 .9 .74V.42Q.9 .27 .8 .26Z',
  );
  shape(ctx, '#00000030', 'M-.5 .8L-.42 .57H.42L.5 .8Z');
  box(ctx, '#00000070', [-0.89, 0.54, 1.78, 0.012]);
  box(ctx, '#ffffff38', [-0.86, 0.505, 1.72, 0.03], 0.015);
  shape(ctx, '#191b1f', 'M-.8 .23L-.7 .37H.7L.8 .23Z');
  oval(ctx, '#c9ced4', 0, 0.89, 0.055, 0.038);
  oval(ctx, '#8d949c', -0.55, 0.26, 0.06, 0.038);
  oval(ctx, '#050506', -0.55, 0.26, 0.045, 0.026);
  mirrored(ctx, side => {
    shape(ctx, braking ? '#f5251f' : '#6d0d14', 'M.42 .92L.86 .95Q.9 .86 .895 .77L.52 .8Z');
    shape(ctx, braking ? '#ff9a86' : '#d42a2c', 'M.5 .895L.84 .915L.86 .865L.54 .86Z');
    box(ctx, blinking === side ? '#ffb319' : '#c9b4ae', [0.68, 0.8, 0.19, 0.035], 0.015);
    if (blinking === side) oval(ctx, '#ffb31966', 0.78, 0.82, 0.15, 0.09);
    box(ctx, '#8f161b', [0.64, 0.41, 0.18, 0.035], 0.015);
  });
  if (plate) drawPlate(ctx, plate);
}

/** A hatchback from behind, with the flank that faces the camera. */
export function drawVehicle(ctx, lens, vehicle, sec) {
  const {x, z, colour, width, height, length} = {...CAR_SIZE, ...vehicle};
  const stretch = {
    x: width / CAR_SIZE.width,
    y: height / CAR_SIZE.height,
    z: length / CAR_SIZE.length,
  };
  const upright = (along, draw) =>
    z + along > lens.z + NEAR &&
    standing(ctx, lens, {x, z: z + along}, () => {
      ctx.scale(stretch.x, stretch.y);
      draw();
    });

  for (const spread of [0.2, 0.1, 0]) {
    const half = width / 2 + spread / 2;
    patch(ctx, lens, '#05070a60', [x - half, x + half], [z - 0.1 - spread, z + length]);
  }
  upright(2.75 * stretch.z, () =>
    mirrored(ctx, () => box(ctx, shade(colour, -0.45), [0.85, 1, 0.22, 0.13], 0.05)),
  );
  if (Math.abs(lens.x - x) > width / 3) {
    drawFlank(ctx, lens, {x, z, colour, stretch}, Math.sign(lens.x - x));
  }
  upright(0, () => drawRear(ctx, vehicle, sec));
}
