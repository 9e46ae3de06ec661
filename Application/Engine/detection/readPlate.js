import {centre} from '../geometry.js';
import {runTask} from '../models/pool.js';
import {crop} from './crop.js';
import {boxAround, extend, surroundings} from './textLine.js';

const MAX_PATCH_WIDTH = 400;
const MIN_TEXT_SCORE = 0.04;
// A plate's border, in heights of its characters.
const BORDER = {along: 0.15, across: 0.33};

const lineAcross = box => ({...centre(box), length: 0.92 * box.w, height: 0.8 * box.h, angle: 0});

const moveLine = (line, from, to, zoom) => ({
  ...line,
  x: to.x + (line.x - from.x) * zoom,
  y: to.y + (line.y - from.y) * zoom,
  length: line.length * zoom,
  height: line.height * zoom,
});

/**
 * Reads a plate from the full-resolution source. The detection needs only a `box`; the `line` from
 * `findPlates` also helps with a steep plate. Resolves to the detection with what `judgePlate` needs:
 * `text` (if any plate number fits), `textScore`, `colour`, and `raw`, the text as seen, with no
 * grammar. With a `text`, `box` is fitted to the plate.
 * @param thorough votes over more views while there is doubt
 * @param isDoubtful spares the reader when a close look finds no text there
 */
export async function readPlate(source, detection, {thorough = true, isDoubtful = false} = {}) {
  const rough = detection.line ?? lineAcross(detection.box);
  const near = surroundings(rough);
  const around = boxAround({...near, length: 1.4 * near.length});
  const zoom = Math.min(1, MAX_PATCH_WIDTH / near.length);
  const size = {width: Math.ceil(around.w * zoom) + 2, height: Math.ceil(around.h * zoom) + 2};
  const region = {
    x: Math.floor(around.x),
    y: Math.floor(around.y),
    w: size.width / zoom,
    h: size.height / zoom,
  };
  const corner = {x: 0, y: 0};
  const {image} = crop(source, region, size);
  const options = {line: moveLine(rough, region, corner, zoom), thorough, isDoubtful};
  const {line, rowHeight, text, ...reading} = await runTask('textReader', image, options);
  if (reading.textScore < MIN_TEXT_SCORE) return {...detection, ...reading, text: undefined};

  const [along, across] = [BORDER.along * rowHeight, BORDER.across * rowHeight];
  const plate = extend(line, {left: along, right: along, top: across, bottom: across});
  return {
    ...detection,
    ...reading,
    text,
    box: boxAround(moveLine(plate, corner, region, 1 / zoom)),
  };
}
