import {createAppleProvider} from './apple.js';
import {createLegacyProvider} from './legacy.js';
import {createWeChatProvider} from './wechat.js';

/** The real providers that have settings. No setting changes where they are reached. */
export const createProviders = settings => ({
  apple:
    settings.APPLE_CLIENT_ID &&
    createAppleProvider({
      clientId: settings.APPLE_CLIENT_ID,
      teamId: settings.APPLE_TEAM_ID,
      keyId: settings.APPLE_KEY_ID,
      privateKey: settings.APPLE_PRIVATE_KEY_FILE,
      redirectUri: settings.APPLE_REDIRECT_URI,
    }),
  wechat:
    settings.WECHAT_APP_ID &&
    createWeChatProvider({appId: settings.WECHAT_APP_ID, appSecret: settings.WECHAT_APP_SECRET}),
  legacy:
    settings.LEGACY_BUNDLE_ID &&
    createLegacyProvider({
      rootCertificate: settings.LEGACY_ROOT_CERTIFICATE_FILE,
      bundleId: settings.LEGACY_BUNDLE_ID,
      appAppleId: settings.LEGACY_APP_APPLE_ID,
      lastPaidBuild: settings.LEGACY_LAST_PAID_BUILD,
    }),
});
