import { screen } from '@testing-library/react-native';

import { pressButton, pressRadio } from '../interactions';
import { renderApp } from '../renderApp';

it('9: shows the banner and lists a new water reminder when notification permission is denied', async () => {
  await renderApp({
    prepare: ({ reminderScheduler }) =>
      reminderScheduler.configureDevice({ permission: 'requestable', promptResult: 'denied' }),
  });
  await pressButton('Reminders');

  await pressButton('Add reminder');
  await pressRadio('Water');
  await pressButton('Save reminder');

  expect(screen.getByText('Notifications are off')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Water, Every day at 10:00\sAM/ })).toBeOnTheScreen();
});
