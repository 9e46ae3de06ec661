import {randomBytes} from 'node:crypto';
import mysql from 'mysql2/promise';

/** The MySQL server that the preview, the tests and the benchmarks make their databases on. */
export const DATABASE_SERVER = process.env.DATABASE_URL || 'mysql://root@127.0.0.1:3306';

const withDatabase = (serverUrl, name) =>
  Object.assign(new URL(serverUrl), {pathname: `/${name}`}).href;

async function onServer(serverUrl, sql, name) {
  const connection = await mysql.createConnection(withDatabase(serverUrl, '')).catch(error => {
    throw new Error(
      `No MySQL server lets us in at ${new URL(serverUrl).host} (${error.code}). ` +
        'Start one, or set DATABASE_URL=mysql://user:password@host:3306.',
    );
  });
  await connection.query(sql, [name]).finally(() => connection.end());
}

export const dropDatabase = (serverUrl, name) =>
  onServer(serverUrl, 'DROP DATABASE IF EXISTS ??', name);

/** Returns the address of the named database. One that `serverUrl` itself names is left alone. */
export async function ensureDatabase(serverUrl, name) {
  await onServer(serverUrl, 'CREATE DATABASE IF NOT EXISTS ??', name);
  return withDatabase(serverUrl, name);
}

/** An empty database that nobody else uses. */
export async function createScratchDatabase(serverUrl = DATABASE_SERVER) {
  const name = `kerbsight_test_${randomBytes(6).toString('hex')}`;
  const url = await ensureDatabase(serverUrl, name);
  return {name, url, drop: () => dropDatabase(serverUrl, name)};
}
