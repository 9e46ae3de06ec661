import {sha256} from '@noble/hashes/sha2.js';
import {bytesToHex} from '@noble/hashes/utils.js';
import {readBlocks} from '../evidence/readBlocks.js';

export default async function hashFile({uri}, job) {
  const hash = sha256.create();
  for await (const block of readBlocks(uri, job)) hash.update(block);
  return {bytes: await job.files.size(uri), sha256: bytesToHex(hash.digest())};
}
