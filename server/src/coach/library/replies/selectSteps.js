import { isUnused } from './passages.js';
import { isTargetMet } from '../summary/targets.js';

/** True for a step that urges protein or water within a topic about something else. */
export function isIntakeReminder(step, topic) {
  return ['proteinG', 'waterMl'].includes(step.target) && !topic.figures.includes(step.target);
}

function isApplicable(step, topic, { summary, withheldTargets }) {
  const isRedundant = isIntakeReminder(step, topic) && isTargetMet(summary, step.target);
  return !isRedundant && !withheldTargets.includes(step.target);
}

/** Returns the unused steps of `topic` that suit the user, those that share a term with the message first. */
export function selectSteps(topic, turn) {
  const countSharedTerms = (step) => turn.terms.filter((term) => step.distinctiveTerms.has(term)).length;
  return topic.steps
    .filter((step) => isApplicable(step, topic, turn) && isUnused(step.text, turn.coachTexts))
    .sort((first, second) => countSharedTerms(second) - countSharedTerms(first));
}
