import { isUnused } from './passages.js';
import { isTargetMet, isTargetRemoved } from '../summary/targets.js';
import { getTopic } from '../topics/index.js';

const REPLACEMENT_TOPIC_IDS = {
  proteinG: 'no_protein_target',
  waterMl: 'no_water_target',
  kcal: 'no_calorie_target',
};

/** Returns `topic`, or its replacement when a health flag removed the target that it depends on. */
export function resolveTopic(topic, summary) {
  return isTargetRemoved(summary, topic.target) ? getTopic(REPLACEMENT_TOPIC_IDS[topic.target]) : topic;
}

/** True for a step that urges protein or water within a topic about something else. */
export function isIntakeReminder(step, topic) {
  return ['proteinG', 'waterMl'].includes(step.target) && !topic.figures.includes(step.target);
}

function isApplicable(step, topic, summary) {
  const isRedundant = isIntakeReminder(step, topic) && isTargetMet(summary, step.target);
  return !isRedundant && !isTargetRemoved(summary, step.target);
}

/** Returns the unused steps of `topic` that suit the user, those that share a term with the message first. */
export function selectSteps(topic, { terms, summary, coachTexts }) {
  const countSharedTerms = (step) => step.distinctiveTerms.filter((term) => terms.includes(term)).length;
  return topic.steps
    .filter((step) => isApplicable(step, topic, summary) && isUnused(step.text, coachTexts))
    .sort((first, second) => countSharedTerms(second) - countSharedTerms(first));
}
