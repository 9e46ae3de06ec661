/** @jest-environment node */
import withBilling from '../../modules/billing/app.plugin';
import withWeChat from '../../modules/wechat/app.plugin';
import {PRODUCTS} from './fakeRelay';

const WECHAT = {appId: 'wx123', universalLink: 'https://app.test/wechat/'};

const applyMod = async (config, name, modResults) =>
  (await config.mods.ios[name]({...config, modRequest: {}, modResults})).modResults;

test('billing hands its product ids to the app, and refuses a missing or shared one', () => {
  expect(withBilling({}, {products: PRODUCTS})).toMatchObject({
    extra: {billing: {products: PRODUCTS}},
    android: {permissions: ['com.android.vending.BILLING']},
  });
  expect(() => withBilling({})).toThrow('product id');
  expect(() => withBilling({}, {products: {...PRODUCTS, year: PRODUCTS.month}})).toThrow(
    'product id',
  );
});

test('WeChat adds its schemes and domain beside the others, once', async () => {
  const config = withWeChat({}, WECHAT);
  const own = {CFBundleURLSchemes: ['kerbsight']};
  const before = {LSApplicationQueriesSchemes: ['iosamap'], CFBundleURLTypes: [own]};
  expect(await applyMod(config, 'infoPlist', await applyMod(config, 'infoPlist', before))).toEqual({
    LSApplicationQueriesSchemes: ['iosamap', 'weixin', 'weixinULAPI', 'weixinURLParamsAPI'],
    CFBundleURLTypes: [own, {CFBundleURLName: 'weixin', CFBundleURLSchemes: ['wx123']}],
  });
  expect(await applyMod(config, 'entitlements', {})).toEqual({
    'com.apple.developer.associated-domains': ['applinks:app.test'],
  });
  expect(config.extra.wechat).toEqual(WECHAT);
});

test('WeChat takes both of its settings or neither', () => {
  expect(withWeChat({}, {})).toEqual({});
  expect(() => withWeChat({}, {appId: 'wx123'})).toThrow('universal link');
});
