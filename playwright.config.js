import {defineConfig} from '@playwright/test';
import {availableParallelism} from 'node:os';
import {launchOptions} from './test/support/chromium.js';

export default defineConfig({
  testDir: 'test/e2e',
  outputDir: process.env.E2E_OUTPUT ?? 'test-results',
  globalSetup: './test/support/servePreview.js',
  // One test keeps two cores busy with models and codecs.
  workers: Math.max(1, Math.floor(availableParallelism() / 2)),
  timeout: 240_000,
  expect: {timeout: 30_000},
  forbidOnly: true,
  // CI tries a failed test once more, and lists it as flaky if it then passes.
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  use: {
    launchOptions,
    viewport: {width: 390, height: 780},
    locale: 'en-US',
    permissions: ['clipboard-read', 'clipboard-write'],
    actionTimeout: 60_000,
    screenshot: 'only-on-failure',
  },
});
