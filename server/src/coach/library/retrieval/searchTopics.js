import { correctSpelling, isKnownStem } from './correctSpelling.js';
import { indexKeywordRules, matchKeywords } from './matchKeywords.js';
import { scoreText } from './scoreText.js';
import { convertWordsToTerms, splitWords } from './terms.js';
import { OUT_OF_SCOPE_KEYWORDS } from './vocabulary.js';
import { TOPICS } from '../topics/index.js';

// Scores are on the scale of keyword rules, where one matched word is 1.
const RANK_WEIGHTS = {
  broad: 0.65,
  normal: 1,
  concern: 1.3,
  priority: 1.6,
};
const TEXT_SCORE_WEIGHT = 0.08;
const OUT_OF_SCOPE_WEIGHT = 1.8;
const MIN_CONFIDENT_SCORE = 1.3;
const MIN_POSSIBLE_SCORE = 0.85;
const MIN_SECOND_SUBJECT_RATIO = 0.75;
const MIN_KNOWN_TERM_RATIO = 0.6;

const OUT_OF_SCOPE_ID = 'out_of_scope';

const rulesByPhrase = indexKeywordRules([
  ...TOPICS,
  { id: OUT_OF_SCOPE_ID, keywords: OUT_OF_SCOPE_KEYWORDS },
]);

/** Keyword rules are precise but miss paraphrases, and full-text search is the reverse, so both count. */
function rankTopics(keywordMatches, textScores) {
  return TOPICS.map((topic) => {
    const keywordMatch = keywordMatches.get(topic.id);
    const keywordScore = (keywordMatch?.score ?? 0) * RANK_WEIGHTS[topic.rank];
    return { topic, keywordMatch, score: keywordScore + (textScores.get(topic.id) ?? 0) * TEXT_SCORE_WEIGHT };
  }).sort((first, second) => second.score - first.score);
}

/** True when `runnerUp` scores nearly as well as `best` through a keyword that `best` does not explain. */
function isSecondSubject(runnerUp, best) {
  const keywordTerms = runnerUp.keywordMatch?.phrase.split(' ') ?? [];
  return (
    runnerUp.topic.rank !== 'broad' &&
    runnerUp.score >= best.score * MIN_SECOND_SUBJECT_RATIO &&
    keywordTerms.some((term) => !best.topic.keywordTerms.has(term))
  );
}

/**
 * Finds the topic of `text`. A weak match may be a coincidence when it has no keyword, or when the library
 * never uses the words around it. It is then returned as `possibleTopic` instead of `topic`.
 * `secondTopic` is another subject of the message that matches almost as well.
 */
export function searchTopics(text) {
  const terms = convertWordsToTerms(splitWords(text).map(correctSpelling));
  const keywordMatches = matchKeywords(rulesByPhrase, terms);
  const [best, runnerUp] = rankTopics(keywordMatches, scoreText(terms));
  const { topic, score, keywordMatch } = best;
  const result = { terms, topic: null, secondTopic: null, possibleTopic: null };
  if (score <= (keywordMatches.get(OUT_OF_SCOPE_ID)?.score ?? 0) * OUT_OF_SCOPE_WEIGHT) {
    return result;
  }
  const hasKeyword = keywordMatch !== undefined;
  const hasKnownContext = terms.filter(isKnownStem).length / terms.length >= MIN_KNOWN_TERM_RATIO;
  if (score >= MIN_CONFIDENT_SCORE || (hasKeyword && hasKnownContext)) {
    return { ...result, topic, secondTopic: isSecondSubject(runnerUp, best) ? runnerUp.topic : null };
  }
  const isPossible = hasKeyword || (hasKnownContext && score >= MIN_POSSIBLE_SCORE);
  return isPossible ? { ...result, possibleTopic: topic } : result;
}
