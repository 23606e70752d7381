const { signInAsPro } = require('../support/accounts');
const { test } = require('../support/test');

function scrollToText(app, text) {
  return app.getText(text).evaluate((element) => {
    // Keeps the top edge of the text's card in view.
    element.style.scrollMarginTop = '24px';
    element.scrollIntoView();
  });
}

test('12 weeks, free', async ({ app }) => {
  await app.open({ demo: {} });
  await app.pressTab('Progress');
  await app.captureScreen('progress-free');
  await app.getControl('slider', /^Weight chart/).click({ position: { x: 80, y: 60 } });
  await app.captureScreen('progress-reading');
  await scrollToText(app, 'Patterns');
  await app.captureScreen('progress-patterns-locked');
});

test('12 weeks, Pro', async ({ app }) => {
  await app.open({ demo: {}, now: '2027-01-10T15:30:00-05:00' });
  await signInAsPro(app);
  await app.pressTab('Progress');
  await app.captureScreen('progress');
  await scrollToText(app, 'This week');
  await app.captureScreen('progress-week');
  await app.pressButton('Previous week');
  await app.pressRadio('Energy balance');
  await app.captureScreen('progress-balance');
  await app.pressRadio('Mood');
  await app.captureScreen('progress-mood');
  await scrollToText(app, 'Patterns');
  await app.captureScreen('progress-patterns');
  await scrollToText(app, 'Side effects are more common the day after your dose');
  await app.captureScreen('progress-patterns-end');
});

test('first day, and no weigh-in', async ({ app }) => {
  await app.open({ demo: { dayCount: 1 }, now: '2027-01-11T08:00:00-05:00' });
  await signInAsPro(app);
  await app.pressTab('Progress');
  await app.captureScreen('progress-first-day');
  await scrollToText(app, 'This week');
  await app.captureScreen('progress-week-empty');
  await scrollToText(app, 'Patterns');
  await app.captureScreen('progress-patterns-pending');

  await app.pressTab('Log');
  await app.pressRadio('Weight');
  await app.pressButton(/90 kg/);
  await app.pressButton('Delete weight');
  await app.pressTab('Progress');
  await app.scrollBy(-2000);
  await app.captureScreen('progress-empty');
});

test('5 years, imperial', async ({ app }) => {
  await app.open({ demo: { dayCount: 1826, isEveryDayFull: true, routine: 'daily_pill', unit: 'imperial' } });
  await app.pressTab('Progress');
  await app.pressRadio('All');
  await app.captureScreen('progress-five-years');
  await app.pressRadio('1M, 1 month');
  await app.captureScreen('progress-month');
});

test('fast loss, in stone', async ({ app }) => {
  await app.open({ demo: { dayCount: 1 }, now: '2026-12-14T15:30:00-05:00' });
  await app.restart({ now: '2027-01-11T15:30:00-05:00' });
  await app.pressButton('Add weight');
  await app.fillField('Weight', '83');
  await app.pressButton('Save weight');
  await app.pressButton('Settings');
  await app.pressButton(/^Units/);
  await app.pressRadio('Stone');
  await app.pressButton('Save units');
  await app.pressButton('Back');
  await app.pressTab('Progress');
  await app.captureScreen('progress-fast-loss');

  await app.restart({ now: '2027-06-01T15:30:00-04:00' });
  await app.pressTab('Progress');
  await app.captureScreen('progress-empty-range');
});

test('history still loading', async ({ app, page }) => {
  await app.open({ demo: {}, now: null });
  // History loads after an animation frame, so without frames it never starts.
  await page.addInitScript(() => {
    globalThis.requestAnimationFrame = () => 0;
  });
  await app.restart();
  await app.pressTab('Progress');
  await app.getText('Loading your history…').waitFor();
  await app.captureScreen('progress-loading');
});
