import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { createSmtpMailer } from '../../src/mail/smtpMailer.js';
import { startSmtpServer } from '../support/startSmtpServer.js';

// The certificate that smtp-server ships with is self-signed.
const ANY_CERTIFICATE = 'tls.rejectUnauthorized=false';

function sendEmail(smtpUrl) {
  const mailer = createSmtpMailer({ smtpUrl, from: 'hello@evenpace.test' });
  return mailer.sendEmail({ to: 'user@example.test', subject: 'Subject', text: 'Text' });
}

describe('createSmtpMailer', () => {
  for (const [tlsMode, serverOptions] of [
    ['implicit TLS', { secure: true }],
    ['STARTTLS', { disabledCommands: ['AUTH'] }],
  ]) {
    it(`sends over ${tlsMode}`, async (testContext) => {
      const { url, inbox } = await startSmtpServer(testContext, serverOptions);

      await sendEmail(`${url}?requireTLS=true&${ANY_CERTIFICATE}`);

      assert.equal(inbox.length, 1);
    });

    it(`refuses an invalid certificate over ${tlsMode}`, async (testContext) => {
      const { url } = await startSmtpServer(testContext, serverOptions);

      await assert.rejects(sendEmail(`${url}?requireTLS=true`), /certificate/);
    });
  }

  it('refuses a server without TLS when the URL sets requireTLS', async (testContext) => {
    const { url } = await startSmtpServer(testContext);

    await assert.rejects(sendEmail(`${url}?requireTLS=true`), { code: 'ETLS' });
  });
});
