/** Every argument comes from the server, never from a request, so the HTML needs no escaping. */
export function composeSignInEmail({ linkUrl, code, lifetimeMinutes }) {
  const footer =
    `You can use the code or the link once, within ${lifetimeMinutes} minutes. ` +
    'If you did not ask to sign in, you can ignore this email.';
  return {
    subject: 'Your Evenpace sign-in code',
    text: [`Your Evenpace code is ${code}`, `Or open this link on your phone:\n${linkUrl}`, footer].join(
      '\n\n',
    ),
    html: `<!doctype html>
<html lang="en-GB">
  <body style="margin:0;padding:32px 24px;font:16px/1.5 system-ui,sans-serif;color:#15181D;background:#FFF">
    <div style="max-width:420px;margin:0 auto">
      <h1 style="margin:0 0 24px;font-size:24px">Sign in to Evenpace</h1>
      <p style="margin:0">Your code is</p>
      <p style="margin:0 0 24px;font-size:34px;font-weight:700;letter-spacing:4px">${code}</p>
      <p style="margin:0 0 12px">Or, on your phone:</p>
      <a href="${linkUrl}" style="display:inline-block;padding:14px 28px;border-radius:14px;font-weight:600;
        color:#0B0D10;background:#4ADEB0;text-decoration:none">Sign in</a>
      <p style="margin:32px 0 0;font-size:14px;color:#565E6B">${footer}</p>
    </div>
  </body>
</html>`,
  };
}
