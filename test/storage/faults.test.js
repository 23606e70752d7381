import { screen } from '@testing-library/react-native';
import { reloadAppAsync } from 'expo';

import { waterStore } from '@/features/hydration/store';
import { METADATA_KEY } from '@/storage/keys';

import { allowConsoleError } from '../console';
import { buildWaterEntry } from '../factories';
import { pressButton } from '../interactions';
import { renderApp, restartApp } from '../renderApp';
import { failWrite } from '../storageFaults';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), reloadAppAsync: jest.fn(async () => {}) }));

function renderAppWithDrinks() {
  const dates = ['2026-10-05', '2026-11-05', '2026-12-05', '2027-01-11'];
  return renderApp({ records: { waterEntries: dates.map((date) => buildWaterEntry({ date, ml: 500 })) } });
}

/** Removes the last character of January's drinks, and returns the text that remains. */
function truncateJanuary({ items }) {
  const key = [...items.keys()].find((storedKey) => storedKey.endsWith(':waterEntries:2027-01'));
  items.set(key, items.get(key).slice(0, -1));
  return items.get(key);
}

describe('a write that rejects', () => {
  it('is reported and does not look saved', async () => {
    failWrite((await renderAppWithDrinks()).keyValueStorage);

    await pressButton('Add 250 ml of water');

    expect(screen.getByText(/^That wasn’t saved/)).toBeOnTheScreen();
    expect(screen.getByLabelText('500 of 2,250 ml, Water')).toBeOnTheScreen();
  });

  it('is stored once by Retry', async () => {
    const services = await renderAppWithDrinks();
    failWrite(services.keyValueStorage);
    await pressButton('Add 250 ml of water');

    await pressButton('Retry');
    await restartApp(services);

    expect(screen.getByLabelText('750 of 2,250 ml, Water')).toBeOnTheScreen();
  });
});

describe('a read that rejects at launch', () => {
  async function restartWithReadFailure(services) {
    allowConsoleError(/Injected read failure/);
    jest.spyOn(services.keyValueStorage, 'getItem').mockRejectedValueOnce(new Error('Injected read failure'));
    await restartApp(services);
  }

  it('shows a message and preserves the stored bytes', async () => {
    const services = await renderAppWithDrinks();
    const originalItems = new Map(services.keyValueStorage.items);

    await restartWithReadFailure(services);

    expect(screen.getByText('We couldn’t open your logs')).toBeOnTheScreen();
    expect(services.keyValueStorage.items).toEqual(originalItems);
  });

  it('reloads the app on Try again, so that iOS lists the key again', async () => {
    await restartWithReadFailure(await renderAppWithDrinks());

    await pressButton('Try again');

    expect(reloadAppAsync).toHaveBeenCalledTimes(1);
  });

  it('stays on the message when skipping is not confirmed', async () => {
    const services = await renderAppWithDrinks();
    await restartWithReadFailure(services);
    services.dialog.confirm.mockResolvedValueOnce(false);

    await pressButton('Skip what can’t be read');

    expect(screen.getByText('We couldn’t open your logs')).toBeOnTheScreen();
  });

  it('loads the readable entries when skipping is confirmed', async () => {
    await restartWithReadFailure(await renderAppWithDrinks());

    await pressButton('Skip what can’t be read');

    expect(screen.getByLabelText('500 of 2,250 ml, Water')).toBeOnTheScreen();
  });
});

describe('a partition without its last character', () => {
  it('is reported with its month', async () => {
    const services = await renderAppWithDrinks();
    truncateJanuary(services.keyValueStorage);

    await restartApp(services);

    expect(screen.getByText(/^Some entries from January 2027 may be missing/)).toBeOnTheScreen();
  });

  it('keeps its bytes when an entry is saved to that month', async () => {
    const services = await renderAppWithDrinks();
    const truncatedText = truncateJanuary(services.keyValueStorage);
    await restartApp(services);

    await pressButton('Add 250 ml of water');

    expect([...services.keyValueStorage.items.values()]).toContain(truncatedText);
  });
});

it('loads every entry when the metadata key is missing', async () => {
  const services = await renderAppWithDrinks();
  services.keyValueStorage.items.delete(METADATA_KEY);

  await restartApp(services);

  expect(screen.getByLabelText('500 of 2,250 ml, Water')).toBeOnTheScreen();
  expect(waterStore.getRecords()).toHaveLength(4);
});

it('asks for an update when a newer version wrote the data', async () => {
  const services = await renderAppWithDrinks();
  allowConsoleError(/Unsupported schemaVersion 99/);
  services.keyValueStorage.items.set(METADATA_KEY, '{"schemaVersion":99,"generation":2}');

  await restartApp(services);

  expect(screen.getByText(/saved by a newer version of Evenpace/)).toBeOnTheScreen();
});
