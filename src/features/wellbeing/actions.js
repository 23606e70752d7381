import { createEntryTimeOn } from '@/shared/utils/entryTime';
import { createId } from '@/shared/utils/ids';
import { removeWithUndo, saveFormRecord, saveWithUndo } from '@/shared/utils/writes';

import { checkinStore } from './store';
import { findCorrectableCheckin } from './utils/checkins';

export function logMood({ mood, date }) {
  const entryTime = createEntryTimeOn(date, new Date());
  const correctedCheckin = findCorrectableCheckin(checkinStore.getRecordsBetween(date, date), entryTime.at);
  const checkin = correctedCheckin ?? { id: createId(), ...entryTime };
  return saveWithUndo({ store: checkinStore, record: { ...checkin, mood }, message: 'Mood saved' });
}

export function saveCheckin({ originalRecord, record }) {
  return saveFormRecord({ store: checkinStore, originalRecord, record, message: 'Check-in updated' });
}

export function deleteCheckin(checkin) {
  return removeWithUndo({ store: checkinStore, record: checkin, message: 'Check-in deleted' });
}
