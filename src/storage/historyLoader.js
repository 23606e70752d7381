import { useStorageState } from './connection';

/**
 * Loads the partitions that launch left out. A batch is one year of one store, because a larger one would delay
 * a tap that arrives while it is validated. The methods run in the write queue, and never reject.
 */
export function createHistoryLoader({ lease, partitionStorage, collections, onFailure }) {
  let isFinished = false;

  async function finishLoading() {
    lease.assertActive();
    isFinished = true;
    useStorageState.setState({
      isHistoryLoaded: true,
      corruptPartitions: partitionStorage.listCorruptPartitions(),
    });

    // What an interrupted restore or deletion left is unreachable, so a failure here only needs a later retry.
    await partitionStorage.removeInactiveGenerations().catch(console.error);
  }

  async function loadBatch() {
    if (isFinished) return;
    try {
      const collection = collections.find(({ isLoaded }) => !isLoaded);
      if (collection)
        await collection.loadNewestPartitions(partitionStorage, collection.layout.partitionsPerYear);
      else await finishLoading();
    } catch (error) {
      isFinished = true;
      onFailure(error);
    }
  }

  async function loadRemainingBatches() {
    while (!isFinished) await loadBatch();
  }

  return { isFinished: () => isFinished, loadBatch, loadRemainingBatches };
}
