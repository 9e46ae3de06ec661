import AxeBuilder from '@axe-core/playwright';
import {quotaMonth} from '@kerbsight/rules';
import {expect} from '@playwright/test';

export const thisMonth = () => quotaMonth(new Date());

/** The `storage` of a phone that has spent `used` of this month's free uses. */
export function spentUses(used) {
  const ledger = {month: thisMonth(), used, deviceId: 'test-phone', userId: null};
  return {quota: {version: 1, state: {deviceId: 'test-phone', ledgers: {[ledger.month]: ledger}}}};
}

/** Presses, one after another, the buttons and rows whose names contain each of `names`. */
export async function press(page, ...names) {
  for (const name of names) await page.getByRole('button', {name}).click();
}

export async function returnToFront(phone) {
  await phone.set('device', {active: false});
  await phone.set('device', {active: true});
}

async function seriousFindings(page) {
  const {violations} = await new AxeBuilder({page}).analyze();
  const serious = violations.filter(({impact}) => ['serious', 'critical'].includes(impact));
  return serious.map(({id, nodes}) => `${id}: ${nodes[0].html}`);
}

// Polled, because a notice that is still fading in has not reached its contrast yet.
export const expectAccessible = page => expect.poll(() => seriousFindings(page)).toEqual([]);
