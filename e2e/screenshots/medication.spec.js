const { test } = require('../support/test');

test('weekly injection', async ({ app }) => {
  await app.open({ demo: {} });
  await app.pressButton('Taken');
  await app.pressButton('Add injection site');
  await app.pressRadio(/^Stomach, lower right/);
  await app.captureScreen('medication-site');
  await app.pressButton('Save dose');
  await app.pressButton('Dismiss message');

  await app.pressButton(/Open medication$/);
  await app.captureScreen('medication-overview');
  await app.pressButton('See all doses');
  await app.captureScreen('medication-history');
  await app.pressButton('Back');
  await app.pressButton('Edit');
  await app.captureScreen('medication-edit');
  await app.pressRadio('Thursday');
  await app.pressButton('Save medication');
  await app.captureScreen('medication-new-day');
  await app.pressButton('Close');
  await app.pressButton('Pause schedule');
  await app.captureScreen('medication-paused');
  await app.pressButton('Resume');
  await app.captureScreen('medication-resume');
  await app.pressButton('Close');
  await app.pressButton('Back');
  await app.captureScreen('today-paused');
});

test('missed dose', async ({ app }) => {
  await app.open({ demo: {} });
  await app.restart({ now: '2027-01-15T09:00:00-05:00' });
  await app.getText('Missed dose: Mon, Jan 11').waitFor();
  await app.captureScreen('medication-missed');
  await app.pressButton('Taken');
  await app.captureScreen('medication-which-dose');
  await app.pressButton('Close');
  await app.pressButton('Skip');
  await app.getText('The dose due on Jan 18 is logged as skipped').waitFor();
  await app.captureScreen('medication-skipped-in-advance');
});

test('skipped dose taken after all', async ({ app }) => {
  await app.open({ demo: {} });
  await app.pressButton('Skip');
  await app.pressButton(/Open medication$/);
  await app.pressButton('Log a dose');
  await app.captureScreen('medication-skipped-dose');
});

test('daily pill', async ({ app }) => {
  await app.open({ demo: { routine: 'daily_pill', unit: 'imperial' }, now: '2027-01-11T08:05:00-05:00' });
  await app.pressButton('Taken');
  await app.captureScreen('medication-food-delay');
});
