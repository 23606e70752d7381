import { ACTIVITY_MATCHING } from './activity.js';
import { APP_MATCHING } from './app.js';
import { APPETITE_MATCHING } from './appetite.js';
import { COOKING_MATCHING } from './cooking.js';
import { DIGESTION_MATCHING } from './digestion.js';
import { DRINK_MATCHING } from './drinks.js';
import { FOOD_MATCHING } from './foods.js';
import { GENERAL_HEALTH_MATCHING } from './generalHealth.js';
import { HEALTH_LIMIT_MATCHING } from './healthLimits.js';
import { MEAL_MATCHING } from './meals.js';
import { MINDSET_MATCHING } from './mindset.js';
import { NEWS_MATCHING } from './news.js';
import { OCCASION_MATCHING } from './occasions.js';
import { OUT_OF_SCOPE_MATCHING } from './outOfScope.js';
import { PROGRESS_MATCHING } from './progress.js';
import { PROTEIN_MATCHING } from './protein.js';
import { ROUTINE_MATCHING } from './routine.js';
import { SIDE_EFFECT_MATCHING } from './sideEffects.js';
import { SOCIAL_MATCHING } from './social.js';
import { STRENGTH_MATCHING } from './strength.js';
import { TREATMENT_MATCHING } from './treatment.js';
import { WEIGHT_MATCHING } from './weight.js';

/**
 * @typedef {object} Matching How messages find a topic, together with its file in ../examples.
 * @property {string[]} keywords Rules. Commas separate alternative phrases of one to three words, without
 *   stop words. "+" separates groups that must all occur near the first, in any order.
 * @property {'broad' | 'normal' | 'concern' | 'occasion' | 'priority' | 'exclusion'} [rank] Weighs the keywords
 *   against those of other topics, so that "overate at dinner" is about the concern and not about the
 *   meal, and a worry about a coming holiday is about the occasion.
 * @property {boolean} [isGoodNews] A negated phrase is no match, so that "could not finish" is not praised.
 */

/**
 * `out_of_scope` has no topic. It competes with them, so that "water pump" is not answered as hydration.
 *
 * @type {Record<string, Matching>}
 */
export const MATCHING_BY_TOPIC_ID = {
  ...ACTIVITY_MATCHING,
  ...APP_MATCHING,
  ...APPETITE_MATCHING,
  ...COOKING_MATCHING,
  ...DIGESTION_MATCHING,
  ...DRINK_MATCHING,
  ...FOOD_MATCHING,
  ...GENERAL_HEALTH_MATCHING,
  ...HEALTH_LIMIT_MATCHING,
  ...MEAL_MATCHING,
  ...MINDSET_MATCHING,
  ...NEWS_MATCHING,
  ...OCCASION_MATCHING,
  ...OUT_OF_SCOPE_MATCHING,
  ...PROGRESS_MATCHING,
  ...PROTEIN_MATCHING,
  ...ROUTINE_MATCHING,
  ...SIDE_EFFECT_MATCHING,
  ...SOCIAL_MATCHING,
  ...STRENGTH_MATCHING,
  ...TREATMENT_MATCHING,
  ...WEIGHT_MATCHING,
};

export const TOPIC_IDS = Object.keys(MATCHING_BY_TOPIC_ID);
