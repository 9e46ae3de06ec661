import {mkdtemp, rm, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {bundleScript} from '@kerbsight/engine/build/bundleScript.js';

let script;

/** Capture times at `fps`. `unevenness` moves each by up to that share of the gap, repeatably. */
function captureTimes(durationSec, {fps, unevenness}) {
  const wobble = index => Math.abs(Math.sin(index * 12.99) * 43758) % 1;
  const length = Math.ceil(durationSec * fps);
  return Array.from({length}, (_, index) => (index + unevenness * wobble(index)) / fps);
}

/** Plays a video to a polled camera. Each picture, {uri, sec}, lasts until the next is asked for. */
export async function* livePictures(engine, path, {fps = 5, unevenness = 0, toSec} = {}) {
  const {type, durationSec} = await engine.media.probe(path);
  if (type !== 'video') throw new Error('This is a photo, not a video.');
  const secs = captureTimes(Math.min(durationSec, toSec ?? Infinity), {fps, unevenness});
  script ??= bundleScript(join(import.meta.dirname, 'picturesPage.js'));
  const page = await engine.browser.newPage();
  const folder = await mkdtemp(join(tmpdir(), 'kerbsight-'));
  try {
    // Never contacted: WebCodecs only needs a secure origin.
    await page.route('**', route =>
      route.fulfill({contentType: 'text/html', body: '<input type="file">'}),
    );
    await page.goto('http://localhost');
    await page.addScriptTag({content: (await script).code});
    const input = page.locator('input');
    await input.setInputFiles(path);
    const pictures = await input.evaluateHandle(
      ({files}, at) => window.picturesOf(files[0], at),
      secs,
    );
    const next = async () => (await pictures.evaluate(all => all.next())).value;
    for (let picture, lastSec; (picture = await next()); lastSec = picture.sec) {
      if (picture.sec === lastSec) continue;
      const uri = join(folder, `${picture.sec}.jpg`);
      await writeFile(uri, picture.base64, 'base64');
      yield {uri, sec: picture.sec};
      await rm(uri);
    }
  } finally {
    await Promise.all([page.close(), rm(folder, {recursive: true})]);
  }
}
