import {readFile} from 'node:fs/promises';
import {fileURLToPath} from 'node:url';
import {Umzug} from 'umzug';
import {firstRow, rows} from './query.js';

const FOLDER = fileURLToPath(new URL('migrations', import.meta.url));
const LOCK = "CONCAT('kerbsight.migrate.', LEFT(SHA2(DATABASE(), 256), 32))";
const LOCK_WAIT_SECONDS = 600;

const storageOn = db => ({
  executed: async () => (await rows(db, 'SELECT name FROM migrations')).map(({name}) => name),
  logMigration: ({name}) => db.query('INSERT INTO migrations (name) VALUES (?)', [name]),
  unlogMigration: ({name}) => db.query('DELETE FROM migrations WHERE name = ?', [name]),
});

/**
 * Brings the schema up to date, one process at a time. MySQL commits each schema change at once,
 * so a file holds one statement that is safe to repeat after a crash.
 */
export async function migrate(pool) {
  const db = await pool.getConnection();
  try {
    const {held} = await firstRow(db, `SELECT GET_LOCK(${LOCK}, ?) AS held`, [LOCK_WAIT_SECONDS]);
    if (!held) throw new Error('Another process is still migrating the database.');
    await db.query('CREATE TABLE IF NOT EXISTS migrations (name VARCHAR(100) PRIMARY KEY)');
    return await new Umzug({
      migrations: {
        glob: ['*.sql', {cwd: FOLDER}],
        resolve: ({name, path}) => ({name, up: async () => db.query(await readFile(path, 'utf8'))}),
      },
      storage: storageOn(db),
      logger: undefined,
    }).up();
  } finally {
    // Closing the connection frees the lock.
    db.destroy();
  }
}
