import { GENERAL_CARE_NOTES } from './careNotes.js';
import { isTopicWithheld, resolveTopic } from './healthFlags.js';
import { combineSentences, selectVariant } from './passages.js';
import { selectSteps } from './selectSteps.js';
import { assembleReply } from './topicReplies.js';

const NON_ANSWER_INTENTS = ['request', 'more', 'cancel', 'acknowledgement'];

const FREE_TEXT_INTENTS = ['statement', 'difficulty'];

const STEP_INTRODUCTIONS = ["Here's another thought.", 'This might help too.', 'One more idea for you.'];

/** Responses by intent, for a question that has none of its own. */
const DEFAULT_RESPONSES = {
  statement: [
    'Thanks for telling me.',
    "That's useful to know.",
    'Thanks for sharing that.',
    'That helps me follow.',
  ],
  no: [
    "That's all right, and thanks for being honest.",
    "That's okay.",
    'Fair enough.',
    'No problem at all.',
  ],
  unsure: [
    "It's fine not to know yet.",
    'No need for an answer today.',
    'It can be hard to tell.',
    'It may get clearer with time.',
  ],
  difficulty: [
    'That sounds hard.',
    "I'm sorry, that's a lot to deal with.",
    "That can't be easy.",
    'That sounds wearing.',
  ],
};

function hasExpectedTerm({ terms }, { expectedTerms }) {
  return terms.some((term) => expectedTerms.has(term));
}

/**
 * A message that matches a topic changes the subject, unless the question expects one of its terms. A symptom
 * or a withheld topic always changes it.
 */
export function isAnswer(turn, questionTopic) {
  const { intent, topic } = turn;
  if (NON_ANSWER_INTENTS.includes(intent) || isTopicWithheld(topic, turn)) {
    return false;
  }
  const isExpected = intent === 'statement' && hasExpectedTerm(turn, questionTopic.question);
  if (topic === questionTopic) {
    return isExpected || ['yes', 'no'].includes(intent);
  }
  return !topic || (isExpected && topic.rank !== 'priority');
}

/** A question's response to a statement presumes its content, so an unexpected statement gets none. */
function findOwnResponse(question, turn) {
  const isUnexpected =
    turn.intent === 'statement' && question.expectedTerms.size > 0 && !hasExpectedTerm(turn, question);
  return isUnexpected ? undefined : question.responses[turn.intent];
}

/** Responds to the user's answer to the question of `questionTopic`, and adds the next step. */
export function composeAnswerReply(questionTopic, turn) {
  const topic = resolveTopic(questionTopic, turn);
  const steps = selectSteps(topic, turn);
  const defaultResponses = DEFAULT_RESPONSES[turn.intent] ?? DEFAULT_RESPONSES.statement;
  const ownResponse = isTopicWithheld(questionTopic, turn)
    ? undefined
    : findOwnResponse(questionTopic.question, turn);
  const isUnrecognized = !ownResponse && FREE_TEXT_INTENTS.includes(turn.intent);
  const careNote = isUnrecognized ? selectVariant(GENERAL_CARE_NOTES, turn.coachTexts) : null;
  const responses = [
    ownResponse,
    ...(steps.length > 0 ? combineSentences(defaultResponses, STEP_INTRODUCTIONS) : defaultResponses),
  ].filter(Boolean);
  return assembleReply(
    { topic, introduction: selectVariant(responses, turn.coachTexts), steps, maxStepCount: 1, careNote },
    turn,
  );
}
