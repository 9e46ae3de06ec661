import {Asset, requestPermissionsAsync} from 'expo-media-library';

export const photoLibrary = {
  /** Asks only for the right to add: Kerbsight never reads the library. */
  requestAccess: async () => (await requestPermissionsAsync(true, [])).granted,

  async save(uri) {
    await Asset.create(uri);
  },
};
