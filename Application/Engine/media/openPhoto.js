import {transfer} from 'comlink';
import {EngineError} from '../errors.js';
import {loadAsset} from '../page/assets.js';
import {keepLast} from './keepLast.js';
import {checkPhotoBytes} from './limits.js';
import {checkPhoto, isDisplayP3} from './photoBytes.js';
import {sniffFile} from './sniffFile.js';
import {withPhotoWorker} from './withPhotoWorker.js';

const withKept = keepLast(bitmap => bitmap.close());

async function decodeHeic(bytes, job) {
  const colorSpace = isDisplayP3(bytes) ? 'display-p3' : 'srgb';
  const {data, width, height} = await withPhotoWorker(job, async codecs =>
    codecs.decodeHeic(transfer(bytes, [bytes.buffer]), await loadAsset('heif-wasm')),
  );
  return createImageBitmap(new ImageData(data, width, height, {colorSpace}));
}

async function decode(uri, {size, photoFormat}, job) {
  const bytes = await job.files.readBytes(uri, 0, size);
  checkPhoto(bytes, photoFormat);
  try {
    // iPhones decode HEIC themselves, in hardware; Chromium has no decoder for it.
    return await createImageBitmap(new Blob([bytes])).catch(error =>
      photoFormat === 'heic' ? decodeHeic(bytes, job) : Promise.reject(error),
    );
  } catch {
    throw new EngineError('unreadableFile');
  }
}

/** Lends the upright photo to `work`. It is decoded once for probing, scanning, preview and export. */
export async function withPhoto(uri, job, work) {
  const file = await sniffFile(uri, job);
  if (!file.photoFormat) throw new EngineError('unreadableFile');
  checkPhotoBytes(file.size);
  return withKept(file.identity, () => decode(uri, file, job), work);
}

/** The upright photo, as an ImageBitmap that the caller closes. */
export const openPhoto = (uri, job) => withPhoto(uri, job, photo => createImageBitmap(photo));
