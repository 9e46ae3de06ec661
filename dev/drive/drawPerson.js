import {box, mirrored, oval, shade, shape, standing} from './paint.js';

const SKIN = '#d9a582';
const HAIR = '#2e2019';
const STEPS_PER_SEC = 1.8;

function limb(ctx, colour, width, points) {
  ctx.beginPath();
  points.forEach(point => ctx.lineTo(...point));
  Object.assign(ctx, {strokeStyle: colour, lineWidth: width, lineCap: 'round', lineJoin: 'round'});
  ctx.stroke();
}

function drawHead(ctx) {
  box(ctx, shade(SKIN, -0.15), [-0.045, 1.44, 0.09, 0.1]);
  oval(ctx, HAIR, 0, 1.66, 0.1, 0.11);
  oval(ctx, SKIN, 0, 1.61, 0.085, 0.105);
  shape(ctx, HAIR, 'M-.09 1.65Q-.02 1.72 .09 1.66Q.06 1.76 0 1.75Q-.08 1.75-.09 1.65Z');
  mirrored(ctx, () => {
    oval(ctx, '#f1ece6', 0.035, 1.627, 0.017, 0.008);
    oval(ctx, HAIR, 0.035, 1.627, 0.009);
    box(ctx, HAIR, [0.016, 1.645, 0.04, 0.007]);
  });
  oval(ctx, shade(SKIN, -0.2), 0, 1.589, 0.015, 0.008);
  oval(ctx, '#9c4f48', 0, 1.556, 0.027, 0.008);
}

/** Someone who walks, facing the camera. */
export function drawPerson(ctx, lens, {x, z, colour = '#d9822b', walking = true}, sec) {
  const stride = walking ? Math.sin(Math.PI * STEPS_PER_SEC * sec) : 0;
  standing(ctx, lens, {x, z}, () => {
    oval(ctx, '#00000040', 0, 0.02, 0.34, 0.05);
    mirrored(ctx, side => {
      const lift = 0.1 * Math.max(0, side * stride);
      const handY = 0.86 - 0.04 * side * stride;
      limb(ctx, shade('#2f4160', -2 * lift), 0.15, [
        [0.09, 0.9],
        [0.11, 0.5 + lift],
        [0.12, 0.14 + lift],
      ]);
      oval(ctx, '#17181b', 0.13, 0.05 + lift, 0.08, 0.05);
      oval(ctx, SKIN, 0.28, handY - 0.06, 0.04, 0.06);
      limb(ctx, shade(colour, -0.18), 0.1, [
        [0.19, 1.39],
        [0.27, 1.12],
        [0.28, handY + 0.03],
      ]);
    });
    shape(ctx, colour, 'M-.19 .84L-.21 1.4Q-.15 1.47 0 1.47Q.15 1.47 .21 1.4L.19 .84Z');
    shape(ctx, '#e9e6df', 'M-.06 1.47L-.03 .86H.03L.06 1.47Z');
    drawHead(ctx);
  });
}
