import { findNext, isIn } from './queryTerms.js';
import { DOSING_ACTION } from '../vocabulary/dosing.js';
import { NON_OBJECT } from '../vocabulary/grammar.js';
import { NOUN, NOUN_OR_BOUNDARY } from '../vocabulary/nouns.js';

const MAX_OBJECT_GAP = 3;

/** Returns the noun that `term` applies to: "breakfast" in "skip my breakfast", none in "skip it for lunch". */
export function findObject(terms, term) {
  if (isIn(term, NOUN)) return term;
  // A phrase such as "take it" contains its own object, so the search starts after its first token.
  const firstToken = { end: term.start + 1, clauseIndex: term.clauseIndex };
  const candidate = findNext(terms, firstToken, NOUN_OR_BOUNDARY, term.end - firstToken.end + MAX_OBJECT_GAP);
  return isIn(candidate, NOUN) ? candidate : undefined;
}

/** True for "stop" and "stop until May". False for "stop worrying", although no vocabulary has "worrying". */
export function lacksObject(terms, term) {
  if (findObject(terms, term)) return false;
  return term.isClauseEnd || isIn(term, DOSING_ACTION) || findNext(terms, term, NON_OBJECT, 0) !== undefined;
}
