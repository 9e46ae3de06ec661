import {writeFile} from 'node:fs/promises';
import {openEngine} from '../../dev/engine/driver.js';
import {press} from '../support/accountFlow.js';
import {drivePhoto} from '../support/driveFiles.js';
import {expect, test, THIRTY_CHARACTERS} from '../support/parkingFlow.js';

test('a gallery photo needs consent, and is uploaded blurred except for the box that was kept', async ({
  page,
  phone,
  driver,
  api,
}, testInfo) => {
  const original = await drivePhoto({sec: 0.5});
  await driver.startSpot(THIRTY_CHARACTERS);
  page.on('filechooser', chooser => chooser.setFiles(original));
  await press(page, 'From gallery', 'Cancel', 'Submit');
  await expect(page.getByRole('alert').filter({hasText: 'Add at least one photo.'})).toBeVisible();

  await press(page, 'From gallery', 'Continue without the reward');
  await phone.button('Photo 1, Gallery').click({timeout: 180_000});
  await expect(phone.button('RV39ECN')).toBeVisible();
  await phone.button('KS24TRX').click();
  await press(page, 'Keep visible', 'Save', 'Submit', 'Send without the reward');
  await expect(driver.card('5 Library Lane')).toContainText('Pending');

  const [{photos}] = await driver.spots();
  expect(photos).toMatchObject([{capturedInApp: false}]);
  const uploaded = testInfo.outputPath('uploaded.jpg');
  await writeFile(uploaded, await api.ask('GET', photos[0].url));
  const engine = await openEngine({workers: 1});
  const {tracks} = await engine.detector
    .scanPhoto(uploaded, {find: ['plates']})
    .finally(engine.close);
  expect(tracks.map(track => track.text).filter(Boolean)).toEqual(['KS24TRX']);
});

test('a rejected spot is copied, and comes back when the server finds no reward in it', async ({
  page,
  phone,
  driver,
  api,
}) => {
  const rejected = await driver.submitted({pictures: [1, 2, 2]});
  await api.reject(rejected.id, 'The sign cannot be read.');
  // The phone is told that the twins differ, as a hash at the threshold might.
  await page.route('**/copy', async route => {
    const response = await route.fetch();
    const json = await response.json();
    json.spot.photos[2].pHash = 'f0f0f0f0f0f0f0f0';
    await route.fulfill({response, json});
  });
  await driver.openParking();
  await press(page, 'My submissions');
  await expect(driver.card(rejected.addressText)).toContainText(
    /Rejected.*The sign cannot be read/,
  );
  await press(page, 'Fix and resubmit');
  await driver.field('Address').fill('Second try');
  await expect(phone.text('Reward-eligible')).toBeVisible();
  await phone.button('Submit').click();

  await expect(driver.card('Second try')).toContainText(/Not sent.*falls short of the reward/);
  expect((await driver.spots()).map(spot => spot.status)).toEqual(['draft', 'rejected']);
  await phone.button('Edit').click();
  await expect(phone.text('Duplicate')).toBeVisible();
  await press(page, 'Submit', 'Send without the reward');
  await expect(driver.card('Second try')).toContainText(/Pending.*Ordinary/);
});

test('the form hints at a spot within 30 m, until the pin is moved away', async ({
  page,
  phone,
  driver,
  api,
  town,
}) => {
  await api.approve((await driver.submitted({reward: false, lat: town.lat + 0.0002})).id);
  await driver.startSpot('');
  await expect(phone.text('A spot is listed within 30 m')).toBeVisible();

  await phone.button('Adjust location').click();
  await expect(phone.button('Use this location')).toBeEnabled();
  await page.mouse.move(150, 500);
  await page.mouse.down();
  await page.mouse.move(150, 300, {steps: 4});
  await expect(phone.button('Use this location')).toBeDisabled();
  await page.mouse.up();
  await phone.button('Use this location').click();
  await expect(phone.text(/^9\.99\d+, /)).toBeVisible();
  await expect(phone.text('A spot is listed within 30 m')).toBeHidden();
});
