import {firstRow, pageOf, write} from './query.js';

const COLUMNS = `reports.id, spot_id AS spotId, user_id AS userId, type, text, changes,
  reports.status, reports.created_at AS createdAt`;

export const getReport = (db, id) =>
  firstRow(db, `SELECT ${COLUMNS} FROM reports WHERE id = ?`, [id]);

export async function insertReport(db, {id, spotId, userId, type, text, changes}) {
  await write(
    db,
    'INSERT INTO reports (id, spot_id, user_id, type, text, changes, created_at) VALUES (?)',
    [[id, spotId, userId, type, text, changes && JSON.stringify(changes), new Date()]],
  );
  return getReport(db, id);
}

/** True for the one caller that found the report open. */
export async function closeReport(db, id, status) {
  const sql = "UPDATE reports SET status = ? WHERE id = ? AND status = 'open'";
  return (await write(db, sql, [status, id])) === 1;
}

export function pageOfReports(db, {status, spotId, page}) {
  const direction = status === 'open' ? 'ASC' : 'DESC';
  return pageOf(db, {
    columns: `${COLUMNS}, users.display_name AS userName`,
    table: 'reports',
    joins: 'JOIN users ON users.id = user_id',
    filters: {'status = ?': status, 'spot_id = ?': spotId},
    order: `reports.created_at ${direction}, reports.id ${direction}`,
    page,
  });
}
