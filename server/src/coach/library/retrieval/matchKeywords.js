import { extractTerms } from './terms.js';
import { MATCHING_BY_TOPIC_ID } from '../matching/index.js';

const MAX_TERM_DISTANCE = 5;
const EXTRA_WORD_SCORE = 0.15;
const EXTRA_GROUP_SCORE = 0.3;

/** "scale, weight + not moving" requires "scale" or "weight" and, nearby, the phrase "not moving". */
function parseGroups(rule) {
  return rule.split('+').map((group) => group.split(',').map((phrase) => extractTerms(phrase).join(' ')));
}

const rulesByFirstPhrase = new Map();
/** Every phrase of every rule, and its leading words. */
const phrasePrefixes = new Set();

function indexRule(topicId, isGoodNews, groups) {
  const rule = { topicId, isGoodNews, otherGroups: groups.slice(1).map((group) => new Set(group)) };
  for (const phrase of groups[0]) {
    rulesByFirstPhrase.set(phrase, [...(rulesByFirstPhrase.get(phrase) ?? []), rule]);
  }
  for (const terms of groups.flat().map((phrase) => phrase.split(' '))) {
    terms.forEach((_term, index) => phrasePrefixes.add(terms.slice(0, index + 1).join(' ')));
  }
}

for (const [topicId, { keywords, isGoodNews }] of Object.entries(MATCHING_BY_TOPIC_ID)) {
  for (const rule of keywords) indexRule(topicId, isGoodNews, parseGroups(rule));
}

function findPhrases(terms) {
  const phrases = [];
  for (let start = 0; start < terms.length; start += 1) {
    let text = terms[start];
    for (let end = start; end < terms.length && phrasePrefixes.has(text); end += 1) {
      phrases.push({ text, start, end, isNegated: terms[start - 1] === 'not' });
      text += ` ${terms[end + 1]}`;
    }
  }
  return phrases;
}

function scoreLength({ start, end }) {
  return (end - start) * EXTRA_WORD_SCORE;
}

function isOverlapping(first, second) {
  return first.start <= second.end && second.start <= first.end;
}

function isNearby(first, second) {
  return Math.max(first.start - second.end, second.start - first.end) <= MAX_TERM_DISTANCE;
}

function findGroupMatch(group, phrases, earlierMatches) {
  for (const phrase of phrases) {
    if (group.has(phrase.text) && !earlierMatches.some((match) => isOverlapping(phrase, match)))
      return phrase;
  }
  return undefined;
}

/** Returns 0 unless each further group of `rule` has its own phrase in `nearbyPhrases`. */
function scoreRule({ otherGroups, isGoodNews }, firstPhrase, nearbyPhrases) {
  const matches = [firstPhrase];
  for (const group of otherGroups) {
    const match = findGroupMatch(group, nearbyPhrases, matches);
    if (!match) return 0;
    matches.push(match);
  }
  if (isGoodNews && matches.some(({ isNegated }) => isNegated)) return 0;
  return matches.reduce((sum, match) => sum + scoreLength(match), 1 + otherGroups.length * EXTRA_GROUP_SCORE);
}

/** Returns the score of each topic's best rule: 1 for one word, and more for a more specific match. */
export function matchKeywords(terms) {
  const phrases = findPhrases(terms);
  const scoreByTopicId = new Map();
  for (const phrase of phrases) {
    const rules = rulesByFirstPhrase.get(phrase.text);
    if (!rules) continue;

    const nearbyPhrases = phrases.filter((other) => isNearby(other, phrase) && !isOverlapping(other, phrase));
    for (const rule of rules) {
      const score = scoreRule(rule, phrase, nearbyPhrases);
      if (score > (scoreByTopicId.get(rule.topicId) ?? 0)) scoreByTopicId.set(rule.topicId, score);
    }
  }
  return scoreByTopicId;
}
