// The app that receives a shared file may read it long after the sheet has closed. So exported
// copies stay until the next launch, or until their room is needed.
import {randomUUID} from 'expo-crypto';

const FOLDER = 'exports';

/** A folder of its own for the files of one export. */
export const newExportFolder = files => files.tempUri(`${FOLDER}/${randomUUID()}`);

export const removeExports = files => files.remove(files.tempUri(FOLDER));
