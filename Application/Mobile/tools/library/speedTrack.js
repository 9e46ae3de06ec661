import {detailsFolder} from '../libraryStore';

const FORMAT_VERSION = 1;
const MAX_FIX_AGE_SEC = 3;

const trackUri = recordingId => `${detailsFolder(recordingId)}/track.json`;

/** A recording's [{t, kmh, lat, lng}], with `t` in seconds from its start. `kmh` may be null. */
export async function loadSpeedTrack({files}, recordingId) {
  try {
    const {formatVersion, speedTrack} = JSON.parse(await files.readText(trackUri(recordingId)));
    return formatVersion === FORMAT_VERSION ? speedTrack : [];
  } catch {
    return [];
  }
}

export const saveSpeedTrack = ({files}, recordingId, speedTrack) =>
  files.writeText(
    trackUri(recordingId),
    JSON.stringify({formatVersion: FORMAT_VERSION, speedTrack}),
  );

/** The point of a track nearest to `sec`, or null if the GPS gave none around then. */
export function fixAt(speedTrack, sec) {
  const distance = point => Math.abs(point.t - sec);
  const near = speedTrack.filter(point => distance(point) <= MAX_FIX_AGE_SEC);
  return near.sort((a, b) => distance(a) - distance(b))[0] ?? null;
}
