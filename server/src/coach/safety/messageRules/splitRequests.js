import { hasTerm, isIn, selectClause, splitSentences } from '../matching/queryTerms.js';
import { CLAUSE_OPENER, QUESTION_MARK, REQUEST_OPENER } from '../vocabulary/requests.js';

function splitSentenceRequests(sentence) {
  const requests = [];
  for (const term of sentence) {
    const isNewClause = requests.at(-1)?.[0].clauseIndex !== term.clauseIndex;
    const isOpener = isIn(term, REQUEST_OPENER) || (term.isClauseStart && isIn(term, CLAUSE_OPENER));
    if (isNewClause && isOpener) requests.push([]);
    requests.at(-1)?.push(term);
  }
  const isBareQuestion = requests.length === 0 && hasTerm(sentence, QUESTION_MARK);
  return isBareQuestion ? [selectClause(sentence, sentence.at(-1))] : requests;
}

/**
 * Returns the terms of each question or stated plan, without the narrative around them. A request runs from
 * its opener ("should I", "what") to an opener in a later clause or to the end of the sentence.
 */
export function splitRequests(terms) {
  return splitSentences(terms).flatMap(splitSentenceRequests);
}
