import { screen } from '@testing-library/react-native';

import { waterStore } from '@/features/hydration/store';
import { createReminder } from '@/features/reminders/utils/reminders';
import { signInAsPro } from '@test/accounts';
import { allowConsoleError } from '@test/console';
import { buildWaterEntry } from '@test/factories';
import { doublePressButton, pressButton } from '@test/interactions';
import { renderApp, restartApp } from '@test/renderApp';
import { failWrite } from '@test/storageFaults';

import { buildBackupContent } from './support';

const CSV_TEXT = 'Date,Weight\n2027-01-04,90';

const buildDrinks = (count) => Array.from({ length: count }, () => buildWaterEntry({ ml: 100 }));
const buildBackupText = (stores) => JSON.stringify(buildBackupContent(stores));

async function openExport() {
  await pressButton('Settings');
  await pressButton(/^Export data/);
}

/** Starts on Welcome or in Settings. */
async function pickFile({ files }, text) {
  files.setPickedFile({ name: 'backup.json', text });
  await pressButton('Restore a backup');
  await pressButton('Choose backup file');
}

/** Stores 5 drinks, and picks a file in Settings: by default a backup of 100. */
async function renderPickedFile(text = buildBackupText({ waterEntries: buildDrinks(100) })) {
  const services = await renderApp({ records: { waterEntries: buildDrinks(5) } });
  await pressButton('Settings');
  await pickFile(services, text);
  return services;
}

describe('export', () => {
  it('shares one dated file on a double tap', async () => {
    const { files } = await renderApp();
    await openExport();

    await doublePressButton('Export backup');

    expect(files.temporaryFiles).toMatchObject([{ fileName: 'evenpace-backup-2027-01-11.json' }]);
  });

  it('leaves out the account, its tokens and the entitlement', async () => {
    const { files } = await renderApp({ prepare: signInAsPro });
    await openExport();

    await pressButton('Export backup');

    expect(files.temporaryFiles[0].text).not.toMatch(/account|token|entitlement|installation|@/i);
  });

  it('shows its date in Settings after a restart', async () => {
    const services = await renderApp();
    await openExport();
    await pressButton('Export backup');

    await restartApp(services, { now: '2027-01-20T09:00' });
    await pressButton('Settings');

    expect(screen.getByText('Last exported on Jan 11')).toBeOnTheScreen();
  });

  it('has its temporary file removed at the next launch', async () => {
    const services = await renderApp();
    await openExport();
    await pressButton('Export backup');

    await restartApp(services);

    expect(services.files.temporaryFiles).toEqual([]);
  });

  it('reports a failure and records no date', async () => {
    const { files } = await renderApp();
    allowConsoleError(/Injected share failure/);
    jest.spyOn(files, 'shareJson').mockRejectedValue(new Error('Injected share failure'));
    await openExport();

    await pressButton('Export backup');

    expect(screen.getByText(/^Your data wasn’t exported/)).toBeOnTheScreen();
    expect(screen.getByText('Not yet')).toBeOnTheScreen();
  });

  it('warns if a partition is quarantined', async () => {
    const { keyValueStorage } = await renderApp();
    keyValueStorage.items.set('evenpace:quarantine:1:evenpace:1:mealEntries:2026-12', '[{');

    await openExport();

    expect(screen.getByText('This backup may be incomplete')).toBeOnTheScreen();
  });
});

describe('restore', () => {
  it('previews the date and the counts beside what it would replace', async () => {
    await renderPickedFile();

    expect(screen.getByText(/^Jan 4, 6:30\sPM$/)).toBeOnTheScreen();
    expect(screen.getByText('100')).toBeOnTheScreen();
    expect(screen.getByText('5 on this phone now')).toBeOnTheScreen();
  });

  it('ends on Today with the restored entries, from Settings', async () => {
    await renderPickedFile();

    await pressButton('Restore this backup');

    expect(screen.getByLabelText('10,000 of 2,250 ml, Water')).toBeOnTheScreen();
  });

  it('ends on Today with the restored entries, from Welcome', async () => {
    await pickFile(await renderApp({ profile: null }), buildBackupText({ waterEntries: buildDrinks(3) }));

    await pressButton('Restore this backup');

    expect(screen.getByLabelText('300 of 2,250 ml, Water')).toBeOnTheScreen();
  });

  it('changes nothing if the user does not confirm', async () => {
    const { dialog } = await renderPickedFile();
    dialog.confirm.mockResolvedValue(false);

    await pressButton('Restore this backup');

    expect(waterStore.getRecords()).toHaveLength(5);
  });

  it('shows an error and keeps the original entries if the second write fails', async () => {
    const services = await renderPickedFile();
    failWrite(services.keyValueStorage, { successCount: 1 });

    await pressButton('Restore this backup');
    expect(screen.getByText(/^The backup wasn’t restored/)).toBeOnTheScreen();
    await restartApp(services);

    expect(screen.getByLabelText('500 of 2,250 ml, Water')).toBeOnTheScreen();
  });

  it('schedules a restored reminder once, even on a double tap', async () => {
    const reminder = createReminder({ id: 'water', kind: 'water', times: ['10:00'] });
    const { reminderScheduler } = await renderPickedFile(buildBackupText({ reminders: [reminder] }));
    reminderScheduler.configureDevice({ permission: 'granted' });

    await doublePressButton('Restore this backup');

    expect(reminderScheduler.calls.filter((call) => call.name === 'addRequest')).toHaveLength(1);
  });

  it('points a CSV file to Import', async () => {
    await renderPickedFile(CSV_TEXT);

    await pressButton('Go to Import');

    expect(screen.getByRole('heading', { name: /^Import/ })).toBeOnTheScreen();
  });

  it('points a CSV file to setup on a phone without a profile', async () => {
    await pickFile(await renderApp({ profile: null }), CSV_TEXT);

    await pressButton('Set up Evenpace first');

    expect(screen.getByRole('radio', { name: 'Lose weight' })).toBeOnTheScreen();
  });

  it('replaces the preview with the cause if the next file is refused', async () => {
    const { files } = await renderPickedFile();
    files.setPickedFile({ name: 'backup.json', text: buildBackupText().slice(0, -1) });

    await pressButton('Choose another file');

    expect(screen.getByText('That file is incomplete')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Restore this backup' })).toBeNull();
  });

  it('reports a file that cannot be read', async () => {
    const { files } = await renderPickedFile();
    allowConsoleError(/Injected read failure/);
    jest.spyOn(files, 'pickFile').mockRejectedValue(new Error('Injected read failure'));

    await pressButton('Choose another file');

    expect(screen.getByText('We couldn’t open that file')).toBeOnTheScreen();
  });
});
