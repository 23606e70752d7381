import { drainQueue, enqueueJob, useStorageState } from './connection';

/** @typedef {Record<string, object[]>} Snapshot The records of every exported store, by store name. */

function mapExportedCollections(getValue) {
  return enqueueJob(({ collections }) =>
    Object.fromEntries(
      collections
        .filter((collection) => collection.isExported)
        .map((collection) => [collection.name, getValue(collection)]),
    ),
  );
}

/** @returns {Promise<Snapshot>} */
export function readSnapshot() {
  return mapExportedCollections((collection) => collection.records);
}

/** Returns the record schema of every exported store, by store name. */
export function readSnapshotSchemas() {
  return mapExportedCollections((collection) => collection.schema);
}

/** Gives each collection for which `isReplaced` holds its records in `snapshot`, or none. */
async function replaceRecords({ partitionStorage, collections }, { snapshot, isReplaced }) {
  const getRecords = (collection) =>
    isReplaced(collection) ? (snapshot[collection.name] ?? []) : collection.records;
  const replacements = collections.map((collection) => ({
    collection,
    partitions: collection.buildPartitions(getRecords(collection)),
  }));
  await partitionStorage.writeNextGeneration(
    replacements.flatMap(({ collection, partitions }) =>
      Object.entries(partitions).map(([partitionName, records]) => ({
        storeName: collection.name,
        partitionName,
        records,
      })),
    ),
  );
  for (const collection of collections.filter(isReplaced)) collection.replacementCount += 1;
  replacements.forEach(({ collection, partitions }) => collection.resetPartitions(partitions));
  useStorageState.setState({ corruptPartitions: [] });
}

/**
 * Replaces every exported store with `snapshot`, all or nothing. The other stores keep their records.
 * Resolves after the changes queued behind it have been discarded.
 */
export async function restoreSnapshot(snapshot) {
  await enqueueJob(async (connection) => {
    await replaceRecords(connection, { snapshot, isReplaced: (collection) => collection.isExported });
    // The restore has succeeded by now, and the next launch repeats this cleanup.
    await connection.partitionStorage.removeInactiveGenerations().catch(console.error);
  });
  await drainQueue();
}

/**
 * Empties every store, exported or not, and removes every key, including the quarantine.
 * Resolves after the changes queued behind it have been discarded.
 */
export async function deleteAllRecords() {
  await enqueueJob(async (connection) => {
    const { partitionStorage } = connection;
    await partitionStorage.clearQuarantine();
    await replaceRecords(connection, { snapshot: {}, isReplaced: () => true });
    await partitionStorage.removeInactiveGenerations();
    await partitionStorage.removeMetadata();
  });
  await drainQueue();
}
