import {centre, clamp, contains} from '../../geometry.js';
import {median} from '../numbers.js';
import {findCrossings} from './crossings.js';
import {findLamps} from './lamps.js';
import {mosaicOf} from './mosaic.js';
import {findRidges} from './ridges.js';
import {findStrokes, strokeLength} from './strokes.js';

const ALONG = {widths: [2, 4, 8, 16, 32, 64], minLength: 8, maxSlope: 7};
const ACROSS = {widths: [2, 4, 8, 16], pitch: 6, minLength: 48, maxSlope: 0.12};

const ROWS_WITHOUT_VEHICLES = {road: 0.3, sky: 0.6};

/** Brightness less some blue, in which yellow paint stands out as white does, even in shade. */
function paintLevels({data, width, height}, top) {
  const levels = new Uint8ClampedArray(width * height);
  for (let index = top * width; index < levels.length; index++) {
    levels[index] = (3 * (data[4 * index] + data[4 * index + 1]) - 2 * data[4 * index + 2]) >> 2;
  }
  return {levels, width, height, top};
}

function scanRows({levels, width, height, top}, isClear) {
  return Array.from({length: height}, (_, y) =>
    y < top
      ? []
      : findRidges(levels.subarray(y * width, (y + 1) * width), y, ALONG.widths).filter(ridge =>
          isClear({x: ridge.centre, y}),
        ),
  );
}

function scanColumns({levels, width, height, top}, isClear) {
  const column = new Uint8ClampedArray(height - top);
  return Array.from({length: Math.ceil(width / ACROSS.pitch)}, (_, step) => {
    const x = step * ACROSS.pitch;
    for (let y = top; y < height; y++) column[y - top] = levels[y * width + x];
    return findRidges(column, x, ACROSS.widths)
      .map(ridge => ({...ridge, centre: ridge.centre + top}))
      .filter(ridge => isClear({x, y: ridge.centre}));
  });
}

/** The road is below the roofs of most vehicles, and signals are above their wheels. */
function rowsOfInterest(vehicles, {height}) {
  const typical = (rowOf, share) =>
    Math.round(clamp(median(vehicles.map(({box}) => rowOf(box))) ?? share * height, 0, height));
  return {
    roadTop: typical(box => box.y, ROWS_WITHOUT_VEHICLES.road),
    skyBottom: typical(box => box.y + box.h, ROWS_WITHOUT_VEHICLES.sky),
  };
}

/**
 * What one RGBA frame shows outside the boxes of `vehicles`: `strokes` of paint along the road,
 * `bars` across it, zebra `crossings` and coloured `lamps`. All are candidates, in plain data.
 */
export function observeFrame(image, vehicles) {
  const isClear = point => !vehicles.some(({box}) => contains(box, point));
  const strokesIn = (scans, {pitch = 1, minLength, maxSlope}) =>
    findStrokes(scans, pitch).filter(
      stroke => strokeLength(stroke) >= minLength && Math.abs(stroke.slope) <= maxSlope,
    );
  const {roadTop, skyBottom} = rowsOfInterest(vehicles, image);
  const road = paintLevels(image, roadTop);
  const rows = scanRows(road, isClear);
  return {
    vehicles,
    mosaic: mosaicOf(image),
    strokes: strokesIn(rows, ALONG),
    bars: strokesIn(scanColumns(road, isClear), ACROSS),
    crossings: findCrossings(rows),
    lamps: findLamps(image, skyBottom).filter(({box}) => isClear(centre(box))),
  };
}
