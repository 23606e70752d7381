import { ACTIVITY_TOPICS } from './activity.js';
import { APP_TOPICS } from './app.js';
import { APPETITE_TOPICS } from './appetite.js';
import { COOKING_TOPICS } from './cooking.js';
import { DIGESTION_TOPICS } from './digestion.js';
import { DRINK_TOPICS } from './drinks.js';
import { FOOD_TOPICS } from './foods.js';
import { GENERAL_HEALTH_TOPICS } from './generalHealth.js';
import { HEALTH_LIMIT_TOPICS } from './healthLimits.js';
import { MEAL_TOPICS } from './meals.js';
import { MINDSET_TOPICS } from './mindset.js';
import { NEWS_TOPICS } from './news.js';
import { OCCASION_TOPICS } from './occasions.js';
import { prepareTopics } from './prepareTopics.js';
import { PROGRESS_TOPICS } from './progress.js';
import { PROTEIN_TOPICS } from './protein.js';
import { ROUTINE_TOPICS } from './routine.js';
import { SIDE_EFFECT_TOPICS } from './sideEffects.js';
import { SOCIAL_TOPICS } from './social.js';
import { STRENGTH_TOPICS } from './strength.js';
import { TREATMENT_TOPICS } from './treatment.js';
import { WEIGHT_TOPICS } from './weight.js';

/**
 * @typedef {'proteinG' | 'waterMl' | 'kcal'} Target Marks text that urges protein, fluids, or weight loss or
 *   eating less. Such text is never shown to a user for whom the target is withheld.
 */

/**
 * @typedef {object} Question
 * @property {string} text
 * @property {Partial<Record<import('../classifyIntent.js').Intent, string>>} responses By the answer's intent.
 * @property {string} [expectedWords] Words that mark a message as an answer although it matches a topic.
 */

/**
 * @typedef {object} TopicDefinition
 * @property {string} id
 * @property {string} title Completes "Are you asking about ...?".
 * @property {Target} [target] Applies to the whole topic.
 * @property {string} opening Acknowledges the message.
 * @property {import('../summary/describeFigure.js').Figure[]} [figures] Appended to `opening`.
 * @property {(string | { text: string, target: Target })[]} steps Each stands alone; the most useful is first.
 * @property {string} [careNote] When to seek care. It ends the first reply.
 * @property {Question} [question]
 * @property {string[]} [actions] At most two.
 */

/** @typedef {ReturnType<typeof prepareTopics>[number]} Topic */

export const TOPICS = prepareTopics([
  ...ACTIVITY_TOPICS,
  ...APP_TOPICS,
  ...APPETITE_TOPICS,
  ...COOKING_TOPICS,
  ...DIGESTION_TOPICS,
  ...DRINK_TOPICS,
  ...FOOD_TOPICS,
  ...GENERAL_HEALTH_TOPICS,
  ...HEALTH_LIMIT_TOPICS,
  ...MEAL_TOPICS,
  ...MINDSET_TOPICS,
  ...NEWS_TOPICS,
  ...OCCASION_TOPICS,
  ...PROGRESS_TOPICS,
  ...PROTEIN_TOPICS,
  ...ROUTINE_TOPICS,
  ...SIDE_EFFECT_TOPICS,
  ...SOCIAL_TOPICS,
  ...STRENGTH_TOPICS,
  ...TREATMENT_TOPICS,
  ...WEIGHT_TOPICS,
]);

const topicById = new Map(TOPICS.map((topic) => [topic.id, topic]));

export function getTopic(topicId) {
  return topicById.get(topicId);
}
