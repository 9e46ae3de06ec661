import {exportPhoto} from '../media/exportPhoto.js';
import {exportVideo} from '../media/exportVideo.js';
import {lookOf} from '../media/mask.js';
import {sniffFile} from '../media/sniffFile.js';

/** Writes a masked copy of a photo or video to `outputUri`. Resolves to `{frames, width, height}`. */
export default async function exportMasked(params, job) {
  const look = lookOf(params);
  const {photoFormat} = await sniffFile(params.uri, job);
  const result = await (photoFormat ? exportPhoto : exportVideo)({...params, look}, job);
  job.progress(1);
  return result;
}
