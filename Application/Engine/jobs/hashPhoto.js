import {hashPhoto as hashPixels} from '@kerbsight/rules/photoHash.js';
import {wholePicture} from '../geometry.js';
import {copyRegion, freeCanvas, pixelsOf} from '../media/canvas.js';
import {withPhoto} from '../media/openPhoto.js';

/** A photo's perceptual hash, from all of its pixels, as the server works it out. */
export default function hashPhoto({uri}, job) {
  return withPhoto(uri, job, photo => {
    const context = copyRegion(photo, wholePicture(photo), photo);
    try {
      return hashPixels(pixelsOf(context));
    } finally {
      freeCanvas(context.canvas);
    }
  });
}
