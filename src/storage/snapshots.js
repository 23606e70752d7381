import { cancelQueuedJobs, enqueueJob, useStorageState } from './connection';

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

async function replaceRecords({ partitionStorage, collections }, getRecords) {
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
  cancelQueuedJobs();
  replacements.forEach(({ collection, partitions }) => collection.resetPartitions(partitions));
  useStorageState.setState({ corruptPartitions: [] });
}

/** Replaces every exported store with `snapshot`, all or nothing. The other stores keep their records. */
export function restoreSnapshot(snapshot) {
  return enqueueJob(async (connection) => {
    await replaceRecords(connection, (collection) =>
      collection.isExported ? (snapshot[collection.name] ?? []) : collection.records,
    );
    // The restore has succeeded by now, and the next launch repeats this cleanup.
    await connection.partitionStorage.removeInactiveGenerations().catch(console.error);
  });
}

/** Empties every store, exported or not, and the quarantine. */
export function deleteAllRecords() {
  return enqueueJob(async (connection) => {
    await connection.partitionStorage.clearQuarantine();
    await replaceRecords(connection, () => []);
    await connection.partitionStorage.removeInactiveGenerations();
  });
}
