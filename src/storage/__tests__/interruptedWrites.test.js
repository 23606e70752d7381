import * as fc from 'fast-check';

import { METADATA_KEY } from '../keys';
import {
  createSeededStorage,
  FEBRUARY_NOTE,
  injectWriteFailures,
  JANUARY_KEY,
  JANUARY_NOTE,
  loadNotesAtCheckpoints,
  MARCH_NOTE,
  noteStore,
  openTestStorage,
  recordCheckpoints,
  STORED_NOTES,
} from './support';

const APRIL_NOTE = { id: 'april', date: '2027-04-10' };

/** Takes four writes: each month is first a destination and then a source. */
function swapMonths() {
  return noteStore.changeRecords(() => ({
    savedRecords: [
      { ...JANUARY_NOTE, date: FEBRUARY_NOTE.date },
      { ...FEBRUARY_NOTE, date: JANUARY_NOTE.date },
    ],
  }));
}

async function listIdSetsAtCheckpoints(checkpoints) {
  const noteLists = await loadNotesAtCheckpoints(checkpoints);
  return [...new Set(noteLists.map((notes) => String(notes.map((note) => note.id).sort())))];
}

describe('a failed write', () => {
  it('leaves memory unchanged', async () => {
    injectWriteFailures(await openTestStorage(), { shouldFail: () => true });

    await expect(noteStore.saveRecord(APRIL_NOTE)).rejects.toThrow('Injected write failure');

    expect(noteStore.getRecords()).toEqual(STORED_NOTES);
  });

  describe.each([false, true])('with isApplied %s', (isApplied) => {
    it.each([0, 1, 2, 3])('at index %i rolls the whole change back', async (failedIndex) => {
      const storage = await openTestStorage();
      injectWriteFailures(storage, { shouldFail: (index) => index === failedIndex, isApplied });

      await expect(swapMonths()).rejects.toThrow('Injected write failure');
      await openTestStorage(storage);

      expect(noteStore.getRecords()).toEqual(STORED_NOTES);
    });
  });

  it('whose rollback also fails is rolled back by the next change', async () => {
    const storage = await openTestStorage();
    const setItem = injectWriteFailures(storage, { shouldFail: (index) => index >= 3 });
    await expect(swapMonths()).rejects.toThrow('Injected write failure');
    setItem.mockRestore();

    await noteStore.saveRecord(APRIL_NOTE);
    await openTestStorage(storage);

    expect(noteStore.getRecords()).toEqual([...STORED_NOTES, APRIL_NOTE]);
  });

  it('is followed by a metadata write, which makes iOS save its key list', async () => {
    const setItem = injectWriteFailures(await openTestStorage(), { shouldFail: (index) => index === 0 });

    await expect(noteStore.saveRecord(APRIL_NOTE)).rejects.toThrow('Injected write failure');

    expect(setItem).toHaveBeenNthCalledWith(2, METADATA_KEY, '{"schemaVersion":1,"generation":1}');
  });
});

describe('a kill between writes', () => {
  it('loses neither of two records that swap months', async () => {
    const checkpoints = recordCheckpoints(await openTestStorage());

    await swapMonths();

    expect(await listIdSetsAtCheckpoints(checkpoints)).toEqual(['february,january,march']);
  });

  it('leaves no second copy of a moved record to return after its deletion', async () => {
    const januaryText = JSON.stringify([JANUARY_NOTE, { ...MARCH_NOTE, date: '2027-01-20' }]);
    const storage = await openTestStorage(createSeededStorage({ [JANUARY_KEY]: januaryText }));

    await noteStore.removeRecord(MARCH_NOTE.id);
    await openTestStorage(storage);

    expect(noteStore.getRecords()).toEqual([JANUARY_NOTE, FEBRUARY_NOTE]);
  });

  it('loads every record once, after any sequence of moves and write failures', async () => {
    const noteArbitrary = fc.record({
      id: fc.constantFrom(...STORED_NOTES.map((note) => note.id)),
      date: fc.constantFrom(...STORED_NOTES.map((note) => note.date)),
    });
    const scenarioArbitrary = fc.record({
      changes: fc.array(fc.array(noteArbitrary, { minLength: 1, maxLength: 3 }), { maxLength: 3 }),
      failedIndexes: fc.uniqueArray(fc.nat(10), { maxLength: 4 }),
      isApplied: fc.boolean(),
    });

    const property = fc.asyncProperty(scenarioArbitrary, async ({ changes, failedIndexes, isApplied }) => {
      const storage = await openTestStorage();
      const checkpoints = recordCheckpoints(storage);
      injectWriteFailures(storage, { shouldFail: (index) => failedIndexes.includes(index), isApplied });

      await Promise.allSettled(
        changes.map((savedRecords) => noteStore.changeRecords(() => ({ savedRecords }))),
      );

      expect(await listIdSetsAtCheckpoints([...checkpoints, storage])).toEqual(['february,january,march']);
    });
    await fc.assert(property, { seed: 2027, numRuns: 100 });
  });
});

it('pads a short partition to the length that iOS replaces atomically', async () => {
  const storage = await openTestStorage();

  await noteStore.saveRecord(JANUARY_NOTE);

  expect(storage.items.get(JANUARY_KEY)).toHaveLength(1025);
});
