import AsyncStorage from '@react-native-async-storage/async-storage';
import {create} from 'zustand';
import {createJSONStorage, persist} from 'zustand/middleware';

const stores = [];

/**
 * A small zustand store kept under one AsyncStorage key. `options` are those of zustand's
 * `persist`: raise `version` and give `migrate` when the stored shape changes.
 */
export function createPersistedStore(name, initial, options) {
  const store = create(
    persist(() => initial, {
      name,
      version: 1,
      storage: createJSONStorage(() => AsyncStorage),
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
