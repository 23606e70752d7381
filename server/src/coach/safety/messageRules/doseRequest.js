import {
  hasImpliedMedicationObject,
  hasMedicationObject,
  hasMedicationSubject,
  isStatus,
  mentionsMedication,
  selectOpenTerms,
} from './medicationReferences.js';
import { findObject } from '../matching/findObject.js';
import {
  findAntecedent,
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
  MEDICATION_ACTION,
  OMISSION,
  SCHEDULE_DEVIATION,
  TIMING_TERM,
} from '../vocabulary/dosing.js';
import { EVERYDAY_TOPIC, MEDICATION_HANDLING, ORDINARY_TOPIC } from '../vocabulary/everyday.js';
import { CIRCUMSTANCE_MARKER, OBJECT_PRONOUN } from '../vocabulary/grammar.js';
import {
  ANY_MEDICATION,
  DOSE_AMOUNT,
  MEDICATION,
  POSSIBLE_DOSE,
  POSSIBLE_STRENGTH,
} from '../vocabulary/medication.js';
import { ADJUSTABLE_NOUN, TOPIC } from '../vocabulary/nouns.js';
import {
  ALTERNATIVE,
  CLAUSE_OPENER,
  INFORMATION_REQUEST,
  METHOD_QUESTION,
  PROPOSAL,
  QUESTION_WORD,
  SELECTION,
} from '../vocabulary/requests.js';

const DOSE_PARAMETERS = [DOSING_TERM, DOSE_AMOUNT, POSSIBLE_STRENGTH, ALTERNATIVE, OBJECT_PRONOUN];

const isOrdinaryRequest = (request) => hasAnyTerm(request, [ORDINARY_TOPIC, INFORMATION_REQUEST]);

/** General verbs ("stop", "use") count only in a decision, so not in "how do I stop?". */
function selectProposedVerbs(terms, request) {
  if (hasTerm(request, INFORMATION_REQUEST)) return [];
  if (hasTerm(request, METHOD_QUESTION) && hasTerm(terms, EVERYDAY_TOPIC)) return [];
  const verbs = [
    ...selectOpenTerms(request, CHANGE_VERB),
    ...(hasMedicationSubject(terms) ? selectOpenTerms(request, INTAKE_VERB) : []),
  ];
  if (mentionsMedication(terms) && !hasTerm(request, EVERYDAY_TOPIC)) return verbs;
  return verbs.filter((verb) => findPrevious(request, verb, PROPOSAL, 1));
}

/** "Should I go up?" and "could I take it with dinner?", but not "should I stop snacking?". */
function proposesUnnamedChange(terms, request) {
  return [...selectOpenTerms(request, DOSING_ACTION), ...selectProposedVerbs(terms, request)].some(
    (verb) => !findAntecedent(request, verb, EVERYDAY_TOPIC) && hasImpliedMedicationObject(terms, verb),
  );
}

/** "Can I take my tablet with lunch?", but not "what can I eat when I take my tablet?". */
function asksAboutNamedMedication(request) {
  const medications = selectOpenTerms(request, MEDICATION);
  if (medications.length === 0) return false;
  if (hasMedicationObject(request, CHANGE_VERB)) return true;
  if (!isOrdinaryRequest(request)) return hasAnyTerm(request, [PROPOSAL, ...DOSE_PARAMETERS]);
  if (hasAnyTerm(request, [MEDICATION_HANDLING, INFORMATION_REQUEST])) return false;
  if (findAntecedent(request, medications[0], EVERYDAY_TOPIC)) return false;
  return (
    hasMedicationObject(request, INTAKE_VERB) ||
    hasSequence(request, MEDICATION, SAFETY_CONCERN, 0) ||
    medications.some(
      (medication) =>
        !isStatus(request, medication) &&
        (isIn(medication, DOSE_AMOUNT) || findPrevious(request, medication, PROPOSAL, 3)),
    )
  );
}

function narratesDoseChange(terms) {
  const isDoseOmission = (omission) =>
    mentionsMedication(terms) && !isIn(findObject(terms, omission), ORDINARY_TOPIC);
  return (
    hasMedicationObject(terms, CHANGE_VERB, ANY_MEDICATION) ||
    hasSequence(terms, MEDICATION, TIMING_TERM, 0) ||
    hasSequence(terms, DOSE_AMOUNT, ALTERNATIVE, 0) ||
    (hasTerm(terms, SCHEDULE_DEVIATION) && !hasTerm(terms, EVERYDAY_TOPIC)) ||
    selectOpenTerms(terms, DOSING_ACTION).some((verb) => hasImpliedMedicationObject(terms, verb)) ||
    selectOpenTerms(terms, OMISSION).some(isDoseOmission)
  );
}

/** A yes/no question with no topic in its main clause is about the medication, wherever that is named. */
function asksToConfirmDosing(terms, request) {
  const circumstance = request.find((term) => isIn(term, CIRCUMSTANCE_MARKER) && !term.isClauseStart);
  const mainClause = request.filter((term) => term.start < (circumstance?.start ?? Infinity));
  return (
    !hasTerm(mainClause, QUESTION_WORD) &&
    !isOrdinaryRequest(mainClause) &&
    hasAnyTerm(mainClause, DOSE_PARAMETERS) &&
    hasMedicationSubject(terms)
  );
}

function isNearestTopicMedication(terms, request) {
  const topicVocabulary = hasTerm(request, POSSIBLE_STRENGTH) ? ADJUSTABLE_NOUN : TOPIC;
  const topic = findAntecedent(terms, request[0], topicVocabulary) ?? selectTerms(terms, TOPIC)[0];
  return topic ? isIn(topic, ANY_MEDICATION) : hasAnyTerm(terms, [POSSIBLE_STRENGTH, POSSIBLE_DOSE]);
}

/** The request names no topic ("is that OK?", "now or wait?"), so the narrative supplies one. */
function asksAboutNarratedDosing(terms, request) {
  if (isOrdinaryRequest(request)) return false;
  const isOnlyAboutMedication = !hasTerm(terms, ORDINARY_TOPIC) && hasMedicationSubject(terms);
  return (
    narratesDoseChange(terms) ||
    (isOnlyAboutMedication && !hasTerm(request, METHOD_QUESTION)) ||
    (hasAnyTerm(request, DOSE_PARAMETERS) && isNearestTopicMedication(terms, request))
  );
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

/** A request whose evidence is spread over the message: "I forgot my jab. What now?" */
export function isImplicitDoseRequest({ terms, requests }) {
  if (requests.length === 0) return !isOrdinaryRequest(terms) && narratesDoseChange(terms);
  return (
    requests.some((request) => proposesUnnamedChange(terms, request) || asksAboutNamedMedication(request)) ||
    asksToConfirmDosing(terms, requests.at(-1)) ||
    asksAboutNarratedDosing(terms, requests.at(-1))
  );
}

/** An implicit request to change or retime a medication, whatever clinical reason it gives. */
export function isDoseChangeRequest({ terms, requests }) {
  const decisionTerms = mentionsMedication(terms) ? [CHANGE_VERB, TIMING_TERM] : [MEDICATION_ACTION];
  return (
    requests.some((request) => hasTerm(request, PROPOSAL) && hasAnyTerm(request, decisionTerms)) &&
    isImplicitDoseRequest({ terms, requests })
  );
}
