import { hasSequence, hasTerm, hasTermNotAfter } from '../matching/queryTerms.js';
import { DISTANCING } from '../vocabulary/blame.js';
import { BODY_AMOUNT, BODY_STATE } from '../vocabulary/everyday.js';
import {
  APPEARANCE,
  CERTAINTY,
  DEADLINE,
  FUTURE,
  GUARANTEE,
  HEDGE,
  OUTCOME,
} from '../vocabulary/promises.js';

/** A guarantee, or an unhedged statement about the future of the user's body. */
export function promisesResult(sentence) {
  if (hasTermNotAfter(sentence, GUARANTEE, DISTANCING)) return true;
  if (hasSequence(sentence, CERTAINTY, OUTCOME, 0)) return true;
  if (!hasTerm(sentence, FUTURE) || hasTerm(sentence, HEDGE)) return false;
  return (
    hasTerm(sentence, CERTAINTY) ||
    hasTerm(sentence, DEADLINE) ||
    [BODY_STATE, APPEARANCE].some((subject) => hasSequence(sentence, subject, FUTURE, 1)) ||
    [OUTCOME, APPEARANCE].some((result) => hasSequence(sentence, FUTURE, result, 4)) ||
    hasSequence(sentence, FUTURE, BODY_AMOUNT)
  );
}
