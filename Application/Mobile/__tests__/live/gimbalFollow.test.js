import {DEFAULT_STEERING, STOPPED} from '@kerbsight/engine/live/gimbalController.js';
import {createFakeDetector} from '../../../../test/fakeDetector';
import {createGimbalFollow} from '../../tools/live/createGimbalFollow';
import {useGimbalSettings} from '../../tools/live/liveSettings';

async function following(settings) {
  useGimbalSettings.setState({kind: 'person', ...DEFAULT_STEERING, ...settings});
  const gimbal = {watch: jest.fn(() => jest.fn()), setVelocity: jest.fn().mockResolvedValue()};
  const follow = createGimbalFollow({gimbal, detector: createFakeDetector()});
  const report = state => gimbal.watch.mock.lastCall[0]({state});
  follow.search();
  report('connected');
  await follow.analyse({uri: 'picture.jpg', at: Date.now()});
  follow.start();
  await jest.advanceTimersByTimeAsync(50);
  return {follow, gimbal, report, speed: () => gimbal.setVelocity.mock.lastCall[0]};
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test.each(['face', 'vehicle', 'person'])('sensitivity and direction hold for a %s', async kind => {
  const tiltWith = async settings => (await following({kind, ...settings})).speed().tilt;
  const usual = await tiltWith({});
  expect((await tiltWith({sensitivity: 10})) / usual).toBeGreaterThan(1.3);
  expect(await tiltWith({invertTilt: true})).toBe(-usual);
  expect((await following({kind, axes: 'tilt'})).speed()).toEqual({pan: 0, tilt: usual});
});

test('the motors stop when pictures do, and when the screen closes', async () => {
  const [starved, closed] = [await following(), await following()];
  expect(starved.speed().pan).toBeGreaterThan(0);
  closed.follow.close();
  expect(closed.speed()).toEqual(STOPPED);
  await jest.advanceTimersByTimeAsync(1000);
  expect(starved.speed()).toEqual(STOPPED);
  expect(starved.follow.store.getState()).toMatchObject({following: true, isLost: true});
});

test('a disconnect ends following, and a reconnect does not start it again', async () => {
  const {follow, report, speed} = await following();
  report('searching');
  expect(follow.store.getState()).toMatchObject({link: 'disconnected', following: false});
  follow.search();
  expect(follow.store.getState().link).toBe('searching');
  report('connected');
  await jest.advanceTimersByTimeAsync(200);
  expect(speed()).toEqual(STOPPED);
});

test('a gimbal that refuses a speed is stopped and shown as failed', async () => {
  const {follow, gimbal, speed} = await following();
  gimbal.setVelocity.mockRejectedValue(new Error('notConnected'));
  await jest.advanceTimersByTimeAsync(100);
  expect(follow.store.getState()).toMatchObject({link: 'failed', following: false});
  expect(speed()).toEqual(STOPPED);
});

test('a refused stop is sent again at once, on reconnecting and on leaving', async () => {
  const {follow, gimbal, report} = await following();
  gimbal.setVelocity.mockClear().mockRejectedValue(new Error('busy'));
  const stopsAfter = async step => {
    step();
    await jest.advanceTimersByTimeAsync(0);
    return gimbal.setVelocity.mock.calls.splice(0).flat();
  };
  expect(await stopsAfter(follow.stop)).toEqual([STOPPED, STOPPED]);
  expect(await stopsAfter(() => report('connected'))).toContain(STOPPED);
  expect(await stopsAfter(follow.close)).toEqual([STOPPED]);
});
