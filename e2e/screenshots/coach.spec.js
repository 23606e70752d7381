const { signInAsFree, signInAsPro } = require('../support/accounts');
const {
  addKidneyDisease,
  FAILED_REQUEST_PATTERN,
  openCoach,
  sendMessage,
  sendVisitorMessages,
} = require('../support/coach');
const { test } = require('../support/test');

const HOUR_MS = 3_600_000;

test('conversation', async ({ app, page }) => {
  await openCoach(app);
  await app.captureScreen('coach-empty');
  await signInAsFree(app);
  await app.pressButton(/Review summary$/);
  await app.captureScreen('coach-summary');
  await app.scrollBy(2000);
  await app.captureScreen('coach-summary-end');
  await app.pressButton('Share this summary');
  await app.pressButton('Progress feels slow');
  await app.getText('9 left today').waitFor();
  await app.captureScreen('coach-reply');

  await app.fillField('Message', 'I have a lot to say about this week. '.repeat(30));
  await app.captureScreen('coach-too-long');

  await page.route('**/coach', () => {});
  await sendMessage(app, 'Walking up the stairs feels easier than it did in the autumn');
  await app.captureScreen('coach-typing');
});

test('visitor limit', async ({ app }) => {
  app.allowedConsolePatterns.push(FAILED_REQUEST_PATTERN);
  await openCoach(app);
  await sendVisitorMessages(app);
  await sendMessage(app, 'What helps with nausea?');
  await app.captureScreen('coach-visitor-limit');
});

test('free limit', async ({ app }) => {
  app.allowedConsolePatterns.push(FAILED_REQUEST_PATTERN);
  await openCoach(app);
  await signInAsFree(app);
  for (let remainingCount = 9; remainingCount >= 0; remainingCount -= 1) {
    await sendMessage(app, 'Thanks');
    await app.getText(`${remainingCount} left today`).waitFor();
  }
  await sendMessage(app, 'What helps with nausea?');
  await app.pressButton('Close');
  await app.captureScreen('coach-free-limit');
});

test('failures and urgent messages', async ({ app, page, context }) => {
  app.allowedConsolePatterns.push(FAILED_REQUEST_PATTERN);
  await openCoach(app);
  await page.route('**/coach', (route) => route.fulfill({ status: 503 }), { times: 1 });
  await sendMessage(app, 'What helps with nausea?');
  await app.captureScreen('coach-error');
  await context.setOffline(true);
  await app.pressButton('Send');
  await app.captureScreen('coach-offline');
  await sendMessage(app, 'I have chest pain');
  await app.captureScreen('coach-urgent');
  await sendMessage(app, 'I want to end my life');
  await app.captureScreen('coach-crisis');
});

test('weekly review with a health flag, and the Pro limit', async ({ app, page }) => {
  app.allowedConsolePatterns.push(FAILED_REQUEST_PATTERN);
  await openCoach(app);
  await signInAsPro(app);
  await addKidneyDisease(app);
  await app.captureScreen('coach-empty-pro');
  await app.pressButton(/Review summary$/);
  await app.pressRadio('4 weeks');
  await app.captureScreen('coach-summary-health-flag');
  await app.pressButton('Share this summary');
  await app.pressButton('Review my week');
  await app.getText('99 left today').waitFor();
  await app.captureScreen('coach-weekly-review');

  const resetsAt = new Date(Date.now() + HOUR_MS).toISOString();
  const error = { code: 'pro_limit_reached', message: 'The limit is reached', resetsAt };
  await page.route('**/coach', (route) => route.fulfill({ status: 429, json: { error } }));
  await sendMessage(app, 'I walked most days');
  await app.getText('0 left today').waitFor();
  await app.captureScreen('coach-pro-limit');
});

test('privacy', async ({ app }) => {
  await app.open({ demo: {} });
  await app.pressButton('Settings');
  await app.pressButton(/^Privacy/);
  await app.captureScreen('privacy');
  await app.scrollBy(3000);
  await app.captureScreen('privacy-end');
});
