import { once } from 'node:events';

import { simpleParser as parseEmailSource } from 'mailparser';
import { SMTPServer } from 'smtp-server';

/** Listens on loopback until `testContext` ends. `inbox` receives each email as parsed by mailparser. */
export async function startSmtpServer(testContext, serverOptions = {}) {
  const inbox = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    async onData(stream, _session, acceptEmail) {
      inbox.push(await parseEmailSource(stream));
      acceptEmail();
    },
    ...serverOptions,
  });
  // A client that refuses the certificate closes the connection during the handshake.
  smtpServer.on('error', (error) => testContext.diagnostic(`SMTP server: ${error.message}`));
  await once(smtpServer.listen(0, '127.0.0.1'), 'listening');
  // Not `listenOnLoopback`: destroying a socket during its TLS handshake crashes Node 20.
  testContext.after(() => new Promise((resolve) => smtpServer.close(resolve)));

  const protocol = serverOptions.secure ? 'smtps' : 'smtp';
  return { url: `${protocol}://127.0.0.1:${smtpServer.server.address().port}`, inbox };
}
