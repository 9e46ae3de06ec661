import {createHash} from 'node:crypto';
import {existsSync} from 'node:fs';
import {mkdir, readdir, readFile, rename, writeFile} from 'node:fs/promises';
import {join} from 'node:path';
import {fileURLToPath} from 'node:url';
import * as classes from '../classes.js';
import {writeOnnx} from './onnxFile.js';
import {RECIPES} from './recipes.js';
import {takeRgba} from './takeRgba.js';

const HERE = fileURLToPath(new URL('.', import.meta.url));
const CACHE = join(HERE, '../../.cache/models');

/** Changes with the conversion code, the kept classes and the weights' versions. */
async function fingerprint() {
  const {devDependencies} = JSON.parse(await readFile(join(HERE, '../../package.json'), 'utf8'));
  const weights = Object.entries(devDependencies).filter(([name]) => name.endsWith('-models'));
  const hash = createHash('sha256').update(JSON.stringify([classes, weights]));
  for (const file of (await readdir(HERE)).sort()) hash.update(await readFile(join(HERE, file)));
  return hash.digest('hex').slice(0, 12);
}

/** Converts the models that are not cached yet. Resolves to {name: path of its ONNX file}. */
export async function buildModels() {
  const version = await fingerprint();
  await mkdir(CACHE, {recursive: true});
  const paths = {};
  for (const [name, recipe] of Object.entries(RECIPES)) {
    paths[name] = join(CACHE, `${name}-${version}.onnx`);
    if (existsSync(paths[name])) continue;
    const graph = takeRgba(await recipe());
    const unfinished = `${paths[name]}.${process.pid}`;
    await writeFile(unfinished, writeOnnx(graph));
    await rename(unfinished, paths[name]);
  }
  return paths;
}
