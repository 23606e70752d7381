import { groupBy, sortBy } from '@/shared/utils/arrays';

/**
 * @typedef {Record<string, { id: string }[]>} Partitions Records by partition name.
 * @typedef {[string, { id: string }[]]} PartitionWrite A partition's name and its whole content.
 *
 * @typedef {object} PartitionLayout
 * @property {(record: object) => string} getPartitionName
 * @property {(record: object) => string} getSortKey Orders the records within a partition.
 * @property {number} partitionsPerYear
 */

export function flattenPartitions(partitions) {
  const sortedNames = Object.keys(partitions).sort();
  // concat copies whole arrays, which is many times faster than flatMap on years of entries.
  return [].concat(...sortedNames.map((name) => partitions[name]));
}

/**
 * Lists the writes that apply a change, in order. A record that moves leaves its partition only after
 * every destination is written, so an interruption stores it twice and never loses it.
 *
 * @returns {PartitionWrite[]}
 */
export function listPartitionWrites({ partitions, layout, savedRecords, removedIds }) {
  const savedRecordById = new Map(savedRecords.map((record) => [record.id, record]));
  const removedIdSet = new Set(removedIds.filter((id) => !savedRecordById.has(id)));
  const savedRecordsByName = groupBy([...savedRecordById.values()], layout.getPartitionName);

  const destinationWrites = [...savedRecordsByName].map(([name, addedRecords]) => {
    const addedIds = new Set(addedRecords.map((record) => record.id));
    const keptRecords = (partitions[name] ?? []).filter(
      ({ id }) => !addedIds.has(id) && !removedIdSet.has(id),
    );
    return [name, sortBy([...keptRecords, ...addedRecords], layout.getSortKey)];
  });

  const hasMoved = (record) => savedRecordById.has(record.id) && savedRecordById.get(record.id) !== record;
  const isCurrent = (record) => !removedIdSet.has(record.id) && !hasMoved(record);
  const sourceWrites = Object.entries({ ...partitions, ...Object.fromEntries(destinationWrites) })
    .filter(([, records]) => !records.every(isCurrent))
    .map(([name, records]) => [name, records.filter(isCurrent)]);

  return [...destinationWrites, ...sourceWrites];
}

/**
 * Returns the new content of each partition that repeats an id of a later partition.
 *
 * @returns {Partitions}
 */
export function computeDeduplicatedPartitions(partitions) {
  const seenIds = new Set();
  const changedPartitions = {};
  for (const name of Object.keys(partitions).sort().reverse()) {
    const uniqueRecords = partitions[name].filter((record) => !seenIds.has(record.id));
    uniqueRecords.forEach((record) => seenIds.add(record.id));
    if (uniqueRecords.length < partitions[name].length) changedPartitions[name] = uniqueRecords;
  }
  return changedPartitions;
}
