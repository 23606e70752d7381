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

export function openConnection({ lease, partitionStorage, collections }) {
  connection = { lease, partitionStorage, collections, enqueue: createSerialQueue() };
}

export function closeStorage() {
  connection = null;
  useStorageState.setState(INITIAL_STATE);
}

/**
 * Runs `job({ partitionStorage, collections })` after every earlier job. Loading the history is the
 * first job, so every other one sees all records.
 */
export async function enqueueJob(job) {
  if (!connection) throw new Error('Storage is not open: call openStorage first');

  const jobConnection = connection;
  return jobConnection.enqueue(() => {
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
