import {DeviceEventEmitter, NativeModules, Platform} from 'react-native';

// The library's own JavaScript runs here, over a stand-in for its native half.
let isObserving = false;
const native = {
  setConfiguration: jest.fn(),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  startObserving: jest.fn(() => (isObserving = true)),
  stopObserving: () => (isObserving = false),
  getCurrentPosition: jest.fn(),
};
NativeModules.RNCGeolocation = native;
const {location} = require('../services/location');

const positionOf = coords => ({
  timestamp: 1000,
  coords: {latitude: 30, longitude: 120, speed: 10, accuracy: 5, ...coords},
});
const drive = coords =>
  isObserving && DeviceEventEmitter.emit('geolocationDidChange', positionOf(coords));

const stops = [];
function watch() {
  const onFix = jest.fn();
  stops.push(location.watch(onFix));
  return {onFix, stop: stops.at(-1)};
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => stops.splice(0).forEach(stop => stop()));

test.each([
  ['metres a second become km/h', {speed: 10, accuracy: 5}, 36],
  ['standing still is 0', {speed: 0, accuracy: 5}, 0],
  ["iOS's -1 is unknown", {speed: -1, accuracy: 5}, null],
  ["the 0 of Android's network fix is unknown", {speed: 0, accuracy: 900}, null],
])('%s', (_, coords, kmh) => {
  const {onFix} = watch();
  drive(coords);
  expect(onFix).toHaveBeenCalledWith({
    at: 1000,
    lat: 30,
    lng: 120,
    accuracyM: coords.accuracy,
    kmh,
  });
  expect(native.startObserving.mock.lastCall[0].distanceFilter).toBe(0);
});

test('screens that overlap each get their own fixes, and the last one turns GPS off', () => {
  const [first, second] = [watch(), watch()];
  first.stop();
  const third = watch();
  second.stop();
  drive();
  third.stop();
  expect([first, second, third].map(({onFix}) => onFix.mock.calls.length)).toEqual([0, 0, 1]);
  expect(isObserving).toBe(false);
});

test('a watch outlives the request for one position, which ends it on iOS', async () => {
  const {onFix} = watch();
  native.getCurrentPosition.mockImplementation((_options, succeed) => {
    native.stopObserving();
    succeed(positionOf());
  });
  await location.current();
  drive();
  expect(onFix).toHaveBeenCalledTimes(1);
});

test('a watch begun with location switched off takes up once it is on', () => {
  native.startObserving.mockImplementationOnce(() => {});
  const {onFix} = watch();
  DeviceEventEmitter.emit('geolocationError', {code: 2});
  jest.advanceTimersByTime(5000);
  drive();
  expect(onFix).toHaveBeenCalledTimes(1);
});

test('with no satellites, the position comes from the network', async () => {
  native.getCurrentPosition.mockImplementation(({enableHighAccuracy}, succeed, fail) =>
    enableHighAccuracy ? fail({code: 3}) : succeed(positionOf({speed: 0, accuracy: 80})),
  );
  expect(await location.current()).toMatchObject({accuracyM: 80, kmh: null});
});

test("Android's fixes are dated by the phone's clock", () => {
  const platform = jest.replaceProperty(Platform, 'OS', 'android');
  const {onFix} = watch();
  drive();
  platform.restore();
  expect(onFix.mock.lastCall[0].at).toBe(Date.now());
});
