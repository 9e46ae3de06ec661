import {EngineError} from '../errors.js';
import {area, clipTo, wholePicture} from '../geometry.js';
import {copyRegion, createContext, fitWithin, flattenOnWhite, freeCanvas} from '../media/canvas.js';
import {keepLast} from '../media/keepLast.js';
import {carryMasks, maskBoxes, masksAt} from '../media/mask.js';
import {withPhoto} from '../media/openPhoto.js';
import {openVideo} from '../media/openVideo.js';
import {sniffFile} from '../media/sniffFile.js';
import {writeImage} from '../media/writeImage.js';

const MAX_SIDE = 4096;
const QUALITY = 0.85;

const withKeptFrame = keepLast(frame => freeCanvas(frame.picture));

async function decodeFrame(uri, sec, job) {
  const video = await openVideo(uri, job);
  try {
    for await (const frame of video.framesAt([sec])) {
      const {canvas} = createContext(video);
      frame.draw(canvas);
      return {picture: canvas, sec: frame.sec, untilSec: frame.untilSec};
    }
    throw new EngineError('unreadableFile');
  } finally {
    video.close();
  }
}

function compose({picture, sec, untilSec}, {crop, maxSide, tracks = [], ...look}) {
  const region = crop ? clipTo(crop, picture) : wholePicture(picture);
  if (!area(region)) throw new EngineError('failed', {reason: 'the crop lies outside the picture'});
  const size = fitWithin(
    {width: region.w, height: region.h},
    Math.min(MAX_SIDE, maxSide ?? MAX_SIDE),
  );
  const context = copyRegion(picture, region, size);
  flattenOnWhite(context);
  maskBoxes(
    context,
    carryMasks(masksAt(tracks, sec, picture, untilSec), region, wholePicture(size)),
    look,
  );
  return context.canvas;
}

/** Writes a JPEG of a photo or of the frame at `sec`. With `tracks`, it is masked as an export is. */
export default async function still({uri, sec = 0, outputUri, ...view}, job) {
  const {photoFormat, identity} = await sniffFile(uri, job);
  const canvas = photoFormat
    ? await withPhoto(uri, job, picture => compose({picture, sec: 0}, view))
    : await withKeptFrame(
        `${sec} ${identity}`,
        () => decodeFrame(uri, sec, job),
        frame => compose(frame, view),
      );
  try {
    await writeImage(canvas, outputUri, job, {quality: QUALITY});
    return {width: canvas.width, height: canvas.height};
  } finally {
    freeCanvas(canvas);
  }
}
