import {
  APP_FEATURE,
  DURATION,
  EVERYDAY_TOPIC,
  EXERCISE,
  IDIOM,
  NUTRIENT,
  ORDINARY_TOPIC,
} from './everyday.js';
import { OBJECT_BOUNDARY } from './grammar.js';
import { CONDITION } from './health.js';
import { ANY_MEDICATION } from './medication.js';

export const TOPIC = [...ANY_MEDICATION, ...EVERYDAY_TOPIC];

export const NOUN = [...ANY_MEDICATION, ...ORDINARY_TOPIC];

export const NOUN_OR_BOUNDARY = [...NOUN, ...OBJECT_BOUNDARY];

/** What "it" can stand for in "should I increase it". */
export const ADJUSTABLE_NOUN = [...ANY_MEDICATION, ...EXERCISE, ...NUTRIENT, ...APP_FEATURE];

/** Phrases whose words have no separate meaning: "water pill", "food noise", "2.5 kg". */
export const COMPOUND = [...NOUN, ...CONDITION, ...DURATION, ...IDIOM];
