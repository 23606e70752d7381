const { expect, test } = require('../support/test');

test('8: resumes a workout after a reload, and Finish logs only its active minutes', async ({ app }) => {
  await app.open({ demo: { dayCount: 1 }, now: '2027-01-11T07:00:00-05:00' });
  await app.pressTab('Workouts');
  await app.pressButton('Start Full-body basics');
  await app.pressButton('Start timer');
  await app.page.clock.fastForward('02:00');
  await app.getControl('heading', 'Sit to stand').waitFor();
  await app.pressButton('Pause');

  await app.restart({ now: '2027-01-11T22:00:00-05:00' });
  await expect(app.getText('Resume your workout?')).toBeVisible();
  await app.pressButton('Resume workout');
  await app.pressButton('Finish');
  await app.pressButton('Done');
  await app.pressTab('Log');
  await app.pressRadio('Movement');

  await expect(app.getControl('button', /^Strength, /)).toHaveAccessibleName(/2 min · moderate, 15 kcal$/);
});
