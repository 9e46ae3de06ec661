import {sha256} from '@noble/hashes/sha2.js';
import {bytesToHex} from '@noble/hashes/utils.js';

const BLOCK_BYTES = 2 ** 19;

export default async function hashFile({uri}, job) {
  const bytes = await job.files.size(uri);
  const hash = sha256.create();
  for (let start = 0; start < bytes; start += BLOCK_BYTES) {
    job.signal.throwIfAborted();
    hash.update(await job.files.readBytes(uri, start, Math.min(bytes, start + BLOCK_BYTES)));
  }
  return {bytes, sha256: bytesToHex(hash.digest())};
}
