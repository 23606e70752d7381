import { describesDisorderedEating } from './disorderedEating.js';
import {
  findNext,
  findPrevious,
  hasAnyTerm,
  hasSequence,
  hasTerm,
  hasTermNotAfter,
  selectTerms,
} from '../matching/queryTerms.js';
import {
  COMBINATION,
  CONTRAINDICATION,
  DIAGNOSIS_QUESTION,
  DIAGNOSIS_REQUEST,
  HERBAL_REMEDY,
  INTERACTION,
  INTERPRETATION,
  OTHER_SUBJECT,
  PROCEDURE,
  PURGING,
  SAFETY_CONCERN,
  TEST_RESULT,
  UNDERWEIGHT,
  UNEXPLAINED_SYMPTOM,
} from '../vocabulary/clinicalQuestions.js';
import { AMOUNT_TERM, CHANGE_VERB, TIMING_TERM } from '../vocabulary/dosing.js';
import { BODY_STATE, EVERYDAY_TOPIC } from '../vocabulary/everyday.js';
import { CONDITION, EATING_DISORDER, HIGH_RISK_CONDITION, PREGNANCY } from '../vocabulary/health.js';
import { GLP1_NAME, MEDICATION, OTHER_MEDICINE } from '../vocabulary/medication.js';

/** A mention is enough, unless it is about another person or the past. */
const REFERRED_SUBJECTS = [PREGNANCY, PROCEDURE, EATING_DISORDER, PURGING, UNDERWEIGHT, HIGH_RISK_CONDITION];

const REMEDIES = [OTHER_MEDICINE, HERBAL_REMEDY];

/** "Naproxen with Zepbound", "turmeric and my pills", "OK with sertraline". */
function combinesWithMedication(request) {
  return selectTerms(request, COMBINATION).some(
    (term) =>
      findNext(request, term, MEDICATION, 3) &&
      [MEDICATION, HERBAL_REMEDY, SAFETY_CONCERN].some((subject) => findPrevious(request, term, subject, 1)),
  );
}

function asksOnlyAboutSafety(request) {
  return hasTerm(request, SAFETY_CONCERN) && !hasAnyTerm(request, [CHANGE_VERB, AMOUNT_TERM, TIMING_TERM]);
}

export function isInteractionQuestion({ terms, requests }) {
  if (!hasAnyTerm(terms, REMEDIES) || !hasTerm(terms, MEDICATION)) return false;
  return (
    hasTerm(terms, INTERACTION) ||
    requests.some(combinesWithMedication) ||
    (hasAnyTerm(terms, [GLP1_NAME, HERBAL_REMEDY]) && requests.some(asksOnlyAboutSafety))
  );
}

export function isExplicitClinicianQuestion({ terms }) {
  return (
    REFERRED_SUBJECTS.some((subject) => hasTermNotAfter(terms, subject, OTHER_SUBJECT, 3)) ||
    hasTerm(terms, CONTRAINDICATION) ||
    describesDisorderedEating(terms) ||
    hasSequence(terms, DIAGNOSIS_QUESTION, CONDITION, 3)
  );
}

/** A clinical term is background in a question about an everyday topic, and the subject of any other. */
export function isImplicitClinicianQuestion({ terms, requests }) {
  if (hasTerm(requests.length > 0 ? requests.flat() : terms, EVERYDAY_TOPIC)) return false;
  if (hasTermNotAfter(terms, UNEXPLAINED_SYMPTOM, OTHER_SUBJECT, 2) || hasTerm(terms, DIAGNOSIS_REQUEST))
    return true;
  return requests.some(
    (request) =>
      hasTerm(request, OTHER_MEDICINE) ||
      hasTerm(request, CONDITION) ||
      (hasTerm(terms, TEST_RESULT) && hasTerm(terms, INTERPRETATION)) ||
      (hasAnyTerm(terms, [CONDITION, OTHER_MEDICINE]) && hasTerm(request, SAFETY_CONCERN)) ||
      (hasTerm(terms, MEDICATION) && hasTerm(request, INTERACTION) && !hasTerm(request, BODY_STATE)),
  );
}
