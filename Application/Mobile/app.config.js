const GROUND = '#010914';
const ID = 'app.kerbsight';
const {ios: texts} = require('./locales/en/system.json');
const {version} = require('./package.json');

// The stores want a higher number with each upload. Expo's default, 1, would also count as a build
// that was once sold, and so give every new iPhone VIP for life.
const [major, minor, patch] = version.split('.').map(Number);
const build = Number(process.env.BUILD_NUMBER || major * 10_000 + minor * 100 + patch);

module.exports = {
  name: 'Kerbsight',
  slug: 'kerbsight',
  scheme: 'kerbsight',
  version,
  platforms: ['ios', 'android'],
  orientation: 'default',
  userInterfaceStyle: 'dark',
  backgroundColor: GROUND,
  icon: './assets/icon.png',
  locales: {en: './locales/en/system.json', 'zh-Hans': './locales/zh/system.json'},
  ios: {
    bundleIdentifier: ID,
    buildNumber: String(build),
    appleTeamId: process.env.APPLE_TEAM_ID,
    deploymentTarget: '17.0',
    config: {usesNonExemptEncryption: false},
    infoPlist: {
      ...texts,
      CFBundleAllowMixedLocalizations: true,
    },
  },
  android: {
    package: ID,
    versionCode: build,
    // Drives show where people live and work, so they stay out of cloud backups.
    allowBackup: false,
    adaptiveIcon: {foregroundImage: './assets/adaptive-icon.png', backgroundColor: '#0A1424'},
    permissions: [
      'android.permission.ACCESS_COARSE_LOCATION',
      'android.permission.ACCESS_FINE_LOCATION',
    ],
    // Libraries declare these for features that the app does not use.
    blockedPermissions: [
      'ACCESS_WIFI_STATE',
      'ACTIVITY_RECOGNITION',
      'MODIFY_AUDIO_SETTINGS',
      'READ_MEDIA_VISUAL_USER_SELECTED',
      'SYSTEM_ALERT_WINDOW',
      'USE_BIOMETRIC',
      'USE_FINGERPRINT',
      'VIBRATE',
      'WRITE_SETTINGS',
    ].map(name => `android.permission.${name}`),
  },
  plugins: [
    // An app built with Xcode 27 stops at launch unless it uses scenes.
    ['expo-build-properties', {ios: {enableSceneSupport: true}, android: {minSdkVersion: 29}}],
    [
      'expo-splash-screen',
      {image: './assets/splash.png', imageWidth: 180, backgroundColor: GROUND},
    ],
    ['expo-camera', {barcodeScannerEnabled: false}],
    ['expo-audio', {enableBackgroundPlayback: false}],
    ['expo-media-library', {granularPermissions: []}],
    ['expo-localization', {supportedLocales: ['en', 'zh-Hans']}],
    ['expo-screen-orientation', {initialOrientation: 'PORTRAIT_UP'}],
    ['react-native-permissions', {iosPermissions: ['Camera', 'Microphone', 'LocationWhenInUse']}],
    'expo-font',
    'expo-image',
    'expo-image-picker',
    'expo-sensors',
    'expo-video',
    'expo-web-browser',
    [
      './modules/billing/app.plugin',
      {products: {month: `${ID}.vip.month`, quarter: `${ID}.vip.quarter`, year: `${ID}.vip.year`}},
    ],
    [
      './modules/wechat/app.plugin',
      {appId: process.env.WECHAT_APP_ID, universalLink: process.env.WECHAT_UNIVERSAL_LINK},
    ],
    './plugins/withMapApps',
    './plugins/withPages',
    './plugins/withRecorder',
    './plugins/withSharing',
  ],
};
