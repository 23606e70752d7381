const { expect, test } = require('../support/test');

/** Relaunches, so that no toast or other screen is in the page, and returns the text of the tab. */
async function readTabText(app, tabName) {
  await app.restart();
  await app.pressButton('Settings');
  await app.pressButton(/^Export data/);
  // The counts appear once the history has loaded.
  await app.getText('Weigh-ins').waitFor();
  await app.pressButton('Back');
  await app.pressButton('Back');
  await app.pressTab(tabName);
  await app.getControl('heading', tabName === 'Progress' ? 'Patterns' : tabName).waitFor();
  return app.page.locator('body').ariaSnapshot();
}

test('shows the same Today and Progress after five years are exported, deleted and restored', async ({
  app,
  page,
}) => {
  await app.open({ demo: { dayCount: 1826, isEveryDayFull: true } });
  const todayText = await readTabText(app, 'Today');
  const progressText = await readTabText(app, 'Progress');

  await app.pressTab('Today');
  await app.pressButton('Settings');
  await app.pressButton(/^Export data/);
  const [download] = await Promise.all([page.waitForEvent('download'), app.pressButton('Export backup')]);
  await app.pressButton('Back');
  await app.pressButton('Delete all data');
  await app.getText('Your data has been deleted').waitFor();

  await app.pressButton('Restore a backup');
  await app.chooseFile('Choose backup file', await download.path());
  await app.pressButton('Restore this backup');
  await app.getText('Backup restored').waitFor();

  expect(await readTabText(app, 'Today')).toBe(todayText);
  expect(await readTabText(app, 'Progress')).toBe(progressText);
});
