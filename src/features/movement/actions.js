import { removeWithUndo, saveFormRecord } from '@/shared/utils/writes';

import { movementStore } from './store';

export function saveMovementEntry({ originalRecord, record }) {
  return saveFormRecord({ store: movementStore, originalRecord, record, message: 'Movement updated' });
}

export function deleteMovementEntry(entry) {
  return removeWithUndo({ store: movementStore, record: entry, message: 'Movement deleted' });
}
