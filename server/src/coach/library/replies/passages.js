export function joinSentences(sentences) {
  return sentences.filter(Boolean).join(' ');
}

/**
 * Returns every pairing of the two lists, whose lengths must be coprime; consecutive pairings share no
 * sentence. Lengths 4 and 3 give 12 paragraphs, more than the 10 coach messages of the longest history.
 */
export function combineSentences(firstSentences, secondSentences) {
  return Array.from({ length: firstSentences.length * secondSentences.length }, (_value, index) =>
    joinSentences([
      firstSentences[index % firstSentences.length],
      secondSentences[index % secondSentences.length],
    ]),
  );
}

export function isUnused(passage, coachTexts) {
  return Boolean(passage) && !coachTexts.some((text) => text.includes(passage));
}

/** Returns the first of `variants` that is not in `coachTexts`, or the first of all when each one is. */
export function selectVariant(variants, coachTexts) {
  return variants.find((variant) => isUnused(variant, coachTexts)) ?? variants[0];
}
