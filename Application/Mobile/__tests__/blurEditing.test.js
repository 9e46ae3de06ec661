import {boxAt, maskBoxAt} from '@kerbsight/engine/tracking/trackBoxes.js';
import {reviewReducer, startReview} from '../tools/blur/reviewState';
import {draggedBox, handDrawnTrack, reshapedTrack, retimedTrack} from '../tools/blur/trackEdits';

const SIZE = {width: 1280, height: 720};
const BOX = {x: 100, y: 100, w: 40, h: 20};
const nearing = {
  id: 'a',
  kind: 'plate',
  samples: [
    {sec: 0, box: BOX},
    {sec: 2, box: {x: 400, y: 300, w: 120, h: 60}},
  ],
};

describe('edits', () => {
  test('a corner moves its two sides, and cannot turn the box inside out', () => {
    expect(draggedBox(BOX, {x: 0, y: 0}, -10, -5, SIZE)).toEqual({x: 90, y: 95, w: 50, h: 25});
    expect(draggedBox(BOX, {x: 1, y: 1}, -500, -500, SIZE)).toEqual({x: 100, y: 100, w: 6, h: 6});
  });

  test('a box cannot be dragged out of reach', () => {
    expect(draggedBox(BOX, null, -9999, 9999, SIZE)).toEqual({...BOX, x: -20, y: 710});
  });

  test('one edit applies to the whole track, in proportion', () => {
    const track = reshapedTrack(nearing, 0, BOX, {x: 110, y: 100, w: 80, h: 20});
    expect(boxAt(track, 2)).toEqual({x: 430, y: 300, w: 240, h: 60});
  });

  test('the padded mask ends where the user put it', () => {
    const still = {...nearing, samples: [nearing.samples[0]]};
    const to = {x: 300, y: 200, w: 90, h: 70};
    const mask = maskBoxAt(reshapedTrack(still, 0, maskBoxAt(still, 0, SIZE), to), 0, SIZE);
    Object.entries(to).forEach(([side, value]) => expect(mask[side]).toBeCloseTo(value));
  });

  test('a hand-drawn box is followed in video, again when moved or extended, and never in a photo', () => {
    const draw = (sec, toSec) =>
      handDrawnTrack({id: 'b', kind: 'face', box: BOX, sec, range: {fromSec: 0, toSec}});
    expect(draw(0, 0).unfollowed).toBe(false);
    expect(draw(4, 60)).toMatchObject({fromSec: 0, toSec: 14, unfollowed: true});
    const followed = {...draw(4, 60), unfollowed: false};
    expect(retimedTrack(followed, {fromSec: 2, toSec: 9}).unfollowed).toBe(false);
    expect(retimedTrack(followed, {fromSec: 2, toSec: 30}).unfollowed).toBe(true);
    expect(reshapedTrack(followed, 6, BOX, {...BOX, x: 0})).toMatchObject({
      bestSec: 6,
      unfollowed: true,
    });
  });
});

describe('history', () => {
  const play = (...actions) => actions.reduce(reviewReducer, startReview([nearing]));
  const undo = {type: 'undo'};
  const step = (x, gesture) => ({type: 'replace', track: {...nearing, x}, gesture});

  test('a drag is undone as one step', () => {
    expect(play(step(1, 'first'), step(2, 'first'), step(3, 'second'), undo).tracks[0].x).toBe(2);
    expect(play(step(1, 'first'), step(2, 'first'), undo).tracks).toEqual([nearing]);
  });

  test('undo brings back a removed track and keeps those found since', () => {
    const face = {id: 'f', kind: 'face'};
    expect(play({type: 'remove', id: 'a'}, {type: 'found', tracks: [face]}, undo).tracks).toEqual([
      face,
      nearing,
    ]);
  });

  test('a path that comes in after the box was moved again is dropped', () => {
    const drawn = {id: 'b', unfollowed: true};
    const moved = {...drawn};
    const {tracks} = play(
      {type: 'add', track: drawn},
      {type: 'replace', track: moved},
      {type: 'followed', track: drawn, samples: []},
    );
    expect(tracks[0]).toBe(moved);
  });
});
