// `db` is the pool or a transaction's connection, here and in every store.

const PAGE_SIZE = 20;

export const rows = async (db, sql, values) => (await db.query(sql, values))[0];
export const firstRow = async (db, sql, values) => (await rows(db, sql, values))[0] ?? null;

/** Runs a write and says how many rows it matched. */
export const write = async (db, sql, values) => (await db.query(sql, values))[0].affectedRows;

/** A LIKE pattern that finds `text` literally, or undefined for no text. */
export const containing = text => (text ? `%${text.replace(/[\\%_]/g, '\\$&')}%` : undefined);

/**
 * One page of a list. `filters` maps a condition on `table` to its one value, and skips those
 * that are undefined. `joins` must neither add nor drop rows: they are made for the page alone.
 */
export async function pageOf(db, {columns, table, joins = '', filters, order, page}, toItem) {
  const used = Object.entries(filters).filter(([, value]) => value !== undefined);
  const where = used.map(([condition]) => condition).join(' AND ') || 'TRUE';
  const values = used.map(([, value]) => value);
  const [{total}, found] = await Promise.all([
    firstRow(db, `SELECT COUNT(*) AS total FROM ${table} WHERE ${where}`, values),
    rows(
      db,
      `SELECT ${columns}
       FROM (SELECT id FROM ${table} WHERE ${where} ORDER BY ${order} LIMIT ? OFFSET ?) AS chosen
       JOIN ${table} ON ${table}.id = chosen.id ${joins} ORDER BY ${order}`,
      [...values, PAGE_SIZE, (page - 1) * PAGE_SIZE],
    ),
  ]);
  return {items: toItem ? found.map(toItem) : found, total, page, pageSize: PAGE_SIZE};
}
