import { openSettings } from 'expo-linking';

import { systemSettings } from '../systemSettings';

jest.mock('expo-linking', () => ({ openSettings: jest.fn() }));

it('opens the app’s page in the system settings', async () => {
  await systemSettings.openAppSettings();

  expect(openSettings).toHaveBeenCalledTimes(1);
});
