import {render, renderHook} from '@testing-library/react-native';
import {reloadAppAsync} from 'expo';
import {setAudioModeAsync} from 'expo-audio';
import * as Brightness from 'expo-brightness';
import {launchImageLibraryAsync} from 'expo-image-picker';
import {activateKeepAwakeAsync, deactivateKeepAwake} from 'expo-keep-awake';
import {Asset, requestPermissionsAsync} from 'expo-media-library';
import {lockAsync} from 'expo-screen-orientation';
import * as Speech from 'expo-speech';
import {Platform} from 'react-native';
import {requestMultiple} from 'react-native-permissions';
import Share from 'react-native-share';
import {WebView} from 'react-native-webview';
import {files} from '../services/files';
import {PageHost} from '../services/PageHost';
import {permissions} from '../services/permissions';
import {photoLibrary} from '../services/photoLibrary';
import {picker} from '../services/picker';
import {screen} from '../services/screen';
import {sharing} from '../services/sharing';
import {speech} from '../services/speech';
import {useFreshModules} from '../services/useFreshModules';

jest.mock('../services/files', () => ({
  files: {
    tempUri: name => `file:///temp/${name}`,
    move: jest.fn(),
    displayUri: async uri => (uri === 'gone' ? null : `file:///documents/${uri}`),
  },
}));
jest.mock('expo', () => ({...jest.requireActual('expo'), reloadAppAsync: jest.fn()}));
jest.mock('expo-audio', () => ({setAudioModeAsync: jest.fn(async () => {})}));
jest.mock('expo-brightness', () => ({
  getBrightnessAsync: jest.fn(),
  setBrightnessAsync: jest.fn(),
  restoreSystemBrightnessAsync: jest.fn(),
}));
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
  OrientationLock: {DEFAULT: 'free', ALL: 'sensor', PORTRAIT_UP: 'upright'},
}));
jest.mock('expo-speech', () => ({
  speak: jest.fn(),
  stop: jest.fn(),
  isSpeakingAsync: jest.fn(async () => false),
}));
jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));
jest.mock('react-native-share', () => ({open: jest.fn()}));
jest.mock('react-native-webview', () => ({WebView: jest.fn(() => null)}));

test('the picker maps its assets, and gives none when cancelled', async () => {
  launchImageLibraryAsync.mockResolvedValueOnce({
    assets: [{uri: 'file:///c/a.heic', fileName: null, type: 'image'}],
  });
  expect(await picker.pick({types: ['video', 'photo']})).toEqual([
    {uri: 'file:///temp/picked/a.heic', name: 'a.heic', type: 'photo'},
  ]);
  expect(files.move).toHaveBeenCalledWith('file:///c/a.heic', 'file:///temp/picked/a.heic');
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
  requestMultiple.mockResolvedValueOnce({camera: 'blocked'});
  expect(await permissions.request('camera')).toBe(false);
  expect(await permissions.request('location')).toBe(true);
  expect(requestMultiple).toHaveBeenLastCalledWith(['ios.permission.LOCATION_WHEN_IN_USE']);
});

test('several files share one sheet, and a missing file opens none', async () => {
  await sharing.share('a.mp4');
  await sharing.share('a.mp4', 'b.mp4');
  await expect(sharing.share('a.mp4', 'gone')).rejects.toThrow('missing');
  expect(Share.open.mock.calls.flat()).toEqual([
    {url: 'file:///documents/a.mp4', failOnCancel: false},
    {urls: ['file:///documents/a.mp4', 'file:///documents/b.mp4'], failOnCancel: false},
  ]);
});

test("speech sounds in silent mode, in the user's language", async () => {
  await speech.prepare();
  await speech.say('注意前车', 'zh');
  expect(setAudioModeAsync.mock.lastCall[0].playsInSilentMode).toBe(true);
  expect(Speech.speak).toHaveBeenCalledWith('注意前车', {language: 'zh-CN'});
});

test('an audio session that is refused does not fail the screen that asked for it', async () => {
  setAudioModeAsync.mockRejectedValueOnce(new Error('insufficient priority'));
  await expect(speech.prepare()).resolves.toBeUndefined();
});

test('leaving a camera screen lets the display sleep and turns it upright', async () => {
  screen.setDriving(true);
  screen.setDriving(false);
  await activateKeepAwakeAsync.mock.results[0].value;
  expect(deactivateKeepAwake.mock.calls).toEqual(activateKeepAwakeAsync.mock.calls);
  expect(lockAsync.mock.calls).toEqual([['free'], ['upright']]);
});

test('a dimming that is ended at once leaves the brightness as it was', async () => {
  Brightness.getBrightnessAsync.mockResolvedValue(0.7);
  await Promise.all([screen.setDimmed(true), screen.setDimmed(false)]);
  expect(Brightness.setBrightnessAsync.mock.calls.flat()).toEqual([0.02, 0.7]);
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

describe('on Android', () => {
  let platform;
  beforeEach(() => {
    jest.clearAllMocks();
    platform = jest.replaceProperty(Platform, 'OS', 'android');
  });
  afterEach(() => platform.restore());

  test('both locations are asked for, and the approximate one is not enough', async () => {
    requestMultiple.mockResolvedValueOnce({coarse: 'granted', fine: 'denied'});
    expect(await permissions.request('location')).toBe(false);
    expect(requestMultiple).toHaveBeenCalledWith([
      'android.permission.ACCESS_COARSE_LOCATION',
      'android.permission.ACCESS_FINE_LOCATION',
    ]);
  });

  test('the screen dims even where its brightness cannot be read', async () => {
    Brightness.getBrightnessAsync.mockRejectedValue(new Error('screen_auto_brightness_adj'));
    await screen.setDimmed(true);
    expect(Brightness.setBrightnessAsync).toHaveBeenCalledWith(0.02);
    await screen.setDimmed(false);
    expect(Brightness.restoreSystemBrightnessAsync).toHaveBeenCalled();
  });

  test('speech starts early, names a bare language and leaves the sound route alone', async () => {
    await speech.prepare();
    expect(Speech.isSpeakingAsync).toHaveBeenCalled();
    await speech.say('注意前车', 'zh');
    expect(setAudioModeAsync).not.toHaveBeenCalled();
    expect(Speech.speak).toHaveBeenCalledWith('注意前车', {language: 'zh'});
  });

  test('a replaced activity reloads the app, and a first one or a render does not', () => {
    const first = renderHook(useFreshModules);
    first.rerender();
    first.unmount();
    expect(reloadAppAsync).not.toHaveBeenCalled();
    renderHook(useFreshModules);
    expect(reloadAppAsync).toHaveBeenCalledTimes(1);
  });

  test('a camera screen turns even with auto-rotate off', () => {
    screen.setDriving(true);
    expect(lockAsync).toHaveBeenCalledWith('sensor');
  });
});
