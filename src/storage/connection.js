import { create } from 'zustand';

import { createSerialQueue } from '@/shared/utils/queue';

/**
 * @typedef {object} StorageState
 * @property {'loading' | 'ready' | 'failed'} status `ready` once the recent partitions are in memory.
 * @property {Error | null} error Why loading failed.
 * @property {string[]} keysAtFailure The keys that the failed attempt had listed.
 * @property {boolean} isHistoryLoaded
 * @property {{ storeName: string, partitionName: string }[]} corruptPartitions
 */

/** @type {StorageState} */
const INITIAL_STATE = {
  status: 'loading',
  error: null,
  keysAtFailure: [],
  isHistoryLoaded: false,
  corruptPartitions: [],
};

export const useStorageState = create(() => INITIAL_STATE);

let connection = null;

export function openConnection({ lease, partitionStorage, collections, historyLoader }) {
  connection = { lease, partitionStorage, collections, historyLoader, enqueue: createSerialQueue() };
  return connection;
}

export function closeStorage() {
  connection = null;
  useStorageState.setState(INITIAL_STATE);
}

/**
 * Runs `job({ partitionStorage, collections })` after every earlier job. It sees every record,
 * unless `canSkipHistory`, which takes the same argument, lets it run before the history has loaded.
 */
export async function enqueueJob(job, { canSkipHistory } = {}) {
  if (!connection) throw new Error('Storage is not open: call openStorage first');

  const jobConnection = connection;
  return jobConnection.enqueue(async () => {
    if (!canSkipHistory?.(jobConnection)) await jobConnection.historyLoader.loadRemainingBatches();
    jobConnection.lease.assertActive();
    const { error } = useStorageState.getState();
    if (error) throw new Error('Storage is read-only because loading failed', { cause: error });
    return job(jobConnection);
  });
}

/** Resolves after every job that is queued now. */
export function drainQueue() {
  return enqueueJob(() => {});
}
