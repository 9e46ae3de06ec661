import fc from 'fast-check';

/** A function that gives a repeatable series of numbers from −1 to 1. */
export function seededNoise(seed) {
  const values = fc.sample(fc.noBias(fc.integer({min: -1000, max: 1000})), {seed, numRuns: 2003});
  let taken = 0;
  return () => values[taken++ % values.length] / 1000;
}
