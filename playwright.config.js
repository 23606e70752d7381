const { defineConfig } = require('@playwright/test');

const { findChromium } = require('./e2e/support/chromium');
const { PREVIEW_URL, WEB_SERVERS } = require('./e2e/support/servers');

const PHONE_VIEWPORT = { width: 390, height: 844 };
const SMALL_PHONE_VIEWPORT = { width: 320, height: 568 };

module.exports = defineConfig({
  outputDir: 'build/test-results',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    baseURL: PREVIEW_URL,
    viewport: PHONE_VIEWPORT,
    locale: 'en-US',
    timezoneId: 'America/New_York',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'benchmark', testDir: 'benchmarks', timeout: 900_000 },
    { name: 'flows', testDir: 'e2e/flows' },
    { name: 'screenshots-390', testDir: 'e2e/screenshots' },
    { name: 'screenshots-320', testDir: 'e2e/screenshots', use: { viewport: SMALL_PHONE_VIEWPORT } },
  ],
  webServer: WEB_SERVERS,
});
