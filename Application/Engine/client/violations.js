import {trackSpan} from '../tracking/trackBoxes.js';

const NEARBY_SEC = 2;

/**
 * Judges `vehicles`, from listVehicles(scan). Resolves to a list of findings for each:
 * `{kind, reason, score, sec, fromSec, toSec, stillUri?}`. `options` are those of any job.
 */
export function recognise(client, uri, {scan, vehicles, stillPrefix}, options) {
  const spans = vehicles.flatMap(vehicle => vehicle.spans);
  const isNearby = ({fromSec, toSec}) =>
    spans.some(span => fromSec <= span.toSec && toSec >= span.fromSec - NEARBY_SEC);
  const params = {
    uri,
    stillPrefix,
    tracks: scan.tracks.filter(track => track.kind === 'vehicle' && isNearby(trackSpan(track))),
    vehicles: vehicles.map(vehicle => ({
      tracks: vehicle.tracks.map(track => ({id: track.id, ...trackSpan(track)})),
      spans: vehicle.spans,
    })),
  };
  return client.run('recognise', params, options);
}
