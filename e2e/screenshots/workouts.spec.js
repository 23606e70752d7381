const { signInAsPro } = require('../support/accounts');
const { test } = require('../support/test');

const SATURDAY_MORNING = '2027-01-16T10:00:00-05:00';

async function openPlanBuilder(app) {
  // The development server has no language model.
  app.allowedConsolePatterns.push(/status of 503/);
  await signInAsPro(app);
  await app.pressTab('Workouts');
  await app.pressButton('New plan');
}

test('plans and history', async ({ app }) => {
  await app.open({ demo: {}, now: SATURDAY_MORNING });
  await app.getControl('button', 'Start Full-body basics').scrollIntoViewIfNeeded();
  await app.captureScreen('workouts-today');
  await app.pressTab('Workouts');
  await app.captureScreen('workouts-overview');

  await app.pressButton(/^Full-body basics Starter/);
  await app.captureScreen('workouts-plan');
  await app.pressButton(/Sit to stand/);
  await app.captureScreen('workouts-exercise');
  await app.pressButton('Dismiss');
  await app.pressButton('Back');

  await app.pressButton('See all workouts');
  await app.captureScreen('workouts-history');
  await app
    .getControl('button', /kcal estimate$/)
    .first()
    .click();
  await app.captureScreen('workouts-session');
});

test('first workout on a day with side effects', async ({ app }) => {
  await app.open({ demo: { dayCount: 1, isEveryDayFull: true }, now: '2027-01-12T15:00:00-05:00' });
  await app.pressTab('Workouts');
  await app.getText('No workouts yet').waitFor();
  await app.captureScreen('workouts-empty-lighter');
  await app.pressButton(/^Full-body basics Starter/);
  await app.captureScreen('workouts-plan-lighter');

  await app.pressButton('Start lighter workout');
  for (let exerciseNumber = 1; exerciseNumber <= 7; exerciseNumber += 1) {
    await app.getText(`Exercise ${exerciseNumber} of 7`).waitFor();
    // The player ignores a tap that immediately follows a change of step.
    await app.page.clock.fastForward('00:01');
    await app.pressButton('Skip exercise');
  }
  await app.captureScreen('player-all-skipped');
});

test('player', async ({ app }) => {
  await app.open({ demo: {}, now: SATURDAY_MORNING });
  await app.pressButton('Start Full-body basics');
  await app.captureScreen('player-timed-ready');
  await app.pressButton('Start timer');
  await app.page.clock.fastForward('01:20');
  await app.captureScreen('player-timed');
  await app.pressButton('Next');
  await app.captureScreen('player-reps');
  await app.pressButton('Next');
  await app.page.clock.fastForward('00:12');
  await app.captureScreen('player-rest');
  await app.pressButton('Next');
  await app.pressButton('Pause');
  await app.captureScreen('player-paused');

  await app.restart();
  await app.getText('Resume your workout?').waitFor();
  await app.captureScreen('player-resume-prompt');
  await app.pressButton('Dismiss');
  await app.pressTab('Workouts');
  await app.captureScreen('player-in-progress');
  await app.pressButton('Resume Full-body basics');
  await app.pressButton('Next');
  await app.pressButton('Finish');
  await app.captureScreen('player-complete');
});

test('plan builder', async ({ app }) => {
  await app.open({ demo: { unit: 'imperial' }, now: SATURDAY_MORNING });
  await openPlanBuilder(app);
  await app.pressRadio('Some experience');
  await app.pressCheckbox('Band');
  await app.pressCheckbox('Gym');
  await app.pressCheckbox('Knees');
  await app.captureScreen('builder-questions');
  await app.pressButton('Generate plan');
  await app.fillField('Plan name', 'Saturday morning at the leisure centre');
  await app.captureScreen('builder-preview');
  await app.pressButton('Swap an exercise');
  await app.getControl('button', /rest$/).first().click();
  await app.captureScreen('builder-swap');
  await app
    .getControl('button', /, (Dumbbells|Gym)$/)
    .first()
    .click();
  await app.pressButton('Save plan');
  await app.pressButton('Dismiss message');

  await app.pressButton(/^Saturday morning/);
  await app.captureScreen('builder-saved');
  await app.pressButton('Rename plan');
  await app.fillField('Plan name', '');
  await app.pressButton('Save name');
  await app.captureScreen('builder-rename-error');
  await app.pressButton('Close');

  await app.pressButton('Start workout');
  await app.pressButton('Skip exercise');
  await app.captureScreen('player-conflict');
  await app.pressButton('Increase weight');
  await app.captureScreen('player-load');
});

test('saved plan after a new limitation', async ({ app }) => {
  await app.open({ demo: { dayCount: 1 } });
  await openPlanBuilder(app);
  await app.pressCheckbox('Band');
  await app.pressButton('Generate plan');
  await app.fillField('Plan name', 'Mornings');
  await app.pressButton('Save plan');
  await app.pressTab('Today');
  await app.pressButton('Settings');
  await app.pressButton(/^Workout/);
  await app.pressCheckbox('Shoulders');
  await app.pressButton('Save preferences');
  await app.pressButton('Back');

  await app.pressTab('Workouts');
  await app.pressButton(/^Mornings Adjusted/);
  await app.captureScreen('workouts-adjusted');
  await app.pressButton('Swap an exercise');
  await app.pressButton(/^3\. /);
  await app.captureScreen('workouts-no-swap');
});
