import * as v from 'valibot';

import { createMemoryStorage } from '@dev/fakes/createMemoryStorage';
import { allowConsoleError } from '@test/console';

import { createEntryStore, createValueStore, openStorage } from '..';
import { dateSchema, idSchema } from '../fieldSchemas';

export const noteStore = createEntryStore({
  name: 'notes',
  schema: v.object({ id: idSchema, date: dateSchema, text: v.optional(v.string()) }),
  dateField: 'date',
});
export const counterStore = createValueStore({ name: 'counter', schema: v.number(), defaultValue: 0 });
export const deviceNameStore = createValueStore({
  name: 'device-name',
  schema: v.string(),
  isExported: false,
});

export const JANUARY_NOTE = { id: 'january', date: '2027-01-10' };
export const FEBRUARY_NOTE = { id: 'february', date: '2027-02-10' };
export const MARCH_NOTE = { id: 'march', date: '2027-03-10' };
export const STORED_NOTES = [JANUARY_NOTE, FEBRUARY_NOTE, MARCH_NOTE];

export const JANUARY_KEY = 'evenpace:1:notes:2027-01';

/** Holds STORED_NOTES. January is history, and the other two months are recent. */
export function createSeededStorage(itemOverrides) {
  return createMemoryStorage({
    'evenpace:metadata': '{"schemaVersion":1,"generation":1}',
    [JANUARY_KEY]: JSON.stringify([JANUARY_NOTE]),
    'evenpace:1:notes:2027-02': JSON.stringify([FEBRUARY_NOTE]),
    'evenpace:1:notes:2027-03': JSON.stringify([MARCH_NOTE]),
    ...itemOverrides,
  });
}

/** Calling it again with the same storage simulates a restart. */
export async function openTestStorage(keyValueStorage = createSeededStorage()) {
  await openStorage({ keyValueStorage, stores: [noteStore, counterStore, deviceNameStore] });
  return keyValueStorage;
}

export function copyItems(keyValueStorage) {
  return Object.fromEntries(keyValueStorage.items);
}

/**
 * Rejects the writes whose zero-based index satisfies `shouldFail`. With `isApplied`, a rejected write
 * takes effect all the same, as it can on iOS. Returns the mock.
 */
export function injectWriteFailures(keyValueStorage, { shouldFail, isApplied = false }) {
  const { setItem } = keyValueStorage;
  let writeCount = 0;
  allowConsoleError(/Injected write failure/);
  return jest.spyOn(keyValueStorage, 'setItem').mockImplementation(async (key, value) => {
    const isRejected = shouldFail(writeCount);
    writeCount += 1;
    if (isApplied || !isRejected) await setItem(key, value);
    if (isRejected) throw new Error(`Injected write failure for ${key}`);
  });
}

/** Returns a list that gains a copy of the storage after each key is set or removed: what a kill would leave. */
export function recordCheckpoints(keyValueStorage) {
  const { setItem, multiRemove } = keyValueStorage;
  const checkpoints = [];
  const addCheckpoint = () => checkpoints.push(createMemoryStorage(copyItems(keyValueStorage)));

  keyValueStorage.setItem = async (key, value) => {
    await setItem(key, value);
    addCheckpoint();
  };
  keyValueStorage.multiRemove = async (keys) => {
    for (const key of keys) {
      await multiRemove([key]);
      addCheckpoint();
    }
  };
  return checkpoints;
}

/** Launches from each of `checkpoints`, and returns the notes that each launch loaded. */
export async function loadNotesAtCheckpoints(checkpoints) {
  const noteLists = [];
  for (const checkpoint of checkpoints) {
    await openTestStorage(checkpoint);
    noteLists.push(noteStore.getRecords());
  }
  return noteLists;
}
