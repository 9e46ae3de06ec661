/** Remembers what `compute` gives for each object, for as long as that object lives. */
export function perObject(compute) {
  const known = new WeakMap();
  return object => {
    if (!known.has(object)) known.set(object, compute(object));
    return known.get(object);
  };
}
