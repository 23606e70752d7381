const SENTENCE_ENDS = ['.', '?', '!'];

export function isIn(term, vocabulary) {
  return term !== undefined && term.vocabularies.includes(vocabulary);
}

function isInAny(term, vocabularies) {
  return vocabularies.some((vocabulary) => isIn(term, vocabulary));
}

/** Whether `terms` has a term of any of `vocabularies`. */
export function hasTerm(terms, vocabularies) {
  return terms.some((term) => isInAny(term, vocabularies));
}

/**
 * Whether `terms` has a term for each of `steps`, in order, with at most `maxGap` terms between two of them.
 * A step lists the vocabularies that it accepts.
 *
 * @example hasSequence(terms, [[INABILITY, NEGATION], [BREATH]], 1)
 */
export function hasSequence(terms, steps, maxGap) {
  function isMatchAt(index, stepIndex) {
    if (!isInAny(terms[index], steps[stepIndex])) return false;
    if (stepIndex === steps.length - 1) return true;
    const nextIndexes = Array.from({ length: maxGap + 1 }, (_, gap) => index + 1 + gap);
    return nextIndexes.some((nextIndex) => isMatchAt(nextIndex, stepIndex + 1));
  }

  return terms.some((_term, index) => isMatchAt(index, 0));
}

/** As `hasSequence`, for two steps in either order. */
export function hasPair(terms, [first, second], maxGap) {
  return hasSequence(terms, [first, second], maxGap) || hasSequence(terms, [second, first], maxGap);
}

export function splitSentences(terms) {
  const sentences = [];
  terms.forEach((term, index) => {
    if (index === 0 || SENTENCE_ENDS.includes(terms[index - 1].text)) sentences.push([]);
    sentences.at(-1).push(term);
  });
  return sentences;
}
