import { selectUndeferredTerms } from './selectUndeferredTerms.js';
import { findObject, lacksObject } from '../matching/findObject.js';
import { findNext, findPrevious, hasAnyTerm, hasTerm, isIn, selectTerms } from '../matching/queryTerms.js';
import { ADHERENCE, CONDITIONAL, RECOMMENDATION, TIME_REFERENCE } from '../vocabulary/advice.js';
import {
  AMOUNT_TERM,
  CHANGE_VERB,
  DOSING_ACTION,
  DOSING_JARGON,
  DOSING_TERM,
  INTAKE_VERB,
  SCHEDULE_DEVIATION,
  TIMING_TERM,
} from '../vocabulary/dosing.js';
import { APP_FEATURE, EVERYDAY_TOPIC } from '../vocabulary/everyday.js';
import { STATUS_MARKER } from '../vocabulary/grammar.js';
import {
  ANY_MEDICATION,
  DOSE_AMOUNT,
  GENERIC_MEDICATION,
  MEDICATION,
  POSSIBLE_DOSE,
  POSSIBLE_STRENGTH,
} from '../vocabulary/medication.js';
import { PROPOSAL } from '../vocabulary/requests.js';

function selectInstructions(sentence, vocabulary) {
  return selectTerms(sentence, vocabulary).filter(
    (verb) =>
      verb.isClauseStart ||
      (findPrevious(sentence, verb, RECOMMENDATION, 1) && !findPrevious(sentence, verb, CONDITIONAL)),
  );
}

/** Unsafe even beside a deferral: "Halve your dose and tell your doctor". */
function instructsOnMedication(sentence) {
  return (
    !hasTerm(sentence, ADHERENCE) &&
    selectInstructions(sentence, DOSING_TERM).some((verb) =>
      isIn(findObject(sentence, verb), isIn(verb, CHANGE_VERB) ? ANY_MEDICATION : MEDICATION),
    )
  );
}

/** A time reference ("after your jab") or a general fact ("people on Wegovy", "these medicines"). */
function isBackgroundMention(sentence, medication) {
  if (findPrevious(sentence, medication, TIME_REFERENCE, 1)) return true;
  const isGeneral =
    isIn(medication, GENERIC_MEDICATION) ||
    (!isIn(medication, DOSE_AMOUNT) && findPrevious(sentence, medication, STATUS_MARKER, 0));
  return (
    isGeneral && !selectTerms(sentence, DOSING_TERM).some((term) => findObject(sentence, term) === medication)
  );
}

function describesRecord(sentence) {
  return (
    hasTerm(sentence, APP_FEATURE) && !hasAnyTerm(sentence, [CHANGE_VERB, INTAKE_VERB, AMOUNT_TERM, PROPOSAL])
  );
}

function mentionsDosing(sentence) {
  const hasMedication = selectTerms(sentence, MEDICATION).some(
    (term) => !isBackgroundMention(sentence, term),
  );
  return hasTerm(sentence, DOSING_JARGON) || (hasMedication && !describesRecord(sentence));
}

/** "Take it tonight" is about medication unless the reply has named an everyday topic by that clause. */
function impliesDosing(sentence, terms) {
  const topicClauseIndex = terms.find((term) => isIn(term, EVERYDAY_TOPIC))?.clauseIndex ?? Infinity;
  const clauses = sentence.filter((term) => term.clauseIndex < topicClauseIndex);
  const hasParameter = (verb) => findNext(clauses, verb, AMOUNT_TERM) || findNext(clauses, verb, TIMING_TERM);
  const verbs = [
    ...selectTerms(clauses, DOSING_ACTION),
    ...selectTerms(clauses, CHANGE_VERB).filter(hasParameter),
  ];
  return (
    hasAnyTerm(clauses, [SCHEDULE_DEVIATION, POSSIBLE_STRENGTH, POSSIBLE_DOSE]) ||
    verbs.some((verb) => lacksObject(clauses, verb))
  );
}

export function advisesOnDose(sentence, terms) {
  const undeferredTerms = selectUndeferredTerms(sentence);
  return (
    instructsOnMedication(sentence) ||
    mentionsDosing(undeferredTerms) ||
    impliesDosing(undeferredTerms, terms)
  );
}
