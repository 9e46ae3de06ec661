import {pathToFileURL} from 'node:url';

/** Opens the built map page from file://, as a phone does, and stands in for its host. */
export async function openMapPage(page, path, options) {
  const messages = [];
  await page.exposeFunction('toHost', text => messages.push(JSON.parse(text)));
  await page.addInitScript(() => {
    window.ReactNativeWebView = {postMessage: text => window.toHost(text)};
  });
  await page.goto(pathToFileURL(path).href);
  const post = message =>
    page.evaluate(
      data => document.dispatchEvent(new MessageEvent('message', {data})),
      JSON.stringify(message),
    );
  await post({type: 'hello'});
  const texts = {map: 'Map', noStreets: 'No streets here'};
  await post({type: 'open', language: 'en', texts, ...options});
  await mapSettled(page);
  return {post, last: type => messages.findLast(message => message.type === type)};
}

/** Resolves once the map in this page or frame has drawn all that it was asked to. */
export async function mapSettled(frame) {
  await frame.evaluate(() => new Promise(requestAnimationFrame));
  await frame.waitForSelector('#map[aria-busy=false]');
}
