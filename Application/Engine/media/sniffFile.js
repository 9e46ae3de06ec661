import {EngineError} from '../errors.js';

const HEAD_BYTES = 16384;

const PHOTO_SIGNATURES = {
  jpeg: /^\xff\xd8\xff/,
  png: /^\x89PNG/,
  webp: /^RIFF.{4}WEBP/s,
  gif: /^GIF8/,
  bmp: /^BM.{4}\0{4}/s,
  avif: /^.{4}ftypavi[fs]/s,
  heic: /^.{4}ftyp(hei[cxms]|hev[cx]|mif1|msf1)/s,
};

// Real media that the engine does not read: older dashcams' video, and raw photos.
const FOREIGN_SIGNATURES = {AVI: /^RIFF.{4}AVI /s, 'TIFF/DNG': /^(II\*\0|MM\0\*)/};

const nameIn = (signatures, head) =>
  Object.keys(signatures).find(name => signatures[name].test(head));

/**
 * What a file is, by its first bytes and never by its name. `photoFormat` is unset for anything but
 * a photo; `identity` changes when the file is replaced.
 */
export async function sniffFile(uri, job) {
  const size = await job.files.size(uri);
  if (size === 0) throw new EngineError('emptyFile');
  if (!size) throw new EngineError('unreadableFile');
  const head = String.fromCharCode(
    ...(await job.files.readBytes(uri, 0, Math.min(size, HEAD_BYTES))),
  );
  const foreign = nameIn(FOREIGN_SIGNATURES, head);
  if (foreign) throw new EngineError('unsupportedCodec', {codec: foreign});
  return {
    size,
    photoFormat: nameIn(PHOTO_SIGNATURES, head),
    isMp4: /^.{4}(ftyp|moov|mdat|wide|free)/s.test(head) && head[0] === '\0',
    identity: `${uri}\n${size}\n${head}`,
  };
}
