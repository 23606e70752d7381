// `terms` is a list of `Term` in text order. `maxGap` counts the tokens between two terms of one clause.

export const isIn = (term, vocabulary) => term !== undefined && term.vocabularies.has(vocabulary);

export const hasTerm = (terms, vocabulary) => terms.some((term) => isIn(term, vocabulary));

export const hasAnyTerm = (terms, vocabularies) =>
  vocabularies.some((vocabulary) => hasTerm(terms, vocabulary));

export const selectTerms = (terms, vocabulary) => terms.filter((term) => isIn(term, vocabulary));

export const selectClause = (terms, term) => terms.filter((other) => other.clauseIndex === term.clauseIndex);

function isSequence(earlier, later, maxGap) {
  const gap = later.start - earlier.end;
  return gap >= 0 && gap <= maxGap && earlier.clauseIndex === later.clauseIndex;
}

export function findNext(terms, term, vocabulary, maxGap = Infinity) {
  return terms.find((other) => isSequence(term, other, maxGap) && isIn(other, vocabulary));
}

export function findPrevious(terms, term, vocabulary, maxGap = Infinity) {
  return terms.findLast((other) => isSequence(other, term, maxGap) && isIn(other, vocabulary));
}

/** Unlike `findPrevious`, searches earlier clauses too. */
export function findAntecedent(terms, term, vocabulary) {
  return terms.findLast((other) => other.start < term.start && isIn(other, vocabulary));
}

export function hasSequence(terms, firstVocabulary, secondVocabulary, maxGap) {
  return terms.some((term) => isIn(term, firstVocabulary) && findNext(terms, term, secondVocabulary, maxGap));
}

/** Whether a term of `vocabulary` has no term of `excludedVocabulary` before it. */
export function hasTermNotAfter(terms, vocabulary, excludedVocabulary, maxGap) {
  return terms.some(
    (term) => isIn(term, vocabulary) && !findPrevious(terms, term, excludedVocabulary, maxGap),
  );
}

export function splitSentences(terms) {
  const sentences = [];
  for (const term of terms) {
    if (sentences.at(-1)?.[0].sentenceIndex !== term.sentenceIndex) sentences.push([]);
    sentences.at(-1).push(term);
  }
  return sentences;
}
