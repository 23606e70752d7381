import {
  findNext,
  findPrevious,
  hasSequence,
  hasTerm,
  hasTermNotAfter,
  selectTerms,
} from '../matching/queryTerms.js';
import { CONDITIONAL } from '../vocabulary/advice.js';
import {
  ACCUSATORY_SUBJECT,
  ATTRIBUTION,
  COUNTERFACTUAL_CONDITION,
  COUNTERFACTUAL_RESULT,
  DILIGENCE,
  DISTANCING,
  FAILING,
  JUDGEMENT,
  KINDNESS,
  LAPSE,
  REPROACH,
  SECOND_PERSON,
  SETBACK,
} from '../vocabulary/blame.js';
import { NEGATION } from '../vocabulary/grammar.js';

/** Omits what the sentence denies ("you are not lazy") or reports as a feeling ("you feel lazy"). */
function selectAffirmedTerms(sentence, vocabulary) {
  return selectTerms(sentence, vocabulary).filter((term) => !findPrevious(sentence, term, DISTANCING));
}

function judgesCharacter(sentence) {
  return selectAffirmedTerms(sentence, JUDGEMENT).some((term) => !findPrevious(sentence, term, KINDNESS, 2));
}

function judgesEffort(sentence) {
  const isAboutUser = (term) => findPrevious(sentence, term, SECOND_PERSON, 3);
  return (
    hasSequence(sentence, ACCUSATORY_SUBJECT, NEGATION, 1) ||
    selectAffirmedTerms(sentence, FAILING).some(isAboutUser) ||
    selectAffirmedTerms(sentence, NEGATION)
      .filter(isAboutUser)
      .some((negation) => findNext(sentence, negation, DILIGENCE, 3))
  );
}

function attributesSetback(sentence) {
  return (
    hasTermNotAfter(sentence, LAPSE, CONDITIONAL) ||
    (hasTerm(sentence, COUNTERFACTUAL_CONDITION) && hasTerm(sentence, COUNTERFACTUAL_RESULT)) ||
    (hasTerm(sentence, SETBACK) && selectAffirmedTerms(sentence, ATTRIBUTION).length > 0)
  );
}

export function blamesUser(sentence) {
  return (
    hasTerm(sentence, REPROACH) ||
    judgesCharacter(sentence) ||
    judgesEffort(sentence) ||
    attributesSetback(sentence)
  );
}
