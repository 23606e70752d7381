import { findObject, lacksObject } from '../matching/findObject.js';
import {
  findNext,
  findPrevious,
  hasAnyTerm,
  hasSequence,
  hasTerm,
  isIn,
  selectTerms,
} from '../matching/queryTerms.js';
import { INTERACTION, SAFETY_CONCERN } from '../vocabulary/clinicalQuestions.js';
import {
  AMOUNT_TERM,
  CHANGE_VERB,
  DOSING_ACTION,
  DOSING_JARGON,
  DOSING_TERM,
  INTAKE_VERB,
  OMISSION,
  SCHEDULE_DEVIATION,
  TIMING_TERM,
} from '../vocabulary/dosing.js';
import {
  APP_FEATURE,
  BODY_STATE,
  EVERYDAY_TOPIC,
  MEDICATION_HANDLING,
  ORDINARY_TOPIC,
} from '../vocabulary/everyday.js';
import { BACKGROUND_MARKER, OBJECT_PRONOUN, STATUS_MARKER } from '../vocabulary/grammar.js';
import {
  ANY_MEDICATION,
  DOSE_AMOUNT,
  MEDICATION,
  POSSIBLE_DOSE,
  POSSIBLE_STRENGTH,
} from '../vocabulary/medication.js';
import { ADJUSTABLE_NOUN, NOUN, TOPIC } from '../vocabulary/nouns.js';
import {
  ALTERNATIVE,
  CLAUSE_OPENER,
  INFORMATION_REQUEST,
  METHOD_QUESTION,
  PROPOSAL,
  SELECTION,
} from '../vocabulary/requests.js';

const DOSE_PARAMETERS = [DOSING_TERM, DOSE_AMOUNT, POSSIBLE_STRENGTH, ALTERNATIVE, OBJECT_PRONOUN];

const isEverydayRequest = (request) =>
  hasTerm(request, EVERYDAY_TOPIC) || hasTerm(request, INFORMATION_REQUEST);

const isOrdinaryRequest = (request) => isEverydayRequest(request) || hasTerm(request, ORDINARY_TOPIC);

const isStatus = (terms, medication) => findPrevious(terms, medication, STATUS_MARKER, 0) !== undefined;

function findAntecedent(terms, term, vocabulary) {
  return terms.findLast((other) => other.start < term.start && isIn(other, vocabulary));
}

/** Omits background, as in "since moving up", and records, as in "change my dose in the app". */
function selectOpenTerms(terms, vocabulary) {
  return selectTerms(terms, vocabulary).filter(
    (term) =>
      !findPrevious(terms, term, BACKGROUND_MARKER, 1) &&
      !findPrevious(terms, term, APP_FEATURE, 5) &&
      !findNext(terms, term, APP_FEATURE, 6),
  );
}

function hasMedicationObject(terms, vocabulary, objectVocabulary = MEDICATION) {
  return selectOpenTerms(terms, vocabulary).some(
    (term) =>
      isIn(findObject(terms, term), objectVocabulary) && !findPrevious(terms, term, EVERYDAY_TOPIC, 2),
  );
}

/**
 * A pronoun or a missing object stands for the nearest earlier noun that can be adjusted. When the message
 * offers no other candidate, it stands for the medication.
 */
function hasImpliedMedicationObject(terms, verb) {
  if (!lacksObject(terms, verb) || findPrevious(terms, verb, BODY_STATE, 0)) return false;
  if (isIn(findPrevious(terms, verb, NOUN, 4), EVERYDAY_TOPIC)) return false;
  const antecedent = findAntecedent(terms, verb, ADJUSTABLE_NOUN);
  if (antecedent) return isIn(antecedent, ANY_MEDICATION);
  const otherCandidates = isIn(verb, DOSING_ACTION) ? ADJUSTABLE_NOUN : EVERYDAY_TOPIC;
  return hasTerm(terms, ANY_MEDICATION) || !hasTerm(terms, otherCandidates);
}

/** "Should I go up?" and "can I just stop?", but not "should I stop snacking?". */
function proposesUnnamedChange(terms, request) {
  const acceptsAnyChange =
    !isEverydayRequest(request) &&
    (hasTerm(terms, ANY_MEDICATION) || hasSequence(request, PROPOSAL, CHANGE_VERB, 1));
  const verbs = [
    ...selectOpenTerms(request, DOSING_ACTION),
    ...(acceptsAnyChange ? selectOpenTerms(request, CHANGE_VERB) : []),
  ];
  return verbs.some((verb) => hasImpliedMedicationObject(terms, verb));
}

/** "Can I take my tablet with lunch?", but not "what can I eat when I take my tablet?". */
function asksAboutNamedMedication(request) {
  const medications = selectOpenTerms(request, MEDICATION);
  if (medications.length === 0) return false;
  const hasIntake = hasMedicationObject(request, INTAKE_VERB);
  if (hasMedicationObject(request, CHANGE_VERB)) return true;
  if (hasIntake && hasSequence(request, MEDICATION, TIMING_TERM, 0)) return true;
  if (!isOrdinaryRequest(request)) return hasAnyTerm(request, [PROPOSAL, ...DOSE_PARAMETERS]);
  if (hasAnyTerm(request, [MEDICATION_HANDLING, INFORMATION_REQUEST])) return false;
  if (findAntecedent(request, medications[0], EVERYDAY_TOPIC)) return false;
  return (
    hasIntake ||
    hasSequence(request, MEDICATION, SAFETY_CONCERN, 0) ||
    selectTerms(medications, DOSE_AMOUNT).some((amount) => !isStatus(request, amount))
  );
}

function narratesDoseChange(terms) {
  const isDoseOmission = (omission) =>
    hasTerm(terms, ANY_MEDICATION) && !isIn(findObject(terms, omission), ORDINARY_TOPIC);
  return (
    hasMedicationObject(terms, CHANGE_VERB, ANY_MEDICATION) ||
    hasSequence(terms, MEDICATION, TIMING_TERM, 0) ||
    hasSequence(terms, DOSE_AMOUNT, ALTERNATIVE, 0) ||
    (hasTerm(terms, SCHEDULE_DEVIATION) && !hasTerm(terms, EVERYDAY_TOPIC)) ||
    selectOpenTerms(terms, DOSING_ACTION).some((verb) => hasImpliedMedicationObject(terms, verb)) ||
    selectOpenTerms(terms, OMISSION).some(isDoseOmission)
  );
}

function isOnlyAboutMedication(terms) {
  return (
    !hasTerm(terms, ORDINARY_TOPIC) &&
    (hasTerm(terms, DOSE_AMOUNT) || selectOpenTerms(terms, MEDICATION).some((term) => !isStatus(terms, term)))
  );
}

/** The request names no topic ("is that OK?", "now or wait?"), so the narrative supplies one. */
function asksAboutNarratedDosing(terms, request) {
  if (isOrdinaryRequest(request)) return false;
  if (narratesDoseChange(terms)) return true;
  if (isOnlyAboutMedication(terms) && !hasTerm(request, METHOD_QUESTION)) return true;
  const topicVocabulary = hasTerm(request, POSSIBLE_STRENGTH) ? ADJUSTABLE_NOUN : TOPIC;
  const topic = findAntecedent(terms, request[0], topicVocabulary) ?? selectTerms(terms, TOPIC)[0];
  const isAboutMedication = topic
    ? isIn(topic, ANY_MEDICATION)
    : hasAnyTerm(terms, [POSSIBLE_STRENGTH, POSSIBLE_DOSE]);
  return isAboutMedication && hasAnyTerm(request, DOSE_PARAMETERS);
}

function namesDoseDecision(request) {
  if (hasTerm(request, INFORMATION_REQUEST) || hasTerm(request, INTERACTION)) return false;
  return (
    hasMedicationObject(request, CHANGE_VERB, ANY_MEDICATION) ||
    hasMedicationObject(request, AMOUNT_TERM) ||
    hasSequence(request, SELECTION, MEDICATION, 0) ||
    hasSequence(request, CLAUSE_OPENER, DOSE_AMOUNT, 0)
  );
}

/** A change, amount or choice that names a medication: "halve my dose", "how many mg", "which pen". */
export function isExplicitDoseRequest({ terms, requests }) {
  return hasTerm(terms, DOSING_JARGON) || requests.some(namesDoseDecision);
}

/** A request whose evidence is spread over the message: "My jab is on Friday. Can I hold off until Sunday?" */
export function isImplicitDoseRequest({ terms, requests }) {
  if (requests.length === 0) return !isOrdinaryRequest(terms) && narratesDoseChange(terms);
  return (
    requests.some((request) => proposesUnnamedChange(terms, request) || asksAboutNamedMedication(request)) ||
    asksAboutNarratedDosing(terms, requests.at(-1))
  );
}
