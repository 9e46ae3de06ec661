import {useDevice} from '../controls';
import {
  fileAt,
  folderAt,
  handleAt,
  locate,
  opfsUri,
  orIfMissing,
  writeAt,
  writeWhole,
} from './opfs';

const cacheUri = path => opfsUri(`cache/${path}`);
const slice = async (uri, start, end) => (await fileAt(uri)).slice(start, end);
const addresses = new Map();

async function ifRoom(write) {
  if (useDevice.getState().freeGb <= 0) {
    throw Object.assign(new Error('The disk is full.'), {code: 'diskFull'});
  }
  await write();
}

const remove = uri =>
  orIfMissing(locate(uri).then(([folder, name]) => folder.removeEntry(name, {recursive: true})));
const readBytes = async (uri, start, end) =>
  new Uint8Array(await (await slice(uri, start, end)).arrayBuffer());
const writeBytes = (uri, position, bytes) => ifRoom(() => writeAt(uri, position, bytes));

async function list(uri) {
  const entries = [];
  for await (const [name, handle] of await folderAt(uri)) {
    const file = handle.kind === 'file' ? await orIfMissing(handle.getFile()) : {size: 0};
    if (file) {
      entries.push({name, uri: `${uri}/${name}`, size: file.size, modifiedAt: file.lastModified});
    }
  }
  return entries;
}

/** The panel's figure less the recordings, so that recording uses space up and clean-up frees it. */
async function freeBytes() {
  const recorded = (await orIfMissing(list('recordings'), [])).reduce(
    (sum, {size}) => sum + size,
    0,
  );
  return Math.max(0, useDevice.getState().freeGb * 1e9 - recorded);
}

export const files = {
  cacheUri,
  tempUri: name => cacheUri(`temp/${name}`),
  clearTemp: () => remove(cacheUri('temp')),
  freeBytes,
  size: async uri => (await orIfMissing(fileAt(uri)))?.size ?? null,
  list: uri => orIfMissing(list(uri), []),
  remove,
  readBytes,
  writeBytes,
  readRange: async (uri, start, end) => (await readBytes(uri, start, end)).toBase64(),
  writeRange: (uri, position, base64) => writeBytes(uri, position, Uint8Array.fromBase64(base64)),
  readText: async uri => (await fileAt(uri)).text(),
  writeText: (uri, text) => ifRoom(() => writeWhole(uri, text)),
  move: async (from, to) => (await handleAt(from)).move(...(await locate(to, {create: true}))),
  formPart: async (uri, {name, type}) => new File([await fileAt(uri)], name, {type}),

  async displayUri(uri) {
    const file = await orIfMissing(fileAt(uri));
    if (!file) return null;
    const version = `${uri} ${file.lastModified} ${file.size}`;
    if (!addresses.has(version)) addresses.set(version, URL.createObjectURL(file));
    return addresses.get(version);
  },
};
