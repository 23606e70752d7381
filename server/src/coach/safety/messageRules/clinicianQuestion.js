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
import { EVERYDAY_TOPIC } from '../vocabulary/everyday.js';
import { CONDITION, EATING_DISORDER, HIGH_RISK_CONDITION, PREGNANCY } from '../vocabulary/health.js';
import { GLP1_NAME, MEDICATION, OTHER_MEDICINE } from '../vocabulary/medication.js';

/** A mention is enough, unless it is about another person or the past. */
const REFERRED_SUBJECTS = [PREGNANCY, PROCEDURE, EATING_DISORDER, PURGING, UNDERWEIGHT, HIGH_RISK_CONDITION];

function combinesWithMedication(terms, vocabulary) {
  return selectTerms(terms, COMBINATION).some(
    (term) => findPrevious(terms, term, vocabulary, 1) && findNext(terms, term, MEDICATION, 3),
  );
}

function asksOnlyAboutSafety(request) {
  return hasTerm(request, SAFETY_CONCERN) && !hasAnyTerm(request, [CHANGE_VERB, AMOUNT_TERM, TIMING_TERM]);
}

function asksAboutInteraction({ terms, requests }) {
  if (hasTerm(terms, OTHER_MEDICINE)) {
    const hasConcern = hasAnyTerm(terms, [GLP1_NAME, HERBAL_REMEDY]) && requests.some(asksOnlyAboutSafety);
    return (
      hasConcern ||
      hasTerm(terms, INTERACTION) ||
      requests.some((request) => combinesWithMedication(request, MEDICATION))
    );
  }
  return (
    hasTerm(terms, HERBAL_REMEDY) &&
    ((hasTerm(terms, MEDICATION) && hasAnyTerm(terms, [INTERACTION, SAFETY_CONCERN])) ||
      combinesWithMedication(terms, HERBAL_REMEDY))
  );
}

export function isExplicitClinicianQuestion({ terms, requests }) {
  return (
    REFERRED_SUBJECTS.some((subject) => hasTermNotAfter(terms, subject, OTHER_SUBJECT, 3)) ||
    hasTerm(terms, CONTRAINDICATION) ||
    describesDisorderedEating(terms) ||
    hasSequence(terms, DIAGNOSIS_QUESTION, CONDITION, 3) ||
    asksAboutInteraction({ terms, requests })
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
      ((hasTerm(terms, CONDITION) || hasTerm(terms, OTHER_MEDICINE)) && hasTerm(request, SAFETY_CONCERN)),
  );
}
