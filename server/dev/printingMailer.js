/** @type {import('../src/mail/smtpMailer.js').Mailer} */
export const printingMailer = {
  async sendEmail({ to, text }) {
    console.log(`\nEmail to ${to}\n\n${text}\n`);
  },
};
