import {Zip, ZipPassThrough} from 'fflate';
import {readBlocks} from '../evidence/readBlocks.js';

/** Stores `entries` ({uri, name}) in one ZIP, as they are: video and JPEG would not shrink. */
export default async function zipFiles({entries, outputUri}, job) {
  const chunks = [];
  let position = 0;
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    chunks.push(chunk);
  });
  async function flush() {
    for (const chunk of chunks.splice(0).filter(({length}) => length > 0)) {
      await job.files.writeBytes(outputUri, position, chunk);
      position += chunk.length;
    }
  }

  for (const {uri, name} of entries) {
    const entry = new ZipPassThrough(name);
    zip.add(entry);
    for await (const block of readBlocks(uri, job)) {
      entry.push(block);
      await flush();
    }
    entry.push(new Uint8Array(0), true);
  }
  zip.end();
  await flush();
}
