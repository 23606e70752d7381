import { findTerms, indexTerms } from './termIndex';

/**
 * @typedef {import('./tokenizeText').Token} Token
 * @typedef {{ start: number, end: number }} Span Token indexes; `end` is exclusive.
 */

const isSequence = (earlier, later, maxGap) =>
  earlier.end <= later.start && later.start <= earlier.end + maxGap;
const isSequenceInClause = (tokens, earlier, later, maxGap) =>
  isSequence(earlier, later, maxGap) &&
  tokens[earlier.end - 1].clauseIndex === tokens[later.start].clauseIndex;
const isNear = (left, right, maxGap) => left.start <= right.end + maxGap && right.start <= left.end + maxGap;
const isOverlapping = (left, right) => left.start < right.end && right.start < left.end;

/**
 * A pattern finds spans in a token list. Each method returns a narrower pattern, so a chain reads as a
 * sentence. `other` is a pattern or a term list; `maxGap` counts the tokens between two spans.
 *
 * @param {(tokens: Token[]) => Span[]} computeSpans
 */
function createPattern(computeSpans) {
  // Many rules share each vocabulary, so its spans are computed once per message.
  const cache = new WeakMap();

  function findSpans(tokens) {
    if (!cache.has(tokens)) cache.set(tokens, computeSpans(tokens));
    return cache.get(tokens);
  }

  function filterSpans(other, isRequired, isRelated) {
    const otherPattern = matchAny(other);
    return createPattern((tokens) =>
      findSpans(tokens).filter(
        (span) =>
          otherPattern.findSpans(tokens).some((match) => isRelated(span, match, tokens)) === isRequired,
      ),
    );
  }

  return {
    findSpans,
    isFoundIn: (tokens) => findSpans(tokens).length > 0,
    /** The resulting span covers both parts. */
    followedBy(other, maxGap = 0) {
      const otherPattern = matchAny(other);
      return createPattern((tokens) =>
        findSpans(tokens).flatMap((span) =>
          otherPattern
            .findSpans(tokens)
            .filter((match) => isSequence(span, match, maxGap))
            .map((match) => ({ start: span.start, end: match.end })),
        ),
      );
    },
    near: (other, maxGap) => filterSpans(other, true, (span, match) => isNear(span, match, maxGap)),
    unlessNear: (other, maxGap) => filterSpans(other, false, (span, match) => isNear(span, match, maxGap)),
    unlessPartOf: (other) => filterSpans(other, false, isOverlapping),
    /** Compares the numbers that start the two spans, anywhere in the message. */
    greaterThan: (other) =>
      filterSpans(
        other,
        true,
        (span, match, tokens) => Number(tokens[span.start].word) > Number(tokens[match.start].word),
      ),
    /** Anywhere in the message. */
    unless: (other) => filterSpans(other, false, () => true),
    precededBy: (other, maxGap = 0) =>
      filterSpans(other, true, (span, match, tokens) => isSequenceInClause(tokens, match, span, maxGap)),
    unlessPrecededBy: (other, maxGap = 0) =>
      filterSpans(other, false, (span, match, tokens) => isSequenceInClause(tokens, match, span, maxGap)),
    unlessFollowedBy: (other, maxGap = 0) =>
      filterSpans(other, false, (span, match, tokens) => isSequenceInClause(tokens, span, match, maxGap)),
  };
}

/**
 * Matches any term of a comma-separated list. A term is one or more words, as `tokenizeText` returns them.
 * In a word, `/` separates alternatives, a final `*` accepts any suffix and `#` is any number.
 *
 * @example defineTerms('passed/blacked out, collaps*, # doses')
 */
export function defineTerms(termList) {
  // Built on first use, so that the vocabularies add nothing to the app's launch time.
  let termIndex;
  return createPattern((tokens) => {
    termIndex ??= indexTerms(termList);
    return findTerms(termIndex, tokens);
  });
}

/** Matches wherever one of the patterns or term lists does. */
export function matchAny(...parts) {
  const patterns = parts.map((part) => (typeof part === 'string' ? defineTerms(part) : part));
  return createPattern((tokens) => patterns.flatMap((pattern) => pattern.findSpans(tokens)));
}

/** Matches when every part occurs, in any order and anywhere in the message. */
export function matchAll(...parts) {
  const patterns = parts.map((part) => matchAny(part));
  return createPattern((tokens) =>
    patterns.every((pattern) => pattern.isFoundIn(tokens))
      ? patterns.flatMap((pattern) => pattern.findSpans(tokens))
      : [],
  );
}

/** Matches when `minimumCount` of the parts occur anywhere in the message. A token counts for one part only. */
export function matchAtLeast(minimumCount, ...parts) {
  const patterns = parts.map((part) => matchAny(part));
  return createPattern((tokens) => {
    const countedSpans = [];
    for (const pattern of patterns) {
      const span = pattern
        .findSpans(tokens)
        .find((candidate) => !countedSpans.some((counted) => isOverlapping(candidate, counted)));
      if (span) countedSpans.push(span);
    }
    return countedSpans.length >= minimumCount ? countedSpans : [];
  });
}

export const ANY_WORD = createPattern((tokens) => tokens.map((_token, start) => ({ start, end: start + 1 })));

/** Matches `pattern` followed by zero to `maxCount` consecutive matches of `suffix`. */
export function matchWithSuffixes(pattern, suffix, maxCount) {
  if (maxCount === 0) return pattern;
  return matchAny(pattern, matchWithSuffixes(pattern.followedBy(suffix), suffix, maxCount - 1));
}

/** Matches a number from `minimum` to `maximum`, both inclusive. */
export function matchNumberBetween(minimum, maximum) {
  return createPattern((tokens) =>
    tokens.flatMap(({ word }, start) =>
      Number(word) >= minimum && Number(word) <= maximum ? [{ start, end: start + 1 }] : [],
    ),
  );
}
