// What the measuring commands share.
import {parseArgs} from 'node:util';
import {openEngine} from './driver.js';
import {nodeFiles} from './nodeFiles.js';

const FINDABLE = ['plates', 'faces'];

/** Parses `--find`, `--workers` and the command's own string options. The rest are `paths`. */
export function parseCommand(args, ownOptions = []) {
  const names = ['find', 'workers', ...ownOptions];
  const options = Object.fromEntries(names.map(name => [name, {type: 'string'}]));
  const {values, positionals} = parseArgs({args, options, allowPositionals: true});
  const find = [...new Set(values.find?.split(',') ?? FINDABLE)];
  if (!find.every(kind => FINDABLE.includes(kind))) {
    throw new Error('--find takes plates, faces or plates,faces.');
  }
  if (!/^[1-8]$/.test(values.workers ?? '1')) throw new Error('--workers takes 1 to 8.');
  return {...values, find, workers: values.workers && Number(values.workers), paths: positionals};
}

export async function requireFile(path) {
  if ((await nodeFiles.size(path)) === null) throw new Error(`${path}: There is no such file.`);
}

/** Names the file in whatever goes wrong with it. */
export const about = (file, promise) =>
  promise.catch(error => Promise.reject(Object.assign(error, {file})));

/** Opens the engine so that Ctrl-C cancels its jobs, which removes what they had written. */
export async function openInterruptible(options) {
  const engine = await openEngine(options);
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, engine.close);
  return engine;
}
