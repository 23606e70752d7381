const { signInAsPro } = require('../support/accounts');
const { test } = require('../support/test');

async function openPlanner(app) {
  await app.pressTab('Workouts');
  await app.pressButton(/^This week/);
}

test('this week', async ({ app }) => {
  await app.open({ demo: {}, now: '2027-01-14T15:30:00-05:00' });
  await openPlanner(app);
  await app.captureScreen('planner-week');
  await app.scrollBy(800);
  await app.captureScreen('planner-week-earlier');
  await app.pressButton('Edit Friday');
  await app.captureScreen('planner-day-form');
  await app.pressButton('Close');
  await app.pressRadio('Four weeks');
  await app.captureScreen('planner-locked');
});

test('first day with a daily pill, in imperial units', async ({ app }) => {
  await app.open({
    demo: { dayCount: 1, routine: 'daily_pill', unit: 'imperial' },
    now: '2027-01-11T06:00:00-05:00',
  });
  await openPlanner(app);
  await app.captureScreen('planner-first-day');
});

test('four-week plan', async ({ app }) => {
  await app.open({ demo: {} });
  await signInAsPro(app);
  await openPlanner(app);
  await app.pressRadio('Four weeks');
  await app.captureScreen('planner-proposal');
  await app.pressButton('Start this plan');
  await app.captureScreen('planner-four-weeks');
  await app.pressButton('Edit week 2');
  await app.captureScreen('planner-week-form');
  await app.pressButton(/^Friday/);
  await app.captureScreen('planner-workout-choice');

  await app.restart({ now: '2027-02-09T09:00:00-05:00' });
  await openPlanner(app);
  await app.pressRadio('Four weeks');
  await app.captureScreen('planner-ended');
  await app.pressRadio('From next Monday');
  await app.pressButton('Start this plan');
  await app.captureScreen('planner-upcoming');
  await app.scrollBy(2000);
  await app.captureScreen('planner-upcoming-end');
});
