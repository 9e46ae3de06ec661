import {startScratchServer} from '../../dev/server/scratchServer.js';
import {expectAccessible} from '../support/accountFlow.js';
import {expect, test} from '../support/fixtures.js';
import {tour} from '../support/tour.js';

test.use({locale: 'zh-CN', viewport: {width: 360, height: 640}});

test('every screen is translated and accessible, with no error in the console', async ({
  page,
  phone,
}) => {
  test.slow();
  const errors = [];
  page.on('console', message => message.type() === 'error' && errors.push(message.text()));
  const server = await startScratchServer({seed: true});
  try {
    await phone.open({welcome: true, controls: {account: {apiUrl: server.url}, camera: {fps: 10}}});
    const visit = (name, open) =>
      test.step(name, async () => {
        await open();
        await expectAccessible(page);
        // A text that is missing shows as its key.
        expect(await page.locator('body').innerText()).not.toMatch(/^[a-z]+(\.[a-zA-Z]+)+$|{{/m);
      });
    await tour(page, visit, 'zh');
    expect(errors).toEqual([]);
  } finally {
    await server.close();
  }
});
