import { enqueueJob, useStorageState } from './connection';

/** Rewrites each corrupt partition with its valid records. The original text stays in quarantine. */
export function repairCorruptPartitions() {
  return enqueueJob(async ({ partitionStorage, collections }) => {
    for (const { storeName, partitionName } of useStorageState.getState().corruptPartitions) {
      const { partitions } = collections.find((collection) => collection.name === storeName);
      await partitionStorage.writePartition({ storeName, partitionName, records: partitions[partitionName] });
    }
    useStorageState.setState({ corruptPartitions: [] });
  });
}

/** Resolves to whether the device holds data that could not be read, and that an export therefore lacks. */
export function hasUnreadableData() {
  return enqueueJob(async ({ partitionStorage }) => {
    const quarantineKeys = await partitionStorage.listQuarantineKeys();
    return quarantineKeys.length > 0 || partitionStorage.listCorruptPartitions().length > 0;
  });
}
