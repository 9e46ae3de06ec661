import {trackSpan} from '@kerbsight/engine/tracking/trackBoxes.js';
import {loadScanForMasks} from '../plateScans';

export const KIND_OF = {plates: 'plate', faces: 'face'};

/**
 * Opens what the user chose, {uri, recordingId?, fromSec?, toSec?}, as the source of a blur: its
 * description, plus the `range` of seconds to work on.
 */
export async function openSource(
  {media},
  {uri, recordingId, fromSec = 0, toSec = Infinity},
  {signal},
) {
  const description = await media.probe(uri, {signal});
  return {
    ...description,
    uri,
    recordingId,
    range: {fromSec, toSec: Math.min(toSec, description.durationSec)},
  };
}

function masksOf(scan, find, {fromSec, toSec}) {
  return (
    scan.tracks
      .filter(track => find.some(name => KIND_OF[name] === track.kind))
      .filter(track => trackSpan(track).fromSec <= toSec && trackSpan(track).toSec >= fromSec)
      // Tracks of separate scans meet in one list.
      .map(track => ({...track, id: `${track.kind}:${track.id}`}))
  );
}

/** The tracks to mask. A recording's stored plate scan is used instead of a new one. */
export async function findMasks(services, {type, uri, recordingId, range}, find, options) {
  const {detector} = services;
  if (type === 'photo') return masksOf(await detector.scanPhoto(uri, {find}, options), find, range);

  const stored =
    recordingId && find.includes('plates') && (await loadScanForMasks(services, recordingId));
  const known = stored ? masksOf(stored, ['plates'], range) : [];
  const rest = stored ? find.filter(name => name !== 'plates') : find;
  if (rest.length === 0) return known;
  return [
    ...known,
    ...masksOf(await detector.scanVideo(uri, {find: rest, ...range}, options), rest, range),
  ];
}
