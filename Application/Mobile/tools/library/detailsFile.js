import {detailsFolder} from '../libraryStore';
import {versionedJson} from '../versionedJson';

/** A JSON file among each recording's details. `load` gives null if it cannot be read. */
export function detailsFile(name, formatVersion) {
  const {parse, stringify} = versionedJson(formatVersion);
  const uriOf = recordingId => `${detailsFolder(recordingId)}/${name}`;
  return {
    load: ({files}, recordingId) => files.readText(uriOf(recordingId)).then(parse, () => null),
    save: ({files}, recordingId, content) =>
      files.writeText(uriOf(recordingId), stringify(content)),
  };
}
