import { act, screen } from '@testing-library/react-native';

import { deleteWaterEntry } from '@/features/hydration/actions';
import { waterStore } from '@/features/hydration/store';
import { signInAsPro } from '@test/accounts';
import { buildWaterEntry } from '@test/factories';
import { pressButton } from '@test/interactions';
import { advanceTime, renderApp, restartApp } from '@test/renderApp';
import { failWrite } from '@test/storageFaults';

async function renderSettingsWithData(options) {
  const services = await renderApp({ records: { waterEntries: [buildWaterEntry()] }, ...options });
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
