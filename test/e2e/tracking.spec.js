// The real models and the tracker on simulated drives, where each plate's true place is known.
import {plateKey} from '@kerbsight/engine/detection/plateGrammar.js';
import {area, clipTo, overlap, shareInside} from '@kerbsight/engine/geometry.js';
import {boxAt, maskBoxAt} from '@kerbsight/engine/tracking/trackBoxes.js';
import {createLens} from '../../dev/drive/lens.js';
import {SCENARIOS} from '../../dev/drive/scenarios.js';
import {CARS} from '../../dev/drive/world.js';
import {openEngine} from '../../dev/engine/driver.js';
import {driveVideo} from '../support/driveFiles.js';
import {expect, test} from '../support/engineFixture.js';
import {writePatternVideo} from '../support/patternVideo.js';

const SIZE = {width: 1280, height: 720};
const FPS = 15;
const PLATES = {find: ['plates']};

const cruise = seconds => driveVideo({scenario: 'cruise', seconds, fps: FPS, ...SIZE});

const frameTimes = (fromSec, toSec) =>
  Array.from({length: (toSec - fromSec) * FPS}, (_, frame) => fromSec + frame / FPS);

function plateBox(car, sec) {
  const {own, vehicles} = SCENARIOS.cruise.at(sec);
  const {x: across, z} = vehicles.find(({id}) => id === car.id);
  const {x, y, scale} = createLens(own, SIZE).project(across - 0.3, 0.743, z);
  return clipTo({x, y, w: 0.6 * scale, h: 0.146 * scale}, SIZE);
}

test('each near plate has one named track on its vehicle, and a snug mask on every frame', async ({
  engine,
}) => {
  const progress = [];
  const {tracks} = await engine.detector.scanVideo(await cruise(3), PLATES, {
    onProgress: share => progress.push(share),
  });

  for (const car of [CARS.red, CARS.silver]) {
    const named = tracks.filter(({text = ''}) => plateKey(text) === plateKey(car.plate));
    expect(named).toHaveLength(1);
    const vehicle = tracks.find(({id}) => id === named[0].vehicleId);
    for (const sec of frameTimes(0, 3)) {
      const [truth, mask] = [plateBox(car, sec), maskBoxAt(named[0], sec, SIZE)];
      expect(shareInside(truth, mask)).toBeGreaterThan(0.97);
      expect(area(mask) / area(truth)).toBeLessThan(6);
      expect(shareInside(truth, boxAt(vehicle, sec))).toBeGreaterThan(0.97);
    }
  }
  expect(progress.length).toBeGreaterThan(1);
  expect(progress).toEqual(progress.toSorted((a, b) => a - b));
});

test('a scan of a range keeps to it, and is the same with one worker and with three', async ({
  engine,
}) => {
  const [uri, params] = [await cruise(3), {find: ['plates', 'faces'], fromSec: 1, toSec: 2}];
  const scan = await engine.detector.scanVideo(uri, params);
  const secs = scan.tracks.flatMap(({samples}) => samples.map(({sec}) => sec));
  expect([Math.min(...secs), Math.max(...secs)]).toEqual([1, 1.933]);

  const wider = await openEngine({workers: 3});
  expect(await wider.detector.scanVideo(uri, params).finally(wider.close)).toEqual(scan);
});

test('a cancelled scan stops, and the next one runs', async ({engine}) => {
  const [uri, controller] = [await cruise(3), new AbortController()];
  const options = {signal: controller.signal, onProgress: () => controller.abort()};
  await expect(engine.detector.scanVideo(uri, PLATES, options)).rejects.toMatchObject({
    code: 'cancelled',
  });

  const {tracks} = await engine.detector.scanVideo(uri, {find: ['vehicles'], toSec: 0.5});
  expect(tracks.filter(({label}) => label === 'car').length).toBeGreaterThanOrEqual(3);
});

test('a drawn box follows its object both ways over the chosen range', async ({engine}) => {
  const drawn = {box: plateBox(CARS.silver, 8), sec: 8, fromSec: 1, toSec: 9};
  const track = {samples: await engine.detector.followBox(await cruise(10), drawn)};

  expect(overlap(drawn.box, plateBox(CARS.silver, 1))).toBeLessThan(0.5);
  for (const sec of frameTimes(1, 9)) {
    expect(overlap(boxAt(track, sec), plateBox(CARS.silver, sec))).toBeGreaterThan(0.75);
  }
  expect([boxAt(track, 0.8), boxAt(track, 9.2)]).toEqual([null, null]);
});

for (const [name, options] of Object.entries({
  turned: {rotation: 90},
  'stretched, and so read through a canvas': {pixelAspect: 2},
})) {
  test(`a video that is stored ${name} is scanned and followed`, async ({engine, codecs, file}) => {
    const uri = await writePatternVideo(codecs, file('in.mp4'), options);
    const scan = await engine.detector.scanVideo(uri, PLATES);
    expect(scan).toMatchObject({width: 320, height: 180});

    const box = {x: 30, y: 70, w: 60, h: 40};
    const samples = await engine.detector.followBox(uri, {box, sec: 0.5});
    for (const sec of [0, 29 / 30]) {
      expect(overlap(boxAt({samples}, sec), box)).toBeGreaterThan(0.85);
    }
  });
}
