import { act, screen } from '@testing-library/react-native';

import { doseLogStore } from '@/features/medication/store';
import { buildPillSchedule } from '@test/factories';
import { fillField, pressButton } from '@test/interactions';
import { advanceTime, renderApp, setAppState } from '@test/renderApp';

function buildTap(kind, deliveredAt = '2027-01-11T08:00') {
  return { kind, time: '08:00', deliveredAt: new Date(deliveredAt) };
}

async function tapNotification({ reminderScheduler }, tap) {
  await act(async () => reminderScheduler.tapNotification(tap));
  await advanceTime();
}

/** Includes forms beneath another screen or the device lock. */
function countWaterForms() {
  return screen.queryAllByLabelText('Save water', { includeHiddenElements: true }).length;
}

it('opens the matching form while the app is running', async () => {
  const services = await renderApp();

  await tapNotification(services, buildTap('meal'));

  expect(screen.getByRole('button', { name: 'Save meal' })).toBeOnTheScreen();
});

it('hides an open sheet, which would cover the form', async () => {
  const services = await renderApp();
  await pressButton(/^Energy balance/);

  await tapNotification(services, buildTap('meal'));

  expect(screen.queryByText('At rest', { includeHiddenElements: true })).toBeNull();
});

it('opens the notified dose from a cold start', async () => {
  await renderApp({
    prepare: ({ reminderScheduler }) => reminderScheduler.tapNotification(buildTap('medication')),
  });

  await pressButton('Save dose');

  expect(doseLogStore.getRecords()).toMatchObject([{ dueDate: '2027-01-11', status: 'taken' }]);
});

it('does not open a second copy of a form that is beneath another', async () => {
  const services = await renderApp();
  await tapNotification(services, buildTap('water'));
  await tapNotification(services, buildTap('meal'));

  await tapNotification(services, buildTap('water'));

  expect(countWaterForms()).toBe(1);
});

it('does not retarget an open dose form', async () => {
  const services = await renderApp({
    now: '2027-01-12T07:30',
    records: { medicationSchedules: [buildPillSchedule()] },
  });
  await tapNotification(services, buildTap('medication', '2027-01-11T08:00'));

  await tapNotification(services, buildTap('medication', '2027-01-12T07:30'));
  await pressButton('Save dose');

  expect(doseLogStore.getRecords()).toMatchObject([{ dueDate: '2027-01-11' }]);
});

it('keeps the text typed in a form of another kind', async () => {
  const services = await renderApp();
  await pressButton('Add meal');
  await fillField('Calories', '500');

  await tapNotification(services, buildTap('water'));
  await pressButton('Close');

  expect(screen.getByLabelText('Calories')).toHaveDisplayValue('500');
});

describe('with the device lock on', () => {
  async function tapWhileLocked() {
    const services = await renderApp({ profile: { deviceLock: true } });
    services.deviceLock.authenticateOwner.mockResolvedValueOnce('refused');
    await setAppState('background');
    await tapNotification(services, buildTap('water'));
    await setAppState('active');
  }

  it('opens no form before the unlock', async () => {
    await tapWhileLocked();

    expect(countWaterForms()).toBe(0);
  });

  it('opens the form after the unlock', async () => {
    await tapWhileLocked();

    await pressButton('Unlock');

    expect(screen.getByRole('button', { name: 'Save water' })).toBeOnTheScreen();
  });
});
