import {test as base, expect} from '@playwright/test';
import {createPhone} from './phone.js';

export {expect};

export const test = base.extend({
  /** The app. An uncaught error in it fails the test. */
  phone: async ({page}, provide) => {
    const errors = [];
    page.on('pageerror', error => errors.push(error.stack ?? String(error)));
    // Against a running preview, an edit must not reload the app in the middle of a test.
    await page.routeWebSocket(/\/(hot|message)/, () => {});
    await provide(createPhone(page));
    expect(errors).toEqual([]);
  },
});
