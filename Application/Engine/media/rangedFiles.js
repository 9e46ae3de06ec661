// Mediabunny's ends over `files.size`, `readBytes` and `writeBytes`, for the page and the app alike.
import {CustomSource, StreamTarget} from 'mediabunny';

const BLOCK_BYTES = 2 ** 19;
// Sound and picture are read side by side, each with the block after it.
const BLOCKS_KEPT = 8;

/** Reads in whole blocks, because a call costs far more than its bytes, and one block ahead. */
export function fileSource(files, uri) {
  const blocks = new Map();
  let size = 0;

  function block(index) {
    const start = index * BLOCK_BYTES;
    let bytes = blocks.get(index);
    if (!bytes) {
      bytes = files.readBytes(uri, start, Math.min(size, start + BLOCK_BYTES));
      // Whoever waits for the block gets the error; a failed read-ahead is simply tried again.
      bytes.catch(() => blocks.delete(index));
    }
    blocks.delete(index);
    blocks.set(index, bytes);
    if (blocks.size > BLOCKS_KEPT) blocks.delete(blocks.keys().next().value);
    return bytes;
  }

  async function read(start, end) {
    const bytes = new Uint8Array(end - start);
    let index = Math.floor(start / BLOCK_BYTES);
    for (; index * BLOCK_BYTES < end; index++) {
      const offset = index * BLOCK_BYTES;
      const part = (await block(index)).subarray(Math.max(0, start - offset), end - offset);
      bytes.set(part, Math.max(0, offset - start));
    }
    const isSequential = blocks.has(index - 2);
    if (isSequential && index * BLOCK_BYTES < size) block(index);
    return bytes;
  }

  return new CustomSource({
    getSize: async () => (size = await files.size(uri)),
    read,
    maxCacheSize: BLOCK_BYTES,
  });
}

/** Writes over what is there and never shortens it, so `uri` must be a new file. */
export function fileTarget(files, uri) {
  const stream = new WritableStream({
    write: ({position, data}) => files.writeBytes(uri, position, data),
  });
  return new StreamTarget(stream, {chunked: true, chunkSize: BLOCK_BYTES});
}
