import { screen } from '@testing-library/react-native';

import { buildDoseLog, buildPillSchedule, buildSchedule, buildTimestamp } from '@test/factories';
import { fillField, pickValue, pressButton, pressRadio } from '@test/interactions';
import { renderApp, resumeAppAt } from '@test/renderApp';

async function openMedication({ now, schedule = buildSchedule(), doseLogs = [buildDoseLog()] } = {}) {
  await renderApp({ now, records: { medicationSchedules: [schedule], doseLogs } });
  await pressButton(/Open medication$/);
}

async function saveAndReturnToToday() {
  await pressButton('Save medication');
  await pressButton('Back');
}

it('makes no second pill due today when the time changes after Taken', async () => {
  await openMedication({ schedule: buildPillSchedule() });

  await pressButton('Edit');
  await pickValue('Time', '20:00');
  await saveAndReturnToToday();

  expect(screen.getByText('Tomorrow, 8:00 PM')).toBeOnTheScreen();
});

it('keeps Monday’s dose taken when it was logged on Sunday and the strength changes', async () => {
  await openMedication({
    now: '2027-01-10T21:00',
    schedule: buildSchedule({ startDate: '2027-01-05' }),
    doseLogs: [buildDoseLog({ takenAt: buildTimestamp('2027-01-10', '20:00') })],
  });

  await pressButton('Edit');
  await fillField('Strength', '5 mg');
  await saveAndReturnToToday();

  expect(screen.getByText('Mon, Jan 18, 8:00 AM')).toBeOnTheScreen();
});

it('requires the next dose date when the weekday changes', async () => {
  await openMedication();

  await pressButton('Edit');
  await pressRadio('Tuesday');
  await pressButton('Save medication');

  expect(screen.getByText('Choose the date of your next dose.')).toBeOnTheScreen();
});

it('shows the days since the last dose beside each possible date', async () => {
  await openMedication();

  await pressButton('Edit');
  await pressRadio('Tuesday');

  expect(screen.getByRole('radio', { name: 'Tuesday, Jan 19' })).toHaveTextContent(
    /8 days after your last dose/,
  );
});

it('keeps a chosen future start through a later strength edit', async () => {
  await openMedication();
  await pressButton('Edit');
  await pressRadio('Tuesday');
  await pressRadio('Tuesday, Jan 19');
  await pressButton('Save medication');

  await pressButton('Edit');
  await fillField('Strength', '5 mg');
  await saveAndReturnToToday();

  expect(screen.getByText('Tue, Jan 19, 8:00 AM')).toBeOnTheScreen();
});

it('adds no missed dose during a pause', async () => {
  await openMedication();
  await pressButton('Pause schedule');

  await resumeAppAt('2027-01-29T09:00');

  expect(screen.queryByRole('button', { name: /^Missed/ })).toBeNull();
});

it('resumes on the date that the user picks', async () => {
  await openMedication();
  await pressButton('Pause schedule');

  await pressButton('Resume');
  await pressRadio('Monday, Jan 25');
  await saveAndReturnToToday();

  expect(screen.getByText('Mon, Jan 25, 8:00 AM')).toBeOnTheScreen();
});

it('keeps the history when the user switches to a pill', async () => {
  await openMedication({
    doseLogs: [buildDoseLog({ doseStrength: '5 mg', site: 'left_arm', note: 'Easy' })],
  });

  await pressButton('Switch medication');
  await pressRadio('Daily pill');
  await pickValue('Next dose', '2027-01-18');
  await pressButton('Save medication');
  await pressButton('See all doses');

  expect(
    screen.getByRole('button', { name: 'Taken · Today, 8:00 AM · 5 mg · Left upper arm · Easy' }),
  ).toBeOnTheScreen();
});

it('names the previous medication while its last dose is still due', async () => {
  const medicationSchedules = [
    buildSchedule({ id: 'old', name: 'Old pen', endDate: '2027-01-11' }),
    buildSchedule({ name: 'New pen', startDate: '2027-01-18' }),
  ];

  await renderApp({ now: '2027-01-12T09:00', records: { medicationSchedules } });

  expect(screen.getByText('Old pen')).toBeOnTheScreen();
});

it('offers no injection site for today’s pill after a switch to injections', async () => {
  const medicationSchedules = [
    buildPillSchedule({ id: 'old', endDate: '2027-01-11' }),
    buildSchedule({ startDate: '2027-01-18' }),
  ];

  await renderApp({ records: { medicationSchedules, doseLogs: [buildDoseLog()] } });

  expect(screen.queryByRole('button', { name: 'Add injection site' })).toBeNull();
});

describe('with next Monday’s injection skipped in advance', () => {
  const doseLogs = [buildDoseLog(), buildDoseLog({ dueDate: '2027-01-18', status: 'skipped' })];

  it('makes the first pill due on that Monday after a switch', async () => {
    await openMedication({ doseLogs });

    await pressButton('Switch medication');
    await pressRadio('Daily pill');
    await pickValue('Next dose', '2027-01-18');
    await saveAndReturnToToday();

    expect(screen.getByText('Mon, Jan 18, 8:00 AM')).toBeOnTheScreen();
  });

  it('keeps the skip through a strength edit', async () => {
    await openMedication({ doseLogs });

    await pressButton('Edit');
    await fillField('Strength', '5 mg');
    await saveAndReturnToToday();

    expect(screen.getByText('Mon, Jan 25, 8:00 AM')).toBeOnTheScreen();
  });
});

it('does not offer a dose that was taken early as the next one', async () => {
  await openMedication({
    now: '2027-01-10T21:00',
    schedule: buildSchedule({ startDate: '2027-01-05' }),
    doseLogs: [buildDoseLog({ takenAt: buildTimestamp('2027-01-10', '20:00') })],
  });
  await pressButton('Pause schedule');

  await pressButton('Resume');

  expect(screen.queryByRole('radio', { name: 'Tomorrow' })).toBeNull();
});

it('asks for the next dose date again when the chosen one has passed', async () => {
  await openMedication({ now: '2027-01-12T23:58' });
  await pressButton('Edit');
  await pressRadio('Tuesday');
  await pressRadio('Today');
  await resumeAppAt('2027-01-13T00:01');

  await pressButton('Save medication');

  expect(screen.getByText('Choose the date of your next dose.')).toBeOnTheScreen();
});
