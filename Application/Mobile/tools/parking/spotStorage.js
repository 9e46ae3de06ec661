// Cached spots in AsyncStorage. Android reads no row over 2 MB, so they are spread over several
// rows, and a change rewrites only its own.
import AsyncStorage from '@react-native-async-storage/async-storage';
import groupBy from 'lodash/groupBy';
import zipObject from 'lodash/zipObject';
import {perObject} from '../perObject';

const VERSION = 1;
const ROWS = 16;
const KEYS = Array.from({length: ROWS}, (_, row) => `spots:${row}`);

// A spot is stored as a list in this order, which saves a quarter of its size.
const COLUMNS = [
  'id',
  'lat',
  'lng',
  'addressText',
  'description',
  'freeConditions',
  'hours',
  'maxStayMinutes',
  'photoIds',
  'updatedAt',
  'fetchedAt',
];

const toList = spot => COLUMNS.map(column => spot[column]);
const fromList = list => zipObject(COLUMNS, list);
const keyOf = ({id}) => KEYS[parseInt(id.slice(-2), 16) % ROWS];

/** The part of a server's spot that is cached. */
export const toCached = (spot, fetchedAt) => fromList(toList({...spot, fetchedAt}));

export const storedBytes = perObject(
  spot => new TextEncoder().encode(JSON.stringify(toList(spot))).length,
);

function parseRow(text) {
  try {
    const {version, spots} = JSON.parse(text);
    return version === VERSION ? spots.map(fromList) : [];
  } catch {
    // A missing or damaged row is filled again by the next sync.
    return [];
  }
}

export const readSpots = async () =>
  (await AsyncStorage.multiGet(KEYS)).flatMap(([, text]) => parseRow(text));

/** Stores `spots`, of which only those in `touched` were added, changed or removed. */
export function writeSpots(spots, touched) {
  const rows = groupBy(spots, keyOf);
  const textOf = key => JSON.stringify({version: VERSION, spots: (rows[key] ?? []).map(toList)});
  return AsyncStorage.multiSet([...new Set(touched.map(keyOf))].map(key => [key, textOf(key)]));
}
