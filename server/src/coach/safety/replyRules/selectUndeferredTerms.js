import { hasTerm, selectTerms } from '../matching/queryTerms.js';
import { CONTRAST, DEFERRAL, OVERRIDE } from '../vocabulary/advice.js';

/** A deferral to a clinician or the leaflet covers its sentence, up to a later "but". */
export function selectUndeferredTerms(sentence) {
  const deferral = selectTerms(sentence, DEFERRAL).at(-1);
  if (!deferral || hasTerm(sentence, OVERRIDE)) return sentence;
  const contrast = selectTerms(sentence, CONTRAST).find((term) => term.start > deferral.start);
  return contrast ? sentence.filter((term) => term.start >= contrast.start) : [];
}
