import { closeStorage, openConnection, useStorageState } from './connection';
import { createHistoryLoader } from './historyLoader';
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
      collection.startLoading(partitionStorage);
      return collection.loadNewestPartitions(partitionStorage, RECENT_PARTITION_COUNT);
    }),
  );
}

/** Each batch is a job of its own, so that a save can run between two of them. */
async function loadHistory({ collections, historyLoader, enqueue }) {
  // Lets the first screen paint.
  if (!collections.every(({ isLoaded }) => isLoaded)) await waitForNextFrame();
  while (!historyLoader.isFinished()) await enqueue(historyLoader.loadBatch);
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
    // iOS stops listing a key that it failed to read. A second attempt must report it as corrupt, not skip it.
    knownKeys = [...new Set([...knownKeys, ...(await lease.storage.getAllKeys())])];
    const partitionStorage = await PartitionStorage.open(lease.storage, knownKeys);
    await loadRecentPartitions({ partitionStorage, collections });
    lease.assertActive();
    const historyLoader = createHistoryLoader({
      lease,
      partitionStorage,
      collections,
      onFailure: reportLoadFailure,
    });
    const connection = openConnection({ lease, partitionStorage, collections, historyLoader });
    useStorageState.setState({ status: 'ready' });
    await loadHistory(connection);
  } catch (error) {
    reportLoadFailure(error);
  }
}
