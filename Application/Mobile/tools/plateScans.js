import {detailsFolder, holdRecording, recordings} from './libraryStore';

const FORMAT_VERSION = 1;

const scanUri = recordingId => `${detailsFolder(recordingId)}/plates.json`;

/** A recording's stored plate scan, or null if it has none that can be read. */
export async function loadPlateScan({files}, recordingId) {
  try {
    const {formatVersion, ...scan} = JSON.parse(await files.readText(scanUri(recordingId)));
    return formatVersion === FORMAT_VERSION ? scan : null;
  } catch {
    return null;
  }
}

function listPlates(recordingId, scan) {
  const plates = [...new Set(scan.tracks.map(track => track.text).filter(Boolean))];
  return recordings.update(recordingId, {plates, plateCount: plates.length});
}

/** Stores a scan, and puts its plate numbers on the recording for the list and its search. */
export async function savePlateScan({files}, recordingId, scan) {
  if (!recordings.get(recordingId)) return;
  await files.writeText(
    scanUri(recordingId),
    JSON.stringify({formatVersion: FORMAT_VERSION, ...scan}),
  );
  await listPlates(recordingId, scan);
}

/** The recording's plate scan, made now if it has none. */
export async function ensurePlateScan(services, recording, options) {
  const stored = await loadPlateScan(services, recording.id);
  if (stored && !recording.plates) await listPlates(recording.id, stored);
  if (stored) return stored;
  const letGo = holdRecording(recording.id);
  try {
    const scan = await services.detector.scanVideo(recording.fileUri, {find: ['plates']}, options);
    // Another scan may have finished first, and the user may have corrected it since.
    const earlier = await loadPlateScan(services, recording.id);
    if (!earlier) await savePlateScan(services, recording.id, scan);
    return earlier ?? scan;
  } finally {
    letGo();
  }
}
