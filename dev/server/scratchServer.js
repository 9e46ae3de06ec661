import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {createScratchDatabase} from './database.js';
import {startDevServer} from './index.js';

/** A dev server on a database and a photo folder of its own, which `close` removes. */
export async function startScratchServer(options) {
  const database = await createScratchDatabase();
  const photoDir = await mkdtemp(path.join(tmpdir(), 'kerbsight-photos-'));
  const server = await startDevServer({database: database.name, photoDir, seed: false, ...options});
  return {
    ...server,
    photoDir,
    databaseUrl: database.url,
    async close() {
      await server.close();
      await Promise.all([database.drop(), rm(photoDir, {recursive: true})]);
    },
  };
}
