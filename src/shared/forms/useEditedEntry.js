import { useRoute } from '@react-navigation/native';
import { useState } from 'react';

import { createDateTimeInput, parseDateTimeInput } from '../utils/entryTime';
import { createId } from '../utils/ids';

/**
 * Reads an entry form's route params: `entryId` edits that entry of `store`, and `date` (default
 * today) dates a new one. `getEntryFields(dateTimeInput)` returns the `id`, `at` and `date` to save.
 */
export function useEditedEntry(store) {
  const { entryId, date } = useRoute().params ?? {};

  // Fixed at mount, so that saving twice cannot create two entries.
  const [editedEntry] = useState(() => {
    const entry = store.findRecord(entryId);
    const id = entry?.id ?? createId();
    return {
      entry,
      initialDateTime: createDateTimeInput({ timestamp: entry?.at, date, now: new Date() }),
      getEntryFields: (dateTime) => ({ id, ...parseDateTimeInput(dateTime, entry?.at) }),
    };
  });
  return editedEntry;
}
