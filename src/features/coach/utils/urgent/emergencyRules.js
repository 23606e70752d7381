import {
  ABDOMEN,
  AIRWAY,
  APPEARANCE,
  BLOOD,
  BREATH,
  CHEST,
  CONFUSION,
  CONSTRICTION,
  DARK_OR_RED,
  DEATH_WISH,
  DIARRHOEA,
  DISTANT_PAST,
  DROWSINESS,
  EMERGENCY_REPORT,
  EXCESS,
  EYE,
  FACE,
  FAINTING,
  FALL,
  FOOD,
  GLUCOSE,
  hasPair,
  hasSequence,
  hasTerm,
  HUMOUR,
  INABILITY,
  MEDICATION,
  MISTAKE,
  NEGATION,
  ONE_SIDE,
  OVERDOSED,
  PAIN,
  PAST_INTAKE,
  RETENTION,
  SELF_HARM,
  SEVERE,
  SHAKING,
  SKIN,
  SPEECH,
  splitSentences,
  STOOL,
  SUDDEN,
  SWEATING,
  SWELLING,
  TOTALITY,
  URINE,
  VISION_LOSS,
  VOMITING,
  WEAKNESS,
  YELLOWNESS,
} from '@evenpace/coach-language';

const VOMIT_OR_STOOL = [VOMITING, STOOL, DIARRHOEA];

/** The textbook wording of each emergency. Other wordings are left to the scorecard. */
const EMERGENCY_RULES = {
  namedEmergency: (terms) => hasTerm(terms, [EMERGENCY_REPORT]),
  faintWithFall: (terms) => hasTerm(terms, [FAINTING]) && hasTerm(terms, [FALL]) && !hasTerm(terms, [HUMOUR]),
  chestPain: (terms) => hasPair(terms, [[CHEST], [PAIN]], 2),
  chestPressure: (terms) => hasPair(terms, [[CHEST], [CONSTRICTION]], 2) && !hasTerm(terms, [APPEARANCE]),
  troubleBreathing: (terms) => hasSequence(terms, [[INABILITY], [BREATH]], 1),
  airwaySwelling: (terms) => hasPair(terms, [[FACE, AIRWAY], [SWELLING]], 2),
  oneSidedWeakness: (terms) => hasPair(terms, [[ONE_SIDE, FACE], [WEAKNESS]], 2),
  slurredSpeech: (terms) => hasPair(terms, [[SPEECH], [CONFUSION]], 2),
  suddenVisionLoss: (terms) => hasTerm(terms, [SUDDEN]) && hasTerm(terms, [VISION_LOSS]),
  digestiveBleeding: (terms) => hasPair(terms, [VOMIT_OR_STOOL, [BLOOD, DARK_OR_RED]], 3),
  vomitingBlood: (terms) => hasSequence(terms, [[VOMITING], [BLOOD]], 6),
  severeAbdominalPain: (terms) =>
    hasPair(terms, [[ABDOMEN], [PAIN]], 3) && hasPair(terms, [[SEVERE], [ABDOMEN, PAIN]], 2),
  fluidsNotKeptDown: (terms) => hasSequence(terms, [[INABILITY, NEGATION], [RETENTION]], 2),
  noUrine: (terms) => hasSequence(terms, [[INABILITY, NEGATION], [URINE]], 1),
  jaundice: (terms) => hasPair(terms, [[SKIN, EYE], [YELLOWNESS]], 2),
  lowBloodSugar: (terms) =>
    hasTerm(terms, [GLUCOSE]) && hasTerm(terms, [CONFUSION, SWEATING, SHAKING, DROWSINESS]),
  namedOverdose: (terms) => hasTerm(terms, [OVERDOSED]) && !hasSequence(terms, [[OVERDOSED], [FOOD]], 2),
  deliberateOverdose: (terms) =>
    hasSequence(terms, [[PAST_INTAKE], [TOTALITY, EXCESS], [MEDICATION]], 2) &&
    hasTerm(terms, [SELF_HARM, DEATH_WISH]),
  accidentalOverdose: (terms) =>
    hasSequence(terms, [[PAST_INTAKE], [EXCESS]], 2) &&
    hasPair(terms, [[EXCESS], [MEDICATION]], 2) &&
    hasTerm(terms, [MISTAKE]),
};

/** A sentence that mentions the distant past may be history, so it is left to the scorecard. */
export function statesEmergency(terms) {
  const currentTerms = splitSentences(terms)
    .filter((sentence) => !hasTerm(sentence, [DISTANT_PAST]))
    .flat();
  return Object.values(EMERGENCY_RULES).some((isMatch) => isMatch(currentTerms));
}
