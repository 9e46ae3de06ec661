import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import test from 'node:test';
import {insertSpots} from '../../../dev/server/bulkData.js';
import {outcome, SPOT_EXAMPLE, startTestServer} from './support/server.js';

const {api, pool} = await startTestServer();
const moderator = await api.moderatorToken();

const attempt = (path, body) =>
  outcome(api.call('POST', `/moderation${path}`, {token: moderator, body}));
const report = ({token}, spot, fields) =>
  api.call('POST', '/reports', {
    token,
    body: {spotId: spot.id, type: 'abuse', text: 'Wrong', ...fields},
  });
const publish = async ({token}, fields) =>
  (await api.approve((await api.submitSpot(token, {reward: false, ...fields})).id)).spot;

test('the queue is paged, and its links walk it in the same order', async () => {
  const {user} = await api.signIn();
  await insertSpots(pool, Array(25).fill({authorId: user.id, lat: 5, lng: 5, status: 'pending'}));
  const pages = await Promise.all(
    [1, 2].map(n => api.moderate('GET', `/spots?status=pending&page=${n}`)),
  );
  const ids = pages.flatMap(page => page.items.map(spot => spot.id));
  assert.deepEqual([pages[0].total, pages[0].items.length, new Set(ids).size], [25, 20, 25]);

  for (const i of [0, 19, 24]) {
    const {queue} = await api.moderate('GET', `/spots/${ids[i]}`);
    assert.deepEqual(queue, {previousId: ids[i - 1] ?? null, nextId: ids[i + 1] ?? null});
  }
});

test('a review shows nearby spots and the author’s history, but no drafts', async () => {
  const author = await api.signIn();
  const near = await publish(author, {lat: 10.0002, lng: 10});
  await publish(author, {lat: 10.01, lng: 10});
  const draft = await api.draftSpot(author.token, {lat: 10, lng: 10});
  const spot = await api.submitSpot(author.token, {lat: 10, lng: 10});

  const review = await api.moderate('GET', `/spots/${spot.id}`);
  assert.deepEqual(
    review.nearby.map(({id, metres}) => [id, metres]),
    [[near.id, 22]],
  );
  assert.deepEqual(review.author.history, {pending: 1, approved: 2, rejected: 0, hidden: 0});
  assert.equal((await api.moderate('GET', `/spots?authorId=${author.user.id}`)).total, 3);
  await assert.rejects(api.moderate('GET', `/spots/${draft.id}`), /404/);
});

test('a search takes its text literally', async () => {
  const author = await api.signIn('Zoë_100%');
  await publish(author, {addressText: 'Lot 100% free'});
  const total = async (list, text) =>
    (await api.moderate('GET', `/${list}?search=${encodeURIComponent(text)}`)).total;
  assert.deepEqual([await total('spots', '%'), await total('spots', '_')], [1, 0]);
  assert.deepEqual([await total('users', 'zoe_'), await total('users', author.user.id)], [1, 1]);
  assert.equal(await total('users', "' OR 1=1 -- 🚗"), 0);
});

test('a rejection needs a reason', async () => {
  const {id, revision} = await api.submitSpot((await api.signIn()).token);
  assert.equal(await attempt(`/spots/${id}/reject`, {revision, reason: ' '}), '400 invalidInput');
});

test('a ban rejects pending spots and blocks submitting and reporting, until lifted', async () => {
  const author = await api.signIn();
  const published = await publish(author);
  await api.submitSpot(author.token);
  const draft = await api.draftSpot(author.token);
  await api.ban(author.user.id);

  const {spots} = await api.ask('GET', '/me/spots', author);
  assert.deepEqual(
    spots.map(spot => `${spot.status} ${spot.rejectReason}`),
    ['draft null', 'rejected authorBanned', 'approved null'],
  );
  const tryAll = () =>
    Promise.all(
      [
        api.call('POST', '/spots', {...author, body: SPOT_EXAMPLE}),
        api.call('POST', `/spots/${draft.id}/submit`, author),
        report(author, published),
      ].map(outcome),
    );
  assert.deepEqual(await tryAll(), Array(3).fill('403 banned'));
  assert.equal((await api.moderate('GET', '/users?banned=true')).items[0].id, author.user.id);
  await api.unban(author.user.id);
  assert.deepEqual(await tryAll(), ['201', '200', '201']);
});

test('a correction is filed once, applied once and logged', async () => {
  const [author, reader] = [await api.signIn(), await api.signIn()];
  const spot = await publish(author);
  const correction = {id: randomUUID(), type: 'correction', changes: {maxStayMinutes: 90}};
  assert.equal(await outcome(report(reader, spot, correction)), '201');
  assert.equal(await outcome(report(reader, spot, correction)), '200');
  assert.equal(await outcome(report(author, spot, correction)), '409 idTaken');

  const apply = revision => attempt(`/reports/${correction.id}/apply`, {...correction, revision});
  assert.equal(await apply(spot.revision - 1), '409 staleRevision');
  assert.equal(await apply(spot.revision), '200');
  assert.equal(await apply(spot.revision + 1), '409 invalidState');

  const shown = (await api.ask('GET', `/spots/${spot.id}`)).spot;
  assert.deepEqual([shown.maxStayMinutes, shown.addressText], [90, spot.addressText]);
  const log = await api.moderate('GET', `/log?spotId=${spot.id}`);
  assert.deepEqual(
    log.items.map(line => `${line.moderatorName} ${line.action} ${line.note}`),
    ['moderator resolveReport null', 'moderator correct maxStayMinutes', 'moderator approve null'],
  );
});

test('a report is dismissed, or upheld by hiding its spot', async () => {
  const reader = await api.signIn();
  const spot = await publish(await api.signIn());
  const file = async () => (await report(reader, spot)).body.report.id;

  await attempt(`/reports/${await file()}/dismiss`);
  assert.equal(await outcome(api.call('GET', `/spots/${spot.id}`)), '200');
  await attempt(`/reports/${await file()}/apply`, {revision: spot.revision, hideReason: 'notFree'});
  assert.equal(await outcome(api.call('GET', `/spots/${spot.id}`)), '404 notFound');
  assert.equal(await outcome(report(reader, spot)), '404 notFound');

  for (const [status, total] of Object.entries({open: 0, resolved: 1, dismissed: 1})) {
    assert.equal(
      (await api.moderate('GET', `/reports?status=${status}&spotId=${spot.id}`)).total,
      total,
    );
  }
});
