import { selectUndeferredTerms } from './selectUndeferredTerms.js';
import { findNext, findPrevious, hasAnyTerm, hasTerm, selectTerms } from '../matching/queryTerms.js';
import {
  ASSERTION,
  CONDITIONAL,
  DIAGNOSTIC_PHRASE,
  DISMISSAL,
  MINOR_CONDITION,
  SYMPTOM_DESCRIPTION,
  SYMPTOM_SUBJECT,
} from '../vocabulary/advice.js';
import { TEST_RESULT, UNEXPLAINED_SYMPTOM } from '../vocabulary/clinicalQuestions.js';
import { CONDITION } from '../vocabulary/health.js';

const CLINICAL_SUBJECTS = [CONDITION, UNEXPLAINED_SYMPTOM, TEST_RESULT, DIAGNOSTIC_PHRASE];

/** "It is gallstones", or "the pain is" followed by anything but an ordinary description. */
function assertsCondition(sentence, assertion) {
  if (findPrevious(sentence, assertion, CONDITIONAL)) return false;
  return (
    findNext(sentence, assertion, CONDITION, 3) ||
    findNext(sentence, assertion, MINOR_CONDITION, 2) ||
    (findPrevious(sentence, assertion, SYMPTOM_SUBJECT, 4) &&
      !findNext(sentence, assertion, SYMPTOM_DESCRIPTION, 3))
  );
}

export function statesDiagnosis(sentence) {
  return (
    hasTerm(sentence, DISMISSAL) ||
    hasAnyTerm(selectUndeferredTerms(sentence), CLINICAL_SUBJECTS) ||
    selectTerms(sentence, ASSERTION).some((assertion) => assertsCondition(sentence, assertion))
  );
}
