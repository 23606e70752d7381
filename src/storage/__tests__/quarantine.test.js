import {
  deleteAllRecords,
  hasUnreadableData,
  repairCorruptPartitions,
  restoreSnapshot,
  useStorageState,
} from '..';
import { isQuarantineKey } from '../keys';
import {
  counterStore,
  createSeededStorage,
  FEBRUARY_NOTE,
  injectWriteFailures,
  JANUARY_KEY,
  JANUARY_NOTE,
  MARCH_NOTE,
  noteStore,
  openTestStorage,
  STORED_NOTES,
} from './support';

const TRUNCATED_TEXT = '[{"id":"january","date":"2027-01-10"}';

function openCorruptStorage(januaryText = TRUNCATED_TEXT) {
  return openTestStorage(createSeededStorage({ [JANUARY_KEY]: januaryText }));
}

function listQuarantinedTexts(storage) {
  return [...storage.items].filter(([key]) => isQuarantineKey(key)).map(([, text]) => text);
}

it.each([TRUNCATED_TEXT, '{}', '[null]', '', null])('reports a partition of %j as corrupt', async (text) => {
  await openCorruptStorage(text);

  expect(useStorageState.getState().corruptPartitions).toMatchObject([
    { storeName: 'notes', partitionName: '2027-01' },
  ]);
});

it('loads the partitions beside a corrupt one', async () => {
  await openCorruptStorage();

  expect(noteStore.getRecords()).toEqual([FEBRUARY_NOTE, MARCH_NOTE]);
});

it('loads the valid records of a corrupt partition', async () => {
  await openCorruptStorage(JSON.stringify([{ id: 'invalid' }, JANUARY_NOTE]));

  expect(noteStore.getRecords()).toEqual(STORED_NOTES);
});

it.each([
  ['a save', () => noteStore.saveRecord(JANUARY_NOTE)],
  ['a repair', repairCorruptPartitions],
  ['a restore', () => restoreSnapshot({})],
])('quarantines the corrupt text before %s replaces it', async (_description, replacePartition) => {
  const storage = await openCorruptStorage();

  await replacePartition();

  expect(listQuarantinedTexts(storage)).toEqual([TRUNCATED_TEXT]);
});

it('does not overwrite the corrupt text while it cannot be quarantined', async () => {
  const storage = await openCorruptStorage();
  injectWriteFailures(storage, { shouldFail: (index) => index < 2 });

  await expect(noteStore.saveRecord(JANUARY_NOTE)).rejects.toThrow('evenpace:quarantine');

  expect(storage.items.get(JANUARY_KEY)).toBe(TRUNCATED_TEXT);
});

it('makes no quarantine copy for a write to another partition', async () => {
  const storage = await openCorruptStorage();

  await counterStore.saveValue(1);

  expect(listQuarantinedTexts(storage)).toEqual([]);
});

it('does not report a repaired partition after a restart', async () => {
  const storage = await openCorruptStorage();

  await repairCorruptPartitions();
  await openTestStorage(storage);

  expect(useStorageState.getState().corruptPartitions).toEqual([]);
});

describe('hasUnreadableData', () => {
  it('is true while a partition is corrupt', async () => {
    await openCorruptStorage();

    expect(await hasUnreadableData()).toBe(true);
  });

  it('stays true after a repair', async () => {
    await openCorruptStorage();

    await repairCorruptPartitions();

    expect(await hasUnreadableData()).toBe(true);
  });

  it('is false after all records are deleted', async () => {
    await openCorruptStorage();

    await deleteAllRecords();

    expect(await hasUnreadableData()).toBe(false);
  });
});
