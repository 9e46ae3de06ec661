import {readdir, readFile, rm} from 'node:fs/promises';
import {createRequire} from 'node:module';
import {join} from 'node:path';
import {buildModels} from '../models/build/buildModels.js';
import {bundlePage} from './bundlePage.js';
import {cachedFile} from './cachedFile.js';
import {assetScript} from './pageText.js';

const {resolve} = createRequire(import.meta.url);
const FOLDER = join(import.meta.dirname, '../dist/engine');

const writeAsset = ([name, source]) =>
  cachedFile(join(FOLDER, `${name}.js`), source, async () => ({
    content: assetScript(await readFile(source)),
    inputs: [source, import.meta.filename],
  }));

async function writeAssets() {
  const assets = {
    ...(await buildModels()),
    'ort-wasm': resolve('onnxruntime-web/ort-wasm-simd-threaded.wasm'),
    'heif-wasm': resolve('libheif-js/libheif-wasm/libheif.wasm'),
  };
  await Promise.all(Object.entries(assets).map(writeAsset));
  const isUnused = file => file.endsWith('.js') && !(file.slice(0, -3) in assets);
  const unused = (await readdir(FOLDER)).filter(isUnused);
  await Promise.all(unused.map(file => rm(join(FOLDER, file), {force: true})));
}

/** Brings the built page and its assets up to date, and returns the page's path. */
export async function buildEngine() {
  const page = join(FOLDER, 'index.html');
  await writeAssets();
  await cachedFile(page, FOLDER, bundlePage);
  return page;
}
