import {expect} from '@playwright/test';

/** The rows of the Videos tab. */
export const videoRows = page => page.getByRole('link');

/** The stored records of one kind, oldest first if they are recordings. */
export const storedRecords = (page, kind = 'recording') =>
  page.evaluate(
    prefix =>
      Object.entries(localStorage)
        .filter(([key]) => key.startsWith(prefix))
        .map(([, text]) => JSON.parse(text))
        .sort((a, b) => Date.parse(a.startedAt) - Date.parse(b.startedAt)),
    `${kind}:`,
  );

export const waitForRecordings = (page, count) =>
  expect
    .poll(async () => (await storedRecords(page)).length, {timeout: 90_000})
    .toBeGreaterThanOrEqual(count);

/** From Home, until the camera is writing. */
export async function startRecording(page, phone) {
  await phone.button('Record').click();
  await phone.button('Start recording').click();
  await expect(page.getByRole('timer')).toContainText('REC');
}

/** Stops, and waits for Videos. */
export async function stopRecording(page, phone) {
  await phone.button('Stop recording').click();
  await videoRows(page).first().waitFor();
}

/** From any tab, imports `files`, which are what Playwright's `setFiles` takes. */
export async function importVideos(page, phone, files) {
  await phone.tab('Videos').click();
  const chooser = page.waitForEvent('filechooser');
  await phone.button('Import videos').click();
  await (await chooser).setFiles(files);
}
