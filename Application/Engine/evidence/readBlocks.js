const BLOCK_BYTES = 2 ** 19;

/** A file's bytes, a block at a time. */
export async function* readBlocks(uri, job) {
  const size = await job.files.size(uri);
  for (let start = 0; start < size; start += BLOCK_BYTES) {
    job.signal.throwIfAborted();
    yield await job.files.readBytes(uri, start, Math.min(size, start + BLOCK_BYTES));
  }
}
