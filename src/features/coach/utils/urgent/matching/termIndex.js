/** @typedef {string[][]} Term The alternatives for each of its words. */

const NUMBER_PLACEHOLDER = '#';

const getInitial = (word) => (word[0] >= 'a' ? word[0] : NUMBER_PLACEHOLDER);

function isWordMatch(word, alternative) {
  if (alternative === NUMBER_PLACEHOLDER) return Number.isFinite(Number(word));
  return alternative.endsWith('*') ? word.startsWith(alternative.slice(0, -1)) : word === alternative;
}

function isTermAt(term, tokens, start) {
  return (
    start + term.length <= tokens.length &&
    term.every((alternatives, offset) =>
      alternatives.some((alternative) => isWordMatch(tokens[start + offset].word, alternative)),
    )
  );
}

/** @returns {Map<string, Term[]>} The terms of `termList` by each initial that they can start with. */
export function indexTerms(termList) {
  const termIndex = new Map();
  for (const termText of termList.split(',')) {
    const words = termText.trim().split(/\s+/);
    const term = words.map((word) => word.split('/'));
    for (const initial of new Set(term[0].map(getInitial))) {
      termIndex.set(initial, [...(termIndex.get(initial) ?? []), term]);
    }
  }
  return termIndex;
}

/** @returns {import('./pattern').Span[]} */
export function findTerms(termIndex, tokens) {
  return tokens.flatMap(({ word }, start) =>
    (termIndex.get(getInitial(word)) ?? [])
      .filter((term) => isTermAt(term, tokens, start))
      .map((term) => ({ start, end: start + term.length })),
  );
}
