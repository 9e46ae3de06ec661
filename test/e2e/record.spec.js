import {driveVideo} from '../support/driveFiles.js';
import {expect, test} from '../support/fixtures.js';
import {
  startRecording,
  stopRecording,
  storedRecords,
  videoRows,
  waitForRecordings,
} from '../support/recordFlow.js';

const SHORT_SEGMENTS = {segmentSec: 3, fps: 10};

const spoken = async phone => (await phone.events('spoken')).map(({text}) => text);
const cameraFiles = page =>
  page.evaluate(() => window.devServices.files.list(window.devServices.camera.folder));
const videoFiles = async page =>
  (await page.evaluate(() => window.devServices.files.list('recordings')))
    .map(({uri}) => uri)
    .sort();

/** Opens the first row, and checks that its video plays. */
async function expectToPlay(page, phone) {
  await videoRows(page).first().click();
  await phone.button('Play').click();
  await expect
    .poll(() => page.locator('video').evaluate(video => video.currentTime))
    .toBeGreaterThan(0.5);
}

test('acceptance check 1: ten seconds give one recording, which plays after a restart', async ({
  page,
  phone,
}) => {
  await phone.open();
  await startRecording(page, phone);
  await expect(page.getByRole('img', {name: 'Speed: 40 km/h'})).toBeVisible();
  await expect(phone.text(/6 h \d+ min left/)).toBeVisible();
  await phone.set('device', {gps: false});
  await expect(page.getByRole('img', {name: 'Speed unknown'})).toContainText('–');
  await expect(phone.text('GPS weak')).toBeVisible();
  await expect(page.getByRole('timer')).toContainText(/0:[1-5]\d/);
  await stopRecording(page, phone);
  await expect(videoRows(page)).toHaveCount(1);
  expect((await storedRecords(page))[0].durationSec).toBeGreaterThanOrEqual(8);

  await phone.restart();
  await phone.tab('Videos').click();
  await expect(videoRows(page)).toHaveCount(1);
  await expectToPlay(page, phone);
});

test('each refused permission blocks Record with a link to Settings', async ({phone}) => {
  await phone.open({controls: {device: {camera: false}}});
  await phone.button('Record').click();
  for (const name of ['camera', 'microphone', 'location']) {
    await phone.set('device', {camera: true, microphone: true, [name]: false});
    await expect(phone.text(`${name} access is off`)).toBeVisible();
    await expect(phone.button('Open Settings')).toBeVisible();
    await expect(phone.button('Start recording')).toBeHidden();
  }
  await phone.set('device', {location: true});
  await expect(phone.button('Start recording')).toBeVisible();
});

test('segments roll over, become MP4s, and are protected by an impact', async ({page, phone}) => {
  await phone.open({controls: {camera: {...SHORT_SEGMENTS, extension: 'mov'}}});
  await startRecording(page, phone);
  await waitForRecordings(page, 1);
  await phone.set('camera', {impacts: 1});
  await expect(phone.text('Impact saved')).toBeVisible();
  await waitForRecordings(page, 3);
  await stopRecording(page, phone);

  await expect.poll(async () => (await videoFiles(page)).join()).not.toContain('.mov');
  const segments = await storedRecords(page);
  expect(await videoFiles(page)).toEqual(segments.map(({fileUri}) => fileUri));
  expect(await cameraFiles(page)).toEqual([]);
  expect(new Set(segments.map(({tripId}) => tripId)).size).toBe(1);
  expect(segments.filter(segment => !segment.protected)).toEqual([]);
  await expect(videoRows(page).filter({hasText: 'Impact'})).toHaveCount(1);
  expect(await spoken(phone)).toEqual(['Impact detected. Video protected.']);
});

test('low space removes the oldest unprotected segment, then stops aloud', async ({
  page,
  phone,
}) => {
  await phone.open({controls: {camera: SHORT_SEGMENTS}});
  await startRecording(page, phone);
  await waitForRecordings(page, 4);
  await stopRecording(page, phone);
  await page.getByRole('button', {name: 'Actions for'}).last().click();
  await phone.button('Protect').click();
  await expect(videoRows(page).last()).toContainText('Protected');
  const before = await storedRecords(page);
  const [kept, oldest, ...newer] = before.map(({id}) => id);
  const ids = async () => (await storedRecords(page)).map(({id}) => id);

  await page.clock.setSystemTime(Date.now() + 3_600_000);
  await phone.restart();
  const usedBytes = before.reduce((sum, {sizeBytes}) => sum + sizeBytes, 0);
  await phone.set('camera', {segmentSec: 180});
  await phone.set('device', {freeGb: 1 + (usedBytes - 1000) / 1e9});
  await startRecording(page, phone);
  expect(await ids()).toEqual([kept, ...newer]);
  expect((await videoFiles(page)).join()).not.toContain(oldest);

  await expect(page.getByRole('timer')).not.toContainText(/0:0[0-2]/);
  await phone.set('device', {freeGb: 0.5});
  await expect(phone.button('Start recording')).toBeVisible();
  await expect(page.getByRole('alert')).toContainText('Storage is full');
  expect(await spoken(phone)).toEqual(['Storage is full. Recording stopped.']);
  expect(await ids()).toEqual([kept, expect.not.stringMatching(newer.join('|'))]);
});

test('a kill loses neither the open segment nor its saved moment', async ({page, phone}) => {
  await phone.open({controls: {camera: {fps: 10}}});
  await startRecording(page, phone);
  await phone.button('Save moment').click();
  await expect.poll(() => storedRecords(page, 'segment')).toMatchObject([{protected: true}]);
  await expect.poll(async () => (await cameraFiles(page))[0].size).toBeGreaterThan(200_000);
  await page.evaluate(() => {
    localStorage.setItem('recording:damaged', '{"formatVersion":1,"id":');
    return window.devServices.files.writeText('recordings/unknown.mp4', 'not a video');
  });

  await phone.restart();
  await phone.tab('Videos').click();
  await expect(phone.text('1 video was recovered')).toBeVisible();
  await expect(phone.text('1 file cannot be played')).toBeVisible();
  await expect(videoRows(page)).toHaveText([/Saved moment/]);
  expect(await videoFiles(page)).toContain('recordings/unknown.mp4');
  await expectToPlay(page, phone);
});

test('an interruption closes the segment, is told, and ends by itself', async ({page, phone}) => {
  await phone.open({controls: {camera: {fps: 10}}});
  await startRecording(page, phone);
  const interruptions = [
    ['device', {active: false}, {active: true}, 'only while it is on screen'],
    ['camera', {fault: 'error'}, {fault: 'none'}, 'The camera failed'],
    ['camera', {batteryPercent: 2}, {charging: true}, 'battery is nearly empty'],
  ];
  for (const [index, [group, begin, end, notice]] of interruptions.entries()) {
    await expect.poll(async () => (await cameraFiles(page))[0]?.size).toBeGreaterThan(20_000);
    await phone.set(group, begin);
    await expect(page.getByRole('alert')).toContainText(notice);
    await expect(page.getByRole('timer')).toContainText('Paused');
    await waitForRecordings(page, index + 1);
    await phone.set(group, end);
    await expect(page.getByRole('timer')).toContainText('REC');
  }
  expect((await spoken(phone)).filter(text => text.includes('resumed'))).toHaveLength(3);
});

test('settings start a muted recording on opening, and going back asks first', async ({
  page,
  phone,
}) => {
  await phone.open({controls: {camera: {fps: 10}}});
  const display = () => page.evaluate(() => window.devControls.display.getState());
  await phone.button('Record').click();
  await phone.button('Dim screen').click();
  await phone.button('Settings').click();
  await expect.poll(display).toEqual({driving: false, dimmed: false});
  await page.getByRole('switch', {name: 'Record on opening'}).click();
  await page.getByRole('switch', {name: 'Record sound'}).click();
  await phone.restart();
  await phone.button('Record').click();
  await expect(page.getByRole('timer')).toContainText('REC');

  const place = await phone.button('Save moment').boundingBox();
  await phone.button('Dim screen').click();
  await expect.poll(display).toEqual({driving: true, dimmed: true});
  expect(await phone.button('Save moment').boundingBox()).toEqual(place);
  await phone.button('Back').click();
  await phone.button('Keep recording').click();
  await expect(page.getByRole('timer')).toContainText('REC');
  await phone.button('Back').click();
  await phone.button('Stop and save').click();
  await expect(videoRows(page)).toHaveCount(1);
  await expect.poll(display).toEqual({driving: false, dimmed: false});
  const [{fileUri}] = await storedRecords(page);
  const probe = await page.evaluate(uri => window.devServices.media.probe(uri), fileUri);
  expect(probe).toMatchObject({codec: 'H.264', hasAudio: false});
});

test('the dev panel feeds the camera with a chosen video', async ({page, phone}) => {
  await phone.open();
  await page.setViewportSize({width: 1200, height: 900});
  await page.goto(process.env.APP_URL);
  await page.getByLabel('Feed', {exact: true}).selectOption('file');
  const app = page.frameLocator('[name=app]');
  await app.getByRole('button', {name: 'Record', exact: true}).click();
  await expect(app.getByRole('alert')).toContainText('The camera could not be opened');
  await page
    .locator('input[type=file]')
    .setInputFiles(await driveVideo({seconds: 1, width: 320, height: 180}));
  await expect(app.locator('canvas')).toHaveAttribute('width', '320');
  await expect(app.getByRole('alert')).toBeHidden();
});
