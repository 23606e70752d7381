import { screen } from '@testing-library/react-native';

import { createDemoSnapshot } from '@dev/demoData/createDemoSnapshot';

import { TODAY } from '../factories';
import { pressButton } from '../interactions';
import { renderApp } from '../renderApp';
import { completeSetup } from '../setupFlow';

async function renderSettingsWithData() {
  const records = createDemoSnapshot({ now: new Date(`${TODAY}T09:00`), dayCount: 14, isEveryDayFull: true });
  const services = await renderApp({ records });
  await pressButton('Settings');
  return services;
}

it('12: returns to Welcome after Delete all data, and to an empty Today after setup', async () => {
  await renderSettingsWithData();

  await pressButton('Delete all data');
  await completeSetup();

  expect(screen.getByLabelText('0 of 1,400 kcal, Calories')).toBeOnTheScreen();
  expect(screen.getByText('Log your first meal or glass of water.')).toBeOnTheScreen();
});

it('12: leaves no reminder to fire after Delete all data', async () => {
  const { reminderScheduler } = await renderSettingsWithData();
  expect(reminderScheduler.listPendingRequests()).not.toEqual([]);

  await pressButton('Delete all data');

  expect(reminderScheduler.listPendingRequests()).toEqual([]);
});
