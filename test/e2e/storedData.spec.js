import {readdirSync, readFileSync} from 'node:fs';
import {join, relative} from 'node:path';
import {fileURLToPath} from 'node:url';
import {expect, test} from '../support/fixtures.js';
import {videoRows} from '../support/recordFlow.js';

const FIXTURE = fileURLToPath(new URL('../fixtures/phone-1.0', import.meta.url));

/** Each file under a folder of the fixture, as [path, base64]. */
const filesIn = folder =>
  readdirSync(join(FIXTURE, folder), {recursive: true, withFileTypes: true})
    .filter(entry => entry.isFile())
    .map(entry => join(entry.parentPath, entry.name))
    .map(path => [relative(join(FIXTURE, folder), path), readFileSync(path, 'base64')]);

test('the library of a version 1.0 that was killed while recording opens whole', async ({
  page,
  phone,
}) => {
  const records = JSON.parse(readFileSync(join(FIXTURE, 'records.json')));
  const documents = filesIn('documents');
  await phone.open({controls: {device: {online: false}}, storage: {'dev:token': 'offline'}});
  await page.evaluate(
    async old => {
      const {files} = window.devServices;
      for (const [path, bytes] of old.documents) await files.writeRange(path, 0, bytes);
      for (const [path, bytes] of old.cache) await files.writeRange(files.cacheUri(path), 0, bytes);
      for (const [key, value] of Object.entries(old.records)) {
        localStorage.setItem(key, JSON.stringify(value));
      }
    },
    {records, documents, cache: filesIn('cache')},
  );
  await phone.restart();

  await phone.tab('Videos').click();
  await expect(videoRows(page)).toHaveText([
    /Recovered/,
    /dashcam.mp4/,
    /dashcam.mp4/,
    /2 plates.*Saved moment/,
  ]);
  await page.getByRole('radio', {name: 'Flagged'}).click();
  await videoRows(page).click();
  const card = page.getByRole('article');
  await expect(card).toContainText(/solid-line crossing.*KS24TRX/);
  await expect.poll(() => card.locator('img').evaluate(image => image.naturalWidth)).toBe(1280);

  const left = await page.evaluate(
    async paths => ({
      keys: Object.keys(localStorage),
      sizes: await Promise.all(paths.map(window.devServices.files.size)),
    }),
    documents.map(([path]) => path),
  );
  expect(left.sizes).not.toContain(null);
  expect(Object.keys(records).filter(key => !left.keys.includes(key))).toEqual([
    expect.stringMatching(/^segment:/),
  ]);
});
