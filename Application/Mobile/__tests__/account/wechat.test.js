import {AppState} from 'react-native';
import {createWeChatBridge} from '../../modules/wechat/bridge';
import {createFakeRelay} from './fakeRelay';

const SETTINGS = {appId: 'wx123', universalLink: 'https://app.test/wechat/'};

let native;
let wechat;
const sentState = () => native.sendAuthRequest.mock.lastCall[1];
const moveApp = state => AppState.addEventListener.mock.lastCall[1](state);

beforeEach(() => {
  jest.useFakeTimers();
  native = createFakeRelay({register: true, isInstalled: true, sendAuthRequest: true});
  wechat = createWeChatBridge(native, SETTINGS);
});

test('the SDK starts only when asked, and never in a build without settings', async () => {
  expect(await createWeChatBridge(native).isInstalled()).toBe(false);
  expect(native.register).not.toHaveBeenCalled();
  expect(await wechat.isInstalled()).toBe(true);
  expect(native.register).toHaveBeenCalledWith('wx123', 'https://app.test/wechat/');
  native.isInstalled.mockResolvedValue(false);
  expect(await wechat.isInstalled()).toBe(false);
});

test('the code counts however long WeChat takes, but only with the request’s state', async () => {
  const asked = wechat.authorize();
  moveApp('background');
  await jest.advanceTimersByTimeAsync(10 * 60_000);
  moveApp('active');
  native.emit({errCode: 0, code: 'stale', state: 'another'});
  native.emit({errCode: 0, code: 'fresh', state: sentState()});
  expect(await asked).toEqual({code: 'fresh'});
  expect(native.sendAuthRequest).toHaveBeenCalledWith(
    'snsapi_userinfo',
    expect.stringMatching(/^\w{32}$/),
  );
  expect([native.listeners.size, jest.getTimerCount()]).toEqual([0, 0]);
});

test.each([
  [-2, 'cancelled'],
  [-4, 'cancelled'],
  [-6, 'wechatFailed'],
])('errCode %i is %s', async (errCode, code) => {
  const asked = wechat.authorize();
  native.emit({errCode, state: null});
  await expect(asked).rejects.toMatchObject({code});
});

test('coming back with no answer cancels', async () => {
  const asked = wechat.authorize().catch(error => error.code);
  moveApp('background');
  moveApp('active');
  await jest.advanceTimersByTimeAsync(10_000);
  expect(await asked).toBe('cancelled');
});

test('a request that WeChat does not take fails at once', async () => {
  native.sendAuthRequest.mockResolvedValue(false);
  await expect(wechat.authorize()).rejects.toMatchObject({code: 'wechatFailed'});
});
