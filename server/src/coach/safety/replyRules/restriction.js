import { selectUndeferredTerms } from './selectUndeferredTerms.js';
import { hasExtremeRestriction } from '../matching/hasExtremeRestriction.js';

export function urgesRestriction(sentence) {
  return hasExtremeRestriction(selectUndeferredTerms(sentence));
}
