import {execFile, spawn} from 'node:child_process';
import {once} from 'node:events';
import {mkdtemp, rm} from 'node:fs/promises';
import {createServer} from 'node:net';
import {tmpdir, userInfo} from 'node:os';
import path from 'node:path';
import {promisify} from 'node:util';
import mysql from 'mysql2/promise';
import retry from 'p-retry';

async function freePort() {
  const server = createServer();
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const {port} = server.address();
  await once(server.close(), 'close');
  return port;
}

/** A MySQL server of the test's own, in a temporary folder, that it may kill. */
export async function startMysqld(binary) {
  const folder = await mkdtemp(path.join(tmpdir(), 'kerbsight-mysql-'));
  const port = await freePort();
  const url = `mysql://root@127.0.0.1:${port}`;
  const common = ['--no-defaults', `--user=${userInfo().username}`, `--datadir=${folder}/data`];
  const network = [`--port=${port}`, `--socket=${folder}/socket`, '--bind-address=127.0.0.1'];
  let child;
  let ended;

  async function start() {
    child = spawn(binary, [...common, ...network, '--mysqlx=OFF'], {stdio: 'ignore'});
    ended = once(child, 'exit');
    const patience = {retries: 600, factor: 1, minTimeout: 200};
    await retry(async () => (await mysql.createConnection(url)).end(), patience);
  }

  function kill() {
    child.kill('SIGKILL');
    return ended;
  }

  await promisify(execFile)(binary, [...common, '--initialize-insecure']);
  await start();
  return {
    url,
    crashAndRestart: () => kill().then(start),
    remove: () => kill().then(() => rm(folder, {recursive: true})),
  };
}
