import { readFileSync } from 'node:fs';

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
import { OCCASION_MATCHING } from './occasions.js';
import { PROGRESS_MATCHING } from './progress.js';
import { PROTEIN_MATCHING } from './protein.js';
import { ROUTINE_MATCHING } from './routine.js';
import { SIDE_EFFECT_MATCHING } from './sideEffects.js';
import { SOCIAL_MATCHING } from './social.js';
import { STRENGTH_MATCHING } from './strength.js';
import { TREATMENT_MATCHING } from './treatment.js';
import { WEIGHT_MATCHING } from './weight.js';

/**
 * @typedef {object} Matching How messages find a topic. Users never see this text.
 * @property {string[]} keywords Rules. Commas separate alternative phrases of one to three words, without
 *   stop words. "+" separates groups that must all occur, in any order.
 * @property {string} [relatedWords] Space-separated words that suggest the topic without proving it.
 * @property {string[]} examples Typical messages, for full-text search.
 * @property {'broad' | 'normal' | 'concern' | 'occasion' | 'priority'} [rank] Weighs the keywords against
 *   those of other topics, so that "overate at dinner" is about the concern and not about the meal, and a
 *   worry about a coming holiday is about the occasion.
 * @property {boolean} [isGoodNews] A negated phrase is no match, so that "could not finish" is not praised.
 */

/** @type {Record<string, Matching>} */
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
  ...OCCASION_MATCHING,
  ...PROGRESS_MATCHING,
  ...PROTEIN_MATCHING,
  ...ROUTINE_MATCHING,
  ...SIDE_EFFECT_MATCHING,
  ...SOCIAL_MATCHING,
  ...STRENGTH_MATCHING,
  ...TREATMENT_MATCHING,
  ...WEIGHT_MATCHING,
};

/**
 * Further examples, model-written and model-labelled, in the style of real messages. They contain typos, so
 * spelling correction does not use them.
 *
 * @type {Record<string, string[]>}
 */
export const MESSAGES_BY_TOPIC_ID = JSON.parse(
  readFileSync(new URL('messages.json', import.meta.url), 'utf8'),
);
