import AsyncStorage from '@react-native-async-storage/async-storage';
import {isVipNow} from '../tools/entitlementStore';
import {canUse, keptUses, raiseUses, useQuota, withUse} from '../tools/quotaStore';

jest.mock('../tools/entitlementStore', () => ({isVipNow: jest.fn()}));

const succeed = async () => 'done';
const never = () => new Promise(() => {});

beforeEach(() => {
  jest.useFakeTimers({now: new Date(2027, 0, 31, 23, 0)});
  isVipNow.mockReturnValue(false);
  useQuota.setState({ledgers: {}, reserved: 0});
});

test('the fourth use of a month is refused, and a new month frees three more', async () => {
  for (let use = 0; use < 3; use++) await withUse(succeed);
  await expect(withUse(succeed)).rejects.toMatchObject({code: 'noUsesLeft'});
  jest.setSystemTime(new Date(2027, 1, 1, 0, 0));
  await expect(withUse(succeed)).resolves.toBe('done');
  expect([keptUses('2027-01'), keptUses('2027-02')]).toEqual([3, 1]);
});

test('a failure, or a result that costs nothing, gives the use back', async () => {
  raiseUses('2027-01', 2);
  await expect(withUse(() => Promise.reject(new Error('broken')))).rejects.toThrow('broken');
  await withUse(succeed, () => false);
  expect([keptUses('2027-01'), canUse()]).toEqual([2, true]);
});

test('two jobs cannot share the last use, and a kill would not keep it', async () => {
  raiseUses('2027-01', 2);
  withUse(never);
  await expect(withUse(succeed)).rejects.toMatchObject({code: 'noUsesLeft'});
  const {state} = JSON.parse(await AsyncStorage.getItem('quota'));
  expect(state).toEqual({
    deviceId: expect.any(String),
    ledgers: {'2027-01': {month: '2027-01', used: 2, deviceId: state.deviceId, userId: null}},
  });
});

test('a count from the account raises the local one and never lowers it', () => {
  raiseUses('2027-01', 2, 'user');
  raiseUses('2027-01', 1, 'user');
  expect(keptUses('2027-01')).toBe(2);
});

test('VIP spends nothing', async () => {
  isVipNow.mockReturnValue(true);
  for (let use = 0; use < 4; use++) await withUse(succeed);
  expect(keptUses('2027-01')).toBe(0);
});
