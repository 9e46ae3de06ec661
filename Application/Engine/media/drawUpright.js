/**
 * Paints a decoded frame over the whole of a canvas, turned and mirrored as players show it. It
 * never crops the frame: WebKit ignores a VideoFrame's source rectangle.
 */
export function drawUpright(sample, canvas) {
  const context = canvas.getContext('2d');
  const {width, height} = canvas;
  const [w, h] = sample.rotation % 180 ? [height, width] : [width, height];
  context.save();
  context.setTransform(sample.flip ? -1 : 1, 0, 0, 1, width / 2, height / 2);
  context.rotate((sample.rotation * Math.PI) / 180);
  context.drawImage(sample.toCanvasImageSource(), -w / 2, -h / 2, w, h);
  context.restore();
}
