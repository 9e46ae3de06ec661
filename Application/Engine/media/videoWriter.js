import {MovOutputFormat, Mp4OutputFormat, Output, Quality, VideoSampleSource} from 'mediabunny';
import {EngineError} from '../errors.js';
import {addSound, findSound} from './copySound.js';
import {fileTarget} from './rangedFiles.js';

export const KEY_FRAME_SEC = 2;

/**
 * A new H.264 file that takes frames and carries the source's sound along. Nothing else is taken
 * from the source: no location, date, device tags, cover picture or data track.
 */
export async function openVideoWriter(source, {outputUri, range, bitrate, mute}, job) {
  const sound = mute ? {tracks: []} : await findSound(source.input);
  if (sound.unsupported) throw new EngineError('unsupportedCodec', {codec: sound.unsupported});
  const Format = sound.needsMov || /\.mov$/i.test(outputUri) ? MovOutputFormat : Mp4OutputFormat;
  const output = new Output({
    format: new Format({fastStart: false}),
    target: fileTarget(job.files, outputUri),
  });
  output.setMetadataTags({creationTime: null});

  let unwritten = 0;
  const picture = new VideoSampleSource({
    codec: 'avc',
    quality: new Quality({bitrate}),
    keyFrameInterval: KEY_FRAME_SEC,
    // Set here, because a frame rate on the track would also snap every timestamp to that rate.
    onEncoderConfig: config => Object.assign(config, {framerate: Math.min(60, source.fps)}),
    onEncodedPacket: () => unwritten--,
  });
  output.addVideoTrack(picture);
  const copiers = await Promise.all(
    sound.tracks.map(async each => {
      const end = Math.min(range.end, await source.endOf(each.track));
      return addSound(output, each, {...range, end});
    }),
  );
  const copySoundUntil = sec => Promise.all(copiers.map(copyUntil => copyUntil(sec)));
  await output.start();

  return {
    /** Resolves once the encoder has room for another frame, not when this one is encoded. */
    async add(sample) {
      unwritten++;
      await picture.add(sample);
      await copySoundUntil(sample.timestamp + sample.duration);
    },
    async finish() {
      await copySoundUntil(Infinity);
      await output.finalize();
      if (unwritten > 0) throw new EngineError('failed', {reason: 'the encoder dropped frames'});
    },
    async close() {
      // The failure that brought us here matters more than one in tidying up after it.
      if (output.state === 'started') await output.cancel().catch(() => {});
    },
  };
}
