// Sound is copied packet by packet: iOS 17 cannot encode it, and a copy loses nothing.
import {EncodedAudioPacketSource, EncodedPacketSink, PCM_AUDIO_CODECS} from 'mediabunny';
import {codecName} from './readContainer.js';

// A decoder needs the packets just before a cut. The output's edit list keeps them silent.
const LEAD_IN_SEC = 0.08;

/**
 * A video's sound: the `tracks` that can be copied, whether they need a MOV (a dashcam's PCM, which
 * few players accept in an MP4), and the codec's name as `unsupported` if none can be.
 */
export async function findSound(input) {
  const all = await input.getAudioTracks();
  const tracks = [];
  for (const track of all) {
    const codec = await track.getCodec();
    if (codec) tracks.push({track, codec, isPcm: PCM_AUDIO_CODECS.includes(codec)});
  }
  return {
    tracks,
    needsMov: tracks.some(({isPcm}) => isPcm),
    unsupported: all.length > 0 && tracks.length === 0 ? await codecName(all[0]) : undefined,
  };
}

/** A PCM packet can last a second, so it is cut to the sample. */
function cutPcm(packet, {start, end}, sampleRate) {
  const count = Math.round(packet.duration * sampleRate);
  const indexAt = time =>
    Math.min(count, Math.max(0, Math.round((time - packet.timestamp) * sampleRate)));
  const [from, to] = [indexAt(start), indexAt(end)];
  const width = packet.data.length / count;
  if (!Number.isInteger(width)) return packet;
  return packet.clone({
    data: packet.data.subarray(from * width, to * width),
    timestamp: packet.timestamp + from / sampleRate,
    duration: (to - from) / sampleRate,
  });
}

/**
 * Adds the part of a sound track between the timestamps `range.start` and `range.end` to the
 * output. Resolves to `copyUntil(sec)`, which keeps the copy abreast of the picture.
 */
export async function addSound(output, {track, codec, isPcm}, range) {
  const sink = new EncodedPacketSink(track);
  const first = await sink.getPacket(range.start - (isPcm ? 0 : LEAD_IN_SEC));
  const packets = sink.packets(first ?? undefined);
  const decoderConfig = await track.getDecoderConfig();
  const source = new EncodedAudioPacketSource(codec);
  let {value: packet} = await packets.next();
  const isInRange = packet?.timestamp < range.end && (await track.computeDuration()) > range.start;
  if (!isInRange) return async () => {};
  output.addAudioTrack(source, {disposition: await track.getDisposition()});

  return async function copyUntil(sec) {
    while (packet && packet.timestamp < Math.min(range.end, range.start + sec)) {
      const kept = isPcm ? cutPcm(packet, range, decoderConfig.sampleRate) : packet;
      if (kept.data.length > 0) {
        const duration = Math.min(kept.duration, range.end - kept.timestamp);
        const moved = kept.clone({timestamp: kept.timestamp - range.start, duration});
        await source.add(moved, {decoderConfig});
      }
      ({value: packet} = await packets.next());
    }
  };
}
