import {access, constants, mkdir} from 'node:fs/promises';
import path from 'node:path';
import dotenv from 'dotenv';
import {createApp} from './app.js';
import {createProviders} from './auth/providers.js';
import {migrate} from './db/migrate.js';
import {createPool} from './db/pool.js';
import {sweep} from './flows/cleanups.js';
import {listen} from './http/listen.js';
import {createLogger} from './http/logging.js';
import {readSettings} from './settings.js';

const SWEEP_EVERY_MS = 10 * 60 * 1000;

const askedToStop = () =>
  new Promise(resolve => process.on('SIGTERM', resolve).on('SIGINT', resolve));

async function serve(settings) {
  const logger = createLogger(settings.LOG_LEVEL);
  const photoDir = path.resolve(settings.PHOTO_DIR);
  await mkdir(photoDir, {recursive: true});
  await access(photoDir, constants.W_OK);
  const pool = createPool(settings.DATABASE_URL);
  await migrate(pool).catch(error => {
    throw new Error(`The database at DATABASE_URL cannot be used: ${error.message || error.code}`);
  });

  const parts = {pool, photoDir, logger, providers: createProviders(settings)};
  const app = createApp({
    ...parts,
    sessionSecret: settings.SESSION_SECRET,
    trustProxy: settings.TRUST_PROXY,
  });
  const stopping = askedToStop();
  const {port, stop} = await listen(app, {port: settings.PORT, host: settings.LISTEN_HOST});
  const sweeps = setInterval(
    () => sweep(parts).catch(err => logger.warn({err}, 'The sweep failed')),
    SWEEP_EVERY_MS,
  );
  const providers = Object.keys(parts.providers).filter(name => parts.providers[name]);
  logger.info({port, providers}, 'Kerbsight is listening');

  await stopping;
  logger.info('Kerbsight is stopping');
  clearInterval(sweeps);
  await stop();
  await pool.end();
}

dotenv.config({quiet: true});
try {
  await serve(readSettings(process.env));
} catch (error) {
  console.error(error.message);
  process.exit(1);
}
