import {drawCaption} from '../evidence/caption.js';
import {clipTo} from '../geometry.js';
import {copyRegion, freeCanvas} from '../media/canvas.js';
import {openVideo} from '../media/openVideo.js';
import {writeImage} from '../media/writeImage.js';
import {withPictures} from '../violations/pictures.js';

// Portals refuse very small pictures, so a close-up is enlarged.
const CLOSE_UP_WIDTH = 960;

/** Writes the frame at `sec`, or its `crop`, as a JPEG with `lines` of caption. */
export default async function stampStill({uri, outputUri, sec, crop, lines}, job) {
  const video = await openVideo(uri, job);
  try {
    await withPictures(video, [{sec}], async picture => {
      const region = crop && clipTo(crop, picture);
      const context = region
        ? copyRegion(picture, region, {
            width: CLOSE_UP_WIDTH,
            height: Math.round((CLOSE_UP_WIDTH * region.h) / region.w),
          })
        : picture.getContext('2d');
      drawCaption(context, lines);
      await writeImage(context.canvas, outputUri, job);
      freeCanvas(context.canvas);
    });
  } finally {
    video.close();
  }
}
