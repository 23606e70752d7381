import { createScorer, findTerms } from '@evenpace/coach-language';

import { statesCrisis } from './crisisRules';
import { statesEmergency } from './emergencyRules';
import { URGENCY_SCORECARD } from './urgencyScorecard';

/** Below one half, because a missed emergency costs more than a false alarm. */
const MIN_PROBABILITY = 0.25;

/** About the length of the longest messages in the corpus. */
const PASSAGE_TERM_COUNT = 60;

const scoreUrgency = createScorer(URGENCY_SCORECARD);

/** Splits a long message into overlapping passages, so that the rest of it cannot outweigh an emergency. */
function splitPassages(terms) {
  const stride = PASSAGE_TERM_COUNT / 2;
  const passageCount = Math.max(1, Math.ceil(terms.length / stride) - 1);
  return Array.from({ length: passageCount }, (_, index) =>
    terms.slice(index * stride, index * stride + PASSAGE_TERM_COUNT),
  );
}

/**
 * The rules decide first, so that no score can override an explicit statement.
 *
 * @returns {'urgent' | 'crisis' | null}
 */
export function detectUrgentMessage(text) {
  const terms = findTerms(text);
  if (statesEmergency(terms)) return 'urgent';
  if (statesCrisis(terms)) return 'crisis';

  const scores = splitPassages(terms).map(scoreUrgency);
  return scores.find(({ probability }) => probability >= MIN_PROBABILITY)?.label ?? null;
}
