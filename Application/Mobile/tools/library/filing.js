import {addRecording} from '../libraryStore';
import {createRecordTable} from '../recordTable';
import {createTurns} from '../turns';

export const VIDEO_FOLDER = 'recordings';

/**
 * Segments that the camera has begun and that are not filed yet: what a launch after a kill goes
 * by. {id, tripId, startedAt, protected, markers, cameraFile}
 */
export const openSegments = createRecordTable(
  'segment',
  record => !Number.isNaN(Date.parse(record.startedAt)) && Array.isArray(record.markers),
);

/** When the `latest` moment was saved, as its protection outlasts a kill or a stop. {id, at} */
export const lastMoment = createRecordTable(
  'moment',
  record => !Number.isNaN(Date.parse(record.at)),
);

export const nameOf = uri => uri.split('/').pop();
export const extensionOf = name => name.match(/\.(\w+)$/)?.[1].toLowerCase() ?? 'mp4';

export const listCameraVideos = async ({camera, files}) =>
  (await files.list(camera.folder)).filter(({name}) => /\.(mp4|mov)$/i.test(name));

/** A file's name carries its recording's start and id, so that it can outlive its record. */
export function videoUri({id, startedAt, imported}, extension) {
  const origin = imported ? 'import' : startedAt.replace(/:|\.\d+/g, '');
  return `${VIDEO_FOLDER}/${origin}_${id}.${extension}`;
}

/** The `id` and `startedAt` in a name from `videoUri`, as far as it has them. */
export function readVideoName(name) {
  const [, hour, minute, second, id] =
    name.match(/^(?:import|([\d-]{10}T\d\d)(\d\d)(\d\d)Z)_([\da-f-]{36})\./) ?? [];
  return {id, startedAt: hour && new Date(`${hour}:${minute}:${second}Z`).toJSON()};
}

/** Filing, clean-up and reconciling take turns, so that none sees another's work half done. */
export const inTurn = createTurns();

// Less than a second of video: all that a camera leaves when it fails as it starts.
const FALSE_START_BYTES = 500e3;

/** Makes a recording of a video in the folder. Resolves to null if it cannot be played. */
export async function adoptVideo({files, remuxer}, {markers = [], ...fields}) {
  const durationSec = await remuxer.measure(fields.fileUri);
  if (!(durationSec > 0)) return null;
  return addRecording({
    ...fields,
    durationSec,
    sizeBytes: await files.size(fields.fileUri),
    markers: markers.map(marker => ({...marker, sec: Math.min(marker.sec, durationSec)})),
  });
}

/** Settles an open segment whose file is at `fileUri`: 'filed', 'empty', or still 'unplayable'. */
export async function fileSegment(services, {cameraFile, ...segment}) {
  const recording = await adoptVideo(services, segment);
  if (!recording) {
    if ((await services.files.size(segment.fileUri)) > FALSE_START_BYTES) return 'unplayable';
    await services.files.remove(segment.fileUri);
  }
  await openSegments.remove([segment.id]);
  return recording ? 'filed' : 'empty';
}
