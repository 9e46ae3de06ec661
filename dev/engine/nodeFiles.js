import {constants} from 'node:fs';
import {mkdir, open, rename, rm, stat} from 'node:fs/promises';
import {dirname} from 'node:path';
import {pathToFileURL} from 'node:url';

async function withFile(path, flags, work) {
  const file = await open(path, flags);
  try {
    return await work(file);
  } finally {
    await file.close();
  }
}

/** The part of the app's `files` service that the engine uses. A uri is a path. */
export const nodeFiles = {
  async size(path) {
    try {
      const found = await stat(path);
      return found.isFile() ? found.size : null;
    } catch (error) {
      if (error.code === 'ENOENT') return null;
      throw error;
    }
  },

  readRange: (path, start, end) =>
    withFile(path, 'r', async file => {
      const {buffer, bytesRead} = await file.read(Buffer.alloc(end - start), {position: start});
      return buffer.toString('base64', 0, bytesRead);
    }),

  async writeRange(path, position, base64) {
    const bytes = Buffer.from(base64, 'base64');
    try {
      await mkdir(dirname(path), {recursive: true});
      await withFile(path, constants.O_WRONLY | constants.O_CREAT, async file => {
        for (let at = 0; at < bytes.length;) {
          at += (await file.write(bytes, at, bytes.length - at, position + at)).bytesWritten;
        }
      });
    } catch (error) {
      throw error.code === 'ENOSPC' ? Object.assign(error, {code: 'diskFull'}) : error;
    }
  },

  directUrl: path => pathToFileURL(path).href,
  move: rename,
  remove: path => rm(path, {force: true}),
};
