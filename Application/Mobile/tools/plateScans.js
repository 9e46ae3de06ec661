import {boxAt} from '@kerbsight/engine/tracking/trackBoxes.js';
import {randomUUID} from 'expo-crypto';
import {detailsFile} from './library/detailsFile';
import {holdRecording, recordings} from './libraryStore';

const scanFile = detailsFile('plates.json', 1);
// Raise it when the tracker comes to mask something that it used to miss.
const TRACKER_REVISION = 2;

/** A recording's stored plate scan, or null if it has none that can be read. */
export const loadPlateScan = scanFile.load;

/** The stored scan, unless an older tracker made it: that one is good for chips, but not for masks. */
export async function loadScanForMasks(services, recordingId) {
  const scan = await loadPlateScan(services, recordingId);
  return scan?.trackerRevision === TRACKER_REVISION ? scan : null;
}

/** One record for each plate that was read, at the frame where it is best seen. */
const detectionsOf = ({tracks}, clipId) =>
  tracks
    .filter(track => track.text)
    .map(track => {
      const frameSec = track.bestSec ?? track.samples[0].sec;
      return {
        id: randomUUID(),
        clipId,
        plateText: track.text,
        confidence: track.corrected ? 1 : track.confidence,
        frameSec,
        box: boxAt(track, frameSec),
      };
    });

function listPlates(recordingId, {detections}) {
  const plates = [...new Set(detections.map(({plateText}) => plateText))];
  return recordings.update(recordingId, {plates, plateCount: plates.length});
}

/** Stores a scan, and puts its plate numbers on the recording for the list and its search. */
export async function savePlateScan(services, recordingId, scan) {
  if (!recordings.get(recordingId)) return;
  // They belong to the recording's whole clip, which shares its id.
  const stored = {...scan, detections: detectionsOf(scan, recordingId)};
  await scanFile.save(services, recordingId, stored);
  await listPlates(recordingId, stored);
}

/** The recording's plate scan, made now if it has none. */
export async function ensurePlateScan(services, recording, options) {
  const stored = await loadPlateScan(services, recording.id);
  if (stored && !recording.plates) await listPlates(recording.id, stored);
  if (stored) return stored;
  const letGo = holdRecording(recording.id);
  try {
    const found = await services.detector.scanVideo(recording.fileUri, {find: ['plates']}, options);
    const scan = {...found, trackerRevision: TRACKER_REVISION};
    // Another scan may have finished first, and the user may have corrected it since.
    const earlier = await loadPlateScan(services, recording.id);
    if (!earlier) await savePlateScan(services, recording.id, scan);
    return earlier ?? scan;
  } finally {
    letGo();
  }
}
