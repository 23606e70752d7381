import { act, screen } from '@testing-library/react-native';

import { buildDoseLog, buildPillSchedule, buildSchedule } from '@test/factories';
import { fillField, openLogSegment, pickValue, pressButton, pressRadio } from '@test/interactions';
import { renderApp } from '@test/renderApp';

import { doseLogStore } from '../store';
import { listLoggedDoses, renderWithSchedule } from './fixtures';

describe('dose form', () => {
  async function recordMissedDoseAsTaken() {
    await renderWithSchedule(buildSchedule({ startDate: '2027-01-04' }), { now: '2027-01-08T09:00' });
    await pressButton('I took it');
    await pickValue('Date', '2027-01-05');
    await pressButton('Save dose');
  }

  it('lists a backdated dose on the day it was taken', async () => {
    await recordMissedDoseAsTaken();

    await openLogSegment('Dose');
    await pressRadio('Tuesday, Jan 5');

    expect(screen.getByRole('button', { name: 'Taken · Tue, Jan 5, 8:00 AM · due Jan 4' })).toBeOnTheScreen();
  });

  it('leaves the next dose due after a backdated one', async () => {
    await recordMissedDoseAsTaken();

    expect(screen.getByText('Mon, Jan 11, 8:00 AM')).toBeOnTheScreen();
  });

  it('removes the missed-dose notice once the dose is corrected', async () => {
    await recordMissedDoseAsTaken();

    expect(screen.queryByText(/^Missed dose/)).toBeNull();
  });

  it('logs an early dose against the date that the user confirms', async () => {
    await renderApp({ now: '2027-01-10T20:00' });

    await pressButton('Taken');
    await pressRadio('Tomorrow');
    await pressButton('Save dose');

    expect(listLoggedDoses()).toEqual(['2027-01-11 taken']);
  });

  it('stores an unscheduled dose without a schedule', async () => {
    await renderApp({ now: '2027-01-08T20:00' });

    await pressButton('Taken');
    await pressRadio('Not on my schedule');
    await pressButton('Save dose');

    expect(doseLogStore.getRecords()).toMatchObject([{ scheduleId: null, dueDate: '2027-01-08' }]);
  });

  it('corrects a skipped dose to taken', async () => {
    await renderApp({ records: { doseLogs: [buildDoseLog({ status: 'skipped' })] } });
    await openLogSegment('Dose');

    await pressButton(/^Skipped/);
    await pressRadio('Taken');
    await pressButton('Save dose');

    expect(listLoggedDoses()).toEqual(['2027-01-11 taken']);
  });

  it('logs a 00:15 pill taken at 23:50 as tomorrow’s', async () => {
    await renderWithSchedule(buildPillSchedule({ time: '00:15' }), {
      now: '2027-01-11T23:50',
      doseLogs: [buildDoseLog()],
    });
    await openLogSegment('Dose');

    await pressButton('Log dose');
    await pressRadio('Tomorrow');
    await pressButton('Save dose');

    expect(listLoggedDoses()).toEqual(['2027-01-11 taken', '2027-01-12 taken']);
  });

  it('logs a late dose against the skipped one and keeps its note', async () => {
    const doseLogs = [buildDoseLog({ status: 'skipped', note: 'No pen' })];
    await renderApp({ now: '2027-01-12T09:00', records: { doseLogs } });

    await pressButton('Taken');
    await pressRadio('Yesterday');
    await pressButton('Save dose');

    expect(doseLogStore.getRecords()).toMatchObject([
      { dueDate: '2027-01-11', status: 'taken', note: 'No pen' },
    ]);
  });

  it('says that an unscheduled dose on a dose day counts as that day’s dose', async () => {
    await renderWithSchedule(buildPillSchedule({ time: '22:00' }), { now: '2027-01-12T07:00' });

    await pressButton('Taken');

    expect(screen.getByRole('radio', { name: 'Not on my schedule' })).toHaveTextContent(
      /Still counts as the dose due today/,
    );
  });

  it('asks about a nearby dose that was stored after the form opened', async () => {
    const { dialog } = await renderApp();
    await openLogSegment('Dose');
    await pressButton('Log dose');
    await act(() => doseLogStore.saveRecord(buildDoseLog({ site: 'left_arm' })));
    dialog.confirm.mockResolvedValue(false);

    await pressButton('Save dose');

    expect(doseLogStore.getRecords()).toMatchObject([{ site: 'left_arm' }]);
  });

  it('restores a taken dose on Undo after it is changed to skipped', async () => {
    await renderApp({ records: { doseLogs: [buildDoseLog({ site: 'left_arm' })] } });
    await openLogSegment('Dose');
    await pressButton(/^Taken · Today/);
    await pressButton(/^Monday, Jan 11, Taken/);
    await pressRadio('Skipped');
    await pressButton('Save dose');

    await pressButton('Undo');

    expect(doseLogStore.getRecords()).toMatchObject([{ status: 'taken', site: 'left_arm' }]);
  });

  it('refuses a time in the future', async () => {
    await renderApp();
    await openLogSegment('Dose');
    await pressButton('Log dose');

    await pickValue('Time', '21:00');
    await pressButton('Save dose');

    expect(screen.getByText('Choose a time that has already passed.')).toBeOnTheScreen();
  });

  it('gives a backdated dose the strength of its own date', async () => {
    const medicationSchedules = [
      buildSchedule({ id: 'old', startDate: '2027-01-04', endDate: '2027-01-10', doseStrength: '2.5 mg' }),
      buildSchedule({ doseStrength: '5 mg' }),
    ];
    await renderApp({ records: { medicationSchedules } });
    await openLogSegment('Dose');
    await pressButton('Log dose');

    await pickValue('Date', '2027-01-04');

    expect(screen.getByLabelText('Strength')).toHaveDisplayValue('2.5 mg');
  });

  it('does not mark today’s dose when the date is moved to last week', async () => {
    await renderWithSchedule(buildSchedule({ startDate: '2027-01-04' }));
    await openLogSegment('Dose');
    await pressButton('Log dose');

    await pickValue('Date', '2027-01-04');
    await pressButton('Save dose');

    expect(listLoggedDoses()).toEqual([]);
  });
});

describe('injection site', () => {
  it('is saved with the note after Taken', async () => {
    await renderApp();
    await pressButton('Taken');

    await pressButton('Add injection site');
    await pressRadio(/^Left thigh/);
    await fillField('Note', 'No sting');
    await pressButton('Save dose');

    expect(doseLogStore.getRecords()).toMatchObject([{ site: 'left_thigh', note: 'No sting' }]);
  });

  it('says when it was last used', async () => {
    await renderApp({ records: { doseLogs: [buildDoseLog({ dueDate: '2027-01-04', site: 'left_thigh' })] } });
    await pressButton('Taken');

    await pressButton('Add injection site');

    expect(
      screen.getByRole('radio', { name: 'Left thigh. Last used on Jan 4 · 1 week ago' }),
    ).toBeOnTheScreen();
  });

  it('is not offered for a pill', async () => {
    await renderWithSchedule(buildPillSchedule());

    await pressButton('Taken');

    expect(screen.queryByRole('button', { name: 'Add injection site' })).toBeNull();
  });
});
