import { act, screen } from '@testing-library/react-native';

import { readSnapshot, restoreSnapshot } from '@/storage';
import { allowConsoleError } from '@test/console';
import { buildSchedule } from '@test/factories';
import { pickValue, pressButton, pressRadio, pressSwitch } from '@test/interactions';
import { advanceTime, renderApp, restartApp, resumeAppAt } from '@test/renderApp';
import { answerBodyStep, answerGoalStep } from '@test/setupFlow';

import { buildMedicationReminder, buildReminder, buildWeekdayReminder } from './fixtures';

const BOTH_REMINDERS = [buildMedicationReminder(), buildReminder()];

function renderWithReminders(reminders, { now, records, ...device } = {}) {
  return renderApp({
    now,
    records: { reminders, ...records },
    prepare: ({ reminderScheduler }) =>
      reminderScheduler.configureDevice({ permission: 'granted', ...device }),
  });
}

function listPendingIds({ reminderScheduler }) {
  return reminderScheduler.listPendingRequests().map((request) => request.id);
}

describe('scheduling', () => {
  it('schedules the medication reminder that is offered at the end of setup', async () => {
    const services = await renderApp({ profile: null });
    await answerGoalStep();
    await answerBodyStep();
    await pressRadio('Weekly injection');
    await pressRadio('Friday');
    for (const label of ['Continue', 'Continue', 'Continue', 'Finish setup']) await pressButton(label);

    await pressSwitch(/^Remind me at dose time/);

    expect(listPendingIds(services)).toEqual(['medication_5_08:00']);
  });

  it('sends no medication notification tomorrow after the dose moves to a Tuesday in 8 days', async () => {
    const { reminderScheduler } = await renderWithReminders([buildMedicationReminder()]);
    await pressButton(/Open medication$/);
    await pressButton('Edit');

    await pressRadio('Tuesday');
    await pressRadio(/^Tuesday, Jan 19/);
    await pressButton('Save medication');

    const triggers = reminderScheduler.listPendingRequests().map((request) => request.trigger);
    expect(triggers.filter(({ type, date }) => type !== 'date' || date <= '2027-01-19')).toEqual([
      { type: 'date', date: '2027-01-19', time: '08:00' },
    ]);
  });

  it('leaves one request at 10:00 after two edits during a slow scheduling', async () => {
    const services = await renderWithReminders([buildReminder()]);
    const delayMs = 5000;
    const beforeAddRequest = () => new Promise((resolve) => setTimeout(resolve, delayMs));
    services.reminderScheduler.configureDevice({ beforeAddRequest });
    await pressButton('Reminders');

    for (const time of ['09:00', '10:00']) {
      await pressButton(/^Water, Every day/);
      await pickValue('Time', time);
      await pressButton('Save reminder');
    }
    await advanceTime(2 * delayMs);

    expect(listPendingIds(services)).toEqual(['water_daily_10:00']);
  });

  it('keeps only the water request 14 days into a pause', async () => {
    const services = await renderWithReminders(BOTH_REMINDERS);
    await pressButton(/Open medication$/);

    await pressButton('Pause schedule');
    await resumeAppAt('2027-01-25T09:00');

    expect(listPendingIds(services)).toEqual(['water_daily_08:00']);
  });

  it('cancels today’s notification when the dose is taken before its time', async () => {
    const services = await renderWithReminders([buildMedicationReminder()], { now: '2027-01-11T07:00' });

    await pressButton('Taken');

    expect(listPendingIds(services)[0]).toBe('medication_2027-01-18_08:00');
  });

  it('schedules every reminder once at launch, although the system still lists them', async () => {
    const services = await renderWithReminders(BOTH_REMINDERS);
    services.reminderScheduler.calls.length = 0;

    await restartApp(services);

    expect(services.reminderScheduler.calls).toEqual([
      { name: 'addRequest', id: 'medication_1_08:00' },
      { name: 'addRequest', id: 'water_daily_08:00' },
    ]);
  });

  it('replaces the requests once when a backup is restored', async () => {
    const { reminderScheduler } = await renderWithReminders([buildReminder()]);
    const snapshot = {
      ...(await readSnapshot()),
      reminders: [buildMedicationReminder()],
      medicationSchedules: [buildSchedule({ weekday: 4 })],
    };
    reminderScheduler.calls.length = 0;

    await act(() => restoreSnapshot(snapshot));
    await advanceTime();

    expect(reminderScheduler.calls).toEqual([
      { name: 'removeRequest', id: 'water_daily_08:00' },
      { name: 'addRequest', id: 'medication_4_08:00' },
    ]);
  });

  it('schedules on Try again after a failure', async () => {
    allowConsoleError(/Failed to schedule 1 of 1/);
    const beforeAddRequest = jest.fn().mockRejectedValueOnce(new Error('Injected failure'));
    const services = await renderWithReminders([buildReminder()], { beforeAddRequest });

    await pressButton('Try again');

    expect(listPendingIds(services)).toEqual(['water_daily_08:00']);
    expect(screen.queryByText('We couldn’t update your notifications')).not.toBeOnTheScreen();
  });

  it('names the reminder that exceeds the device’s limit', async () => {
    await renderWithReminders([
      buildWeekdayReminder({ timeCount: 12 }),
      buildWeekdayReminder({ id: 'meal', kind: 'meal', label: 'Lunch', timeCount: 1 }),
    ]);

    expect(screen.getByText(/^There’s no room to schedule “Lunch”\./)).toBeOnTheScreen();
  });
});

describe('permission', () => {
  it('is not requested at launch', async () => {
    const { reminderScheduler } = await renderWithReminders([buildReminder()], { permission: 'requestable' });

    expect(reminderScheduler.calls).toEqual([]);
  });

  it('is requested when the first reminder is saved', async () => {
    const { reminderScheduler } = await renderWithReminders([], { permission: 'requestable' });
    await pressButton('Reminders');

    await pressButton('Add medication reminder');

    expect(reminderScheduler.calls[0]).toEqual({ name: 'requestPermission' });
  });

  it('shows no banner while its prompt is open', async () => {
    const { reminderScheduler } = await renderWithReminders([], { permission: 'requestable' });
    jest.spyOn(reminderScheduler, 'requestPermission').mockReturnValue(new Promise(() => {}));
    await pressButton('Reminders');

    await pressButton('Add water reminder');

    expect(screen.queryByText('Notifications are off')).not.toBeOnTheScreen();
  });

  it('can be given from the banner when it was never requested', async () => {
    const services = await renderWithReminders([buildReminder()], { permission: 'requestable' });

    await pressButton('Allow notifications');

    expect(listPendingIds(services)).toEqual(['water_daily_08:00']);
  });

  it('links to the system settings when denied', async () => {
    const { systemSettings } = await renderWithReminders([buildReminder()], { permission: 'denied' });

    await pressButton('Open settings');

    expect(systemSettings.openAppSettings).toHaveBeenCalledTimes(1);
  });

  it('takes effect on return from the system settings', async () => {
    const services = await renderWithReminders([buildReminder()], { permission: 'denied' });

    services.reminderScheduler.configureDevice({ permission: 'granted' });
    await resumeAppAt('2027-01-11T09:01');

    expect(screen.queryByText('Notifications are off')).not.toBeOnTheScreen();
    expect(listPendingIds(services)).toEqual(['water_daily_08:00']);
  });

  it('names a reminder whose channel is turned off', async () => {
    await renderWithReminders(BOTH_REMINDERS, { mutedKinds: ['medication', 'meal'] });

    expect(screen.getByText('Your phone’s settings are blocking “Medication”.')).toBeOnTheScreen();
  });
});
