import {copyFile, readFile, writeFile} from 'node:fs/promises';
import sharp from 'sharp';
import {expect, test} from '../support/engineFixture.js';
import {
  pattern,
  quartersOf,
  readPicture,
  secretTrack,
  showsSecret,
  UPRIGHT,
} from '../support/pattern.js';
import {describeVideo, evenTimes, playedFrame, writePatternVideo} from '../support/patternVideo.js';

const PHOTO = {width: 240, height: 320};
const VIDEO = {width: 320, height: 180};
const PRIVATE = /PrivatePhone|\+30\.2741|Exif\0|ns\.adobe\.com/;

function expectUprightAndMasked(picture, size) {
  expect({width: picture.width, height: picture.height}).toEqual(size);
  expect(quartersOf(picture)).toEqual(UPRIGHT);
  expect(showsSecret(picture)).toBe(false);
}

/** Exports as the app does, under the extension that `probe` gives. */
async function exportSecret({media}, uri) {
  const {outputExtension, ...size} = await media.probe(uri);
  const outputUri = `${uri}.out.${outputExtension}`;
  await media.exportMasked(uri, {tracks: [secretTrack(size)], outputUri});
  return outputUri;
}

test.describe('photos', () => {
  // How the upright picture is stored under each orientation: mirrored, then turned clockwise.
  const STORED = [
    [false, 0],
    [true, 0],
    [false, 180],
    [true, 180],
    [true, 270],
    [false, 270],
    [true, 90],
    [false, 90],
  ];
  STORED.forEach(([mirrored, turn], i) => {
    test(`EXIF orientation ${i + 1} comes out upright, with no metadata`, async ({
      engine,
      file,
    }) => {
      await pattern(PHOTO)
        .flop(mirrored)
        .rotate(turn)
        .withMetadata({orientation: i + 1})
        .withExifMerge({IFD0: {Model: 'PrivatePhone'}, IFD3: {GPSLatitude: '30/1 16/1 27/1'}})
        .toFile(file('in.jpg'));
      expect(await readFile(file('in.jpg'), 'latin1')).toMatch(PRIVATE);
      const output = await exportSecret(engine, file('in.jpg'));
      expectUprightAndMasked(await readPicture(output), PHOTO);
      expect(await readFile(output, 'latin1')).not.toMatch(PRIVATE);
    });
  });

  test('HEIC is read, whatever the file is called', async ({engine, file}) => {
    await copyFile(new URL('../fixtures/pattern.heic', import.meta.url), file('相片 #1?.mp4'));
    const output = await exportSecret(engine, file('相片 #1?.mp4'));
    expect(output).toMatch(/\.jpg$/);
    expectUprightAndMasked(await readPicture(output), PHOTO);
  });

  for (const format of ['png', 'webp']) {
    test(`${format} keeps its transparency outside the mask`, async ({engine, file}) => {
      await pattern(PHOTO)
        .ensureAlpha(0.6)
        .toFile(file(`in.${format}`));
      const output = await exportSecret(engine, file(`in.${format}`));
      expectUprightAndMasked(await readPicture(output), PHOTO);
      expect((await sharp(output).stats()).channels[3]).toMatchObject({min: 153, max: 255});
    });
  }

  test('a photo too large for an iOS canvas keeps its full size', async ({engine, file}) => {
    const size = {width: 4843, height: 3611};
    await pattern(size).toFile(file('in.jpg'));
    expect(showsSecret(await readPicture(file('in.jpg')))).toBe(true);
    expectUprightAndMasked(await readPicture(await exportSecret(engine, file('in.jpg'))), size);
  });
});

test.describe('videos keep their frames, timestamps and sound', () => {
  const CASES = {
    'upright.mp4': {},
    'turned 90.mp4': {rotation: 90},
    'turned 180.mp4': {rotation: 180},
    'turned 270.mov': {rotation: 270},
    'mirrored.mp4': {rotation: 90, flip: true},
    'fragmented.mp4': {fastStart: 'fragmented', times: evenTimes(30, 10)},
    'silent.mp4': {sound: null},
    'variable rate.mp4': {times: [0, 0.02, 0.05, 0.3, 0.31, 0.5, 2.7, 2.75]},
    '60 fps.mp4': {times: evenTimes(60, 60)},
    '4K.mp4': {width: 3840, height: 2160, times: evenTimes(3, 10)},
    'wide pixels.mp4': {pixelAspect: 2},
    'dashcam PCM.mov': {sound: 'pcm-s16'},
    'odd size.mp4': {
      codec: 'vp9',
      width: 321,
      height: 181,
      rotation: 90,
      comesOut: {width: 322, height: 182},
    },
  };
  for (const [name, options] of Object.entries(CASES)) {
    test(name, async ({engine, codecs, file}) => {
      const {width, height} = {...VIDEO, ...options, ...options.comesOut};
      const uri = await writePatternVideo(codecs, file(name), options);
      const output = await exportSecret(engine, uri);

      const [before, after] = await Promise.all([uri, output].map(describeVideo));
      const format = options.sound === 'pcm-s16' ? 'video/quicktime' : 'video/mp4';
      expect(after).toEqual({...before, format, stored: {width, height, rotation: 0}});
      expect(showsSecret(await playedFrame(codecs, uri, 0.15))).toBe(true);
      expectUprightAndMasked(await playedFrame(codecs, output, 0.15), {width, height});
      expect(await readFile(uri, 'latin1')).toMatch(PRIVATE);
      expect(await readFile(output, 'latin1')).not.toMatch(PRIVATE);
    });
  }

  test('but not the frames that an edit list cuts off', async ({engine, codecs, file}) => {
    const times = evenTimes(30, 10).map(sec => sec - 0.5);
    const bytes = await readFile(
      await writePatternVideo(codecs, file('in.mp4'), {times, sound: null}),
    );
    const lengthAt = bytes.lastIndexOf('elst') + 12;
    bytes.writeUInt32BE(0.4 * bytes.readUInt32BE(lengthAt), lengthAt);
    await writeFile(file('in.mp4'), bytes);

    const after = await describeVideo(await exportSecret(engine, file('in.mp4')));
    expect(after.times).toEqual([0, 1, 2, 3, 4, 5, 6, 7, 8, 9].map(i => 1000 * i));
  });
});
