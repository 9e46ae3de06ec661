// Videos of the test pattern: Chromium encodes the frames, Mediabunny wraps them here, and a plain
// <video> element plays them back.
import {readFile} from 'node:fs/promises';
import {pathToFileURL} from 'node:url';
import {
  ALL_FORMATS,
  BufferSource,
  EncodedAudioPacketSource,
  EncodedPacket,
  EncodedPacketSink,
  EncodedVideoPacketSource,
  FilePathTarget,
  Input,
  MovOutputFormat,
  Mp4OutputFormat,
  Output,
} from 'mediabunny';
import {colourAt, pattern, readPicture} from './pattern.js';

const SOUNDS = {
  aac: {
    codec: 'mp4a.40.2',
    description: Uint8Array.of(0x11, 0x88),
    samples: 1024,
    // Chromium cannot encode AAC. This is a silent mono frame, whose gain numbers the packet.
    dataOf: i => Uint8Array.of(0, 2 * i, 0, 7),
  },
  'pcm-s16': {
    codec: 'pcm-s16',
    samples: 24000,
    dataOf: i => Uint8Array.from({length: 48000}, (_, at) => (i + 7 * at) % 251),
  },
};
const SAMPLE_RATE = 48000;

export const evenTimes = (count, fps) => Array.from({length: count}, (_, i) => i / fps);

/** A page on file://, where WebCodecs is available. */
export async function openCodecPage(browser) {
  const page = await browser.newPage();
  await page.goto(pathToFileURL(import.meta.filename).href);
  return page;
}

/** Runs in the page. The grey square in the middle brightens by 8 levels a frame. */
async function encodeFrames({png, count, codec}) {
  const picture = await createImageBitmap(
    await (await fetch(`data:image/png;base64,${png}`)).blob(),
  );
  const {width, height} = picture;
  const context = new OffscreenCanvas(width, height).getContext('2d', {willReadFrequently: true});
  const encoded = {packets: []};
  const encoder = new VideoEncoder({
    error: console.error,
    output(chunk, {decoderConfig: config}) {
      const data = new Uint8Array(chunk.byteLength);
      chunk.copyTo(data);
      encoded.packets.push({data, type: chunk.type});
      if (config) {
        encoded.config ??= {
          ...config,
          description: config.description && new Uint8Array(config.description),
        };
      }
    },
  });
  encoder.configure({codec, width, height, bitrate: 12 * width * height});
  context.drawImage(picture, 0, 0);
  for (let i = 0; i < count; i++) {
    context.fillStyle = `rgb(${Array(3).fill((8 * i) % 256)})`;
    context.fillRect(0.45 * width, 0.45 * height, 0.1 * width, 0.1 * height);
    const frame = new VideoFrame(context.canvas, {timestamp: 33333 * i});
    encoder.encode(frame, {keyFrame: i % 12 === 0});
    frame.close();
  }
  await encoder.flush();
  return encoded;
}

export const frameNumber = picture =>
  Math.round(colourAt(picture, picture.width / 2, picture.height / 2)[1] / 8);

async function addSound(source, {samples, dataOf, ...config}, untilSec) {
  const decoderConfig = {...config, sampleRate: SAMPLE_RATE, numberOfChannels: 1};
  const duration = samples / SAMPLE_RATE;
  for (let i = 0; i * duration < untilSec; i++) {
    await source.add(new EncodedPacket(dataOf(i), 'key', i * duration, duration), {decoderConfig});
  }
}

/**
 * Writes a video that plays as the upright pattern at `width` × `height`, with a frame at each of
 * `times`. It carries a location, as a phone's does.
 */
export async function writePatternVideo(page, path, options = {}) {
  const {
    width = 320,
    height = 180,
    times = evenTimes(30, 30),
    rotation = 0,
    flip = false,
  } = options;
  const {sound = 'aac', pixelAspect = 1, fastStart = false, codec = 'avc'} = options;
  const stored = pattern({width: width / pixelAspect, height})
    .flop(flip)
    .rotate(-rotation);
  const {packets, config} = await page.evaluate(encodeFrames, {
    png: (await stored.png().toBuffer()).toString('base64'),
    count: times.length,
    codec: {avc: 'avc1.42003c', vp9: 'vp09.00.10.08'}[codec],
  });
  const decoderConfig = {
    ...config,
    displayAspectWidth: config.codedWidth * pixelAspect,
    displayAspectHeight: config.codedHeight,
  };

  const Format = path.endsWith('.mov') ? MovOutputFormat : Mp4OutputFormat;
  const output = new Output({format: new Format({fastStart}), target: new FilePathTarget(path)});
  const frames = new EncodedVideoPacketSource(codec);
  const soundSource = sound && new EncodedAudioPacketSource(sound);
  output.addVideoTrack(frames, {rotation, flip});
  if (sound) output.addAudioTrack(soundSource);
  output.setMetadataTags({comment: 'PrivatePhone', raw: {'©xyz': '+30.2741+120.1551/'}});
  await output.start();
  const lastGap = times.at(-1) - times.at(-2);
  for (const [i, {data, type}] of packets.entries()) {
    await frames.add(new EncodedPacket(data, type, times[i], times[i + 1] - times[i] || lastGap), {
      decoderConfig,
    });
  }
  if (sound) await addSound(soundSource, SOUNDS[sound], times.at(-1) + lastGap);
  await output.finalize();
  return path;
}

async function packetsOf(track) {
  const packets = [];
  if (track) {
    for await (const packet of new EncodedPacketSink(track).packets()) packets.push(packet);
  }
  return packets;
}

/** What a video file holds. Times are in tenths of a millisecond. */
export async function describeVideo(path) {
  const input = new Input({source: new BufferSource(await readFile(path)), formats: ALL_FORMATS});
  const track = await input.getPrimaryVideoTrack();
  const sound = await packetsOf(await input.getPrimaryAudioTrack());
  return {
    format: (await input.getFormat()).mimeType,
    stored: {
      width: await track.getCodedWidth(),
      height: await track.getCodedHeight(),
      rotation: await track.getRotation(),
    },
    times: (await packetsOf(track)).map(({timestamp}) => Math.round(1e4 * timestamp)),
    sound: Buffer.concat(sound.map(({data}) => data)),
    soundSpan: sound.length
      ? [sound[0].timestamp, sound.at(-1).timestamp + sound.at(-1).duration]
      : null,
  };
}

/** Runs in the page. */
async function showFrame({base64, sec, frameSec}) {
  const video = document.body.appendChild(document.createElement('video'));
  video.src = `data:video/mp4;base64,${base64}`;
  video.currentTime = sec;
  // The element's events can fire before their frame is ready to be drawn, so the frame is asked.
  function isShown() {
    if (video.error) throw new Error(video.error.message);
    if (video.readyState < video.HAVE_CURRENT_DATA || video.seeking) return false;
    try {
      const frame = new VideoFrame(video);
      frame.close();
      return Math.abs(frame.timestamp / 1e6 - frameSec) < 0.001;
    } catch {
      return false;
    }
  }
  while (!isShown()) await new Promise(resolve => setTimeout(resolve, 10));

  const canvas = Object.assign(document.createElement('canvas'), {
    width: video.videoWidth,
    height: video.videoHeight,
  });
  canvas.getContext('2d', {willReadFrequently: true}).drawImage(video, 0, 0);
  video.remove();
  return canvas.toDataURL().split(',')[1];
}

/** The picture that a player shows at `sec`. */
export async function playedFrame(page, path, sec) {
  const frameSec = (await describeVideo(path)).times.findLast(time => time <= 1e4 * sec) / 1e4;
  const png = await page.evaluate(showFrame, {
    base64: await readFile(path, 'base64'),
    sec,
    frameSec,
  });
  return readPicture(Buffer.from(png, 'base64'));
}
