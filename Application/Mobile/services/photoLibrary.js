import {Asset, requestPermissionsAsync} from 'expo-media-library';

export const photoLibrary = {
  /** Asks only for the right to add: Kerbsight never reads the library. */
  requestAccess: async () => (await requestPermissionsAsync(true, [])).granted,

  /** Copies a file into the library, and resolves to its uri there. */
  save: async uri => (await Asset.create(uri)).id,
};
