import assert from 'node:assert/strict';
import {readdir} from 'node:fs/promises';
import {after} from 'node:test';
import {addCalendarMonth} from '@kerbsight/rules';
import {routeOf} from '../../../../dev/server/routes.js';
import {startScratchServer} from '../../../../dev/server/scratchServer.js';
import {callerOf, createTestClient} from '../../../../dev/server/testClient.js';
import {Failure} from '../../api/answers.js';
import {firstRow} from '../../db/query.js';
import {createLogger} from '../../http/logging.js';

export {createScratchDatabase} from '../../../../dev/server/database.js';
export {fakeProviders} from '../../../../dev/server/fakeProviders.js';
export {DEV_SESSION_SECRET, startDevServer} from '../../../../dev/server/index.js';
export {ROUTES} from '../../../../dev/server/routes.js';
export {drawSpotPicture} from '../../../../dev/server/spotPicture.js';
export {photoForm, SPOT_EXAMPLE} from '../../../../dev/server/testClient.js';
export * from '../../../../dev/server/testLogins.js';

export const silent = createLogger('silent');

/** A client that holds every answer against the schema that the OpenAPI file promises. */
export const checkedClient = url =>
  createTestClient(url, async (method, path, options) => {
    const answer = await callerOf(url)(method, path, options);
    const schema = answer.status >= 400 ? Failure : routeOf(method, path)?.answer;
    schema?.parse(answer.body);
    return answer;
  });

/** A server with its own database, closed when the test file ends. */
export async function startTestServer(options) {
  const server = await startScratchServer({logger: silent, ...options});
  after(server.close);
  return {
    ...server,
    api: checkedClient(server.url),
    count: async (table, where) =>
      (await firstRow(server.pool, 'SELECT COUNT(*) AS n FROM ?? WHERE ?', [table, where ?? true]))
        .n,
    countFiles: async () =>
      (await readdir(server.photoDir, {recursive: true})).filter(name => name.endsWith('.jpg'))
        .length,
  };
}

/** An answer in short: "200", or "409 invalidState". */
export async function outcome(answer) {
  const {status, body} = await answer;
  return [status, body.error?.code].filter(Boolean).join(' ');
}

export function assertConsecutiveMonths(rewards, count) {
  assert.equal(rewards.length, count);
  assert.equal(new Set(rewards.map(reward => reward.spotId)).size, count);
  rewards.forEach(({startsAt, endsAt}, i) => {
    assert.equal(endsAt, addCalendarMonth(startsAt).toISOString());
    if (i > 0) assert.equal(startsAt, rewards[i - 1].endsAt);
  });
}
