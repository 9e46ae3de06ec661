import {detect} from '../detection/detect.js';
import {openPhoto} from '../media/openPhoto.js';

const trackOf = ({kind, box, text, textScore, colour}, index) => ({
  id: `${kind}-${index + 1}`,
  kind,
  samples: [{sec: 0, box}],
  ...(text && {text, confidence: textScore, colour, bestSec: 0}),
});

export default async function scanPhoto({uri, find}, job) {
  const photo = await job.stage('decode', () => openPhoto(uri, job));
  try {
    const options = {find, signal: job.signal, onProgress: job.progress};
    const found = await job.stage('detect', () => detect(photo, options));
    return {width: photo.width, height: photo.height, durationSec: 0, tracks: found.map(trackOf)};
  } finally {
    photo.close();
  }
}
