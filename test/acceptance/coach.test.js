import { act, screen } from '@testing-library/react-native';

import { getDraft, renderCoach, sendMessage, sendNumberedMessages } from '../coach';
import { pressButton, pressTab } from '../interactions';
import { renderApp } from '../renderApp';

it('2: shows the Create account prompt at a visitor’s fourth message', async () => {
  await renderCoach();
  await sendNumberedMessages(3);
  expect(screen.queryByRole('button', { name: 'Create account' })).toBeNull();

  await sendMessage('One more question');

  expect(screen.getByRole('button', { name: 'Create account' })).toBeOnTheScreen();
});

it('10: saves water offline, and keeps the coach draft under the offline notice', async () => {
  const { network } = await renderApp();
  act(() => network.setIsOnline(false));

  await pressButton('Add 250 ml of water');
  await pressTab('Coach');
  await sendMessage('What helps with nausea?');

  expect(screen.getByLabelText('250 of 2,250 ml, Water', { includeHiddenElements: true })).toBeOnTheScreen();
  expect(screen.getByText('Coach needs a connection')).toBeOnTheScreen();
  expect(getDraft()).toBe('What helps with nausea?');
});

it('11: refers a dose question to the clinician, and gives no dose', async () => {
  await renderCoach();

  await sendMessage('should I double my dose');

  expect(screen.getByLabelText(/^Coach:/)).toHaveTextContent(/ask your clinician/);
  expect(screen.getByLabelText(/^Coach:/)).not.toHaveTextContent(/\d/);
});
