import {openEngine} from '../../dev/engine/driver.js';
import {nodeFiles} from '../../dev/engine/nodeFiles.js';
import {expect, test} from '../support/engineFixture.js';
import {
  colourAt,
  quartersOf,
  readPicture,
  secretBox,
  secretTrack,
  showsSecret,
} from '../support/pattern.js';
import {
  describeVideo,
  evenTimes,
  frameNumber,
  playedFrame,
  writePatternVideo,
} from '../support/patternVideo.js';

const SIZE = {width: 320, height: 180};
const THREE_SECONDS = {times: evenTimes(30, 10)};
const tracks = [secretTrack(SIZE)];

test('a mask covers every frame that shows during its range', async ({engine, codecs, file}) => {
  const uri = await writePatternVideo(codecs, file('in.mp4'), THREE_SECONDS);
  const drawn = secretTrack(SIZE, {manual: true, fromSec: 1.07, toSec: 1.53});
  const spared = secretTrack(SIZE, {id: 'own car', keep: true});
  const vehicle = secretTrack(SIZE, {id: 'vehicle', kind: 'vehicle'});
  await engine.media.exportMasked(uri, {
    tracks: [drawn, spared, vehicle],
    outputUri: file('out.mp4'),
  });

  const shown = [];
  for (const sec of [0.95, 1.05, 1.55, 1.65]) {
    shown.push(showsSecret(await playedFrame(codecs, file('out.mp4'), sec)));
  }
  expect(shown).toEqual([true, false, false, true]);
});

for (const sound of ['aac', 'pcm-s16']) {
  test(`a trim cuts the picture and ${sound} sound together`, async ({engine, codecs, file}) => {
    const uri = await writePatternVideo(codecs, file('in.mov'), {...THREE_SECONDS, sound});
    const [outputUri, progress] = [file('out.mov'), []];
    const options = {onProgress: share => progress.push(share)};
    const {frames} = await engine.media.exportMasked(
      uri,
      {tracks, fromSec: 1.4, toSec: 2.2, outputUri},
      options,
    );

    expect(frames).toBe(8);
    expect(progress).toEqual(progress.toSorted());
    expect(progress.at(-1)).toBe(1);
    const first = await playedFrame(codecs, outputUri, 0.05);
    expect([frameNumber(first), showsSecret(first)]).toEqual([14, false]);
    const {soundSpan} = await describeVideo(outputUri);
    expect(soundSpan[0]).toBeLessThanOrEqual(0);
    expect(soundSpan[0]).toBeGreaterThan(-0.11);
    expect(soundSpan[1]).toBeCloseTo(0.8, 3);
  });
}

test('a still is the frame at its time, cropped and scaled', async ({engine, codecs, file}) => {
  const uri = await writePatternVideo(codecs, file('in.mp4'), {...THREE_SECONDS, rotation: 90});
  const outputUri = file('still.jpg');
  expect(await engine.media.still(uri, {sec: 1.7, maxSide: 160, outputUri})).toEqual({
    width: 160,
    height: 90,
  });
  expect(frameNumber(await readPicture(outputUri))).toBe(17);

  const crop = {x: 200, y: 120, w: 500, h: 40};
  expect(await engine.media.still(uri, {sec: 99, crop, outputUri})).toEqual({
    width: 120,
    height: 40,
  });
  expect(quartersOf(await readPicture(outputUri))).toEqual(Array(4).fill('yellow'));
});

for (const style of ['blur', 'mosaic', 'solid']) {
  test(`the ${style} preview matches the export`, async ({engine, codecs, file}) => {
    const uri = await writePatternVideo(codecs, file('in.mp4'));
    const look = {tracks, style, strength: 3};
    await engine.media.still(uri, {...look, sec: 0.51, outputUri: file('preview.jpg')});
    await engine.media.exportMasked(uri, {...look, outputUri: file('out.mp4')});

    const pictures = [
      await readPicture(file('preview.jpg')),
      await playedFrame(codecs, file('out.mp4'), 0.51),
    ];
    expect(pictures.map(showsSecret)).toEqual([false, false]);
    const {x, y, w, h} = secretBox(SIZE);
    const [preview, exported] = pictures.map(picture =>
      evenTimes(20, 20).flatMap(share => colourAt(picture, x + share * w, y + share * h)),
    );
    const gap = preview.reduce((sum, level, i) => sum + Math.abs(level - exported[i]), 0);
    expect(gap / preview.length).toBeLessThan(8);
  });
}

const HOSTS = {
  'a file that has a direct address is read without the bridge': {readRange: null},
  'the bridge takes over if that address fails': {
    directUrl: path => nodeFiles.directUrl(`${path}.missing`),
  },
};
for (const [name, host] of Object.entries(HOSTS)) {
  test(name, async ({codecs, file}) => {
    const uri = await writePatternVideo(codecs, file('100% 行车 #1.mp4'));
    const direct = await openEngine({files: {...nodeFiles, ...host}});
    try {
      await direct.media.still(uri, {sec: 0.5, outputUri: file('still.jpg')});
      expect(frameNumber(await readPicture(file('still.jpg')))).toBe(15);
    } finally {
      await direct.close();
    }
  });
}

test('the page may reach no network', async ({engine}) => {
  const blockedBy = await engine.page.evaluate(
    url =>
      new Promise(resolve => {
        document.addEventListener('securitypolicyviolation', event =>
          resolve(event.effectiveDirective),
        );
        fetch(url, {mode: 'no-cors'}).then(
          () => resolve('nothing'),
          () => {},
        );
      }),
    'data:text/plain,reachable',
  );
  expect(blockedBy).toBe('connect-src');
});
