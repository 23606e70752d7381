import { act, screen } from '@testing-library/react-native';

import { movementStore } from '@/features/movement/store';
import { updateProfile } from '@/features/profile/actions';
import { buildCheckin, buildProfile } from '@test/factories';
import { doublePressButton, fillField, openLogSegment, pressButton, pressTab } from '@test/interactions';
import { advanceTime, renderApp, restartApp, resumeAppAt } from '@test/renderApp';
import { failWrite } from '@test/storageFaults';

import { activeSessionStore, sessionStore } from '../store';
import { buildPlan, buildPlanExercise } from './fixtures';

let mockIsScreenKeptAwake = false;

jest.mock('expo-keep-awake', () => ({
  useKeepAwake() {
    require('react').useEffect(() => {
      mockIsScreenKeptAwake = true;
      return () => {
        mockIsScreenKeptAwake = false;
      };
    }, []);
  },
}));

async function startPlan(planOverrides) {
  const services = await renderApp({ records: { workoutPlans: [buildPlan(planOverrides)] } });
  await pressTab('Workouts');
  await pressButton('Start Home plan');
  return services;
}

async function finishWorkout() {
  await pressButton('Finish');
  await pressButton('Done');
}

it('follows the clock through a short background during a rest', async () => {
  await startPlan();
  await pressButton('Next');

  await resumeAppAt(Date.now() + 45_000);
  await advanceTime(250);

  expect(screen.getByText('00:15')).toBeOnTheScreen();
});

it('keeps the screen awake', async () => {
  await startPlan();

  expect(mockIsScreenKeptAwake).toBe(true);
});

it('lets the screen sleep behind the device lock', async () => {
  const { deviceLock } = await startPlan();
  await act(() => updateProfile({ deviceLock: true }));
  deviceLock.authenticateOwner.mockResolvedValue('refused');

  await resumeAppAt(Date.now());

  expect(mockIsScreenKeptAwake).toBe(false);
});

it('resumes at the same set, with the edited reps, after the app is killed', async () => {
  const services = await startPlan();
  await pressButton('Next');
  await advanceTime(1000);
  await pressButton('Next');
  await pressButton('Decrease reps');

  await restartApp(services);
  await pressButton('Resume workout');

  expect(screen.getByText('Set 2 of 2')).toBeOnTheScreen();
  expect(screen.getByText('9 reps')).toBeOnTheScreen();
});

it('marks a discarded session as abandoned, with no movement entry', async () => {
  await restartApp(await startPlan());

  await pressButton('Discard workout');

  expect(sessionStore.getRecords()).toMatchObject([{ status: 'abandoned' }]);
  expect(movementStore.getRecords()).toEqual([]);
});

it('closes the player when a paused workout is discarded', async () => {
  await startPlan();
  await pressButton('Pause');

  await pressButton('Discard');

  expect(screen.getByText('No workouts yet')).toBeOnTheScreen();
});

it('keeps the workout in progress when starting another is cancelled', async () => {
  const { dialog } = await startPlan();
  await pressButton('Close and continue later');
  dialog.confirm.mockResolvedValueOnce(false);

  await pressButton('Start Full-body basics');

  expect(activeSessionStore.getRecords()).toMatchObject([{ title: 'Home plan' }]);
});

it('warns of an exercise that conflicts with a limitation entered during the workout', async () => {
  await startPlan();
  await act(() =>
    updateProfile({ workoutPreferences: { ...buildProfile().workoutPreferences, limitations: ['wrist'] } }),
  );

  await pressButton('Skip exercise');

  expect(screen.getByText(/marked as sore or difficult: wrists\.$/)).toBeOnTheScreen();
});

it('shows the summary after the last set', async () => {
  await startPlan({ exercises: [buildPlanExercise('sit_to_stand', { sets: 1 })] });

  await pressButton('Next');

  expect(screen.getByText('Workout complete')).toBeOnTheScreen();
  expect(screen.getByText('10 reps')).toBeOnTheScreen();
});

it('logs no movement when every exercise is skipped', async () => {
  await startPlan({ exercises: [buildPlanExercise('sit_to_stand')] });

  await pressButton('Skip exercise');

  expect(screen.getByText(/^Every exercise was skipped/)).toBeOnTheScreen();
  expect(movementStore.getRecords()).toEqual([]);
});

it('creates one movement entry for a double tap on Finish', async () => {
  await startPlan();

  await doublePressButton('Finish');

  expect(movementStore.getRecords()).toHaveLength(1);
});

it.each([0, 1, 2])(
  'creates one movement entry when Finish fails after %i writes and is retried',
  async (successCount) => {
    const { keyValueStorage } = await startPlan();
    failWrite(keyValueStorage, { successCount });
    await pressButton('Finish');

    await pressButton('Retry');

    expect(screen.getByText('Workout complete')).toBeOnTheScreen();
    expect(movementStore.getRecords()).toHaveLength(1);
  },
);

it('keeps a later set when a failed progress write is retried', async () => {
  const { keyValueStorage } = await startPlan();
  failWrite(keyValueStorage);
  await pressButton('Decrease reps');
  await pressButton('Next');

  await pressButton('Retry');

  expect(activeSessionStore.getRecords()).toMatchObject([{ completedSets: [{ reps: 9 }] }]);
});

it('keeps a later set when a failed Finish is retried', async () => {
  const { keyValueStorage } = await startPlan();
  failWrite(keyValueStorage);
  await pressButton('Finish');
  await pressButton('Next');

  await pressButton('Retry');

  expect(sessionStore.getRecords()).toMatchObject([{ completedSets: [{ reps: 10 }] }]);
});

it('shows last time’s values and prefills the load', async () => {
  await startPlan({ exercises: [buildPlanExercise('leg_press')] });
  await pressButton('Decrease reps');
  await pressButton('Increase weight');
  await pressButton('Next');
  await finishWorkout();

  await pressButton('Start Home plan');

  expect(screen.getByText('Last time: 9 reps with 2.5 kg')).toBeOnTheScreen();
  expect(screen.getByText('2.5 kg')).toBeOnTheScreen();
});

it('logs the lighter version, suggested on Today after low energy, as light', async () => {
  await renderApp({
    now: '2027-01-13T09:00',
    records: { moodCheckins: [buildCheckin({ date: '2027-01-13', energy: 2 })] },
  });

  await pressButton('Start lighter Full-body basics');
  await finishWorkout();

  expect(movementStore.getRecords()).toMatchObject([{ type: 'strength', intensity: 'light' }]);
});

it('shows minutes that were corrected in the log in the history too', async () => {
  await startPlan();
  await finishWorkout();

  await openLogSegment('Movement');
  await pressButton(/^Strength, /);
  await fillField('Minutes', '20');
  await pressButton('Save movement');
  await pressTab('Workouts');

  expect(screen.getByText('Today · 20 min · 150 kcal estimate')).toBeOnTheScreen();
});

it('removes the movement entry with a deleted workout', async () => {
  await startPlan();
  await finishWorkout();

  await pressButton(/kcal estimate$/);
  await pressButton('Delete workout');

  expect(screen.getByText('No workouts yet')).toBeOnTheScreen();
  expect(movementStore.getRecords()).toEqual([]);
});
