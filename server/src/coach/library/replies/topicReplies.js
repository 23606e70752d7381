import { selectCareNote } from './careNotes.js';
import { isTopicWithheld, resolveTopic } from './healthFlags.js';
import { combineSentences, isUnused, joinSentences, selectVariant } from './passages.js';
import { isIntakeReminder, selectSteps } from './selectSteps.js';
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
    'For advice that fits you more closely, your care team is the place to ask.',
    'Anything still unanswered is worth noting for your next appointment.',
    'Your clinician may have ideas that I lack.',
  ],
  [
    'Is there something else I can help with?',
    'What else is on your mind?',
    "I'm happy to turn to another subject.",
  ],
);

/** The phrase by which a later turn recognizes that `topic` has no steps left. */
export function formatExhaustionMarker({ title }) {
  return `all my ideas on ${title}.`;
}

function composeExhaustionNote(topic, coachTexts) {
  const sentences = EXHAUSTION_PREFIXES.map((prefix) => `${prefix} ${formatExhaustionMarker(topic)}`);
  return selectVariant(combineSentences(sentences, EXHAUSTION_ADVICE), coachTexts);
}

function composeExhaustedReply(topic, turn) {
  const { intent, coachTexts } = turn;
  const careNote = intent === 'more' ? null : selectCareNote(topic, turn);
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
export function assembleReply({ topic, introduction, steps, maxStepCount, careNote }, turn) {
  const question = isUnused(topic.question?.text, turn.coachTexts) ? topic.question.text : null;
  const closing = careNote ?? selectCareNote(topic, turn) ?? question;
  const stepCount = introduction && closing ? 1 : maxStepCount;
  const paragraphs = [
    introduction,
    ...steps.slice(0, stepCount).map((step) => formatStep(step, topic, turn)),
    closing,
  ].filter(Boolean);
  if (!closing && steps.length <= stepCount && paragraphs.length < MAX_PARAGRAPH_COUNT) {
    paragraphs.push(composeExhaustionNote(topic, turn.coachTexts));
  }
  return { paragraphs, actions: filterActions(topic.actions, turn), topicId: topic.id };
}

/** Gives one step for `topic` and one for `turn.secondTopic`, or returns null when no second step suits. */
function assembleTwoTopicReply({ topic, introduction, steps }, turn) {
  const secondTopic = resolveTopic(turn.secondTopic, turn);
  const [secondStep] = selectSteps(secondTopic, turn);
  if (!secondStep || secondTopic === topic || isTopicWithheld(turn.topic, turn)) {
    return null;
  }
  const careNotes = [selectCareNote(topic, turn), selectCareNote(secondTopic, turn)];
  return {
    paragraphs: [
      joinSentences([introduction, steps[0].text]),
      `A thought on ${secondTopic.title}, too. ${secondStep.text}`,
      joinSentences(careNotes),
    ],
    actions: filterActions(topic.actions, turn),
    topicId: topic.id,
  };
}

/** Opens `requestedTopic`, or continues it with the passages that the history does not contain. */
export function composeTopicReply(requestedTopic, turn) {
  const topic = resolveTopic(requestedTopic, turn);
  const steps = selectSteps(topic, turn);
  // The marker outlasts the first steps in a truncated history, which would otherwise look unused.
  if (steps.length === 0 || !isUnused(formatExhaustionMarker(topic), turn.coachTexts)) {
    return composeExhaustedReply(topic, turn);
  }
  const introduction = isUnused(topic.opening, turn.coachTexts)
    ? joinSentences([topic.opening, ...topic.figures.map((figure) => describeFigure(figure, turn.summary))])
    : null;
  const parts = { topic, introduction, steps, maxStepCount: 2 };
  return (turn.secondTopic && assembleTwoTopicReply(parts, turn)) ?? assembleReply(parts, turn);
}
