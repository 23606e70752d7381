/**
 * @typedef {import('./tokenizeText.js').Token} Token
 * @typedef {{ first: Token, last: Token }} Span
 */

const countGap = (earlier, later) => later.first.index - earlier.last.index - 1;
const isWithinGap = (left, right, maxGap) => Math.max(countGap(left, right), countGap(right, left)) <= maxGap;
const isSameSentence = (left, right) => left.first.sentenceIndex === right.first.sentenceIndex;

function isSequence(earlier, later, maxGap, scope) {
  const gap = countGap(earlier, later);
  return gap >= 0 && gap <= maxGap && earlier.last[scope] === later.first[scope];
}

/**
 * Finds spans in a token list. Each method returns a narrower pattern, so a chain reads as a sentence.
 * `other` is a pattern or a term list for `defineTerms`; `maxGap` counts the tokens between two spans.
 */
class Pattern {
  /** @param {(tokens: Token[]) => Span[]} findSpans */
  constructor(findSpans) {
    // Many rules share each vocabulary, so its spans are computed once per token list.
    const spansByTokens = new WeakMap();
    this.findSpans = (tokens) => {
      if (!spansByTokens.has(tokens)) spansByTokens.set(tokens, findSpans(tokens));
      return spansByTokens.get(tokens);
    };
  }

  isFoundIn(tokens) {
    return this.findSpans(tokens).length > 0;
  }

  /** Within one sentence. The resulting span covers both parts. */
  followedBy(other, maxGap = 0) {
    return this.#join(other, maxGap, 'sentenceIndex');
  }

  followedInClauseBy(other, maxGap) {
    return this.#join(other, maxGap, 'clauseIndex');
  }

  /** In either order, and across sentences. */
  near(other, maxGap) {
    return this.#keepIf(other, (span, otherSpan) => isWithinGap(span, otherSpan, maxGap));
  }

  /** Overlapping spans have a negative gap. */
  overlapping(other) {
    return this.near(other, -1);
  }

  inSentenceWith(other) {
    return this.#keepIf(other, isSameSentence);
  }

  inTextWith(other) {
    return this.near(other, Infinity);
  }

  /** Within one clause. */
  unlessPrecededBy(other, maxGap = 0) {
    return this.#dropIf(other, (span, otherSpan) => isSequence(otherSpan, span, maxGap, 'clauseIndex'));
  }

  /** Within one clause. */
  unlessFollowedBy(other, maxGap = 0) {
    return this.#dropIf(other, (span, otherSpan) => isSequence(span, otherSpan, maxGap, 'clauseIndex'));
  }

  /** Within one sentence, so that another subject in the next sentence hides nothing. */
  unlessNear(other, maxGap) {
    return this.#dropIf(
      other,
      (span, otherSpan) => isSameSentence(span, otherSpan) && isWithinGap(span, otherSpan, maxGap),
    );
  }

  unlessPartOf(other) {
    return this.unlessNear(other, -1);
  }

  unlessInSentenceWith(other) {
    return this.#dropIf(other, isSameSentence);
  }

  unlessInTextWith(other) {
    return this.#dropIf(other, () => true);
  }

  #join(other, maxGap, scope) {
    return this.#combine(other, (span, otherSpans) =>
      otherSpans
        .filter((otherSpan) => isSequence(span, otherSpan, maxGap, scope))
        .map((otherSpan) => ({ first: span.first, last: otherSpan.last })),
    );
  }

  #keepIf(other, isRelated) {
    return this.#combine(other, (span, otherSpans) =>
      otherSpans.some((otherSpan) => isRelated(span, otherSpan)) ? [span] : [],
    );
  }

  #dropIf(other, isRelated) {
    return this.#combine(other, (span, otherSpans) =>
      otherSpans.some((otherSpan) => isRelated(span, otherSpan)) ? [] : [span],
    );
  }

  #combine(other, mapSpan) {
    const otherPattern = toPattern(other);
    return new Pattern((tokens) =>
      this.findSpans(tokens).flatMap((span) => mapSpan(span, otherPattern.findSpans(tokens))),
    );
  }
}

function toPattern(patternOrTermList) {
  return typeof patternOrTermList === 'string' ? defineTerms(patternOrTermList) : patternOrTermList;
}

function compileAlternatives(alternatives) {
  const source = alternatives
    .replaceAll(/[.?]/g, '\\$&')
    .replaceAll('/', '|')
    .replaceAll('*', '[a-z]*')
    .replaceAll('#', '[\\d.]+');
  return new RegExp(`^(?:${source})$`);
}

/**
 * Matches any term of a comma-separated list. A term is one or more words of one clause, as `tokenizeText`
 * returns them. In a word, `/` separates alternatives, a final `*` accepts any suffix and `#` is any number.
 *
 * @example defineTerms('go/move up, increas*, # mg')
 */
export function defineTerms(termList) {
  const terms = termList.split(',').map((term) => term.trim().split(/\s+/));
  const anyFirstWord = compileAlternatives(terms.map(([firstWord]) => firstWord).join('/'));
  const compiledTerms = terms.map((term) => term.map(compileAlternatives));

  return new Pattern((tokens) => {
    const isTermAt = (term, first) =>
      term.every((alternatives, offset) => {
        const token = tokens[first.index + offset];
        return token?.clauseIndex === first.clauseIndex && alternatives.test(token.word);
      });

    return tokens
      .filter((token) => anyFirstWord.test(token.word))
      .flatMap((first) =>
        compiledTerms
          .filter((term) => isTermAt(term, first))
          .map((term) => ({ first, last: tokens[first.index + term.length - 1] })),
      );
  });
}

/** Matches wherever one of the patterns or term lists does. */
export function matchAny(...patternsOrTermLists) {
  const patterns = patternsOrTermLists.map(toPattern);
  return new Pattern((tokens) => patterns.flatMap((pattern) => pattern.findSpans(tokens)));
}

/** Matches a number from `minimum` to `maximum`, both inclusive. */
export function matchNumberBetween(minimum, maximum) {
  return new Pattern((tokens) =>
    tokens
      .filter((token) => Number(token.word) >= minimum && Number(token.word) <= maximum)
      .map((token) => ({ first: token, last: token })),
  );
}
