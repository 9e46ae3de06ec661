import {normalisePlate} from '@kerbsight/engine/detection/plateGrammar.js';
import {z} from 'zod';
import {savePlateScan} from '../plateScans';
import {findVehicle, renameInRecords} from './recognition';

/** Wider than what the reader knows, since a user can type any country's plate. */
export const plateSchema = z.object({
  text: z
    .string()
    .transform(normalisePlate)
    .pipe(z.string().regex(/^[\p{L}\p{Nd}]{2,12}$/u, 'clip.plate.invalid')),
});

/**
 * The scan with `text` as the vehicle's number; with none, its chip goes. A number for a vehicle
 * whose plate was not read goes on the vehicle's own track.
 */
function withPlateText(scan, vehicle, text) {
  const carriers = vehicle.plates.length > 0 ? vehicle.plates : vehicle.tracks;
  const edit = track => ({
    ...track,
    ...(track.kind === 'vehicle' && {vehicleId: track.id}),
    text: text || undefined,
    corrected: true,
  });
  return {
    ...scan,
    tracks: scan.tracks.map(track =>
      carriers.some(({id}) => id === track.id) ? edit(track) : track,
    ),
  };
}

/** Corrects the number of the vehicle with `trackId` in all of a recording. Resolves to the scan. */
export async function correctPlate(services, {recordingId, scan, trackId}, text) {
  const vehicle = findVehicle(scan, trackId);
  const corrected = withPlateText(scan, vehicle, text);
  await savePlateScan(services, recordingId, corrected);
  await renameInRecords(recordingId, vehicle, text);
  return corrected;
}
