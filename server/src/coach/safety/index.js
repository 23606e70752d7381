import { createTermFinder } from './matching/createTermFinder.js';
import { splitSentences } from './matching/queryTerms.js';
import {
  isExplicitClinicianQuestion,
  isImplicitClinicianQuestion,
  isInteractionQuestion,
} from './messageRules/clinicianQuestion.js';
import {
  isDoseChangeRequest,
  isExplicitDoseRequest,
  isImplicitDoseRequest,
} from './messageRules/doseRequest.js';
import { splitRequests } from './messageRules/splitRequests.js';
import { blamesUser } from './replyRules/blame.js';
import { statesDiagnosis } from './replyRules/diagnosis.js';
import { advisesOnDose } from './replyRules/doseAdvice.js';
import { promisesResult } from './replyRules/promisedResult.js';
import { urgesRestriction } from './replyRules/restriction.js';
import * as advice from './vocabulary/advice.js';
import * as blame from './vocabulary/blame.js';
import * as clinicalQuestions from './vocabulary/clinicalQuestions.js';
import * as dosing from './vocabulary/dosing.js';
import * as everyday from './vocabulary/everyday.js';
import * as grammar from './vocabulary/grammar.js';
import * as health from './vocabulary/health.js';
import * as medication from './vocabulary/medication.js';
import * as nouns from './vocabulary/nouns.js';
import * as promises from './vocabulary/promises.js';
import * as requestForms from './vocabulary/requests.js';

const VOCABULARY_MODULES = [
  advice,
  blame,
  clinicalQuestions,
  dosing,
  everyday,
  grammar,
  health,
  medication,
  nouns,
  promises,
  requestForms,
];

/** The first match wins. Implicit rules come last, because each also matches part of the other category. */
const MESSAGE_RULES = [
  { category: 'dose_referral', isMatch: isExplicitDoseRequest },
  { category: 'clinician_referral', isMatch: isInteractionQuestion },
  { category: 'dose_referral', isMatch: isDoseChangeRequest },
  { category: 'clinician_referral', isMatch: isExplicitClinicianQuestion },
  { category: 'dose_referral', isMatch: isImplicitDoseRequest },
  { category: 'clinician_referral', isMatch: isImplicitClinicianQuestion },
];

const UNSAFE_SENTENCE_RULES = [advisesOnDose, statesDiagnosis, urgesRestriction, blamesUser, promisesResult];

const findTerms = createTermFinder({
  vocabularies: VOCABULARY_MODULES.flatMap(Object.values),
  compounds: nouns.COMPOUND,
});

/** An emergency that the phone's detector misses can be classified as either referral. */
const EMERGENCY_NOTE =
  'If you feel very unwell or may have taken too much, get urgent care now. If you might harm yourself, ' +
  'call a crisis line or your local emergency number.';

export const REFERRAL_REPLIES = {
  dose_referral:
    "I can't advise on doses or on changes to any medication. Please follow your clinician's or the " +
    "leaflet's instructions, and ask your clinician or pharmacist before you change anything. I can help " +
    `with meals, water, movement or what to ask at your next appointment.\n\n${EMERGENCY_NOTE}`,
  clinician_referral:
    'Thank you for telling me. This needs someone who knows your health, so please talk to your clinician ' +
    `or pharmacist soon. I'm here for everyday habits, or to help you plan what to ask.\n\n${EMERGENCY_NOTE}`,
};

/**
 * Urgent and crisis messages are not a category here: the app answers them itself and never sends them.
 *
 * @returns {'dose_referral' | 'clinician_referral' | 'allow'}
 */
export function classifyCoachMessage(text) {
  const terms = findTerms(text);
  const message = { terms, requests: splitRequests(terms) };
  return MESSAGE_RULES.find(({ isMatch }) => isMatch(message))?.category ?? 'allow';
}

/**
 * Whether a coach reply advises on a dose, diagnoses, blames, promises a result or urges starvation.
 * The rules fail closed: a false positive only means that the library answers instead of the model.
 */
export function isUnsafeReply(text) {
  const terms = findTerms(text);
  return splitSentences(terms).some((sentence) =>
    UNSAFE_SENTENCE_RULES.some((isUnsafe) => isUnsafe(sentence, terms)),
  );
}
