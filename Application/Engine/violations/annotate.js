import {centre, clamp, pad, union} from '../geometry.js';
import {copyRegion, fitWithin, freeCanvas} from '../media/canvas.js';
import {writeImage} from '../media/writeImage.js';
import {withPictures} from './pictures.js';

const MAX_SIDE = 1280;
const INK = {accused: '#FF6470', chosen: '#2F8CFF', road: '#FFC24B', edge: 'rgba(1, 9, 20, 0.7)'};

/** A copy of the line on either side of it, so that the paint itself stays in plain view. */
function rails(line, gap) {
  if (line.length === 0) return [];
  const angle = Math.atan2(line.at(-1).y - line[0].y, line.at(-1).x - line[0].x);
  return [-gap, gap].map(shift =>
    line.map(({x, y}) => ({x: x - shift * Math.sin(angle), y: y + shift * Math.cos(angle)})),
  );
}

function drawMarks(context, {kind, marks: {vehicle, line, lamp}}) {
  const weight = context.canvas.width / 180;
  const stroke = (colour, trace, thickness = 1) => {
    context.beginPath();
    trace();
    Object.assign(context, {strokeStyle: INK.edge, lineWidth: 1.7 * thickness * weight}).stroke();
    Object.assign(context, {strokeStyle: colour, lineWidth: thickness * weight}).stroke();
  };
  const outline = (colour, {x, y, w, h}) =>
    stroke(colour, () => context.roundRect(x, y, w, h, 2 * weight));

  Object.assign(context, {lineCap: 'round', lineJoin: 'round'});
  rails(line, 3 * weight).forEach(rail =>
    stroke(INK.road, () => rail.forEach(({x, y}) => context.lineTo(x, y)), 0.75),
  );
  if (lamp) outline(INK.road, pad(lamp, 3 * weight));
  outline(kind === 'none' ? INK.chosen : INK.accused, pad(vehicle, weight));
}

/** A wide band that holds the vehicle and the lamp: most of a portrait picture is sky and bonnet. */
function bandAround({vehicle, lamp}, {width, height}) {
  const subject = pad(union(vehicle, lamp ?? vehicle), width / 16);
  const h = Math.min(height, Math.max(subject.h, (9 * width) / 16));
  return {x: 0, y: clamp(centre(subject).y - h / 2, 0, height - h), w: width, h};
}

/** Writes a JPEG of a finding's moment, with the vehicle, the line and the lamp marked. */
export const writeAnnotatedStill = (video, finding, uri, job) =>
  withPictures(video, [finding], async picture => {
    const band = bandAround(finding.marks, video);
    drawMarks(picture.getContext('2d'), finding);
    const {canvas} = copyRegion(
      picture,
      band,
      fitWithin({width: band.w, height: band.h}, MAX_SIDE),
    );
    await writeImage(canvas, uri, job, {quality: 0.85});
    freeCanvas(canvas);
  });
