import { screen } from '@testing-library/react-native';

import { buildDoseLog, buildPillSchedule, buildSchedule, buildTimestamp } from '@test/factories';
import { doublePressButton, pressButton } from '@test/interactions';
import { advanceTime, renderApp } from '@test/renderApp';
import { setTimeZone } from '@test/timeZone';

import { doseLogStore } from '../store';
import { listLoggedDoses, renderWithSchedule } from './fixtures';

describe('dose card', () => {
  it('logs the due dose with its strength in one tap', async () => {
    await renderWithSchedule(buildSchedule({ doseStrength: '5 mg' }));

    await pressButton('Taken');

    expect(doseLogStore.getRecords()).toMatchObject([
      { dueDate: '2027-01-11', status: 'taken', doseStrength: '5 mg' },
    ]);
  });

  it('logs one dose for a double tap', async () => {
    await renderApp();

    await doublePressButton('Taken');

    expect(listLoggedDoses()).toEqual(['2027-01-11 taken']);
  });

  it('makes the dose due again on Undo', async () => {
    await renderApp();
    await pressButton('Taken');

    await pressButton('Undo');

    expect(screen.getByText('Today, 8:00 AM')).toBeOnTheScreen();
  });

  it('logs the due dose as skipped', async () => {
    await renderApp();

    await pressButton('Skip');

    expect(listLoggedDoses()).toEqual(['2027-01-11 skipped']);
  });

  it('skips a future dose only when the user confirms', async () => {
    const { dialog } = await renderApp({ now: '2027-01-09T09:00' });
    dialog.confirm.mockResolvedValue(false);

    await pressButton('Skip');

    expect(listLoggedDoses()).toEqual([]);
  });

  it('marks last night’s pill when Taken is pressed at 00:20', async () => {
    await renderWithSchedule(buildPillSchedule({ time: '22:00' }), { now: '2027-01-12T00:20' });

    await pressButton('Taken');

    expect(listLoggedDoses()).toEqual(['2027-01-11 taken']);
  });

  it('requires a choice between last night’s pill and tonight’s at 07:00', async () => {
    await renderWithSchedule(buildPillSchedule({ time: '22:00' }), { now: '2027-01-12T07:00' });

    await pressButton('Taken');
    await pressButton('Save dose');

    expect(screen.getByText('Choose which dose this is.')).toBeOnTheScreen();
  });

  it('does not show a pill taken at 06:45 as due at 07:00', async () => {
    await renderWithSchedule(buildPillSchedule({ time: '07:00' }), { now: '2027-01-12T06:45' });

    await pressButton('Taken');
    await advanceTime(15 * 60_000);

    expect(screen.getByText('Tomorrow, 7:00 AM')).toBeOnTheScreen();
  });

  it('does not report a taken pill as skipped after travel west across the date line', async () => {
    setTimeZone('Pacific/Auckland');
    const doseLogs = [buildDoseLog(), buildDoseLog({ dueDate: '2027-01-12' })];
    setTimeZone('Pacific/Honolulu');

    await renderWithSchedule(buildPillSchedule(), { now: '2027-01-11T21:00', doseLogs });

    expect(screen.queryByText('Today’s dose is logged as skipped')).toBeNull();
  });

  it('says that today’s dose is skipped', async () => {
    await renderApp({ records: { doseLogs: [buildDoseLog({ status: 'skipped' })] } });

    expect(screen.getByText('Today’s dose is logged as skipped')).toBeOnTheScreen();
  });

  it('counts down the wait before food after a pill', async () => {
    await renderWithSchedule(buildPillSchedule({ foodDelayMinutes: 30 }));
    await pressButton('Taken');

    await advanceTime(60_000);

    expect(screen.getByText('29 minutes until food or drink')).toBeOnTheScreen();
  });
});

describe('a dose close to another', () => {
  const doseLogs = [buildDoseLog({ dueDate: '2027-01-04', takenAt: buildTimestamp('2027-01-09', '18:00') })];

  it('shows the other dose in the confirmation', async () => {
    const { dialog } = await renderApp({ records: { doseLogs } });

    await pressButton('Taken');

    expect(dialog.confirm.mock.calls[0][0].message).toMatch(/taken on Jan 9 at 6:00\sPM/);
  });

  it.each([
    ['is logged when the user confirms', true, ['2027-01-04 taken', '2027-01-11 taken']],
    ['is not logged when the user cancels', false, ['2027-01-04 taken']],
  ])('%s', async (_title, isConfirmed, expectedDoses) => {
    const { dialog } = await renderApp({ records: { doseLogs } });
    dialog.confirm.mockResolvedValue(isConfirmed);

    await pressButton('Taken');

    expect(listLoggedDoses()).toEqual(expectedDoses);
  });
});
