import {addRecording, clips, recordings} from '../tools/libraryStore';
import '../tools/translations';
import {stillTimes} from '../tools/violations/evidence';
import {captionLines, captionsOf} from '../tools/violations/evidenceText';
import {boundsOf, partsOf, reelOf} from '../tools/violations/reel';
import {saveViolationClip, trimAround} from '../tools/violations/violationClips';

const START = new Date(2030, 0, 2, 8, 0, 0, 400).getTime();

const addSegment = (id, startSec) =>
  addRecording({
    id,
    tripId: 'trip',
    fileUri: `recordings/${id}.mp4`,
    startedAt: new Date(START + 1000 * startSec).toISOString(),
    durationSec: 180,
    sizeBytes: 1,
  });

beforeAll(() =>
  Promise.all([addSegment('a', 0), addSegment('b', 180.5), addSegment('later', 900)]),
);

test('the handles start round the event, inside the video and within 30 seconds', () => {
  const presetOf = (fromSec, toSec, endSec = 180) =>
    trimAround({fromSec, toSec}, {fromSec: 0, toSec: endSec}).preset;
  expect(presetOf(60, 62)).toEqual({fromSec: 55, toSec: 67});
  expect(presetOf(1, 3)).toEqual({fromSec: 0, toSec: 12});
  expect(presetOf(20, 100)).toEqual({fromSec: 45, toSec: 75});
  expect(presetOf(1, 2, 4)).toEqual({fromSec: 0, toSec: 4});
});

test('a range runs into the segment before, but not across an interruption', () => {
  const reel = reelOf(recordings.get('b'));
  expect(boundsOf(reel)).toEqual({fromSec: -180, toSec: 180});
  expect(partsOf(reel, {fromSec: -4, toSec: 6})).toMatchObject([
    {recording: {id: 'a'}, fromSec: 176, toSec: 180},
    {recording: {id: 'b'}, fromSec: 0, toSec: 6},
  ]);
});

test('a violation clip at the edge of a segment protects its neighbour too', async () => {
  const {id} = await saveViolationClip('b', {fromSec: 0, toSec: 8}, {plateText: 'AB123'});
  expect(clips.get(id)).toMatchObject({
    isViolation: true,
    startSec: 0,
    endSec: 8,
    plateText: 'AB123',
  });
  expect(['a', 'b', 'later'].map(name => recordings.get(name).protected)).toEqual([
    true,
    true,
    false,
  ]);
});

test('captions tick with the clock, and never show an old or unknown value', () => {
  const speedTrack = [
    {t: 0, kmh: 41.6, lat: -34.9, lng: 120.15},
    {t: 2, kmh: null, lat: -34.9, lng: 120.15},
  ];
  const part = {recording: recordings.get('a'), speedTrack, fromSec: 0, toSec: 2};
  expect(captionsOf(part)).toEqual([
    {
      fromSec: 0,
      lines: [
        expect.stringContaining('2030-01-02 08:00:00'),
        '34.90000°S 120.15000°E  Camera car 42 km/h',
      ],
    },
    {fromSec: 0.6, lines: [expect.stringContaining('08:00:01'), expect.any(String)]},
    {fromSec: 1.6, lines: [expect.stringContaining('08:00:02'), expect.stringMatching(/car –$/)]},
  ]);
  expect(captionLines(part, 10)[1]).toBe('No GPS position');
  const imported = {...part, recording: {...part.recording, imported: true}};
  expect(captionLines(imported, 1)).toEqual(['Imported video, at 0:01']);
});

test('stills show before, during and after, and stay inside the chosen part', () => {
  const event = {sec: 10, fromSec: 7, toSec: 11};
  expect(stillTimes(event, {fromSec: 0, toSec: 20})).toEqual([6.5, 10, 11.5]);
  expect(stillTimes(event, {fromSec: 9, toSec: 20})).toEqual([9, 10, 11.5]);
  expect(stillTimes(event, {fromSec: 20, toSec: 30})).toEqual([22, 25, 28]);
});
