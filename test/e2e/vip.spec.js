import dayjs from 'dayjs';
import {expectAccessible, press, returnToFront, spentUses} from '../support/accountFlow.js';
import {expect, test} from '../support/apiFixture.js';
import {exportBlur} from '../support/blurFlow.js';
import {drivePhoto} from '../support/driveFiles.js';

const shown = date => dayjs(date).format('MMM D, YYYY');
const expectVip = phone => expect(phone.text('VIP member', {exact: true})).toBeVisible();
const expectFree = phone => expect(phone.text('Free plan')).toBeVisible();

async function openVip(phone, billing, options) {
  await phone.open({controls: {billing}, ...options});
  await phone.tab('Me').click();
  await phone.button('VIP Membership').click();
}

test('success: VIP is bought with no account or server, and works offline', async ({
  page,
  phone,
  server,
}) => {
  const calls = [];
  page.on('request', request => request.url().startsWith(server.url) && calls.push(request.url()));
  await openVip(phone, {});
  await expect(page.getByRole('radio')).toHaveText([
    'Monthly¥12.00',
    'QuarterlySave 16%¥30.00',
    'YearlySave 31%¥98.00',
  ]);
  await expect(phone.text('at least 24 hours before the period ends')).toBeVisible();
  await expectAccessible(page);

  await page.getByRole('radio', {name: 'Quarterly'}).click();
  await press(page, 'Subscribe for ¥30.00 every 3 months');
  await expectVip(phone);
  const end = shown(dayjs().add(3, 'month'));
  await expect(phone.text(`Renews on ${end}`).first()).toBeVisible();

  await press(page, 'Manage subscription');
  await expect.poll(() => phone.events('opened')).toHaveLength(1);
  await phone.set('billing', {standing: 'ending'});
  await expect(phone.text(`Until ${end} · does not renew`).first()).toBeVisible();

  await page.getByRole('radio', {name: 'Yearly'}).click();
  await press(page, 'Change to ¥98.00 a year');
  await expect(phone.text('Yearly subscription')).toBeVisible();

  await phone.set('device', {online: false});
  await phone.restart();
  await expect(phone.text('Unlimited blur exports and recognitions')).toBeVisible();
  expect(calls).toEqual([]);
});

test('cancelled: nothing changes and nothing is reported', async ({page, phone}) => {
  await openVip(phone, {result: 'cancelled'});
  await press(page, 'Subscribe');
  await expect(page.getByRole('button', {name: 'Subscribe'})).toBeEnabled();
  await expect(page.getByRole('alert')).toHaveCount(0);
  await expectFree(phone);
});

test('pending: VIP starts only when the store confirms the payment', async ({page, phone}) => {
  await openVip(phone, {result: 'pending'});
  await press(page, 'Subscribe');
  await expect(phone.text('waiting for approval')).toBeVisible();
  await expectFree(phone);
  await phone.set('billing', {standing: 'renewing'});
  await expectVip(phone);
  await expect(phone.text('waiting for approval')).toHaveCount(0);
});

test('failure and offline: nothing changes, and a retry is offered', async ({page, phone}) => {
  await phone.open({controls: {billing: {result: 'failure'}, device: {online: false}}});
  await press(page, '3 free uses left');
  await expect(page.getByRole('alert')).toContainText('No connection');
  await phone.set('device', {online: true});
  await press(page, 'Subscribe');
  await expect(page.getByRole('alert')).toContainText('The store could not finish this');

  await phone.set('billing', {result: 'success'});
  await phone.set('device', {online: false});
  await press(page, 'Try again');
  await expect(page.getByRole('alert')).toContainText('No connection');
  await expectFree(phone);
  await phone.set('device', {online: true});
  await press(page, 'Try again');
  await expectVip(phone);

  await phone.set('billing', {result: 'failure'});
  await press(page, 'Restore purchases');
  await expect(page.getByRole('alert')).toContainText('Your VIP has not changed');
  await expectVip(phone);
});

test('expired: an ended subscription grants nothing, and VIP lapses on screen', async ({
  page,
  phone,
}) => {
  await page.clock.install();
  await openVip(phone, {result: 'expired'});
  await press(page, 'Subscribe');
  await expect(phone.text('This subscription has expired')).toBeVisible();
  await expectFree(phone);

  await phone.set('billing', {standing: 'ending', endsAt: dayjs().add(1, 'hour').toISOString()});
  await expectVip(phone);
  await phone.set('device', {online: false});
  await page.clock.fastForward('01:05:00');
  await expectFree(phone);
  await expect(phone.text('Ended', {exact: true})).toBeVisible();
});

test('restoring finds a subscription from another phone, or says that there is none', async ({
  page,
  phone,
}) => {
  await openVip(phone, {});
  await press(page, 'Restore purchases');
  await expect(phone.text('has no active subscription')).toBeVisible();
  await phone.set('billing', {subscription: 'year', standing: 'elsewhere'});
  await expectFree(phone);
  await press(page, 'Restore purchases');
  await expectVip(phone);
  await expect(page.getByRole('radio', {name: 'Yearly'})).toContainText('Your plan');
});

test('a paid download is VIP for life without an account, and joins one at sign-in', async ({
  page,
  phone,
  api,
  driverName,
}) => {
  await openVip(phone, {download: 'free'});
  await press(page, 'Verify legacy purchase');
  await expect(phone.text('did not pay to download')).toBeVisible();
  await phone.set('billing', {download: 'forged'});
  await press(page, 'Verify legacy purchase');
  await expect(page.getByRole('alert')).toContainText('could not be verified');
  await expectFree(phone);

  await phone.set('billing', {download: 'paid'});
  await press(page, 'Verify legacy purchase');
  await expect(phone.text(/^From \w+ \d+, \d{4}, with no end$/)).toBeVisible();
  await expect(page.getByRole('radio')).toHaveCount(0);

  await phone.button('Back').click();
  await phone.button('Sign in').click();
  await press(page, 'Sign in with Apple');
  const session = await api.signIn(driverName);
  await expect
    .poll(async () => (await api.call('GET', '/entitlements', session)).body.entitlements)
    .toMatchObject([{source: 'legacy', endsAt: null, autoRenew: false}]);

  await press(page, driverName, 'Account management', 'Delete account', 'Continue', 'Delete my');
  await expect(phone.button('Sign in')).toBeVisible();
  await expect(phone.text('Yours for life', {exact: true})).toBeVisible();
});

test('rewards arrive by themselves, show their dates and leave with the account', async ({
  page,
  phone,
  api,
}) => {
  const session = await api.signIn();
  const earnReward = async () => api.approve((await api.submitSpot(session.token)).id);
  await openVip(phone, {}, {session});
  await earnReward();
  await returnToFront(phone);
  await expectVip(phone);

  await phone.set('device', {online: false});
  await earnReward();
  await phone.set('device', {online: true});
  await expect(phone.text('Parking spot reward')).toHaveCount(2);
  await expect(phone.text('Upcoming')).toHaveCount(1);
  const {entitlements} = (await api.call('GET', '/entitlements', session)).body;
  for (const {startsAt, endsAt} of entitlements) {
    await expect(phone.text(`${shown(startsAt)} – ${shown(endsAt)}`)).toBeVisible();
  }

  await phone.button('Back').click();
  await press(page, 'Profile centre', 'Account management', 'Sign out');
  await page.getByRole('dialog').getByRole('button', {name: 'Sign out'}).click();
  await expect(phone.button('Sign in')).toBeVisible();
  await expectFree(phone);
});

test('buying from the quota prompt returns to the waiting job', async ({page, phone}, testInfo) => {
  const photo = await drivePhoto();
  await phone.open({storage: spentUses(3)});
  await press(page, 'Plate Blur', 'Choose a video or photo');
  await page.getByRole('dialog').getByRole('button', {name: 'Get VIP'}).click();
  const chooser = page.waitForEvent('filechooser');
  await press(page, 'Subscribe');
  await (await chooser).setFiles(photo);
  await exportBlur(page, phone, testInfo.outputPath('copy.jpg'));
  expect(await phone.events('saved')).toHaveLength(1);
});

for (const [language, back, documents] of [
  ['en', 'Back', {'User terms': 'for reference only.', 'Privacy policy': 'one keyed hash'}],
  ['zh', '返回', {用户协议: '举报指引仅供参考', 隐私政策: '带密钥哈希值'}],
]) {
  test(`the terms and privacy policy can be read before consent (${language})`, async ({phone}) => {
    await phone.open({storage: {settings: {version: 1, state: {language}}}});
    for (const [title, passage] of Object.entries(documents)) {
      await phone.button(title).click();
      await expect(phone.text(passage)).toBeVisible();
      await phone.button(back).click();
    }
  });
}
