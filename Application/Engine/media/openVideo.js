import {VideoSampleSink} from 'mediabunny';
import {EngineError} from '../errors.js';
import {drawUpright} from './drawUpright.js';
import {readContainer} from './readContainer.js';

// Times are stored to the millisecond, so one may fall just before the frame that it names.
const TIME_SLACK_SEC = 0.001;

const frameOf = (sample, originSec) => ({
  sec: Math.max(0, sample.timestamp - originSec),
  untilSec: sample.timestamp + sample.duration - originSec - TIME_SLACK_SEC,
  sample,
  draw: canvas => drawUpright(sample, canvas),
});

/**
 * Opens a video for reading frame by frame, on the player's timeline. A frame is
 * `{sec, untilSec, draw(canvas), sample}`, valid until the next is asked for; `draw` scales the
 * upright picture to the canvas's size.
 */
export async function openVideo(uri, job) {
  const video = await readContainer(uri, job);
  const {input, track, originSec, durationSec} = video;
  const sink = new VideoSampleSink(track);
  const firstTimestamp = await track.getFirstTimestamp();
  const endAt = sec => originSec + Math.min(sec, durationSec) - TIME_SLACK_SEC;
  const timestampAt = sec =>
    Math.max(
      firstTimestamp,
      Math.min(originSec + Math.max(0, sec) + TIME_SLACK_SEC, endAt(Infinity)),
    );

  async function* asFrames(samples) {
    try {
      for await (const sample of samples) {
        try {
          job.signal.throwIfAborted();
          yield frameOf(sample, originSec);
        } finally {
          sample?.close();
        }
      }
    } catch (error) {
      throw error instanceof EngineError
        ? error
        : new EngineError('unreadableFile', {reason: error.message});
    }
  }

  /** A stream may open on frames that cannot be decoded; the first that can stands in for them. */
  async function* samplesAt(secs) {
    for await (const sample of sink.samplesAtTimestamps(Array.from(secs, timestampAt))) {
      if (sample) yield sample;
      else {
        for await (const first of sink.samples()) {
          yield first;
          break;
        }
      }
    }
  }

  return {
    ...video,
    frames: ({fromSec, toSec} = {}) =>
      asFrames(sink.samples(timestampAt(fromSec ?? 0), endAt(toSec ?? Infinity))),
    framesAt: secs => asFrames(samplesAt(secs)),
    close: () => input.dispose(),
  };
}
