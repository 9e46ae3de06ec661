import {centre} from '../geometry.js';
import {runTask} from '../models/pool.js';
import {crop} from './crop.js';
import {boxAround} from './textLine.js';

const MAX_LINE_HEIGHT = 56;

const lineAcross = box => ({...centre(box), length: 0.92 * box.w, height: 0.8 * box.h, angle: 0});

/**
 * Reads a plate from the full-resolution source. The detection needs only a `box`; the `line` from
 * `findPlates` also straightens it. Resolves to the detection with its text and colour.
 * @param thorough votes over several views when the first leaves doubt
 */
export async function readPlate(source, detection, {thorough = true} = {}) {
  const line = detection.line ?? lineAcross(detection.box);
  const around = boxAround({
    ...line,
    length: line.length + 4 * line.height,
    height: 3 * line.height,
  });
  const zoom = Math.min(1, MAX_LINE_HEIGHT / line.height);
  const size = {width: Math.ceil(around.w * zoom) + 2, height: Math.ceil(around.h * zoom) + 2};
  const region = {
    x: Math.floor(around.x),
    y: Math.floor(around.y),
    w: size.width / zoom,
    h: size.height / zoom,
  };
  const inPatch = {
    x: (line.x - region.x) * zoom,
    y: (line.y - region.y) * zoom,
    length: line.length * zoom,
    height: line.height * zoom,
    angle: line.angle,
  };
  const {image} = crop(source, region, size);
  const {text, probability, raw, colour} = await runTask('textReader', image, {
    line: inPatch,
    thorough,
  });
  return {
    ...detection,
    text: probability > 0.15 ? text : undefined,
    textScore: probability,
    colour,
    raw,
  };
}
