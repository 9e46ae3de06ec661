import {ApiError} from '@kerbsight/server/errors.js';
import {appleTestToken, wechatTestCode} from './testLogins.js';

function nameIn(token, prefix) {
  const name = token.startsWith(prefix) ? token.slice(prefix.length, prefix.length + 100) : '';
  if (!name) throw new ApiError('signInRejected');
  if (name === 'unreachable') throw new ApiError('providerUnavailable');
  return name;
}

const LEGACY_REFUSALS = new Map([
  ['free', 'legacyNotEligible'],
  ['sandbox', 'legacyNotEligible'],
  ['unreachable', 'providerUnavailable'],
]);

/** Stand-ins for Apple, WeChat and the App Store that accept the tokens of testLogins.js. */
export const fakeProviders = {
  apple: {
    clientId: 'dev.kerbsight.signin',
    redirectUri: 'https://kerbsight.invalid/auth/apple/callback',
    verify: async ({identityToken}) => ({subject: nameIn(identityToken, appleTestToken(''))}),
    revoke: async () => {},
  },
  wechat: {
    async verify(code) {
      const name = nameIn(code, wechatTestCode(''));
      return {subject: name, displayName: name};
    },
  },
  legacy: {
    async verify(signed) {
      const [, kind, purchaseKey] = /^dev-legacy:(\w+):(.*)$/.exec(signed) ?? [];
      if (kind !== 'paid') throw new ApiError(LEGACY_REFUSALS.get(kind) ?? 'legacyInvalid');
      return {purchaseKey, purchasedAt: new Date('2024-05-18T09:30:00Z')};
    },
  },
};
