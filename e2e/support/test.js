const { expect, test: baseTest } = require('@playwright/test');

const { AppDriver } = require('./AppDriver');

/** Adds the `app` fixture. It confirms dialogs, and fails a test that logs an error or a warning. */
const test = baseTest.extend({
  app: async ({ page }, runTest) => {
    const consoleProblems = [];
    page.on('pageerror', (error) => consoleProblems.push(error.stack));
    page.on('console', (message) => {
      if (['error', 'warning'].includes(message.type())) consoleProblems.push(message.text());
    });
    page.on('dialog', (dialog) => dialog.accept());

    const app = new AppDriver(page);
    await runTest(app);

    expect(
      consoleProblems.filter((text) => !app.allowedConsolePatterns.some((pattern) => pattern.test(text))),
    ).toEqual([]);
  },
});

module.exports = { expect, test };
