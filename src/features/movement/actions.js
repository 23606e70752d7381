import { removeWithUndo } from '@/shared/utils/writes';

import { movementStore } from './store';

export function deleteMovementEntry(entry) {
  return removeWithUndo({ store: movementStore, record: entry, message: 'Movement deleted' });
}
