import {readFileSync, writeFileSync} from 'node:fs';
import sharp from 'sharp';
import {openEngine} from '../../dev/engine/driver.js';
import {exportBlur, pickForBlur, reviewForBlur} from '../support/blurFlow.js';
import {drivePhoto, driveVideo} from '../support/driveFiles.js';
import {expect, test} from '../support/fixtures.js';
import {holdCalls} from '../support/holdCalls.js';

const LEAD_PLATE = 'KS24TRX';

// A second engine reads what the app has exported.
let engine;
test.beforeAll(async () => {
  engine = await openEngine({workers: 2});
});
test.afterAll(() => engine.close());

const textsOf = scan => scan.tracks.map(track => track.text).filter(Boolean);
const platesInPhoto = async path =>
  textsOf(await engine.detector.scanPhoto(path, {find: ['plates']}));
const platesInVideo = async path =>
  textsOf(await engine.detector.scanVideo(path, {find: ['plates']}));
const output = name => test.info().outputPath(name);
const middleOf = ({x, y, width, height}) => ({x: x + width / 2, y: y + height / 2});

async function drag(page, from, dx, dy) {
  await page.mouse.move(from.x, from.y);
  await page.mouse.down();
  await page.mouse.move(from.x + dx, from.y + dy, {steps: 6});
  await page.mouse.up();
}

test('acceptance 2: the fourth export of a month is blocked with a VIP prompt', async ({
  page,
  phone,
}) => {
  const photo = await drivePhoto();
  await phone.open();
  for (const left of ['3 free uses', '2 free uses', '1 free use']) {
    await expect(phone.text(`${left} left this month`)).toBeVisible();
    await reviewForBlur(page, phone, photo);
    await exportBlur(page, phone, output('copy.jpg'));
    await phone.button('Done').click();
  }
  expect(await platesInPhoto(photo)).toContain(LEAD_PLATE);
  expect(await platesInPhoto(output('copy.jpg'))).toEqual([]);

  await phone.restart();
  await expect(phone.text('0 free uses left this month')).toBeVisible();
  await phone.button('Plate Blur').click();
  await phone.button('Choose a video or photo').click();
  await expect(page.getByRole('dialog')).toContainText('No free uses left this month');
  await expect(page.getByRole('dialog').getByRole('button', {name: 'Get VIP'})).toBeVisible();
});

test('a trimmed video comes out with plates and faces masked, for one use, and can be shared', async ({
  page,
  phone,
}) => {
  await phone.open();
  await reviewForBlur(page, phone, await driveVideo({seconds: 2}));
  await expect(phone.button(LEAD_PLATE)).toBeVisible();
  await phone.button('Find faces too').click();
  await expect(phone.button('Face').first()).toBeVisible({timeout: 120_000});
  await test.step('the last frame shows its masks', async () => {
    await phone.button('Play').click();
    await expect(phone.text('0:02.0 / 0:02.0')).toBeVisible();
    await expect(phone.button(`Mask: ${LEAD_PLATE}`)).toBeVisible();
  });
  await phone.tab('Trim').click();
  const [start, end] = await Promise.all(
    ['Start', 'End'].map(name => page.getByRole('slider', {name, exact: true}).boundingBox()),
  );
  await drag(page, middleOf(end), (start.x - end.x) / 2, 0);
  const copy = await exportBlur(page, phone, output('copy.mp4'));

  await expect(phone.text('2 free uses left')).toBeVisible();
  const {width, height, durationSec} = await engine.media.probe(copy);
  expect([width, height]).toEqual([1280, 720]);
  expect(Math.abs(durationSec - 1)).toBeLessThan(0.3);
  expect(await platesInVideo(copy)).toEqual([]);

  const shared = page.waitForEvent('download');
  await phone.button('Share').click();
  expect(readFileSync(await (await shared).path()).equals(readFileSync(copy))).toBe(true);
});

test('boxes can be moved, resized, removed, restored and kept visible', async ({page, phone}) => {
  await phone.open();
  await reviewForBlur(page, phone, await drivePhoto());
  const mask = phone.button(`Mask: ${LEAD_PLATE}`);
  const found = await mask.boundingBox();

  await drag(page, middleOf(found), 30, -20);
  await expect.poll(async () => (await mask.boundingBox()).x).toBeCloseTo(found.x + 30, 0);
  await drag(page, middleOf(await page.getByTestId('corner-11').boundingBox()), 25, 15);
  await expect.poll(async () => (await mask.boundingBox()).width).toBeCloseTo(found.width + 25, 0);
  await phone.button('Remove box').click();
  await expect(mask).toBeHidden();
  for (let edit = 0; edit < 3; edit++) await phone.button('Undo').click();
  expect(await mask.boundingBox()).toEqual(found);
  await expect(phone.button('Undo')).toBeDisabled();

  await phone.button('Zoom in').click();
  await expect.poll(async () => (await mask.boundingBox()).width).toBeCloseTo(found.width * 3, 0);
  // The picture may still be gliding, so the box is measured on the picture, not on the screen.
  const leftOnPicture = () => mask.evaluate(box => parseFloat(box.style.left));
  const left = await leftOnPicture();
  await mask.hover();
  await drag(page, middleOf(await mask.boundingBox()), 12, 0);
  await expect.poll(leftOnPicture).toBeCloseTo(left + 12 / 3, 0);

  await phone.button('Keep visible').click();
  expect(await platesInPhoto(await exportBlur(page, phone, output('kept.jpg')))).toEqual([
    LEAD_PLATE,
  ]);
});

test('a box drawn by hand follows its object', async ({page, phone}) => {
  await phone.open();
  await reviewForBlur(
    page,
    phone,
    await driveVideo({scenario: 'solidCrossing', seconds: 5, fps: 10}),
  );
  const plate = page.getByRole('button', {name: /^Mask: [A-Z]+\d/}).first();
  const first = await plate.boundingBox();
  const letFollow = await holdCalls(page, 'detector', 'followBox');
  await phone.button('Add box').click();
  await drag(page, {x: first.x - 6, y: first.y - 6}, first.width + 12, first.height + 12);
  await expect(phone.text('Following your box')).toBeVisible();
  await expect(phone.button('Export')).toBeDisabled();
  await letFollow();
  await expect(phone.button('Export')).toBeEnabled({timeout: 120_000});

  const timeline = await page.getByTestId('timeline').boundingBox();
  await page.mouse.click(timeline.x + timeline.width * 0.9, middleOf(timeline).y);
  await expect(phone.text('0:04.5').first()).toBeVisible();
  const [drawn, truth] = [
    await phone.button('Mask: Your box').boundingBox(),
    await plate.boundingBox(),
  ].map(middleOf);
  expect(Math.abs(truth.x - middleOf(first).x)).toBeGreaterThan(20);
  expect(Math.hypot(drawn.x - truth.x, drawn.y - truth.y)).toBeLessThan(5);

  await drag(
    page,
    middleOf(await page.getByRole('slider', {name: 'End', exact: true}).boundingBox()),
    -150,
    0,
  );
  await page.mouse.click(timeline.x + timeline.width * 0.9, middleOf(timeline).y);
  await expect(phone.button('Mask: Your box')).toBeHidden();
});

test('with nothing found, it says so and exports only once a box is added', async ({
  page,
  phone,
}) => {
  const blank = output('blank.png');
  await sharp({create: {width: 600, height: 400, channels: 3, background: '#c8d0d8'}}).toFile(
    blank,
  );
  await phone.open();
  await reviewForBlur(page, phone, blank, 'Face Blur');
  await expect(phone.text('No faces found')).toBeVisible();
  await expect(phone.button('Export')).toBeDisabled();

  await phone.button('Add box').click();
  await page.getByTestId('draw-layer').click();
  await phone.tab('Style').click();
  await page.getByRole('radio', {name: 'Solid'}).click();
  const grey = await sharp(await exportBlur(page, phone, output('copy.png')))
    .removeAlpha()
    .greyscale()
    .raw()
    .toBuffer();
  expect(grey[200 * 600 + 300]).toBeLessThan(80);
  expect(grey[0]).toBeGreaterThan(190);
});

test('a file that is no picture gets a clear error', async ({page, phone}) => {
  writeFileSync(output('notes.mp4'), 'These are notes, not a video.');
  await phone.open();
  await phone.button('Plate Blur').click();
  await pickForBlur(page, phone, output('notes.mp4'));
  await expect(phone.text('not a video or photo that Kerbsight can read')).toBeVisible();
  await phone.button('Choose another file').click();
  await expect(phone.text('You have 3 left this month')).toBeVisible();
});

test('a full disk, cancelling and a kill each spend no use and save nothing', async ({
  page,
  phone,
}) => {
  await phone.open();
  await reviewForBlur(page, phone, await driveVideo({seconds: 2}));

  await phone.set('device', {freeGb: 0});
  await phone.button('Export').click();
  await expect(phone.text('The phone is out of space')).toBeVisible();
  await phone.set('device', {freeGb: 32});

  const letWrite = await holdCalls(page, 'files', 'writeRange');
  await phone.button('Export').click();
  await phone.button('Cancel').click();
  await letWrite();
  await expect(phone.button('Export')).toBeVisible();

  await holdCalls(page, 'files', 'writeRange');
  await phone.button('Export').click();
  await expect(page.getByRole('progressbar', {name: 'Exporting'})).toBeVisible();
  await phone.restart();

  await expect(phone.text('Your last export was interrupted')).toBeVisible();
  await expect(phone.text('3 free uses left this month')).toBeVisible();
  expect(await phone.events('saved')).toEqual([]);
  expect(
    await page.evaluate(({files} = window.devServices) => files.list(files.tempUri(''))),
  ).toEqual([]);
});
