import {execFile} from 'node:child_process';
import {promisify} from 'node:util';
import {driveVideo} from '../support/driveFiles.js';
import {expect, test} from '../support/fixtures.js';
import {holdCalls} from '../support/holdCalls.js';
import {chip, openDrive, SLOW, usesSpent} from '../support/recognitionFlow.js';
import {storedRecords, videoRows} from '../support/recordFlow.js';

const playerSec = page => page.locator('video').evaluate(video => video.currentTime);

test('acceptance check 8: a plate, then Auto-recognise, gives a card for reference only', async ({
  page,
  phone,
}) => {
  await phone.open();
  await openDrive(page, phone, {scenario: 'solidCrossing'});
  await expect(chip(page, 'LM57HPA')).toBeVisible(SLOW);
  await expect(page.getByRole('radio')).toHaveCount(2);
  await expect(phone.button('Auto-recognise')).toBeDisabled();
  await chip(page, 'KS24TRX').click();
  await expect(page.getByTestId('chosen-outline')).toHaveAccessibleName(/KS24TRX/);

  await test.step('cancelling costs nothing', async () => {
    const letWrite = await holdCalls(page, 'files', 'writeRange');
    await phone.button('Auto-recognise').click();
    await phone.button('Cancel').click();
    await letWrite();
    await expect(phone.text('3 left this month')).toBeVisible(SLOW);
    expect(await storedRecords(page, 'result')).toEqual([]);
  });

  await phone.button('Auto-recognise').click();
  const card = page.getByRole('article');
  await expect(card).toContainText('For reference only', SLOW);
  await expect(card).toContainText(/Possible solid-line crossing.*KS24TRX.*Score \d+.*0:0[34]\.\d/);
  await expect(card).toContainText(/To report it.*not a traffic authority/);
  await expect.poll(() => card.locator('img').evaluate(image => image.naturalWidth)).toBe(1280);
  expect(await usesSpent(page)).toBe(1);

  await test.step('a saved clip is flagged, protected and keeps its result', async () => {
    await phone.button('Save clip').click();
    await phone.button('Save violation clip').click();
    await expect(phone.text('Violation clips are never cleaned up')).toBeAttached();
    await phone.restart();
    await phone.tab('Videos').click();
    await page.getByRole('radio', {name: 'Flagged'}).click();
    await videoRows(page).filter({hasText: 'KS24TRX'}).first().click();
    await expect(card).toContainText('Possible solid-line crossing');
    expect(await storedRecords(page)).toMatchObject([{protected: true}]);
    expect(await usesSpent(page)).toBe(1);
  });
});

test('a plate can be corrected, and a vehicle without one tapped, named and judged', async ({
  page,
  phone,
}) => {
  await phone.open();
  await openDrive(page, phone, {scenario: 'green', seconds: 3});
  await chip(page, 'KS24TRX').click(SLOW);
  const sec = await playerSec(page);
  await phone.button(sec > 1 ? 'Previous frame' : 'Next frame').click();
  await chip(page, 'KS24TRX').click();
  expect(await playerSec(page)).toBe(sec);

  const type = async text => {
    await page.getByRole('textbox', {name: 'Plate number'}).fill(text);
    await phone.button('Save').click();
  };
  await phone.button('Correct').click();
  await type('<b>');
  await expect(phone.text('Use 2 to 12 letters and digits.')).toBeVisible();
  await type('ks24 trk');
  await expect(page.getByRole('radio')).toHaveText(['KS24TRK']);

  await phone.button('Correct').click();
  await phone.button('This is not a plate').click();
  await expect(phone.text('No plate could be read')).toBeVisible();
  await phone.button('Choose vehicle: Plate not read').click();
  await phone.button('Auto-recognise').click();
  await expect(page.getByRole('article')).toContainText(
    /No violation found.*Plate not read.*For reference only/,
    SLOW,
  );
  expect(await usesSpent(page)).toBe(1);

  await phone.button('Add plate').click();
  await type('京a·12345');
  await expect(chip(page, '京A·12345')).toBeChecked();
  await expect(page.getByRole('article')).toContainText('京A·12345');
  expect(await storedRecords(page)).toMatchObject([{plates: ['京A12345']}]);

  await phone.button('Delete').click();
  await page.getByRole('dialog').getByRole('button', {name: 'Delete'}).click();
  await expect(phone.text('No recordings yet')).toBeVisible();
  expect(await storedRecords(page, 'result')).toEqual([]);
});

test('a vehicle seen too briefly costs no use', async ({page, phone}) => {
  await phone.open();
  await openDrive(page, phone, {scenario: 'green', seconds: 1});
  await chip(page, 'KS24TRX').click(SLOW);
  await phone.button('Auto-recognise').click();
  await expect(phone.text('Seen too briefly to judge')).toBeVisible();
  expect(await usesSpent(page)).toBe(0);
});

test('the analyse command prints the chips and events of each video', async () => {
  const files = [
    await driveVideo({scenario: 'solidCrossing'}),
    await driveVideo({scenario: 'green', seconds: 3}),
  ];
  const {stdout} = await promisify(execFile)('node', ['dev/engine/cli.js', 'analyse', ...files]);
  const event = {
    kind: 'lane',
    fromSec: expect.closeTo(3.4, 0),
    toSec: expect.closeTo(4.6, 0),
    score: expect.any(Number),
  };
  expect(stdout.trim().split('\n').map(JSON.parse)).toEqual([
    {file: files[0], plates: expect.arrayContaining(['KS24TRX', 'LM57HPA']), events: [event]},
    {file: files[1], plates: ['KS24TRX'], events: []},
  ]);
});
