import {findSound} from '../media/copySound.js';
import {MAX_CANVAS_PIXELS} from '../media/limits.js';
import {withPhoto} from '../media/openPhoto.js';
import {readContainer} from '../media/readContainer.js';
import {sniffFile} from '../media/sniffFile.js';

// These may be screenshots or partly transparent, which JPEG would spoil.
const SAVED_AS_PNG = ['png', 'webp', 'gif'];

const describePhoto = ({width, height}, format) => ({
  type: 'photo',
  width,
  height,
  durationSec: 0,
  fps: 0,
  hasAudio: false,
  codec: format.toUpperCase(),
  outputExtension:
    SAVED_AS_PNG.includes(format) && width * height <= MAX_CANVAS_PIXELS ? 'png' : 'jpg',
});

/** Describes a file, or refuses it before the user spends any time on it. */
export default async function probe({uri}, job) {
  const {photoFormat} = await sniffFile(uri, job);
  if (photoFormat) return withPhoto(uri, job, photo => describePhoto(photo, photoFormat));

  const {width, height, durationSec, fps, codec, input} = await readContainer(uri, job);
  try {
    const {tracks, needsMov, unsupported} = await findSound(input);
    return {
      type: 'video',
      width,
      height,
      durationSec,
      fps,
      hasAudio: tracks.length > 0 || Boolean(unsupported),
      unsupportedAudio: unsupported,
      codec,
      outputExtension: needsMov ? 'mov' : 'mp4',
    };
  } finally {
    input.dispose();
  }
}
