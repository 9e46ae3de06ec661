import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {createServer} from 'node:net';
import {setTimeout} from 'node:timers/promises';

const START_TRIES = 300;

async function freePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const {port} = server.address();
  await once(server.close(), 'close');
  return port;
}

/** Opens `url` in WebKitGTK. `run(body, ...args)` runs a function body there and awaits its result. */
export async function openWebKit(url) {
  const port = await freePort();
  const driver = spawn('WebKitWebDriver', [`--port=${port}`, '--host=127.0.0.1'], {
    stdio: ['ignore', 2, 2],
  });
  await once(driver, 'spawn');

  async function call(method, path, body) {
    const response = await fetch(`http://127.0.0.1:${port}${path}`, {
      method,
      body: JSON.stringify(body),
    });
    const {value} = await response.json();
    if (!response.ok) throw new Error(`WebKit: ${value.error} ${value.message}`);
    return value;
  }

  try {
    for (let i = 0; i < START_TRIES && !(await call('GET', '/status').catch(() => null)); i++) {
      await setTimeout(100);
    }
    const {sessionId} = await call('POST', '/session', {
      capabilities: {alwaysMatch: {timeouts: {script: 120000}}},
    });
    const session = `/session/${sessionId}`;
    await call('POST', `${session}/url`, {url});
    return {
      run: (script, ...args) => call('POST', `${session}/execute/sync`, {script, args}),
      close: () => call('DELETE', session).finally(() => driver.kill()),
    };
  } catch (error) {
    driver.kill();
    throw error;
  }
}
