import {greyOf} from './contrast.js';

function meanColour({data}, pixels) {
  const [red, green, blue] = [0, 1, 2].map(
    channel =>
      pixels.reduce((sum, pixel) => sum + data[4 * pixel + channel], 1) / (pixels.length || 1),
  );
  const top = Math.max(red, green, blue);
  return {red: red / top, green: green / top, blue: blue / top};
}

/**
 * The ground of a straightened line of text: blue, yellow, green, white or black. Undefined for a
 * colour that no plate has, such as a tail light's.
 */
export function plateColour(image) {
  const grey = greyOf(image);
  const byBrightness = [...grey.keys()].sort((a, b) => grey[a] - grey[b]);
  const third = Math.floor(grey.length / 3);
  const dark = meanColour(image, byBrightness.slice(0, third));
  const light = meanColour(image, byBrightness.slice(third));
  const levelAt = share => grey[byBrightness[Math.floor(share * grey.length)]];
  // The ground covers more than the characters do, so the median lies nearer to it.
  const isInkLighter = 2 * levelAt(0.5) < levelAt(0.05) + levelAt(0.95);

  const blueness = Math.min(dark.blue - dark.red, 2 * (dark.blue - dark.green));
  if (blueness > (isInkLighter ? 0.15 : 0.55)) return 'blue';
  if (light.red - Math.max(light.green, light.blue) > 0.4) return undefined;
  if (light.green - light.red > 0.09 && light.green - light.blue > 0.02) return 'green';
  if (Math.min(light.red, light.green) - light.blue > 0.3 && !isInkLighter) return 'yellow';
  return isInkLighter ? 'black' : 'white';
}
