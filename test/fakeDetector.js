import {EngineError} from '@kerbsight/engine/errors.js';

const FAKE_PLATE = '浙A12345';
const FAKE_SIZE = {width: 1280, height: 720};

const FOUND = {
  vehicles: {id: 'vehicle-1', kind: 'vehicle', box: {x: 480, y: 300, w: 320, h: 260}},
  persons: {id: 'person-1', kind: 'person', box: {x: 960, y: 220, w: 140, h: 400}},
  faces: {id: 'face-1', kind: 'face', box: {x: 1000, y: 230, w: 60, h: 72}},
  plates: {
    id: 'plate-1',
    kind: 'plate',
    box: {x: 590, y: 470, w: 100, h: 32},
    text: FAKE_PLATE,
    confidence: 0.98,
    colour: 'blue',
    bestSec: 0,
    vehicleId: 'vehicle-1',
  },
};

/**
 * A `Detector` that reads no file and returns fixed boxes.
 * @param failWith an engine error code with which every job fails
 */
export function createFakeDetector({durationSec = 10, failWith} = {}) {
  async function job(result, {signal, onProgress} = {}) {
    await onProgress?.(0.5);
    if (signal?.aborted) throw new EngineError('cancelled');
    if (failWith) throw new EngineError(failWith);
    onProgress?.(1);
    return result;
  }
  const samplesOf = (box, secs) => secs.map(sec => ({sec, box: {...box}}));
  const tracksOf = (find, secs) =>
    [...new Set(find)].map(name => {
      const {box, ...track} = FOUND[name];
      return {...track, samples: samplesOf(box, secs)};
    });

  return {
    warm: (_find, options) => job(undefined, options),
    scanPhoto: (_uri, {find}, options) =>
      job({...FAKE_SIZE, durationSec: 0, tracks: tracksOf(find, [0])}, options),
    scanVideo(_uri, {find, fromSec = 0, toSec = durationSec}, options) {
      const wanted = find.includes('plates') ? [...find, 'vehicles'] : find;
      return job({...FAKE_SIZE, durationSec, tracks: tracksOf(wanted, [fromSec, toSec])}, options);
    },
    followBox: (_uri, {box, fromSec = 0, toSec = durationSec}, options) =>
      job(samplesOf(box, [fromSec, toSec]), options),
    watchRoad(_uri, _params, options) {
      const {id, box} = FOUND.vehicles;
      return job(
        {...FAKE_SIZE, lead: {id, box, height: box.h, isLikely: true, isOnCourse: true}},
        options,
      );
    },
    findTargets: (_uri, {kind}, options) =>
      job({...FAKE_SIZE, boxes: [FOUND[`${kind}s`].box]}, options),
  };
}
