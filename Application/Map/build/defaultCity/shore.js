// The source holds no sea polygon. The shore is there as unnamed ways that run from west to east.

const SHORE_TAGS = /^(@|source|boundary|admin_level|note|created)/;
const EDGE_DEGREES = 1e-5;

export const mayBeShore = tags => Object.keys(tags).every(key => SHORE_TAGS.test(key));

const gap = (a, b) => Math.hypot(a[0] - b[0], a[1] - b[1]);

function followShore(lines, box) {
  const left = new Set(lines);
  const entries = lines.map(([start]) => start).filter(([lng]) => lng < box.west + EDGE_DEGREES);
  const shore = [entries.reduce((a, b) => (b[1] < a[1] ? b : a))];
  while (shore.at(-1)[0] < box.east - EDGE_DEGREES) {
    const end = shore.at(-1);
    const next = [...left].reduce((a, b) => (gap(b[0], end) < gap(a[0], end) ? b : a));
    left.delete(next);
    shore.push(...next);
  }
  return shore;
}

const polygon = (kind, ring) => ({
  type: 'Feature',
  properties: {kind, min_zoom: 0},
  geometry: {type: 'Polygon', coordinates: [[...ring, ring[0]]]},
});

/** Parts `box` along the shore: land to its north and sea to its south. */
export function landAndSea(lines, box) {
  const shore = followShore(lines, box);
  const closedAt = lat => [...shore, [box.east, lat], [box.west, lat]];
  return {land: polygon('earth', closedAt(box.north)), sea: polygon('ocean', closedAt(box.south))};
}
