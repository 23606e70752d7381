import { createMemoryStorage } from '@dev/fakes/createMemoryStorage';
import { allowConsoleError } from '@test/console';

import { closeStorage, readSnapshot, restoreSnapshot, UnsupportedSchemaError, useStorageState } from '..';
import { METADATA_KEY } from '../keys';
import {
  copyItems,
  counterStore,
  createSeededStorage,
  FEBRUARY_NOTE,
  JANUARY_KEY,
  JANUARY_NOTE,
  MARCH_NOTE,
  noteStore,
  openTestStorage,
  STORED_NOTES,
} from './support';

const NEW_JANUARY_NOTE = { id: 'new', date: '2027-01-01' };
const NEW_MARCH_NOTE = { id: 'new', date: '2027-03-20' };

/** Resolves when the first screen would render, which is before the history loads. */
function openRecentPartitions(storage) {
  return new Promise((resolve) => {
    const unsubscribe = useStorageState.subscribe(({ status }) => {
      if (status !== 'ready') return;
      unsubscribe();
      resolve();
    });
    openTestStorage(storage);
  });
}

function failHistoryRead(storage) {
  const { multiGet } = storage;
  storage.multiGet = (keys) =>
    keys.includes(JANUARY_KEY) ? Promise.reject(new Error('Injected read failure')) : multiGet(keys);
}

afterEach(() => closeStorage());

it('writes nothing at launch', async () => {
  const storage = createMemoryStorage();

  await openTestStorage(storage);

  expect(copyItems(storage)).toEqual({});
});

describe('before the history has loaded', () => {
  it('holds the two newest months', async () => {
    await openRecentPartitions(createSeededStorage());

    expect(noteStore.getRecords()).toEqual([FEBRUARY_NOTE, MARCH_NOTE]);
  });

  it('keeps the other records of an old month that is written to', async () => {
    const storage = createSeededStorage();
    await openRecentPartitions(storage);

    await noteStore.saveRecord(NEW_JANUARY_NOTE);

    expect(JSON.parse(storage.items.get(JANUARY_KEY))).toEqual([NEW_JANUARY_NOTE, JANUARY_NOTE]);
  });

  it('saves a recent record without reading the history', async () => {
    await openRecentPartitions(createSeededStorage());

    await noteStore.saveRecord(NEW_MARCH_NOTE);

    expect(noteStore.getRecords()).toEqual([FEBRUARY_NOTE, MARCH_NOTE, NEW_MARCH_NOTE]);
  });

  it('saves a value without reading the history', async () => {
    await openRecentPartitions(createSeededStorage());

    await counterStore.saveValue(1);

    expect(noteStore.getRecords()).toEqual([FEBRUARY_NOTE, MARCH_NOTE]);
  });

  it('keeps a saved record when the history arrives', async () => {
    await openRecentPartitions(createSeededStorage());

    await noteStore.saveRecord(NEW_MARCH_NOTE);

    expect((await readSnapshot()).notes).toEqual([...STORED_NOTES, NEW_MARCH_NOTE]);
  });

  it('returns the old record that a save overwrites', async () => {
    await openRecentPartitions(createSeededStorage());

    const overwrittenNote = await noteStore.saveRecord({ ...JANUARY_NOTE, text: 'Edited' });

    expect(overwrittenNote).toEqual(JANUARY_NOTE);
  });

  it('does not let a save overtake an earlier removal', async () => {
    await openRecentPartitions(createSeededStorage());

    await Promise.all([noteStore.removeRecord(MARCH_NOTE.id), noteStore.saveRecord(MARCH_NOTE)]);

    expect(noteStore.getRecords()).toEqual(STORED_NOTES);
  });

  it('reports a corrupt month that a save overwrites', async () => {
    await openRecentPartitions(createSeededStorage({ 'evenpace:1:notes:2027-03': '[{' }));

    await noteStore.saveRecord(NEW_MARCH_NOTE);

    expect(useStorageState.getState().corruptPartitions).toMatchObject([{ partitionName: '2027-03' }]);
  });

  it('includes the history in a snapshot', async () => {
    await openRecentPartitions(createSeededStorage());

    const snapshot = await readSnapshot();

    expect(snapshot.notes).toEqual(STORED_NOTES);
  });
});

describe('a read failure', () => {
  beforeEach(() => allowConsoleError(/Injected read failure/));

  it.each(['getAllKeys', 'getItem', 'multiGet'])('in %s sets the status to failed', async (methodName) => {
    const storage = createSeededStorage();
    jest.spyOn(storage, methodName).mockRejectedValue(new Error('Injected read failure'));

    await openTestStorage(storage);

    expect(useStorageState.getState().status).toBe('failed');
  });

  it('in the history rejects a queued write', async () => {
    const storage = createSeededStorage();
    failHistoryRead(storage);
    await openRecentPartitions(storage);

    await expect(noteStore.saveRecord(NEW_JANUARY_NOTE)).rejects.toThrow('Storage is read-only');

    expect(storage.items).toEqual(createSeededStorage().items);
  });

  it('after which iOS no longer lists the key is reported as corruption by the retry', async () => {
    const storage = createSeededStorage();
    const failingStorage = { ...storage };
    failHistoryRead(failingStorage);
    await openTestStorage(failingStorage);
    storage.items.delete(JANUARY_KEY);

    await openTestStorage(storage);

    expect(useStorageState.getState().corruptPartitions).toMatchObject([{ partitionName: '2027-01' }]);
  });
});

describe('metadata', () => {
  it.each([
    '{"schemaVersion":1,"generation":1',
    '{"schemaVersion":1}',
    '{"schemaVersion":1,"generation":0}',
    '{"schemaVersion":1,"generation":1.5}',
    'null',
  ])('of %s loses no record', async (metadataText) => {
    await openTestStorage(createSeededStorage({ [METADATA_KEY]: metadataText }));

    expect(noteStore.getRecords()).toEqual(STORED_NOTES);
  });

  it('that goes missing after a restore loses no record', async () => {
    const storage = await openTestStorage();
    await restoreSnapshot({ notes: [NEW_JANUARY_NOTE] });
    storage.items.delete(METADATA_KEY);

    await openTestStorage(storage);

    expect(noteStore.getRecords()).toEqual([NEW_JANUARY_NOTE]);
  });

  it('that is missing does not activate an unfinished restore', async () => {
    const storage = createSeededStorage({ 'evenpace:2:notes:2027-01': JSON.stringify([NEW_JANUARY_NOTE]) });
    storage.items.delete(METADATA_KEY);

    await openTestStorage(storage);

    expect(noteStore.getRecords()).toEqual(STORED_NOTES);
  });

  it.each(['{"schemaVersion":99,"generation":1}', '{"schemaVersion":99}'])(
    'of %s is refused as newer',
    async (metadataText) => {
      allowConsoleError(/Unsupported schemaVersion 99/);

      await openTestStorage(createSeededStorage({ [METADATA_KEY]: metadataText }));

      expect(useStorageState.getState().error).toBeInstanceOf(UnsupportedSchemaError);
    },
  );
});

describe('a second openStorage call', () => {
  beforeEach(() => allowConsoleError(/openStorage was called again/));

  it('loads every record while the first is still loading', async () => {
    const storage = createSeededStorage();

    await Promise.all([openTestStorage(storage), openTestStorage(storage)]);

    expect(useStorageState.getState().status).toBe('ready');
    expect(noteStore.getRecords()).toEqual(STORED_NOTES);
  });

  it('loses no record to the writes that the first had queued', async () => {
    const storage = await openTestStorage();
    const writes = ['first', 'second', 'third'].map((id) =>
      noteStore.saveRecord({ ...NEW_JANUARY_NOTE, id }),
    );

    await Promise.allSettled([...writes, openTestStorage(storage)]);
    await openTestStorage(storage);

    expect(noteStore.getRecords()).toEqual(expect.arrayContaining(STORED_NOTES));
  });

  it('aborts a restore that is in progress', async () => {
    const storage = await openTestStorage();
    jest.spyOn(storage, 'setItem').mockImplementationOnce(async (key, value) => {
      storage.items.set(key, value);
      await openTestStorage(storage);
    });

    await expect(restoreSnapshot({ notes: [NEW_JANUARY_NOTE, MARCH_NOTE] })).rejects.toThrow('expired');
    await openTestStorage(storage);

    expect(noteStore.getRecords()).toEqual(STORED_NOTES);
  });
});
