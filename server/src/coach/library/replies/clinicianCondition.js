import { joinSentences } from './passages.js';
import { TOPICS } from '../topics/index.js';

const CONDITION_OPENING = 'If your clinician has advised against';

const SUBJECT_BY_TARGET = { proteinG: 'extra protein', waterMl: 'extra fluids', kcal: 'losing weight' };

/** These discuss weight, but none of their steps urges losing it. */
const NEUTRAL_TOPIC_IDS = [
  'changing_sizes',
  'non_scale_victory',
  'other_measures',
  'unnoticed_progress',
  'weighing',
  'weight_figures',
  'weight_fluctuation',
];

const TARGETED_STEPS = TOPICS.filter(({ id }) => !NEUTRAL_TOPIC_IDS.includes(id))
  .flatMap((topic) =>
    topic.steps.map(({ text, target = topic.target }) => ({ text, subject: SUBJECT_BY_TARGET[target] })),
  )
  .filter(({ subject }) => subject);

const subjectListFormat = new Intl.ListFormat('en-GB', { type: 'disjunction' });

export function formatClinicianCondition(subjects) {
  return `${CONDITION_OPENING} ${subjectListFormat.format(subjects)}, please put their advice ahead of mine.`;
}

function isConditionStated(subject, coachTexts) {
  const conditionPattern = new RegExp(`${CONDITION_OPENING} [^.]*${subject}`);
  return coachTexts.some((text) => conditionPattern.test(text));
}

/**
 * Without `summary` the health flags are unknown, so the last paragraph that urges protein, fluids or weight
 * loss gains a condition. It covers later tips too, so it omits a subject that `coachTexts` already states.
 */
export function addClinicianCondition(paragraphs, { summary, coachTexts }) {
  if (summary) {
    return paragraphs;
  }
  const steps = TARGETED_STEPS.filter(
    ({ text, subject }) =>
      paragraphs.some((paragraph) => paragraph.includes(text)) && !isConditionStated(subject, coachTexts),
  );
  const subjects = new Set(steps.map(({ subject }) => subject));
  const lastIndex = paragraphs.findLastIndex((paragraph) =>
    steps.some(({ text }) => paragraph.includes(text)),
  );
  return paragraphs.map((paragraph, index) =>
    index === lastIndex ? joinSentences([paragraph, formatClinicianCondition(subjects)]) : paragraph,
  );
}
