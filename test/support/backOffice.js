import {expect} from '@playwright/test';
import {TEST_MODERATOR} from '../../dev/server/testLogins.js';

export async function fillSignIn(page, {username, password} = TEST_MODERATOR) {
  await page.getByLabel('Username').fill(username);
  await page.getByLabel('Password').fill(password);
  await page.getByRole('button', {name: 'Sign in'}).click();
}

export async function signInToBackOffice(page, serverUrl) {
  await page.goto(`${serverUrl}/admin/`);
  await fillSignIn(page);
  await expect(page.getByRole('heading', {name: 'Dashboard'})).toBeVisible();
}

/** Presses a button of the back office, and confirms the dialog that it opens. */
export async function confirmAction(page, name, {reason, within = page} = {}) {
  await within.getByRole('button', {name, exact: true}).click();
  const dialog = page.getByRole('dialog');
  if (reason) await dialog.getByLabel(reason).check();
  await dialog.getByRole('button', {name, exact: true}).click();
  await expect(dialog).toBeHidden();
}

const deciding = (name, options) => async (page, serverUrl, spotId) => {
  await page.goto(`${serverUrl}/admin/spots/${spotId}`);
  await confirmAction(page, name, options);
};

export const approveInBackOffice = deciding('Approve');
export const hideInBackOffice = deciding('Hide spot', {reason: 'Parking is not free here'});
export const unhideInBackOffice = deciding('Unhide spot');
