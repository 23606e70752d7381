import { act, screen } from '@testing-library/react-native';

import { weightStore } from '@/features/weight/store';
import { readSnapshot } from '@/storage';
import { allowConsoleError } from '@test/console';
import { buildDoseLog, buildWeightEntry, TODAY } from '@test/factories';
import { doublePressButton, pressButton, pressRadio, pressSwitch } from '@test/interactions';
import { advanceTime, renderApp, restartApp } from '@test/renderApp';
import { failWrite } from '@test/storageFaults';

import { buildMealsCsv, readFixture } from './fixtures';

const SHOTSY_FILE = { text: readFixture('shotsy-us.csv') };
const SHOTSY_COUNTS = { weightEntries: 2, mealEntries: 1, doseLogs: 2, moodCheckins: 1 };

async function openImportScreen() {
  await pressButton('Settings');
  await pressButton('Import from another app');
}

async function chooseFile(services, file) {
  services.files.setPickedFile({ name: 'export.csv', ...file });
  await openImportScreen();
  await pressButton('Choose a CSV file');
}

async function renderWithFile(file, appOptions) {
  const services = await renderApp(appOptions);
  await chooseFile(services, file);
  return services;
}

async function countStoredRecords() {
  const snapshot = await readSnapshot();
  return Object.fromEntries(Object.keys(SHOTSY_COUNTS).map((name) => [name, snapshot[name].length]));
}

async function readStartWeightKg() {
  return (await readSnapshot()).profile[0].value.startWeightKg;
}

describe('the preview', () => {
  it('says what was found, when, and that water is left out', async () => {
    await renderWithFile(SHOTSY_FILE, {
      records: { weightEntries: [buildWeightEntry({ date: '2026-03-30' })] },
    });

    expect(screen.getByRole('heading', { name: '5 new entries' })).toBeOnTheScreen();
    expect(screen.getByText('Mar 2, 2026 to Mar 30, 2026')).toBeOnTheScreen();
    expect(screen.getByText('1 already here · 99.8 kg to 98.9 kg')).toBeOnTheScreen();
    expect(screen.getByText(/Water isn’t imported/)).toBeOnTheScreen();
  });

  it('says that a skipped dose stays skipped', async () => {
    await renderWithFile(
      { text: `Date,Shot\n${TODAY},Wegovy` },
      { records: { doseLogs: [buildDoseLog({ status: 'skipped' })] } },
    );

    expect(screen.getByText(/skipped stay that way, which leaves out 1 dose/)).toBeOnTheScreen();
  });

  it('rejects a date after today', async () => {
    await renderWithFile({ text: 'Date,Shot\n2027-01-18,Wegovy' });

    expect(screen.getByText('Jan 18, 2027 is in the future.')).toBeOnTheScreen();
  });

  it('renders only the first of thousands of rejected rows', async () => {
    await renderWithFile({ text: buildMealsCsv({ rowCount: 2000, kcal: 9000 }) });

    expect(screen.getByText('2,000 lines')).toBeOnTheScreen();
    expect(screen.getAllByText(/^Line \d/)).toHaveLength(10);
  });
});

describe('an ambiguous file', () => {
  beforeEach(() => renderWithFile({ text: readFixture('ambiguous.csv') }));

  it('needs every answer', async () => {
    await pressRadio('Pounds');

    expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
  });

  it('is read as the user answers', async () => {
    await pressRadio('Pounds');
    await pressRadio('Day first');
    await pressButton('Continue');

    expect(screen.getByText('Apr 3, 2026 to Jun 5, 2026')).toBeOnTheScreen();
    expect(screen.getByText('63.5 kg to 62.6 kg')).toBeOnTheScreen();
  });
});

describe('importing', () => {
  it('stores each record once after a double tap', async () => {
    const services = await renderWithFile(SHOTSY_FILE);

    await doublePressButton('Import 6 entries');
    await restartApp(services);

    expect(await countStoredRecords()).toEqual(SHOTSY_COUNTS);
  });

  it('finds nothing new the second time', async () => {
    await renderWithFile(SHOTSY_FILE);

    await pressButton('Import 6 entries');
    await pressButton('Import another file');

    expect(screen.getByRole('heading', { name: 'Nothing new to add' })).toBeOnTheScreen();
  });

  it('keeps a weight that was saved after the preview', async () => {
    await renderWithFile(SHOTSY_FILE);
    await act(() => weightStore.saveRecord(buildWeightEntry({ date: '2026-03-30', kg: 97 })));

    await pressButton('Import 6 entries');

    expect(weightStore.findRecord('2026-03-30').kg).toBe(97);
  });

  it('keeps the start weight by default', async () => {
    await renderWithFile(SHOTSY_FILE);

    await pressButton('Import 6 entries');

    expect(await readStartWeightKg()).toBe(90);
  });

  it('sets the earliest weight as the start weight on request', async () => {
    await renderWithFile(SHOTSY_FILE);

    await pressSwitch(/^Use 99.8 kg as my start weight/);
    await pressButton('Import 6 entries');

    expect(await readStartWeightKg()).toBe(99.79);
  });

  it('shows its progress and stays open until the last write has finished', async () => {
    const { keyValueStorage } = await renderWithFile(SHOTSY_FILE);
    const { setItem } = keyValueStorage;
    keyValueStorage.setItem = (key, value) =>
      key.includes('doseLogs') ? new Promise(() => {}) : setItem(key, value);

    await pressButton('Import 6 entries');
    await pressButton('Back');
    await advanceTime();

    expect(screen.getByRole('progressbar', { name: 'Adding your history' })).toHaveAccessibilityValue({
      now: 50,
    });
  });
});

describe('after a write fails midway', () => {
  let services;

  beforeEach(async () => {
    services = await renderWithFile({ text: buildMealsCsv({ rowCount: 700 }) });
    failWrite(services.keyValueStorage, { successCount: 3 });
    await pressButton('Import 700 entries');
  });

  it('completes on retry, without duplicates', async () => {
    await pressButton('Try again');
    await restartApp(services);

    expect(await countStoredRecords()).toMatchObject({ mealEntries: 700 });
  });

  it('completes from the same file after a restart, without duplicates', async () => {
    await restartApp(services);

    await chooseFile(services, { text: buildMealsCsv({ rowCount: 700 }) });
    await pressButton(/^Import \d+ entries$/);

    expect(await countStoredRecords()).toMatchObject({ mealEntries: 700 });
  });
});

describe('refusals', () => {
  it('explains how to save a workbook as CSV, and changes nothing', async () => {
    const services = await renderApp();
    const snapshot = await readSnapshot();

    await chooseFile(services, { text: `PK\u0003\u0004${SHOTSY_FILE.text}` });

    expect(screen.getByRole('heading', { name: 'Save it as CSV first' })).toBeOnTheScreen();
    expect(await readSnapshot()).toEqual(snapshot);
  });

  it('refuses a file over 50 MB without reading it', async () => {
    const { files } = await renderApp();
    const readText = jest.fn();
    files.pickFile = async () => ({ sizeBytes: 52_428_801, readText });
    await openImportScreen();

    await pressButton('Choose a CSV file');

    expect(screen.getByRole('heading', { name: 'That file is too large' })).toBeOnTheScreen();
    expect(readText).not.toHaveBeenCalled();
  });

  it('says when the file cannot be read', async () => {
    allowConsoleError(/Injected read failure/);
    const { files } = await renderApp();
    files.pickFile = async () => ({
      sizeBytes: 1,
      readText: () => Promise.reject(new Error('Injected read failure')),
    });
    await openImportScreen();

    await pressButton('Choose a CSV file');

    expect(screen.getByRole('heading', { name: 'We couldn’t open that file' })).toBeOnTheScreen();
  });
});
