/** Writes `lines` in the top left corner, where neither a plate nor a signal is likely to be. */
export function drawCaption(context, lines) {
  const {width, height} = context.canvas;
  const size = Math.round(Math.min(width / 28, height / 26));
  const pitch = 1.3 * size;
  context.save();
  context.fillStyle = 'rgba(0, 0, 0, 0.55)';
  context.font = `600 ${size}px sans-serif`;
  const bandWidth = Math.max(
    ...lines.map(line => context.measureText(line.replace(/\d/g, '0')).width),
  );
  context.fillRect(0, 0, bandWidth + size, lines.length * pitch + size / 2);
  context.fillStyle = 'white';
  lines.forEach((line, index) =>
    context.fillText(line, size / 2, (index + 1) * pitch, width - size),
  );
  context.restore();
}

/** The lines of the last of `captions` ({fromSec, lines}) that has begun by `sec`. */
export const captionAt = (captions, sec) =>
  (captions.findLast(({fromSec}) => fromSec <= sec) ?? captions[0]).lines;
