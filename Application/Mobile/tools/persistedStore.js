import AsyncStorage from '@react-native-async-storage/async-storage';
import {t} from 'i18next';
import {create} from 'zustand';
import {createJSONStorage, persist} from 'zustand/middleware';
import {notify} from './notify';

const stores = [];

// After a failure the state in memory stands, and its next change stores all of it.
const storage = createJSONStorage(() => ({
  ...AsyncStorage,
  setItem: (key, text) =>
    AsyncStorage.setItem(key, text).catch(() => notify(t('common.notStored'), 'warning')),
}));

/**
 * A small zustand store kept under one AsyncStorage key. `options` are those of zustand's
 * `persist`: raise `version` and give `migrate` when the stored shape changes.
 */
export function createPersistedStore(name, initial, options) {
  const store = create(
    persist(() => initial, {
      name,
      version: 1,
      storage,
      skipHydration: true,
      ...options,
    }),
  );
  stores.push(store);
  return store;
}

/** Reads every persisted store. The app waits for this before it shows a screen. */
export const loadPersistedStores = () =>
  Promise.all(stores.map(store => store.persist.rehydrate()));
