import {readdir, readFile, writeFile} from 'node:fs/promises';
import {expect, test} from '../support/engineFixture.js';
import {pattern, secretTrack} from '../support/pattern.js';
import {describeVideo, evenTimes, writePatternVideo} from '../support/patternVideo.js';

const SIZE = {width: 320, height: 180};
const tracks = [secretTrack(SIZE)];

test.describe('a bad file is refused with its reason', () => {
  const video = options => async (codecs, path) =>
    readFile(await writePatternVideo(codecs, path, options));
  const photo = format => () => pattern(SIZE).toFormat(format).toBuffer();
  const cutOff =
    make =>
    async (...args) =>
      (await make(...args)).subarray(0, -300);
  const edited =
    (make, from, to) =>
    async (...args) =>
      Buffer.from((await make(...args)).toString('latin1').replaceAll(from, to), 'latin1');
  const CASES = {
    empty: [() => '', 'emptyFile'],
    text: [() => 'Dear diary', 'unreadableFile'],
    'MP4 cut off in its index': [cutOff(video()), 'truncatedFile'],
    'MP4 cut off in its frames': [cutOff(video({fastStart: 'in-memory'})), 'truncatedFile'],
    'cut-off fragmented MP4': [cutOff(video({fastStart: 'fragmented'})), 'truncatedFile'],
    'cut-off JPEG': [cutOff(photo('jpeg')), 'truncatedFile'],
    'cut-off PNG': [cutOff(photo('png')), 'truncatedFile'],
    'old picture codec': [
      edited(video(), 'avc1', 'mp4v'),
      'unsupportedCodec',
      {codec: 'MPEG-4 Visual'},
    ],
    'old sound codec': [edited(video(), /mp4a|esds/g, 'samr'), 'unsupportedCodec', {codec: 'AMR'}],
    'three hours': [video({times: [0, 3600, 7200], sound: null}), 'tooLong', {limit: '120 min'}],
    'wider than 4K': [video({width: 4200, height: 64, codec: 'vp9', times: [0, 1]}), 'tooLarge'],
    '150 MP': [
      edited(photo('jpeg'), '\x08\0\xb4\x01\x40', '\x08\x30\0\x30\0'),
      'tooLarge',
      {limit: '70 MP'},
    ],
  };
  for (const [name, [make, code, detail = {}]] of Object.entries(CASES)) {
    test(name, async ({engine, codecs, file}) => {
      await writeFile(file('in'), await make(codecs, file('in')));
      const outputUri = file(/JPEG|PNG|MP$/.test(name) ? 'out.jpg' : 'out.mp4');
      await expect(
        engine.media.exportMasked(file('in'), {tracks, outputUri}),
      ).rejects.toMatchObject({code, detail});
      expect(await readdir(file())).toEqual(['in']);
    });
  }

  test('unless sound that cannot be copied is given up', async ({engine, codecs, file}) => {
    await writeFile(file('in'), await CASES['old sound codec'][0](codecs, file('in')));
    expect(await engine.media.probe(file('in'))).toMatchObject({
      hasAudio: true,
      unsupportedAudio: 'AMR',
    });
    await engine.media.exportMasked(file('in'), {tracks, mute: true, outputUri: file('out.mp4')});
    expect((await describeVideo(file('out.mp4'))).soundSpan).toBeNull();
  });
});

test.describe('an export that stops leaves the original and nothing else', () => {
  const STOPS = {
    cancelled: (_engine, controller) => controller.abort(),
    diskFull: engine => (engine.disk.freeBytes = 100),
    pageKilled: engine => engine.page.close(),
  };
  for (const [code, stop] of Object.entries(STOPS)) {
    test(code, async ({engine, codecs, file}) => {
      const uri = await writePatternVideo(codecs, file('in.mp4'), {times: evenTimes(900, 30)});
      const original = await readFile(uri);
      const controller = new AbortController();
      const options = {
        signal: controller.signal,
        onProgress: share => share === 0 && stop(engine, controller),
      };
      const params = {tracks, outputUri: file('out.mp4')};

      await expect(engine.media.exportMasked(uri, params, options)).rejects.toMatchObject({code});
      expect(await readdir(file())).toEqual(['in.mp4']);
      expect(original.equals(await readFile(uri))).toBe(true);

      engine.disk.freeBytes = Infinity;
      expect(await engine.media.exportMasked(uri, {...params, toSec: 1})).toMatchObject({
        frames: 30,
      });
    });
  }
});

test.describe('a faulty WebView yields no file', () => {
  const FAULTS = {
    selfCheckFailed() {
      OffscreenCanvasRenderingContext2D.prototype.putImageData = () => {};
    },
    blackOutput() {
      const {encode} = VideoEncoder.prototype;
      VideoEncoder.prototype.encode = function ({timestamp}, options) {
        const size = {codedWidth: 320, codedHeight: 180};
        const black = new VideoFrame(new Uint8Array(4 * 320 * 180), {
          format: 'RGBX',
          ...size,
          timestamp,
        });
        encode.call(this, black, options);
        black.close();
      };
    },
    failed() {
      const {configure} = VideoEncoder.prototype;
      VideoEncoder.prototype.configure = function (config) {
        configure.call(this, {...config, height: 176});
      };
    },
  };
  for (const [code, fault] of Object.entries(FAULTS)) {
    test(code, async ({engine, codecs, file}) => {
      const uri = await writePatternVideo(codecs, file('in.mp4'));
      await engine.restart();
      await engine.page.evaluate(`({${fault}}).${code}()`);
      await expect(
        engine.media.exportMasked(uri, {tracks, outputUri: file('out.mp4')}),
      ).rejects.toMatchObject({code});
      expect(await readdir(file())).toEqual(['in.mp4']);
      await engine.restart();
    });
  }
});
