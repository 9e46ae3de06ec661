import dayjs from 'dayjs';
import {randomUUID} from 'expo-crypto';
import {codedError} from '../codedError';
import {ensureExportRoom, newExportFolder} from '../exportFolder';
import {withUse} from '../quotaStore';
import {createRecordTable} from '../recordTable';

const KEPT_JOBS = 50;

/** {id, sourceUri, mode, status, outputUri, strength, createdAt} */
export const blurJobs = createRecordTable(
  'blurJob',
  job => typeof job.status === 'string' && typeof job.createdAt === 'string',
);

/** Marks the jobs that a kill cut short as failed, and forgets old ones. Resolves to how many were cut. */
export async function settleBlurJobs() {
  await blurJobs.load();
  const newestFirst = blurJobs.all().sort((a, b) => b.createdAt.localeCompare(a.createdAt));
  const cutShort = newestFirst.filter(({status}) => status === 'queued' || status === 'running');
  await Promise.all(cutShort.map(({id}) => blurJobs.update(id, {status: 'failed'})));
  await blurJobs.remove(newestFirst.slice(KEPT_JOBS).map(({id}) => id));
  return cutShort.length;
}

async function checkRoom({files}, source, {fromSec = 0, toSec = source.durationSec}) {
  const share = source.type === 'video' ? (toSec - fromSec) / source.durationSec : 1;
  await ensureExportRoom(files, share * (await files.size(source.uri)));
}

/** Gives the function that stores a job's next state. A record that a full disk refuses fails no job. */
function jobRecorder(fields) {
  const job = {id: randomUUID(), ...fields, createdAt: new Date().toISOString()};
  return (status, outputUri = null) => blurJobs.put({...job, status, outputUri}).catch(() => {});
}

/**
 * Writes a masked copy of `source` to the photo library, for one use. `edit` is {tracks, style,
 * strength, fromSec?, toSec?}. Resolves to the uri of a temporary copy, to show and share.
 */
export async function runBlurJob(services, {source, mode, edit}, options) {
  const {files, media, photoLibrary} = services;
  const folder = newExportFolder(files);
  const uri = `${folder}/Kerbsight-${dayjs().format('YYYYMMDD-HHmmss')}.${source.outputExtension}`;
  const record = jobRecorder({sourceUri: source.uri, mode, strength: edit.strength});
  await record('queued');
  try {
    if (!(await photoLibrary.requestAccess())) throw codedError('photosRefused');
    await checkRoom(services, source, edit);
    const outputUri = await withUse(async () => {
      await record('running');
      await media.exportMasked(source.uri, {...edit, outputUri: uri}, options);
      if (options.signal.aborted) throw codedError('cancelled');
      return photoLibrary.save(uri);
    });
    await record('done', outputUri);
    return uri;
  } catch (error) {
    await files.remove(folder);
    await record('failed');
    throw error;
  }
}
