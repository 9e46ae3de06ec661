import js from '@eslint/js';
import reactNative from '@react-native/eslint-config/flat';
import globals from 'globals';

const forbid = (group, message) => ({
  'no-restricted-imports': ['error', {patterns: [{group, message}]}],
});

export default [
  {
    ignores: [
      '**/dist/',
      '**/.cache/',
      '**/.expo/',
      'dev/.data/',
      'test-results/',
      'Application/Mobile/{android,ios}/',
    ],
  },
  js.configs.recommended,
  ...reactNative,
  {
    files: ['**/*.{js,jsx,cjs,mjs}'],
    languageOptions: {globals: {...globals.browser, ...globals.node}},
    rules: {
      'ft-flow/define-flow-type': 'off',
      'ft-flow/use-flow-type': 'off',
      'no-bitwise': 'off',
      'no-unused-vars': ['error', {argsIgnorePattern: '^_', ignoreRestSiblings: true}],
      curly: ['error', 'multi-line'],
      'react/react-in-jsx-scope': 'off',
    },
  },
  {
    files: ['Application/**/*.{js,jsx}'],
    ignores: ['**/test/**', '**/__tests__/**'],
    rules: forbid(
      ['**/dev/**', '**/test/**', '@kerbsight/dev'],
      'Shipped code never imports from dev/ or tests.',
    ),
  },
  {
    // These render DOM elements, where React Native's style rule does not apply.
    files: ['Application/Web/**', 'dev/**'],
    rules: {'react-native/no-inline-styles': 'off'},
  },
];
