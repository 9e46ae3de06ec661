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
  return {
    size,
    photoFormat: Object.keys(PHOTO_SIGNATURES).find(name => PHOTO_SIGNATURES[name].test(head)),
    isMp4: /^.{4}(ftyp|moov|mdat|wide|free)/s.test(head) && head[0] === '\0',
    identity: `${uri}\n${size}\n${head}`,
  };
}
