import { screen } from '@testing-library/react-native';

import { buildPillSchedule } from '@test/factories';
import {
  doublePressButton,
  fillField,
  pickValue,
  pressButton,
  pressCheckbox,
  pressRadio,
  pressSwitch,
} from '@test/interactions';
import { renderApp } from '@test/renderApp';
import { failWrite } from '@test/storageFaults';

import { reminderStore } from '../store';
import { buildMedicationReminder, buildReminder } from './fixtures';

async function openReminders(records) {
  const services = await renderApp({ records });
  await pressButton('Reminders');
  return services;
}

async function openNewForm(records) {
  const services = await openReminders(records);
  await pressButton('Add reminder');
  return services;
}

async function openWaterReminder(overrides) {
  const services = await openReminders({ reminders: [buildReminder(overrides)] });
  await pressButton(/^Water, .* at /);
  return services;
}

describe('Today', () => {
  it('invites a user without reminders to the suggestions', async () => {
    await renderApp();

    await pressButton(/^Set a gentle reminder/);

    expect(screen.getByRole('heading', { name: 'Suggestions' })).toBeOnTheScreen();
  });

  it('lists a reminder with its next time', async () => {
    await renderApp({ records: { reminders: [buildReminder({ times: ['08:00', '12:00', '16:00'] })] } });

    expect(
      screen.getByRole('button', { name: /^Water, Coming up, then 1 more, 12:00\sPM$/ }),
    ).toBeOnTheScreen();
  });
});

describe('the list', () => {
  it('adds one reminder when a suggestion is tapped twice', async () => {
    await openReminders();

    await doublePressButton('Add water reminder');

    expect(reminderStore.getRecords()).toMatchObject([{ kind: 'water', times: ['10:00', '13:00', '16:00'] }]);
  });

  it('cancels the notifications of a reminder that is switched off', async () => {
    const { reminderScheduler } = await openReminders({ reminders: [buildReminder()] });

    await pressSwitch('Water reminder');

    expect(reminderScheduler.listPendingRequests()).toEqual([]);
  });
});

describe('the form', () => {
  it('schedules the chosen kind, time, weekdays and label', async () => {
    const { reminderScheduler } = await openNewForm();

    await pressRadio('Move');
    await pickValue('Time', '07:15');
    await pressCheckbox('Wednesday');
    await fillField('Label', ' Walk the dog ');
    await pressButton('Save reminder');

    expect(reminderScheduler.listPendingRequests()).toMatchObject([
      { kind: 'movement', title: 'Walk the dog', trigger: { weekday: 1, time: '07:15' } },
      { kind: 'movement', title: 'Walk the dog', trigger: { weekday: 5, time: '07:15' } },
    ]);
  });

  it('schedules a medication reminder at the time of the dose', async () => {
    const { reminderScheduler } = await openNewForm();

    await pressRadio('Dose');
    await pressButton('Save reminder');

    expect(reminderScheduler.listPendingRequests()).toMatchObject([
      { kind: 'medication', trigger: { weekday: 1, time: '08:00' } },
    ]);
  });

  it('offers no second medication reminder', async () => {
    await openNewForm({ reminders: [buildMedicationReminder()] });

    expect(screen.queryByRole('radio', { name: 'Dose' })).not.toBeOnTheScreen();
  });

  it('keeps edited times when the kind changes', async () => {
    await openNewForm();

    await pressButton('Remove time 2');
    await pressRadio('Meal');
    await pressButton('Save reminder');

    expect(reminderStore.getRecords()).toMatchObject([{ kind: 'meal', times: ['10:00', '16:00'] }]);
  });

  it('stores an added time in order', async () => {
    await openWaterReminder();

    await pressButton('Add a time');
    await pickValue('Time 2', '06:30');
    await pressButton('Save reminder');

    expect(reminderStore.getRecords()).toMatchObject([{ id: 'water', times: ['06:30', '08:00'] }]);
  });

  it('refuses two equal times', async () => {
    await openWaterReminder({ times: ['08:00', '09:00'] });

    await pickValue('Time 2', '08:00');
    await pressButton('Save reminder');

    expect(screen.getByText('Two times are the same. Change or remove one.')).toBeOnTheScreen();
  });

  it('refuses a reminder without a weekday', async () => {
    await openWaterReminder({ weekdays: [1] });

    await pressCheckbox('Monday');
    await pressButton('Save reminder');

    expect(screen.getByText('Choose at least one day.')).toBeOnTheScreen();
  });

  it('points out a water time inside the wait after a pill', async () => {
    await openNewForm({ medicationSchedules: [buildPillSchedule({ foodDelayMinutes: 30 })] });

    await pickValue('Time 1', '08:15');

    expect(screen.getByText(/^8:15\sAM is close to your pill$/)).toBeOnTheScreen();
  });

  it('keeps the typed label when saving fails', async () => {
    const { keyValueStorage } = await openNewForm();
    await fillField('Label', 'Refill');
    failWrite(keyValueStorage);

    await pressButton('Save reminder');

    expect(screen.getByLabelText('Label')).toHaveDisplayValue('Refill');
  });

  it('cancels the notifications of a deleted reminder', async () => {
    const { reminderScheduler } = await openWaterReminder();

    await pressButton('Delete reminder');

    expect(reminderScheduler.listPendingRequests()).toEqual([]);
  });

  it('schedules a deleted reminder again on Undo', async () => {
    const { reminderScheduler } = await openWaterReminder();
    await pressButton('Delete reminder');

    await pressButton('Undo');

    expect(reminderScheduler.listPendingRequests()).toMatchObject([{ id: 'water_daily_08:00' }]);
  });
});
