import * as v from 'valibot';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { getTimestampDate } from '@/shared/utils/dates';

import { Collection } from './Collection';
import { enqueueJob } from './connection';
import { flattenPartitions } from './partitions';

const PARTITION_NAME_LENGTH = { month: 'YYYY-MM'.length, day: 'YYYY-MM-DD'.length };
const PARTITIONS_PER_YEAR = { month: 12, day: 365 };
const SINGLE_PARTITION_NAME = 'all';
const VALUE_RECORD_ID = 'value';

/** `hasNeededRecords()` says whether the change can be applied before the rest of the history has loaded. */
function enqueueChange(collection, getChange, hasNeededRecords = () => false) {
  const { replacementCount } = collection;

  function writeChange({ partitionStorage, collections }) {
    if (!collections.includes(collection)) {
      throw new Error(`Store ${collection.name} was not passed to openStorage`);
    }
    // A change that was queued behind a restore or a deletion would bring old data back.
    if (collection.replacementCount !== replacementCount) return undefined;
    return collection.writeChange(partitionStorage, getChange(collection.records));
  }

  // Corruption is reported after the history, and an earlier write would quarantine it unreported.
  const canSkipHistory = ({ partitionStorage }) =>
    hasNeededRecords() && partitionStorage.listCorruptPartitions().length === 0;
  return enqueueJob(writeChange, { canSkipHistory });
}

/** Every write returns a promise that resolves once the change is both stored and visible. */
function createRecordStore(collection) {
  /**
   * `getChange(records)` returns `{ savedRecords?, removedIds? }`. It runs in the write queue, once every
   * store has loaded its history.
   */
  function changeRecords(getChange) {
    return enqueueChange(collection, getChange);
  }

  const findRecord = (id) => (id ? collection.records.findLast((record) => record.id === id) : undefined);

  /**
   * Saves `record` in place of `originalRecord`, which is undefined for a new record and can have another id.
   * Resolves to the record that had the id of `record`, if any. A new, recent record does not wait for the
   * history, so logging is quick straight after launch.
   */
  async function replaceRecord(originalRecord, record) {
    let overwrittenRecord;
    function getChange() {
      overwrittenRecord = findRecord(record.id);
      return { savedRecords: [record], removedIds: originalRecord ? [originalRecord.id] : [] };
    }
    await enqueueChange(collection, getChange, () => !originalRecord && collection.isInLoadedRange(record));
    return overwrittenRecord;
  }

  /** Waits for this store's history, which can hold the record or a duplicate of it. */
  function removeRecord(id) {
    return enqueueChange(
      collection,
      () => ({ removedIds: [id] }),
      () => collection.isLoaded,
    );
  }

  return {
    collection,
    getRecords: () => collection.records,
    findRecord,
    useRecords: () => useStore(collection.state, (state) => state.records),
    useRecord: (id) => useStore(collection.state, () => findRecord(id)),
    changeRecords,
    saveRecord: (record) => replaceRecord(undefined, record),
    replaceRecord,
    removeRecord,
  };
}

/**
 * Creates a store for a log that grows without limit. Records are partitioned and sorted, oldest first,
 * by `dateField`, which holds a date or a local timestamp. `isExported` includes them in backups.
 */
export function createEntryStore({
  name,
  schema,
  dateField = 'at',
  partitionBy = 'month',
  isExported = true,
}) {
  const truncateToPartitionName = (date) => date.slice(0, PARTITION_NAME_LENGTH[partitionBy]);
  const layout = {
    getPartitionName: (record) => truncateToPartitionName(record[dateField]),
    getSortKey: (record) => record[dateField],
    partitionsPerYear: PARTITIONS_PER_YEAR[partitionBy],
  };
  const collection = new Collection({ name, schema, isExported, layout });

  /** Both dates are inclusive. */
  function getRecordsBetween(startDate, endDate) {
    const partitionsInRange = Object.entries(collection.partitions).filter(
      ([partitionName]) => partitionName >= truncateToPartitionName(startDate) && partitionName <= endDate,
    );
    return flattenPartitions(Object.fromEntries(partitionsInRange)).filter((record) => {
      const date = getTimestampDate(record[dateField]);
      return date >= startDate && date <= endDate;
    });
  }

  function useRecordsBetween(startDate, endDate) {
    return useStore(
      collection.state,
      useShallow(() => getRecordsBetween(startDate, endDate)),
    );
  }

  return {
    ...createRecordStore(collection),
    getRecordsBetween,
    useRecordsBetween,
    useRecordsOn: (date) => useRecordsBetween(date, date),
  };
}

/** Creates a store for a short list. It is one partition, so every change is atomic. */
export function createListStore({ name, schema, sortField, isExported = true }) {
  const layout = {
    getPartitionName: () => SINGLE_PARTITION_NAME,
    getSortKey: (record) => record[sortField],
    partitionsPerYear: 1,
  };
  return createRecordStore(new Collection({ name, schema, isExported, layout }));
}

/** Creates a store for one value, which is `defaultValue` until one is saved. */
export function createValueStore({ name, schema, defaultValue = null, isExported = true }) {
  const recordSchema = v.object({ id: v.literal(VALUE_RECORD_ID), value: schema });
  const store = createListStore({ name, schema: recordSchema, sortField: 'id', isExported });
  const unwrapValue = (records) => records[0]?.value ?? defaultValue;

  /** `getNextValue(value)` runs in the write queue, so concurrent updates do not overwrite each other. */
  function updateValue(getNextValue) {
    return store.changeRecords((records) => ({
      savedRecords: [{ id: VALUE_RECORD_ID, value: getNextValue(unwrapValue(records)) }],
    }));
  }

  return {
    collection: store.collection,
    getValue: () => unwrapValue(store.getRecords()),
    useValue: () => unwrapValue(store.useRecords()),
    updateValue,
    saveValue: (value) => store.saveRecord({ id: VALUE_RECORD_ID, value }),
    removeValue: () => store.removeRecord(VALUE_RECORD_ID),
  };
}
