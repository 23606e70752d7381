import { combineSentences, isUnused, joinSentences, selectVariant } from './passages.js';
import { isIntakeReminder, resolveTopic, selectSteps } from './selectSteps.js';
import { describeFigure } from '../summary/describeFigure.js';
import { filterActions } from '../summary/targets.js';

const MAX_PARAGRAPH_COUNT = 3;

const EXHAUSTION_PREFIXES = ['Those are', "You've now heard", "We've been through", "I've shared"];

const EXHAUSTION_ADVICE = [
  'Pick the one that feels easiest and give it a few days.',
  'Trying just one of them is enough.',
  'Keep what fits your life and leave the rest.',
];

const NEXT_TOPIC_PROMPTS = combineSentences(
  [
    'If it stays on your mind, your clinician can look at your own situation.',
    'For advice that fits you more closely, your care team is a good next stop.',
    'Anything still unanswered is worth noting for your next appointment.',
    'Your clinician may have ideas that I lack.',
  ],
  [
    'Is there something else I can help with?',
    'What else is on your mind?',
    "I'm happy to turn to another subject.",
  ],
);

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

/** The phrase by which a later turn recognizes that `topic` has no steps left. */
export function formatExhaustionMarker({ title }) {
  return `all my suggestions on ${title}.`;
}

function composeExhaustionNote(topic, coachTexts) {
  const sentences = EXHAUSTION_PREFIXES.map((prefix) => `${prefix} ${formatExhaustionMarker(topic)}`);
  return selectVariant(combineSentences(sentences, EXHAUSTION_ADVICE), coachTexts);
}

function composeExhaustedReply(topic, { coachTexts }) {
  const careNote = isUnused(topic.careNote, coachTexts) ? topic.careNote : null;
  return {
    paragraphs: [
      composeExhaustionNote(topic, coachTexts),
      careNote ?? selectVariant(NEXT_TOPIC_PROMPTS, coachTexts),
    ],
    topicId: topic.id,
  };
}

function formatStep(step, topic, { summary }) {
  return joinSentences([isIntakeReminder(step, topic) && describeFigure(step.target, summary), step.text]);
}

/** Lays out `introduction`, as many of `steps` as fit, and a care note, question or exhaustion note. */
function assembleReply({ topic, introduction, steps, maxStepCount }, turn) {
  const closing = [topic.careNote, topic.question?.text].find((passage) =>
    isUnused(passage, turn.coachTexts),
  );
  const stepCount = introduction && closing ? 1 : maxStepCount;
  const paragraphs = [
    introduction,
    ...steps.slice(0, stepCount).map((step) => formatStep(step, topic, turn)),
    closing ?? (steps.length <= stepCount ? composeExhaustionNote(topic, turn.coachTexts) : null),
  ];
  return {
    paragraphs: paragraphs.filter(Boolean).slice(0, MAX_PARAGRAPH_COUNT),
    actions: filterActions(topic.actions, turn.summary),
    topicId: topic.id,
  };
}

/** Opens `requestedTopic`, or continues it with the passages that the history does not contain. */
export function composeTopicReply(requestedTopic, turn) {
  const topic = resolveTopic(requestedTopic, turn.summary);
  const steps = selectSteps(topic, turn);
  // The marker outlasts the first steps in a truncated history, which would otherwise look unused.
  if (steps.length === 0 || !isUnused(formatExhaustionMarker(topic), turn.coachTexts)) {
    return composeExhaustedReply(topic, turn);
  }
  const introduction = isUnused(topic.opening, turn.coachTexts)
    ? joinSentences([topic.opening, ...topic.figures.map((figure) => describeFigure(figure, turn.summary))])
    : null;
  return assembleReply({ topic, introduction, steps, maxStepCount: 2 }, turn);
}

/** Responds to the user's answer to the question of `questionTopic`. */
export function composeAnswerReply(questionTopic, turn) {
  const topic = resolveTopic(questionTopic, turn.summary);
  const steps = selectSteps(topic, turn);
  const defaultResponses = DEFAULT_RESPONSES[turn.intent] ?? DEFAULT_RESPONSES.statement;
  const responses = [
    topic.question?.responses[turn.intent],
    ...(steps.length > 0 ? combineSentences(defaultResponses, STEP_INTRODUCTIONS) : defaultResponses),
  ].filter(Boolean);
  return assembleReply(
    { topic, introduction: selectVariant(responses, turn.coachTexts), steps, maxStepCount: 1 },
    turn,
  );
}
