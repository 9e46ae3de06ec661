// `npm run dev`: the API, the back office and the app's browser preview.
import {once} from 'node:events';
import {createInterface} from 'node:readline';
import getPort, {portNumbers} from 'get-port';
import {startDevServer} from '../server/index.js';
import {TEST_MODERATOR} from '../server/testLogins.js';
import {buildPages} from './buildPages.js';
import {spawnExpo} from './expo.js';

const freePortFrom = first => getPort({port: portNumbers(first, first + 100)});

async function startApi() {
  try {
    return await startDevServer({port: await freePortFrom(3000)});
  } catch (error) {
    console.error(
      `\n${error.message}\nSign-in and parking need the API. Everything else works without it.\n`,
    );
    return null;
  }
}

const EXPO_CHATTER = /^$|Logs for your project/;

/** Relays Expo's output, and resolves once its server answers. */
const whenListening = expo =>
  new Promise(resolve =>
    createInterface(expo.stdout).on('line', line =>
      line.includes('Waiting on') ? resolve() : EXPO_CHATTER.test(line) || console.log(line),
    ),
  );

/** Has Metro build the app now, so that the address works as soon as it is printed. */
async function bundle(url) {
  const [, script] = (await (await fetch(url)).text()).match(/<script src="([^"]+)"/);
  await (await fetch(new URL(script, url))).arrayBuffer();
}

console.log('Building the engine, the map and the back office. The first time takes a minute.');
buildPages();

const api = await startApi();
const port = await freePortFrom(8081);
const url = `http://localhost:${port}`;
const expo = spawnExpo(['start', '--web', '--localhost', '--port', port], {
  // With no API, the app's calls go to a port where nothing listens and fail as they would offline.
  env: {EXPO_PUBLIC_API_URL: api?.url ?? `http://127.0.0.1:${await getPort()}`},
  stdio: ['ignore', 'pipe', 'inherit'],
});
for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => expo.kill());
once(expo, 'exit').then(async ([exitCode]) => {
  await api?.close();
  process.exit(exitCode ?? 0);
});

await whenListening(expo);
await bundle(url);

console.log(`
  App and dev panel   ${url}
  App alone           ${url}/?app`);
if (api) {
  console.log(`  API                 ${api.url}
  Back office         ${api.url}/admin/  (${TEST_MODERATOR.username} / ${TEST_MODERATOR.password})`);
}
console.log('\n  Ctrl-C stops everything.\n');
