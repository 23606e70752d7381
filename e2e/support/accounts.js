const { randomBytes } = require('node:crypto');

const dayjs = require('dayjs');

/** The database outlives a run, so every address is new. */
function createCredentials() {
  return { email: `user-${randomBytes(4).toString('hex')}@evenpace.test`, password: 'steady-pace-test' };
}

async function signInAsNewUser(app, proExpiresAt) {
  const credentials = createCredentials();
  await app.page.evaluate((user) => globalThis.evenpaceDev.services.signInAsNewUser(user), {
    ...credentials,
    proExpiresAt,
  });
  return credentials;
}

/** Signs in to a new account on the real server, and stays on the current screen. Call it after `app.open`. */
function signInAsFree(app) {
  return signInAsNewUser(app);
}

/** Like signInAsFree. The expiry follows the server's clock, because the browser's may be fixed. */
function signInAsPro(app) {
  return signInAsNewUser(app, dayjs().add(1, 'year').toISOString());
}

/** Fills the open Sign in or Create account form, and submits it with the return key. */
async function submitCredentials(app, { email, password }) {
  await app.fillField('Email', email);
  await app.fillField('Password', password);
  await app.page.keyboard.press('Enter');
}

module.exports = { createCredentials, signInAsFree, signInAsPro, submitCredentials };
