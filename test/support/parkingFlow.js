import {expect, test as base} from './apiFixture.js';
import {signInToBackOffice} from './backOffice.js';

export {expect};

export const THIRTY_CHARACTERS = 'Six free bays behind the old library';

let towns = 0;

export const test = base.extend({
  /** A position far from those of the other tests, which share the server. */
  town: ({server: _server}, provide) => provide({lat: 10, lng: ++towns}),

  /** The back office, signed in, in a window of its own. */
  office: async ({browser, server}, provide) => {
    const office = await browser.newPage();
    await signInToBackOffice(office, server.url);
    await provide(office);
    await office.close();
  },

  /** A signed-in driver in `town`, and the steps of contributing a spot. */
  driver: async ({page, phone, api, driverName, town}, provide) => {
    const session = await api.signIn(driverName);
    const field = name => page.getByRole('textbox', {name, exact: true});
    const inDialog = name => page.getByRole('dialog').getByRole('button', {name, exact: true});

    async function openParking(options) {
      await phone.open({
        ...options,
        session,
        controls: {device: {position: town}, camera: {fps: 2}},
      });
      await phone.tab('Parking').click();
    }

    await provide({
      ...session,
      field,
      inDialog,
      openParking,
      card: name => page.getByRole('group', {name}),
      spots: async () => (await api.ask('GET', '/me/spots', session)).spots,
      submitted: fields => api.submitSpot(session.token, {...town, ...fields}),

      async startSpot(description, options) {
        await openParking(options);
        await phone.button('Add a spot').click();
        await field('Address').fill('5 Library Lane');
        await field('Description').fill(description);
        await field('Free conditions').fill('Free for everyone');
      },

      /** With `twin`, the last photo is the same picture as the one before. */
      async takePhotos(count, {twin = false} = {}) {
        await phone.button('Take photos').click();
        const counter = page.getByRole('img', {name: /^Photo \d/});
        for (let left = count; left > 0; left--) {
          await phone.set('camera', {frozen: twin && left <= 2});
          await expect(phone.button('Take photo')).toBeEnabled();
          const [name = 'Photo 0'] = await counter.evaluateAll(all =>
            all.map(each => each.ariaLabel),
          );
          await phone.button('Take photo').click();
          await page.getByRole('img', {name: `Photo ${Number(name[6]) + 1}`}).waitFor();
        }
        await phone.button('Done').click();
        await expect(phone.button('Submit')).toBeVisible();
        await expect(phone.text('Blurring…')).toHaveCount(0, {timeout: 180_000});
      },
    });
  },
});
