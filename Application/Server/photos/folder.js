import {mkdir, rm, writeFile} from 'node:fs/promises';
import path from 'node:path';

const SIZES = ['full', 'thumb'];

/** A file's place under the photo folder. Blob keys are the server's own random ids. */
export const photoFile = (blobKey, size) => `${blobKey.slice(0, 2)}/${blobKey}.${size}.jpg`;

export async function writePhotoFiles(photoDir, blobKey, files) {
  const place = size => path.join(photoDir, photoFile(blobKey, size));
  await mkdir(path.dirname(place('full')), {recursive: true});
  await Promise.all(SIZES.map(size => writeFile(place(size), files[size], {flush: true})));
}

export const removePhotoFiles = (photoDir, blobKey) =>
  Promise.all(SIZES.map(size => rm(path.join(photoDir, photoFile(blobKey, size)), {force: true})));
