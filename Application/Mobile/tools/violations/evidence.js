import {exportEvidence} from '@kerbsight/engine/client/evidence.js';
import {clamp} from '@kerbsight/engine/geometry.js';
import {listVehicles} from '@kerbsight/engine/violations/vehicles.js';
import dayjs from 'dayjs';
import {codedError} from '../codedError';
import {newExportFolder} from '../exportFolder';
import {loadSpeedTrack} from '../library/speedTrack';
import {recordedAt} from '../library/trips';
import {holdRecording, recordings} from '../libraryStore';
import {loadPlateScan} from '../plateScans';
import {bestView, cropAround} from './closeUp';
import {captionLines, captionsOf, summaryOf} from './evidenceText';
import {ownsTrack} from './recognition';
import {partsOf, reelOf} from './reel';

const STILL_LEAD_SEC = 0.5;
const MIN_STILL_GAP_SEC = 1.5;
const CLOSE_UP = {plate: {aspect: 16 / 9, margin: 2.2}, vehicle: {aspect: 16 / 9, margin: 1.2}};

/** Before, at and after the event; spread over the range if the event was trimmed away. */
export function stillTimes({sec, fromSec, toSec}, range) {
  if (sec <= range.fromSec || sec >= range.toSec) {
    return [0.2, 0.5, 0.8].map(share => range.fromSec + share * (range.toSec - range.fromSec));
  }
  return [
    Math.min(fromSec - STILL_LEAD_SEC, sec - MIN_STILL_GAP_SEC),
    sec,
    Math.max(toSec + STILL_LEAD_SEC, sec + MIN_STILL_GAP_SEC),
  ].map(each => clamp(each, range.fromSec, range.toSec));
}

/** The `{part, sec}` that a second of the reel falls on. */
function locate(parts, reelSec) {
  const part = parts.findLast(({startSec}) => startSec <= reelSec) ?? parts[0];
  return {part, sec: clamp(reelSec - part.startSec, part.fromSec, part.toSec)};
}

async function findCloseUp(services, recordingId, {trackId}, range) {
  const scan = trackId && (await loadPlateScan(services, recordingId));
  const vehicle = scan && listVehicles(scan).find(each => ownsTrack(each, trackId));
  const view = vehicle && bestView(scan, vehicle, range);
  if (!view) return [];
  const role = view.isPlate ? 'plate' : 'vehicle';
  return [{role, name: role, reelSec: view.sec, crop: cropAround(view.box, CLOSE_UP[role])}];
}

async function writeFiles(services, {recordingId, subject, range, maxBytes}, parts, options) {
  const times = stillTimes(subject, range);
  const views = [
    ...times.map((reelSec, index) => ({role: 'still', name: `still-${index + 1}`, reelSec})),
    ...(await findCloseUp(services, recordingId, subject, range)),
  ];
  const stills = views.map(({reelSec, ...view}) => {
    const {part, sec} = locate(parts, reelSec);
    return {...view, uri: part.recording.fileUri, sec, lines: captionLines(part, sec)};
  });
  const cuts = parts.map(part => ({
    uri: part.recording.fileUri,
    fromSec: part.fromSec,
    toSec: part.toSec,
    captions: captionsOf(part),
  }));

  const moment = locate(parts, times[1]);
  const at = recordedAt(moment.part.recording, moment.sec);
  const folder = newExportFolder(services.files);
  const prefix = `${folder}/kerbsight-${at ? dayjs(at).format('YYYYMMDD-HHmmss') : 'evidence'}`;
  try {
    const files = await exportEvidence(
      services.engine,
      {parts: cuts, stills, maxBytes, prefix},
      options,
    );
    return {files, prefix, summary: summaryOf({parts, moment, subject, files})};
  } catch (error) {
    await services.files.remove(folder);
    throw error;
  }
}

/**
 * Writes the files of a report for a `range` of a recording's reel, at no use. `subject` is the
 * event: `{sec, fromSec, toSec, kind?, plateText?, trackId?}`. Resolves to `{files, summary, prefix}`.
 */
export async function prepareEvidence(services, request, options) {
  const segments = partsOf(reelOf(recordings.get(request.recordingId)), request.range);
  const holds = segments.map(({recording}) => holdRecording(recording.id));
  try {
    const parts = await Promise.all(
      segments.map(async part => ({
        ...part,
        speedTrack: await loadSpeedTrack(services, part.recording.id),
      })),
    );
    return await writeFiles(services, request, parts, options);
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
