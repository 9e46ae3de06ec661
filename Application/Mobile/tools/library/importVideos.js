import {EngineError} from '@kerbsight/engine/errors.js';
import {randomUUID} from 'expo-crypto';
import {addRecording} from '../libraryStore';
import {extensionOf, inTurn, videoUri} from './filing';

async function importVideo({files, media}, {uri, name}, signal) {
  const {type, durationSec} = await media.probe(uri, {signal});
  if (type !== 'video') throw new EngineError('unreadableFile');
  const fields = {id: randomUUID(), imported: true, name, startedAt: new Date().toISOString()};
  const fileUri = videoUri(fields, extensionOf(uri));
  await inTurn(async () => {
    await files.move(uri, fileUri);
    await addRecording({...fields, fileUri, durationSec, sizeBytes: await files.size(fileUri)});
  });
}

/** Files the picker's copies. One bad file costs only itself; they come back as [{name, error}]. */
export async function importVideos(services, picked, {signal, onProgress}) {
  const refused = [];
  for (const [index, file] of picked.entries()) {
    try {
      await importVideo(services, file, signal);
    } catch (error) {
      refused.push({name: file.name, error});
      await services.files.remove(file.uri);
    }
    onProgress((index + 1) / picked.length);
  }
  return refused;
}
