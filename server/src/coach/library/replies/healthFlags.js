import { extractTerms } from '../retrieval/terms.js';
import { getTopic } from '../topics/index.js';

const REPLACEMENT_TOPIC_IDS = {
  proteinG: 'no_protein_target',
  waterMl: 'no_water_target',
  kcal: 'no_calorie_target',
};

const WEIGHT_TERMS = new Set(
  extractTerms(
    'weight kg scale size lighter thinner slimmer skinny smaller looser waist calories less skipped',
  ),
);

/** True when `topic` depends on a target that a health flag withholds. */
export function isTopicWithheld(topic, { withheldTargets }) {
  return withheldTargets.includes(topic?.target);
}

export function resolveTopic(topic, turn) {
  return isTopicWithheld(topic, turn) ? getTopic(REPLACEMENT_TOPIC_IDS[topic.target]) : topic;
}

/** Good news and answers to a question are praised whatever they say. */
function canBePraised({ topic, intent, coachTexts }) {
  const isPossibleAnswer = ['statement', 'yes'].includes(intent) && coachTexts.at(-1)?.endsWith('?');
  return topic?.isGoodNews || (isPossibleAnswer && !topic?.careNote && topic?.rank !== 'priority');
}

/** Assigns a withheld topic to a turn that would otherwise be praised for weight loss or eating less. */
export function redirectWeightMention(turn) {
  const hasWeightTerm = turn.terms.some((term) => WEIGHT_TERMS.has(term));
  const shouldRedirect = turn.withheldTargets.includes('kcal') && hasWeightTerm && canBePraised(turn);
  return shouldRedirect ? { ...turn, topic: getTopic('weight_goal'), secondTopic: null } : turn;
}
