import { readBackupFile } from '@/features/backup/actions';
import { doseLogStore } from '@/features/medication/store';
import { mealStore } from '@/features/nutrition/store';
import { weightStore } from '@/features/weight/store';
import { ALL_STORES } from '@/shell/stores';
import { openStorage, restoreSnapshot } from '@/storage';
import { createMemoryStorage } from '@dev/fakes/createMemoryStorage';

// Both fixtures stand for data that users already have. Change the code to open them, never the files.
import backupFixture from '../fixtures/version1/backup.json';
import storageFixture from '../fixtures/version1/storage.json';

function openStorageFixture() {
  return openStorage({ keyValueStorage: createMemoryStorage(storageFixture), stores: ALL_STORES });
}

async function restoreBackupFixture() {
  await openStorage({ keyValueStorage: createMemoryStorage(), stores: ALL_STORES });
  const text = JSON.stringify(backupFixture);
  const { backup } = await readBackupFile({ sizeBytes: text.length, readText: async () => text });
  await restoreSnapshot(backup.stores);
}

/** A version 1 partition has the key `evenpace:<generation>:<store>:<partition>` and holds a JSON array. */
function parseStorageFixture() {
  const recordsByStoreName = {};
  for (const key of Object.keys(storageFixture).sort()) {
    const [, , storeName] = key.split(':');
    if (!storeName) continue;
    recordsByStoreName[storeName] ??= [];
    recordsByStoreName[storeName].push(...JSON.parse(storageFixture[key]));
  }
  return recordsByStoreName;
}

describe.each([
  ['backup', restoreBackupFixture, backupFixture.stores],
  ['storage snapshot', openStorageFixture, parseStorageFixture()],
])('a version 1 %s', (_description, loadFixture, expectedRecords) => {
  it('loads every field of every record', async () => {
    await loadFixture();

    const records = Object.fromEntries(
      ALL_STORES.map(({ collection }) => [collection.name, collection.records]),
    );
    expect(records).toMatchObject(expectedRecords);
  });

  it('keeps the text and the local time of a meal logged abroad', async () => {
    await loadFixture();

    expect(mealStore.getRecordsBetween('2026-10-31', '2026-10-31')).toMatchObject([
      { name: 'Käsespätzle 🧀', at: '2026-10-31T23:45:00+01:00', kcal: 640, proteinG: 24.5 },
    ]);
  });

  it('keeps the precision of a weight entered in pounds', async () => {
    await loadFixture();

    expect(weightStore.findRecord('2026-10-31').kg).toBe(94.029698301);
  });

  it('keeps a skipped dose', async () => {
    await loadFixture();

    expect(doseLogStore.findRecord('2026-10-26')).toMatchObject({ status: 'skipped', note: 'Travelling' });
  });
});
