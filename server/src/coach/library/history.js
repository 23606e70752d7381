import { formatSuggestion, isSmallTalkReply } from './replies/genericReplies.js';
import { formatExhaustionMarker } from './replies/topicReplies.js';
import { searchTopics } from './retrieval/searchTopics.js';
import { TOPICS } from './topics/index.js';

const TOPICS_WITH_QUESTION = TOPICS.filter(({ question }) => question);

export function listCoachTexts(history) {
  return history.filter(({ role }) => role === 'coach').map(({ text }) => text);
}

/** Returns the topic whose question ends the latest coach message. */
export function findQuestionTopic(coachTexts) {
  return TOPICS_WITH_QUESTION.find(({ question }) => coachTexts.at(-1)?.endsWith(question.text));
}

/** Returns the topic that the latest coach message asked the user to confirm. */
export function findSuggestedTopic(coachTexts) {
  return TOPICS.find((topic) => coachTexts.at(-1)?.includes(formatSuggestion(topic)));
}

/** A later paragraph may belong to a second topic, so only the first is compared. */
function findSourceTopic(coachText) {
  const [firstParagraph] = coachText.split('\n');
  return TOPICS.find((topic) =>
    [...topic.passages, formatExhaustionMarker(topic)].some((passage) => firstParagraph.includes(passage)),
  );
}

/**
 * Returns the topic of the latest exchange other than small talk. A language model's reply contains no
 * library passage, so the user message before it identifies the topic.
 */
export function findPreviousTopic(history) {
  const replyIndex = history.findLastIndex(({ role, text }) => role === 'coach' && !isSmallTalkReply(text));
  if (replyIndex === -1) {
    return null;
  }
  return findSourceTopic(history[replyIndex].text) ?? searchTopics(history[replyIndex - 1]?.text ?? '').topic;
}
