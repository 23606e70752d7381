import { groupBy, sortBy } from '@/shared/utils/arrays';

/**
 * @typedef {Record<string, { id: string }[]>} Partitions Records by partition name.
 *
 * @typedef {object} PartitionLayout
 * @property {(record: object) => string} getPartitionName
 * @property {(record: object) => string} getSortKey Orders the records within a partition.
 */

export function flattenPartitions(partitions) {
  const sortedNames = Object.keys(partitions).sort();
  // concat copies whole arrays, which is many times faster than flatMap on years of entries.
  return [].concat(...sortedNames.map((name) => partitions[name]));
}

/**
 * Returns the new content of each partition that the change affects. Destinations come first, so a
 * record that moves between partitions is stored twice, not lost, if the second write never happens.
 *
 * @returns {Partitions}
 */
export function computeChangedPartitions({ partitions, layout, savedRecords, removedIds }) {
  const savedRecordById = new Map(savedRecords.map((record) => [record.id, record]));
  const outdatedIds = new Set([...savedRecordById.keys(), ...removedIds]);
  const isOutdated = (record) => outdatedIds.has(record.id);

  const additions = groupBy([...savedRecordById.values()], layout.getPartitionName);
  const sourceNames = Object.keys(partitions).filter((name) => partitions[name].some(isOutdated));

  const changedPartitions = {};
  for (const name of new Set([...additions.keys(), ...sourceNames])) {
    const keptRecords = (partitions[name] ?? []).filter((record) => !isOutdated(record));
    changedPartitions[name] = sortBy([...keptRecords, ...(additions.get(name) ?? [])], layout.getSortKey);
  }
  return changedPartitions;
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
