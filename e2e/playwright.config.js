const { defineConfig } = require('@playwright/test');
const { findChromium } = require('../dev/find-chromium');
const { RESULTS_DIRECTORY } = require('./support/paths');

const PHONE_VIEWPORT = { width: 390, height: 844 };
const SCREENSHOT_VIEWPORTS = [PHONE_VIEWPORT, { width: 320, height: 568 }];

module.exports = defineConfig({
  globalSetup: './support/global-setup.js',
  outputDir: RESULTS_DIRECTORY,
  forbidOnly: true,
  reporter: 'list',
  timeout: 90000,
  expect: { timeout: 20000 },
  workers: 2,
  use: {
    hasTouch: true,
    isMobile: true,
    locale: 'en-IN',
    timezoneId: 'Asia/Kolkata',
    actionTimeout: 20000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'e2e', testDir: './specs', use: { viewport: PHONE_VIEWPORT } },
    ...SCREENSHOT_VIEWPORTS.map((viewport) => ({
      name: `screens-${viewport.width}`,
      testDir: './screens',
      use: { viewport, deviceScaleFactor: 2 },
    })),
  ],
});
