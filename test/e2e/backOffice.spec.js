import {disableModerator} from '@kerbsight/server/db/moderatorStore.js';
import {insertSpots} from '../../dev/server/bulkData.js';
import {seedSamples} from '../../dev/server/seed.js';
import {TEST_MODERATOR} from '../../dev/server/testLogins.js';
import {expectAccessible} from '../support/accountFlow.js';
import {fillSignIn, signInToBackOffice} from '../support/backOffice.js';
import {expect, test} from '../support/officeFixture.js';

const title = page => page.getByRole('heading', {level: 1});

test('a page asks for a sign-in, returns to itself, and notices an ended session', async ({
  page,
  office,
}) => {
  await office.open('rewards');
  await fillSignIn(page, {...TEST_MODERATOR, password: 'wrong'});
  await expect(page.getByRole('alert')).toHaveText('The username or password is wrong.');
  await fillSignIn(page);
  await expect(page.getByText('No rewards yet')).toBeVisible();

  await page.getByRole('button', {name: 'Sign out'}).click();
  await office.open('log');
  await fillSignIn(page);
  await expect(page.getByText('Nothing has been decided yet')).toBeVisible();
  await disableModerator(office.pool, TEST_MODERATOR.username);
  await office.open('users');
  await expect(page.getByText('Your session has ended.')).toBeVisible();
});

test('a list shows that it loads, recovers from a failure, and turns its pages', async ({
  page,
  office,
}) => {
  const {user} = await office.api.signIn();
  await insertSpots(
    office.pool,
    Array(23).fill({authorId: user.id, lat: 1, lng: 1, status: 'pending'}),
  );
  await signInToBackOffice(page, office.url);
  const held = [];
  await page.route('**/moderation/spots*', route => held.push(route));
  await page.getByRole('link', {name: 'Open the queue'}).click();
  await expect.poll(() => held.length).toBe(1);
  await expect(page.getByRole('progressbar', {name: 'Loading'})).toBeVisible();
  await held[0].abort();
  await expect(page.getByRole('alert')).toContainText('The server cannot be reached');

  await page.unrouteAll();
  await page.getByRole('button', {name: 'Try again'}).click();
  await expect(page.locator('tbody tr')).toHaveCount(20);
  await page.getByRole('button', {name: 'Next page'}).click();
  await expect(page.getByText('21–23 of 23')).toBeVisible();
  await office.open('queue?page=9');
  await expect(page.getByText('21–23 of 23')).toBeVisible();
});

async function expectFinished(page) {
  await expect(title(page)).toBeVisible();
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  await test.step(page.url(), () => expectAccessible(page));
  const overflow = await page.evaluate(() => document.documentElement.scrollWidth - innerWidth);
  expect(overflow, page.url()).toBeLessThanOrEqual(0);
  // A missing translation shows as its key.
  expect(await page.locator('body').innerText()).not.toMatch(/\b[a-z]+\.[a-z]\w+/);
}

async function checkEveryPage(page, {api, open}) {
  await seedSamples(api);
  const [, spot] = (await api.moderate('GET', '/spots?status=pending')).items;
  const lists = [
    '',
    'queue',
    'spots',
    'users',
    `users/${spot.authorId}`,
    'rewards',
    'log',
    'nothing',
  ];
  for (const path of lists) {
    await open(path);
    await expectFinished(page);
  }
  for (const [path, opensDialog] of [
    [`queue/${spot.id}`, '[aria-keyshortcuts=R]'],
    ['reports', 'article button:last-of-type'],
  ]) {
    await open(path);
    await expectFinished(page);
    await page.locator(opensDialog).first().click();
    await expect(page.getByRole('dialog')).toBeVisible();
    await expectFinished(page);
  }
}

test('every page is accessible on a desktop, in English', async ({page, office}) => {
  await office.open('sign-in');
  await expectFinished(page);
  await signInToBackOffice(page, office.url);
  await checkEveryPage(page, office);
});

test('every page fits a phone, in Chinese and in large text, with the sidebar folded', async ({
  page,
  office,
}) => {
  const browser = await page.context().newCDPSession(page);
  await browser.send('Page.setFontSizes', {fontSizes: {standard: 32}});
  await page.setViewportSize({width: 360, height: 640});
  await signInToBackOffice(page, office.url);
  await expect(page.getByRole('navigation', {name: 'Menu'})).toBeHidden();
  await page.getByRole('button', {name: 'Menu'}).click();
  await page.getByLabel('Language').selectOption('简体中文');
  await page.getByRole('link', {name: '审核队列'}).click();
  await expect(title(page)).toHaveText('审核队列');
  await expect(page.getByRole('navigation', {name: '菜单'})).toBeHidden();
  await expect(page.locator('body')).toHaveCSS('font-size', '30px');
  await checkEveryPage(page, office);
});
