import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {openEngine} from '../engine/driver.js';

/** Runs `work(engine, scratch)`, where `scratch(name)` is a path that is removed afterwards. */
export async function withEngine(options, work) {
  const engine = await openEngine(options);
  const folder = await mkdtemp(join(tmpdir(), 'kerbsight-'));
  try {
    return await work(engine, name => join(folder, name));
  } finally {
    await Promise.all([engine.close(), rm(folder, {recursive: true, force: true})]);
  }
}
