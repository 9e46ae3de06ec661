// Runs the engine in WebKitGTK, the nearest thing to an iPhone's WebView, and checks its pixels in
// Chromium: xvfb-run -a dbus-run-session node dev/webkit/check.js
import assert from 'node:assert/strict';
import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {after, test} from 'node:test';
import {overlap} from '@kerbsight/engine/geometry.js';
import {drivePhoto, driveVideo} from '../../test/support/driveFiles.js';
import {
  pattern,
  quartersOf,
  readPicture,
  secretTrack,
  showsSecret,
  UPRIGHT,
} from '../../test/support/pattern.js';
import {
  describeVideo,
  frameNumber,
  openCodecPage,
  playedFrame,
  writePatternVideo,
} from '../../test/support/patternVideo.js';
import {openEngine} from '../engine/driver.js';
import {openWebKitEngine} from './openWebKitEngine.js';

const webKit = await openWebKitEngine();
const chromium = await openEngine({workers: 2});
const codecs = await openCodecPage(chromium.browser);
const folder = await mkdtemp(join(tmpdir(), 'kerbsight-webkit-'));
const file = name => join(folder, name);
const textsOf = ({tracks}) => [...new Set(tracks.map(({text}) => text).filter(Boolean))].sort();

after(() => Promise.allSettled([webKit.close(), chromium.close(), rm(folder, {recursive: true})]));

test('the page runs in WebKit', async () => {
  assert.doesNotMatch((await webKit.started).userAgent, /Chrome/);
});

test('a photo gives the plates and boxes that it gives in Chromium', async () => {
  const uri = await drivePhoto();
  const find = ['plates', 'faces', 'vehicles'];
  const [found, expected] = await Promise.all(
    [webKit, chromium].map(({detector}) => detector.scanPhoto(uri, {find})),
  );
  assert.ok(textsOf(expected).length > 0);
  assert.deepEqual(textsOf(found), textsOf(expected));
  for (const {kind, samples} of expected.tracks.filter(
    track => track.text || track.kind === 'vehicle',
  )) {
    const isSame = track =>
      track.kind === kind && overlap(track.samples[0].box, samples[0].box) > 0.6;
    assert.ok(found.tracks.some(isSame), `a ${kind} is missing`);
  }
});

test('the plates of a video are found, and cannot be read in its export', async () => {
  const [uri, outputUri, find] = [await driveVideo({seconds: 1}), file('drive.mp4'), ['plates']];
  const readFrame = async (video, sec) => {
    await chromium.media.still(video, {sec, outputUri: file('frame.jpg')});
    return textsOf(await chromium.detector.scanPhoto(file('frame.jpg'), {find}));
  };
  const scan = await webKit.detector.scanVideo(uri, {find});
  assert.ok((await readFrame(uri, 0.5)).some(text => textsOf(scan).includes(text)));
  await webKit.media.exportMasked(uri, {tracks: scan.tracks, outputUri});
  for (const sec of [0, 0.5, 1]) assert.deepEqual(await readFrame(outputUri, sec), []);
});

const VIDEOS = {
  upright: {},
  turned: {rotation: 90},
  'mirrored and turned': {rotation: 270, flip: true},
  stretched: {pixelAspect: 2, rotation: 180},
};
for (const [name, options] of Object.entries(VIDEOS)) {
  test(`${name} video comes out upright and masked, with its timestamps and sound`, async () => {
    const size = {width: 360, height: 640};
    const uri = await writePatternVideo(codecs, file(`${name}.mp4`), {...size, ...options});
    const outputUri = file('out.mp4');
    await webKit.media.exportMasked(uri, {tracks: [secretTrack(size, {toSec: 0.5})], outputUri});

    const [was, is] = await Promise.all([uri, outputUri].map(describeVideo));
    assert.deepEqual(is, {...was, stored: {...size, rotation: 0}});
    for (const [sec, isShown] of [
      [0.01, false],
      [0.45, false],
      [0.85, true],
    ]) {
      const picture = await playedFrame(codecs, outputUri, sec);
      assert.deepEqual([quartersOf(picture), showsSecret(picture)], [UPRIGHT, isShown]);
    }
  });
}

test('a trimmed video starts at the chosen frame', async () => {
  const [uri, outputUri] = [await writePatternVideo(codecs, file('whole.mp4')), file('part.mp4')];
  const tracks = [secretTrack(await webKit.media.probe(uri), {toSec: 0.6})];
  await webKit.media.exportMasked(uri, {tracks, fromSec: 0.5, toSec: 0.7, outputUri});
  assert.deepEqual((await describeVideo(outputUri)).times, [0, 333, 667, 1000, 1333, 1667]);
  for (const i of [0, 2, 5]) {
    assert.equal(frameNumber(await playedFrame(codecs, outputUri, (i + 0.5) / 30)), 15 + i);
  }
});

test('turned, HEIC and very large photos come out upright and masked', async () => {
  await pattern({width: 240, height: 320})
    .rotate(270)
    .withMetadata({orientation: 6})
    .toFile(file('turned.jpg'));
  await pattern({width: 3611, height: 4843})
    .rotate(270)
    .withMetadata({orientation: 6})
    .toFile(file('large.jpg'));
  const heic = join(import.meta.dirname, '../../test/fixtures/pattern.heic');
  for (const uri of [file('turned.jpg'), heic, file('large.jpg')]) {
    const params = {
      tracks: [secretTrack(await webKit.media.probe(uri))],
      maxSide: 300,
      outputUri: file('out.jpg'),
    };
    for (const write of [webKit.media.exportMasked, webKit.media.still]) {
      await write(uri, params);
      const picture = await readPicture(params.outputUri);
      assert.deepEqual([uri, quartersOf(picture), showsSecret(picture)], [uri, UPRIGHT, false]);
    }
  }
});
