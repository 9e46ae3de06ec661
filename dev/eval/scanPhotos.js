import {labelledFiles} from '../measuring/labelledFiles.js';
import {withEngine} from '../measuring/withEngine.js';

/** The labelled 'plates' or 'faces' photos of a folder, or every `stride`th, with what the engine finds. */
export async function scanPhotos(dir, kind, stride) {
  const photos = labelledFiles(dir, kind).filter((_, index) => index % stride === 0);
  if (photos.length === 0) return null;
  return withEngine({}, async ({detector}) => {
    const scanned = [];
    for (const photo of photos) {
      const {tracks} = await detector.scanPhoto(photo.path, {find: [kind]});
      scanned.push({...photo, detections: tracks.map(({samples: [{box}], text}) => ({box, text}))});
    }
    return scanned;
  });
}

/** A line for each figure that is under its `atLeast` or over its `atMost`. Null figures pass. */
export const missedLimits = (figures, {atLeast, atMost}) => [
  ...Object.entries(atLeast)
    .filter(([name, limit]) => figures[name] !== null && figures[name] < limit)
    .map(([name, limit]) => `${name} is ${figures[name]}, under ${limit}`),
  ...Object.entries(atMost)
    .filter(([name, limit]) => figures[name] > limit)
    .map(([name, limit]) => `${name} is ${figures[name]}, over ${limit}`),
];
