import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import retry, {AbortError} from 'p-retry';
import sharp from 'sharp';
import {setModeratorPassword, signInModerator} from '../../auth/passwords.js';
import {deriveKeys} from '../../auth/secrets.js';
import {issueToken} from '../../auth/sessions.js';
import {createPool} from '../../db/pool.js';
import {saveIdentity} from '../../db/userStore.js';
import {
  assertConsecutiveMonths,
  checkedClient,
  drawSpotPicture,
  photoForm,
  SPOT_EXAMPLE,
} from './server.js';

const AUTHORS = 3;
const PHONES_EACH = 3;
const SPOTS_PER_PHONE = 4;
const ANSWERS_BETWEEN_FAULTS = 50;

const times = (count, task) => Promise.all(Array.from({length: count}, (_, i) => task(i)));

async function createAccounts(env) {
  const pool = createPool(env.DATABASE_URL);
  const keys = deriveKeys(env.SESSION_SECRET);
  const account = {username: 'operations', password: randomUUID()};
  await setModeratorPassword(pool, account);
  const {token} = await signInModerator({pool, keys}, account);
  const users = await times(AUTHORS, i =>
    saveIdentity(pool, {provider: 'apple', subject: `s${i}`}),
  );
  await pool.end();
  return {moderator: token, drivers: users.map(({id}) => issueToken(keys, 'driver', {sub: id}))};
}

/** Sends as a phone behind a load balancer does: again until answered, and never after that. */
function createSender(servers, onAnswer) {
  let turn = 0;
  const sender = {
    retries: 0,
    send: (method, path, options, expected = [200, 201]) =>
      retry(
        async () => {
          const {url} = servers[turn++ % servers.length];
          const answer = await checkedClient(url)
            .call(method, path, options)
            .catch(cause => Promise.reject(new Error('No answer', {cause})));
          if (answer.status === 503) throw new Error('The database is away');
          if (!expected.includes(answer.status)) {
            throw new AbortError(`${method} ${path}: ${answer.status} ${answer.body.error?.code}`);
          }
          onAnswer();
          return answer.body;
        },
        {retries: 300, minTimeout: 20, maxTimeout: 300, onFailedAttempt: () => sender.retries++},
      ),
  };
  return sender;
}

async function contribute({send}, token, moderator, pictures) {
  const id = randomUUID();
  await send('POST', '/spots', {token, body: {id, ...SPOT_EXAMPLE}});
  for (const bytes of pictures) {
    await send('POST', `/spots/${id}/photos`, {token, body: photoForm(bytes)});
  }
  const {spot} = await send('POST', `/spots/${id}/submit`, {token});
  const approval = {token: moderator, body: {revision: spot.revision}};
  await times(2, () => send('POST', `/moderation/spots/${id}/approve`, approval, [200, 409]));
  const report = {id: randomUUID(), spotId: id, type: 'correction', text: 'A new sign'};
  await send('POST', '/reports', {token, body: report});
}

async function assertNothingLost({send}, {drivers, moderator}) {
  const each = PHONES_EACH * SPOTS_PER_PHONE;
  for (const token of drivers) {
    const {spots} = await send('GET', '/me/spots', {token});
    const summary = spots.map(spot => `${spot.status} with ${spot.photos.length} photos`);
    assert.deepEqual(summary, Array(each).fill('approved with 3 photos'));
    for (const id of spots.flatMap(spot => spot.photoIds)) {
      const pixels = await sharp(await send('GET', `/photos/${id}`))
        .raw()
        .toBuffer();
      assert.equal(pixels.length, 800 * 600 * 3);
    }
    assertConsecutiveMonths((await send('GET', '/entitlements', {token})).entitlements, each);
  }
  for (const list of ['reports', 'log', 'rewards']) {
    const {total} = await send('GET', `/moderation/${list}`, {token: moderator});
    assert.equal(total, AUTHORS * each, list);
  }
}

/** Contributes and approves through all `servers` while `fault(n)` strikes, then checks the result. */
export async function assertSurvives(env, servers, fault) {
  const accounts = await createAccounts(env);
  const pictures = await times(3, i => drawSpotPicture(i + 1));
  const faults = [];
  let untilFault = ANSWERS_BETWEEN_FAULTS;
  const load = createSender(servers, () => {
    if (--untilFault !== 0) return;
    faults.push(fault(faults.length).then(() => (untilFault = ANSWERS_BETWEEN_FAULTS)));
  });

  await times(AUTHORS * PHONES_EACH, async phone => {
    for (let i = 0; i < SPOTS_PER_PHONE; i++) {
      await contribute(load, accounts.drivers[phone % AUTHORS], accounts.moderator, pictures);
    }
  });
  await Promise.all(faults);

  assert.ok(load.retries > 0, 'the faults hit requests under way');
  await assertNothingLost(
    createSender(servers, () => {}),
    accounts,
  );
  return `${faults.length} faults, ${load.retries} requests sent again`;
}
