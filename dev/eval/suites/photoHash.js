// Whether a browser's JPEG decoder and the server's lead to the same hash, and whether the hash
// tells different photos apart.
import {readdir, readFile} from 'node:fs/promises';
import path from 'node:path';
import {DUPLICATE_BITS, hashDistance} from '@kerbsight/rules';
import {preparePhoto} from '@kerbsight/server/photos/prepare.js';
import {chromium} from '@playwright/test';
import {launchOptions} from '../../../test/support/chromium.js';

const QUICK_PHOTOS = 30;

async function hashInPage({moduleUrl, photoUrl}) {
  const {hashPhoto} = await import(moduleUrl);
  const bitmap = await createImageBitmap(await (await fetch(photoUrl)).blob());
  const context = new OffscreenCanvas(bitmap.width, bitmap.height).getContext('2d');
  context.drawImage(bitmap, 0, 0);
  return hashPhoto(context.getImageData(0, 0, bitmap.width, bitmap.height));
}

async function hashBothWays(files) {
  const source = await readFile(
    new URL('../../../Application/Rules/photoHash.js', import.meta.url),
  );
  const moduleUrl = `data:text/javascript;base64,${source.toString('base64')}`;
  const browser = await chromium.launch(launchOptions);
  try {
    const page = await browser.newPage();
    const hashes = [];
    for (const file of files) {
      const bytes = await readFile(file);
      const photoUrl = `data:image/jpeg;base64,${bytes.toString('base64')}`;
      const inPage = await page.evaluate(hashInPage, {moduleUrl, photoUrl});
      hashes.push({inPage, onServer: (await preparePhoto(bytes)).pHash});
    }
    return hashes;
  } finally {
    await browser.close();
  }
}

export default async function ({dir, quick}) {
  const names = (await readdir(dir, {recursive: true}))
    .filter(name => /\.jpe?g$/i.test(name))
    .sort();
  if (names.length === 0) return null;
  const step = quick ? Math.ceil(names.length / QUICK_PHOTOS) : 1;
  const hashes = await hashBothWays(
    names.filter((_, i) => i % step === 0).map(name => path.join(dir, name)),
  );

  const gaps = hashes.map(({inPage, onServer}) => hashDistance(inPage, onServer));
  const pairs = hashes.flatMap((a, i) =>
    hashes.slice(0, i).map(b => hashDistance(a.onServer, b.onServer)),
  );
  return {
    photos: hashes.length,
    sameHash: gaps.filter(bits => bits === 0).length,
    worstBits: Math.max(...gaps),
    pairs: pairs.length,
    pairsTakenForDuplicates: pairs.filter(bits => bits <= DUPLICATE_BITS).length,
  };
}

export const floors = ({worstBits}) =>
  worstBits > 2 ? [`browser and server hashes differ by ${worstBits} bits`] : [];
