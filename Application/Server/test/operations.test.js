import {once} from 'node:events';
import {connect, createServer} from 'node:net';
import {pipeline} from 'node:stream';
import test from 'node:test';
import {createDeployment} from './support/processes.js';
import {assertSurvives} from './support/workload.js';

/**
 * Stands between the servers and the database. `cut()` drops every connection at the worst moment:
 * when the database has taken a commit and its answer is on the way back.
 */
async function startCuttableLink(t, databaseUrl) {
  const {hostname, port} = new URL(databaseUrl);
  const sockets = new Set();
  let armed = false;
  let refusals = 0;

  function cutNow() {
    sockets.forEach(socket => socket.destroy());
    refusals = 5;
    armed = false;
  }

  const proxy = createServer({noDelay: true}, client => {
    if (refusals-- > 0) return client.destroy();
    const database = connect({host: hostname, port: port || 3306, noDelay: true});
    let committing = false;
    sockets.add(client);
    client.on('data', bytes => (committing = bytes.toString('latin1').endsWith('COMMIT')));
    database.on('data', () => committing && armed && cutNow());
    return pipeline(client, database, client, () => sockets.delete(client));
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  t.after(() => proxy.close());
  return {
    url: Object.assign(new URL(databaseUrl), {host: `127.0.0.1:${proxy.address().port}`}).href,
    cut: () => (armed = true),
  };
}

test('killing either of two servers under load loses nothing and doubles no reward', async t => {
  const {env, start} = await createDeployment(t);
  const servers = await Promise.all([start(), start()]);
  const summary = await assertSurvives(env, servers, async n => {
    await servers[n % 2].stop('SIGKILL');
    servers[n % 2] = await start();
  });
  t.diagnostic(summary);
});

test('losing the database in mid-commit loses nothing and doubles no reward', async t => {
  const {env, start} = await createDeployment(t);
  const link = await startCuttableLink(t, env.DATABASE_URL);
  const servers = await Promise.all([1, 2].map(() => start({DATABASE_URL: link.url})));
  t.diagnostic(await assertSurvives(env, servers, async () => link.cut()));
});
