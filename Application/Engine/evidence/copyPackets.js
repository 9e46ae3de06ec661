// Cuts and joins videos packet by packet, so that every frame is the camera's own.
import {
  EncodedAudioPacketSource,
  EncodedPacketSink,
  EncodedVideoPacketSource,
  MovOutputFormat,
  Mp4OutputFormat,
  Output,
} from 'mediabunny';
import {findSound} from '../media/copySound.js';
import {fileTarget} from '../media/rangedFiles.js';

// No H.264 or HEVC frame is stored further than this from its place in time.
const MAX_REORDERED_FRAMES = 16;

/** What is needed to copy from a container. Equal `signature`s can share one file. */
export async function describeStreams({input, track}) {
  const [sound] = (await findSound(input)).tracks;
  const picture = {
    track,
    codec: await track.getCodec(),
    config: await track.getDecoderConfig(),
    turn: {rotation: await track.getRotation(), flip: await track.getFlip()},
  };
  const soundConfig = await sound?.track.getDecoderConfig();
  const signature = JSON.stringify([picture.config, picture.turn, soundConfig]);
  return {picture, sound: sound && {...sound, config: soundConfig}, signature};
}

/** In stored order, the packets that show between two timestamps and those that they depend on. */
async function* packetsOf(track, start, end) {
  const sink = new EncodedPacketSink(track);
  const checked = {verifyKeyPackets: true};
  const first =
    (await sink.getKeyPacket(start, checked)) ?? (await sink.getFirstKeyPacket(checked));
  const late = [];
  for await (const packet of first ? sink.packets(first) : []) {
    if (packet.timestamp < end) yield* [...late.splice(0), packet];
    else if (packet.type === 'key' || late.push(packet) > MAX_REORDERED_FRAMES) return;
  }
}

/** One stream of all the parts, on the output's timeline. An edit list hides what falls before 0. */
async function* joinStream(parts, name) {
  let offsetSec = 0;
  for (const {video, streams, fromSec, toSec} of parts) {
    const [start, end] = [video.originSec + fromSec, video.originSec + toSec];
    for await (const packet of packetsOf(streams[name].track, start, end)) {
      const overlapsLastPart = name === 'sound' && offsetSec > 0 && packet.timestamp < start;
      if (!overlapsLastPart) yield packet.clone({timestamp: packet.timestamp - start + offsetSec});
    }
    offsetSec += toSec - fromSec;
  }
}

/** Writes `parts` ({video, streams, fromSec, toSec}), all of one signature, as one file. */
export async function copyPackets(parts, {uri, onSec}, job) {
  const {picture, sound} = parts[0].streams;
  const Format = sound?.isPcm ? MovOutputFormat : Mp4OutputFormat;
  const output = new Output({
    format: new Format({fastStart: false}),
    target: fileTarget(job.files, uri),
  });
  // The time of export is not the time of filming, and a portal might take it for that.
  output.setMetadataTags({creationTime: null});
  const pictureSource = new EncodedVideoPacketSource(picture.codec);
  const soundSource = sound && new EncodedAudioPacketSource(sound.codec);
  output.addVideoTrack(pictureSource, picture.turn);
  if (sound) output.addAudioTrack(soundSource);
  await output.start();

  const soundPackets = joinStream(sound ? parts : [], 'sound');
  let {value: heard} = await soundPackets.next();
  async function copySoundUntil(sec) {
    while (heard?.timestamp < sec) {
      await soundSource.add(heard, {decoderConfig: sound.config});
      ({value: heard} = await soundPackets.next());
    }
  }

  for await (const packet of joinStream(parts, 'picture')) {
    job.signal.throwIfAborted();
    await pictureSource.add(packet, {decoderConfig: picture.config});
    await copySoundUntil(packet.timestamp);
    onSec(Math.max(0, packet.timestamp));
  }
  await copySoundUntil(Infinity);
  await output.finalize();
}
