const { test } = require('../support/test');

test('setup', async ({ app }) => {
  await app.open();
  await app.captureScreen('setup-0-welcome');
  await app.pressButton('Get started');
  await app.pressRadio('Lose weight');
  await app.captureScreen('setup-1-goal');
  await app.pressButton('Continue');

  await app.pressRadio('Imperial');
  await app.fillField('Current weight', '20');
  await app.pressButton('Continue');
  await app.captureScreen('setup-2-body-errors');
  await app.pressRadio('Female');
  await app.fillField('Birth year', '1987');
  await app.fillField('Height, ft', '5');
  await app.fillField('Height, in', '7');
  await app.fillField('Current weight', '198');
  await app.pressButton('Continue');

  await app.pressRadio('Weekly injection');
  await app.pressRadio('Monday');
  await app.captureScreen('setup-3-medication');
  await app.pressRadio('Not yet');
  await app.pressButton('Continue');

  await app.fillField('Goal weight', '105');
  await app.getText(/^That is a low weight for your height/).waitFor();
  await app.captureScreen('setup-4-low-goal');
  await app.fillField('Goal weight', '165');
  await app.pressSwitch(/^I started before today/);
  await app.pickValue('Start date', '2026-11-02');
  await app.fillField('Start weight', '210');
  await app.captureScreen('setup-4-starting-point');
  await app.pressButton('Continue');

  await app.pressCheckbox('Knees');
  await app.captureScreen('setup-5-workouts');
  await app.pressButton('Continue');
  await app.captureScreen('setup-6-targets');
  await app.pressButton('Finish setup');
  await app.captureScreen('setup-7-complete');
  await app.pressButton('Not now');
  await app.captureScreen('setup-8-today-empty');

  await app.pressTab('Log');
  await app.pressButton('Previous week');
  for (const segment of ['Meal', 'Water', 'Weight', 'Movement', 'Mood', 'Dose']) {
    await app.pressRadio(segment);
    await app.captureScreen(`log-${segment.toLowerCase()}-empty`);
  }
});
