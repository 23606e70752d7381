import { removeWithUndo } from '@/shared/utils/writes';

import { weightStore } from './store';

export function deleteWeightEntry(entry) {
  return removeWithUndo({ store: weightStore, record: entry, message: 'Weight deleted' });
}
