import {expect, test} from '@playwright/test';
import {spawnSync} from 'node:child_process';
import {
  copyFileSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  symlinkSync,
  writeFileSync,
} from 'node:fs';
import {join} from 'node:path';
import sharp from 'sharp';
import {drivePhoto, driveVideo} from '../support/driveFiles.js';

const ROOT = join(import.meta.dirname, '../..');
let folder;

/** Runs the command as a user would who stands in `folder`. */
function engine(...args) {
  const command = ['--prefix', ROOT, 'run', '-s', 'engine', '--', ...args];
  const {status, stdout, stderr} = spawnSync('npm', command, {cwd: folder, encoding: 'utf8'});
  return {
    status,
    stderr,
    lines: stdout
      .split('\n')
      .filter(Boolean)
      .map(line => JSON.parse(line)),
  };
}

const textsOf = ({objects}) => objects.map(({text}) => text).filter(Boolean);

test.beforeEach(() => {
  folder = test.info().outputPath('files');
  mkdirSync(folder, {recursive: true});
});

test('blur hides the plates that detect reads in a photo', async () => {
  copyFileSync(await drivePhoto(), join(folder, 'my drive.jpg'));
  const blurred = engine('blur', '--find', 'plates', 'my drive.jpg', 'out.webp');
  expect(blurred).toMatchObject({status: 0, lines: [{frames: 1, seconds: expect.any(Number)}]});
  expect((await sharp(join(folder, 'out.webp')).metadata()).format).toBe('webp');

  const [before, after] = engine('detect', '--find', 'plates', 'my drive.jpg', 'out.webp').lines;
  expect(before.file).toBe('my drive.jpg');
  expect(Object.keys(before.objects[0].box)).toEqual(['x', 'y', 'w', 'h']);
  expect(textsOf(before).length).toBeGreaterThan(0);
  expect(blurred.lines[0].plates).toEqual(textsOf(before));
  expect(textsOf(after)).toEqual([]);
});

test('blur counts the frames and plates of a video', async () => {
  const {status, lines} = engine(
    'blur',
    '--find',
    'plates,faces',
    await driveVideo({seconds: 1}),
    'out.mp4',
  );
  expect({status, lines}).toMatchObject({status: 0, lines: [{frames: 15}]});
  expect(lines[0].plates.length).toBeGreaterThan(0);
  expect(readdirSync(folder)).toEqual(['out.mp4']);
});

test('a failure gives its cause, and leaves the folder as it was', () => {
  writeFileSync(join(folder, 'notes.mp4'), 'Dear diary');
  symlinkSync('notes.mp4', join(folder, 'link.mp4'));
  const FAILURES = [
    [['blur', 'notes.mp4', 'out.mp4'], /notes\.mp4: .*not a photo or video/],
    [['blur', 'link.mp4', 'notes.mp4'], /never overwritten/],
    [['blur', '--strength', '11', 'notes.mp4', 'out.mp4'], /strength must be 1 to 10/],
    [['detect', '--find', 'cats', 'notes.mp4'], /--find takes/],
    [['detect', 'missing.jpg'], /missing\.jpg: There is no such file/],
    [['sharpen'], /Usage/],
  ];
  for (const [args, cause] of FAILURES) {
    expect(engine(...args)).toEqual({status: 1, lines: [], stderr: expect.stringMatching(cause)});
  }
  expect(readdirSync(folder)).toEqual(['link.mp4', 'notes.mp4']);
  expect(readFileSync(join(folder, 'notes.mp4'), 'utf8')).toBe('Dear diary');
});
