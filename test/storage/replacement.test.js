import { screen } from '@testing-library/react-native';

import { buildBackupContent } from '@/features/backup/__tests__/support';

import { signInAsPro } from '../accounts';
import { pressButton, pressRadio, pressTab } from '../interactions';
import { advanceTime, renderApp } from '../renderApp';

/** Every tab is mounted, so that each has to render the replaced records. */
async function openSettingsDuringWorkoutAndPlan() {
  const services = await renderApp({ prepare: signInAsPro });
  for (const tabName of ['Log', 'Coach', 'Progress', 'Workouts']) await pressTab(tabName);
  await pressButton(/^This week/);
  await pressRadio('Four weeks');
  await pressButton('Start this plan');
  await pressButton('Back');
  await pressButton('Start Full-body basics');
  await pressButton('Close and continue later');
  await pressTab('Today');
  await pressButton('Settings');
  return services;
}

it('ends a workout and a four-week plan that the restored backup lacks', async () => {
  const { files } = await openSettingsDuringWorkoutAndPlan();
  files.setPickedFile({ text: JSON.stringify(buildBackupContent()) });
  await pressButton('Restore a backup');
  await pressButton('Choose backup file');

  await pressButton('Restore this backup');

  expect(screen.queryByText('In progress')).not.toBeOnTheScreen();
  expect(screen.getByLabelText('0 of 95 g, Protein')).toBeOnTheScreen();
});

it('leaves no key when all data is deleted during a workout and a four-week plan', async () => {
  const { keyValueStorage } = await openSettingsDuringWorkoutAndPlan();

  await pressButton('Delete all data');
  await advanceTime(10_000);

  expect([...keyValueStorage.items.keys()]).toEqual([]);
});
