import {spawn} from 'node:child_process';
import {randomBytes} from 'node:crypto';
import {once} from 'node:events';
import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {createInterface} from 'node:readline';
import {text} from 'node:stream/consumers';
import {fileURLToPath} from 'node:url';
import {createScratchDatabase} from './server.js';

/** Runs a file of the server with these settings alone: this folder holds no `.env`. */
export function runScript(file, env, {args = [], input} = {}) {
  const script = fileURLToPath(new URL(`../../${file}`, import.meta.url));
  const child = spawn(process.execPath, [script, ...args], {
    env,
    cwd: new URL('.', import.meta.url),
  });
  child.stdin.end(input);
  const ended = Promise.all([once(child, 'exit'), text(child.stderr)]);
  return {child, ended: ended.then(([[code], errors]) => ({code, errors}))};
}

/** Starts what `npm start` starts. */
async function startProcess(env) {
  const {child, ended} = runScript('index.js', env);
  const lines = createInterface(child.stdout);
  const log = [];
  lines.on('line', line => log.push(JSON.parse(line)));
  const logged = message =>
    new Promise(resolve =>
      lines.on('line', () => log.at(-1).msg === message && resolve(log.at(-1))),
    );
  const {port, errors} = await Promise.race([logged('Kerbsight is listening'), ended]);
  if (!port) throw new Error(errors);
  return {
    url: `http://127.0.0.1:${port}`,
    log,
    logged,
    stop(signal) {
      child.kill(signal);
      return ended;
    },
  };
}

/** An empty database and photo folder, and a way to start real servers on them, for test `t`. */
export async function createDeployment(t, databaseServer) {
  const database = await createScratchDatabase(databaseServer);
  const env = {
    DATABASE_URL: database.url,
    SESSION_SECRET: randomBytes(32).toString('hex'),
    PHOTO_DIR: await mkdtemp(path.join(tmpdir(), 'kerbsight-photos-')),
    PORT: '0',
    LISTEN_HOST: '127.0.0.1',
  };
  const started = [];
  t.after(async () => {
    for (const {value} of await Promise.allSettled(started)) await value?.stop('SIGKILL');
    await Promise.all([database.drop(), rm(env.PHOTO_DIR, {recursive: true})]);
  });
  return {
    env,
    start(changes) {
      started.push(startProcess({...env, ...changes}));
      return started.at(-1);
    },
  };
}
