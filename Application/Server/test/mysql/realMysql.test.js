// MYSQLD=/path/to/mysqld npm run test:mysql -w Application/Server
import assert from 'node:assert/strict';
import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {text} from 'node:stream/consumers';
import test, {after} from 'node:test';
import {createDeployment} from '../support/processes.js';
import {assertSurvives} from '../support/workload.js';
import {startMysqld} from './mysqld.js';

assert.ok(process.env.MYSQLD, 'Set MYSQLD to the path of a MySQL 8 mysqld.');
const mysqld = await startMysqld(process.env.MYSQLD);
after(mysqld.remove);

test('the server’s tests pass on MySQL', async t => {
  // With NODE_TEST_CONTEXT, the inner runner would take itself for a test file and run nothing.
  const {NODE_TEST_CONTEXT, ...env} = process.env;
  const suite = spawn('npm', ['test'], {
    cwd: new URL('../..', import.meta.url),
    env: {...env, DATABASE_URL: mysqld.url},
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const [[code], output] = await Promise.all([once(suite, 'exit'), text(suite.stdout)]);
  assert.equal(code, 0, output);
  t.diagnostic(`${/pass ([1-9]\d*)/.exec(output)[1]} tests passed`);
});

test('killing and restarting MySQL under load loses nothing and doubles no reward', async t => {
  const {env, start} = await createDeployment(t, mysqld.url);
  const servers = await Promise.all([start(), start()]);
  t.diagnostic(await assertSurvives(env, servers, mysqld.crashAndRestart));
});
