import {exportEvidence} from '@kerbsight/engine/client/evidence.js';
import {ALL_FORMATS, BufferSource, EncodedPacketSink, Input} from 'mediabunny';
import {readFile} from 'node:fs/promises';
import {driveVideo} from '../support/driveFiles.js';
import {expect, test} from '../support/engineFixture.js';
import {colourAt, quartersOf, UPRIGHT} from '../support/pattern.js';
import {
  describeVideo,
  frameNumber,
  playedFrame,
  writePatternVideo,
} from '../support/patternVideo.js';

const part = (uri, fromSec, toSec) => ({
  uri,
  fromSec,
  toSec,
  captions: [{fromSec, lines: ['12:00:00']}],
});
const evidenceOf = (engine, file, parts, maxBytes = 30e6) =>
  exportEvidence(engine.client, {parts, stills: [], maxBytes, prefix: file('evidence')});

async function storedFrames(path) {
  const input = new Input({source: new BufferSource(await readFile(path)), formats: ALL_FORMATS});
  const frames = [];
  for await (const {data} of new EncodedPacketSink(await input.getPrimaryVideoTrack()).packets()) {
    frames.push(Buffer.from(data).toString('base64'));
  }
  return frames;
}

test('the original joins segments with their own bytes, and the copy adds a caption', async ({
  engine,
  codecs,
  file,
}) => {
  const segment = await writePatternVideo(codecs, file('segment.mp4'), {rotation: 90});
  const [original, stamped, ...others] = await evidenceOf(engine, file, [
    part(segment, 0.5, 1),
    part(segment, 0, 0.49),
  ]);
  expect(others).toEqual([]);

  // The cut at frame 15 depends on the key frame at 12, which is stored but not shown.
  const frames = await storedFrames(segment);
  expect(await storedFrames(original.uri)).toEqual([...frames.slice(12), ...frames.slice(0, 15)]);
  const corners = [];
  for (const {uri} of [original, stamped]) {
    const picture = await playedFrame(codecs, uri, 0.05);
    expect(quartersOf(picture)).toEqual(UPRIGHT);
    expect(frameNumber(picture)).toBe(16);
    expect(frameNumber(await playedFrame(codecs, uri, 0.75))).toBe(7);
    expect((await describeVideo(uri)).soundSpan[1]).toBeCloseTo(1, 1);
    corners.push(Math.max(...colourAt(picture, 1, 1).slice(0, 3)));
  }
  expect(corners[1]).toBeLessThan(0.7 * corners[0]);
});

test('segments of different formats stay separate files', async ({engine, codecs, file}) => {
  const small = await writePatternVideo(codecs, file('small.mp4'));
  const large = await writePatternVideo(codecs, file('large.mov'), {
    width: 640,
    height: 360,
    sound: 'pcm-s16',
  });
  const files = await evidenceOf(engine, file, [part(small, 0, 1), part(large, 0, 1)]);
  expect(files.map(({name}) => name)).toEqual([
    'evidence-original-1.mp4',
    'evidence-original-2.mov',
    'evidence-stamped-1.mp4',
    'evidence-stamped-2.mov',
  ]);
});

test('the copy comes out under the chosen size, or not at all', async ({engine, file}) => {
  const parts = [part(await driveVideo({scenario: 'green', seconds: 3}), 0, 3)];
  const [original, stamped] = await evidenceOf(engine, file, parts, 300e3);
  expect(original.bytes).toBeGreaterThan(300e3);
  expect(stamped.bytes).toBeLessThanOrEqual(300e3);
  expect((await describeVideo(stamped.uri)).times).toHaveLength(45);
  await expect(evidenceOf(engine, file, parts, 5e3)).rejects.toMatchObject({code: 'doesNotFit'});
});
