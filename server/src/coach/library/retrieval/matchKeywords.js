import { extractTerms } from './terms.js';

const MAX_PHRASE_LENGTH = 3;
const MAX_TERM_DISTANCE = 8;
const EXTRA_WORD_SCORE = 0.25;
const EXTRA_GROUP_SCORE = 0.35;
const DISTANCE_PENALTY = 0.07;

/**
 * Parses a keyword rule into groups of phrases. "scale, weight + not moving" requires "scale" or "weight"
 * and, nearby in either order, the phrase "not moving".
 */
function parseKeywordRule(rule) {
  return rule
    .split('+')
    .map((group) => new Set(group.split(',').map((phrase) => extractTerms(phrase).join(' '))));
}

/** Indexes each keyword rule of `topics` by the phrases of its first group. */
export function indexKeywordRules(topics) {
  const rulesByPhrase = new Map();
  for (const { id, keywords, isGoodNews } of topics) {
    for (const [firstGroup, ...otherGroups] of keywords.map(parseKeywordRule)) {
      for (const phrase of firstGroup) {
        rulesByPhrase.set(phrase, [
          ...(rulesByPhrase.get(phrase) ?? []),
          { topicId: id, otherGroups, isGoodNews },
        ]);
      }
    }
  }
  return rulesByPhrase;
}

function listPhrases(terms) {
  return terms.flatMap((_term, start) =>
    terms.slice(start, start + MAX_PHRASE_LENGTH).map((_lastTerm, offset) => ({
      text: terms.slice(start, start + offset + 1).join(' '),
      start,
      end: start + offset,
      isNegated: terms[start - 1] === 'not',
    })),
  );
}

/** Returns 1 for adjacent phrases and at most 0 for overlapping ones. */
function getDistance(first, second) {
  return Math.max(first.start - second.end, second.start - first.end);
}

function scoreLength({ start, end }) {
  return (end - start) * EXTRA_WORD_SCORE;
}

/** Returns -Infinity when `group` has none of `nearbyPhrases`. */
function scoreGroup(group, anchor, nearbyPhrases) {
  const scores = nearbyPhrases
    .filter(({ text }) => group.has(text))
    .map(
      (phrase) => EXTRA_GROUP_SCORE + scoreLength(phrase) - getDistance(anchor, phrase) * DISTANCE_PENALTY,
    );
  return Math.max(...scores);
}

function scoreRule({ otherGroups, isGoodNews }, anchor, nearbyPhrases) {
  if (isGoodNews && anchor.isNegated) {
    return 0;
  }
  const phrases = isGoodNews ? nearbyPhrases.filter(({ isNegated }) => !isNegated) : nearbyPhrases;
  return otherGroups.reduce(
    (sum, group) => sum + scoreGroup(group, anchor, phrases),
    1 + scoreLength(anchor),
  );
}

function isSingleGroup({ otherGroups }) {
  return otherGroups.length === 0;
}

/** A word within a longer keyword, such as "hungry" in "not hungry", is no keyword by itself. */
function listRules(rulesByPhrase, anchor, anchors) {
  const isEnclosed = anchors.some(
    (other) =>
      other !== anchor &&
      other.start <= anchor.start &&
      other.end >= anchor.end &&
      rulesByPhrase.get(other.text).some(isSingleGroup),
  );
  return rulesByPhrase.get(anchor.text).filter((rule) => !(isEnclosed && isSingleGroup(rule)));
}

/**
 * Returns the best matching rule of each topic.
 *
 * @returns {Map<string, { score: number, standaloneTerms: string[] }>} `score` is 1 for one word and more
 *   for a more specific match. `standaloneTerms` is the matched phrase if it is a keyword by itself.
 */
export function matchKeywords(rulesByPhrase, terms) {
  const phrases = listPhrases(terms);
  const anchors = phrases.filter(({ text }) => rulesByPhrase.has(text));
  const matchByTopicId = new Map();
  for (const anchor of anchors) {
    const nearbyPhrases = phrases.filter((phrase) => {
      const distance = getDistance(anchor, phrase);
      return distance > 0 && distance <= MAX_TERM_DISTANCE;
    });
    const rules = listRules(rulesByPhrase, anchor, anchors);
    for (const { topicId, ...conditions } of rules) {
      const score = scoreRule(conditions, anchor, nearbyPhrases);
      if (score > (matchByTopicId.get(topicId)?.score ?? 0)) {
        const isStandalone = rules.some((rule) => rule.topicId === topicId && isSingleGroup(rule));
        matchByTopicId.set(topicId, { score, standaloneTerms: isStandalone ? anchor.text.split(' ') : [] });
      }
    }
  }
  return matchByTopicId;
}
