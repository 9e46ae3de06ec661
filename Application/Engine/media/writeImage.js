import {EngineError} from '../errors.js';

export const PHOTO_QUALITY = 0.92;

/** Encodes a canvas, which holds pixels and nothing else, so no metadata can reach the file. */
export async function writeImage(
  canvas,
  uri,
  job,
  {type = 'image/jpeg', quality = PHOTO_QUALITY} = {},
) {
  const blob = await canvas.convertToBlob({type, quality});
  if (blob.type !== type) throw new EngineError('unsupportedCodec', {codec: type});
  await job.files.writeBytes(uri, 0, new Uint8Array(await blob.arrayBuffer()));
}
