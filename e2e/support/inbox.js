const { readFile } = require('node:fs/promises');

const { API_LOG_PATH } = require('./servers');

/** Returns the code in the latest email that the API server printed for `email`. */
async function readSignInCode(email) {
  const [, ...emailTexts] = (await readFile(API_LOG_PATH, 'utf8')).split(`Email to ${email}\n`);
  if (emailTexts.length === 0) throw new Error(`${API_LOG_PATH} has no email to ${email}`);
  return emailTexts.at(-1).match(/code is (\d+)/)[1];
}

module.exports = { readSignInCode };
