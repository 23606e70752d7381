import { simpleParser as parseEmailSource } from 'mailparser';
import { SMTPServer } from 'smtp-server';

import { listenOnLoopback } from './listenOnLoopback.js';

/** `inbox` receives each email as parsed by mailparser. */
export async function startSmtpServer(testContext) {
  const inbox = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    async onData(stream, _session, acceptEmail) {
      inbox.push(await parseEmailSource(stream));
      acceptEmail();
    },
  });
  const host = await listenOnLoopback(testContext, smtpServer.server);
  return { url: `smtp://${host}`, inbox };
}
