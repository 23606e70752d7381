import { showToast } from '@/shared/utils/toast';
import { removeWithUndo, saveFormRecord } from '@/shared/utils/writes';

import { weightStore } from './store';

export async function saveWeightEntry({ originalRecord, record }) {
  const { hasOverwritten } = await saveFormRecord({
    store: weightStore,
    originalRecord,
    record,
    message: 'Weight updated',
  });
  // Today displays no weight, so nothing else there confirms a new one.
  if (!hasOverwritten) showToast({ message: 'Weight saved' });
}

export function deleteWeightEntry(entry) {
  return removeWithUndo({ store: weightStore, record: entry, message: 'Weight deleted' });
}
