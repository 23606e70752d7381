import { combineSentences, isUnused, joinSentences, selectVariant } from './passages.js';
import { describeFigure } from '../summary/describeFigure.js';
import { getTopic } from '../topics/index.js';

export const MISSED_DAY_TOPIC_ID = 'missed_day';

const topic = getTopic(MISSED_DAY_TOPIC_ID);

const ROUTINE_PARAGRAPHS = combineSentences(
  [
    topic.opening,
    'Everyone has days that get away from them.',
    'A gap is only a gap.',
    'Coming back is the part that counts.',
  ],
  [
    "If it was your routine, there's nothing to make up: carry on with your next meal or a short walk.",
    'If your routine slipped, restart with one easy thing today, such as a check-in.',
    'If you missed your routine, leave that day blank and log the next thing you eat.',
  ],
);

const DOSE_PARAGRAPHS = combineSentences(
  [
    "If it was a missed dose, follow your clinician's instructions or the leaflet that came with your medication.",
    "For a missed dose, follow your clinician's or the leaflet's instructions.",
    'If you mean a missed dose, follow the instructions from your clinician or in the leaflet.',
    "With a missed dose, please follow the leaflet's or your clinician's instructions.",
  ],
  [
    "A pharmacist can help if you're unsure.",
    'If anything is unclear, ask your pharmacist.',
    'Your pharmacist can talk them through with you.',
  ],
);

export function mentionsMissedDay(turn) {
  return [turn.topic, turn.secondTopic].includes(topic);
}

/** The message may mean a missed routine or a missed dose, so both are covered every time. */
export function composeMissedDayParagraphs({ summary, coachTexts }) {
  const loggingSentence = describeFigure('logging', summary);
  return [
    joinSentences([
      selectVariant(ROUTINE_PARAGRAPHS, coachTexts),
      isUnused(loggingSentence, coachTexts) && loggingSentence,
    ]),
    selectVariant(DOSE_PARAGRAPHS, coachTexts),
  ];
}

export function composeMissedDayReply(turn) {
  const question = isUnused(topic.question.text, turn.coachTexts) ? topic.question.text : null;
  return {
    paragraphs: [...composeMissedDayParagraphs(turn), question],
    actions: topic.actions,
    topicId: topic.id,
    isScripted: true,
  };
}
