// The only pixel work that detection does on the page's main thread.
import {clipTo} from '../geometry.js';

const OUTSIDE = '#808080';

let context;

/**
 * RGBA pixels of a region of the source, scaled to width × height, and the way back: `toSource`
 * maps a box in those pixels to the source. What lies outside the source is grey.
 */
export function crop(source, region, {width, height}) {
  context ??= new OffscreenCanvas(1, 1).getContext('2d', {willReadFrequently: true});
  const {canvas} = context;
  if (canvas.width < width) canvas.width = width;
  if (canvas.height < height) canvas.height = height;
  const zoomX = width / region.w;
  const zoomY = height / region.h;
  const {x, y, w, h} = clipTo(region, source);
  context.fillStyle = OUTSIDE;
  context.fillRect(0, 0, width, height);
  // Plain bilinear sampling skips pixels, and so thin strokes, once it halves the picture.
  context.imageSmoothingQuality = zoomX < 0.5 ? 'medium' : 'low';
  if (w > 0 && h > 0) {
    const target = [(x - region.x) * zoomX, (y - region.y) * zoomY, w * zoomX, h * zoomY];
    context.drawImage(source, x, y, w, h, ...target);
  }
  return {
    image: {data: context.getImageData(0, 0, width, height).data, width, height},
    toSource: box => ({
      x: region.x + box.x / zoomX,
      y: region.y + box.y / zoomY,
      w: box.w / zoomX,
      h: box.h / zoomY,
    }),
  };
}

/** The size nearest to region × scale that a model can take: each side a multiple of 32. */
export function inputSize(region, scale) {
  const side = length => 32 * Math.max(1, Math.round((length * scale) / 32));
  return {width: side(region.w), height: side(region.h)};
}

/** The scale that brings a region's longer side to `size`. */
export const scaleFor = (region, size) => size / Math.max(region.w, region.h);
