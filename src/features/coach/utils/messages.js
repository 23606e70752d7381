import { sortBy } from '@/shared/utils/arrays';
import { createTimestamp } from '@/shared/utils/dates';
import { createId } from '@/shared/utils/ids';

import { MESSAGE_MAX_LENGTH } from '../constants/limits';
import { URGENT_REPLIES } from '../constants/urgentReplies';

/** @typedef {import('../schema').CoachMessage} CoachMessage */

export const PARAGRAPH_SEPARATOR = '\n\n';

export function countExcessCharacters(text) {
  return Math.max(0, text.trim().length - MESSAGE_MAX_LENGTH);
}

/** @returns {CoachMessage} The start of the exchange that follows `messages`. */
export function createUserMessage({ text, messages, now }) {
  return {
    id: createId(),
    role: 'user',
    text: text.trim(),
    at: createTimestamp(now),
    exchangeIndex: messages.length === 0 ? 0 : messages.at(-1).exchangeIndex + 1,
    flagged: false,
    urgency: null,
    actions: [],
  };
}

/** @returns {CoachMessage[]} */
export function createExchange(userMessage, { text, actions = [], urgency = null, alternative }) {
  return [
    userMessage,
    { ...userMessage, id: createId(), role: 'coach', text, actions, urgency, alternative },
  ];
}

/** @returns {CoachMessage[]} */
export function createUrgentExchange(userMessage, urgency) {
  const text = URGENT_REPLIES[urgency].paragraphs.join(PARAGRAPH_SEPARATOR);
  return createExchange({ ...userMessage, flagged: true }, { text, urgency });
}

/** Returns each of `messages` once, oldest first. */
export function orderMessages(messages) {
  const messageById = new Map(messages.map((message) => [message.id, message]));
  return sortBy([...messageById.values()], (message) => message.exchangeIndex);
}
