import {randomUUID} from 'expo-crypto';
import {create} from 'zustand';
import {addWholeClip, clips, deleteRecordings, DETAILS_FOLDER, recordings} from '../libraryStore';
import {
  adoptVideo,
  extensionOf,
  fileSegment,
  inTurn,
  lastMoment,
  listCameraVideos,
  openSegments,
  readVideoName,
  VIDEO_FOLDER,
  videoUri,
} from './filing';

/** What reconciling has to tell the user: two counts, and the files that cannot be played. */
export const useFindings = create(() => ({recovered: 0, missing: 0, unplayable: []}));

async function emptyCameraFolder(services) {
  for (const file of await listCameraVideos(services)) {
    const segment = openSegments.all().find(({cameraFile}) => cameraFile === file.name) ?? {
      id: randomUUID(),
      startedAt: new Date(
        file.modifiedAt - 1000 * (await services.remuxer.measure(file.uri)),
      ).toISOString(),
    };
    if (file.size === 0) await services.files.remove(file.uri);
    else await services.files.move(file.uri, videoUri(segment, extensionOf(file.name)));
  }
}

async function adoptStray(services, {name, uri: fileUri}) {
  const {id, startedAt} = readVideoName(name);
  const twin = recordings.get(id);
  if (twin && extensionOf(twin.fileUri) !== extensionOf(name)) {
    // A remux was cut short between writing the MP4 and removing the MOV.
    await services.files.remove(fileUri);
    return 'empty';
  }
  const segment = !twin && openSegments.get(id);
  if (segment) return fileSegment(services, {...segment, fileUri, recovered: true});
  // Nothing says whether this one matters, so clean-up must leave it to the user.
  const adopted = await adoptVideo(services, {
    id: id && !twin ? id : randomUUID(),
    fileUri,
    recovered: true,
    protected: true,
    ...(startedAt ? {startedAt} : {imported: true, name, startedAt: new Date().toISOString()}),
  });
  return adopted ? 'filed' : 'unplayable';
}

async function removeLeftovers(services, keptIds) {
  const folders = await services.files.list(DETAILS_FOLDER);
  const ids = new Set([
    ...folders.map(({name}) => name),
    ...clips.all().map(clip => clip.recordingId),
  ]);
  const orphans = [...ids].filter(id => !recordings.get(id) && !keptIds.includes(id));
  await deleteRecordings(services, orphans);
  await openSegments.remove(
    openSegments
      .all()
      .map(({id}) => id)
      .filter(id => !keptIds.includes(id)),
  );
}

/** Brings records and files into agreement, in both directions. The camera must not be recording. */
export const reconcile = services =>
  inTurn(async () => {
    await Promise.all([openSegments.load(), lastMoment.load()]);
    await emptyCameraFolder(services);
    const videos = await services.files.list(VIDEO_FOLDER);

    const present = new Set(videos.map(({uri}) => uri));
    const missing = recordings.all().filter(({fileUri}) => !present.has(fileUri));
    await recordings.remove(missing.map(({id}) => id));

    const known = new Set(recordings.all().map(({fileUri}) => fileUri));
    const unplayable = [];
    let recovered = 0;
    for (const file of videos.filter(({uri}) => !known.has(uri))) {
      const outcome = await adoptStray(services, file);
      if (outcome === 'filed') recovered++;
      if (outcome === 'unplayable') unplayable.push(file);
    }
    for (const recording of recordings.all()) {
      if (!clips.get(recording.id)) await addWholeClip(recording);
    }
    await removeLeftovers(
      services,
      unplayable.map(({name}) => readVideoName(name).id),
    );

    useFindings.setState(before => ({
      recovered: before.recovered + recovered,
      missing: before.missing + missing.filter(({id}) => !recordings.get(id)).length,
      unplayable,
    }));
  });

export async function deleteUnplayable({files}) {
  for (const {uri} of useFindings.getState().unplayable) await files.remove(uri);
  useFindings.setState({unplayable: []});
}
