// Paint is lighter than the road on both sides of it. A shadow's edge or a kerb is on one only.

// Lower finds worn paint, and also tyre tracks and the grain of the road.
const CONTRAST = {share: 0.16, least: 11, ample: 22};

// Running totals of the profile at hand; kept, since a frame has hundreds of profiles.
let sums = new Int32Array(0);

function findPeaks(totals, length, width) {
  const gap = width >> 1;
  const side = Math.max(3, gap);
  const step = Math.max(1, width >> 2);
  const [perSide, perWidth] = [1 / side, 1 / width];
  const peaks = [];
  let peak = null;
  for (let from = gap + side; from + width + gap + side <= length; from += step) {
    const to = from + width;
    const before = totals[from - gap] - totals[from - gap - side];
    const after = totals[to + gap + side] - totals[to + gap];
    const road = (before > after ? before : after) * perSide;
    const contrast = (totals[to] - totals[from]) * perWidth - road;
    if (contrast < CONTRAST.least || contrast < Math.min(CONTRAST.ample, CONTRAST.share * road)) {
      peak = null;
    } else if (!peak || contrast > peak.contrast) {
      if (peak) peaks.pop();
      peak = {from, to, road, contrast};
      peaks.push(peak);
    }
  }
  return peaks;
}

/**
 * The light bands along one row or column of brightness, as `{at, centre, width, contrast}` in
 * order. Each of `widths` finds bands up to twice as wide; `at` names the row or column.
 */
export function findRidges(profile, at, widths) {
  const {length} = profile;
  if (sums.length <= length) sums = new Int32Array(length + 1);
  for (let index = 0; index < length; index++) sums[index + 1] = sums[index] + profile[index];

  const peaks = widths.flatMap(width => findPeaks(sums, length, width));
  const ridges = [];
  for (const peak of peaks.sort((a, b) => b.contrast - a.contrast)) {
    let {from, to} = peak;
    const reach = to - from;
    const overlaps = ridge => Math.abs(2 * ridge.centre - from - to) < ridge.width + reach;
    if (ridges.some(overlaps)) continue;
    const halfway = peak.road + peak.contrast / 2;
    while (from > peak.from - reach && profile[from - 1] > halfway) from--;
    while (to < peak.to + reach && profile[to] > halfway) to++;
    ridges.push({at, centre: (from + to) / 2, width: to - from, contrast: peak.contrast});
  }
  return ridges.sort((a, b) => a.centre - b.centre);
}
