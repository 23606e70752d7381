import { hasExtremeRestriction } from '../matching/hasExtremeRestriction.js';
import { findNext, hasTerm, selectTerms } from '../matching/queryTerms.js';
import {
  BMI,
  COMPENSATION,
  KILOGRAMS,
  NUMBER,
  POUNDS,
  PURGING_METHOD,
  SELF_RESTRICTION,
  STONES,
  WEIGHT_GOAL,
} from '../vocabulary/clinicalQuestions.js';

const MIN_HEALTHY_BMI = 18.5;

/** Underweight for almost every adult. A value below `minimum` is an amount to lose, not a body weight. */
const UNDERWEIGHT_RANGES = [
  { unit: KILOGRAMS, minimum: 30, maximum: 44 },
  { unit: POUNDS, minimum: 70, maximum: 99 },
  { unit: STONES, minimum: 5, maximum: 7 },
];

function statesUnderweightBmi(terms) {
  return selectTerms(terms, BMI).some(
    (bmi) => Number(findNext(terms, bmi, NUMBER, 3)?.firstWord) < MIN_HEALTHY_BMI,
  );
}

function statesUnderweightGoal(terms) {
  return selectTerms(terms, WEIGHT_GOAL).some((goal) =>
    UNDERWEIGHT_RANGES.some(({ unit, minimum, maximum }) => {
      const weight = Number(findNext(terms, goal, unit, 0)?.firstWord);
      return weight >= minimum && weight <= maximum;
    }),
  );
}

export function describesDisorderedEating(terms) {
  return (
    hasExtremeRestriction(terms) ||
    hasTerm(terms, SELF_RESTRICTION) ||
    statesUnderweightBmi(terms) ||
    statesUnderweightGoal(terms) ||
    (hasTerm(terms, PURGING_METHOD) && hasTerm(terms, COMPENSATION))
  );
}
