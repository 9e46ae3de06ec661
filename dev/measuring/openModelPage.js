import {cp, writeFile} from 'node:fs/promises';
import {dirname, join} from 'node:path';
import {pathToFileURL} from 'node:url';
import {buildEngine} from '@kerbsight/engine/build/buildEngine.js';
import {bundlePage} from '@kerbsight/engine/build/bundlePage.js';

/** Opens a page, built in `folder`, that runs the script `entry` beside the engine's models. */
export async function openModelPage(browser, entry, folder) {
  await cp(dirname(await buildEngine()), folder, {recursive: true});
  const path = join(folder, 'index.html');
  await writeFile(path, (await bundlePage(entry)).content);
  const page = await browser.newPage();
  await page.goto(pathToFileURL(path).href);
  return page;
}
