import {resolve} from 'node:path';
import {isMasked} from '@kerbsight/engine/media/mask.js';
import {about, openInterruptible, parseCommand, requireFile} from '../commandLine.js';

const USAGE = 'Usage: npm run -s engine -- detect [--find plates,faces] [--workers N] PHOTO...';

const round = value => Math.round(10 * value) / 10;

function objectOf({kind, text, samples: [{box}]}) {
  return {kind, box: {x: round(box.x), y: round(box.y), w: round(box.w), h: round(box.h)}, text};
}

/** For each photo, everything that the app would mask, before padding. */
export default async function* detect(args) {
  const {find, workers, paths} = parseCommand(args);
  if (paths.length === 0) throw new Error(USAGE);
  await Promise.all(paths.map(requireFile));

  const engine = await openInterruptible({workers});
  try {
    for (const file of paths) {
      const {tracks} = await about(file, engine.detector.scanPhoto(resolve(file), {find}));
      yield {file, objects: tracks.filter(isMasked).map(objectOf)};
    }
  } finally {
    await engine.close();
  }
}
