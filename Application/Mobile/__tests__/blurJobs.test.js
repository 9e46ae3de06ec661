import {quotaMonth} from '@kerbsight/rules';
import AsyncStorage from '@react-native-async-storage/async-storage';
import {blurJobs, runBlurJob, settleBlurJobs} from '../tools/blur/blurJobs';
import {codedError} from '../tools/codedError';
import {notify} from '../tools/notify';
import {keptUses, useQuota} from '../tools/quotaStore';

jest.mock('../tools/notify');

const source = {type: 'video', uri: 'drive.mp4', durationSec: 10, outputExtension: 'mp4'};
const used = () => keptUses(quotaMonth(new Date()));
const store = AsyncStorage.setItem.getMockImplementation();
const fillDisk = () => AsyncStorage.setItem.mockRejectedValue(new Error('The disk is full.'));
let services;
let controller;

const run = () =>
  runBlurJob(
    services,
    {source, mode: 'plate', edit: {tracks: [], strength: 6}},
    {signal: controller.signal},
  );

beforeEach(async () => {
  AsyncStorage.setItem.mockImplementation(store);
  await AsyncStorage.clear();
  await blurJobs.load();
  useQuota.setState({ledgers: {}, reserved: 0});
  controller = new AbortController();
  services = {
    files: {
      tempUri: name => `temp/${name}`,
      size: async () => 100,
      freeBytes: async () => 1e9,
      remove: jest.fn(),
    },
    media: {exportMasked: jest.fn()},
    photoLibrary: {requestAccess: async () => true, save: jest.fn(async () => 'ph://1')},
  };
});

test('a finished job is in the photo library and costs one use', async () => {
  const uri = await run();
  expect(services.photoLibrary.save).toHaveBeenCalledWith(uri);
  expect(blurJobs.all()).toMatchObject([
    {sourceUri: 'drive.mp4', mode: 'plate', status: 'done', outputUri: 'ph://1', strength: 6},
  ]);
  expect(used()).toBe(1);
});

test.each([
  ['photosRefused', () => (services.photoLibrary.requestAccess = async () => false)],
  ['diskFull', () => (services.files.freeBytes = async () => 150)],
  ['pageKilled', () => services.media.exportMasked.mockRejectedValue(codedError('pageKilled'))],
  ['cancelled', () => services.media.exportMasked.mockImplementation(() => controller.abort())],
  ['notSaved', () => services.photoLibrary.save.mockRejectedValue(codedError('notSaved'))],
])('%s leaves no file and spends no use', async (code, arrange) => {
  arrange();
  await expect(run()).rejects.toMatchObject({code});
  const [job] = blurJobs.all();
  expect(job).toMatchObject({status: 'failed', outputUri: null});
  expect(services.files.remove).toHaveBeenLastCalledWith(expect.stringMatching(/exports\/./));
  expect(used()).toBe(0);
});

test('earlier copies give their room to a new one', async () => {
  services.files.freeBytes = async () => (services.files.remove.mock.lastCall ? 1e9 : 150);
  await run();
  expect(services.files.remove.mock.calls).toEqual([['temp/exports']]);
});

test('a saved copy is a success, even if it took the room for its own record', async () => {
  services.photoLibrary.save.mockImplementation(async () => {
    fillDisk();
  });
  await expect(run()).resolves.toMatch(/\.mp4$/);
  expect(used()).toBe(1);
  expect(notify).toHaveBeenCalled();
});

test('a disk too full for the record is named as the cause', async () => {
  services.files.freeBytes = async () => 0;
  fillDisk();
  await expect(run()).rejects.toMatchObject({code: 'diskFull'});
});

test('a job that a kill cut short is failed at the next launch', async () => {
  await new Promise(started => {
    services.media.exportMasked.mockImplementation(() => new Promise(started));
    run();
  });
  expect(blurJobs.all()[0].status).toBe('running');
  expect(await settleBlurJobs()).toBe(1);
  expect([blurJobs.all()[0].status, used()]).toEqual(['failed', 0]);
});
