import {cp, readFile, writeFile} from 'node:fs/promises';
import {dirname, join} from 'node:path';
import {pathToFileURL} from 'node:url';
import {buildEngine} from '@kerbsight/engine/build/buildEngine.js';
import {bundlePage} from '@kerbsight/engine/build/bundlePage.js';

/** Resolves to `read(photoPath, box)`, which gives the plate's text or nothing. */
export async function openReader(browser, folder) {
  await cp(dirname(await buildEngine()), folder, {recursive: true});
  const path = join(folder, 'reader.html');
  await writeFile(path, (await bundlePage(join(import.meta.dirname, 'readerPage.js'))).content);
  const page = await browser.newPage();
  await page.goto(pathToFileURL(path).href);
  return async (file, box) =>
    page.evaluate(request => window.readAt(request), {base64: await readFile(file, 'base64'), box});
}
