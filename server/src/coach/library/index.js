import { findPreviousTopic, findQuestionTopic, findSuggestedTopic, listCoachTexts } from './history.js';
import { composeAnswerReply, isAnswer } from './replies/answerReply.js';
import { appendMissingCareNote, listRequiredCarePhrases } from './replies/careNotes.js';
import { composeGenericReply, composeSuggestionReply } from './replies/genericReplies.js';
import { redirectGoodNews } from './replies/goodNews.js';
import { redirectWeightMention } from './replies/healthFlags.js';
import { composeMissedDayReply, mentionsMissedDay } from './replies/missedDayReply.js';
import { composeTopicReply } from './replies/topicReplies.js';
import { continueWeeklyReview, startWeeklyReview } from './replies/weeklyReview.js';
import { searchTopics } from './retrieval/searchTopics.js';
import { isTargetWithheld, TARGETS } from './summary/targets.js';

const SMALL_TALK_INTENTS = ['greeting', 'thanks', 'farewell'];
const MAX_SMALL_TALK_TERMS = 4;
const CONTINUATION_INTENTS = ['more', 'yes'];
const CLOSING_INTENTS = ['acknowledgement', 'no', 'yes', 'cancel'];

/**
 * @typedef {object} Turn One user message with everything that a reply depends on.
 * @property {import('./classifyIntent.js').Intent} intent
 * @property {string[]} terms Normalized terms of the message.
 * @property {boolean} canBeGoodNews The message has no question and no reservation.
 * @property {import('./topics/index.js').Topic | null} topic Confident match.
 * @property {import('./topics/index.js').Topic | null} secondTopic Another subject of the same message.
 * @property {import('./topics/index.js').Topic | null} possibleTopic Match that needs confirmation.
 * @property {string[]} coachTexts Earlier coach messages, oldest first.
 * @property {object} [summary] The `summary` of the POST /coach request.
 * @property {import('./topics/index.js').Target[]} withheldTargets The reply must urge none of these.
 * @property {boolean} isPro
 */

/**
 * @typedef {object} Reply
 * @property {(string | null | undefined)[]} paragraphs Empty entries are omitted.
 * @property {string | null} topicId
 * @property {string[]} [actions]
 * @property {boolean} [isScripted]
 */

/**
 * @typedef {object} LibraryReply
 * @property {string} text
 * @property {string[]} actions
 * @property {string | null} topicId Null when the library has no answer.
 * @property {boolean} isScripted Such a reply takes precedence over a language model's.
 * @property {import('./topics/index.js').Target[]} urgedTargets Without a summary the health flags are
 *   unknown, and `text` does not suit a user for whom one of these is withheld. Empty with a summary.
 * @property {string} neutralText The reply for such a user.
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
 * @returns {LibraryReply}
 */
export function composeLibraryReply({ text, history = [], summary, isPro }) {
  const match = redirectGoodNews(searchTopics(text), text);
  const coachTexts = listCoachTexts(history);
  const requiredPhrases = listRequiredCarePhrases(text);

  function composeWithout(withheldTargets) {
    const turn = redirectWeightMention({ coachTexts, summary, isPro, withheldTargets, ...match });
    const { paragraphs, topicId, actions = [], isScripted = false } = composeReply(turn, history);
    const replyText = paragraphs.filter(Boolean).join('\n\n');
    return {
      text: appendMissingCareNote(replyText, requiredPhrases, coachTexts),
      actions,
      topicId,
      isScripted,
    };
  }

  const reply = composeWithout(TARGETS.filter((target) => isTargetWithheld(summary, target)));
  const neutralText = summary ? reply.text : composeWithout(TARGETS).text;
  const urgedTargets =
    neutralText === reply.text
      ? []
      : TARGETS.filter((target) => composeWithout([target]).text !== reply.text);
  return { urgedTargets, neutralText, ...reply };
}
