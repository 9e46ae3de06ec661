import {countValidCharacters} from '@kerbsight/rules';
import {containing, firstRow, pageOf, rows, write} from './query.js';

/** Moderators see neither drafts nor what their authors took back. */
export const MODERATED_STATUSES = ['pending', 'approved', 'rejected', 'hidden'];

const PUBLISHED_FIELDS = `spots.id, lat, lng, address_text AS addressText, description,
  free_conditions AS freeConditions, hours, max_stay_minutes AS maxStayMinutes,
  first_approved_at AS firstApprovedAt, updated_at AS updatedAt`;

const COLUMNS = `${PUBLISHED_FIELDS}, author_id AS authorId, status, revision,
  valid_chars AS validChars, reward_eligible AS rewardEligible, reject_reason AS rejectReason,
  spots.created_at AS createdAt, submitted_at AS submittedAt,
  EXISTS (SELECT 1 FROM entitlements WHERE spot_id = spots.id) AS rewardGranted`;

const toSpot = row =>
  row && {
    ...row,
    rewardEligible: Boolean(row.rewardEligible),
    rewardGranted: Boolean(row.rewardGranted),
  };

const toColumns = spot => ({
  status: spot.status,
  lat: spot.lat,
  lng: spot.lng,
  address_text: spot.addressText,
  description: spot.description,
  valid_chars: countValidCharacters(spot.description),
  free_conditions: spot.freeConditions,
  hours: spot.hours && JSON.stringify(spot.hours),
  max_stay_minutes: spot.maxStayMinutes,
  reward_eligible: spot.rewardEligible ?? false,
  reject_reason: spot.rejectReason,
  submitted_at: spot.submittedAt,
  first_approved_at: spot.firstApprovedAt,
  updated_at: new Date(),
});

export const getSpot = async (db, id) =>
  toSpot(await firstRow(db, `SELECT ${COLUMNS} FROM spots WHERE id = ?`, [id]));

export async function insertDraft(db, {id, authorId}, fields) {
  const columns = toColumns({...fields, status: 'draft'});
  await write(db, 'INSERT INTO spots SET ?', [
    {...columns, id, author_id: authorId, created_at: columns.updated_at},
  ]);
  return getSpot(db, id);
}

/** Saves changes to a spot that was read under its author's lock, as a new revision. */
export async function reviseSpot(db, spot, changes) {
  const columns = toColumns({...spot, ...changes});
  await write(db, 'UPDATE spots SET ?, revision = revision + 1 WHERE id = ?', [columns, spot.id]);
  return getSpot(db, spot.id);
}

export const deleteSpot = (db, id) => write(db, 'DELETE FROM spots WHERE id = ?', [id]);

export const rejectPendingSpots = (db, authorId, reason) =>
  write(
    db,
    `UPDATE spots FORCE INDEX (by_author)
     SET status = 'rejected', reject_reason = ?, updated_at = ?, revision = revision + 1
     WHERE author_id = ? AND status = 'pending'`,
    [reason, new Date(), authorId],
  );

export async function getSpotsOfAuthor(db, authorId) {
  const sql = `SELECT ${COLUMNS} FROM spots WHERE author_id = ? ORDER BY created_at DESC, id`;
  return (await rows(db, sql, [authorId])).map(toSpot);
}

/** How many spots an author has in each of the given statuses. */
export async function countSpotsOfAuthor(db, authorId, statuses) {
  const sql = 'SELECT status, COUNT(*) AS count FROM spots WHERE author_id = ? GROUP BY status';
  const counts = await rows(db, sql, [authorId]);
  return Object.fromEntries(
    statuses.map(status => [status, counts.find(row => row.status === status)?.count ?? 0]),
  );
}

function latitudeBands({south, north}) {
  const first = Math.floor(south * 10);
  return Array.from({length: Math.floor(north * 10) - first + 1}, (_, i) => first + i);
}

/** Reads the index alone, so its cost follows `limit` and not the size of the table. */
export async function getSpotIdsInBox(db, {status, box, limit}) {
  const found = await rows(
    db,
    `SELECT id FROM spots FORCE INDEX (by_place)
     WHERE status = ? AND lat_band IN (?) AND lat BETWEEN ? AND ?
       AND (lng >= ? ${box.west <= box.east ? 'AND' : 'OR'} lng <= ?)
     LIMIT ?`,
    [status, latitudeBands(box), box.south, box.north, box.west, box.east, limit],
  );
  return found.map(({id}) => id);
}

async function selectByIds(db, columns, ids, statuses) {
  if (ids.length === 0) return [];
  const sql = `SELECT ${columns} FROM spots FORCE INDEX (PRIMARY) WHERE id IN (?) AND status IN (?)`;
  return rows(db, sql, [ids, statuses]);
}

export const getPublishedSpots = (db, ids) => selectByIds(db, PUBLISHED_FIELDS, ids, ['approved']);

export const getModeratedSpots = async (db, ids) =>
  (await selectByIds(db, COLUMNS, ids, MODERATED_STATUSES)).map(toSpot);

/** The queue runs oldest first; every other list newest first. */
export function pageOfSpots(db, {status, authorId, search, page}) {
  const direction = status === 'pending' ? 'ASC' : 'DESC';
  return pageOf(
    db,
    {
      columns: `${COLUMNS}, users.display_name AS authorName`,
      table: 'spots',
      joins: 'JOIN users ON users.id = author_id',
      filters: {
        'status IN (?)': status ? [status] : MODERATED_STATUSES,
        'author_id = ?': authorId,
        'address_text LIKE ?': containing(search),
      },
      order: `submitted_at ${direction}, spots.id ${direction}`,
      page,
    },
    toSpot,
  );
}

/** The pending spots on either side of a spot's place in the queue. */
export const getQueueNeighbours = (db, {id, submittedAt}) =>
  firstRow(
    db,
    `SELECT
       (SELECT id FROM spots FORCE INDEX (by_queue)
        WHERE status = 'pending' AND submitted_at <= ? AND (submitted_at < ? OR id < ?)
        ORDER BY submitted_at DESC, id DESC LIMIT 1) AS previousId,
       (SELECT id FROM spots FORCE INDEX (by_queue)
        WHERE status = 'pending' AND submitted_at >= ? AND (submitted_at > ? OR id > ?)
        ORDER BY submitted_at, id LIMIT 1) AS nextId`,
    [submittedAt, submittedAt, id, submittedAt, submittedAt, id],
  );
