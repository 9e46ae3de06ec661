// A scan's box can drift off its vehicle. Before anyone is accused, the detector looks again.
import {findObjects} from '../detection/findObjects.js';
import {centre, overlap, pad} from '../geometry.js';
import {withPictures} from './pictures.js';

const CLOSE_UP = {size: 192, minScore: 0.25};
// Lanes are judged to a fraction of a vehicle's width, and red lights to metres.
const AGREEMENT = {
  lane: {overlap: 0.55, shift: 0.15, share: 1},
  other: {overlap: 0.65, shift: 0.1, share: 1},
  redLight: {overlap: 0.35, shift: 0.4, share: 0.6},
};

/** Whether a close-up finds a vehicle in the boxes that a finding rests on. */
export async function holdsUp(video, {kind, witnesses}) {
  const limits = AGREEMENT[kind];
  const looks = await withPictures(video, witnesses, async (picture, {box}) => {
    const region = pad(box, 0.6 * Math.max(box.w, box.h));
    return (await findObjects(picture, {...CLOSE_UP, region})).some(
      found =>
        found.kind === 'vehicle' &&
        overlap(found.box, box) >= limits.overlap &&
        Math.abs(centre(found.box).x - centre(box).x) <= limits.shift * box.w,
    );
  });
  return looks.filter(Boolean).length >= limits.share * looks.length;
}
