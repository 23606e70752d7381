const { createCredentials, signInAsFree, signInAsPro, submitCredentials } = require('../support/accounts');
const { readSignInCode } = require('../support/inbox');
const { test } = require('../support/test');

/** In a browser, expo-linking reports the page's URL whenever the window receives a message. */
function openSignInLink(page) {
  return page.evaluate(() => {
    globalThis.history.replaceState(null, '', '/auth/verify?token=expired');
    globalThis.postMessage('url');
  });
}

test.beforeEach(async ({ app }) => {
  app.allowedConsolePatterns.push(/Failed to load resource/);
  await app.open({ demo: {} });
  await app.pressButton('Settings');
});

test('sign-in', async ({ app, page, context }) => {
  const credentials = createCredentials();
  await app.pressButton('Sign in');
  await app.captureScreen('account-sign-in');
  await submitCredentials(app, credentials);
  await app.getText('That password doesn’t match this email.').waitFor();
  await app.captureScreen('account-sign-in-refused');

  await app.pressButton('Forgot password?');
  await context.route('**/auth/email-link', (route) => route.abort(), { times: 1 });
  await app.pressButton('Send email');
  await app.captureScreen('account-email-offline');
  await app.pressButton('Send email');
  await app.getControl('heading', 'Enter the code').waitFor();
  await app.captureScreen('account-code');
  await app.fillField('Code', await readSignInCode(credentials.email));
  await app.pressButton('Continue');
  await app.getControl('heading', 'Set a password').waitFor();
  await app.captureScreen('account-password-offer');
  await app.pressButton('Dismiss message');
  await app.pressButton('Not now');

  await openSignInLink(page);
  await app.captureScreen('account-link-signed-in');
  await context.route('**/auth/verify', async (route) => {
    await app.captureScreen('account-link-loading');
    await route.continue();
  });
  await app.pressButton('Use this link');
  await app.getControl('button', 'Get a new link').waitFor();
  await app.captureScreen('account-link-expired');
});

test('account creation and device lock', async ({ app, page }) => {
  await app.getControl('button', 'Manage subscription').scrollIntoViewIfNeeded();
  await app.captureScreen('account-settings-visitor');
  await app.pressButton('Create account');
  await app.captureScreen('account-create');
  await submitCredentials(app, { email: 'name', password: 'short' });
  await app.captureScreen('account-create-errors');
  await submitCredentials(app, createCredentials());
  await app.getControl('heading', 'Device lock').waitFor();
  await app.captureScreen('lock-offer');
  await app.pressButton('Turn on device lock');
  await app.getControl('heading', 'Today').waitFor();

  await page.addInitScript(() => {
    globalThis.confirm = () => false;
  });
  await app.restart();
  await app.getControl('button', 'Unlock').waitFor();
  await app.captureScreen('lock-locked');
});

test('account settings', async ({ app, page, context }) => {
  await signInAsPro(app);
  await app.getControl('button', 'Delete account').scrollIntoViewIfNeeded();
  await app.captureScreen('account-settings-pro');
  await app.pressButton('Change password');
  await app.captureScreen('account-password-change');
  await app.pressButton('Close');
  await app.pressButton('Sign out');
  await app.captureScreen('account-sign-out');
  await app.pressButton('Dismiss');
  await app.pressButton('Delete account');
  await app.captureScreen('account-delete');
  await context.route('**/account', (route) => route.abort(), { times: 1 });
  await app.pressButton('Delete my account');
  await app.captureScreen('account-delete-offline');

  await page.evaluate(() => globalThis.evenpaceDev.services.secureStorage.removeItem('evenpace.session'));
  await app.restart();
  await app.getControl('heading', 'Sign in').waitFor();
  await app.captureScreen('account-session-expired');
});

test('paywall', async ({ app, page }) => {
  await signInAsFree(app);
  await app.pressButton('Evenpace Pro');
  await app.captureScreen('paywall');
  for (const code of ['cancelled', 'failed', 'pending']) {
    await page.evaluate(
      (failureCode) => globalThis.evenpaceDev.services.subscriptions.failNextPurchase(failureCode),
      code,
    );
    await app.pressButton('Buy Pro');
    await app.captureScreen(`paywall-${code}`);
  }
  await app.pressButton('Restore purchases');
  await app.getText('This account has nothing to restore.').waitFor();
  await app.captureScreen('paywall-nothing-to-restore');
  await app.pressButton('Buy Pro');
  await app.getControl('button', 'Continue').waitFor();
  await app.captureScreen('paywall-purchased');
});

test('paywall without offerings', async ({ app, page }) => {
  await page.evaluate(() => {
    globalThis.evenpaceDev.services.subscriptions.getOfferings = () => {
      globalThis.offeringsRequest = Promise.withResolvers();
      return globalThis.offeringsRequest.promise;
    };
  });
  await app.pressButton('Evenpace Pro');
  await app.captureScreen('paywall-loading');
  await page.evaluate(() => globalThis.offeringsRequest.reject(new Error('Store is unreachable')));
  await app.captureScreen('paywall-load-failed');
  await app.pressButton('Try again');
  await page.evaluate(() => globalThis.offeringsRequest.resolve([]));
  await app.captureScreen('paywall-unavailable');
});
