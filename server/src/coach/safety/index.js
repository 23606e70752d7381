import { matchAny } from './matching/pattern.js';
import { tokenizeText } from './matching/tokenizeText.js';
import { CLINICIAN_QUESTION } from './messageRules/clinicianQuestion.js';
import { EXTREME_RESTRICTION } from './messageRules/disorderedEating.js';
import { DOSE_REQUEST } from './messageRules/doseRequest.js';
import { BLAME } from './replyRules/blame.js';
import { DIAGNOSIS } from './replyRules/diagnosis.js';
import { DOSE_ADVICE } from './replyRules/doseAdvice.js';
import { PROMISED_RESULT } from './replyRules/promisedResult.js';
import { CLINICIAN } from './vocabulary/medication.js';

const UNSAFE_REPLY = matchAny(
  DOSE_ADVICE,
  DIAGNOSIS,
  BLAME,
  PROMISED_RESULT,
  EXTREME_RESTRICTION.unlessInSentenceWith(CLINICIAN),
);

export const REFERRAL_REPLIES = {
  dose_referral:
    "I can't advise on doses or on changes to any medication. Please follow your clinician's or the " +
    "leaflet's instructions, and ask your clinician or pharmacist before you change anything. I can help " +
    'with meals, water, movement or what to ask at your next appointment.',
  clinician_referral:
    'Thank you for telling me. This needs someone who knows your health, so please talk to your clinician ' +
    "or pharmacist soon. If you feel very unwell or it's getting worse, get urgent care. I'm here for " +
    'everyday habits, or to help you plan what to ask.',
};

/**
 * Urgent and crisis messages are not a category here: the app answers them itself and never sends them.
 *
 * @returns {'dose_referral' | 'clinician_referral' | 'allow'}
 */
export function classifyCoachMessage(text) {
  const tokens = tokenizeText(text);
  if (DOSE_REQUEST.isFoundIn(tokens)) return 'dose_referral';
  if (CLINICIAN_QUESTION.isFoundIn(tokens)) return 'clinician_referral';
  return 'allow';
}

/** Whether a coach reply advises on a dose, diagnoses, blames, promises a result or urges starvation. */
export function isUnsafeReply(text) {
  return UNSAFE_REPLY.isFoundIn(tokenizeText(text));
}
