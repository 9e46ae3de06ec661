const SHIPPED_AS_MODULES = [
  '(jest-)?react-native',
  '@react-native',
  '@?expo',
  '@react-navigation',
  '@openspacelabs',
  'standard-navigation',
];

module.exports = {
  preset: 'jest-expo',
  testMatch: ['<rootDir>/__tests__/**/*.test.js'],
  setupFiles: ['<rootDir>/__tests__/setup.js'],
  transformIgnorePatterns: [`/node_modules/(?!${SHIPPED_AS_MODULES.join('|')})`],
  testTimeout: 60_000,
};
