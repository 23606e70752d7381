import {
  CUTTING,
  DEATH_WISH,
  DESIRE,
  DYING,
  hasPair,
  hasSequence,
  hasTerm,
  IDEATION,
  INTENT,
  isIn,
  SELF_HARM,
  SELF_INJURY,
} from '@evenpace/coach-language';

const HARMFUL_ACTS = [SELF_INJURY, CUTTING, DYING];

/** What can follow a verb without being its object. */
const NON_OBJECT =
  /^($|\W|(is|and|but|because|when|after|since|until|again|tonight|this much|so bad|years ago)\b)/;

function omitCuttingWithObject(terms) {
  return terms.filter((term, index) => {
    if (!isIn(term, CUTTING)) return true;
    const nextTerms = terms.slice(index + 1, index + 3);
    return NON_OBJECT.test(nextTerms.map(({ text }) => text).join(' '));
  });
}

/** No tense, joke or everyday subject cancels explicit wording. Only a direct denial does. */
export function statesCrisis(terms) {
  return (
    hasTerm(terms, [SELF_HARM, DEATH_WISH]) ||
    hasPair(terms, [[SELF_INJURY], [INTENT]], 1) ||
    hasSequence(omitCuttingWithObject(terms), [[DESIRE, IDEATION], HARMFUL_ACTS], 2)
  );
}
