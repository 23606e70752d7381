import { isUnused } from './passages.js';
import { isTargetMet, isTargetRemoved } from '../summary/targets.js';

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
