import { closeStorage, enqueueJob, openConnection, useStorageState } from './connection';
import { acquireLease } from './lease';
import { PartitionStorage } from './PartitionStorage';

/** Counted from a store's newest partition, not from today, so that a long break hides nothing. */
const RECENT_PARTITION_COUNT = 2;

function waitForNextFrame() {
  return new Promise((resolve) => requestAnimationFrame(resolve));
}

function loadRecentPartitions({ partitionStorage, collections }) {
  return Promise.all(
    collections.map((collection) => {
      const partitionNames = partitionStorage.listPartitionNames(collection.name);
      collection.resetPartitions({});
      return collection.loadPartitions(partitionStorage, partitionNames.slice(-RECENT_PARTITION_COUNT));
    }),
  );
}

async function loadHistory({ partitionStorage, collections }) {
  for (const collection of collections) {
    const partitionNames = partitionStorage
      .listPartitionNames(collection.name)
      .slice(0, -RECENT_PARTITION_COUNT);
    if (partitionNames.length === 0) continue;

    // Lets the first screen paint, and touches be handled between collections.
    await waitForNextFrame();
    await collection.loadPartitions(partitionStorage, partitionNames);
  }
  useStorageState.setState({
    isHistoryLoaded: true,
    corruptPartitions: partitionStorage.listCorruptPartitions(),
  });

  // What an interrupted restore or deletion left is unreachable, so a failure here only needs a later retry.
  await partitionStorage.removeInactiveGenerations().catch(console.error);
}

/** Loads `stores`, recent partitions first. `useStorageState` reports progress and failure. */
export async function openStorage({ keyValueStorage, stores }) {
  const collections = stores.map((store) => store.collection);
  const lease = acquireLease(keyValueStorage);
  let knownKeys = useStorageState.getState().keysAtFailure;

  function reportLoadFailure(error) {
    // A later call has taken over, and reports its own result.
    if (!lease.isActive()) return;
    console.error(error);
    useStorageState.setState({ status: 'failed', error, keysAtFailure: knownKeys });
  }

  closeStorage();
  try {
    // iOS stops listing a key that it failed to read. A retry must report it as corrupt, not skip it.
    knownKeys = [...new Set([...knownKeys, ...(await lease.storage.getAllKeys())])];
    const partitionStorage = await PartitionStorage.open(lease.storage, knownKeys);
    await loadRecentPartitions({ partitionStorage, collections });
    lease.assertActive();
    openConnection({ lease, partitionStorage, collections });
  } catch (error) {
    reportLoadFailure(error);
    return;
  }

  // The failure is reported inside the job, before a queued write can start.
  const historyJob = enqueueJob((connection) => loadHistory(connection).catch(reportLoadFailure));
  useStorageState.setState({ status: 'ready' });
  await historyJob;
}
