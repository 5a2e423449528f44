import { defineConfig } from '@playwright/test';

import { findChromium, PREVIEW_PORT, previewUrl } from './test/e2e/support/environment';

export default defineConfig({
  timeout: 240_000,
  expect: { timeout: 20_000 },
  forbidOnly: Boolean(process.env.CI),
  workers: '75%',
  reporter: 'list',
  use: {
    baseURL: previewUrl,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'UTC',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium(), args: ['--disable-quic'] },
  },
  // PREVIEW_URL points the tests at a preview that is already running, which skips the export.
  webServer: process.env.PREVIEW_URL
    ? undefined
    : { command: 'tsx test/e2e/support/servePreview.ts', port: PREVIEW_PORT, timeout: 900_000 },
  projects: [
    { name: 'e2e', testDir: 'test/e2e', testMatch: '*.spec.ts', testIgnore: 'acceptance/**' },
    { name: 'acceptance', testDir: 'test/e2e/acceptance' },
    { name: 'accessibility', testDir: 'test/screenshots' },
    { name: 'screenshots', testDir: 'test/screenshots', timeout: 900_000 },
  ],
});
