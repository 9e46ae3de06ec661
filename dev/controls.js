import {create} from 'zustand';
import {persist} from 'zustand/middleware';

window.devControls = {};

/**
 * A group of the dev panel's values, as a zustand store that the stand-ins read. It is shared by
 * the panel and the app's frame through localStorage; browser tests reach it as devControls[name].
 */
export function createControls(name, defaults) {
  const key = `dev:${name}`;
  const store = create(persist(() => defaults, {name: key}));
  window.addEventListener('storage', event => event.key === key && store.persist.rehydrate());
  window.devControls[name] = store;
  return store;
}

/** Calls `listener(value)` when one value of a group changes. Returns the way to stop. */
export const watchControl = (store, key, listener) =>
  store.subscribe((now, before) => now[key] !== before[key] && listener(now[key]));

export const useDevice = createControls('device', {
  kmh: 40,
  gps: true,
  position: null,
  camera: true,
  microphone: true,
  location: true,
  photos: true,
  online: true,
  active: true,
  freeGb: 32,
});

const KEPT_EVENTS = 50;

export const useEvents = createControls('events', {events: []});

/** Notes what the phone would have done (spoken, shared, opened) for the panel to show. */
export const noteEvent = (kind, text) =>
  useEvents.setState(({events}) => ({
    events: [...events.slice(1 - KEPT_EVENTS), {kind, text, at: Date.now()}],
  }));
