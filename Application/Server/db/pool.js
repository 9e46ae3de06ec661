import mysql from 'mysql2/promise';
import retry from 'p-retry';

export const createPool = uri => mysql.createPool({uri, timezone: 'Z', connectionLimit: 10});

async function attempt(pool, work) {
  const connection = await pool.getConnection();
  try {
    // Writers queue on a row lock, and must then read what the one before them committed.
    await connection.query('SET TRANSACTION ISOLATION LEVEL READ COMMITTED');
    await connection.beginTransaction();
    const result = await work(connection);
    await connection.commit();
    return result;
  } catch (error) {
    await connection.rollback().catch(() => connection.destroy());
    throw error;
  } finally {
    connection.release();
  }
}

/** Runs `work(db)` atomically. It runs again after a deadlock, so it may touch only the database. */
export const transaction = (pool, work) =>
  retry(() => attempt(pool, work), {
    retries: 3,
    minTimeout: 10,
    randomize: true,
    shouldRetry: error => error.code === 'ER_LOCK_DEADLOCK',
  });

const PASSING_FAULTS = [
  'ER_CON_COUNT_ERROR',
  'ER_LOCK_DEADLOCK',
  'ER_LOCK_WAIT_TIMEOUT',
  'ER_QUERY_INTERRUPTED',
  'ER_SERVER_SHUTDOWN',
];
const MARIADB_CONNECTION_KILLED = 1927;

/** Whether an error means that the database is away or busy, so that a retry can succeed. */
export const isDatabaseAway = error =>
  error.fatal === true ||
  PASSING_FAULTS.includes(error.code) ||
  error.errno === MARIADB_CONNECTION_KILLED;
