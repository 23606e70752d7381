import { useQuery } from '@tanstack/react-query';

import { hasUnreadableData, readSnapshot } from '@/storage';

import { listRecordCounts } from '../utils/recordCounts';

async function readStoredDataSummary() {
  return {
    recordCounts: listRecordCounts(await readSnapshot()),
    hasUnreadableData: await hasUnreadableData(),
  };
}

/** Describes what this phone holds, once its history has loaded. Each screen reads it afresh. */
export function useStoredDataSummary() {
  return useQuery({
    queryKey: ['storedDataSummary'],
    queryFn: readStoredDataSummary,
    gcTime: 0,
  });
}
