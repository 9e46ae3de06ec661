import {TurboModuleRegistry} from 'react-native';

// The real library runs, over a keychain held in a map.
const entries = new Map();
const keychain = {
  setGenericPasswordForOptions: jest.fn(async ({service}, username, password) =>
    entries.set(service, {username, password}),
  ),
  getGenericPasswordForOptions: async ({service}) => entries.get(service) ?? false,
  resetGenericPasswordForOptions: async ({service}) => entries.delete(service),
};
jest.spyOn(TurboModuleRegistry, 'getEnforcing').mockReturnValue(keychain);
const {token} = require('../../services/token');

test('the token is kept on this device alone, with no prompt, until cleared', async () => {
  expect(await token.read()).toBeNull();
  await token.write('secret');
  expect(keychain.setGenericPasswordForOptions.mock.lastCall[0]).toMatchObject({
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
    storage: 'KeystoreAESGCM_NoAuth',
  });
  expect(await token.read()).toBe('secret');
  await token.clear();
  expect(await token.read()).toBeNull();
});

test('a keychain that refuses fails the sign-in', async () => {
  keychain.setGenericPasswordForOptions.mockResolvedValueOnce(false);
  await expect(token.write('secret')).rejects.toThrow('keychain');
});
