import {File} from 'expo-file-system';
import {readAsStringAsync} from 'expo-file-system/legacy';
import {files} from '../services/files';

// These run on the in-memory file system that expo-file-system ships for tests.

afterEach(() => jest.restoreAllMocks());

test('ranges are written in place and at the end, into folders that are made on the way', async () => {
  await files.writeRange('a/b/video.mp4', 0, btoa('hello'));
  await files.writeRange('a/b/video.mp4', 5, btoa(' road'));
  await files.writeRange('a/b/video.mp4', 0, btoa('J'));
  expect(await files.readText('a/b/video.mp4')).toBe('Jello road');
  expect([...(await files.readBytes('a/b/video.mp4', 6, 8))]).toEqual([114, 111]);
  expect(await files.list('a/b')).toMatchObject([
    {name: 'video.mp4', uri: 'a/b/video.mp4', size: 10},
  ]);
});

test('a range is read natively, but through a handle past 2 GB', async () => {
  const handle = {readBytes: () => Uint8Array.of(1, 2, 3), close: jest.fn()};
  jest.spyOn(File.prototype, 'open').mockReturnValue(handle);
  await files.readRange('big.mp4', 10, 13);
  expect(await files.readRange('big.mp4', 3e9, 3e9 + 3)).toBe('AQID');
  expect(handle.offset).toBe(3e9);
  expect(readAsStringAsync.mock.calls).toEqual([
    [expect.stringMatching(/document\/big.mp4$/), {encoding: 'base64', position: 10, length: 3}],
  ]);
});

test('text replaces a file and leaves no draft', async () => {
  await files.writeText('notes/scan.json', 'first');
  await files.writeText('notes/scan.json', '2nd');
  expect(await files.readText('notes/scan.json')).toBe('2nd');
  expect(await files.list('notes')).toHaveLength(1);
});

test('a file that is moved out of the temporary folder outlives it', async () => {
  await files.writeText(files.tempUri('kept'), 'a');
  await files.writeText(files.tempUri('left'), 'b');
  await files.move(files.tempUri('kept'), 'recordings/kept');
  await files.clearTemp();
  expect([await files.size('recordings/kept'), await files.size(files.tempUri('left'))]).toEqual([
    1,
    null,
  ]);
});

test('what is missing is no error', async () => {
  await files.remove('nowhere');
  expect([await files.list('nowhere'), await files.displayUri('nowhere')]).toEqual([[], null]);
});

test('a full disk is named as such', async () => {
  jest.spyOn(File.prototype, 'write').mockImplementation(() => {
    throw new Error('write failed: ENOSPC (No space left on device)');
  });
  await expect(files.writeText('full', 'x')).rejects.toMatchObject({code: 'diskFull'});
});
