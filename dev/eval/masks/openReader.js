import {readFile} from 'node:fs/promises';
import {join} from 'node:path';
import {openModelPage} from '../../measuring/openModelPage.js';

/** Resolves to `read(photoPath, box)`, which gives the plate's text or nothing. */
export async function openReader(browser, folder) {
  const page = await openModelPage(browser, join(import.meta.dirname, 'readerPage.js'), folder);
  return async (file, box) =>
    page.evaluate(request => window.readAt(request), {base64: await readFile(file, 'base64'), box});
}
