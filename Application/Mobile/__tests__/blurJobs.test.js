import {quotaMonth} from '@kerbsight/rules';
import AsyncStorage from '@react-native-async-storage/async-storage';
import {blurJobs, runBlurJob, settleBlurJobs} from '../tools/blur/blurJobs';
import {codedError} from '../tools/codedError';
import {keptUses, useQuota} from '../tools/quotaStore';

const source = {type: 'video', uri: 'drive.mp4', durationSec: 10, outputExtension: 'mp4'};
const used = () => keptUses(quotaMonth(new Date()));
let services;
let controller;

const run = () =>
  runBlurJob(
    services,
    {source, mode: 'plate', edit: {tracks: [], strength: 6}},
    {signal: controller.signal},
  );

beforeEach(async () => {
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
  expect(services.files.remove.mock.calls).toEqual([[`temp/${job.id}`]]);
  expect(used()).toBe(0);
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
