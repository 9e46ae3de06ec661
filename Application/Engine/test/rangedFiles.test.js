import assert from 'node:assert/strict';
import {test} from 'node:test';
import {
  EncodedAudioPacketSource,
  EncodedPacket,
  EncodedPacketSink,
  Input,
  MovOutputFormat,
  Output,
  QTFF,
} from 'mediabunny';
import {fileSource, fileTarget} from '../media/rangedFiles.js';
import {fromBase64, toBase64} from '../page/base64.js';

test('a file crosses in a few small ranges, each way, and arrives whole', async () => {
  const disk = Buffer.alloc(4e6);
  const lengths = [];
  let size = 0;
  const files = {
    size: async () => size,
    async readBytes(_uri, start, end) {
      lengths.push(end - start);
      return fromBase64(disk.toString('base64', start, end));
    },
    async writeBytes(_uri, position, bytes) {
      lengths.push(disk.write(toBase64(bytes), position, 'base64'));
      size = Math.max(size, position + bytes.length);
    },
  };
  const sound = Uint8Array.from({length: 3.2e6}, (_, i) => i % 253);

  const output = new Output({format: new MovOutputFormat(), target: fileTarget(files, 'a.mov')});
  const source = new EncodedAudioPacketSource('pcm-s16');
  const decoderConfig = {codec: 'pcm-s16', sampleRate: 8000, numberOfChannels: 1};
  output.addAudioTrack(source);
  await output.start();
  for (let sec = 0; sec < 200; sec++) {
    await source.add(
      new EncodedPacket(sound.slice(16000 * sec, 16000 * (sec + 1)), 'key', sec, 1),
      {decoderConfig},
    );
  }
  await output.finalize();

  const input = new Input({source: fileSource(files, 'a.mov'), formats: [QTFF]});
  const parts = [];
  for await (const {data} of new EncodedPacketSink(await input.getPrimaryAudioTrack()).packets()) {
    parts.push(data);
  }
  assert.ok(Buffer.concat(parts).equals(sound));
  assert.ok(Math.max(...lengths) <= 2 ** 19);
  assert.ok(lengths.length < 24, `${lengths.length} calls`);
});
