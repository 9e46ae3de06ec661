import {detailsFile} from './detailsFile';

const MAX_FIX_AGE_SEC = 3;

const trackFile = detailsFile('track.json', 1);

/** A recording's [{t, kmh, lat, lng}], with `t` in seconds from its start. `kmh` may be null. */
export const loadSpeedTrack = async (services, recordingId) =>
  (await trackFile.load(services, recordingId))?.speedTrack ?? [];

export const saveSpeedTrack = (services, recordingId, speedTrack) =>
  trackFile.save(services, recordingId, {speedTrack});

/** The point of a track nearest to `sec`, or null if the GPS gave none around then. */
export function fixAt(speedTrack, sec) {
  const distance = point => Math.abs(point.t - sec);
  const near = speedTrack.filter(point => distance(point) <= MAX_FIX_AGE_SEC);
  return near.sort((a, b) => distance(a) - distance(b))[0] ?? null;
}
