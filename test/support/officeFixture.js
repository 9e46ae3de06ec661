import {test as base, expect} from '@playwright/test';
import {startScratchServer} from '../../dev/server/scratchServer.js';
import {createTestClient} from '../../dev/server/testClient.js';

export {expect};

export const test = base.extend({
  viewport: {width: 1280, height: 800},

  /** An empty server and its back office. An uncaught error or a blocked resource fails the test. */
  office: async ({page}, provide) => {
    const server = await startScratchServer();
    const faults = [];
    page.on('pageerror', error => faults.push(error.stack));
    page.on(
      'console',
      line => /Content Security Policy/.test(line.text()) && faults.push(line.text()),
    );
    await provide({
      ...server,
      api: createTestClient(server.url),
      open: path => page.goto(`${server.url}/admin/${path}`),
    });
    await page.close();
    await server.close();
    expect(faults).toEqual([]);
  },
});
