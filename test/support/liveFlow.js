// Drives the live screens on a paused clock, one picture at a time, so that no result depends on
// how fast the machine runs the models.
import {expect} from '@playwright/test';

export const PICTURE_MS = 300;

/** The names of the files in the camera's folder. */
export const cameraFiles = page =>
  page.evaluate(async () => {
    let folder = await navigator.storage.getDirectory();
    for (const name of ['cache', 'Camera']) {
      folder = await folder.getDirectoryHandle(name, {create: true});
    }
    return Array.fromAsync(folder.keys());
  });

export const nowOf = page => page.evaluate(() => Date.now());

/** Starts the app with the clock paused and opens the Home tile of that name. */
export async function openLive(page, phone, tile, {camera, storage, ...controls} = {}) {
  await page.clock.install();
  await phone.open({storage, controls: {...controls, camera: {fps: 1, ...camera}}});
  // Pausing jumps ahead, which would time out an icon font that is still loading.
  await page.evaluate(() => Promise.all([...document.fonts].map(font => font.load())));
  await page.clock.pauseAt((await nowOf(page)) + 60_000);
  await page.getByRole('button', {name: tile}).click();
}

/** Waits until only the picture being taken is left, as the one before it has been read and deleted. */
async function nextPicture(page, previous) {
  let names;
  const isAlone = async () => {
    names = await cameraFiles(page);
    return names.length === 1 && names[0] !== previous;
  };
  await expect.poll(isAlone, {intervals: [20], timeout: 120_000}).toBe(true);
  return names[0];
}

/** Lets that much of the phone's time pass, with every picture of it analysed. */
export async function watchFor(page, seconds, pictureMs = PICTURE_MS) {
  let picture = await nextPicture(page);
  for (let ms = 0; ms < 1000 * seconds; ms += pictureMs) {
    await page.clock.runFor(pictureMs);
    picture = await nextPicture(page, picture);
  }
}
