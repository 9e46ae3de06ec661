import {test as base} from '@playwright/test';
import {mkdir} from 'node:fs/promises';
import {join} from 'node:path';
import {openEngine} from '../../dev/engine/driver.js';
import {nodeFiles} from '../../dev/engine/nodeFiles.js';
import {openCodecPage} from './patternVideo.js';

export {expect} from '@playwright/test';

export const test = base.extend({
  /** The shipped engine page, with no app around it. A test may set `engine.disk.freeBytes`. */
  engine: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from it.
    async ({}, provide) => {
      const disk = {freeBytes: Infinity};
      async function writeRange(path, position, base64) {
        disk.freeBytes -= Buffer.byteLength(base64, 'base64');
        await nodeFiles.writeRange(path, position, base64);
        if (disk.freeBytes < 0) throw Object.assign(new Error('No space'), {code: 'diskFull'});
      }
      // Files cross the bridge, as on iOS. The measuring commands read them directly, as on Android.
      const engine = await openEngine({
        workers: 1,
        files: {...nodeFiles, writeRange, directUrl: null},
      });
      await provide(Object.assign(engine, {disk}));
      await engine.close();
    },
    {scope: 'worker'},
  ],

  /** A second page, for making and playing test videos. */
  codecs: [
    async ({engine}, provide) => provide(await openCodecPage(engine.browser)),
    {scope: 'worker'},
  ],

  /** `file(name)` is a path in the test's own empty folder; `file()` is the folder. */
  file: async ({engine}, provide, testInfo) => {
    const folder = testInfo.outputPath('files');
    await mkdir(folder, {recursive: true});
    await provide((name = '') => join(folder, name));
    engine.disk.freeBytes = Infinity;
  },
});
