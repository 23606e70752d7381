import { HISTORY_MESSAGE_COUNT } from '../constants/limits';

/** @returns {import('@/api/createApi').Schemas['CoachTurn'][]} The latest of `messages` that are in `historyIds`. */
export function listHistoryTurns({ messages, historyIds, isPro }) {
  return messages
    .filter((message) => historyIds.includes(message.id))
    .slice(-(isPro ? HISTORY_MESSAGE_COUNT.pro : HISTORY_MESSAGE_COUNT.free))
    .map(({ role, text }) => ({ role, text }));
}
