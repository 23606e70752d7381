const { createCredentials, signInAsFree, submitCredentials } = require('../support/accounts');
const { readSignInCode } = require('../support/inbox');
const { expect, test } = require('../support/test');

async function signOut(app) {
  await app.pressButton('Settings');
  await app.pressButton('Sign out');
  await app.pressButton('Sign out now');
}

async function expectSignedInAfterRestart(app, email) {
  await expect(app.getControl('heading', 'Today')).toBeVisible();
  await app.restart();
  await app.pressButton('Settings');
  await expect(app.getText(email)).toBeVisible();
}

test.beforeEach(({ app }) => app.open({ now: null, demo: {} }));

test('registers an account', async ({ app }) => {
  const credentials = createCredentials();
  await app.pressButton('Settings');

  await app.pressButton('Create account');
  await submitCredentials(app, credentials);
  await app.pressButton('Not now');

  await expectSignedInAfterRestart(app, credentials.email);
});

test('signs out, then signs in with the password', async ({ app }) => {
  const credentials = await signInAsFree(app);

  await signOut(app);
  await app.pressButton('Sign in');
  await submitCredentials(app, credentials);

  await expectSignedInAfterRestart(app, credentials.email);
});

test('signs in with an emailed code', async ({ app }) => {
  const { email } = await signInAsFree(app);
  await signOut(app);

  await app.pressButton('Sign in');
  await app.fillField('Email', email);
  await app.pressButton('Email me a link instead');
  await app.pressButton('Send email');
  await app.getControl('heading', 'Enter the code').waitFor();
  await app.fillField('Code', await readSignInCode(email));
  await app.pressButton('Continue');
  await app.fillField('New password', 'another-steady-pace');
  await app.pressButton('Save password');

  await expectSignedInAfterRestart(app, email);
});

test('buys Pro, which the server then reports', async ({ app, page }) => {
  await signInAsFree(app);
  await app.pressButton('Settings');

  await app.pressButton('Evenpace Pro');
  await app.pressButton('Buy Pro');
  await app.pressButton('Continue');

  const [response] = await Promise.all([page.waitForResponse('**/account'), app.restart()]);
  expect((await response.json()).entitlement).toMatchObject({ pro: true, source: 'development' });
});

test('deletes the account, so that its password no longer signs in', async ({ app }) => {
  app.allowedConsolePatterns.push(/status of 403/);
  const credentials = await signInAsFree(app);
  await app.pressButton('Settings');

  await app.pressButton('Delete account');
  await app.pressRadio('Remove my logs');
  await app.pressButton('Delete my account');
  await app.getControl('button', 'Get started').waitFor();
  await app.pressButton('Sign in');
  await submitCredentials(app, credentials);

  await expect(app.getText('That password doesn’t match this email.')).toBeVisible();
});
