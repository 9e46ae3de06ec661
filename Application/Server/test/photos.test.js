import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import test from 'node:test';
import {hashDistance, hashPhoto, MAX_PHOTO_BYTES} from '@kerbsight/rules';
import sharp from 'sharp';
import {deriveKeys} from '../auth/secrets.js';
import {promiseCleanups} from '../db/cleanupStore.js';
import {getPhoto} from '../db/photoStore.js';
import {sweep} from '../flows/cleanups.js';
import {writePhotoFiles} from '../photos/folder.js';
import {signedLinks} from '../photos/links.js';
import {
  DEV_SESSION_SECRET,
  drawSpotPicture,
  outcome,
  photoForm,
  silent,
  startTestServer,
} from './support/server.js';

const {api, pool, photoDir, countFiles} = await startTestServer();
const {token} = await api.signIn();
const street = await drawSpotPicture(1);

const emptyDraft = () => api.draftSpot(token, {pictures: []});

async function upload(bytes, fields, spot) {
  const {id} = spot ?? (await emptyDraft());
  return api.call('POST', `/spots/${id}/photos`, {token, body: photoForm(bytes, fields)});
}

const streetHash = hashPhoto({
  data: await sharp(street).ensureAlpha().raw().toBuffer(),
  width: 800,
  height: 600,
});

test('the hash is that of the uploaded pixels, whatever the phone claims', async () => {
  assert.equal((await upload(street, {pHash: 'ffffffffffffffff'})).body.pHash, streetHash);
});

test('a camera’s photo is turned upright, bounded, stripped and given a thumbnail', async () => {
  const sideways = await sharp(await drawSpotPicture(1, 4000))
    .rotate(-90)
    .withMetadata({orientation: 6})
    .withExifMerge({IFD0: {Make: 'SecretPhone'}, IFD3: {GPSLatitude: '30/1 15/1 0/1'}})
    .toBuffer();
  assert.ok(sideways.includes('SecretPhone'));
  const photo = (await upload(sideways)).body;
  assert.ok(hashDistance(photo.pHash, streetHash) <= 4);

  for (const [link, size] of [
    [photo.url, [2048, 1536]],
    [photo.thumbUrl, [480, 360]],
  ]) {
    const bytes = await api.ask('GET', link);
    const {format, width, height, exif, xmp} = await sharp(bytes).metadata();
    assert.deepEqual([format, [width, height], exif, xmp], ['jpeg', size, undefined, undefined]);
    assert.ok(!bytes.includes('SecretPhone'));
  }
});

test('pictures as people save them all work', async () => {
  for (const [name, picture] of Object.entries({
    progressive: sharp(street).jpeg({progressive: true}),
    grey: sharp(street).toColourspace('b-w').jpeg(),
    cmyk: sharp(street).toColourspace('cmyk').jpeg(),
    wideGamut: sharp(street).withIccProfile('p3').jpeg(),
    translucent: sharp(street).ensureAlpha(0.9).png(),
    deep: sharp(street).toColourspace('rgb16').png(),
    webp: sharp(street).webp(),
  })) {
    const {status, body} = await upload(await picture.toBuffer());
    assert.equal(status, 201, name);
    assert.ok(hashDistance(body.pHash, streetHash) <= 8, name);
  }
  const motionPhoto = Buffer.concat([street, Buffer.alloc(5000, 'ftypmp42')]);
  assert.equal((await upload(motionPhoto)).body.pHash, streetHash);
});

test('what is no whole photo, or is too large, is refused and stores nothing', async () => {
  const before = await countFiles();
  const svg = Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>');
  for (const bytes of [Buffer.alloc(0), svg, street.subarray(0, 8), street.subarray(0, 9000)]) {
    assert.equal(await outcome(upload(bytes)), '422 unreadablePhoto');
  }
  const huge = Buffer.from(street);
  huge.writeUInt32BE(0x40004000, huge.indexOf(Buffer.from([0xff, 0xc0])) + 5);
  for (const bytes of [huge, Buffer.concat([street], MAX_PHOTO_BYTES + 1)]) {
    assert.equal(await outcome(upload(bytes)), '413 tooLarge');
  }
  assert.equal(await countFiles(), before);
});

test('a repeated upload makes one photo, and racing uploads stop at nine', async () => {
  const spot = await emptyDraft();
  const id = randomUUID();
  const repeats = await Promise.all([1, 2, 3].map(() => outcome(upload(street, {id}, spot))));
  assert.deepEqual(repeats.sort(), ['200', '200', '201']);
  assert.equal(await outcome(upload(street, {id})), '409 idTaken');

  const more = await Promise.all(Array.from({length: 10}, () => outcome(upload(street, {}, spot))));
  assert.deepEqual(more.sort().slice(7), ['201', '409 tooManyPhotos', '409 tooManyPhotos']);
});

test('an unpublished photo is shown only to its author or through a fresh signed link', async () => {
  const spot = await api.submitSpot(token);
  const [photo, other] = spot.photos;
  const path = `/photos/${photo.id}`;
  const get = (link, session) => outcome(api.call('GET', link, session));
  const stored = await getPhoto(pool, photo.id);
  const aged = hours =>
    signedLinks(deriveKeys(DEV_SESSION_SECRET), stored, Date.now() - hours * 3600_000).url;

  assert.deepEqual([await get(aged(11)), await get(path, {token})], ['200', '200']);
  assert.equal(await get(path, await api.signIn()), '404 notFound');
  for (const link of [path, `${path}/thumb`, aged(25), other.url.replace(other.id, photo.id)]) {
    assert.equal(await get(link), '404 notFound');
  }
  await api.approve(spot.id);
  assert.equal(await get(path), '200');
  await api.hide(spot.id);
  assert.equal(await get(path), '404 notFound');
});

test('another picture under the same id gets another link, which no cache holds', async () => {
  const spot = await emptyDraft();
  const first = (await upload(street, {}, spot)).body;
  await api.ask('DELETE', `/spots/${spot.id}/photos/${first.id}`, {token});
  const second = (await upload(await drawSpotPicture(2), {id: first.id}, spot)).body;
  assert.notEqual(second.url, first.url);
  assert.equal(await outcome(api.call('GET', first.url)), '404 notFound');
});

test('removing a photo removes its files and the reward it earned', async () => {
  const spot = await api.draftSpot(token);
  const before = await countFiles();
  await api.ask('DELETE', `/spots/${spot.id}/photos/${spot.photoIds[1]}`, {token});
  const after = (await api.ask('GET', `/spots/${spot.id}`, {token})).spot;
  assert.deepEqual([spot.rewardEligible, after.rewardEligible], [true, false]);
  assert.equal(await countFiles(), before - 2);
});

test('the sweep removes the files of uploads that died, but not of one under way', async () => {
  const blobKey = randomUUID();
  await promiseCleanups(pool, 'photoFile', [blobKey]);
  await writePhotoFiles(photoDir, blobKey, {full: street, thumb: street});
  const before = await countFiles();
  const context = {pool, photoDir, logger: silent};

  await sweep(context);
  assert.equal(await countFiles(), before);
  await sweep(context, new Date(Date.now() + 3600_000));
  const [photos] = await pool.query('SELECT id FROM photos');
  assert.equal(await countFiles(), photos.length * 2);
});
