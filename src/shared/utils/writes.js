import { showToast } from './toast';
import { SAVE_FAILED_MESSAGE } from '../copy/messages';

/** Runs `write`, and offers Retry in a toast if it rejects. Resolves to whether it succeeded. */
export async function runWithRetry(write) {
  try {
    await write();
    return true;
  } catch (error) {
    console.error(error);
    showToast({
      message: SAVE_FAILED_MESSAGE,
      isError: true,
      action: { label: 'Retry', onPress: () => runWithRetry(write) },
    });
    return false;
  }
}

function showUndoToast({ message, undo }) {
  showToast({ message, action: { label: 'Undo', onPress: () => runWithRetry(undo) } });
}

/** Saves `record` in place of `originalRecord`, if given, and of any record with the same id. */
async function overwriteRecords({ store, originalRecord, record }) {
  const overwrittenRecord = await store.replaceRecord(originalRecord, record);
  const previousRecords = [originalRecord, overwrittenRecord].filter(Boolean);
  return {
    hasOverwritten: previousRecords.length > 0,
    undo: () => store.changeRecords(() => ({ savedRecords: previousRecords, removedIds: [record.id] })),
  };
}

/** Saves `record`. Undo restores the record that it replaced, or removes it if it was new. */
export function saveWithUndo({ store, record, message }) {
  return runWithRetry(async () => {
    const { undo } = await overwriteRecords({ store, record });
    showUndoToast({ message, undo });
  });
}

/**
 * Saves a form's `record`, and shows `message` with Undo if that overwrote anything. `originalRecord` is
 * undefined for a new record. Undo also calls `undoRelatedChange`. A failure rejects, for the form to show.
 */
export async function saveFormRecord({ store, originalRecord, record, message, undoRelatedChange }) {
  const { hasOverwritten, undo } = await overwriteRecords({ store, originalRecord, record });
  const undoChanges = () => Promise.all([undo(), undoRelatedChange?.()]);
  if (hasOverwritten) showUndoToast({ message, undo: undoChanges });
  return { hasOverwritten };
}

export function removeWithUndo({ store, record, message }) {
  return runWithRetry(async () => {
    await store.removeRecord(record.id);
    showUndoToast({ message, undo: () => store.saveRecord(record) });
  });
}
