import {centre, contains, grow, overlap, shareInside} from '@kerbsight/engine/geometry.js';
import sharp from 'sharp';
import {CARS} from '../../dev/drive/world.js';
import {drivePhoto} from '../support/driveFiles.js';
import {expect, test} from '../support/engineFixture.js';
import {lettering, plate, portrait, twoRowPlate, writeDrawing} from '../support/drawings.js';

const NEAR_PLATES = [CARS.red, CARS.silver, CARS.blue].map(car => car.plate.replace(' ', ''));

async function scan(engine, path, find = ['plates'], options) {
  const {tracks} = await engine.detector.scanPhoto(path, {find}, options);
  return tracks.map(({samples: [{box}], ...track}) => ({...track, box}));
}

const scanDrawing = async ({engine, file}, drawing, transform, find) =>
  scan(engine, await writeDrawing(engine.browser, file('drawing.jpg'), drawing, transform), find);

for (const [name, draw, text, colour] of [
  ['blue', plate, '川A73K52', 'blue'],
  ['yellow', plate, '吉B48263', 'yellow'],
  ['eight-character green', plate, '云AF52738', 'green'],
  ['Latin', plate, 'KO24TRX', 'white'],
  ['two-row Chinese', twoRowPlate, '吉C58274', 'yellow'],
  ['two-row Latin', twoRowPlate, 'KT5827', 'yellow'],
]) {
  test(`a plate is read and covered: ${name}`, async ({engine, file}) => {
    const found = await scanDrawing({engine, file}, draw(text, colour));
    expect(found).toMatchObject([{kind: 'plate', text, colour}]);
    const h = draw === plate ? 42 : 88;
    expect(shareInside({x: 390, y: 320 - h / 2, w: 180, h}, found[0].box)).toBeGreaterThan(0.97);
  });
}

test('a plate is read at a steep angle', async ({engine, file}) => {
  for (const view of ['rotate(28) scale(0.4)', 'skewY(-25) scale(0.3 0.42)']) {
    expect(await scanDrawing({engine, file}, plate('云E36M85', 'blue'), view)).toMatchObject([
      {text: '云E36M85'},
    ]);
  }
});

test('signs, watermarks and timestamps are not plates', async ({engine, file}) => {
  const stamp = (text, x, y) => lettering(text, {x, y, w: 18 * text.length, h: 22, ink: '#fff'});
  const sign = (text, colour, x) =>
    `<g transform="translate(${x} 0) scale(0.4)">${plate(text, colour)}</g>`;
  const drawing = [
    stamp('2026/03/14 18:22:07', -460, 280),
    stamp('DVR K850', 280, 280),
    stamp('62 km/h', -460, -300),
    sign('NOTICE', 'blue', -250),
    sign('BAKERY', 'white', 0),
    sign('Open 24 hours', 'yellow', 250),
  ];
  expect(await scanDrawing({engine, file}, drawing.join(''), '')).toEqual([]);
});

test('a street gives each near car and its plate', async ({engine}) => {
  const found = await scan(engine, await drivePhoto(), ['plates', 'vehicles']);
  const cars = found.filter(({kind}) => kind === 'vehicle');
  for (const text of NEAR_PLATES) {
    const plates = found.filter(one => one.text === text);
    expect(plates, text).toHaveLength(1);
    expect(cars.some(car => contains(car.box, centre(plates[0].box)))).toBe(true);
  }
});

test('large and small faces are each found once', async ({engine, file}) => {
  const faces = [
    {x: 100, y: 120, w: 200, h: 260},
    {x: 520, y: 200, w: 60, h: 78},
    {x: 800, y: 400, w: 22, h: 29},
  ];
  const found = await scanDrawing(
    {engine, file},
    faces.map(portrait).join(''),
    'translate(-480 -320)',
    ['faces'],
  );
  for (const face of faces) {
    const over = found.filter(({box}) => overlap(box, face) > 0.2);
    expect(over).toHaveLength(1);
    expect(shareInside(face, grow(over[0].box, 1.4))).toBeGreaterThan(0.9);
  }
});

test('a 50 MP photo gives up its small plates, and can be cancelled', async ({engine, file}) => {
  const path = file('large.jpg');
  await sharp({create: {width: 8160, height: 6120, channels: 3, background: '#777'}})
    .composite([{input: await drivePhoto(), left: 5200, top: 3700}])
    .toFile(path);

  const abort = new AbortController();
  const options = {signal: abort.signal, onProgress: () => abort.abort()};
  await expect(scan(engine, path, ['plates'], options)).rejects.toMatchObject({code: 'cancelled'});

  const found = await scan(engine, path, ['plates', 'faces']);
  expect(found.map(({text}) => text)).toEqual(expect.arrayContaining(NEAR_PLATES));
  const scene = {x: 5200, y: 3700, w: 1280, h: 720};
  expect(found.filter(({box}) => !contains(scene, centre(box)))).toEqual([]);
});

test('blank pictures of any shape hold nothing', async ({engine, file}) => {
  for (const [width, height] of [
    [1, 1],
    [3000, 8],
    [40, 900],
    [640, 480],
  ]) {
    const path = file(`${width}.png`);
    await sharp({create: {width, height, channels: 3, background: '#246'}}).toFile(path);
    expect(await scan(engine, path, ['plates', 'faces', 'vehicles', 'persons'])).toEqual([]);
  }
});
