import { HISTORY_MESSAGE_COUNT } from './constants/limits';
import { draftStore, messageStore, sharingStore } from './store';

export function saveDraft(text) {
  return text === '' ? draftStore.removeValue() : draftStore.saveValue(text);
}

export function saveExchange(exchange) {
  return messageStore.changeRecords(() => ({ savedRecords: exchange }));
}

/** Also adds `exchange` to the history, unless the stored withdrawal count is no longer `withdrawalCount`. */
export function saveSentExchange(exchange, { withdrawalCount }) {
  function addToHistory(sharing) {
    if (sharing.withdrawalCount !== withdrawalCount) return sharing;
    // A retried write adds the same ids again.
    const historyIds = new Set([...sharing.historyIds, ...exchange.map((message) => message.id)]);
    return { ...sharing, historyIds: [...historyIds].slice(-HISTORY_MESSAGE_COUNT.pro) };
  }

  // Both are queued at once, so that a deletion of all data cannot run between them.
  return Promise.all([saveExchange(exchange), sharingStore.updateValue(addToHistory)]);
}

export function deleteMessages() {
  return messageStore.changeRecords((messages) => ({ removedIds: messages.map((message) => message.id) }));
}

/** @param {import('./schema').SummaryApproval} approval */
export function approveSummary(approval) {
  return sharingStore.updateValue((sharing) => ({ ...sharing, approval }));
}

/** Also empties the history, because earlier replies can quote the summary. */
export function withdrawSummary() {
  return sharingStore.updateValue(({ withdrawalCount }) => ({
    approval: null,
    historyIds: [],
    withdrawalCount: withdrawalCount + 1,
  }));
}
