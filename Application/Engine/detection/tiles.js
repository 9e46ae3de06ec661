/** The fewest equal spans of at most `longest` that cover a length and share `shared` with the next. */
function spans(length, longest, shared) {
  const count = Math.max(1, Math.ceil((length - shared) / (longest - shared)));
  const span = (length - shared) / count + shared;
  return Array.from({length: count}, (_, index) => [index * (span - shared), span]);
}

/**
 * Cuts one pass over a picture into {region, scale} tiles, which bounds a worker's memory and lets
 * workers share the pass. `side` and `overlap` are in model pixels.
 */
export function tilesOf({width, height}, scale, {side, overlap}) {
  const along = length => spans(length, side / scale, overlap / scale);
  return along(height).flatMap(([y, h]) =>
    along(width).map(([x, w]) => ({region: {x, y, w, h}, scale})),
  );
}

/** Whether a box runs into an edge of its tile that is not the picture's. A neighbour sees it whole. */
export function isCutOff(box, {region, scale}, {width, height}) {
  const slack = 2 / scale;
  const isCut = (start, length, tileStart, tileLength, limit) =>
    (tileStart > slack && start < tileStart + slack) ||
    (tileStart + tileLength < limit - slack && start + length > tileStart + tileLength - slack);
  return (
    isCut(box.x, box.w, region.x, region.w, width) ||
    isCut(box.y, box.h, region.y, region.h, height)
  );
}

/** Scales from `coarsest` to `finest`, each at most `step` times the one before. */
export function pyramid(coarsest, finest, step) {
  const steps = Math.ceil(Math.log(finest / coarsest) / Math.log(step) - 0.2);
  if (steps <= 0) return [coarsest];
  return Array.from(
    {length: steps + 1},
    (_, level) => coarsest * (finest / coarsest) ** (level / steps),
  );
}
