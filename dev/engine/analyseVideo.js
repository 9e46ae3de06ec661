import {recognise} from '@kerbsight/engine/client/violations.js';
import {canBeJudged, listVehicles} from '@kerbsight/engine/violations/vehicles.js';

/**
 * A video's chips, and the findings that Auto-recognise would give for each tracked vehicle, in
 * order of time. A finding's `plate` is its vehicle's.
 */
export async function analyseVideo({client, detector}, path, find = ['plates']) {
  const scan = await detector.scanVideo(path, {find});
  const all = listVehicles(scan);
  const vehicles = all.filter(vehicle => canBeJudged(vehicle, scan));
  const verdicts = await recognise(client, path, {scan, vehicles});
  return {
    plates: all.flatMap(({text}) => text ?? []),
    findings: verdicts
      .flatMap((findings, index) =>
        findings.map(finding => ({...finding, plate: vehicles[index].text})),
      )
      .sort((a, b) => a.fromSec - b.fromSec),
  };
}
