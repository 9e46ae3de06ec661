import {randomUUID} from 'node:crypto';
import {setImmediate as settle} from 'node:timers/promises';
import * as zustand from 'zustand';
import * as zustandShallow from 'zustand/shallow';
import {createCamera} from './simulatedCamera';
import {createStorage} from './simulatedStorage';

/** The app's modules with nothing in memory, as after a kill. */
function loadApp(asyncStorage) {
  jest.resetModules();
  jest.doMock('@react-native-async-storage/async-storage', () => asyncStorage);
  jest.doMock('expo-crypto', () => ({randomUUID}));
  // These hold no state, and loading them again would take most of the test's time.
  jest.doMock('zustand', () => zustand);
  jest.doMock('zustand/shallow', () => zustandShallow);
  return {
    ...require('../../tools/libraryStore'),
    ...require('../../tools/library/reconcile'),
    ...require('../../tools/library/remuxRecording'),
    ...require('../../tools/library/speedTrack'),
    ...require('../../tools/library/trips'),
    ...require('../../tools/recorder/createRecorder'),
  };
}

/**
 * A phone whose clock the test turns. `roomBytes` is its space beyond the 1 GB reserve, and
 * `beforeStep(name)` is called before each access to storage, where a test can inject a fault.
 */
export function createPhone({
  extension = 'mp4',
  roomBytes = 50e9,
  capBytes = Infinity,
  segmentSec = 180,
} = {}) {
  let tickers = new Set();
  let process = null;

  function startRecorder(app, services, isAlive) {
    const ownTickers = tickers;
    const recorder = app.createRecorder({
      services,
      setup: {muted: false},
      capBytes: () => capBytes,
      announce: event => phone.spoken.push(event),
      clock: {
        now: () => phone.now,
        every: (_ms, run) => ownTickers.add(run) && (() => ownTickers.delete(run)),
      },
    });
    async function mountCamera() {
      await null;
      if (!isAlive()) return;
      phone.camera.release();
      const view = phone.camera.view(recorder.store.getState().setup);
      recorder.setCamera({
        record: options => (isAlive() ? view.record(options) : new Promise(() => {})),
        stop: () => isAlive() && view.stop(),
      });
    }
    recorder.store.subscribe((now, before) => now.cameraKey !== before.cameraKey && mountCamera());
    mountCamera();
    return recorder;
  }

  const phone = {
    extension,
    now: Date.parse('2027-01-08T08:00:00Z'),
    disk: new Map(),
    records: new Map(),
    takes: [],
    spoken: [],
    wrongs: [],
    isDiskFull: false,
    beforeStep: () => {},

    isAlive: () => process !== null,
    state: () => phone.recorder.store.getState(),
    library: () => phone.app.recordings.all().sort(phone.app.oldestFirst),

    freeBytes() {
      let free = 1e9 + roomBytes;
      phone.disk.forEach(({size}) => (free -= size));
      return phone.isDiskFull ? 0 : free;
    },

    kill() {
      process = null;
      tickers = new Set();
      phone.camera.release();
    },

    /** Kills the app if it runs, and starts it. Resolves once it has done all it can for now. */
    async launch() {
      phone.kill();
      const own = {};
      process = own;
      const isAlive = () => process === own;
      const {asyncStorage, ...storage} = createStorage(phone, async (name, work) => {
        if (isAlive()) phone.beforeStep(name);
        return isAlive() ? work() : new Promise(() => {});
      });
      [...phone.disk.keys()]
        .filter(uri => uri.startsWith('temp/'))
        .forEach(uri => phone.disk.delete(uri));
      const app = loadApp(asyncStorage);
      const services = {...storage, camera: {folder: 'Camera', segmentSec: () => segmentSec}};
      Object.assign(phone, {app, services, recorder: startRecorder(app, services, isAlive)});
      Promise.all([app.recordings, app.clips, app.results].map(table => table.load()))
        .then(() => app.reconcile(services))
        .catch(error => error.code === 'diskFull' || phone.wrongs.push(error));
      await settle();
    },

    async record() {
      phone.recorder.start();
      await settle();
    },

    async pass(seconds) {
      await settle();
      for (let second = 0; second < seconds; second++) {
        phone.now += 1000;
        phone.camera.passSecond();
        await null;
        tickers.forEach(tick => tick());
        await settle();
      }
    },
  };
  phone.camera = createCamera(phone);
  return phone;
}

export async function recordingPhone(options) {
  const phone = createPhone(options);
  await phone.launch();
  await phone.record();
  return phone;
}
