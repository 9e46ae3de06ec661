/** The jolt that counts as an impact at each sensitivity. The hardest braking gives about 1 g. */
export const IMPACT_G = {low: 3, medium: 1.8, high: 0.8};

// Gravity is what remains over some two seconds, so the phone may sit at any angle.
const GRAVITY_SMOOTHING = 0.01;
// A tap on the screen or a rattle in the holder is over within one sample.
const SAMPLES_NEEDED = 2;

/** Gives a function for the accelerometer's samples, which calls `onImpact` once for each jolt. */
export function createImpactDetector(sensitivity, onImpact) {
  let gravity = null;
  let samplesAbove = 0;
  return ({x, y, z}) => {
    gravity ??= [x, y, z];
    const jolt = [x, y, z].map((value, axis) => value - gravity[axis]);
    gravity = gravity.map((value, axis) => value + GRAVITY_SMOOTHING * jolt[axis]);
    samplesAbove = Math.hypot(...jolt) >= IMPACT_G[sensitivity] ? samplesAbove + 1 : 0;
    if (samplesAbove === SAMPLES_NEEDED) onImpact();
  };
}
