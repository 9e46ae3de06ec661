import pMap from 'p-map';
import {clipTo, wholePicture} from '../geometry.js';
import {poolSize} from '../models/pool.js';
import {scaleFor} from './crop.js';
import {findObjects} from './findObjects.js';
import {mergeOverlapping} from './merge.js';
import {photoFaces} from './photoFaces.js';
import {photoPlates} from './photoPlates.js';
import {isCutOff, pyramid, tilesOf} from './tiles.js';

// Doubtful vehicles and persons still show where to look for plates and faces.
const HINT_SCORE = 0.25;
const REPORT_SCORE = 0.35;
// How often each finder calls `each`, for progress.
const ROUNDS = {plates: 6, faces: 2};

/** A car with a legible plate is about 140 px wide, so a third of the picture's size shows it. */
async function photoObjects(source, each) {
  const scaleAt = size => scaleFor(wholePicture(source), size);
  const finest = Math.max(Math.min(0.65, scaleAt(832)), Math.min(1 / 3, scaleAt(2048)));
  const tiles = pyramid(scaleAt(320), finest, 2.6).flatMap(scale =>
    tilesOf(source, scale, {side: 832, overlap: 96}),
  );
  const found = await each(tiles, async tile => {
    const objects = await findObjects(source, {...tile, minScore: HINT_SCORE});
    return objects.filter(({box}) => !isCutOff(box, tile, source));
  });
  return mergeOverlapping(found, 0.5);
}

/**
 * Everything of the kinds in `find` (plates, faces, vehicles, persons, trafficLights) in a whole
 * photo. The source must stay as it is until this settles.
 */
export async function detect(source, {find, signal, onProgress}) {
  const rounds = find.reduce((count, kind) => count + (ROUNDS[kind] ?? 0), 1);
  let done = 0;
  // One round of work. Tiles are cut only as workers free up, so a large photo is never copied whole.
  async function each(items, step) {
    if (items.length === 0) done++;
    const run = async item => {
      const result = await step(item);
      done += 1 / items.length;
      onProgress?.(done / rounds);
      return result;
    };
    return (await pMap(items, run, {concurrency: 2 * poolSize(), signal})).flat();
  }

  // The other finders start at once, with the work that needs no objects.
  const objects = photoObjects(source, each);
  const ofKind = async (kind, minScore) =>
    (await objects).filter(one => one.kind === kind && one.score >= minScore);
  const finders = {
    plates: () => photoPlates(source, ofKind('vehicle', HINT_SCORE), each),
    faces: () => photoFaces(source, ofKind('person', HINT_SCORE), each),
    vehicles: () => ofKind('vehicle', REPORT_SCORE),
    persons: () => ofKind('person', REPORT_SCORE),
    trafficLights: () => ofKind('trafficLight', REPORT_SCORE),
  };
  const [, ...found] = await Promise.all([objects, ...find.map(kind => finders[kind]())]);
  return found.flat().map(detection => ({...detection, box: clipTo(detection.box, source)}));
}
