import {createHash} from 'node:crypto';
import {mkdir, readFile, stat} from 'node:fs/promises';
import {basename, dirname, join} from 'node:path';
import writeFileAtomic from 'write-file-atomic';

const RECORDS = join(import.meta.dirname, '../.cache/page');

const orNull = error => (error.code === 'ENOENT' ? null : Promise.reject(error));
const changedAt = async path => (await stat(path).catch(orNull))?.ctimeMs ?? Infinity;

async function isFresh(path, record, key) {
  if (record?.key !== key || (await changedAt(path)) !== record.writtenAt) return false;
  const changes = await Promise.all(record.inputs.map(changedAt));
  return changes.every(time => time <= record.startedAt);
}

/**
 * Writes `make()`'s `content` to `path`, unless `key` and the `inputs` that it last named are
 * unchanged. Every write is atomic, so builds and readers may overlap.
 */
export async function cachedFile(path, key, make) {
  const pathHash = createHash('sha256').update(path).digest('hex').slice(0, 8);
  const recordPath = join(RECORDS, `${basename(path)}.${pathHash}.json`);
  if (await isFresh(path, JSON.parse(await readFile(recordPath, 'utf8').catch(orNull)), key)) {
    return;
  }

  const startedAt = Date.now();
  const {content, inputs} = await make();
  await Promise.all([dirname(path), RECORDS].map(folder => mkdir(folder, {recursive: true})));
  await writeFileAtomic(path, content);
  const writtenAt = await changedAt(path);
  await writeFileAtomic(recordPath, JSON.stringify({key, startedAt, writtenAt, inputs}));
}
