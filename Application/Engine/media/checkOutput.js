import {EngineError} from '../errors.js';
import {difference, glanceAt, isBlack} from './glance.js';
import {openVideo} from './openVideo.js';

// Compression and colour rounding stay well under this; a cropped or blank frame does not.
const MAX_DIFFERENCE = 24;
// Truly black video compresses to almost nothing, so above this a black picture is a drawing fault.
const BLACK_BITS_PER_PIXEL = 0.02;

const failed = reason => new EngineError('failed', {reason});

/** Some WebViews decode HDR video and then draw every frame of it black. */
async function isDrawnBlack(source, glances) {
  if (!glances.every(({glance}) => isBlack(glance))) return false;
  const {averageBitrate, averagePacketRate} = await source.track.computePacketStats(120);
  return averageBitrate / averagePacketRate / (source.width * source.height) > BLACK_BITS_PER_PIXEL;
}

/** Reads a finished export back, and fails unless it has the size and the pictures that went in. */
export async function checkOutput({source, outputUri, size, glances}, job) {
  if (await isDrawnBlack(source, glances)) throw new EngineError('blackOutput');
  const output = await openVideo(outputUri, job);
  try {
    const waiting = [...glances];
    for await (const {sample} of output.framesAt(glances.map(({sec}) => sec))) {
      const {codedWidth: width, codedHeight: height} = sample;
      if (width !== size.width || height !== size.height) {
        throw failed(`the encoder made ${width} × ${height} of ${size.width} × ${size.height}`);
      }
      const written = glanceAt(sample);
      if (difference(written, waiting.shift().glance) > MAX_DIFFERENCE) {
        throw isBlack(written)
          ? new EngineError('blackOutput')
          : failed('the encoder changed the picture');
      }
    }
  } finally {
    output.close();
  }
}
