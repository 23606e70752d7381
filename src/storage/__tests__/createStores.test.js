import * as v from 'valibot';

import { createValueStore } from '..';
import {
  counterStore,
  FEBRUARY_NOTE,
  JANUARY_KEY,
  JANUARY_NOTE,
  MARCH_NOTE,
  noteStore,
  openTestStorage,
  STORED_NOTES,
} from './support';

describe('an entry store', () => {
  it('loads a saved record in date order after a restart', async () => {
    const storage = await openTestStorage();

    await noteStore.saveRecord({ id: 'new', date: '2027-02-01' });
    await openTestStorage(storage);

    expect(noteStore.getRecords().map((note) => note.id)).toEqual(['january', 'new', 'february', 'march']);
  });

  it('writes only the month of the saved record', async () => {
    const setItem = jest.spyOn(await openTestStorage(), 'setItem');

    await noteStore.saveRecord({ ...JANUARY_NOTE, text: 'edited' });

    expect(setItem.mock.calls.map(([key]) => key)).toEqual([JANUARY_KEY]);
  });

  it('stores a record once after it moves to an earlier month', async () => {
    const storage = await openTestStorage();
    const movedNote = { ...MARCH_NOTE, date: '2026-12-31' };

    await noteStore.saveRecord(movedNote);
    await openTestStorage(storage);

    expect(noteStore.getRecords()).toEqual([movedNote, JANUARY_NOTE, FEBRUARY_NOTE]);
  });

  it('removes the original of a record whose id changes', async () => {
    await openTestStorage();

    await noteStore.replaceRecord(JANUARY_NOTE, { id: 'april', date: '2027-04-01' });

    expect(noteStore.getRecords().map((note) => note.id)).toEqual(['february', 'march', 'april']);
  });

  it('keeps a record that one change both removes and saves', async () => {
    await openTestStorage();

    await noteStore.replaceRecord(JANUARY_NOTE, JANUARY_NOTE);

    expect(noteStore.getRecords()).toEqual(STORED_NOTES);
  });

  it('includes both ends of a date range', async () => {
    await openTestStorage();

    expect(noteStore.getRecordsBetween('2027-01-10', '2027-02-10')).toEqual([JANUARY_NOTE, FEBRUARY_NOTE]);
  });

  it('refuses a record that fails its schema', async () => {
    await openTestStorage();

    await expect(noteStore.saveRecord({ id: 'new', date: '2027-02-30' })).rejects.toThrow(v.ValiError);
  });

  it('refuses a partition that Android could not read back', async () => {
    await openTestStorage();

    const write = noteStore.saveRecord({ ...JANUARY_NOTE, text: 'a'.repeat(650_000) });

    await expect(write).rejects.toThrow('exceeds 650000 characters');
  });
});

describe('a value store', () => {
  it('applies concurrent updates one after another', async () => {
    await openTestStorage();

    await Promise.all([1, 2, 3].map((step) => counterStore.updateValue((count) => count + step)));

    expect(counterStore.getValue()).toBe(6);
  });

  it('returns the default value after its value is removed', async () => {
    await openTestStorage();
    await counterStore.saveValue(5);

    await counterStore.removeValue();

    expect(counterStore.getValue()).toBe(0);
  });

  it('refuses a write if it was not passed to openStorage', async () => {
    await openTestStorage();
    const store = createValueStore({ name: 'unlisted', schema: v.number() });

    await expect(store.saveValue(1)).rejects.toThrow('Store unlisted was not passed to openStorage');
  });
});
