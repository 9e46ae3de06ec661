import {execFile} from 'node:child_process';
import {promisify} from 'node:util';
import {expectAccessible} from '../support/accountFlow.js';
import {driveVideo} from '../support/driveFiles.js';
import {expect, test} from '../support/fixtures.js';
import {cameraFiles, nowOf, openLive, PICTURE_MS, watchFor} from '../support/liveFlow.js';

const TILE = 'Slow-Vehicle Warning';
const SPOKEN = 'Slow down. Slow vehicle ahead.';
const NOT_WATCHING = 'The warning is not watching the road.';

const status = page => page.getByRole('status').filter({visible: true});
const cover = page => page.getByRole('alert').filter({hasText: 'Slow down'});

test('at 40 km/h a growing lead gives one voice and visual alert within 2 s, and no repeat within 5 s', async ({
  page,
  phone,
}) => {
  await openLive(page, phone, TILE, {device: {kmh: 40}, camera: {scenario: 'longApproach'}});
  await watchFor(page, 0);
  const startedAt = await nowOf(page);
  await watchFor(page, 1.5);
  await expect(status(page)).toHaveText('Watching');
  await expect(page.getByRole('img', {name: 'Speed: 40 km/h'})).toBeVisible();
  await expect(page.getByRole('meter')).toContainText('Closing fast');
  await expect(phone.text('cannot measure the other vehicle’s speed')).toBeVisible();
  const outline = await page.getByRole('img', {name: 'Vehicle ahead'}).boundingBox();
  expect(Math.abs(outline.x + outline.width / 2 - page.viewportSize().width / 2)).toBeLessThan(10);
  expect(await page.evaluate(() => window.devControls.display.getState().driving)).toBe(true);
  expect(await phone.events('spoken')).toEqual([]);

  await watchFor(page, 0.3);
  await expect(cover(page)).toBeVisible();
  expect(await cover(page).boundingBox()).toEqual({x: 0, y: 0, ...page.viewportSize()});
  const [first, ...others] = await phone.events('spoken');
  expect([first.text, others]).toEqual([SPOKEN, []]);
  expect(first.at - startedAt).toBeLessThanOrEqual(2000);

  await watchFor(page, 4.8);
  await expect(cover(page)).toBeHidden();
  await expect(page.getByRole('meter')).toContainText('Closing fast');
  expect(await phone.events('spoken')).toHaveLength(1);
  await watchFor(page, 0.9);
  expect(await phone.events('spoken')).toHaveLength(2);

  await phone.button('Back').click();
  await page.clock.runFor(PICTURE_MS);
  await expect.poll(() => cameraFiles(page)).toEqual([]);
});

test('below 20 km/h and on a stale fix it says "GPS weak" and stays silent', async ({
  page,
  phone,
}) => {
  await openLive(page, phone, TILE, {device: {kmh: 15}, camera: {scenario: 'longApproach'}});
  await watchFor(page, 2.4);
  await expect(status(page)).toHaveText('GPS weak');
  await expect(phone.text('paused below 20 km/h')).toBeVisible();

  await phone.set('camera', {frozen: true});
  await watchFor(page, 0.3);
  await phone.set('device', {kmh: 60});
  await watchFor(page, 0.6);
  await expect(status(page)).toHaveText('Watching');
  await phone.set('device', {gps: false});
  await watchFor(page, 2.1);
  await phone.set('camera', {frozen: false});
  await watchFor(page, 2.4);
  await expect(status(page)).toHaveText('GPS weak');
  await expect(page.getByRole('img', {name: 'Speed unknown'})).toBeVisible();
  await expect(page.getByRole('meter')).toContainText('Closing fast');
  expect(await phone.events('spoken')).toEqual([]);
});

test('queues on both sides raise nothing, in landscape too', async ({page, phone}) => {
  await page.setViewportSize({width: 780, height: 390});
  await openLive(page, phone, TILE, {camera: {scenario: 'passingQueue'}});
  for (let picture = 0; picture < 18; picture++) {
    await watchFor(page, 0.3);
    expect(await page.getByRole('meter').textContent()).not.toContain('Closing fast');
  }
  await expect(status(page)).toHaveText('Watching');
  expect(await phone.events('spoken')).toEqual([]);
});

test('the earlier alert, off by default, leaves 2.4 s when the car ahead brakes hard', async ({
  page,
  phone,
}) => {
  const IMPACT_MS = 6517;
  await openLive(page, phone, 'Settings', {device: {kmh: 72}, camera: {scenario: 'hardBraking'}});
  const early = page.getByRole('switch', {name: 'Earlier alert'});
  await expect(early).not.toBeChecked();
  await early.click();
  await page.getByRole('radio', {name: '简体中文'}).click();
  await phone.button('返回').click();
  await page.getByRole('button', {name: '慢车预警'}).click();
  await watchFor(page, 0);
  const startedAt = await nowOf(page);
  await watchFor(page, 5);
  const [alert] = await phone.events('spoken');
  expect(alert.text).toBe('请减速，前方有慢车。');
  expect(startedAt + IMPACT_MS - alert.at).toBeGreaterThanOrEqual(2400);
});

test('it says so when pictures slow or stop, recovers, and says so when the app is left', async ({
  page,
  phone,
}) => {
  await openLive(page, phone, TILE);
  await watchFor(page, 0.9);
  await phone.set('camera', {pictureMs: 1000});
  await watchFor(page, 0.3);
  await watchFor(page, 3, 1000);
  await expect(status(page)).toHaveText('Not watching');
  await expect(phone.text('too slowly to judge')).toBeVisible();

  await phone.set('camera', {pictureMs: PICTURE_MS});
  await watchFor(page, 1, 1000);
  await watchFor(page, 2.1);
  await expect(status(page)).toHaveText('Watching');

  await phone.set('camera', {fault: 'stall'});
  await watchFor(page, 0.3);
  await page.clock.runFor(1600);
  await expect(phone.text('Pictures have stopped arriving')).toBeVisible();
  await expect(page.getByRole('img', {name: 'Vehicle ahead'})).toBeHidden();
  const afterASecond = read => () => page.clock.runFor(1000).then(read);
  await expect
    .poll(
      afterASecond(() => phone.events('spoken')),
      {intervals: [50]},
    )
    .toMatchObject([{text: NOT_WATCHING}]);

  await phone.set('camera', {fault: 'none'});
  await expect
    .poll(() => page.clock.runFor(100).then(() => status(page).textContent()), {
      intervals: [50],
      timeout: 120_000,
    })
    .toBe('Watching');

  const said = (await phone.events('spoken')).length;
  await phone.set('device', {active: false});
  expect((await phone.events('spoken')).slice(said)).toMatchObject([{text: NOT_WATCHING}]);
});

test('the screen has no serious accessibility finding', async ({page, phone}) => {
  await phone.open({controls: {camera: {fps: 1}}});
  await page.getByRole('button', {name: TILE}).click();
  await expect(status(page)).not.toHaveText('Starting', {timeout: 120_000});
  await expectAccessible(page);
});

test('the warn command plays a video through the same path', async () => {
  const file = await driveVideo({scenario: 'closing', seconds: 3, width: 640, height: 360, fps: 5});
  const warn = (...args) =>
    promisify(execFile)(process.execPath, ['dev/engine/cli.js', 'warn', ...args]);
  expect(JSON.parse((await warn('--kmh', '60', file)).stdout)).toEqual({file, alerts: [1.6]});
  await expect(warn('--kmh', 'fast', file)).rejects.toThrow('--kmh takes 0 to 400.');
});
