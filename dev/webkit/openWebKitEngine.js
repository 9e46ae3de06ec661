import {setTimeout} from 'node:timers/promises';
import {pathToFileURL} from 'node:url';
import {buildEngine} from '@kerbsight/engine/build/buildEngine.js';
import {createDetector} from '@kerbsight/engine/client/detector.js';
import {createEngineClient} from '@kerbsight/engine/client/engineClient.js';
import {createMedia} from '@kerbsight/engine/client/media.js';
import {nodeFiles} from '../engine/nodeFiles.js';
import {openWebKit} from './webDriver.js';

const POLL_MS = 20;

// WebDriver cannot call back, so messages are swapped by polling.
const SWAP_MESSAGES = `
  window.outbox ??= [];
  window.ReactNativeWebView ??= {postMessage: text => outbox.push(text)};
  for (const data of arguments[0]) dispatchEvent(new MessageEvent('message', {data}));
  return outbox.splice(0);`;

/** The shipped engine page in WebKitGTK, from file://, behind the app's own client. */
export async function openWebKitEngine() {
  const webKit = await openWebKit(pathToFileURL(await buildEngine()).href);
  const client = createEngineClient({files: {...nodeFiles, directUrl: null}, idleMs: Infinity});
  const waiting = ['{"type":"hello"}'];
  let isOpen = true;

  async function relay() {
    while (isOpen) {
      (await webKit.run(SWAP_MESSAGES, waiting.splice(0))).forEach(client.receive);
      await setTimeout(POLL_MS);
    }
  }

  const started = client.run('ping');
  client.connect(text => waiting.push(text));
  const relaying = relay().catch(error => {
    console.error(error.message);
    client.pageKilled();
  });
  return {
    started,
    detector: createDetector(client),
    media: createMedia(client),
    async close() {
      isOpen = false;
      client.release();
      await relaying;
      await webKit.close();
    },
  };
}
