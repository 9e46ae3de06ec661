export const rounded = (value, digits = 2) => Number(value.toFixed(digits));

export async function secondsOf(work) {
  const start = performance.now();
  await work();
  return rounded((performance.now() - start) / 1000, 3);
}
