// The app that receives a shared file may read it long after the sheet has closed. So exported
// copies stay until the next launch, or until their room is needed.
import {randomUUID} from 'expo-crypto';
import {codedError} from './codedError';

const FOLDER = 'exports';
// A blurred copy is written again by the photo library, and evidence has a stamped copy.
const COPIES = 2;

/** A folder of its own for the files of one export. */
export const newExportFolder = files => files.tempUri(`${FOLDER}/${randomUUID()}`);

export const removeExports = files => files.remove(files.tempUri(FOLDER));

/** Frees the room to export `sourceBytes` of a file, or rejects with `diskFull`. */
export async function ensureExportRoom(files, sourceBytes) {
  const isShort = async () => (await files.freeBytes()) < COPIES * sourceBytes;
  if (await isShort()) await removeExports(files);
  if (await isShort()) throw codedError('diskFull');
}
