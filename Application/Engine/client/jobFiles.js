import {EngineError} from '../errors.js';

/**
 * One job's access to the app's files. What it writes is staged beside the destination and moved
 * there only on success, so not even a killed page can leave a partial file.
 */
export function createJobFiles(files, {id, params}) {
  const staged = new Map();
  const calls = new Set();
  const located = uri => staged.get(uri)?.partUri ?? uri;

  async function stage(uri) {
    if (uri === params?.uri) {
      throw new EngineError('failed', {reason: 'the output would replace the original'});
    }
    if (!staged.has(uri)) {
      const partUri = `${uri}.${id}.part`;
      staged.set(uri, {partUri, cleared: files.remove(partUri)});
    }
    await staged.get(uri).cleared;
    return located(uri);
  }

  const methods = {
    size: async ({uri}) => ({
      size: await files.size(located(uri)),
      url: files.directUrl?.(located(uri)),
    }),
    read: async ({uri, start, end}) => ({data: await files.readRange(located(uri), start, end)}),
    async write({uri, position, data}) {
      await files.writeRange(await stage(uri), position, data);
    },
  };

  return {
    async serve(request) {
      const call = methods[request.method](request);
      calls.add(call);
      try {
        return await call;
      } finally {
        calls.delete(call);
      }
    },

    async commit() {
      for (const [uri, {partUri}] of staged) {
        await files.remove(uri);
        await files.move(partUri, uri);
      }
    },

    async discard() {
      // A write that is still under way would bring the file back.
      await Promise.allSettled([...calls]);
      await Promise.allSettled([...staged.values()].map(({partUri}) => files.remove(partUri)));
    },
  };
}
