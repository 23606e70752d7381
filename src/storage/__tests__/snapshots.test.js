import { ValiError } from 'valibot';

import { allowConsoleError } from '@test/console';

import { deleteAllRecords, readSnapshot, restoreSnapshot } from '..';
import {
  copyItems,
  counterStore,
  createSeededStorage,
  deviceNameStore,
  injectWriteFailures,
  JANUARY_NOTE,
  loadNotesAtCheckpoints,
  noteStore,
  openTestStorage,
  recordCheckpoints,
  STORED_NOTES,
} from './support';

const RESTORED_NOTES = [
  { id: 'may', date: '2026-05-10' },
  { id: 'june', date: '2026-06-10' },
];
const SNAPSHOT = { notes: RESTORED_NOTES };

function failNextRemoval(storage) {
  allowConsoleError(/Injected removal failure/);
  jest.spyOn(storage, 'multiRemove').mockRejectedValueOnce(new Error('Injected removal failure'));
}

describe('readSnapshot', () => {
  it('omits the stores that are not exported', async () => {
    await openTestStorage();
    await deviceNameStore.saveValue('phone');

    expect(await readSnapshot()).toEqual({ notes: STORED_NOTES, counter: [] });
  });

  it('returns the restored records when queued behind a restore', async () => {
    await openTestStorage();

    const [, snapshot] = await Promise.all([restoreSnapshot(SNAPSHOT), readSnapshot()]);

    expect(snapshot.notes).toEqual(RESTORED_NOTES);
  });
});

describe('restoreSnapshot', () => {
  it('empties an exported store that the snapshot lacks', async () => {
    await openTestStorage();
    await counterStore.saveValue(5);

    await restoreSnapshot(SNAPSHOT);

    expect(counterStore.getValue()).toBe(0);
  });

  it('keeps a store that is not exported', async () => {
    const storage = await openTestStorage();
    await deviceNameStore.saveValue('phone');

    await restoreSnapshot(SNAPSHOT);
    await openTestStorage(storage);

    expect(deviceNameStore.getValue()).toBe('phone');
  });

  it('writes nothing if a record is invalid', async () => {
    const storage = await openTestStorage();

    await expect(restoreSnapshot({ ...SNAPSHOT, counter: [{}] })).rejects.toThrow(ValiError);

    expect(storage.items).toEqual(createSeededStorage().items);
  });

  describe.each([false, true])('with isApplied %s', (isApplied) => {
    it.each([0, 1, 2])('leaves storage as it was if the write at index %i fails', async (failedIndex) => {
      const storage = await openTestStorage();
      injectWriteFailures(storage, { shouldFail: (index) => index === failedIndex, isApplied });

      await expect(restoreSnapshot(SNAPSHOT)).rejects.toThrow('Injected write failure');

      expect(storage.items).toEqual(createSeededStorage().items);
    });
  });

  it('leaves all old or all new records wherever the app is killed', async () => {
    const checkpoints = recordCheckpoints(await openTestStorage());

    await restoreSnapshot(SNAPSHOT);

    expect(await loadNotesAtCheckpoints(checkpoints)).toEqual([
      ...Array(2).fill(STORED_NOTES),
      ...Array(4).fill(RESTORED_NOTES),
    ]);
  });

  it('does not adopt the partitions of an earlier, unfinished restore', async () => {
    const storage = await openTestStorage();
    storage.items.set('evenpace:2:notes:2027-01', JSON.stringify([JANUARY_NOTE]));

    await restoreSnapshot(SNAPSHOT);
    await openTestStorage(storage);

    expect(noteStore.getRecords()).toEqual(RESTORED_NOTES);
  });

  it('succeeds although the old records cannot be removed', async () => {
    const storage = await openTestStorage();
    failNextRemoval(storage);

    await restoreSnapshot(SNAPSHOT);
    await openTestStorage(storage);

    expect(noteStore.getRecords()).toEqual(RESTORED_NOTES);
  });

  it('applies the later of two concurrent restores', async () => {
    await openTestStorage();

    await Promise.all([restoreSnapshot({ notes: [JANUARY_NOTE] }), restoreSnapshot(SNAPSHOT)]);

    expect(noteStore.getRecords()).toEqual(RESTORED_NOTES);
  });

  it('discards a queued write to a replaced store', async () => {
    await openTestStorage();

    await Promise.all([restoreSnapshot(SNAPSHOT), noteStore.saveRecord(JANUARY_NOTE)]);

    expect(noteStore.getRecords()).toEqual(RESTORED_NOTES);
  });

  it('keeps a queued write to a store that is not exported', async () => {
    await openTestStorage();

    await Promise.all([restoreSnapshot(SNAPSHOT), deviceNameStore.saveValue('phone')]);

    expect(deviceNameStore.getValue()).toBe('phone');
  });

  it('keeps a queued write if the restore fails', async () => {
    injectWriteFailures(await openTestStorage(), { shouldFail: (index) => index === 0 });

    await Promise.allSettled([restoreSnapshot(SNAPSHOT), counterStore.saveValue(5)]);

    expect(counterStore.getValue()).toBe(5);
  });
});

describe('deleteAllRecords', () => {
  it('removes every key', async () => {
    const storage = await openTestStorage(
      createSeededStorage({ 'evenpace:quarantine:1:notes': '[', 'evenpace:1:retiredStore:all': '[]' }),
    );
    await deviceNameStore.saveValue('phone');

    await deleteAllRecords();

    expect(copyItems(storage)).toEqual({});
  });

  it('discards the writes that are queued behind it', async () => {
    const storage = await openTestStorage();

    await Promise.all([
      deleteAllRecords(),
      noteStore.saveRecord(JANUARY_NOTE),
      deviceNameStore.saveValue('phone'),
    ]);

    expect(copyItems(storage)).toEqual({});
  });

  it('runs when queued behind a restore', async () => {
    const storage = await openTestStorage();

    await Promise.all([restoreSnapshot(SNAPSHOT), deleteAllRecords()]);

    expect(copyItems(storage)).toEqual({});
  });

  it('leaves no record wherever the app is killed after its first write', async () => {
    const checkpoints = recordCheckpoints(await openTestStorage());

    await deleteAllRecords();

    expect(await loadNotesAtCheckpoints(checkpoints)).toEqual([[], [], [], [], []]);
  });

  it('is completed by the next launch if a removal fails', async () => {
    const storage = await openTestStorage();
    failNextRemoval(storage);
    await expect(deleteAllRecords()).rejects.toThrow('Injected removal failure');

    await openTestStorage(storage);

    expect([...storage.items.keys()]).toEqual(['evenpace:metadata']);
  });

  it('keeps a record that is saved afterwards', async () => {
    const storage = await openTestStorage();
    await deleteAllRecords();

    await noteStore.saveRecord(JANUARY_NOTE);
    await openTestStorage(storage);

    expect(noteStore.getRecords()).toEqual([JANUARY_NOTE]);
  });
});
