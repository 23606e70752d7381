const { expect, test } = require('../support/test');

test('today', async ({ app }) => {
  await app.open({ demo: {} });
  await app.captureScreen('today');
  await app.scrollBy(2000);
  await app.captureScreen('today-end');
  await app.pressButton(/^Energy balance/);
  await app.captureScreen('today-energy-balance');
  await app.pressButton('Dismiss');
  await app.scrollBy(-2000);
  await app.pressButton('Taken');
  await app.captureScreen('today-dose-taken');
  await app.pressButton('Add weight');
  await app.fillField('Weight', '52');
  await app.pressButton('Save weight');
  await app.captureScreen('today-low-weight');
});

test('log', async ({ app }) => {
  await app.open({ demo: { isEveryDayFull: true }, now: '2027-01-12T16:00:00-05:00' });
  await app.pressTab('Log');
  await app.swipeLeft(/12:35/);
  await app.captureScreen('log-meal');
  for (const segment of ['Water', 'Weight', 'Movement', 'Mood']) {
    await app.pressRadio(segment);
    await app.captureScreen(`log-${segment.toLowerCase()}`);
  }
  await app.pressRadio('Dose');
  await app.pressRadio('Monday, Jan 11');
  await app.captureScreen('log-dose');
});

test('entry forms', async ({ app }) => {
  await app.open({ demo: {} });
  await app.pressButton('Add meal');
  await app.fillField('Name', 'Salmon and greens');
  await app.fillField('Calories', '500');
  await app.fillField('Carbs', '620');
  await app.pressSwitch('Save as favourite');
  await app.pressButton('Save meal');
  await app.captureScreen('form-meal-error');
  await app.pressButton('Close');

  await app.pressButton('Add weight');
  await app.captureScreen('form-weight');
  await app.pressButton('Close');

  await app.pressButton(/^Movement/);
  await app.fillField('Minutes', '30');
  await app.captureScreen('form-movement');
  await app.pressButton('Close');

  await app.pressButton(/^Daily check-in/);
  await app.pressCheckbox('Nausea');
  await app.pressRadio('Nausea, severe');
  await expect(app.getText(/^Please tell your clinician/)).toBeInViewport({ ratio: 1 });
  await app.captureScreen('form-check-in');
  await app.pressButton('Close');

  await app.pressTab('Log');
  await app.pressButton('Edit favourites');
  await app.captureScreen('form-favourites');
  await app.pressButton('Remove Eggs on toast');
  await app.pressButton('Remove Protein shake');
  await app.captureScreen('form-favourites-empty');
  await app.pressButton('Undo');
  await app.pressButton('Back');
  await app.pressRadio('Water');
  await app.pressButton(/9:30/);
  await app.captureScreen('form-water-edit');
});

test('settings', async ({ app }) => {
  await app.open({ demo: { unit: 'imperial' } });
  await app.pressButton('Settings');
  await app.captureScreen('settings');
  for (const [rowName, screenName] of [
    ['Profile', 'profile'],
    ['Daily targets', 'targets'],
    ['Workout preferences', 'workouts'],
    [/^Units/, 'units'],
  ]) {
    await app.pressButton(rowName);
    await app.captureScreen(`settings-${screenName}`);
    await app.pressButton('Close');
  }
  await app.pressButton('Medical disclaimer');
  await app.captureScreen('settings-disclaimer');
});

test('time zone change', async ({ app, page }) => {
  await app.open({ demo: {}, now: null });
  await app.getText('How are you feeling?').waitFor();
  await page.evaluate(() => {
    const options = new Intl.DateTimeFormat().resolvedOptions();
    Intl.DateTimeFormat.prototype.resolvedOptions = () => ({ ...options, timeZone: 'Europe/Berlin' });
    document.dispatchEvent(new Event('visibilitychange'));
  });
  await app.getText('Your time zone has changed').waitFor();
  await app.captureScreen('today-time-zone');
});
