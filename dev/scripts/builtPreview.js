import express from 'express';
import {once} from 'node:events';
import {fileURLToPath} from 'node:url';
import {buildPages} from './buildPages.js';
import {spawnExpo} from './expo.js';
import servePages from './servePages.cjs';

/** Serves a production build of the preview on a free port, for tests and benchmarks. */
export async function serveBuiltPreview() {
  buildPages();
  const [exitCode] = await once(
    spawnExpo(['export', '--platform', 'web'], {stdio: ['ignore', 'ignore', 'inherit']}),
    'exit',
  );
  if (exitCode !== 0) throw new Error('The preview could not be built.');
  const server = express()
    .use(servePages)
    .use(express.static(fileURLToPath(new URL('../dist', import.meta.url))))
    .listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${server.address().port}`,
    close: () => server.close().closeAllConnections(),
  };
}
