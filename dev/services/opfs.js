// The phone's file system, on the browser's origin-private one: documents/ and cache/.

const SCHEME = 'opfs:///';

export const opfsUri = path => SCHEME + path;

const pathOf = uri =>
  (uri.startsWith(SCHEME) ? uri.slice(SCHEME.length) : `documents/${uri}`)
    .split('/')
    .filter(Boolean);

async function walk(names, create) {
  let folder = await navigator.storage.getDirectory();
  for (const name of names) folder = await folder.getDirectoryHandle(name, {create});
  return folder;
}

export const folderAt = uri => walk(pathOf(uri), false);

/** The folder that holds `uri`, and its name there. */
export async function locate(uri, {create = false} = {}) {
  const path = pathOf(uri);
  return [await walk(path.slice(0, -1), create), path.at(-1)];
}

export async function handleAt(uri, options) {
  const [folder, name] = await locate(uri, options);
  return folder.getFileHandle(name, options);
}

export const fileAt = async uri => (await handleAt(uri)).getFile();

/** Resolves to `fallback` where `pending` fails because a file or folder is missing. */
export const orIfMissing = (pending, fallback) =>
  pending.catch(error => (error.name === 'NotFoundError' ? fallback : Promise.reject(error)));

/** Replaces a file with a Blob or text, all at once. */
export async function writeWhole(uri, data) {
  const stream = await (await handleAt(uri, {create: true})).createWritable();
  await stream.write(data);
  await stream.close();
}

let writer;

/** Writes in place. Only a worker can: the page's own API copies the whole file on each write. */
export async function writeAt(uri, position, bytes) {
  writer ??= new Worker('/opfsWriter.js');
  const {port1, port2} = new MessageChannel();
  writer.postMessage({handle: await handleAt(uri, {create: true}), position, bytes}, [port2]);
  const {data: error} = await new Promise(resolve => {
    port1.onmessage = resolve;
  });
  port1.close();
  if (error) throw error;
}
