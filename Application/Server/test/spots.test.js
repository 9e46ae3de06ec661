import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import test from 'node:test';
import {MAX_OPEN_SPOTS} from '../flows/contributions.js';
import {
  drawSpotPicture,
  outcome,
  photoForm,
  SPOT_EXAMPLE,
  startTestServer,
} from './support/server.js';

const {api, countFiles} = await startTestServer();
const {token, user} = await api.signIn('Author Name');

const act = (spot, action, body) => api.call('POST', `/spots/${spot.id}/${action}`, {token, body});
const edit = (spot, fields) =>
  api.call('PUT', `/spots/${spot.id}`, {token, body: {...SPOT_EXAMPLE, ...fields}});

test('a repeated request makes one draft and one submission', async () => {
  const body = {id: randomUUID(), ...SPOT_EXAMPLE};
  const create = () => outcome(api.call('POST', '/spots', {token, body}));
  assert.deepEqual((await Promise.all([create(), create(), create()])).sort(), [
    '200',
    '200',
    '201',
  ]);

  const submitted = await api.submitSpot(token, body);
  assert.deepEqual((await act(body, 'submit')).body.spot.revision, submitted.revision);
  assert.equal((await api.ask('POST', '/spots', {token, body})).spot.status, 'pending');
});

test('the server counts characters itself, and ignores claims of status or reward', async () => {
  const claims = {validChars: 99, rewardEligible: true, status: 'approved', authorId: randomUUID()};
  const spot = await api.draftSpot(token, {...claims, description: 'Free 2h lot!!! 😊'});
  assert.deepEqual(
    [spot.validChars, spot.rewardEligible, spot.status, spot.authorId],
    [9, false, 'draft', user.id],
  );
  const {error} = (await act(spot, 'submit', {confirmOrdinary: true})).body;
  assert.deepEqual([error.code, error.fields], ['incomplete', {description: 'tooShort'}]);
});

test('a submission needs a photo and its free conditions', async () => {
  const spot = await api.draftSpot(token, {pictures: [], freeConditions: ' '});
  const {fields} = (await act(spot, 'submit', {confirmOrdinary: true})).body.error;
  assert.deepEqual(fields, {freeConditions: 'required', photos: 'required'});
});

test('an ordinary submission must be confirmed', async () => {
  const spot = await api.draftSpot(token, {description: 'Free 24h lot!!! 😊'});
  assert.equal(await outcome(act(spot, 'submit')), '409 confirmOrdinary');
  const sent = (await act(spot, 'submit', {confirmOrdinary: true})).body.spot;
  assert.deepEqual([sent.status, sent.validChars, sent.rewardEligible], ['pending', 10, false]);
});

test('a duplicate photo is named, and a gallery photo makes a submission ordinary', async () => {
  const twice = await api.draftSpot(token, {pictures: [1, 2, 1]});
  const {details} = (await act(twice, 'submit')).body.error;
  assert.deepEqual(details.duplicatePhotoIds, [twice.photoIds[2]]);

  const spot = await api.draftSpot(token);
  const body = photoForm(await drawSpotPicture(4), {capturedInApp: false});
  await api.ask('POST', `/spots/${spot.id}/photos`, {token, body});
  assert.equal(await outcome(act(spot, 'submit')), '409 confirmOrdinary');
});

test('a pending spot is frozen until it is withdrawn, edited and sent again', async () => {
  const spot = await api.submitSpot(token, {description: 'Free kerb, 4 cars'});
  for (const attempt of [
    edit(spot),
    act(spot, 'photos', photoForm(await drawSpotPicture(4))),
    api.call('DELETE', `/spots/${spot.id}/photos/${spot.photoIds[0]}`, {token}),
    api.call('DELETE', `/spots/${spot.id}`, {token}),
  ]) {
    assert.equal(await outcome(attempt), '409 invalidState');
  }
  assert.equal((await act(spot, 'withdraw')).body.spot.status, 'withdrawn');
  assert.equal((await edit(spot)).body.spot.status, 'draft');
  const again = (await act(spot, 'submit')).body.spot;
  assert.deepEqual(
    [again.status, again.rewardEligible, again.photoIds],
    ['pending', true, spot.photoIds],
  );
});

test('only an approved spot is public, and never with its author', async () => {
  const fields = {
    lat: 48.858370123,
    lng: 2.294481456,
    addressText: `<b>O'Brien\\ "街" ?; -- 🅿️`,
    hours: [{days: [1, 7], from: '20:00', to: '08:00'}],
    maxStayMinutes: 90,
  };
  const spot = await api.submitSpot(token, fields);
  const search = async () => (await api.ask('GET', '/spots?bbox=2,48,3,49')).spots;
  assert.equal(await outcome(api.call('GET', `/spots/${spot.id}`)), '404 notFound');
  assert.deepEqual(await search(), []);

  await api.approve(spot.id);
  const shown = (await api.ask('GET', `/spots/${spot.id}`, await api.signIn())).spot;
  assert.deepEqual(await search(), [{...shown, ...fields, photoIds: spot.photoIds}]);
  assert.doesNotMatch(JSON.stringify(shown), new RegExp(`${user.id}|Author`));

  await api.hide(spot.id);
  assert.deepEqual(await search(), []);
});

test('nobody else can change a spot or take its id', async () => {
  const stranger = await api.signIn();
  const [draft, published] = [await api.draftSpot(token), await api.submitSpot(token)];
  await api.approve(published.id);
  const body = {...SPOT_EXAMPLE, confirmOrdinary: true};
  for (const [spot, expected] of [
    [draft, '404 notFound'],
    [published, '403 forbidden'],
  ]) {
    for (const [method, path, form] of [
      ['PUT', ''],
      ['DELETE', ''],
      ['POST', '/submit'],
      ['POST', '/withdraw'],
      ['POST', '/copy'],
      ['POST', '/photos', photoForm(await drawSpotPicture(4))],
      ['DELETE', `/photos/${spot.photoIds[0]}`],
    ]) {
      const attempt = api.call(method, `/spots/${spot.id}${path}`, {
        ...stranger,
        body: form ?? body,
      });
      assert.equal(await outcome(attempt), expected, method + path);
    }
  }
  const twin = api.call('POST', '/spots', {...stranger, body: {...body, id: draft.id}});
  assert.equal(await outcome(twin), '409 idTaken');
});

test('a rejected spot shows its reason, and its copy outlives it', async () => {
  const filesBefore = await countFiles();
  const spot = await api.submitSpot(token);
  await api.reject(spot.id, 'The sign cannot be read.');
  const [newest] = (await api.ask('GET', '/me/spots', {token})).spots;
  assert.deepEqual([newest.status, newest.rejectReason], ['rejected', 'The sign cannot be read.']);

  const copy = (await act(spot, 'copy')).body.spot;
  assert.deepEqual([copy.status, copy.rejectReason, copy.rewardEligible], ['draft', null, true]);
  await api.ask('DELETE', `/spots/${spot.id}`, {token});
  assert.equal(await outcome(api.call('GET', copy.photos[0].url)), '200');
  await api.ask('DELETE', `/spots/${copy.id}`, {token});
  assert.equal(await countFiles(), filesBefore);
});

test('one account holds a bounded number of unpublished spots', async () => {
  const hoarder = await api.signIn();
  const create = () => outcome(api.call('POST', '/spots', {...hoarder, body: {lat: 0, lng: 0}}));
  const outcomes = await Promise.all(Array.from({length: MAX_OPEN_SPOTS + 1}, create));
  assert.deepEqual(
    outcomes.filter(each => each !== '201'),
    ['409 tooManyOpenSpots'],
  );
});
