import {pollPictures, removeStrayPictures} from '../../tools/live/pollPictures';

const wait = ms => new Promise(resolve => setTimeout(resolve, ms));
const pass = ms => jest.advanceTimersByTimeAsync(ms);

function poll(timing) {
  const rig = {pictureMs: 100, analyseMs: 30, ...timing, stored: new Set(), ages: [], paces: []};
  const files = {remove: async uri => rig.stored.delete(uri)};
  async function takePicture() {
    const at = Date.now();
    await wait(rig.pictureMs);
    if (rig.cameraFails) throw new Error('The camera failed.');
    rig.stored.add(`${at}.jpg`);
    return {uri: `${at}.jpg`, at};
  }
  async function analyse({uri, at}) {
    rig.ages.push(Date.now() - at);
    await wait(rig.analyseMs);
    if (rig.engineFails || !rig.stored.has(uri)) throw new Error('The picture cannot be read.');
  }
  rig.onCameraFault = jest.fn();
  rig.stop = pollPictures(
    {files},
    {takePicture},
    {analyse, onPace: pace => rig.paces.push(pace), onCameraFault: rig.onCameraFault},
  );
  return rig;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a slow engine gets the newest picture, never a queue', async () => {
  const rig = poll({analyseMs: 330});
  await pass(10_000);
  expect(Math.max(...rig.ages)).toBeLessThanOrEqual(200);
  expect(rig.ages.length).toBeGreaterThanOrEqual(30);
  expect(rig.stored.size).toBeLessThanOrEqual(2);
  expect(new Set(rig.paces)).toEqual(new Set(['live']));
});

test('a fast camera is asked for 15 pictures a second at most', async () => {
  const rig = poll({pictureMs: 1, analyseMs: 1});
  await pass(1970);
  expect(rig.ages).toHaveLength(30);
});

test.each([{}, {engineFails: true}, {analyseMs: 450}])(
  'leaving deletes every picture: %j',
  async timing => {
    const rig = poll(timing);
    await pass(1250);
    rig.stop();
    const heard = rig.paces.length;
    await pass(10_000);
    expect(rig.stored.size).toBe(0);
    expect(rig.paces).toHaveLength(heard);
    expect(rig.onCameraFault).not.toHaveBeenCalled();
  },
);

test.each([
  [{pictureMs: 900}, 'slow'],
  [{analyseMs: 900}, 'slow'],
  [{analyseMs: 60_000}, 'stalled'],
  [{engineFails: true}, 'stalled'],
])('%j is reported as %s', async (change, pace) => {
  const rig = poll();
  await pass(1000);
  Object.assign(rig, change);
  await pass(4000);
  expect(rig.paces.at(-1)).toBe(pace);
});

test.each([{cameraFails: true}, {pictureMs: 60_000}])('%j is a camera fault', async timing => {
  const rig = poll(timing);
  await pass(3500);
  expect(rig.onCameraFault).toHaveBeenCalledTimes(1);
});

test('a launch deletes the pictures that a kill left, and spares video', async () => {
  const list = async () => ['a.jpg', 'b.mov'].map(name => ({name, uri: `Camera/${name}`}));
  const remove = jest.fn();
  await removeStrayPictures({files: {list, remove}, camera: {folder: 'Camera'}});
  expect(remove.mock.calls).toEqual([['Camera/a.jpg']]);
});
