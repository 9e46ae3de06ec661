// A scan's box can drift off its vehicle. Before anyone is accused, the detector looks again.
import {findObjects} from '../detection/findObjects.js';
import {centre, overlap, pad} from '../geometry.js';
import {withPictures} from './pictures.js';

const CLOSE_UP = {size: 256, minScore: 0.25};
// Lanes are judged to a fraction of a vehicle's width, and red lights to metres.
const AGREEMENT = {
  lane: {overlap: 0.6, shift: 0.12},
  other: {overlap: 0.7, shift: 0.08},
  redLight: {overlap: 0.35, shift: 0.4},
};

async function isThere(picture, box, limits) {
  const region = pad(box, Math.max(box.w, box.h));
  return (await findObjects(picture, {...CLOSE_UP, region})).some(
    found =>
      found.kind === 'vehicle' &&
      overlap(found.box, box) >= limits.overlap &&
      Math.abs(centre(found.box).x - centre(box).x) <= limits.shift * box.w,
  );
}

/** Whether, in each phase of a finding, a close-up finds the vehicle where the scan put it. */
export async function holdsUp(video, {kind, witnesses}) {
  const unproven = new Set(witnesses.map(({phase}) => phase));
  await withPictures(video, witnesses, async (picture, {phase, box}) => {
    if (unproven.has(phase) && (await isThere(picture, box, AGREEMENT[kind]))) {
      unproven.delete(phase);
    }
  });
  return unproven.size === 0;
}
