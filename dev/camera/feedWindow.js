// The part of the feed that the camera sees: `zoom` times enlarged around `x` and `y`, which are
// fractions of the feed's width and height.

const WHOLE = {x: 0.5, y: 0.5, zoom: 1};
/** Someone taking photos aims somewhere else after each one. */
const AIMS = [
  WHOLE,
  {x: 0.2, y: 0.42, zoom: 2.6},
  {x: 0.8, y: 0.55, zoom: 2.6},
  {x: 0.5, y: 0.52, zoom: 4},
  {x: 0.72, y: 0.33, zoom: 1.9},
  {x: 0.28, y: 0.64, zoom: 2},
  {x: 0.86, y: 0.42, zoom: 3.8},
  {x: 0.36, y: 0.36, zoom: 1.5},
  {x: 0.6, y: 0.6, zoom: 3.2},
];

let aims = 0;
let mount = null;

export function aimElsewhere() {
  aims++;
}

/** Lets a mount steer: `readWindow(size)` gives {x, y, zoom} for each frame. Returns the way to let go. */
export function steerFeed(readWindow) {
  mount = readWindow;
  return () => {
    mount = null;
  };
}

export function applyFeedWindow(ctx, {handheld}) {
  const {x, y, zoom} = mount?.(ctx.canvas) ?? (handheld ? AIMS[aims % AIMS.length] : WHOLE);
  const offset = (centre, side) => -side * Math.min(zoom - 1, Math.max(0, centre * zoom - 0.5));
  ctx.setTransform(zoom, 0, 0, zoom, offset(x, ctx.canvas.width), offset(y, ctx.canvas.height));
}
