import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

const ENTRY = {service: 'kerbsight.session'};

export const token = {
  async read() {
    const entry = await getGenericPassword(ENTRY);
    return entry ? entry.password : null;
  },

  async write(value) {
    const saved = await setGenericPassword('session', value, {
      ...ENTRY,
      // Readable while an upload finishes on a locked phone, and left out of backups.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!saved) throw new Error('The keychain did not keep the session.');
  },

  clear: () => resetGenericPassword(ENTRY),
};
