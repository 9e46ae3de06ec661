import {pathToFileURL} from 'node:url';
import {buildEngine} from '@kerbsight/engine/build/buildEngine.js';
import {createDetector} from '@kerbsight/engine/client/detector.js';
import {createEngineClient} from '@kerbsight/engine/client/engineClient.js';
import {createMedia} from '@kerbsight/engine/client/media.js';
import {chromium} from '@playwright/test';
import {launchOptions} from '../../test/support/chromium.js';
import {openWatchedPage} from './chromiumPages.js';
import {nodeFiles} from './nodeFiles.js';

/** Hosts the page as a WebView does, with strings passed each way over the DevTools protocol. */
async function mountPage(open, client) {
  const key = client.getPageKey();
  const whileMounted = handler => value => client.getPageKey() === key && handler(value);
  const {page, session} = await open(whileMounted(client.pageKilled));
  session.on(
    'Runtime.bindingCalled',
    whileMounted(({payload}) => client.receive(payload)),
  );
  await session.send('Runtime.addBinding', {name: 'postToHost'});
  const {result} = await session.send('Runtime.evaluate', {
    expression: 'window.ReactNativeWebView = {postMessage: text => postToHost(text)}; window',
  });
  const post = text =>
    session
      .send('Runtime.callFunctionOn', {
        objectId: result.objectId,
        functionDeclaration: "data => void dispatchEvent(new MessageEvent('message', {data}))",
        arguments: [{value: text}],
      })
      .catch(whileMounted(client.pageKilled));
  whileMounted(client.connect)(post);
  await post('{"type":"hello"}');
  return page;
}

/**
 * Opens the shipped engine page in Chromium, behind the same client as the app's. Uris are file
 * paths.
 */
export async function openEngine({workers, files = nodeFiles, openPage = openWatchedPage} = {}) {
  const url = pathToFileURL(await buildEngine()).href;
  const browser = await chromium.launch({
    ...launchOptions,
    // As the app sets allowFileAccessFromFileURLs on Android's WebView.
    args: [...launchOptions.args, '--allow-file-access-from-files'],
    handleSIGINT: false,
    handleSIGTERM: false,
  });
  const client = createEngineClient({files, workers, idleMs: Infinity});
  let mounting;
  const engine = {
    client,
    browser,
    page: null,
    detector: createDetector(client),
    media: createMedia(client),
    /** Resolves once a fresh page is up. */
    async restart() {
      client.release();
      await client.run('ping');
      await mounting;
    },
    async close() {
      client.release();
      await browser.close();
    },
  };

  async function remount() {
    await engine.page?.close();
    engine.page = await mountPage(onGone => openPage(browser, url, onGone), client);
  }
  function giveUp(error) {
    console.error(error.message);
    client.pageKilled();
  }
  client.subscribe(() => {
    if (client.getPageKey() !== null) mounting = remount().catch(giveUp);
  });

  try {
    await engine.restart();
  } catch (error) {
    await engine.close();
    throw error;
  }
  return engine;
}
