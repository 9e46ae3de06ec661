import {yuvToRgba} from './yuvToRgba.js';

/**
 * Keeps upright YUV surfaces of one size, and draws them later without the browser's help: Chromium
 * caches every VideoFrame that a canvas draws, which costs half a gigabyte during a 1080p scan.
 */
export function createFrameStore({width, height}) {
  const spare = [];
  let image;

  /** Copies the surface. `draw` needs a full-size canvas; each `clone()` is closed on its own. */
  return function keep({planes, area}, colorSpace) {
    const data = spare.pop() ?? new Uint8Array(planes[0].data.length);
    data.set(planes[0].data);
    const copy = {area, planes: planes.map(plane => ({...plane, data}))};
    const holders = new Set();

    function draw(canvas) {
      image ??= new ImageData(width, height);
      yuvToRgba(copy, colorSpace, image.data);
      canvas.getContext('2d').putImageData(image, 0, 0);
    }

    function clone() {
      const close = () => holders.delete(close) && holders.size === 0 && spare.push(data);
      holders.add(close);
      return {draw, clone, close};
    }
    return clone();
  };
}
