import { act, screen } from '@testing-library/react-native';

import { deleteWaterEntry } from '@/features/hydration/actions';
import { waterStore } from '@/features/hydration/store';
import { createDemoSnapshot } from '@dev/demoData/createDemoSnapshot';

import { signInAsPro } from '../accounts';
import { TODAY } from '../factories';
import { pressButton } from '../interactions';
import { advanceTime, renderApp, restartApp } from '../renderApp';
import { completeSetup } from '../setupFlow';
import { failWrite } from '../storageFaults';

async function renderSettingsWithData(options) {
  const records = createDemoSnapshot({ now: new Date(`${TODAY}T09:00`), dayCount: 14, isEveryDayFull: true });
  const services = await renderApp({ records, ...options });
  await pressButton('Settings');
  return services;
}

/** Makes the next write wait, and returns the function that lets it proceed. */
function blockNextWrite(keyValueStorage) {
  let unblockWrite;
  const unblocked = new Promise((resolve) => {
    unblockWrite = resolve;
  });
  jest.spyOn(keyValueStorage, 'setItem').mockImplementationOnce(async (key, value) => {
    await unblocked;
    keyValueStorage.items.set(key, value);
  });
  return unblockWrite;
}

it('12: returns to Welcome after Delete all data, and to an empty Today after setup', async () => {
  await renderSettingsWithData();

  await pressButton('Delete all data');
  await completeSetup();

  expect(screen.getByLabelText('0 of 1,400 kcal, Calories')).toBeOnTheScreen();
  expect(screen.getByText('Log your first meal or glass of water.')).toBeOnTheScreen();
});

it('12: leaves no reminder to fire after Delete all data', async () => {
  const { reminderScheduler } = await renderSettingsWithData({
    prepare: (services) => services.reminderScheduler.configureDevice({ permission: 'granted' }),
  });
  expect(reminderScheduler.listPendingRequests()).not.toEqual([]);

  await pressButton('Delete all data');

  expect(reminderScheduler.listPendingRequests()).toEqual([]);
});

describe('Delete all data', () => {
  it('removes every key of a signed-in user', async () => {
    const { keyValueStorage } = await renderSettingsWithData({ prepare: signInAsPro });

    await pressButton('Delete all data');

    expect([...keyValueStorage.items.keys()]).toEqual([]);
  });

  it('removes cached exports and reports', async () => {
    const { files } = await renderSettingsWithData();
    await files.sharePdf({ fileName: 'report.pdf', html: '<p>90 kg</p>' });

    await pressButton('Delete all data');

    expect(files.temporaryFiles).toEqual([]);
  });

  it('changes nothing if the user does not confirm', async () => {
    const { dialog, keyValueStorage } = await renderSettingsWithData();
    const originalItems = new Map(keyValueStorage.items);
    dialog.confirm.mockResolvedValue(false);

    await pressButton('Delete all data');

    expect(keyValueStorage.items).toEqual(originalItems);
  });

  it('offers no Undo for a change that was queued behind it', async () => {
    const { keyValueStorage } = await renderSettingsWithData();
    const unblockWrite = blockNextWrite(keyValueStorage);
    await pressButton('Delete all data');

    await act(() => Promise.all([deleteWaterEntry(waterStore.getRecords()[0]), unblockWrite()]));
    await advanceTime();

    expect(screen.getByText('Your data has been deleted')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
  });

  it('asks again when it is retried after a failure', async () => {
    const services = await renderSettingsWithData();
    failWrite(services.keyValueStorage);
    await pressButton('Delete all data');

    await pressButton('Retry');
    await restartApp(services);

    expect(services.dialog.confirm).toHaveBeenCalledTimes(2);
    expect(screen.getByRole('button', { name: 'Get started' })).toBeOnTheScreen();
  });
});
