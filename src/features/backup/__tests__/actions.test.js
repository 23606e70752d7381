import * as fc from 'fast-check';

import { profileStore } from '@/features/profile/store';
import { ALL_STORES } from '@/shell/stores';
import { deleteAllRecords, openStorage, readSnapshot, restoreSnapshot } from '@/storage';
import { createDemoSnapshot } from '@dev/demoData/createDemoSnapshot';
import { createFakeFiles } from '@dev/fakes/createFakeFiles';
import { createMemoryStorage } from '@dev/fakes/createMemoryStorage';
import { buildMeal, buildProfile } from '@test/factories';
import { failWrite } from '@test/storageFaults';

import { exportBackup, readBackupFile, restoreBackup } from '../actions';
import { describeRefusal } from '../utils/describeRefusal';

const NOW = new Date('2027-01-11T22:00');
const SEED = 2027;

async function openWithSnapshot(snapshot = createDemoSnapshot({ now: NOW, dayCount: 4 })) {
  const keyValueStorage = createMemoryStorage();
  await openStorage({ keyValueStorage, stores: ALL_STORES });
  await restoreSnapshot(snapshot);
  return keyValueStorage;
}

async function exportText() {
  const files = createFakeFiles();
  await exportBackup(files);
  return files.temporaryFiles[0].text;
}

function readBackupText(text) {
  return readBackupFile({ sizeBytes: text.length, readText: async () => text });
}

it('returns identical data after export, deletion, restore and restart', async () => {
  const demoOptionsArbitrary = fc.record({
    dayCount: fc.integer({ min: 1, max: 70 }),
    routine: fc.constantFrom('weekly_injection', 'daily_pill'),
    unit: fc.constantFrom('metric', 'imperial'),
  });
  const mealFieldsArbitrary = fc.record({
    date: fc.constantFrom('2024-02-29', '2026-07-04', '2026-12-31', '2027-01-01'),
    time: fc.constantFrom('00:00', '23:59'),
    name: fc.option(fc.string({ unit: 'binary' })),
    proteinG: fc.option(fc.double({ min: 0, max: 200, noNaN: true })),
  });

  const property = fc.asyncProperty(
    demoOptionsArbitrary,
    fc.array(mealFieldsArbitrary),
    async (options, meals) => {
      const demoSnapshot = createDemoSnapshot({ now: NOW, ...options });
      const keyValueStorage = await openWithSnapshot({ ...demoSnapshot, mealEntries: meals.map(buildMeal) });
      const originalSnapshot = await readSnapshot();

      const text = await exportText();
      await deleteAllRecords();
      await restoreBackup((await readBackupText(text)).backup);
      await openStorage({ keyValueStorage, stores: ALL_STORES });

      expect(await readSnapshot()).toEqual(originalSnapshot);
    },
  );
  await fc.assert(property, { seed: SEED, numRuns: 20 });
});

it('refuses a mutated file without a write, or else restores every record in it', async () => {
  const keyValueStorage = await openWithSnapshot();
  const text = await exportText();
  const mutationArbitrary = fc.record({
    index: fc.noBias(fc.nat(text.length)),
    removedLength: fc.constantFrom(0, 1, 2, 40, text.length),
    insertedText: fc.constantFrom('', '0', '9', '-', 'e999', 'x', '"', ',', '}', ']', 'null', '\\', '\0'),
  });

  const property = fc.asyncProperty(mutationArbitrary, async ({ index, removedLength, insertedText }) => {
    const originalItems = new Map(keyValueStorage.items);

    const { backup, refusal } = await readBackupText(
      text.slice(0, index) + insertedText + text.slice(index + removedLength),
    );

    expect(keyValueStorage.items).toEqual(originalItems);
    if (refusal) {
      expect(describeRefusal(refusal).message).not.toMatch(/undefined|NaN/);
      return;
    }
    await restoreBackup(backup);
    await openStorage({ keyValueStorage, stores: ALL_STORES });
    expect(Object.values(await readSnapshot()).flat()).toHaveLength(
      Object.values(backup.stores).flat().length,
    );
  });
  await fc.assert(property, { seed: SEED, numRuns: 400 });
});

it('refuses a file over 50 MB without reading it', async () => {
  const readText = jest.fn();

  const result = await readBackupFile({ sizeBytes: 52_428_801, readText });

  expect(result).toEqual({ refusal: { reason: 'too_large' } });
  expect(readText).not.toHaveBeenCalled();
});

it('exports although storage accepts no write', async () => {
  failWrite(await openWithSnapshot());

  expect(JSON.parse(await exportText()).format).toBe('evenpace-backup');
});

describe('the device lock', () => {
  const buildSnapshot = (deviceLock) => ({ profile: [{ id: 'value', value: buildProfile({ deviceLock }) }] });

  it('stays on when a backup without it is restored', async () => {
    await openWithSnapshot(buildSnapshot(true));

    await restoreBackup({ stores: buildSnapshot(false) });

    expect(profileStore.getValue().deviceLock).toBe(true);
  });

  it('comes from the backup on a phone without a profile', async () => {
    await openWithSnapshot({});

    await restoreBackup({ stores: buildSnapshot(true) });

    expect(profileStore.getValue().deviceLock).toBe(true);
  });
});
