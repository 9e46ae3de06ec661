import {listVehicles} from '@kerbsight/engine/violations/vehicles.js';
import {addRecording, clips, recordings} from '../tools/libraryStore';
import '../tools/translations';
import {prepareEvidence} from '../tools/violations/evidence';
import {outlineOf, stillTimes} from '../tools/violations/evidenceOutline';
import {captionLines, captionsOf, summaryOf} from '../tools/violations/evidenceText';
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
  expect(stillTimes(event, {fromSec: 9.9, toSec: 20})).toEqual([9.9, 10.7, 11.5]);
  expect(stillTimes(event, {fromSec: 20, toSec: 30})).toEqual([22, 25, 28]);
});

describe('a report on an event 2 s into a segment', () => {
  // Its plate is whole from 1 s to 3 s, and then slides out of the picture.
  const samples = [
    [1, 570],
    [3, 3],
    [4, -60],
  ].map(([sec, x]) => ({sec, box: {x, y: 400, w: 60, h: 15}}));
  const scan = {
    width: 1280,
    height: 720,
    tracks: [{id: 'p', kind: 'plate', text: 'AB123', samples}],
  };
  const outline = (fromSec, toSec) =>
    outlineOf({
      reel: reelOf(recordings.get('b')).map(segment => ({...segment, speedTrack: []})),
      range: {fromSec, toSec},
      subject: {kind: 'lane', sec: 2, fromSec: 1, toSec: 3, plateText: 'AB123'},
      scan,
      vehicle: listVehicles(scan)[0],
    });

  test('names the violation only if its files show it', () => {
    expect(summaryOf(outline(-4, 6), [])).toMatch(/Observed: .*\nTime: 2030-01-02 08:03:02/);
    expect(summaryOf(outline(10, 20), [])).toMatch(/AB123\nTime: 2030-01-02 08:03:15/);
  });

  test('takes its stills while the vehicle is in view', () => {
    expect(outline(-4, 6).stills.map(({sec}) => sec)).toEqual([1, 2, 3]);
  });

  test('keeps its recordings from clean-up', async () => {
    for (const id of ['a', 'b']) await recordings.update(id, {protected: false});
    const files = {tempUri: name => name, freeBytes: async () => 1e9};
    const engine = {run: async () => []};
    await prepareEvidence({files, engine}, {outline: outline(-4, 6), maxBytes: 30e6});
    expect(['a', 'b'].map(id => recordings.get(id).protected)).toEqual([true, true]);
  });

  test('takes its close-up from no other segment', () => {
    expect(outline(-4, 6).closeUp).toMatchObject({role: 'plate', part: {recording: {id: 'b'}}});
    expect(outline(-6, 0.1).closeUp).toBeUndefined();
  });

  test('takes the room of earlier exports, and is refused at once if that is not enough', async () => {
    const files = {tempUri: name => name, freeBytes: async () => 0, remove: jest.fn()};
    await expect(
      prepareEvidence({files}, {outline: outline(-4, 6), maxBytes: 30e6}),
    ).rejects.toMatchObject({code: 'diskFull'});
    expect(files.remove).toHaveBeenCalledWith('exports');
  });
});
