const { test } = require('../support/test');

const SCROLL_TO_END_DISTANCE = 3000;

function configureDevice(app, overrides) {
  return app.page.evaluate(
    (device) => globalThis.evenpaceDev.services.reminderScheduler.configureDevice(device),
    overrides,
  );
}

test('reminder list and forms', async ({ app }) => {
  await app.open({ demo: { routine: 'daily_pill' } });
  await app.scrollBy(SCROLL_TO_END_DISTANCE);
  await app.captureScreen('reminders-today');
  await app.pressButton('Reminders');
  await app.captureScreen('reminders-list');
  await app.pressButton(/^Medication, Every day/);
  await app.captureScreen('reminders-edit-medication');
  await app.pressButton('Close');

  await app.pressButton('Add reminder');
  await app.captureScreen('reminders-add');
  await app.pickValue('Time 1', '08:15');
  await app.captureScreen('reminders-food-delay');
  await app.pickValue('Time 2', '16:00');
  await app.pressButton('Save reminder');
  await app.captureScreen('reminders-invalid');
});

test('no reminders, then permission denied', async ({ app }) => {
  await app.open({ demo: {} });
  await configureDevice(app, { permission: 'requestable', promptResult: 'denied' });
  await app.pressButton('Reminders');
  for (const title of ['Medication', 'Water', 'Walk after work', 'Check-in']) {
    await app.pressButton(new RegExp(`^${title}, .* at `));
    await app.pressButton('Delete reminder');
  }
  await app.page.clock.fastForward('00:10');
  await app.captureScreen('reminders-empty');
  await app.pressButton('Back');
  await app.scrollBy(SCROLL_TO_END_DISTANCE);
  await app.captureScreen('reminders-today-empty');

  await app.pressButton(/^Set a gentle reminder/);
  await app.pressButton('Add reminder');
  await app.pressRadio('Move');
  await app.captureScreen('reminders-add-first');
  await app.pressButton('Save reminder');
  await app.captureScreen('reminders-denied');
});

test('muted notification channel', async ({ app }) => {
  await app.open({ demo: { dayCount: 1 } });
  await configureDevice(app, { mutedKinds: ['water'] });
  await app.pressButton('Reminders');
  await app.pressSwitch('Check-in reminder');
  await app.getText('Some notifications are off').waitFor();
  await app.captureScreen('reminders-muted');
});

test('reminders beyond the limit', async ({ app }) => {
  await app.open({ demo: {} });
  await app.pressButton('Reminders');
  await app.pressButton('Add reminder');
  for (let timeCount = 3; timeCount < 12; timeCount += 1) await app.pressButton('Add a time');
  await app.pressCheckbox('Sunday');
  await app.fillField('Label', 'Refill the big blue bottle on my desk');
  await app.captureScreen('reminders-long-form');
  await app.pressButton('Save reminder');
  await app.captureScreen('reminders-limit');
});

test('scheduling failure', async ({ app }) => {
  app.allowedConsolePatterns.push(/Failed to schedule/);
  await app.open({ demo: {} });
  await app.pressButton('Reminders');
  await app.page.evaluate(() =>
    globalThis.evenpaceDev.services.reminderScheduler.configureDevice({
      beforeAddRequest: () => Promise.reject(new Error('Injected failure')),
    }),
  );
  await app.pressSwitch('Check-in reminder');
  await app.captureScreen('reminders-failure');
});
