import * as fc from 'fast-check';

import { sortBy } from '@/shared/utils/arrays';
import { addDays } from '@/shared/utils/dates';
import { createMemoryStorage } from '@dev/fakes/createMemoryStorage';

import { closeStorage, useStorageState } from '..';
import { noteStore, openTestStorage } from './support';

/** One note in each of 40 months, which load as the recent partitions and four batches. */
const NOTES = Array.from({ length: 40 }, (_, index) => ({
  id: `note ${index}`,
  date: addDays('2024-01-01', index * 31),
}));
const BATCH_COUNT = 4;

const sortById = (notes) => sortBy(notes, (note) => note.id);

/** Launches, and calls `startWrites` while the batch at `batchIndex` is being read. Returns its result. */
async function writeDuringBatch(batchIndex, startWrites) {
  const items = NOTES.map((note) => [`evenpace:1:notes:${note.date.slice(0, 7)}`, JSON.stringify([note])]);
  const storage = createMemoryStorage(Object.fromEntries(items));
  let readBatchCount = 0;
  let writePromise;

  function multiGet(keys) {
    if (useStorageState.getState().status === 'ready') {
      if (readBatchCount === batchIndex) writePromise = startWrites();
      readBatchCount += 1;
    }
    return storage.multiGet(keys);
  }

  await openTestStorage({ ...storage, multiGet });
  return { storage, writeResult: await writePromise };
}

afterEach(() => closeStorage());

it('saves a recent record after the batch that is being read', async () => {
  const { writeResult: recordCount } = await writeDuringBatch(0, async () => {
    await noteStore.saveRecord({ id: 'new', date: NOTES.at(-1).date });
    return noteStore.getRecords().length;
  });

  // Two recent months, one batch of twelve, and the new record.
  expect(recordCount).toBe(15);
});

it('stores the result of any sequence of saves, moves and removals during any batch', async () => {
  const changeArbitrary = fc.record({
    id: fc.constantFrom('new', ...[0, 20, 30, 39].map((index) => NOTES[index].id)),
    // A change without a date is a removal.
    date: fc.option(fc.constantFrom('2020-01-01', '2030-01-01', ...NOTES.map((note) => note.date))),
  });
  const applyChange = (change) =>
    change.date ? noteStore.saveRecord(change) : noteStore.removeRecord(change.id);

  const property = fc.asyncProperty(
    fc.nat(BATCH_COUNT - 1),
    fc.array(changeArbitrary),
    async (batchIndex, changes) => {
      const latestById = new Map([...NOTES, ...changes].map((note) => [note.id, note]));
      const expectedNotes = [...latestById.values()].filter((note) => note.date);

      const { storage } = await writeDuringBatch(batchIndex, () => Promise.all(changes.map(applyChange)));
      await openTestStorage(storage);

      expect(sortById(noteStore.getRecords())).toEqual(sortById(expectedNotes));
    },
  );
  await fc.assert(property, { seed: 2027, numRuns: 100 });
});
