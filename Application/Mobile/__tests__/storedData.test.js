import AsyncStorage from '@react-native-async-storage/async-storage';
import {readFile} from 'node:fs/promises';
import {join} from 'node:path';
import stored from '../../../test/fixtures/phone-1.0/records.json';
import {blurJobs} from '../tools/blur/blurJobs';
import {findMasks} from '../tools/blur/findMasks';
import {drafts} from '../tools/contribute/drafts';
import {useOwnSpots} from '../tools/contribute/ownSpots';
import {useEntitlements} from '../tools/entitlementStore';
import {lastMoment, openSegments} from '../tools/library/filing';
import {fixAt, loadSpeedTrack} from '../tools/library/speedTrack';
import {clips, recordings, results} from '../tools/libraryStore';
import {useGimbalSettings, useWarningSettings} from '../tools/live/liveSettings';
import {useMapMemory} from '../tools/parking/spotCache';
import {readSpots} from '../tools/parking/spotStorage';
import {loadPersistedStores} from '../tools/persistedStore';
import {ensurePlateScan, loadPlateScan} from '../tools/plateScans';
import {useQuota} from '../tools/quotaStore';
import {useRecorderSettings} from '../tools/recorder/recorderSettings';
import {useSession} from '../tools/sessionStore';
import {useSettings} from '../tools/settingsStore';

const DOCUMENTS = join(__dirname, '../../../test/fixtures/phone-1.0/documents');
const TABLES = {
  recording: recordings,
  clip: clips,
  result: results,
  segment: openSegments,
  moment: lastMoment,
  blurJob: blurJobs,
  spotDraft: drafts,
};
const STORES = {
  settings: useSettings,
  recorder: useRecorderSettings,
  warning: useWarningSettings,
  gimbal: useGimbalSettings,
  quota: useQuota,
  entitlements: useEntitlements,
  session: useSession,
  parking: useMapMemory,
  ownSpots: useOwnSpots,
};

const entries = Object.entries(stored);
const isSpotRow = ([key]) => key.startsWith('spots:');

describe('what version 1.0 stored', () => {
  beforeAll(async () => {
    await AsyncStorage.multiSet(entries.map(([key, value]) => [key, JSON.stringify(value)]));
    await Promise.all([loadPersistedStores(), ...Object.values(TABLES).map(table => table.load())]);
  });

  test.each(entries.filter(entry => !isSpotRow(entry)))('%s opens whole', (key, value) => {
    const [kind, id] = key.split(':');
    const {formatVersion, ...record} = value;
    expect(id ? TABLES[kind].get(id) : STORES[kind].getState()).toMatchObject(
      id ? record : value.state,
    );
  });

  test('every cached spot opens', async () => {
    const spots = entries
      .filter(isSpotRow)
      .flatMap(([, row]) => row.spots)
      .map(([id, lat, lng, addressText]) => expect.objectContaining({id, lat, lng, addressText}));
    expect(spots.length).toBeGreaterThan(5);
    expect(await readSpots()).toEqual(expect.arrayContaining(spots));
  });

  test('the speed track and the plate scan open', async () => {
    const services = {files: {readText: uri => readFile(join(DOCUMENTS, uri), 'utf8')}};
    const {id} = recordings.all().find(({imported}) => !imported);
    const track = await loadSpeedTrack(services, id);
    expect(fixAt(track, 1)).toMatchObject({kmh: 40, lat: -34.9055, lng: -56.1851});
    expect(fixAt(track, 30)).toBeNull();
    expect((await loadPlateScan(services, id)).tracks.map(({text}) => text)).toContain('KS24TRX');
  });

  test('blurring does not trust its plate scan, but reuses a new one', async () => {
    const recording = recordings.all().find(({imported}) => !imported);
    const source = {type: 'video', recordingId: recording.id, range: {fromSec: 0, toSec: 1}};
    const track = {id: 'new', kind: 'plate', samples: [{sec: 0, box: {x: 0, y: 0, w: 9, h: 3}}]};
    const detector = {scanVideo: jest.fn(async () => ({tracks: [track]}))};
    const masksWith = async files =>
      (await findMasks({files, detector}, source, ['plates'])).map(({id}) => id);

    const old = {readText: uri => readFile(join(DOCUMENTS, uri), 'utf8')};
    expect(await masksWith(old)).toEqual(['plate:new']);

    let text = null;
    const fresh = {readText: async () => text, writeText: async (_uri, next) => (text = next)};
    await ensurePlateScan({files: fresh, detector}, recording);
    detector.scanVideo.mockClear();
    expect(await masksWith(fresh)).toEqual(['plate:new']);
    expect(detector.scanVideo).not.toHaveBeenCalled();
  });
});
