// Paint is lighter than the road on both sides of it. A shadow's edge or a kerb is on one only.

// Lower finds worn paint, and also tyre tracks and the grain of the road.
const CONTRAST = {share: 0.16, least: 11, ample: 22};

// Running totals of the profile at hand; kept, since a frame has hundreds of profiles.
let sums = new Int32Array(0);

function addPeaks(peaks, totals, length, width) {
  const gap = width >> 1;
  const side = Math.max(3, gap);
  const step = width > 4 ? width >> 2 : gap;
  const least = CONTRAST.least * width * side;
  const last = length - width - gap - side;
  let peak = null;
  for (let from = gap + side; from <= last; from += step) {
    const to = from + width;
    const inside = totals[to] - totals[from];
    const before = totals[from - gap] - totals[from - gap - side];
    // Nearly all of a road fails here, in whole numbers and on one side alone.
    if (inside * side - before * width < least) {
      peak = null;
      continue;
    }
    const road = Math.max(before, totals[to + gap + side] - totals[to + gap]) / side;
    const contrast = inside / width - road;
    if (contrast < Math.max(CONTRAST.least, Math.min(CONTRAST.ample, CONTRAST.share * road))) {
      peak = null;
    } else if (!peak) {
      peak = {from, to, road, contrast};
      peaks.push(peak);
    } else if (contrast > peak.contrast) {
      peak.from = from;
      peak.to = to;
      peak.road = road;
      peak.contrast = contrast;
    }
  }
}

function overlapsAny(ridges, {from, to}) {
  for (const {centre, width} of ridges) {
    if (Math.abs(2 * centre - from - to) < width + to - from) return true;
  }
  return false;
}

/**
 * The light bands along one row or column of brightness, as `{at, centre, width, contrast}` in
 * order. Each of `widths` finds bands up to twice as wide; `at` names the row or column.
 */
export function findRidges(profile, at, widths) {
  const {length} = profile;
  if (sums.length <= length) sums = new Int32Array(length + 1);
  const totals = sums;
  for (let index = 0, total = 0; index < length; index++) {
    total += profile[index];
    totals[index + 1] = total;
  }

  const peaks = [];
  for (const width of widths) addPeaks(peaks, totals, length, width);
  const ridges = [];
  for (const peak of peaks.sort((a, b) => b.contrast - a.contrast)) {
    if (overlapsAny(ridges, peak)) continue;
    let {from, to} = peak;
    const reach = to - from;
    const halfway = peak.road + peak.contrast / 2;
    while (from > peak.from - reach && profile[from - 1] > halfway) from--;
    while (to < peak.to + reach && profile[to] > halfway) to++;
    ridges.push({at, centre: (from + to) / 2, width: to - from, contrast: peak.contrast});
  }
  return ridges.sort((a, b) => a.centre - b.centre);
}
