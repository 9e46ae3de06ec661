// The two ways to change a decoded frame. Each resolves to a new upright frame of the output's size,
// which the caller closes.
import {VideoSample} from 'mediabunny';
import {drawUpright} from './drawUpright.js';
import {difference, glanceAt, isBlack} from './glance.js';
import {yuvSurface} from './surfaces.js';
import {turnPlanes} from './turnPlanes.js';

const PLAIN_FORMATS = ['I420', 'NV12'];
const HDR_TRANSFERS = ['pq', 'hlg'];
const SAME_PICTURE_LEVELS = 3;

const timingOf = sample => ({
  timestamp: sample.microsecondTimestamp,
  duration: sample.microsecondDuration,
});

// The shapes of frame that have come through well, so that a video that opens on black is not slowed.
const provenShapes = new Set();

export const isUpright = sample => sample.rotation === 0 && !sample.flip;

/** Through a canvas, which scales and tone-maps any frame that the WebView can decode. */
export async function repaintOnCanvas(sample, context, paint) {
  drawUpright(sample, context.canvas);
  context.save();
  await paint(context);
  context.restore();
  return new VideoSample(new VideoFrame(context.canvas, timingOf(sample)));
}

/** In the frame's own YUV, which spares two colour conversions and leaves other pixels exact. */
export function createPlanePainter({width, height}) {
  let stored;
  let turned;

  /** Whether a frame is 8-bit, has even sides and needs no scaling. */
  function takes(sample) {
    const [w, h] = sample.rotation % 180 ? [height, width] : [width, height];
    const isPlain =
      PLAIN_FORMATS.includes(sample.format) && !HDR_TRANSFERS.includes(sample.colorSpace.transfer);
    return (
      isPlain && w % 2 === 0 && h % 2 === 0 && sample.codedWidth === w && sample.codedHeight === h
    );
  }

  /** The frame's upright surface, valid until the next frame is read. */
  async function read(sample) {
    stored ??= new Uint8Array(sample.allocationSize());
    const area = {x: 0, y: 0, w: sample.codedWidth, h: sample.codedHeight};
    let surface = yuvSurface(
      stored,
      await sample.copyTo(stored),
      area,
      sample.colorSpace.fullRange,
    );
    if (!isUpright(sample)) {
      turned ??= new Uint8Array(stored.length);
      surface = turnPlanes(surface, sample, {width, height}, turned);
    }
    return surface;
  }

  async function repaint(sample, paint) {
    const surface = await read(sample);
    paint(surface);
    const format = isUpright(sample) ? sample.format : 'I420';
    const frame = new VideoFrame(surface.planes[0].data, {
      format,
      layout: surface.planes.slice(0, format === 'NV12' ? 2 : 3),
      codedWidth: width,
      codedHeight: height,
      colorSpace: sample.colorSpace.toJSON(),
      ...timingOf(sample),
    });
    return new VideoSample(frame);
  }

  /** Whether this frame comes through unchanged. Some WebViews garble or refuse a frame's planes. */
  async function isFaithful(sample) {
    if (!takes(sample)) return false;
    const shape = [sample.format, width, height, sample.rotation, sample.flip].join();
    if (provenShapes.has(shape)) return true;
    const copy = await repaint(sample, () => {}).catch(() => null);
    if (!copy) return false;
    const [before, after] = [sample, copy].map(glanceAt);
    copy.close();
    if (!isBlack(before) && difference(before, after) < SAME_PICTURE_LEVELS) {
      provenShapes.add(shape);
    }
    return provenShapes.has(shape);
  }

  return {takes, read, repaint, isFaithful};
}
