/** A canvas in memory rather than on the GPU, since its pixels will be read. */
export const createContext = ({width, height}, options) =>
  new OffscreenCanvas(width, height).getContext('2d', {willReadFrequently: true, ...options});

/** iOS counts a canvas against a fixed budget until it is collected, unless it is emptied. */
export function freeCanvas(canvas) {
  canvas.width = 0;
  canvas.height = 0;
}

/** The size scaled down, never up, so that neither side exceeds `maxSide`. */
export function fitWithin({width, height}, maxSide = Infinity) {
  const zoom = Math.min(1, maxSide / Math.max(width, height));
  const side = length => Math.max(1, Math.round(length * zoom));
  return {width: side(width), height: side(height)};
}

/** A new canvas of `size` that holds the box `region` of the source. */
export function copyRegion(source, {x, y, w, h}, size) {
  const context = createContext(size);
  context.imageSmoothingQuality = 'medium';
  context.drawImage(source, x, y, w, h, 0, 0, size.width, size.height);
  return context;
}

export const pixelsOf = context =>
  context.getImageData(0, 0, context.canvas.width, context.canvas.height);

/** JPEG has no opacity, and what is transparent would otherwise come out black. */
export function flattenOnWhite(context) {
  context.globalCompositeOperation = 'destination-over';
  context.fillStyle = 'white';
  context.fillRect(0, 0, context.canvas.width, context.canvas.height);
  context.globalCompositeOperation = 'source-over';
}
