import { createEntryTimeOn } from '@/shared/utils/entryTime';
import { createId } from '@/shared/utils/ids';
import { formatMeasure } from '@/shared/utils/measures';
import { removeWithUndo, saveFormRecord, saveWithUndo } from '@/shared/utils/writes';

import { waterStore } from './store';

export function logWater({ ml, date, waterUnit }) {
  const entry = { id: createId(), ...createEntryTimeOn(date, new Date()), ml };
  return saveWithUndo({
    store: waterStore,
    record: entry,
    message: `${formatMeasure(ml, waterUnit)} of water added`,
  });
}

export function saveWaterEntry({ originalRecord, record }) {
  return saveFormRecord({ store: waterStore, originalRecord, record, message: 'Drink updated' });
}

export function deleteWaterEntry(entry) {
  return removeWithUndo({ store: waterStore, record: entry, message: 'Drink deleted' });
}
