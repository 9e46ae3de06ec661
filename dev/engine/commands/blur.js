import {stat} from 'node:fs/promises';
import {extname, resolve} from 'node:path';
import {lookOf} from '@kerbsight/engine/media/mask.js';
import {about, openInterruptible, parseCommand, requireFile} from '../commandLine.js';

const USAGE =
  'Usage: npm run -s engine -- blur [--find plates,faces] [--style blur|mosaic|solid] ' +
  '[--strength 1-10] [--workers N] IN OUT';
const EXTENSIONS = {photo: ['.jpg', '.jpeg', '.png', '.webp'], video: ['.mp4', '.mov', '.m4v']};

/** Compares the files themselves, since a link or another spelling can name the same one. */
async function checkOutputPath(input, output) {
  const [original, existing] = await Promise.all([stat(input), stat(output).catch(() => null)]);
  if (existing?.isFile() === false) throw new Error(`${output}: OUT must be a file.`);
  if (existing?.dev === original.dev && existing.ino === original.ino) {
    throw new Error('OUT is the same file as IN, and the original is never overwritten.');
  }
}

async function blurFile({detector, media}, uri, {find, look, outputUri}) {
  const {type, unsupportedAudio} = await media.probe(uri);
  if (unsupportedAudio) {
    throw new Error(`Its sound is ${unsupportedAudio}, which cannot be copied.`);
  }
  if (!EXTENSIONS[type].includes(extname(outputUri).toLowerCase())) {
    throw new Error(`It is a ${type}, so OUT must end in one of ${EXTENSIONS[type].join(' ')}`);
  }
  await detector.warm(find);

  const startedAt = performance.now();
  const {tracks} = await (type === 'photo' ? detector.scanPhoto : detector.scanVideo)(uri, {find});
  const {frames} = await media.exportMasked(uri, {tracks, outputUri, ...look});
  const seconds = Math.round(performance.now() - startedAt) / 1000;
  const texts = tracks.filter(({kind, text}) => kind === 'plate' && text).map(({text}) => text);
  return {frames, seconds, plates: [...new Set(texts)]};
}

/** Finds and masks as the app does when nobody edits the boxes. */
export default async function* blur(args) {
  const {find, workers, style, strength, paths} = parseCommand(args, ['style', 'strength']);
  if (paths.length !== 2) throw new Error(USAGE);
  const [input, output] = paths;
  const look = lookOf({style, strength: strength && Number(strength)});
  await requireFile(input);
  await checkOutputPath(input, output);

  const engine = await openInterruptible({workers});
  try {
    yield await about(
      input,
      blurFile(engine, resolve(input), {find, look, outputUri: resolve(output)}),
    );
  } finally {
    await engine.close();
  }
}
