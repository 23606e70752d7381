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

export function showUndoToast({ message, undo }) {
  showToast({ message, action: { label: 'Undo', onPress: () => runWithRetry(undo) } });
}

/** Saves `record`. Undo restores the record that it replaced, or removes it if it was new. */
export function saveWithUndo({ store, record, message }) {
  return runWithRetry(async () => {
    const previousRecord = store.findRecord(record.id);
    await store.saveRecord(record);
    showUndoToast({
      message,
      undo: () => (previousRecord ? store.saveRecord(previousRecord) : store.removeRecord(record.id)),
    });
  });
}

export function removeWithUndo({ store, record, message }) {
  return runWithRetry(async () => {
    await store.removeRecord(record.id);
    showUndoToast({ message, undo: () => store.saveRecord(record) });
  });
}
