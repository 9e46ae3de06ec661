// Two ways to open a page in Chromium. Each resolves to `{page, session}` once it has loaded, where
// `session` speaks the DevTools protocol, and calls `onGone` if the page dies.
import {EventEmitter} from 'node:events';
import {setTimeout} from 'node:timers/promises';

/** A Playwright page. What it logs goes to stderr. */
export async function openWatchedPage(browser, url, onGone) {
  const page = await browser.newPage();
  page.on('crash', onGone);
  page.on('close', onGone);
  page.on('pageerror', error => console.error(error));
  page.on('console', message => console.error(message.text()));
  await page.goto(url, {timeout: 0});
  return {page, session: await page.context().newCDPSession(page)};
}

/**
 * A page that Playwright leaves alone, for measuring memory: its network recorder keeps up to 200 MB
 * of whatever a page has read, inside the page's process.
 */
export async function openUnwatchedPage(browser, url, onGone) {
  // Chromium makes a hidden page only once an ordinary one is open.
  await browser.newPage();
  const root = await browser.newBrowserCDPSession();
  const {targetId} = await root.send('Target.createTarget', {url, hidden: true, background: true});
  const {sessionId} = await root.send('Target.attachToTarget', {targetId, flatten: false});
  const session = new EventEmitter();
  let lastId = 0;

  root.on('Target.detachedFromTarget', onGone);
  session.on('Inspector.targetCrashed', onGone);
  root.on('Target.receivedMessageFromTarget', ({message}) => {
    const {id, method, params, result, error} = JSON.parse(message);
    session.emit(method ?? id, params ?? result, error);
  });
  session.send = async (method, params) => {
    const id = ++lastId;
    const reply = new Promise((resolve, reject) =>
      session.once(id, (result, error) => (error ? reject(error) : resolve(result))),
    );
    const sent = root.send('Target.sendMessageToTarget', {
      sessionId,
      message: JSON.stringify({id, method, params}),
    });
    return (await Promise.all([reply, sent]))[0];
  };

  const isLoaded = {
    expression: "location.protocol === 'file:' && document.readyState === 'complete'",
  };
  while (!(await session.send('Runtime.evaluate', isLoaded)).result.value) await setTimeout(50);
  return {session, page: {close: () => root.send('Target.closeTarget', {targetId})}};
}
