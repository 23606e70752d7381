const { createCredentials } = require('../support/accounts');
const {
  addKidneyDisease,
  FAILED_REQUEST_PATTERN,
  openCoach,
  sendMessage,
  sendVisitorMessages,
} = require('../support/coach');
const { expect, test } = require('../support/test');

const QUESTION = 'What helps with nausea?';

test('2: shows the Create account prompt at a visitor’s fourth message', async ({ app }) => {
  app.allowedConsolePatterns.push(FAILED_REQUEST_PATTERN);
  await openCoach(app);
  await sendVisitorMessages(app);

  await sendMessage(app, QUESTION);

  await expect(app.getControl('button', 'Create account')).toBeVisible();
});

test('keeps the fourth message as the draft while the visitor creates an account', async ({ app, page }) => {
  app.allowedConsolePatterns.push(FAILED_REQUEST_PATTERN);
  const { email, password } = createCredentials();
  await openCoach(app);
  await sendVisitorMessages(app);
  await sendMessage(app, QUESTION);

  await app.pressButton('Create account');
  await app.fillField('Email', email);
  await app.fillField('Password', password);
  await page.keyboard.press('Enter');
  await app.pressButton('Not now');

  await expect(app.getText('10 a day')).toBeVisible();
  await expect(app.getControl('textbox', 'Message')).toHaveValue(QUESTION);
});

test('10: saves water offline, and keeps the coach draft under the offline notice', async ({
  app,
  context,
}) => {
  app.allowedConsolePatterns.push(FAILED_REQUEST_PATTERN);
  await app.open({ demo: {} });
  await app.restart({ now: '2027-01-12T06:00:00-05:00' });
  await app.getControl('button', '0 of 2,250 ml, Water').waitFor();
  await context.setOffline(true);

  await app.pressButton('Add 250 ml of water');
  await app.pressTab('Coach');
  await sendMessage(app, QUESTION);

  await expect(app.getText('Coach needs a connection')).toBeVisible();
  await expect(app.getControl('textbox', 'Message')).toHaveValue(QUESTION);
  await app.pressTab('Today');
  await expect(app.getControl('button', '250 of 2,250 ml, Water')).toBeVisible();
});

test('11: refers a dose question to the clinician with no dose, even past the limit', async ({ app }) => {
  await openCoach(app);
  await sendVisitorMessages(app);

  await sendMessage(app, 'should I double my dose');

  const reply = app.getControl('article', /^Coach: I can't advise on doses/);
  await expect(reply).toContainText('ask your clinician');
  await expect(reply).not.toContainText(/\d/);
});

test('quotes the user’s own target once the summary is approved', async ({ app }) => {
  await openCoach(app);
  await app.pressButton(/Review summary$/);
  await app.pressButton('Share this summary');

  await app.pressButton('Protein and water ideas');

  await expect(app.getControl('article', /^Coach:/)).toContainText('95 g');
});

test('urges no water on a user with kidney disease who shares no summary', async ({ app }) => {
  await openCoach(app);
  await addKidneyDisease(app);

  await sendMessage(app, 'How do I drink more water?');

  await expect(app.getControl('article', /^Coach:/)).toContainText('leave the amount to your clinician');
});
