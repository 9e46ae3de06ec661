import {exportEvidence} from '@kerbsight/engine/client/evidence.js';
import {sum} from '@kerbsight/engine/violations/numbers.js';
import dayjs from 'dayjs';
import {codedError} from '../codedError';
import {ensureExportRoom, newExportFolder} from '../exportFolder';
import {recordedAt} from '../library/trips';
import {clips, holdRecording, recordings} from '../libraryStore';
import {captionLines, captionsOf, summaryOf} from './evidenceText';

// An iPhone's MOV may have become an MP4 since the outline was made.
const uriOf = part => recordings.get(part.recording.id).fileUri;

const bytesOf = ({recording, fromSec, toSec}) =>
  (recording.sizeBytes * (toSec - fromSec)) / clips.get(recording.id).endSec;

function orderOf({parts, stills, closeUp}) {
  const views = [
    ...stills.map((still, index) => ({...still, role: 'still', name: `still-${index + 1}`})),
    ...(closeUp ? [{...closeUp, name: closeUp.role}] : []),
  ];
  return {
    parts: parts.map(part => ({
      uri: uriOf(part),
      fromSec: part.fromSec,
      toSec: part.toSec,
      captions: captionsOf(part),
    })),
    stills: views.map(({part, ...view}) => ({
      ...view,
      uri: uriOf(part),
      lines: captionLines(part, view.sec),
    })),
  };
}

/**
 * Writes the files of an `outlineOf`, at no use, and protects their recordings, which an authority
 * may ask for. Resolves to `{files, summary, prefix, maxBytes}`.
 */
export async function prepareEvidence(services, {outline, maxBytes}, options) {
  const {parts, moment} = outline;
  const at = recordedAt(moment.part.recording, moment.sec);
  const folder = newExportFolder(services.files);
  const prefix = `${folder}/kerbsight-${at ? dayjs(at).format('YYYYMMDD-HHmmss') : 'evidence'}`;
  const holds = parts.map(({recording}) => holdRecording(recording.id));
  try {
    await ensureExportRoom(services.files, sum(parts.map(bytesOf)));
    const order = {...orderOf(outline), maxBytes, prefix};
    const files = await exportEvidence(services.engine, order, options);
    for (const {recording} of parts) await recordings.update(recording.id, {protected: true});
    return {files, prefix, maxBytes, summary: summaryOf(outline, files)};
  } catch (error) {
    await services.files.remove(folder);
    throw error;
  } finally {
    holds.forEach(letGo => letGo());
  }
}

/** Opens one share sheet with all the files and the summary. */
export async function shareAll({files, sharing}, evidence) {
  const summaryUri = `${evidence.prefix}-summary.txt`;
  await files.writeText(summaryUri, evidence.summary);
  await sharing.share(...evidence.files.map(({uri}) => uri), summaryUri);
}

/** Many portals' own apps pick only from the photo library. */
export async function saveAllToPhotos({photoLibrary}, evidence) {
  if (!(await photoLibrary.requestAccess())) throw codedError('photosRefused');
  for (const {uri} of evidence.files) await photoLibrary.save(uri);
}
