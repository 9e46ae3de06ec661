import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {grow, overlap} from '../geometry.js';
import {createFollower} from '../tracking/follower.js';
import {greyOfRgba, greySize, shrinkPlane} from '../tracking/greyFrame.js';
import {createSampler, isCut} from '../tracking/sampling.js';
import {film, sceneFrame} from './support/greyScene.js';

const START = {x: 280, y: 150, w: 70, h: 60};

function follow(frames, boxOf) {
  const follower = createFollower(frames[0], boxOf(frames[0].sec));
  return frames.slice(1).map(frame => follower.step(frame));
}

const worstFit = (path, boxOf) => Math.min(...path.map(({sec, box}) => overlap(box, boxOf(sec))));

test('an object is followed as it moves and nears, forwards and backwards', () => {
  const speed = fc.integer({min: -120, max: 120});
  fc.assert(
    fc.property(speed, speed, fc.integer({min: 60, max: 180}), (across, down, percent) => {
      const boxOf = sec =>
        grow(
          {...START, x: START.x + 2 * across * sec, y: START.y + down * sec},
          (percent / 100) ** sec,
        );
      const frames = film(1, 15, sec => ({objects: [{box: boxOf(sec), seed: 5}]}));
      assert.ok(worstFit(follow(frames, boxOf), boxOf) > 0.8);
      assert.ok(worstFit(follow(frames.toReversed(), boxOf), boxOf) > 0.8);
    }),
    {seed: 3, numRuns: 6},
  );
});

test('a small object is kept through jolts larger than itself, and a change of light', () => {
  const panOf = sec => ({x: 30 * Math.sin(70 * sec), y: 20 * Math.sin(45 * sec)});
  const boxOf = sec => ({x: 300 + panOf(sec).x, y: 170 + panOf(sec).y, w: 36, h: 30});
  const frames = film(1, 30, sec => ({
    objects: [{box: boxOf(sec), seed: 5}],
    pan: panOf(sec),
    light: 1 - 0.6 * sec,
  }));
  assert.ok(worstFit(follow(frames, boxOf), boxOf) > 0.7);
});

test('a hidden object is reported as a guess, and picked up again', () => {
  const boxOf = sec => ({...START, x: START.x + 90 * sec});
  const isHidden = sec => sec > 0.3 && sec < 0.55;
  const wiper = {box: {x: 100, y: 0, w: 500, h: 360}, seed: 9};
  const frames = film(1, 20, sec => ({
    objects: isHidden(sec) ? [wiper] : [{box: boxOf(sec), seed: 5}],
  }));
  const path = follow(frames, boxOf);
  assert.deepEqual(
    path.map(({held}) => held),
    path.map(({sec}) => !isHidden(sec)),
  );
  assert.ok(
    worstFit(
      path.filter(({held}) => held),
      boxOf,
    ) > 0.8,
  );
});

test('a cut is told from a fast pan and from a fade', () => {
  const first = sceneFrame(0, {});
  assert.equal(isCut(first, sceneFrame(0.1, {ground: 20})), true);
  assert.equal(isCut(first, sceneFrame(0.1, {pan: {x: 70, y: 0}})), false);
  assert.equal(isCut(first, sceneFrame(0.1, {light: 0.5})), false);
});

test('a run of black frames is one shot', () => {
  assert.equal(isCut(sceneFrame(0, {light: 0}), sceneFrame(0.1, {light: 0})), false);
});

test('surveys come more often the more the picture changes', () => {
  const surveys = sceneAt => {
    const roleOf = createSampler();
    const roles = film(3, 10, sceneAt).map((frame, n) => roleOf(frame, {isEndOfShot: n === 0}));
    return roles.filter(role => role === 'survey').length;
  };
  const still = surveys(() => ({}));
  const walker = surveys(sec => ({objects: [{box: {x: 40 * sec, y: 99, w: 16, h: 16}, seed: 5}]}));
  const swing = surveys(sec => ({pan: {x: 500 * sec, y: 0}}));
  assert.deepEqual([still, walker, swing], [3, 8, 16]);
});

test('something that shows for a fifth of a second between routine surveys is surveyed', () => {
  const isShown = sec => sec > 0.9 && sec < 1.1;
  const frames = film(2, 30, sec => ({
    pan: {x: 20 * sec, y: 0},
    objects: isShown(sec) ? [{box: grow(START, 1.5), seed: 5}] : [],
  }));
  const roleOf = createSampler();
  const surveyed = frames.filter((frame, n) => roleOf(frame, {isEndOfShot: n === 0}) === 'survey');
  assert.ok(surveyed.some(({sec}) => isShown(sec)));
});

test('a luma plane and RGBA shrink to the same grey', () => {
  const size = {width: 1280, height: 720};
  const stride = 1300;
  const data = Uint8Array.from({length: 7 + stride * 720}, (_, at) =>
    (at - 7) % stride < 640 ? 40 : 200,
  );
  const {width, height} = greySize(size);
  const rgba = Uint8Array.from({length: 4 * width * height}, (_, at) =>
    (at >> 2) % width < width / 2 ? 40 : 200,
  );
  assert.deepEqual(
    shrinkPlane({data, offset: 7, stride}, size),
    greyOfRgba({data: rgba, width, height}),
  );
});
