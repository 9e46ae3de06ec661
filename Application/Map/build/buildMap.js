import {mkdir, readdir} from 'node:fs/promises';
import {createRequire} from 'node:module';
import {join} from 'node:path';
import {bundleScript} from '@kerbsight/engine/build/bundleScript.js';
import {cachedFile} from '@kerbsight/engine/build/cachedFile.js';
import {assetScript, pageAround} from '@kerbsight/engine/build/pageText.js';
import writeFileAtomic from 'write-file-atomic';
import {buildDefaultCity} from './defaultCity/buildDefaultCity.js';
import {buildLand} from './land.js';
import {readCity} from './readCity.js';
import {writeChunks} from './writeChunks.js';

const {resolve} = createRequire(import.meta.url);
const ROOT = join(import.meta.dirname, '..');

async function findCities(folder) {
  const names = (await readdir(folder)).filter(name => /^[^.].*\.pmtiles$/i.test(name)).sort();
  if (names.length === 0) return [await buildDefaultCity()];
  return Promise.all(names.map(name => readCity(join(folder, name))));
}

async function writePage(folder) {
  const page = await bundleScript(join(ROOT, 'page/main.js'));
  const worker = await bundleScript(resolve('maplibre-gl/dist/maplibre-gl-worker.mjs'));
  const rules = ["style-src 'unsafe-inline'", 'img-src data: blob:', 'connect-src blob:'];
  await writeFileAtomic(join(folder, 'worker.js'), assetScript(worker.code));
  await writeFileAtomic(
    join(folder, 'index.html'),
    pageAround(page.code, {title: 'Kerbsight map', rules}),
  );
  return [...page.inputs, ...worker.inputs, resolve('@kerbsight/engine/build/pageText.js')];
}

/** Brings the built page and its tiles up to date, and returns the page's path. */
export async function buildMap({
  citiesFolder = join(ROOT, 'cities'),
  folder = join(ROOT, 'dist/map'),
} = {}) {
  const archives = [await buildLand(), ...(await findCities(citiesFolder))];
  const paths = archives.map(archive => archive.path);
  // The list of archives is written last, so it stands for the whole folder.
  await cachedFile(join(folder, 'archives.js'), paths.join(), async () => {
    await mkdir(folder, {recursive: true});
    const [land, ...cities] = await writeChunks(archives, join(folder, 'tiles'));
    return {
      content: assetScript(JSON.stringify({land, cities})),
      inputs: [
        ...(await writePage(folder)),
        ...paths,
        import.meta.filename,
        resolve('./writeChunks.js'),
      ],
    };
  });
  return join(folder, 'index.html');
}
