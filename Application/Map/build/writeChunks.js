import {createHash} from 'node:crypto';
import {mkdir, readdir, readFile, rm} from 'node:fs/promises';
import {join} from 'node:path';
import {assetScript} from '@kerbsight/engine/build/pageText.js';
import writeFileAtomic from 'write-file-atomic';
import {CHUNK_BYTES} from '../chunks.js';

/** Cuts each archive into `folder/ID/N.js`, and removes those of earlier builds. */
export async function writeChunks(archives, folder) {
  const written = [];
  for (const {path, ...archive} of archives) {
    const bytes = await readFile(path);
    // Named by content, so that a browser never joins pieces of two editions.
    const id = createHash('sha256').update(bytes).digest('hex').slice(0, 12);
    await mkdir(join(folder, id), {recursive: true});
    for (let start = 0; start < bytes.length; start += CHUNK_BYTES) {
      const script = assetScript(bytes.subarray(start, start + CHUNK_BYTES));
      await writeFileAtomic(join(folder, id, `${start / CHUNK_BYTES}.js`), script, {fsync: false});
    }
    written.push({id, size: bytes.length, ...archive});
  }
  for (const name of await readdir(folder)) {
    if (!written.some(({id}) => id === name)) {
      await rm(join(folder, name), {recursive: true, force: true});
    }
  }
  return written;
}
