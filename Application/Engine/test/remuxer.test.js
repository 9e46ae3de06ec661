import assert from 'node:assert/strict';
import {test} from 'node:test';
import {
  ALL_FORMATS,
  BufferSource,
  BufferTarget,
  EncodedAudioPacketSource,
  EncodedPacket,
  EncodedPacketSink,
  EncodedVideoPacketSource,
  Input,
  MovOutputFormat,
  MP4,
  Output,
} from 'mediabunny';
import {createRemuxer} from '../client/remuxer.js';

const PICTURE = {
  codec: 'avc1.42001f',
  codedWidth: 320,
  codedHeight: 180,
  description: Uint8Array.of(1, 0x42, 0, 0x1f, 0xff, 0xe0, 0),
};
const SOUND = {
  codec: 'mp4a.40.2',
  sampleRate: 48000,
  numberOfChannels: 1,
  description: Uint8Array.of(0x11, 0x88),
};

/** Four seconds as an iPhone holds them: turned, with sound. Nothing here decodes the packets. */
async function makeMov(options) {
  const output = new Output({format: new MovOutputFormat(options), target: new BufferTarget()});
  const [video, audio] = [new EncodedVideoPacketSource('avc'), new EncodedAudioPacketSource('aac')];
  output.addVideoTrack(video, {rotation: 90});
  output.addAudioTrack(audio);
  await output.start();
  for (let i = 0; i < 40; i++) {
    const isKey = i % 10 === 0;
    const slice = Uint8Array.of(0, 0, 4, 1, isKey ? 0x65 : 0x41, ...Array(1024).fill(i));
    await video.add(new EncodedPacket(slice, isKey ? 'key' : 'delta', i / 10, 0.1), {
      decoderConfig: PICTURE,
    });
    await audio.add(new EncodedPacket(Uint8Array.of(i, 1), 'key', i / 10, 0.1), {
      decoderConfig: SOUND,
    });
  }
  await output.finalize();
  return new Uint8Array(output.target.buffer);
}

function remuxerOver(stored) {
  return createRemuxer({
    size: async uri => stored[uri]?.length ?? null,
    readBytes: async (uri, start, end) => stored[uri].slice(start, end),
    async writeBytes(uri, position, bytes) {
      const grown = new Uint8Array(Math.max(stored[uri]?.length ?? 0, position + bytes.length));
      grown.set(stored[uri] ?? []);
      grown.set(bytes, position);
      stored[uri] = grown;
    },
  });
}

const open = bytes => new Input({source: new BufferSource(bytes), formats: ALL_FORMATS});

async function packetsOf(bytes) {
  const packets = [];
  for (const track of await open(bytes).getTracks()) {
    for await (const {timestamp, type, data} of new EncodedPacketSink(track).packets()) {
      packets.push([track.type, timestamp.toFixed(3), type, data.join()]);
    }
  }
  return packets;
}

test('a MOV becomes an MP4 of the same packets and rotation', async () => {
  const stored = {in: await makeMov()};
  await remuxerOver(stored).copyToMp4('in', {outputUri: 'out'});
  assert.equal(await open(stored.out).getFormat(), MP4);
  assert.equal(await (await open(stored.out).getPrimaryVideoTrack()).getRotation(), 90);
  assert.deepEqual(await packetsOf(stored.out), await packetsOf(stored.in));
});

test('a range plays for as long as was asked', async () => {
  const remuxer = remuxerOver({in: await makeMov()});
  await remuxer.copyToMp4('in', {outputUri: 'out', fromSec: 1.5, toSec: 3});
  assert.ok(Math.abs((await remuxer.measure('out')) - 1.5) < 0.11);
});

test('a MOV in fragments keeps all but its end when it is cut off', async () => {
  const whole = await makeMov({fastStart: 'fragmented'});
  const remuxer = remuxerOver({in: whole.slice(0, Math.round(0.9 * whole.length))});
  assert.ok((await remuxer.measure('in')) >= 3);
  await remuxer.copyToMp4('in', {outputUri: 'out'});
  assert.ok(Math.abs((await remuxer.measure('out')) - (await remuxer.measure('in'))) < 0.11);
});

test('a file with no index, no content or no existence measures 0', async () => {
  const unfinished = (await makeMov({fastStart: false})).slice(0, 30_000);
  const remuxer = remuxerOver({unfinished, empty: new Uint8Array()});
  for (const uri of ['unfinished', 'empty', 'missing']) assert.equal(await remuxer.measure(uri), 0);
});
