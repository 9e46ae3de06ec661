import {fileURLToPath} from 'node:url';
import {createApp} from '@kerbsight/server/app.js';
import {setModeratorPassword} from '@kerbsight/server/auth/passwords.js';
import {migrate} from '@kerbsight/server/db/migrate.js';
import {getModeratorByName} from '@kerbsight/server/db/moderatorStore.js';
import {createPool} from '@kerbsight/server/db/pool.js';
import {getTotals} from '@kerbsight/server/db/statsStore.js';
import {listen} from '@kerbsight/server/http/listen.js';
import {createLogger} from '@kerbsight/server/http/logging.js';
import cors from 'cors';
import express from 'express';
import {DATABASE_SERVER, dropDatabase, ensureDatabase} from './database.js';
import {fakeProviders} from './fakeProviders.js';
import {seedSamples} from './seed.js';
import {createTestClient} from './testClient.js';
import {TEST_MODERATOR} from './testLogins.js';

export const DEV_SESSION_SECRET = 'the dev server signs with this public secret';

const LOCAL_PAGES = /^http:\/\/(localhost|127\.0\.0\.1)(:\d+)?$/;

/**
 * The real API and back office on this machine alone, with fake providers, the test moderator and
 * sample spots. Other options (`providers`, `rateLimits`, `logger`) go to `createApp`.
 */
export async function startDevServer({
  databaseUrl = DATABASE_SERVER,
  database = 'kerbsight_dev',
  port = 0,
  photoDir = fileURLToPath(new URL('../.data/photos', import.meta.url)),
  seed = true,
  fresh = false,
  ...options
} = {}) {
  if (fresh) await dropDatabase(databaseUrl, database);
  const pool = createPool(await ensureDatabase(databaseUrl, database));
  await migrate(pool);
  if (!(await getModeratorByName(pool, TEST_MODERATOR.username))) {
    await setModeratorPassword(pool, TEST_MODERATOR);
  }

  const api = createApp({
    pool,
    photoDir,
    sessionSecret: DEV_SESSION_SECRET,
    providers: fakeProviders,
    logger: createLogger('warn'),
    rateLimits: {},
    ...options,
  });
  // The preview runs on another port. A phone needs no such leave.
  const app = express().use(cors({origin: LOCAL_PAGES}), api);
  const server = await listen(app, {port, host: '127.0.0.1'});
  const url = `http://127.0.0.1:${server.port}`;
  if (seed && (await getTotals(pool)).users === 0) await seedSamples(createTestClient(url));

  return {
    url,
    pool,
    async close() {
      await server.stop();
      await pool.end();
    },
  };
}
