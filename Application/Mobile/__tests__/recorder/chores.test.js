import {scanning} from '../../tools/library/chores';
import {addRecording, clips, isHeld, recordings} from '../../tools/libraryStore';

let scans;
let stop;

const cancelled = Object.assign(new Error('Cancelled.'), {code: 'cancelled'});
const services = {
  files: {readText: async () => '', writeText: jest.fn()},
  detector: {
    scanVideo: (uri, _params, {signal, background}) =>
      new Promise((resolve, reject) => {
        signal.addEventListener('abort', () => reject(cancelled));
        scans.push({uri, background, signal, resolve, reject});
      }),
  },
};
const scanned = async (ms = 10) => {
  await jest.advanceTimersByTimeAsync(ms);
  return scans.map(({uri}) => uri);
};

beforeEach(async () => {
  jest.useFakeTimers();
  scans = [];
  scanning.use.setState({failed: {}});
  for (const [id, hour] of [
    ['old', 10],
    ['new', 11],
  ]) {
    await addRecording({
      id,
      fileUri: id,
      startedAt: `2027-01-08T${hour}:00:00.000Z`,
      durationSec: 9,
      sizeBytes: 9,
    });
    await clips.update(id, {hasThumbnail: true});
  }
  stop = scanning.start(services);
  await scanned();
});

afterEach(async () => {
  stop();
  await scanned();
});

test('scans one recording at a time, newest first, in the background', async () => {
  expect(scans).toMatchObject([{uri: 'new', background: true}]);
  expect(isHeld('new')).toBe(true);
  const box = {x: 1, y: 2, w: 30, h: 10};
  const plate = {text: 'AB12CDE', confidence: 0.9, bestSec: 2, samples: [{sec: 2, box}]};
  scans[0].resolve({tracks: [plate, plate, {}]});
  expect(await scanned()).toEqual(['new', 'old']);
  expect(recordings.get('new')).toMatchObject({plateCount: 1, plates: ['AB12CDE']});
  expect(recordings.get('old').plateCount).toBeNull();
  const [detection] = JSON.parse(services.files.writeText.mock.lastCall[1]).detections;
  expect(detection).toEqual({
    id: expect.any(String),
    clipId: 'new',
    plateText: 'AB12CDE',
    confidence: 0.9,
    frameSec: 2,
    box,
  });
});

test('stops for a pause and takes the same recording up again', async () => {
  const resume = scanning.pause();
  expect(scans[0].signal.aborted).toBe(true);
  expect(await scanned(60_000)).toEqual(['new']);
  resume();
  expect(await scanned()).toEqual(['new', 'new']);
});

test("waits a while after giving way to the user's job", async () => {
  scans[0].reject(cancelled);
  expect(await scanned(5000)).toEqual(['new']);
  expect(await scanned(6000)).toEqual(['new', 'new']);
});

test('moves on from a recording that fails, and drops one that is deleted', async () => {
  scans[0].reject(new Error('unreadable'));
  expect(await scanned()).toEqual(['new', 'old']);
  await recordings.remove(['old']);
  expect(scans[1].signal.aborted).toBe(true);
  expect(await scanned(60_000)).toEqual(['new', 'old']);
});
