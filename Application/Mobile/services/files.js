import {fromByteArray, toByteArray} from 'base64-js';
import {Directory, File, FileMode, Paths} from 'expo-file-system';
import {readAsStringAsync} from 'expo-file-system/legacy';
import {Platform} from 'react-native';
import {codedError} from '../tools/codedError';

// A uri with no scheme is relative to the app's documents, whose address iOS changes on updates.
const partsOf = uri => (/^[a-z]+:/i.test(uri) ? [uri] : [Paths.document, uri]);
const fileAt = uri => new File(...partsOf(uri));
const folderAt = uri => new Directory(...partsOf(uri));
const cacheUri = path => Paths.join(Paths.cache, path);

const NO_SPACE = /ENOSPC|no space left|enough space/i;
const NEARLY_FULL_BYTES = 50e6;
// Android's native base64 reader takes its position as a 32-bit integer.
const LAST_NATIVE_POSITION = 2 ** 31 - 1;

const hasRoom = () => Paths.availableDiskSpace > NEARLY_FULL_BYTES;

/** Runs `write` on a file whose folder exists, and names a full disk as the cause if it is. */
async function writing(uri, write) {
  try {
    const file = fileAt(uri);
    file.parentDirectory.create({intermediates: true, idempotent: true});
    await write(file);
  } catch (cause) {
    // iOS words its errors in the user's language, so the free space is asked as well.
    if (!NO_SPACE.test(cause.message) && hasRoom()) throw cause;
    throw codedError('diskFull', {cause});
  }
}

function atOffset(file, mode, offset, work) {
  const handle = file.open(mode);
  try {
    handle.offset = offset;
    return work(handle);
  } finally {
    handle.close();
  }
}

const readBytes = async (uri, start, end) =>
  atOffset(fileAt(uri), FileMode.ReadOnly, start, handle => handle.readBytes(end - start));

const writeBytes = (uri, position, bytes) =>
  writing(uri, file => {
    if (!file.exists) file.create();
    atOffset(file, FileMode.ReadWrite, position, handle => handle.writeBytes(bytes));
  });

async function remove(uri) {
  const entry = Paths.info(Paths.join(...partsOf(uri))).isDirectory ? folderAt(uri) : fileAt(uri);
  if (entry.exists) entry.delete();
}

export const files = {
  cacheUri,
  tempUri: name => cacheUri(`temp/${name}`),
  clearTemp: () => remove(cacheUri('temp')),
  freeBytes: async () => Paths.availableDiskSpace,
  remove,
  readBytes,
  writeBytes,

  async size(uri) {
    const file = fileAt(uri);
    return file.exists ? file.size : null;
  },

  async list(uri) {
    const folder = folderAt(uri);
    const entries = folder.exists ? folder.list() : [];
    return entries.map(entry => ({
      name: entry.name,
      uri: `${uri}/${entry.name}`,
      // Asking a folder's size walks all of it, while JavaScript waits.
      size: entry instanceof Directory ? 0 : entry.size,
      modifiedAt: entry.lastModified,
    }));
  },

  // Hermes is slow at base64, so ranges are converted natively wherever the library can.
  readRange: async (uri, start, end) =>
    start <= LAST_NATIVE_POSITION
      ? readAsStringAsync(fileAt(uri).uri, {
          encoding: 'base64',
          position: start,
          length: end - start,
        })
      : fromByteArray(await readBytes(uri, start, end)),

  // On a full iPhone, the native append raises an exception that Swift cannot catch.
  writeRange: (uri, position, base64) =>
    position > 0 && position === fileAt(uri).size && hasRoom()
      ? writing(uri, file => file.write(base64, {encoding: 'base64', append: true}))
      : writeBytes(uri, position, toByteArray(base64)),

  readText: async uri => fileAt(uri).text(),

  writeText: (uri, text) =>
    writing(`${uri}.part`, draft => {
      draft.create({overwrite: true});
      draft.write(text);
      draft.moveSync(fileAt(uri), {overwrite: true});
    }),

  move: (from, to) => writing(to, file => fileAt(from).move(file, {overwrite: true})),

  async displayUri(uri) {
    const file = fileAt(uri);
    return file.exists ? file.uri : null;
  },

  /** Where the engine's page may read a file itself. Android's WebView keeps every message in memory. */
  directUrl: uri => (Platform.OS === 'android' ? fileAt(uri).uri : undefined),

  formPart: async (uri, {name, type}) => ({uri: fileAt(uri).uri, name, type}),
};
