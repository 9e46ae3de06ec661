import {EngineError} from '../errors.js';
import {bitrateFor} from './bitrate.js';
import {createContext, fitWithin, freeCanvas} from './canvas.js';
import {checkOutput} from './checkOutput.js';
import {encoderTakesPlanes} from './encoderTakesPlanes.js';
import {glanceAt} from './glance.js';
import {createPlanePainter, isUpright, repaintOnCanvas} from './repaint.js';
import {KEY_FRAME_SEC, openVideoWriter} from './videoWriter.js';

const GLANCES = 3;
const SHARE_BEFORE_CHECK = 0.98;

/** H.264 takes even sides only, so an odd one is stretched by a pixel. */
function outputSize(video, maxSide) {
  const {width, height} = fitWithin(video, maxSide);
  return {width: width + (width % 2), height: height + (height % 2)};
}

/** Turns decoded frames into frames to encode. The first one settles which way they all go. */
function createRepainter(size, {paint, paintPlanes, needsPaint = () => true}) {
  const planes = createPlanePainter(size);
  let inPlanes;
  let context;
  return {
    async repaint({sec, untilSec, sample}) {
      const isPainted = needsPaint(sec, untilSec);
      inPlanes ??=
        Boolean(paintPlanes) && (await planes.isFaithful(sample)) && (await encoderTakesPlanes());
      if (inPlanes && planes.takes(sample)) {
        if (isUpright(sample) && !isPainted) return sample.clone();
        return planes.repaint(sample, surface => isPainted && paintPlanes(surface, sec, untilSec));
      }
      context ??= createContext(size, {alpha: false});
      return repaintOnCanvas(sample, context, () => isPainted && paint(context, sec, untilSec));
    },
    close: () => context && freeCanvas(context.canvas),
  };
}

/** The decoder and the encoder each work a few frames ahead of this loop, on their own threads. */
async function encodeFrames(video, {fromSec, toSec, repainter, writer}, job) {
  const lengthSec = toSec - fromSec;
  // Glances fall on key frames, so that reading them back decodes nothing else.
  const glanceStep = KEY_FRAME_SEC * Math.ceil(lengthSec / GLANCES / KEY_FRAME_SEC);
  const glances = [];
  let frames = 0;
  for await (const frame of video.frames({fromSec, toSec})) {
    const startSec = frame.sample.timestamp - video.originSec - fromSec;
    const sec = Math.max(0, startSec);
    const painted = await job.stage('paint', () => repainter.repaint(frame));
    try {
      painted.setTimestamp(sec);
      painted.setDuration(Math.max(0, Math.min(lengthSec, startSec + frame.sample.duration) - sec));
      if (sec >= glances.length * glanceStep) glances.push({sec, glance: glanceAt(painted)});
      await job.stage('encode', () => writer.add(painted));
    } finally {
      painted.close();
    }
    frames++;
    job.progress((SHARE_BEFORE_CHECK * sec) / lengthSec);
  }
  if (frames === 0) throw new EngineError('unreadableFile');
  await job.stage('encode', writer.finish);
  return {frames, glances};
}

/**
 * Writes an upright H.264 copy of an opened video to `outputUri`, with the same frames, timestamps
 * and sound, and checks it. Options:
 * - `paint(context, sec, untilSec)` draws over a frame; its times are on the source's timeline.
 * - `paintPlanes(surface, sec, untilSec)` does the same in YUV, and is used wherever it can be.
 * - `needsPaint(sec, untilSec)` is false for frames to leave alone.
 * - `fromSec`, `toSec`, `maxSide`, `bitrate` and `mute`.
 */
export async function reencodeVideo(video, options, job) {
  const {outputUri, mute} = options;
  const fromSec = Math.max(0, options.fromSec ?? 0);
  const toSec = Math.min(video.durationSec, options.toSec ?? Infinity);
  if (!(toSec > fromSec)) throw new EngineError('failed', {reason: 'the chosen part is empty'});
  const size = outputSize(video, options.maxSide);
  const bitrate = options.bitrate ?? bitrateFor(video, size);
  // Sound often outlasts the last frame a little, and is cut only where the picture is.
  const isCut = toSec < video.durationSec;
  const range = {start: video.originSec + fromSec, end: isCut ? video.originSec + toSec : Infinity};

  const writer = await openVideoWriter(video, {outputUri, range, bitrate, mute}, job);
  const repainter = createRepainter(size, options);
  try {
    const {frames, glances} = await encodeFrames(video, {fromSec, toSec, repainter, writer}, job);
    await job.stage('check', () => checkOutput({source: video, outputUri, size, glances}, job));
    job.progress(1);
    return {frames, ...size};
  } finally {
    repainter.close();
    await writer.close();
  }
}
