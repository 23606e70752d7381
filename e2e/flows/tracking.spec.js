const { signInAsFree } = require('../support/accounts');
const { expect, test } = require('../support/test');

const FRIDAY_MORNING = '2027-01-08T10:00:00-05:00';

async function completeSetup(app) {
  await app.open({ now: FRIDAY_MORNING });
  await app.pressButton('Get started');
  await app.pressRadio('Lose weight');
  await app.pressButton('Continue');
  await app.pressRadio('Metric');
  await app.pressRadio('Female');
  await app.fillField('Birth year', '1987');
  await app.fillField('Height', '170');
  await app.fillField('Current weight', '90');
  await app.pressButton('Continue');
  await app.pressRadio('Weekly injection');
  await app.pressRadio('Monday');
  for (const nextStepText of ['4 of 6', '5 of 6', '6 of 6']) {
    await app.pressButton('Continue');
    await app.getText(nextStepText).waitFor();
  }
  await app.pressButton('Finish setup');
  await app.pressButton('Not now');
}

async function addMeal(app) {
  await app.pressButton('Add meal');
  await app.fillField('Calories', '500');
  await app.fillField('Protein', '40');
  await app.pressButton('Save meal');
}

test('1: shows the next Monday dose, the targets and the empty-log prompt after setup', async ({ app }) => {
  await completeSetup(app);

  for (const text of [
    'Mon, Jan 11, 8:00 AM',
    'of 95 g',
    'of 1,400 kcal',
    'of 2,250 ml',
    'Log your first meal or glass of water.',
  ]) {
    await expect(app.getText(text)).toBeVisible();
  }
});

test('3: shows a quick-added meal and an estimated energy balance on Today', async ({ app }) => {
  await completeSetup(app);
  await signInAsFree(app);

  await addMeal(app);

  await expect(app.getControl('button', '500 of 1,400 kcal, Calories')).toBeVisible();
  await expect(app.getControl('button', '40 of 95 g, Protein')).toBeVisible();
  await expect(app.getControl('button', /^Energy balance/)).toContainText(/−1,420 kcal.*estimate/);
});

test('keeps a day that was logged offline across a restart', async ({ app, context }) => {
  await completeSetup(app);
  await context.setOffline(true);
  await addMeal(app);
  await app.pressButton('Add 250 ml of water');
  await app.pressRadio('Good');
  await app.getText('Mood saved').waitFor();

  // The browser needs its connection back to load the page.
  await context.setOffline(false);
  await app.restart();

  await expect(app.getControl('button', '500 of 1,400 kcal, Calories')).toBeVisible();
  await expect(app.getControl('button', '250 of 2,250 ml, Water')).toBeVisible();
  await expect(app.getControl('radio', 'Good')).toBeChecked();
});

test('makes no network request during setup and tracking', async ({ app, page, baseURL }) => {
  const urls = [];
  page.on('request', (request) => urls.push(request.url()));

  await completeSetup(app);
  await addMeal(app);

  expect(urls.filter((url) => !url.startsWith(baseURL))).toEqual([]);
});

test.describe('a swiped entry', () => {
  test.beforeEach(async ({ app }) => {
    await app.open({ demo: { isEveryDayFull: true } });
    await app.pressTab('Log');
    await app.pressRadio('Movement');
    await app.swipeLeft(/^Walking, /);
  });

  test('is removed by Delete', async ({ app }) => {
    await app.pressButton('Delete Walking');

    await expect(app.getText(/^No movement logged/)).toBeVisible();
  });

  test('opens its form on Edit', async ({ app }) => {
    await app.pressButton('Edit Walking');

    await expect(app.getControl('heading', 'Edit movement')).toBeVisible();
  });
});
