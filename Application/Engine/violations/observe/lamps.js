// Small glowing patches of a signal's colours. Which of them are meant for us is settled later.
import {centre, grow, pad, union} from '../../geometry.js';
import {best, median} from '../numbers.js';
import {growPatch, valuesIn} from './patches.js';

const [RED, GREEN] = [1, 2];
const MIN_PIXELS = 4;
const MAX_SIDE = 56;
// A bright lamp is a coloured ring round a white core, which compression may break into arcs.
const JOIN_PIXELS = 2;
const BURNT_LEVEL = 228;
const MAX_CORE_PIXELS = 900;
const CORE_SHAPE = {stretch: 1.5, fill: 0.6};

/**
 * A red lamp accuses and a green one acquits, so red must pass the harder test.
 * `purity`: how far its colour stands out from the opposite one.
 * `peak`, `core`: the brightest and dimmest pixel of its middle. A sign's digits, an arrow and a
 *   pedestrian's figure all leave dark pixels there.
 * `housing`: the brightness of its darkest side. `clutter`: more of its colour nearby, as in
 *   lettering or brickwork, as a share of its own.
 */
const TESTS = {
  [RED]: {
    colour: 'red',
    purity: 115,
    peak: 215,
    core: 165,
    housing: 115,
    clutter: 0.6,
    stretch: 1.7,
    fill: 0.25,
  },
  [GREEN]: {
    colour: 'green',
    purity: 65,
    peak: 170,
    core: 0,
    housing: 150,
    clutter: 3,
    stretch: 2.2,
    fill: 0.2,
  },
};

function markOf(red, green, blue) {
  if (red - green >= 70) {
    // Amber lamps and sodium street lights have much more green than blue.
    return green < 0.62 * red && blue < 0.8 * red && green - blue < 0.3 * (red - blue) ? RED : 0;
  }
  // Signal green leans to blue, and leaves lean to yellow.
  return green - red >= 45 && green >= 100 && blue > red - 10 && blue < green + 12 ? GREEN : 0;
}

function darkestSide(image, box) {
  const side = Math.min(box.w, box.h);
  const {x, y} = centre(box);
  const [across, down] = [box.w / 2 + 0.45 * side, box.h / 2 + 0.45 * side];
  const spots = [
    {x: x - across, y},
    {x: x + across, y},
    {x, y: y - down},
    {x, y: y + down},
  ];
  return Math.min(
    ...spots.map(spot => {
      const greys = valuesIn(
        image,
        pad({...spot, w: 0, h: 0}, 0.3 * side),
        (r, g, b) => (r + 2 * g + b) / 4,
      );
      return median(greys) ?? Infinity;
    }),
  );
}

function isRound({box: {w, h}, indexes}, {stretch, fill}) {
  return (
    indexes.length >= Math.max(MIN_PIXELS, fill * w * h) &&
    Math.max(w, h) <= stretch * Math.min(w, h)
  );
}

/** A lamp too bright for the camera is a white disc, with its colour only in the glow beside it. */
function burntCore({data, width}, glow) {
  const isWhite = index => Math.min(data[4 * index], data[4 * index + 1]) >= BURNT_LEVEL;
  const seed = [2, 4, 6]
    .flatMap(reach => [-reach, reach, -reach * width, reach * width])
    .map(step => glow + step)
    .find(isWhite);
  if (seed === undefined) return null;
  const taken = new Set();
  const take = index => isWhite(index) && !taken.has(index) && taken.add(index);
  const core = growPatch(seed, take, {width, reach: 1, maxPixels: MAX_CORE_PIXELS});
  return core && isRound(core, CORE_SHAPE) ? grow(core.box, 1.3) : null;
}

function lampOf(image, patch, mark) {
  const test = TESTS[mark];
  const purityAt = index => Math.abs(image.data[4 * index] - image.data[4 * index + 1]);
  const purest = best(patch.indexes, purityAt);
  if (purityAt(purest) < test.purity || Math.max(patch.box.w, patch.box.h) > MAX_SIDE) return [];

  const glows = box => {
    const middle = valuesIn(image, pad(grow(box, 0.3), 0.5), (r, g) => Math.max(r, g));
    return (
      Math.max(...middle) >= test.peak &&
      Math.min(...middle) >= test.core &&
      darkestSide(image, box) <= test.housing
    );
  };
  const box = [isRound(patch, test) && patch.box, burntCore(image, purest)]
    .filter(Boolean)
    .find(glows);
  if (!box) return [];
  const isAlike = (r, g, b) =>
    markOf(r, g, b) === mark && Math.abs(r - g) > 0.85 * purityAt(purest);
  const countIn = region => valuesIn(image, region, isAlike).filter(Boolean).length;
  const own = countIn(patch.box);
  return countIn(union(patch.box, grow(box, 4))) - own <= test.clutter * own
    ? [{colour: test.colour, box}]
    : [];
}

/** The lamps in the first `rows` of an RGBA picture, as `{colour, box}`. */
export function findLamps(image, rows) {
  const {data, width} = image;
  const marks = new Uint8Array(width * rows);
  for (let index = 0, at = 0; index < marks.length; index++, at += 4) {
    marks[index] = markOf(data[at], data[at + 1], data[at + 2]);
  }
  const lamps = [];
  for (const mark of [RED, GREEN]) {
    const take = index => {
      const isOurs = marks[index] === mark;
      if (isOurs) marks[index] = 0;
      return isOurs;
    };
    for (let seed = marks.indexOf(mark); seed >= 0; seed = marks.indexOf(mark, seed)) {
      const patch = growPatch(seed, take, {width, reach: JOIN_PIXELS});
      lamps.push(...lampOf(image, patch, mark));
    }
  }
  return lamps;
}
