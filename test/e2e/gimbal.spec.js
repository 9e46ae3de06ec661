import {expectAccessible} from '../support/accountFlow.js';
import {expect, test} from '../support/fixtures.js';
import {cameraFiles, openLive, PICTURE_MS, watchFor} from '../support/liveFlow.js';

const TILE = 'Gimbal Follow';
// Of the screen's longer side.
const CENTRED = 0.04;

const status = page => page.getByRole('status').filter({visible: true});
const radio = (page, name) => page.getByRole('radio', {name, exact: true});
const motors = page => page.evaluate(() => window.devControls.motors.getState());

/** How far the followed target is from the middle of the screen. */
async function offCentre(page) {
  const {x, y, width, height} = await page
    .getByRole('radio', {name: /\d$/, checked: true})
    .boundingBox();
  const screen = page.viewportSize();
  return {
    x: Math.abs(x + (width - screen.width) / 2) / screen.height,
    y: Math.abs(y + (height - screen.height) / 2) / screen.height,
  };
}

async function expectCentred(page) {
  const {x, y} = await offCentre(page);
  expect(Math.max(x, y)).toBeLessThan(CENTRED);
}

async function openConnected(page, phone, gimbal = {}) {
  await openLive(page, phone, TILE, {camera: {scenario: 'standing'}, gimbal});
  await watchFor(page, 0.9);
  await expect(status(page)).toContainText('Connected');
}

test('a phone without DockKit is told so, and is not asked for the camera', async ({
  page,
  phone,
}) => {
  await phone.open({controls: {gimbal: {link: 'unsupported'}, device: {camera: false}}});
  await page.getByRole('button', {name: TILE}).click();
  await expect(phone.text('Not supported on this phone')).toBeVisible();
});

test('it centres the tapped person within 2 s, then a face, then a vehicle', async ({
  page,
  phone,
}) => {
  await openConnected(page, phone);
  await expect(radio(page, 'Person 2')).toBeChecked();
  await radio(page, 'Person 1').click();
  expect((await offCentre(page)).x).toBeGreaterThan(3 * CENTRED);
  await phone.button('Start following').click();
  await watchFor(page, 2.1);
  await expectCentred(page);
  const onPerson = await motors(page);
  expect(onPerson.pan).toBeLessThan(-5);

  await radio(page, 'Face').click();
  await watchFor(page, 2.4);
  await expectCentred(page);
  expect((await motors(page)).tilt).toBeLessThan(onPerson.tilt - 5);

  await radio(page, 'Vehicle').click();
  await watchFor(page, 2.4);
  await expectCentred(page);
  expect((await motors(page)).pan).toBeGreaterThan(onPerson.pan + 3);
});

test('direction and sensitivity take effect and are remembered', async ({page, phone}) => {
  await openConnected(page, phone, {reversed: true});
  await phone.button('Direction and sensitivity').click();
  await watchFor(page, 0.3);
  await radio(page, 'Pan').click();
  await page.getByRole('switch', {name: 'Invert pan'}).click();
  const slider = page.getByRole('slider', {name: 'Sensitivity'});
  const {width, height} = await slider.boundingBox();
  await slider.click({position: {x: width - 2, y: height / 2}});
  await phone.button('Done').click();
  await phone.button('Start following').click();
  await watchFor(page, 1.2);
  expect((await offCentre(page)).x).toBeLessThan(CENTRED);
  expect((await motors(page)).tilt).toBe(0);

  await page.clock.resume();
  await phone.restart();
  await page.getByRole('button', {name: TILE}).click();
  await radio(page, 'Person 1').waitFor({timeout: 120_000});
  await expectAccessible(page);
  await phone.button('Direction and sensitivity').click();
  await expect(radio(page, 'Pan')).toBeChecked();
  await expect(page.getByRole('switch', {name: 'Invert pan'})).toBeChecked();
  await expect(slider).toHaveAttribute('aria-valuenow', '10');
});

test('a disconnect, backgrounding, a lost target and leaving each stop the motors', async ({
  page,
  phone,
}) => {
  const expectTurning = turning => expect.poll(() => motors(page)).toMatchObject({turning});
  async function startTurning(kind) {
    await radio(page, kind).click();
    await watchFor(page, 0.9);
    await phone.button('Start following').click();
    await watchFor(page, 0.3);
    await expectTurning(true);
  }

  await openConnected(page, phone);
  await startTurning('Person');
  await phone.set('gimbal', {link: 'searching'});
  await expect(status(page)).toHaveText('Disconnected');
  await expect(phone.button('Start following')).toBeDisabled();
  await phone.button('Try again').click();
  await expect(status(page)).toHaveText('Searching');
  await phone.set('gimbal', {link: 'connected'});
  await watchFor(page, 0.3);
  await expectTurning(false);

  await startTurning('Person');
  await phone.set('device', {active: false});
  await expectTurning(false);
  await page.clock.runFor(PICTURE_MS);
  await expect.poll(() => cameraFiles(page)).toEqual([]);
  await phone.set('device', {active: true});

  // Motors that turn the wrong way push the target out of the picture.
  await phone.set('gimbal', {reversed: true});
  await startTurning('Face');
  await watchFor(page, 1.8);
  await expect(phone.text('motors stopped')).toBeVisible();
  await expectTurning(false);
  await phone.button('Stop following').click();

  await startTurning('Person');
  await phone.button('Back').click();
  await expectTurning(false);
});
