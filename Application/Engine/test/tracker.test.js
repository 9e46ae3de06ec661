import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {area, clipTo, grow, overlap, shareInside, wholePicture} from '../geometry.js';
import {widenWhereUnsure} from '../tracking/path.js';
import {samplesOf} from '../tracking/samples.js';
import {boxAt, maskBoxAt} from '../tracking/trackBoxes.js';
import {createTracker} from '../tracking/tracker.js';
import {film, SIZE} from './support/greyScene.js';

const RULES = {
  regionOf: box => grow(box, 1.2),
  minWidth: 7,
  lostSec: 0.5,
  patience: () => 4,
  coverBoth: true,
};

/** Runs a tracker whose detector, `detect(sec)` → boxes, sees every sixth frame. */
function track(frames, detect) {
  const tracks = [];
  const tracker = createTracker(RULES, ended =>
    tracks.push({kind: 'face', samples: samplesOf(widenWhereUnsure(ended))}),
  );
  frames.forEach((frame, index) => {
    tracker.advance(frame);
    if (index % 6 === 0) tracker.observe(detect(frame.sec).map(box => ({box, score: 1})));
  });
  tracker.endAll();
  return tracks;
}

/** The times at which some of the object shows outside every mask. */
const leaks = (tracks, frames, boxOf) =>
  frames
    .map(({sec}) => sec)
    .filter(sec => {
      const shown = clipTo(boxOf(sec), SIZE);
      const masks = tracks.flatMap(one => maskBoxAt(one, sec, SIZE) ?? []);
      return area(shown) > 0 && !masks.some(mask => shareInside(shown, mask) > 0.97);
    });

test('one sighting masks an object from the edge where it enters to the edge where it leaves', () => {
  const boxOf = sec => ({x: -90 + 400 * sec, y: 150 + 40 * Math.sin(5 * sec), w: 60, h: 60});
  const frames = film(2, 24, sec => ({objects: [{box: boxOf(sec), seed: 5}]}));
  const tracks = track(frames, sec => (sec === 1 ? [boxOf(sec)] : []));
  assert.equal(tracks.length, 1);
  assert.deepEqual(leaks(tracks, frames, boxOf), []);
});

test('a mask follows a bounce that the sampled frames do not show', () => {
  const boxOf = sec => ({x: 300, y: 150 + 45 * Math.sin(8 * Math.PI * sec), w: 50, h: 50});
  const frames = film(1, 24, sec => ({objects: [{box: boxOf(sec), seed: 5}]}));
  assert.deepEqual(
    leaks(
      track(frames, sec => [boxOf(sec)]),
      frames,
      boxOf,
    ),
    [],
  );
});

test('an object that passes behind a post is masked on both sides of it', () => {
  const boxOf = sec => ({x: 120 + 180 * sec, y: 150, w: 50, h: 50});
  const post = {box: {x: 290, y: 0, w: 60, h: 360}, seed: 9};
  const frames = film(2, 24, sec => ({objects: [{box: boxOf(sec), seed: 5}, post]}));
  const tracks = track(frames, sec => (overlap(boxOf(sec), post.box) ? [] : [boxOf(sec)]));
  const showing = frames.filter(({sec}) => shareInside(boxOf(sec), post.box) < 0.6);
  assert.deepEqual(leaks(tracks, showing, boxOf), []);
});

test('two objects that pass each other keep their own tracks', () => {
  const paths = [
    sec => ({x: 100 + 200 * sec, y: 130, w: 60, h: 60}),
    sec => ({x: 480 - 200 * sec, y: 170, w: 60, h: 60}),
  ];
  const frames = film(2, 24, sec => ({
    objects: paths.map((boxOf, index) => ({box: boxOf(sec), seed: 5 + 4 * index})),
  }));
  const tracks = track(frames, sec => paths.map(boxOf => boxOf(sec)));
  assert.equal(tracks.length, 2);
  paths.forEach((boxOf, index) => assert.deepEqual(leaks([tracks[index]], frames, boxOf), []));
});

test('a detection of half an object does not uncover the other half', () => {
  const box = {x: 260, y: 150, w: 120, h: 50};
  const frames = film(2, 12, () => ({objects: [{box, seed: 5}]}));
  const tracks = track(frames, sec => [sec === 1 || sec === 1.5 ? {...box, w: 60} : box]);
  assert.deepEqual(
    leaks(tracks, frames, () => box),
    [],
  );
});

test('a mask ends soon after its object has vanished', () => {
  const box = {x: 300, y: 150, w: 50, h: 50};
  const frames = film(4, 12, sec => ({objects: sec <= 1 ? [{box, seed: 5}] : []}));
  const [only] = track(frames, sec => (sec <= 1 ? [box] : []));
  assert.ok(boxAt(only, 1.2));
  assert.equal(boxAt(only, 2.2), null);
});

test('a cut ends a mask in half a second, unless its object is still there', () => {
  const [goes, stays] = [100, 400].map((x, n) => ({
    box: {x, y: 150, w: 80, h: 80},
    seed: 5 + 4 * n,
  }));
  const frames = film(2, 12, sec => ({objects: sec < 1 ? [goes, stays] : [stays]}));
  frames[12].startsShot = true;
  const tracks = track(frames, sec => (sec === 0 ? [goes.box, stays.box] : []));
  assert.deepEqual(
    tracks.map(({samples}) => samples.at(-1).sec),
    [1.5, 2],
  );
});

test('a mask lasts through a wiper stroke that looks like two cuts', () => {
  const box = {x: 300, y: 150, w: 60, h: 60};
  const frames = film(2, 12, sec => (sec === 1 ? {ground: 20} : {objects: [{box, seed: 5}]}));
  [12, 13].forEach(index => (frames[index].startsShot = true));
  assert.deepEqual(
    leaks(
      track(frames, sec => (sec === 0 ? [box] : [])),
      frames,
      () => box,
    ),
    [],
  );
});

test('an object that is half hidden after a wiper stroke stays masked to the last frame', () => {
  const object = {box: {x: 300, y: 150, w: 60, h: 60}, seed: 5};
  const rider = {box: {x: 325, y: 100, w: 120, h: 200}, seed: 9};
  // It seems to be moving as the stroke comes.
  const jolted = {...object, box: {...object.box, x: 315}};
  const frames = film(1.25, 12, sec => ({
    objects: sec < 1 ? [sec < 0.9 ? jolted : object] : [object, rider],
  }));
  frames[12].startsShot = true;
  const tracks = track(frames, sec => (sec === 0 ? [jolted.box] : []));
  assert.deepEqual(
    leaks(tracks, frames.slice(11), () => object.box),
    [],
  );
});

test('an object that stays in view does not keep a point for every frame', () => {
  const box = {x: 300, y: 150, w: 50, h: 50};
  const [still] = film(0, 30, () => ({objects: [{box, seed: 5}]}));
  const tracker = createTracker(RULES, () => {});
  for (let index = 0; index < 9000; index++) {
    tracker.advance({...still, sec: index / 30});
    if (index % 12 === 0) tracker.observe([{box, score: 1}]);
  }
  assert.ok(tracker.tracks()[0].path.length < 800);
});

test('thinned samples stay close to every point of the path, and a straight path needs two', () => {
  const steps = fc.array(fc.integer({min: -6, max: 6}), {minLength: 1, maxLength: 200});
  const pathOf = moves => {
    let x = 0;
    return moves.map((move, n) => ({
      sec: n / 30,
      box: {...wholePicture({width: 100, height: 40}), x: (x += move)},
    }));
  };
  fc.assert(
    fc.property(steps, moves => {
      const samples = samplesOf(pathOf(moves));
      return pathOf(moves).every(({sec, box}) => Math.abs(boxAt({samples}, sec).x - box.x) < 5);
    }),
    {seed: 11},
  );
  assert.equal(samplesOf(pathOf(Array(100).fill(3))).length, 2);
});
