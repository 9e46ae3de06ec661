import assert from 'node:assert/strict';
import test from 'node:test';
import {outcome, startTestServer} from './support/server.js';

const {api, pool, count, countFiles} = await startTestServer();

const putQuota = ({token}, month, used) =>
  api.call('PUT', `/quota/${month}`, {token, body: {used}});
const report = ({token}, spot) =>
  api.ask('POST', '/reports', {token, body: {spotId: spot.id, type: 'abuse', text: 'Wrong'}});

async function wholeDatabase() {
  const [tables] = await pool.query({sql: 'SHOW TABLES', rowsAsArray: true});
  const contents = await Promise.all(tables.map(name => pool.query('SELECT * FROM ??', name)));
  return JSON.stringify(contents.map(([rows]) => rows));
}

test('the larger quota stands, for each user and month', async () => {
  const [ana, ben] = [await api.signIn(), await api.signIn()];
  await Promise.all([1, 2, 0, 1].map(used => putQuota(ana, '2027-01', used)));
  assert.deepEqual((await putQuota(ana, '2027-01', 1)).body, {month: '2027-01', used: 2});
  assert.equal((await putQuota(ana, '2027-01', 3)).body.used, 3);
  assert.equal((await putQuota(ana, '2027-02', 0)).body.used, 0);
  assert.equal((await putQuota(ben, '2027-01', 0)).body.used, 0);
});

test('an impossible month or count is refused, by field', async () => {
  const ana = await api.signIn();
  assert.deepEqual((await putQuota(ana, '2027-13', 1)).body.error.fields, {month: 'invalid'});
  assert.deepEqual((await putQuota(ana, '2027-01', 4)).body.error.fields, {used: 'outOfRange'});
});

test('simultaneous first sign-ins make one user', async () => {
  const sessions = await Promise.all(Array.from({length: 8}, () => api.signIn('twin')));
  assert.equal(new Set(sessions.map(({user}) => user.id)).size, 1);
});

test('deleting an account leaves no trace of it, and touches nobody else', async () => {
  const [leaver, stayer] = [await api.signIn('Leaver Name'), await api.signIn()];
  const kept = (await api.approve((await api.submitSpot(stayer.token)).id)).spot;
  const filesBefore = await countFiles();

  const fields = {addressText: 'Leaver Lane'};
  const published = (await api.approve((await api.submitSpot(leaver.token, fields)).id)).spot;
  await api.reject((await api.submitSpot(leaver.token, fields)).id, 'Shows Leaver’s house');
  await api.draftSpot(leaver.token, fields);
  await Promise.all([
    report(leaver, kept),
    report(stayer, published),
    putQuota(leaver, '2027-01', 2),
  ]);

  assert.equal(await outcome(api.call('DELETE', '/me', leaver)), '204');
  assert.equal(await outcome(api.call('GET', '/me', leaver)), '404 notFound');
  assert.equal(await outcome(api.call('GET', '/entitlements', leaver)), '401 unauthorized');
  assert.equal(await outcome(api.call('GET', published.photos[0].url)), '404 notFound');
  assert.doesNotMatch(
    await wholeDatabase(),
    new RegExp(`Leaver|${leaver.user.id}|${published.id}`),
  );
  assert.deepEqual([await countFiles(), await count('reports')], [filesBefore, 0]);

  assert.equal((await api.ask('GET', '/entitlements', stayer)).entitlements.length, 1);
  assert.equal(await count('lasting_bans'), 0);
  assert.notEqual((await api.signIn('Leaver Name')).user.id, leaver.user.id);
});

test('deleting does not lift a ban, and only a hash remains', async () => {
  const first = await api.signIn('Spammer');
  await api.ban(first.user.id);
  await api.ask('DELETE', '/me', first);
  assert.doesNotMatch(await wholeDatabase(), /Spammer/);

  const second = await api.signIn('Spammer');
  assert.equal(second.user.banned, true);
  await api.unban(second.user.id);
  await api.ask('DELETE', '/me', second);
  assert.equal((await api.signIn('Spammer')).user.banned, false);
});
