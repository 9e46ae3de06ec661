import dayjs from 'dayjs';
import {
  expectAccessible,
  press,
  returnToFront,
  spentUses,
  thisMonth,
} from '../support/accountFlow.js';
import {expect, test} from '../support/apiFixture.js';
import {exportBlur, reviewForBlur} from '../support/blurFlow.js';
import {drivePhoto} from '../support/driveFiles.js';
import {startRecording, stopRecording, videoRows} from '../support/recordFlow.js';

const storedToken = page => page.evaluate(() => window.devServices.token.read());
const providerButtons = page => page.getByRole('button', {name: /^Sign in with/});

async function openSignIn(phone) {
  await phone.tab('Me').click();
  await phone.button('Sign in').click();
}

test('acceptance 3: only Apple shows without WeChat; with it, WeChat signs in', async ({
  page,
  phone,
  driverName,
}) => {
  await phone.open();
  await openSignIn(phone);
  await expect(providerButtons(page)).toContainText(['Sign in with Apple']);
  await expectAccessible(page);
  await expect(providerButtons(page)).toHaveCount(1);

  await phone.set('account', {wechat: true});
  await returnToFront(phone);
  await press(page, 'Sign in with WeChat', driverName);
  await expect(phone.text('Signed in with WeChat')).toBeVisible();
  await expectAccessible(page);
});

test('acceptance 10: a deleted account is gone from the server, and recordings stay', async ({
  page,
  phone,
  api,
  driverName,
}) => {
  await phone.open({controls: {billing: {subscription: 'year'}}});
  await startRecording(page, phone);
  await expect(page.getByRole('timer')).toContainText(/0:(0[2-9]|[1-5]\d)/);
  await stopRecording(page, phone);
  const spot = await api.submitSpot((await api.signIn(driverName)).token);
  await api.approve(spot.id);
  await openSignIn(phone);
  await press(page, 'Sign in with Apple', driverName, 'Account management', 'Delete account');
  const token = await storedToken(page);

  await expect(phone.text('Cancel your subscription separately')).toBeVisible();
  await expect(phone.text('Your recordings, videos and photos')).toBeVisible();
  await expectAccessible(page);
  await press(page, 'Continue', 'Keep my account');
  await phone.set('device', {online: false});
  await press(page, 'Continue', 'Delete my account');
  await expect(page.getByRole('alert')).toContainText('No connection');
  expect((await api.call('GET', '/me', {token})).status).toBe(200);

  await phone.set('device', {online: true});
  await press(page, 'Try again');
  await expect(phone.button('Sign in')).toBeVisible();
  expect((await api.call('GET', '/me', {token})).status).toBe(404);
  expect((await api.call('GET', `/spots/${spot.id}`)).status).toBe(404);
  expect(await storedToken(page)).toBeNull();
  await expect(phone.text('VIP member', {exact: true})).toBeVisible();

  await phone.restart();
  await phone.tab('Videos').click();
  await expect(videoRows(page)).toHaveCount(1);
  await videoRows(page).click();
  await phone.button('Play').click();
  await expect
    .poll(() => page.locator('video').evaluate(video => video.currentTime))
    .toBeGreaterThan(0);
});

test('a sign-in that is cancelled, refused, offline or slow can be tried again', async ({
  page,
  phone,
  driverName,
}) => {
  await phone.open({controls: {account: {consent: 'forged'}}});
  await openSignIn(phone);
  await press(page, 'Sign in with Apple');
  await expect(page.getByRole('alert')).toContainText('was not accepted');

  await phone.set('account', {consent: 'cancel'});
  await press(page, 'Try again');
  await expect(phone.button('Sign in with Apple')).toBeEnabled();
  await expect(page.getByRole('alert')).toHaveCount(0);

  await phone.set('account', {consent: 'unreachable'});
  await press(page, 'Sign in with Apple');
  await expect(page.getByRole('alert')).toContainText('not answering');

  await phone.set('account', {consent: 'approve'});
  await page.route('**/auth/apple/nonce', () => {});
  await press(page, 'Try again');
  await expect(page.getByRole('alert')).toContainText('taking too long');
  await page.unroute('**/auth/apple/nonce');

  await phone.set('device', {online: false});
  await press(page, 'Try again');
  await expect(page.getByRole('alert')).toContainText('No connection');
  await phone.button('Back').click();
  await expect(phone.text('3 of 3 free uses left')).toBeVisible();

  await phone.set('device', {online: true});
  await phone.button('Sign in').click();
  await press(page, 'Sign in with Apple');
  await expect(phone.text(driverName)).toBeVisible();

  await phone.set('device', {online: false});
  await phone.restart();
  await phone.tab('Me').click();
  await expect(phone.text(driverName)).toBeVisible();
  await expectAccessible(page);
});

test('a token that the server refuses is cleared', async ({page, phone, api}) => {
  await phone.open({session: {...(await api.signIn()), token: 'expired'}});
  await expect.poll(() => storedToken(page)).toBeNull();
  await phone.tab('Me').click();
  await expect(phone.button('Sign in')).toBeVisible();
});

test('deleting the account on another phone signs this one out', async ({page, phone, api}) => {
  const session = await api.signIn();
  await phone.open({session});
  await phone.tab('Me').click();
  await press(page, 'Profile centre', 'Account management');
  await api.call('DELETE', '/me', session);
  await returnToFront(phone);
  await expect(phone.text('You were signed out')).toBeVisible();
  await expect(phone.button('Sign in')).toBeVisible();
});

test('a 403 explains the ban, which blocks reporting until it is lifted', async ({
  page,
  phone,
  api,
}) => {
  const session = await api.signIn();
  const addressText = `${session.user.id.slice(0, 8)} Ban Street`;
  await api.approve((await api.submitSpot((await api.signIn()).token, {addressText})).id);
  await phone.open({session});
  await phone.tab('Parking').click();
  await phone.button('Show list').click();
  await phone.text(addressText).click();
  await phone.button('Report').click();
  await phone.text('Not free', {exact: true}).click();
  await api.ban(session.user.id);
  await phone.button('Send').click();
  await expect(phone.text('A moderator has banned this account')).toBeVisible();

  await phone.restart();
  await phone.tab('Me').click();
  await expect(phone.text('This account is banned')).toBeVisible();
  await phone.tab('Parking').click();
  await phone.button('Show list').click();
  await phone.text(addressText).click();
  await phone.button('Report').click();
  await expect(page.getByRole('dialog')).toContainText('This account is banned');
  await phone.button('Close').click();

  await api.unban(session.user.id);
  await phone.button('Report').click();
  await expect(phone.button('Send')).toBeVisible();
});

test('the larger count of uses stands, is re-sent after a failure and outlasts signing out', async ({
  page,
  phone,
  api,
  driverName,
}, testInfo) => {
  const {token} = await api.signIn(driverName);
  const accountUses = async (used = 0) =>
    (await api.call('PUT', `/quota/${thisMonth()}`, {token, body: {used}})).body.used;
  await phone.open({storage: spentUses(1)});
  await openSignIn(phone);
  await press(page, 'Sign in with Apple');
  await expect.poll(accountUses).toBe(1);

  await accountUses(2);
  await returnToFront(phone);
  await expect(phone.text('1 of 3 free uses left')).toBeVisible();

  await phone.set('device', {online: false});
  await phone.tab('Home').click();
  await reviewForBlur(page, phone, await drivePhoto());
  await exportBlur(page, phone, testInfo.outputPath('copy.jpg'));
  await phone.restart();
  expect(await accountUses()).toBe(2);
  await phone.set('device', {online: true});
  await expect.poll(accountUses).toBe(3);

  await phone.tab('Me').click();
  await press(page, driverName, 'Account management', 'Sign out');
  await page.getByRole('dialog').getByRole('button', {name: 'Sign out'}).click();
  await expect(phone.button('Sign in')).toBeVisible();
  await expect(phone.text('0 of 3 free uses left')).toBeVisible();
  expect(await storedToken(page)).toBeNull();
});

test('a new month’s uses show when the app returns to the front', async ({page, phone}) => {
  await page.clock.install();
  await phone.open({storage: spentUses(3)});
  await expect(phone.text('0 free uses left')).toBeVisible();
  await page.clock.setSystemTime(dayjs().add(1, 'month').startOf('month').toDate());
  await returnToFront(phone);
  await expect(phone.text('3 free uses left')).toBeVisible();
});
