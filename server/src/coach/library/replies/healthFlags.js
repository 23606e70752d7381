import { extractTerms } from '../retrieval/terms.js';
import { isTargetRemoved } from '../summary/targets.js';
import { getTopic } from '../topics/index.js';

const REPLACEMENT_TOPIC_IDS = {
  proteinG: 'no_protein_target',
  waterMl: 'no_water_target',
  kcal: 'no_calorie_target',
};

const WEIGHT_TERMS = new Set(
  extractTerms(
    'weight kg scale lose size lighter thinner slimmer skinny smaller looser waist calories less skipped',
  ),
);

/** True when `topic` depends on a target that a health flag removed. */
export function isTopicWithheld(topic, summary) {
  return isTargetRemoved(summary, topic?.target);
}

export function resolveTopic(topic, summary) {
  return isTopicWithheld(topic, summary) ? getTopic(REPLACEMENT_TOPIC_IDS[topic.target]) : topic;
}

/**
 * Good news and answers to questions are praised whatever they say. Without a calorie target, one that
 * mentions weight or eating less is assigned a withheld topic instead.
 */
export function redirectWeightMention(searchResult, summary) {
  const { terms, topic } = searchResult;
  const canBePraised = !topic || topic.id === 'success';
  const shouldRedirect =
    canBePraised && isTargetRemoved(summary, 'kcal') && terms.some((term) => WEIGHT_TERMS.has(term));
  return shouldRedirect ? { ...searchResult, topic: getTopic('weight_goal') } : searchResult;
}
