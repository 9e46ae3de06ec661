import {readFileSync} from 'node:fs';
import {driveVideo} from '../support/driveFiles.js';
import {expect, test} from '../support/fixtures.js';
import {importVideos, videoRows} from '../support/recordFlow.js';

const picked = (name, buffer) => ({name, buffer, mimeType: 'video/mp4'});

test('imported videos are scanned, searched, protected, shared and deleted', async ({
  page,
  phone,
}) => {
  const town = readFileSync(await driveVideo({seconds: 2}));
  const junction = readFileSync(await driveVideo({scenario: 'redRun', seconds: 1}));
  const rows = videoRows(page);
  const filter = name => page.getByRole('radio', {name}).click();
  await phone.open({controls: {camera: {batteryPercent: 10}}});

  await test.step('a bad file costs only itself, and no time is invented', async () => {
    await importVideos(page, phone, [
      picked('town.mp4', town),
      picked('broken.mp4', Buffer.from('not a video')),
      picked('junction.mp4', junction),
    ]);
    await expect(page.getByRole('alert')).toContainText('broken.mp4 was not imported');
    await expect(rows).toHaveText([/junction.mp4.*Not scanned yet/, /town.mp4.*Not scanned yet/]);
    await expect(phone.text(/\d [AP]M/)).toHaveCount(0);
  });

  await test.step('plates are scanned once the phone can spare the power', async () => {
    await phone.set('camera', {charging: true});
    await expect(rows).toHaveText([/\d plate/, /[34] plates/], {timeout: 150_000});
    await expect(rows.locator('img')).toHaveCount(2);
    await page.getByLabel('Search by plate').fill('rv39 e');
    await expect(rows).toHaveText([/town.mp4.*RV39ECN/]);
    await phone.button('Clear').click();
  });

  await test.step('a protected video shows under its filter, and is shared as it is', async () => {
    await phone.button('Actions for town.mp4').click();
    await phone.button('Protect').click();
    await filter('Flagged');
    await expect(phone.text('No flagged clips')).toBeVisible();
    await filter('Protected');
    await expect(rows).toHaveText([/town.mp4/]);
    const download = page.waitForEvent('download');
    await phone.button('Actions for town.mp4').click();
    await phone.button('Share unblurred').click();
    expect(readFileSync(await (await download).path()).equals(town)).toBe(true);
    await filter('All');
  });

  await test.step('sharing or deleting several asks first, and deleting leaves no file', async () => {
    await phone.button('Select').click();
    await phone.button('Select all').click();
    await phone.button('Share').click();
    await expect(phone.text('Plates and faces are not blurred')).toBeVisible();
    await phone.button('Cancel').click();
    await phone.button('Delete').click();
    await expect(phone.text('1 protected video will be deleted')).toBeVisible();
    await phone.button('Cancel').click();
    await expect(page.getByRole('checkbox', {checked: true})).toHaveCount(2);
    await phone.button('Delete').click();
    await page.getByRole('dialog').getByRole('button', {name: 'Delete'}).click();
    await expect(phone.text('No recordings yet — tap Record')).toBeVisible();
    const left = await page.evaluate(() =>
      Promise.all(['recordings', 'details'].map(window.devServices.files.list)),
    );
    expect(left).toEqual([[], []]);
  });
});
