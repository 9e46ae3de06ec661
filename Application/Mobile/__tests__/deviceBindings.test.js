import Geolocation from '@react-native-community/geolocation';
import {render} from '@testing-library/react-native';
import {setAudioModeAsync} from 'expo-audio';
import {launchImageLibraryAsync} from 'expo-image-picker';
import {activateKeepAwakeAsync, deactivateKeepAwake} from 'expo-keep-awake';
import {Asset, requestPermissionsAsync} from 'expo-media-library';
import {lockAsync} from 'expo-screen-orientation';
import * as Speech from 'expo-speech';
import {request} from 'react-native-permissions';
import {WebView} from 'react-native-webview';
import {location} from '../services/location';
import {PageHost} from '../services/PageHost';
import {permissions} from '../services/permissions';
import {photoLibrary} from '../services/photoLibrary';
import {picker} from '../services/picker';
import {screen} from '../services/screen';
import {speech} from '../services/speech';

jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  watchPosition: jest.fn(() => 7),
  clearWatch: jest.fn(),
}));
jest.mock('expo-audio', () => ({setAudioModeAsync: jest.fn()}));
jest.mock('expo-file-system', () => ({
  Paths: {bundle: 'file:///Kerbsight.app', join: (...parts) => parts.join('/')},
}));
jest.mock('expo-image-picker', () => ({launchImageLibraryAsync: jest.fn()}));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(),
}));
jest.mock('expo-media-library', () => ({
  Asset: {create: jest.fn()},
  requestPermissionsAsync: jest.fn(),
}));
jest.mock('expo-screen-orientation', () => ({
  lockAsync: jest.fn(),
  OrientationLock: {DEFAULT: 'free', PORTRAIT_UP: 'upright'},
}));
jest.mock('expo-speech', () => ({speak: jest.fn(), stop: jest.fn()}));
jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));
jest.mock('react-native-webview', () => ({WebView: jest.fn(() => null)}));

test.each([
  ['metres a second become km/h', {speed: 10, accuracy: 5}, 36],
  ['standing still is 0', {speed: 0, accuracy: 5}, 0],
  ["iOS's -1 is unknown", {speed: -1, accuracy: 5}, null],
  ["the 0 of Android's network fix is unknown", {speed: 0, accuracy: 900}, null],
])('location: %s', (_, coords, kmh) => {
  const onFix = jest.fn();
  const stop = location.watch(onFix);
  const [deliver, , options] = Geolocation.watchPosition.mock.lastCall;
  deliver({timestamp: 1000, coords: {latitude: 30, longitude: 120, ...coords}});
  stop();
  expect(onFix).toHaveBeenCalledWith({
    at: 1000,
    lat: 30,
    lng: 120,
    accuracyM: coords.accuracy,
    kmh,
  });
  expect(options.distanceFilter).toBe(0);
  expect(Geolocation.clearWatch).toHaveBeenCalledWith(7);
});

test('the picker maps its assets, and gives none when cancelled', async () => {
  launchImageLibraryAsync.mockResolvedValueOnce({
    assets: [{uri: 'file:///c/a.heic', fileName: null, type: 'image'}],
  });
  expect(await picker.pick({types: ['video', 'photo']})).toEqual([
    {uri: 'file:///c/a.heic', name: 'a.heic', type: 'photo'},
  ]);
  expect(launchImageLibraryAsync.mock.lastCall[0].mediaTypes).toEqual(['videos', 'images']);
  launchImageLibraryAsync.mockResolvedValueOnce({canceled: true, assets: null});
  expect(await picker.pick({types: ['video']})).toEqual([]);
});

test('the photo library is asked for the right to add alone', async () => {
  requestPermissionsAsync.mockResolvedValue({granted: false});
  Asset.create.mockResolvedValue({id: 'ph://1'});
  expect(await photoLibrary.requestAccess()).toBe(false);
  expect(requestPermissionsAsync).toHaveBeenCalledWith(true, []);
  expect(await photoLibrary.save('file:///a.mp4')).toBe('ph://1');
});

test('a blocked permission is refused', async () => {
  request.mockResolvedValueOnce('blocked').mockResolvedValueOnce('granted');
  expect([await permissions.request('camera'), await permissions.request('location')]).toEqual([
    false,
    true,
  ]);
  expect(request).toHaveBeenLastCalledWith('ios.permission.LOCATION_WHEN_IN_USE');
});

test("speech sounds in silent mode, in the user's language", async () => {
  await speech.prepare();
  await speech.say('注意前车', 'zh');
  expect(setAudioModeAsync.mock.lastCall[0].playsInSilentMode).toBe(true);
  expect(Speech.speak).toHaveBeenCalledWith('注意前车', {language: 'zh-CN'});
});

test('leaving a camera screen lets the display sleep and turns it upright', async () => {
  screen.setDriving(true);
  screen.setDriving(false);
  await activateKeepAwakeAsync.mock.results[0].value;
  expect(deactivateKeepAwake.mock.calls).toEqual(activateKeepAwakeAsync.mock.calls);
  expect(lockAsync.mock.calls).toEqual([['free'], ['upright']]);
});

test('the page host loads the bundled page, greets it, and relays messages and kills', () => {
  const [onLoad, onMessage, onKilled, postMessage] = [jest.fn(), jest.fn(), jest.fn(), jest.fn()];
  render(<PageHost page="engine" onLoad={onLoad} onMessage={onMessage} onKilled={onKilled} />);
  const [view] = WebView.mock.lastCall;
  view.ref.current = {postMessage};
  view.onLoad();
  onLoad.mock.lastCall[0]('to the page');
  view.onMessage({nativeEvent: {data: 'from the page'}});
  view.onContentProcessDidTerminate();
  view.onRenderProcessGone();
  expect(view.source.uri).toBe('file:///Kerbsight.app/pages/engine/index.html');
  expect(postMessage.mock.calls).toEqual([['{"type":"hello"}'], ['to the page']]);
  expect(onMessage).toHaveBeenCalledWith('from the page');
  expect(onKilled).toHaveBeenCalledTimes(2);
});
