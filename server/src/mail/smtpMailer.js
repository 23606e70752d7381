import { createTransport } from 'nodemailer';

/**
 * @typedef {object} Mailer
 * @property {(email: { to: string, subject: string, text: string, html: string }) => Promise<void>} sendEmail
 */

// nodemailer's defaults are minutes long, and the app abandons a request after 15 seconds.
const SMTP_TIMEOUT_MS = 5000;

/** @returns {Mailer} */
export function createSmtpMailer({ smtpUrl, from }) {
  const transport = createTransport({
    url: smtpUrl,
    dnsTimeout: SMTP_TIMEOUT_MS,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });

  async function sendEmail(email) {
    await transport.sendMail({ from, ...email });
  }

  return { sendEmail };
}
