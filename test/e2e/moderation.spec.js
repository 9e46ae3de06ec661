import {addCalendarMonth} from '@kerbsight/rules';
import {SPOT_EXAMPLE} from '../../dev/server/testClient.js';
import {
  approveInBackOffice,
  confirmAction,
  hideInBackOffice,
  signInToBackOffice,
  unhideInBackOffice,
} from '../support/backOffice.js';
import {expect, test} from '../support/officeFixture.js';

test.beforeEach(({page, office}) => signInToBackOffice(page, office.url));

const title = page => page.getByRole('heading', {level: 1});
const goTo = (page, name) => page.getByRole('navigation').getByRole('link', {name}).click();
const button = (within, name) => within.getByRole('button', {name, exact: true});

test('check 6: approval grants one calendar month, and hiding and unhiding no more', async ({
  page,
  office: {api, url},
}) => {
  const author = await api.signIn('Ana');
  const {id} = await api.submitSpot(author.token);

  await approveInBackOffice(page, url, id);
  await expect(page.getByText('The queue is clear')).toBeVisible();
  await hideInBackOffice(page, url, id);
  await expect(page.getByText('Reason: Parking is not free here')).toBeVisible();
  expect((await api.call('GET', `/spots/${id}`)).status).toBe(404);
  await unhideInBackOffice(page, url, id);

  const {firstApprovedAt} = (await api.ask('GET', `/spots/${id}`)).spot;
  expect((await api.ask('GET', '/entitlements', author)).entitlements).toMatchObject([
    {source: 'reward', autoRenew: false, endsAt: addCalendarMonth(firstApprovedAt).toISOString()},
  ]);
  await goTo(page, 'Rewards');
  await expect(page.locator('tbody tr')).toHaveText([/Ana.*12 Harbour Street.*Active/]);
  await goTo(page, 'Log');
  await expect(page.locator('tbody tr')).toHaveText([/Unhid.*moderator/, /Hid/, /Approved/]);
});

test('the queue is worked by keyboard, with photos, map, eligibility and neighbours', async ({
  page,
  office: {api},
}) => {
  const author = await api.signIn('Ana');
  const markup = '<img src=x> & "Sons" Lane';
  await api.submitSpot(author.token, {addressText: markup});
  await api.submitSpot(author.token, {addressText: 'Second Street', pictures: [1, 2, 1]});
  await goTo(page, 'Review queue');
  await page.getByRole('link', {name: 'Start reviewing'}).click();
  await expect(title(page)).toHaveText(markup);
  await expect(page.getByRole('region', {name: 'Reward'})).toContainText('Reward-eligible');
  await expect(page.getByRole('region', {name: 'Location'})).toContainText(
    /Second Street.*Possible duplicate/,
  );
  await expect(page.frameLocator('iframe').getByText('OpenStreetMap')).toBeVisible();

  await page.keyboard.press('j');
  await expect(title(page)).toHaveText('Second Street');
  await expect(page.getByRole('button', {name: 'Photo 3 of 3'})).toContainText('Duplicate');
  await page.keyboard.press('ArrowRight');
  await expect(page.getByRole('link').getByAltText('Photo 2 of 3')).toHaveJSProperty(
    'naturalWidth',
    800,
  );

  await page.keyboard.press('r');
  const dialog = page.getByRole('dialog');
  await button(dialog, 'Reject').click();
  await expect(dialog.getByRole('alert')).toHaveText('Choose a reason.');
  await dialog.getByLabel('Another reason').check();
  await dialog.getByLabel('Your reason').pressSequentially('just a kerb');
  await page.keyboard.press('Escape');
  await button(dialog, 'Reject').click();

  await expect(title(page)).toHaveText(markup);
  await expect(page.getByRole('region', {name: 'Author'})).toContainText(/Rejected1/);
  await page.frameLocator('iframe').locator('canvas').click();
  await title(page).hover();
  await page.keyboard.press('a');
  await expect(dialog).toContainText('Ana gets one month of VIP');
  await page.keyboard.press('Enter');
  await expect(page.getByText('The queue is clear')).toBeVisible();
  expect((await api.ask('GET', '/me/spots', author)).spots).toMatchObject([
    {status: 'rejected', rejectReason: 'just a kerb'},
    {status: 'approved', rewardGranted: true},
  ]);
});

test('a spot that was changed while it was open is not approved unseen', async ({
  page,
  office: {api, open},
}) => {
  const author = await api.signIn();
  const {id} = await api.submitSpot(author.token);
  await open(`queue/${id}`);
  await button(page, 'Approve').click();

  await api.ask('POST', `/spots/${id}/withdraw`, author);
  await api.ask('PUT', `/spots/${id}`, {
    ...author,
    body: {...SPOT_EXAMPLE, addressText: 'Swapped'},
  });
  await api.ask('POST', `/spots/${id}/submit`, author);
  const dialog = page.getByRole('dialog');
  await button(dialog, 'Approve').click();
  await expect(dialog.getByRole('alert')).toContainText('has changed since you opened it');
  await button(dialog, 'Reload').click();
  await expect(title(page)).toHaveText('Swapped');

  await api.ask('POST', `/spots/${id}/withdraw`, author);
  await button(page, 'Approve').click();
  await button(dialog, 'Approve').click();
  await button(dialog, 'Reload').click();
  await expect(page.getByText('Its author withdrew or deleted it.')).toBeVisible();
});

test('corrections are applied, and reports dismissed or upheld', async ({page, office: {api}}) => {
  const reader = await api.signIn('Ben');
  const {spot} = await api.approve((await api.submitSpot((await api.signIn()).token)).id);
  const report = body => api.ask('POST', '/reports', {...reader, body: {spotId: spot.id, ...body}});
  await report({type: 'correction', text: 'Now 90 minutes', changes: {maxStayMinutes: 90}});
  await report({type: 'abuse', text: 'I dislike it'});
  await report({type: 'abuse', text: 'It has meters'});
  const card = text => page.getByRole('article').filter({hasText: text});
  await goTo(page, 'Reports');

  await button(card('Now 90 minutes'), 'Apply correction').click();
  const dialog = page.getByRole('dialog');
  await dialog.getByLabel('Description').fill('Short');
  await button(dialog, 'Apply correction').click();
  await expect(dialog.getByText('Use at least 10 letters or digits.')).toBeVisible();
  await dialog.getByLabel('Description').fill('Six bays behind the library');
  await button(dialog, 'Add a period').click();
  await button(dialog, 'Sun').click();
  await dialog.getByLabel('From').fill('18:30');
  await button(dialog, 'Apply correction').click();
  await expect(dialog).toBeHidden();
  expect((await api.ask('GET', `/spots/${spot.id}`)).spot).toMatchObject({
    description: 'Six bays behind the library',
    maxStayMinutes: 90,
    hours: [{days: [1, 2, 3, 4, 5, 6], from: '18:30', to: '24:00'}],
    lat: spot.lat,
  });

  await confirmAction(page, 'Dismiss', {within: card('I dislike it')});
  await confirmAction(page, 'Hide spot', {within: card('It has meters'), reason: 'not free'});
  await expect(page.getByText('No open reports')).toBeVisible();
  expect((await api.call('GET', `/spots/${spot.id}`)).status).toBe(404);
  await button(page, 'Dismissed').click();
  await expect(page.getByRole('article')).toHaveText([/I dislike it/]);
});

test('a user is found, banned and unbanned', async ({page, office: {api}}) => {
  const spammer = await api.signIn('Spammer');
  await api.signIn('Bystander');
  await api.submitSpot(spammer.token);
  await goTo(page, 'Users');
  await page.getByRole('searchbox').fill('spam');
  await page.keyboard.press('Enter');
  await expect(page.locator('tbody tr')).toHaveText([/Spammer/]);
  await page.getByRole('link', {name: 'Spammer'}).click();

  await button(page, 'Ban').click();
  await page.getByLabel('Your reason').fill('Advertising');
  await button(page.getByRole('dialog'), 'Ban').click();
  await expect(page.getByRole('table', {name: 'Spots'})).toContainText('Rejected');
  expect((await api.ask('GET', '/me', spammer)).user.banned).toBe(true);
  await confirmAction(page, 'Unban');
  expect((await api.ask('GET', '/me', spammer)).user.banned).toBe(false);
});
