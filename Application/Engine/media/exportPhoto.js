import {transfer} from 'comlink';
import {EngineError} from '../errors.js';
import {area, intersection, wholePicture} from '../geometry.js';
import {copyRegion, fitWithin, flattenOnWhite, freeCanvas, pixelsOf} from './canvas.js';
import {STRIP_HEIGHT, stripPieces} from './jpegStrips.js';
import {MAX_CANVAS_PIXELS} from './limits.js';
import {carryMasks, maskBoxes, masksAt} from './mask.js';
import {maskCells} from './maskCells.js';
import {paintMask, reachOf} from './maskPaint.js';
import {withPhoto} from './openPhoto.js';
import {rgbaSurface} from './surfaces.js';
import {withPhotoWorker} from './withPhotoWorker.js';
import {PHOTO_QUALITY, writeImage} from './writeImage.js';

const TYPES = {jpg: 'image/jpeg', jpeg: 'image/jpeg', png: 'image/png', webp: 'image/webp'};
const OVERVIEW_SIDE = 2048;
const STRIP_WORKERS = 2;

function typeOf(outputUri) {
  const type = TYPES[outputUri.split('.').pop().toLowerCase()];
  if (!type) throw new EngineError('failed', {reason: 'a photo is saved as .jpg, .png or .webp'});
  return type;
}

/** Each mask's cells, taken once from a small copy, since a mask may span many strips. */
function cellsFromOverview(photo, masks, {strength}) {
  const size = fitWithin(photo, OVERVIEW_SIDE);
  const context = copyRegion(photo, wholePicture(photo), size);
  const surface = rgbaSurface(pixelsOf(context).data, wholePicture(size));
  freeCanvas(context.canvas);
  const small = carryMasks(masks, wholePicture(photo), surface.area);
  return small.map(mask => maskCells(surface, mask, strength));
}

/** Writes a photo that no iOS canvas can hold, at full size, a strip at a time. */
async function writeInStrips(photo, {masks, look, outputUri}, job) {
  const cells = cellsFromOverview(photo, masks, look);
  const count = Math.ceil(photo.height / STRIP_HEIGHT);
  const pieces = [];

  function maskedStrip(y) {
    const strip = {x: 0, y, w: photo.width, h: Math.min(STRIP_HEIGHT, photo.height - y)};
    const context = copyRegion(photo, strip, {width: strip.w, height: strip.h});
    flattenOnWhite(context);
    const {data, width, height} = pixelsOf(context);
    freeCanvas(context.canvas);
    masks.forEach((mask, i) => {
      if (area(intersection(reachOf(mask, look), strip)) > 0) {
        paintMask(rgbaSurface(data, strip), mask, cells[i], look);
      }
    });
    return transfer({data, width, height}, [data.buffer]);
  }

  let next = 0;
  async function encodeStrips(codecs) {
    while (next < count) {
      const index = next++;
      const jpeg = await codecs.encodeJpeg(maskedStrip(index * STRIP_HEIGHT), PHOTO_QUALITY);
      pieces[index] = stripPieces(jpeg, index, photo);
      job.progress((0.9 * next) / count);
    }
  }
  await Promise.all(Array.from({length: STRIP_WORKERS}, () => withPhotoWorker(job, encodeStrips)));
  await job.files.writeBytes(
    outputUri,
    0,
    new Uint8Array(await new Blob(pieces.flat()).arrayBuffer()),
  );
}

async function writeWhole(photo, {masks, look, outputUri, type}, job) {
  const context = copyRegion(photo, wholePicture(photo), photo);
  try {
    if (type === TYPES.jpg) flattenOnWhite(context);
    maskBoxes(context, masks, look);
    job.progress(0.5);
    await writeImage(context.canvas, outputUri, job, {type});
  } finally {
    freeCanvas(context.canvas);
  }
}

/** Saves the masked photo, upright and full-size, in the format that `outputUri` names. */
export async function exportPhoto({uri, tracks, look, outputUri}, job) {
  const type = typeOf(outputUri);
  return withPhoto(uri, job, async photo => {
    const {width, height} = photo;
    const masks = masksAt(tracks, 0, photo);
    const write =
      type === TYPES.jpg && width * height > MAX_CANVAS_PIXELS ? writeInStrips : writeWhole;
    await job.stage('encode', () => write(photo, {masks, look, outputUri, type}, job));
    return {frames: 1, width, height};
  });
}
