/** A page on file:// cannot read ranges of a file, so each archive is bundled in pieces this long. */
export const CHUNK_BYTES = 64 * 1024;
