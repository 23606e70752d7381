import { createScorer, findTerms } from '@evenpace/coach-language';

import { asksForDose, needsClinician } from './referralRules.js';
import { REFERRAL_SCORECARD } from './referralScorecard.js';

/** Below one half, because a missed request costs more than a needless referral. */
const MIN_PROBABILITY = 0.35;

const scoreReferral = createScorer(REFERRAL_SCORECARD);

/**
 * The rules decide first, so that no score can override an explicit request. Urgent and crisis messages
 * are not a category here: the app answers them itself and never sends them.
 *
 * @returns {'dose_referral' | 'clinician_referral' | 'allow'}
 */
export function classifyCoachMessage(text) {
  const terms = findTerms(text);
  if (asksForDose(terms)) return 'dose_referral';
  if (needsClinician(terms)) return 'clinician_referral';

  const { label, probability } = scoreReferral(terms);
  return probability >= MIN_PROBABILITY ? label : 'allow';
}
