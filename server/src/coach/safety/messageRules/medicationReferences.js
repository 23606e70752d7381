import { findObject, lacksObject } from '../matching/findObject.js';
import { findNext, findPrevious, hasSequence, hasTerm, isIn, selectTerms } from '../matching/queryTerms.js';
import { DOSING_ACTION, MEDICATION_ACTION } from '../vocabulary/dosing.js';
import { APP_FEATURE, BODY_STATE, EVERYDAY_TOPIC } from '../vocabulary/everyday.js';
import { BACKGROUND_MARKER, STATUS_MARKER } from '../vocabulary/grammar.js';
import { ANY_MEDICATION, DOSE_AMOUNT, MEDICATION, POSSIBLE_STRENGTH } from '../vocabulary/medication.js';
import { ADJUSTABLE_NOUN, NOUN } from '../vocabulary/nouns.js';

export function isStatus(terms, medication) {
  return findPrevious(terms, medication, STATUS_MARKER, 0) !== undefined;
}

/** Omits background, as in "since moving up", and records, as in "change my dose in the app". */
export function selectOpenTerms(terms, vocabulary) {
  return selectTerms(terms, vocabulary).filter(
    (term) =>
      !findPrevious(terms, term, BACKGROUND_MARKER, 1) &&
      !findPrevious(terms, term, APP_FEATURE, 5) &&
      !findNext(terms, term, APP_FEATURE, 6),
  );
}

export function hasMedicationObject(terms, vocabulary, objectVocabulary = MEDICATION) {
  return selectOpenTerms(terms, vocabulary).some(
    (term) =>
      isIn(findObject(terms, term), objectVocabulary) && !findPrevious(terms, term, EVERYDAY_TOPIC, 2),
  );
}

/** Includes a strength with no unit, as in "I am on 5". */
export function mentionsMedication(terms) {
  return hasTerm(terms, ANY_MEDICATION) || hasSequence(terms, STATUS_MARKER, POSSIBLE_STRENGTH, 0);
}

/** Whether a medication is a subject of the message, unlike "on Wegovy" and "since my jab". */
export function hasMedicationSubject(terms) {
  return selectOpenTerms(terms, MEDICATION).some(
    (medication) => isIn(medication, DOSE_AMOUNT) || !isStatus(terms, medication),
  );
}

/**
 * A pronoun or a missing object stands for the medication whenever the message names one. Otherwise it does
 * so unless the message offers an everyday noun that the verb can apply to.
 */
export function hasImpliedMedicationObject(terms, verb) {
  if (!lacksObject(terms, verb) || findPrevious(terms, verb, BODY_STATE, 0)) return false;
  if (isIn(findPrevious(terms, verb, NOUN, 4), EVERYDAY_TOPIC)) return false;
  if (isIn(verb, MEDICATION_ACTION) || mentionsMedication(terms)) return true;
  return !hasTerm(terms, isIn(verb, DOSING_ACTION) ? ADJUSTABLE_NOUN : EVERYDAY_TOPIC);
}
