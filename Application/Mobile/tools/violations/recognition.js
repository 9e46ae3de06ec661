import {recognise} from '@kerbsight/engine/client/violations.js';
import {isViolation} from '@kerbsight/engine/violations/judge/conclude.js';
import {listVehicles} from '@kerbsight/engine/violations/vehicles.js';
import {randomUUID} from 'expo-crypto';
import {clips, detailsFolder, holdRecording, recordings, results} from '../libraryStore';
import {loadPlateScan} from '../plateScans';
import {withUse} from '../quotaStore';

export {isViolation};

const UNSURE_REASONS = ['tooBrief', 'unclear', 'doubted'];

/** A result's kind, or `unsure` where too little was seen to clear the vehicle. */
export const verdictOf = ({kind, reason}) => (UNSURE_REASONS.includes(reason) ? 'unsure' : kind);

/** Whether `trackId` is one of the vehicle's. A vehicle's own id can change when a plate is corrected. */
export const ownsTrack = (vehicle, trackId) => vehicle.trackIds.includes(trackId);

export const findVehicle = (scan, trackId) =>
  listVehicles(scan).find(vehicle => ownsTrack(vehicle, trackId));

/**
 * A clip's own results and those of its recording that fall inside it, newest first. That nothing
 * was found in one part says nothing about another, so such a result stays with its part.
 */
export function resultsOf(clip, all) {
  const holdsHere = result =>
    clips.get(result.clipId)?.recordingId === clip.recordingId &&
    (isViolation(result) || result.clipId === clip.recordingId) &&
    result.sec >= clip.startSec &&
    result.sec <= clip.endSec;
  return all
    .filter(result => result.clipId === clip.id || holdsHere(result))
    .sort((a, b) => b.createdAt.localeCompare(a.createdAt) || a.sec - b.sec);
}

/** Judges one vehicle for one use, and stores what was found. Resolves to the results. */
export function recogniseVehicle(services, {clip, scan, vehicle}, options) {
  const letGo = holdRecording(clip.recordingId);
  const work = async () => {
    const stillPrefix = `${detailsFolder(clip.recordingId)}/result-${randomUUID()}`;
    const {fileUri} = recordings.get(clip.recordingId);
    const [findings] = await recognise(
      services.engine,
      fileUri,
      {scan, vehicles: [vehicle], stillPrefix},
      options,
    );
    // Its number may have been corrected in the meantime.
    const latest = findVehicle(await loadPlateScan(services, clip.recordingId), vehicle.id);
    const about = {
      clipId: clip.id,
      trackId: vehicle.id,
      plateText: latest?.text ?? '',
      createdAt: new Date().toISOString(),
    };
    return Promise.all(
      findings.map(({kind, reason, score, sec, fromSec, toSec, stillUri}) =>
        results.put({
          id: randomUUID(),
          ...about,
          kind,
          reason,
          score,
          sec,
          fromSec,
          toSec,
          stillUri,
        }),
      ),
    );
  };
  return withUse(work, stored => stored.some(({reason}) => reason !== 'tooBrief')).finally(letGo);
}

/** Puts a vehicle's new number on the results and clips that name it. */
export async function renameInRecords(recordingId, vehicle, plateText) {
  const isOurs = (record, clipId) =>
    clips.get(clipId)?.recordingId === recordingId && ownsTrack(vehicle, record.trackId);
  await Promise.all([
    ...results
      .all()
      .filter(result => isOurs(result, result.clipId))
      .map(({id}) => results.update(id, {plateText})),
    ...clips
      .all()
      .filter(clip => isOurs(clip, clip.id))
      .map(({id}) => clips.update(id, {plateText})),
  ]);
}
