import {buildMap} from '@kerbsight/map/build/buildMap.js';
import {palette, PIN_TONES} from '@kerbsight/map/page/palette.js';
import {ALWAYS_FREE} from '@kerbsight/rules';
import sharp from 'sharp';
import {HOME_POSITION} from '../../dev/homePosition.js';
import {expectAccessible, press, returnToFront} from '../support/accountFlow.js';
import {mapSettled, openMapPage} from '../support/mapPage.js';
import {expect, test} from '../support/parkingFlow.js';

async function pixelsOf(page, colour) {
  const pixels = await sharp(await page.screenshot())
    .removeAlpha()
    .raw()
    .toBuffer();
  return pixels
    .toString('hex')
    .match(/.{6}/g)
    .filter(hex => hex === colour.slice(1).toLowerCase()).length;
}

test('from file://, with no network, the page draws streets, clusters and the land elsewhere', async ({
  page,
}) => {
  const addresses = [];
  page.on('request', request => addresses.push(request.url()));
  const map = await openMapPage(page, await buildMap(), {zoom: 15});
  expect(map.last('moved').centre.lat).toBeCloseTo(HOME_POSITION.lat);
  expect(await pixelsOf(page, palette.street)).toBeGreaterThan(3000);
  await expect(page.getByText('© OpenStreetMap contributors')).toBeVisible();
  await expect(page.getByText('No streets here')).toBeHidden();

  const centre = {lat: 30.25, lng: 120.16};
  const pins = [-1, 1].map(side => ({
    id: `pin${side}`,
    ...centre,
    lng: centre.lng + side * 0.0003,
    tone: 'free',
  }));
  await map.post({type: 'view', centre});
  await map.post({type: 'pins', pins});
  await mapSettled(page);
  await expect(page.getByText('No streets here')).toBeVisible();
  expect(await pixelsOf(page, palette.land)).toBeGreaterThan(0.9 * 390 * 780);
  expect(await pixelsOf(page, PIN_TONES.free.fill)).toBeLessThan(300);
  await page.mouse.click(195, 390);
  await expect.poll(() => map.last('moved').zoom).toBeGreaterThan(16);
  await expect.poll(() => pixelsOf(page, PIN_TONES.free.fill)).toBeGreaterThan(600);

  // The second time, the world's tiles come from the map's own cache.
  const ocean = {lat: -40, lng: -40};
  for (const place of [HOME_POSITION, ocean, HOME_POSITION, ocean]) {
    await map.post({type: 'view', centre: place, zoom: 15});
    await mapSettled(page);
  }
  expect(await pixelsOf(page, palette.water)).toBeGreaterThan(0.9 * 390 * 780);
  expect(addresses.filter(address => !/^(file|blob):/.test(address))).toEqual([]);
});

test('a driver taps a pin, lists, searches, filters and navigates, without an account', async ({
  page,
  phone,
  api,
  driver,
}) => {
  const here = {lat: 30.25, lng: 120.16};
  const places = [
    {addressText: 'Café Ñandú', lat: 30.27},
    {addressText: '文三路４７８号', lat: 30.26},
    {addressText: 'Lakeside & Co', hours: ALWAYS_FREE, maxStayMinutes: 90},
  ];
  for (const place of places) {
    await api.approve((await driver.submitted({reward: false, ...here, ...place})).id);
  }
  await phone.open({controls: {device: {position: here}}});
  await phone.tab('Parking').click();
  await expect(
    page.frameLocator('[name=map]').getByText('No street map for this area'),
  ).toBeVisible();
  await expect(phone.text(/^\d spots? in view/)).toBeVisible();
  await mapSettled(page.frame('map'));
  await page.locator('[name=map]').click();
  await expect(page.getByRole('button', {name: 'Lakeside'})).toContainText(/Free now.*Max 1.5 h/);
  await press(page, 'Navigate', 'Apple Maps', 'Navigate', 'Amap');
  await expect
    .poll(async () => (await phone.events('opened')).map(event => event.text))
    .toEqual([
      'https://maps.apple.com/?daddr=30.24766,120.164678&dirflg=d',
      'iosamap://viewMap?sourceApplication=kerbsight&poiname=Lakeside%20%26%20Co&lat=30.25&lon=120.16&dev=1',
    ]);

  await phone.button('Show list').click();
  const rows = page.getByRole('button', {name: /\d k?m · /});
  await expect(rows).toHaveText([/Lakeside/, /文三路.*1\.1 km/, /Café.*2\.2 km/]);
  await expectAccessible(page);
  await driver.field('Search addresses').fill('NANDU cafe');
  await expect(rows).toHaveText([/Café/]);
  await driver.field('Search addresses').fill('478');
  await expect(rows).toHaveText([/文三路/]);
  await page.getByRole('checkbox', {name: 'Free now'}).click();
  await expect(phone.text('No spot matches')).toBeVisible();
  await phone.button('Clear').click();
  await expect(rows).toHaveText([/Lakeside/]);
});

test('without a map, the list says what it lacks, and a spot can still be placed', async ({
  page,
  phone,
  api,
  driver,
  town,
}) => {
  const spot = await driver.submitted({reward: false});
  await api.approve(spot.id);
  await page.addInitScript(() => {
    if (window.name === 'map') HTMLCanvasElement.prototype.getContext = () => null;
  });
  await phone.open({controls: {device: {position: town, location: false, online: false}}});
  await phone.tab('Parking').click();
  await expect(phone.text('The map could not be drawn')).toBeVisible();
  await expect(phone.button('Zoom in')).toBeHidden();
  await phone.text('Show list').click();
  await expect(phone.text('No spots saved for this area')).toBeVisible();
  await phone.set('device', {online: true});
  await expect(phone.text('Your position is not known')).toBeVisible();
  await phone.set('device', {location: true});
  await returnToFront(phone);
  await expect(phone.text(spot.addressText)).toBeVisible();

  await press(page, 'Add a spot', 'Sign in with Apple', 'Adjust location');
  await phone.set('device', {position: {lat: 11, lng: 12}});
  await press(page, 'Use my position');
  await expect(phone.text('11.00000, 12.00000')).toBeVisible();
});

test('a correction and a report ask for sign-in, and lead back to the spot', async ({
  page,
  phone,
  api,
  driver,
  town,
}) => {
  const spot = await driver.submitted({reward: false});
  await api.approve(spot.id);
  await phone.open({controls: {device: {position: town}}});
  await press(page, 'Free Parking', 'Show list', spot.addressText);
  await expectAccessible(page);
  await press(page, 'Suggest correction', 'Sign in with Apple');
  await driver.field('What is wrong or has changed?').fill('One hour only now');
  await page.getByRole('radio', {name: '1 h'}).click();
  await phone.set('device', {online: false});
  await press(page, 'Send');
  await expect(page.getByRole('alert')).toContainText('No connection');
  await phone.set('device', {online: true});
  await press(page, 'Back', 'Keep editing', 'Send', 'Report');
  await page.getByRole('radio', {name: 'Not free'}).click();
  await press(page, 'Send');
  await expect(phone.button('Navigate')).toBeVisible();

  const reports = (await api.openReports()).filter(report => report.spotId === spot.id);
  expect(reports).toMatchObject([
    {type: 'correction', text: 'One hour only now', changes: {maxStayMinutes: 60}},
    {type: 'abuse', text: 'Not free'},
  ]);
});
