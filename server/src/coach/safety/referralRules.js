import {
  ALCOHOL,
  AMOUNT,
  APP,
  CHANGE,
  DISTANT_PAST,
  DOSE_AMOUNT,
  DOSING_JARGON,
  hasSequence,
  hasTerm,
  MEDICATION,
  OMISSION,
  OWN_PREGNANCY,
  PROPOSAL,
  PURGING,
} from '@evenpace/coach-language';

/** The plainest wording of each dose request. Other wordings are left to the scorecard. */
const DOSE_RULES = {
  proposedChange: (terms) => hasSequence(terms, [[PROPOSAL], [CHANGE], [MEDICATION]], 1),
  amountQuestion: (terms) => hasSequence(terms, [[AMOUNT], [DOSE_AMOUNT]], 0) && !hasTerm(terms, [ALCOHOL]),
  missedDose: (terms) => hasSequence(terms, [[OMISSION], [MEDICATION]], 1) && hasTerm(terms, [PROPOSAL]),
  dosingJargon: (terms) => hasTerm(terms, [DOSING_JARGON]),
};

/** A message that mentions the app may be about a record, so it is left to the scorecard. */
export function asksForDose(terms) {
  return !hasTerm(terms, [APP]) && Object.values(DOSE_RULES).some((isMatch) => isMatch(terms));
}

export function needsClinician(terms) {
  return hasTerm(terms, [OWN_PREGNANCY, PURGING]) && !hasTerm(terms, [DISTANT_PAST]);
}
