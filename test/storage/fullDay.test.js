import { screen } from '@testing-library/react-native';

import { buildPlan } from '@/features/workouts/__tests__/fixtures';
import { readSnapshot } from '@/storage';

import { fillField, pressButton, pressRadio, pressTab } from '../interactions';
import { renderApp, restartApp } from '../renderApp';
import { failWrite } from '../storageFaults';

async function fillForm(buttonName, label, text) {
  await pressButton(buttonName);
  await fillField(label, text);
}

async function fillCheckinForm() {
  await pressButton(/^Daily check-in/);
  await pressRadio('Great');
}

async function openWorkouts() {
  await pressButton('Back');
  await pressTab('Workouts');
}

/** A day's saves, in order. After `prepare`, pressing `buttonName` makes `writeCount` storage writes. */
const SAVES = [
  { buttonName: 'Taken', writeCount: 1 },
  { buttonName: 'Add 250 ml of water', writeCount: 1 },
  { buttonName: 'Save meal', writeCount: 1, prepare: () => fillForm('Add meal', 'Calories', '500') },
  { buttonName: 'Save weight', writeCount: 1, prepare: () => fillForm('Add weight', 'Weight', '80') },
  { buttonName: 'Save movement', writeCount: 1, prepare: () => fillForm(/Add movement$/, 'Minutes', '30') },
  { buttonName: 'Save check-in', writeCount: 1, prepare: fillCheckinForm },
  { buttonName: 'Add water reminder', writeCount: 1, prepare: () => pressButton('Reminders') },
  { buttonName: 'Start Home plan', writeCount: 2, prepare: openWorkouts },
  { buttonName: 'Next', writeCount: 1 },
  { buttonName: 'Finish', writeCount: 3 },
];

const WRITES = SAVES.flatMap((save, saveIndex) =>
  Array.from({ length: save.writeCount }, (_, writeIndex) => ({ ...save, saveIndex, writeIndex })),
);

const startDay = () => renderApp({ records: { workoutPlans: [buildPlan()] } });

async function runSaves(saves) {
  for (const { prepare, buttonName } of saves) {
    await prepare?.();
    await pressButton(buttonName);
  }
}

it('stores a full day with no write other than those in WRITES', async () => {
  const services = await startDay();
  const setItem = jest.spyOn(services.keyValueStorage, 'setItem');

  await runSaves(SAVES);
  await restartApp(services);

  expect(setItem).toHaveBeenCalledTimes(WRITES.length);
  expect(await readSnapshot()).toMatchObject({
    doseLogs: [{ status: 'taken' }],
    waterEntries: [{ ml: 250 }],
    mealEntries: [{ kcal: 500 }],
    weightEntries: [{ kg: 80 }],
    movementEntries: [{ type: 'walking' }, { type: 'strength' }],
    moodCheckins: [{ mood: 5 }],
    reminders: [{ kind: 'water' }],
    workoutSessions: [{ status: 'completed', completedSets: [{ reps: 10 }] }],
  });
});

it.each(WRITES)(
  'reports a failure at write $writeIndex of “$buttonName”, and keeps every shown record after a restart',
  async ({ prepare, buttonName, saveIndex, writeIndex }) => {
    const services = await startDay();
    await runSaves(SAVES.slice(0, saveIndex));
    await prepare?.();
    failWrite(services.keyValueStorage, { successCount: writeIndex });

    await pressButton(buttonName);
    expect(screen.getByText(/^That wasn’t saved/)).toBeOnTheScreen();
    const shownRecords = await readSnapshot();
    await restartApp(services);

    expect(await readSnapshot()).toEqual(shownRecords);
  },
);
