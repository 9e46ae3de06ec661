import {readdir} from 'node:fs/promises';
import {addCalendarMonth} from '@kerbsight/rules';
import {expectAccessible, press, returnToFront, spentUses} from '../support/accountFlow.js';
import {approveInBackOffice, hideInBackOffice, unhideInBackOffice} from '../support/backOffice.js';
import {expect, test, THIRTY_CHARACTERS} from '../support/parkingFlow.js';
import {startRecording, stopRecording, storedRecords, videoRows} from '../support/recordFlow.js';

test('acceptance 4: ten characters and three photos make an ordinary submission, once confirmed', async ({
  page,
  phone,
  driver,
  town,
}) => {
  await driver.startSpot('Free 2h lot!!! 😊');
  await driver.takePhotos(3);
  await expect(phone.text('9 / 30 characters')).toBeVisible();
  await phone.button('Submit').click();
  await expect(phone.text('Write at least 10 letters or digits.')).toBeVisible();

  await driver.field('Description').fill('Free 24h lot!!! 😊');
  await expect(phone.text('10 / 30 characters')).toBeVisible();
  await expect(phone.text('3 / 3 different')).toBeVisible();
  await expect(phone.text('No reward yet')).toBeVisible();
  await phone.button('Submit').click();
  await expect(page.getByRole('dialog')).toContainText('An ordinary submission earns no VIP');
  await driver.inDialog('Keep editing').click();
  expect(await driver.spots()).toEqual([]);

  await page.getByRole('radio', {name: 'Set hours'}).click();
  await page.getByRole('checkbox', {name: 'Friday'}).click();
  await page.getByLabel('Until').fill('00:00');
  await page.getByRole('radio', {name: 'Other'}).click();
  await driver.field('Minutes').fill('45');
  await expect(phone.text('The description is too short.')).toBeHidden();
  await expectAccessible(page);
  await press(page, 'Submit', 'Send without the reward');
  await expect(driver.card('5 Library Lane')).toContainText(/Pending.*Ordinary/);
  const hours = [{days: [1, 2, 3, 4], from: '20:00', to: '24:00'}];
  expect(await driver.spots()).toMatchObject([
    {...town, status: 'pending', validChars: 10, rewardEligible: false, hours, maxStayMinutes: 45},
  ]);
});

test('acceptance 5 and 6: a duplicate is flagged; three different photos earn one month, once', async ({
  page,
  phone,
  driver,
  api,
  office,
  server,
}) => {
  await driver.startSpot(THIRTY_CHARACTERS);
  await driver.takePhotos(3, {twin: true});
  await expect(phone.text('30 / 30 characters')).toBeVisible();
  await expect(phone.button('Photo 3, Duplicate')).toBeVisible();
  await expect(phone.text('2 / 3 different')).toBeVisible();
  await expect(phone.text('No reward yet')).toBeVisible();

  await driver.takePhotos(2);
  await expect(phone.text('Reward-eligible')).toBeVisible();
  await phone.button('Submit').click();
  await expect(driver.card('5 Library Lane')).toContainText('VIP if approved');

  const [{id}] = await driver.spots();
  const rewards = async () => (await api.ask('GET', '/entitlements', driver)).entitlements;
  await approveInBackOffice(office, server.url, id);
  const [reward] = await rewards();
  expect(Math.abs(Date.parse(reward.startsAt) - Date.now())).toBeLessThan(120_000);
  const endsAt = addCalendarMonth(reward.startsAt);
  expect(reward).toMatchObject({source: 'reward', autoRenew: false, endsAt: endsAt.toISOString()});

  await hideInBackOffice(office, server.url, id);
  await returnToFront(phone);
  await expect(driver.card('5 Library Lane')).toContainText(/Hidden.*Parking there is not free/);
  await unhideInBackOffice(office, server.url, id);
  await returnToFront(phone);
  await expect(driver.card('5 Library Lane')).toContainText(/Approved.*1 month of VIP/);
  expect(await rewards()).toEqual([reward]);

  await press(page, 'Back');
  await phone.tab('Me').click();
  const day = endsAt.toLocaleDateString('en-US', {dateStyle: 'medium'});
  await expect(phone.text(`Until ${day} · does not renew`)).toBeVisible();
});

test('acceptance 7: a pending spot is withdrawn, edited and pending again', async ({
  page,
  phone,
  driver,
  office,
  server,
}) => {
  const spot = await driver.submitted({pictures: [1, 2, 3, 4]});
  await driver.openParking();
  await press(page, 'My submissions', 'Withdraw');
  await driver.inDialog('Withdraw').click();
  await expect(driver.card(spot.addressText)).toContainText('Withdrawn');
  await expectAccessible(page);

  await phone.button('Edit').click();
  await expect(driver.field('Description')).toHaveValue(spot.description);
  await driver.field('Address').fill('<b>14</b> Harbour Street');
  await press(page, 'Remove photo 2', 'Submit');
  await expect(driver.card('<b>14</b> Harbour Street')).toContainText('Pending');
  expect(await driver.spots()).toMatchObject([
    {id: spot.id, status: 'pending', rewardEligible: true, photoIds: spot.photoIds.toSpliced(1, 1)},
  ]);
  await office.goto(`${server.url}/admin/spots/${spot.id}`);
  await expect(office.getByRole('main')).toContainText('<b>14</b> Harbour Street');
  await expect(office.getByRole('button', {name: 'Approve', exact: true})).toBeVisible();
});

test('acceptance 10: deleting the account takes its spots, photos and drafts, and leaves recordings', async ({
  page,
  phone,
  driver,
  api,
  server,
}) => {
  const photoFiles = async () =>
    (await readdir(server.photoDir, {recursive: true, withFileTypes: true})).filter(entry =>
      entry.isFile(),
    ).length;
  const filesBefore = await photoFiles();
  const spot = await driver.submitted();
  await api.approve(spot.id);
  expect(await photoFiles()).toBeGreaterThan(filesBefore);
  await driver.startSpot('An unfinished draft');
  await press(page, 'Back', 'Show list');
  await expect(phone.text(spot.addressText)).toBeVisible();
  await phone.tab('Home').click();
  await startRecording(page, phone);
  await expect(page.getByRole('timer')).toContainText(/0:(0[2-9]|[1-5]\d)/);
  await stopRecording(page, phone);

  await phone.tab('Me').click();
  await press(
    page,
    'Profile centre',
    'Account management',
    'Delete account',
    'Continue',
    'Delete my account',
  );
  await expect(phone.button('Sign in')).toBeVisible();
  expect((await api.call('GET', '/me', driver)).status).toBe(404);
  expect((await api.call('GET', `/photos/${spot.photoIds[0]}`)).status).toBe(404);
  const [rows] = await server.pool.query(
    'SELECT id FROM spots WHERE id = ? UNION SELECT id FROM photos WHERE id IN (?)',
    [spot.id, spot.photoIds],
  );
  expect(rows).toEqual([]);
  expect(await photoFiles()).toBe(filesBefore);
  expect(await storedRecords(page, 'spotDraft')).toEqual([]);
  await phone.tab('Parking').click();
  await expect(phone.text('No spots here yet')).toBeVisible();
  await phone.tab('Videos').click();
  await expect(videoRows(page)).toHaveCount(1);
});

test('acceptance 11: offline, cached spots show with their label and age', async ({
  page,
  phone,
  driver,
  api,
}) => {
  const [kept, hidden] = [
    await driver.submitted({reward: false}),
    await driver.submitted({reward: false, addressText: '9 Quay Road'}),
  ];
  for (const {id} of [kept, hidden]) await api.approve(id);
  await driver.openParking();
  await expect(phone.text('2 spots in view')).toBeVisible();

  await phone.set('device', {online: false});
  await api.hide(hidden.id);
  await page.clock.setSystemTime(Date.now() + 3 * 3600_000);
  await phone.restart();
  await press(page, 'Free Parking', 'Show list');
  await expect(phone.text('Cached · 3 hours ago')).toBeVisible();
  await expect(phone.text('9 Quay Road')).toBeVisible();
  await press(page, kept.addressText);
  await expect(phone.text(kept.description)).toBeVisible();
  await expect(phone.text('Cached · 3 hours ago')).toBeVisible();

  await press(page, 'Back');
  await phone.set('device', {online: true});
  await expect(phone.text('9 Quay Road')).toBeHidden();
  await expect(phone.text('Cached')).toBeHidden();
  await expect(phone.text(kept.addressText)).toBeVisible();
});

test('a draft outlasts a restart, waits offline, and is sent once after a kill mid-upload', async ({
  page,
  phone,
  driver,
}) => {
  await driver.startSpot(THIRTY_CHARACTERS, {storage: spentUses(3)});
  await driver.takePhotos(3);
  await phone.restart();
  await phone.set('device', {online: false});
  await press(page, 'Free Parking', 'Add a spot', 'Continue the draft');
  await expect(driver.field('Description')).toHaveValue(THIRTY_CHARACTERS);
  await phone.button('Submit').click();
  await expect(driver.card('5 Library Lane')).toContainText('Waiting to send');
  expect(await driver.spots()).toEqual([]);
  const [draft] = await storedRecords(page, 'spotDraft');

  let uploads = 0;
  await page.route('**/spots/*/photos', route => ++uploads !== 2 && route.continue());
  await phone.set('device', {online: true});
  await expect.poll(() => uploads).toBe(2);
  expect(await driver.spots()).toMatchObject([{status: 'draft', photoIds: [draft.photos[0].id]}]);
  await phone.restart();

  await expect.poll(() => storedRecords(page, 'spotDraft')).toEqual([]);
  expect(uploads).toBe(4);
  // The server's own hashes are those that the phone worked out.
  const photos = draft.photos.map(({id, pHash}) => ({id, pHash, capturedInApp: true}));
  expect(await driver.spots()).toMatchObject([
    {id: draft.id, status: 'pending', rewardEligible: true, photos},
  ]);
  expect(await page.evaluate(() => window.devServices.files.list('spotDrafts'))).toEqual([]);
});
