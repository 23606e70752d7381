import { screen } from '@testing-library/react-native';

import { movementStore } from '@/features/movement/store';
import { getExercise } from '@/features/workouts/constants/exercises';
import { planStore } from '@/features/workouts/store';
import { calculatePlanSeconds } from '@/features/workouts/utils/planning';

import { signInAsFree, signInAsPro } from '../accounts';
import { buildWeightEntry } from '../factories';
import { pressButton, pressTab } from '../interactions';
import { advanceTime, renderApp, restartApp } from '../renderApp';

it('6: opens the paywall when a free user with the starter plan taps New plan', async () => {
  await renderApp({ prepare: signInAsFree });
  await pressTab('Workouts');
  expect(screen.getByText('Starter')).toBeOnTheScreen();

  await pressButton('New plan, Pro');

  expect(screen.getByText(/^Support that grows/)).toBeOnTheScreen();
});

it('7: generates a plan without jumps, within the minutes, for a knee limitation, whatever the server replies', async () => {
  const workoutPreferences = {
    experience: 'some',
    equipment: [],
    limitations: ['knee'],
    minutesPerSession: 15,
  };
  const { api } = await renderApp({ profile: { workoutPreferences }, prepare: signInAsPro });
  jest.spyOn(api, 'generateWorkout').mockResolvedValue({
    title: 'Jumps',
    exercises: [{ exerciseId: 'jump_squat', sets: 2, reps: 6, restSec: 30 }],
  });
  await pressTab('Workouts');

  await pressButton('New plan');
  await pressButton('Generate plan');
  await pressButton('Save plan');

  const { exercises } = planStore.getRecords().find((plan) => !plan.starter);
  expect(exercises).not.toEqual([]);
  expect(exercises.filter(({ name }) => /jump/i.test(name))).toEqual([]);
  expect(exercises.flatMap(({ exerciseId }) => getExercise(exerciseId).conflicts)).not.toContain('knee');
  expect(calculatePlanSeconds(exercises)).toBeLessThanOrEqual(900);
});

it('8: offers to resume a killed workout, and Finish logs one entry with only the active minutes', async () => {
  const services = await renderApp({ records: { weightEntries: [buildWeightEntry({ kg: 80 })] } });
  await pressTab('Workouts');
  await pressButton('Start Full-body basics');
  await advanceTime(20 * 60_000);

  await restartApp(services, { now: '2027-01-12T00:20' });
  expect(screen.getByText('Resume your workout?')).toBeOnTheScreen();
  await pressButton('Resume workout');
  await pressButton('Finish');

  expect(movementStore.getRecords()).toMatchObject([
    { date: '2027-01-11', type: 'strength', intensity: 'moderate', minutes: 20, kcalEst: 133 },
  ]);
});
