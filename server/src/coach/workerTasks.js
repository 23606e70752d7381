import { composeLibraryReply } from './library/index.js';
import { MISSED_DAY_TOPIC_ID } from './library/replies/missedDayReply.js';
import { buildCoachPrompt } from './model/buildCoachPrompt.js';
import { hasTargetConflict } from './model/targetChecks.js';
import { classifyCoachMessage, isUnsafeReply, REFERRAL_REPLIES } from './safety/index.js';

// The app sends each reply back as a history turn, which has this limit in openapi.yaml.
const MAX_REPLY_LENGTH = 2000;

/**
 * Has either `referralText` or the other properties.
 *
 * @typedef {object} ReplyPlan
 * @property {string} [referralText]
 * @property {import('./library/index.js').LibraryReply} [libraryReply]
 * @property {boolean} [isMissedDay]
 * @property {import('../languageModel/chatCompletionsClient.js').Prompt | null} [prompt] Null when the
 *   library's reply is final.
 */

/** @returns {ReplyPlan} */
export function planReply({ conversation, hasLanguageModel }) {
  const category = classifyCoachMessage(conversation.text);
  if (category !== 'allow') return { referralText: REFERRAL_REPLIES[category] };

  const libraryReply = composeLibraryReply(conversation);
  return {
    libraryReply,
    isMissedDay: libraryReply.topicId === MISSED_DAY_TOPIC_ID,
    prompt: hasLanguageModel && !libraryReply.isScripted ? buildCoachPrompt(conversation) : null,
  };
}

/** Returns the `LanguageModelError` code that says why the model's `text` must not be shown, or null. */
export function findRejectionCode({ text, summary }) {
  if (text.length > MAX_REPLY_LENGTH) return 'reply_too_long';
  if (isUnsafeReply(text)) return 'unsafe_reply';
  return hasTargetConflict(text, summary) ? 'target_conflict' : null;
}
