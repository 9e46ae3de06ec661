// Writes many rows straight to the database, for tests and benchmarks that need a crowd.
import {ALWAYS_FREE, countValidCharacters} from '@kerbsight/rules';
import {v7 as orderedId} from 'uuid';
import {SPOT_EXAMPLE} from './testClient.js';

const BATCH = 2000;

/** Inserts records whose keys are column names. */
export async function insertRows(pool, table, records) {
  for (let start = 0; start < records.length; start += BATCH) {
    const values = records.slice(start, start + BATCH).map(Object.values);
    await pool.query('INSERT INTO ?? (??) VALUES ?', [table, Object.keys(records[0]), values]);
  }
}

/** Takes `{authorId, lat, lng, status?, photos?}` and returns them with ids. Photos get no files. */
export async function insertSpots(pool, wanted) {
  const now = new Date();
  const validChars = countValidCharacters(SPOT_EXAMPLE.description);
  const hours = JSON.stringify(ALWAYS_FREE);
  const spots = wanted.map(spot => ({id: orderedId(), status: 'approved', photos: 0, ...spot}));
  const spotRows = spots.map(({id, authorId, status, lat, lng}) => ({
    id,
    author_id: authorId,
    status,
    lat,
    lng,
    address_text: SPOT_EXAMPLE.addressText,
    description: SPOT_EXAMPLE.description,
    valid_chars: validChars,
    free_conditions: SPOT_EXAMPLE.freeConditions,
    hours,
    created_at: now,
    updated_at: now,
    submitted_at: now,
    first_approved_at: status === 'approved' ? now : null,
  }));
  const photoRows = spots.flatMap(spot =>
    Array.from({length: spot.photos}, (_, position) => ({
      id: orderedId(),
      spot_id: spot.id,
      position,
      blob_key: orderedId(),
      p_hash: '0123456789abcdef',
      captured_in_app: true,
      captured_at: now,
      width: 800,
      height: 600,
    })),
  );
  await insertRows(pool, 'spots', spotRows);
  await insertRows(pool, 'photos', photoRows);
  return spots;
}
