const median = values => values.sort((a, b) => a - b)[values.length >> 1];

/** The ground colour of a straightened plate: blue, yellow, green, white or black. */
export function plateColour({data}) {
  // The ground covers more of a plate than its characters do.
  const [red, green, blue] = [0, 1, 2].map(channel =>
    median(data.filter((_, index) => index % 4 === channel)),
  );
  const brightest = Math.max(red, green, blue, 1);
  if ((blue - red) / brightest > 0.3 && (blue - green) / brightest > 0.12) return 'blue';
  if ((Math.min(red, green) - blue) / brightest > 0.25 && red > 0.95 * green) return 'yellow';
  if ((green - red) / brightest > 0.1 && green > 0.98 * blue) return 'green';
  const greens = data.filter((_, index) => index % 4 === 1);
  const inkIsLighter = greens.reduce((sum, value) => sum + value, 0) / greens.length > green;
  return inkIsLighter && brightest < 80 ? 'black' : 'white';
}
