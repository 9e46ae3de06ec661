import {areRows, pointOn, surroundings} from '../textLine.js';
import {straighten} from './straighten.js';
import {findTextLines} from './textLines.js';

const WINDOW = {width: 192, height: 96};

/**
 * Looks again at a roughly known line, level and at the size that suits the text finder best.
 * Resolves to the main row of text there and, if it has one, the row above or below it.
 */
export async function locateRows(image, rough) {
  const around = surroundings(rough);
  const region = {x: -around.length / 2, y: -around.height / 2, w: around.length, h: around.height};
  const texts = await findTextLines(straighten(image, around, WINDOW.width, WINDOW.height), {
    region,
  });
  const shared = (offset, a, b) => Math.max(0, Math.min(a, b, (a + b) / 2 - Math.abs(offset)));
  const lines = texts
    .map(({line}) => ({
      ...line,
      ...pointOn(rough, line.x, line.y),
      angle: rough.angle + line.angle,
      weight: shared(line.x, line.length, rough.length) * shared(line.y, line.height, rough.height),
    }))
    .sort((a, b) => b.weight - a.weight);
  const [main, ...others] = lines;
  if (!(main?.weight > 0.15 * rough.length * rough.height)) return {main: rough, isText: false};
  return {main, second: others.find(line => areRows(main, line)), isText: true};
}
