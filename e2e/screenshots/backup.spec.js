const { readFile } = require('node:fs/promises');

const { test } = require('../support/test');

const TOAST_DURATION_MS = 6000;

async function openExport(app) {
  await app.pressButton('Settings');
  await app.pressButton(/^Export data/);
}

async function exportText(app) {
  const [download] = await Promise.all([app.page.waitForEvent('download'), app.pressButton('Export backup')]);
  return readFile(await download.path(), 'utf8');
}

async function pickFile(app, text) {
  await app.chooseFile(/^Choose \w+ file$/, {
    name: 'backup.json',
    mimeType: 'application/json',
    buffer: Buffer.from(text),
  });
}

/** Runs in the page, and makes a method of IndexedDB throw. */
function breakIndexedDb(methodName) {
  globalThis.IDBObjectStore.prototype[methodName] = () => {
    throw new Error('Injected storage failure');
  };
}

test('export, delete and restore', async ({ app, page }) => {
  await app.open({ demo: {} });
  await app.pressButton('Settings');
  await app.getControl('button', 'Delete all data').scrollIntoViewIfNeeded();
  await app.captureScreen('backup-settings');
  await app.pressButton(/^Export data/);
  await app.captureScreen('backup-export');
  const text = await exportText(app);
  await app.captureScreen('backup-exported');
  await app.pressButton('Back');

  await app.pressButton('Delete all data');
  await app.getText('Your data has been deleted').waitFor();
  await app.captureScreen('backup-deleted');
  await page.clock.fastForward(TOAST_DURATION_MS);
  await app.pressButton('Restore a backup');
  await app.captureScreen('backup-restore');
  await pickFile(app, text);
  await app.captureScreen('backup-preview');
  await app.pressButton('Restore this backup');
  await app.getText('Backup restored').waitFor();
  await app.captureScreen('backup-restored');

  await app.pressButton('Taken');
  await app.getText('Dose logged as taken').waitFor();
  await page.clock.fastForward(TOAST_DURATION_MS);
  await app.pressButton('Settings');
  await app.pressButton('Restore a backup');
  await pickFile(app, text);
  await app.captureScreen('backup-preview-replacing');
  app.allowedConsolePatterns.push(/Injected storage failure/);
  await page.evaluate(breakIndexedDb, 'put');
  await app.pressButton('Restore this backup');
  await app.captureScreen('backup-restore-failed');
  await Promise.all([page.waitForEvent('filechooser'), app.pressButton('Choose another file')]);
  await app.pressButton('Dismiss message');
  await app.captureScreen('backup-opening');
});

test('refused files', async ({ app }) => {
  await app.open({ demo: { dayCount: 14 } });
  await openExport(app);
  const text = await exportText(app);
  await app.pressButton('Back');
  await app.pressButton('Restore a backup');

  for (const [reason, fileText] of Object.entries({
    truncated: text.slice(0, -1),
    corrupt: text.replace('"slot":"lunch"', '"slot":7'),
    newer: '{"format":"evenpace-backup","schemaVersion":99}',
    foreign: '{"weights":[]}',
    spreadsheet: 'Date,Weight\n2027-01-04,90',
  })) {
    await pickFile(app, fileText);
    await app.captureScreen(`backup-refused-${reason}`);
  }
});

test('storage faults', async ({ app, page }) => {
  app.allowedConsolePatterns.push(/Injected storage failure/);
  await app.open({ demo: {} });
  await page.evaluate(async () => {
    const { keyValueStorage } = globalThis.evenpaceDev.services;
    const keys = await keyValueStorage.getAllKeys();
    const decemberKey = keys.find((key) => key.endsWith(':mealEntries:2026-12'));
    await keyValueStorage.setItem(decemberKey, '[{');
  });
  await app.restart();
  await app.getText('Some saved data couldn’t be read').waitFor();
  await app.captureScreen('storage-corrupt');
  await openExport(app);
  await app.captureScreen('backup-export-incomplete');
  await app.pressButton('Back');
  await app.pressButton('Back');

  await page.evaluate(breakIndexedDb, 'put');
  await app.pressButton('Add 250 ml of water');
  await app.captureScreen('storage-save-failed');

  await page.addInitScript(breakIndexedDb, 'get');
  await app.restart();
  await app.getText('We couldn’t open your logs').waitFor();
  await app.captureScreen('storage-read-failed');
});
