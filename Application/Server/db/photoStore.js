import {firstRow, rows, write} from './query.js';

const COLUMNS = `photos.id, spot_id AS spotId, position, blob_key AS blobKey, p_hash AS pHash,
  captured_in_app AS capturedInApp, captured_at AS capturedAt, width, height`;

const toPhoto = row => row && {...row, capturedInApp: Boolean(row.capturedInApp)};

/** A photo, with the status and author of its spot. */
export async function getPhoto(db, id) {
  const sql = `SELECT ${COLUMNS}, status AS spotStatus, author_id AS authorId
    FROM photos JOIN spots ON spots.id = spot_id WHERE photos.id = ?`;
  return toPhoto(await firstRow(db, sql, [id]));
}

async function groupBySpot(db, columns, spotIds, toValue) {
  const groups = new Map(spotIds.map(id => [id, []]));
  if (groups.size === 0) return groups;
  const sql = `SELECT ${columns} FROM photos FORCE INDEX (by_spot)
    WHERE spot_id IN (?) ORDER BY spot_id, position`;
  for (const row of await rows(db, sql, [spotIds])) {
    groups.get(row.spotId).push(toValue(row));
  }
  return groups;
}

/** Maps each spot's id to its photos, in the order in which they were added. */
export const getPhotosBySpot = (db, spotIds) => groupBySpot(db, COLUMNS, spotIds, toPhoto);

export const getPhotoIdsBySpot = (db, spotIds) =>
  groupBySpot(db, 'id, spot_id AS spotId', spotIds, ({id}) => id);

export const getPhotosOfSpot = async (db, spot) =>
  (await getPhotosBySpot(db, [spot.id])).get(spot.id);

export const insertPhoto = (db, photo) =>
  write(db, 'INSERT INTO photos SET ?', [
    {
      id: photo.id,
      spot_id: photo.spotId,
      position: photo.position,
      blob_key: photo.blobKey,
      p_hash: photo.pHash,
      captured_in_app: photo.capturedInApp,
      captured_at: photo.capturedAt,
      width: photo.width,
      height: photo.height,
    },
  ]);

export const deletePhoto = (db, id) => write(db, 'DELETE FROM photos WHERE id = ?', [id]);

export async function getBlobKeysOfAuthor(db, authorId) {
  const sql = `SELECT DISTINCT blob_key AS blobKey
    FROM photos JOIN spots ON spots.id = spot_id WHERE author_id = ?`;
  return (await rows(db, sql, [authorId])).map(({blobKey}) => blobKey);
}

/** Those of the given blob keys that some photo still uses. */
export async function getBlobKeysInUse(db, blobKeys) {
  if (blobKeys.length === 0) return new Set();
  const sql = 'SELECT blob_key AS blobKey FROM photos WHERE blob_key IN (?)';
  return new Set((await rows(db, sql, [blobKeys])).map(({blobKey}) => blobKey));
}
