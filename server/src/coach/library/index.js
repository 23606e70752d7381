import { classifyIntent } from './classifyIntent.js';
import { findPreviousTopic, findQuestionTopic, findSuggestedTopic, listCoachTexts } from './history.js';
import { composeAnswerReply, isAnswer } from './replies/answerReply.js';
import { appendMissingCareNote } from './replies/careNotes.js';
import { addClinicianCondition } from './replies/clinicianCondition.js';
import { composeGenericReply, composeSuggestionReply } from './replies/genericReplies.js';
import { redirectGoodNews } from './replies/goodNews.js';
import { redirectWeightMention } from './replies/healthFlags.js';
import { composeMissedDayReply, mentionsMissedDay } from './replies/missedDayReply.js';
import { composeTopicReply } from './replies/topicReplies.js';
import { continueWeeklyReview, startWeeklyReview } from './replies/weeklyReview.js';
import { searchTopics } from './retrieval/searchTopics.js';

const SMALL_TALK_INTENTS = ['greeting', 'thanks', 'farewell'];
const MAX_SMALL_TALK_TERMS = 4;
const CONTINUATION_INTENTS = ['more', 'yes'];
const CLOSING_INTENTS = ['acknowledgement', 'no', 'yes', 'cancel'];

/**
 * @typedef {object} Turn One user message with everything that a reply depends on.
 * @property {import('./classifyIntent.js').Intent} intent
 * @property {string[]} terms Normalized terms of the message.
 * @property {import('./topics/index.js').Topic | null} topic Confident match.
 * @property {import('./topics/index.js').Topic | null} secondTopic Another subject of the same message.
 * @property {import('./topics/index.js').Topic | null} possibleTopic Match that needs confirmation.
 * @property {string[]} coachTexts Earlier coach messages, oldest first.
 * @property {object} [summary] The `summary` of the POST /coach request.
 * @property {boolean} isPro
 */

/**
 * @typedef {object} Reply
 * @property {(string | null | undefined)[]} paragraphs Empty entries are omitted.
 * @property {string | null} topicId
 * @property {string[]} [actions]
 * @property {boolean} [isScripted]
 */

function composeScriptedReply(turn) {
  if (turn.topic?.id === 'weekly_review') {
    return startWeeklyReview(turn);
  }
  return continueWeeklyReview(turn) ?? (mentionsMissedDay(turn) ? composeMissedDayReply(turn) : null);
}

function composeFollowUpReply(turn, history) {
  const questionTopic = findQuestionTopic(turn.coachTexts);
  if (questionTopic && isAnswer(turn, questionTopic)) {
    return composeAnswerReply(questionTopic, turn);
  }
  if (!CONTINUATION_INTENTS.includes(turn.intent) || turn.topic) {
    return null;
  }
  const topic = findSuggestedTopic(turn.coachTexts) ?? findPreviousTopic(history);
  return topic && composeTopicReply(topic, turn);
}

function composeStandaloneReply(turn) {
  if (turn.topic) {
    return composeTopicReply(turn.topic, turn);
  }
  if (turn.possibleTopic) {
    return composeSuggestionReply(turn.possibleTopic, turn);
  }
  const isClosing = CLOSING_INTENTS.includes(turn.intent);
  return composeGenericReply(isClosing ? 'acknowledgement' : 'no_answer', turn);
}

function isSmallTalk({ intent, topic, terms }) {
  const hasSubject =
    Boolean(topic) && (topic.rank !== 'broad' || topic.hasUrgentCareNote || topic.isGoodNews);
  return SMALL_TALK_INTENTS.includes(intent) && !hasSubject && terms.length <= MAX_SMALL_TALK_TERMS;
}

function composeReply(turn, history) {
  if (isSmallTalk(turn)) {
    return composeGenericReply(turn.intent, turn);
  }
  return composeScriptedReply(turn) ?? composeFollowUpReply(turn, history) ?? composeStandaloneReply(turn);
}

/**
 * Answers `text` from the guidance library. All conversation state is derived from `history`.
 *
 * @returns {{ text: string, actions: string[], topicId: string | null, isScripted: boolean }} `topicId` is
 *   null when the library has no answer. `isScripted` replies take precedence over a language model.
 */
export function composeLibraryReply({ text, history = [], summary, isPro }) {
  const matchedTurn = {
    ...searchTopics(text),
    intent: classifyIntent(text),
    coachTexts: listCoachTexts(history),
    summary,
    isPro,
  };
  const turn = redirectWeightMention(redirectGoodNews(matchedTurn, text));
  const { paragraphs, topicId, actions = [], isScripted = false } = composeReply(turn, history);
  const replyText = addClinicianCondition(paragraphs.filter(Boolean), turn).join('\n\n');
  return { text: appendMissingCareNote(replyText, text, turn.coachTexts), actions, topicId, isScripted };
}
