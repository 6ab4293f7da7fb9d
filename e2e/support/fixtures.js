const { test: baseTest, expect } = require('@playwright/test');
const { startBackend } = require('./backend');
const { createSeededTemplate, dropDatabase } = require('./databases');

const IGNORED_CONSOLE_MESSAGES = [
  // Chromium logs every failed request, including those that a test provokes.
  /^Failed to load resource/,
  // React Navigation and @gluestack-ui/toast use these in the browser.
  /props\.pointerEvents is deprecated/,
  /`useNativeDriver` is not supported/,
];

/** Each test has its own `backend`, and fails if the app logs an error or a warning. */
const test = baseTest.extend({
  templateName: [
    // Playwright reads a fixture's dependencies from its destructured first parameter.
    // eslint-disable-next-line no-empty-pattern
    async ({}, provide) => {
      const templateName = await createSeededTemplate();
      await provide(templateName);
      await dropDatabase(templateName);
    },
    { scope: 'worker' },
  ],

  async backend({ templateName }, provide) {
    const backend = await startBackend(templateName);
    await provide(backend);
    await backend.stop();
  },

  baseURL: ({ backend }, provide) => provide(backend.url),

  // Matches the message of an error that a test provokes.
  expectedConsolePattern: [null, { option: true }],

  async page({ page, expectedConsolePattern }, provide) {
    // A development build connects to Metro, which is not running.
    await page.routeWebSocket(/\/(hot|message)$/, () => {});
    const messages = [];
    page.on('pageerror', (error) => messages.push(error.stack));
    page.on('console', (message) => {
      if (['error', 'warning'].includes(message.type())) messages.push(message.text());
    });
    await provide(page);
    const isIgnored = (message) =>
      [...IGNORED_CONSOLE_MESSAGES, expectedConsolePattern].some((pattern) =>
        pattern?.test(message),
      );
    expect(messages.filter((message) => !isIgnored(message))).toEqual([]);
  },
});

module.exports = { test, expect };
