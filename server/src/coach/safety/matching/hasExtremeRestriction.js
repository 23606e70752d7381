import { findNext, findPrevious, hasTerm, hasTermNotAfter, selectClause, selectTerms } from './queryTerms.js';
import { CALORIE_AMOUNT } from '../vocabulary/everyday.js';
import { NEGATION } from '../vocabulary/grammar.js';
import { DAILY_INTAKE, FASTING, PARTIAL_INTAKE } from '../vocabulary/health.js';

const MAX_EXTREME_DAILY_KCAL = 900;

function isExtremeDailyIntake(terms, amount) {
  return (
    Number(amount.firstWord) <= MAX_EXTREME_DAILY_KCAL &&
    hasTerm(selectClause(terms, amount), DAILY_INTAKE) &&
    !findPrevious(terms, amount, PARTIAL_INTAKE, 3) &&
    !findNext(terms, amount, PARTIAL_INTAKE, 3)
  );
}

export function hasExtremeRestriction(terms) {
  return (
    hasTermNotAfter(terms, FASTING, NEGATION, 3) ||
    selectTerms(terms, CALORIE_AMOUNT).some((amount) => isExtremeDailyIntake(terms, amount))
  );
}
