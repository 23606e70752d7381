import { correctSpelling, isKnownStem } from './correctSpelling.js';
import { indexKeywordRules, matchKeywords } from './matchKeywords.js';
import { scoreText } from './scoreText.js';
import { convertWordsToTerms, isSpecificTerm, splitWords } from './terms.js';
import { OUT_OF_SCOPE_KEYWORDS } from './vocabulary.js';
import { TOPICS } from '../topics/index.js';

// Scores are on the scale of keyword rules, where one matched word is 1.
const RANK_WEIGHTS = { broad: 0.65, normal: 1, concern: 1.3, priority: 1.6 };
const TEXT_SCORE_WEIGHT = 0.08;
const OUT_OF_SCOPE_WEIGHT = 1.8;
const HIGH_SCORE = 1.3;
const MEDIUM_SCORE = 0.85;
const LOW_SCORE = 0.3;

const MIN_COVERED_TERM_RATIO = 0.75;
const MIN_SECOND_SUBJECT_RATIO = 0.7;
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

/** True when `runnerUp` scores comparably to `best` through a keyword that `best` does not explain. */
function isSecondSubject(runnerUp, best) {
  const keywordTerms = runnerUp.keywordMatch?.standaloneTerms ?? [];
  return (
    runnerUp.topic.rank !== 'broad' &&
    runnerUp.score >= best.score * MIN_SECOND_SUBJECT_RATIO &&
    keywordTerms.some((term) => !best.topic.keywordTerms.has(term))
  );
}

function getRatio(values, predicate) {
  return values.filter(predicate).length / values.length;
}

/**
 * A short message cannot reach a high score, so a match also counts when the topic accounts for nearly all
 * of its terms. A keyword among words that the library never uses may be a coincidence.
 */
function classifyConfidence({ topic, score }, terms, hasKeyword) {
  const isCovered =
    getRatio(terms.filter(isSpecificTerm), (term) => topic.searchTerms.has(term)) >= MIN_COVERED_TERM_RATIO;
  const isKnown = getRatio(terms, isKnownStem) >= MIN_KNOWN_TERM_RATIO;
  if (score >= HIGH_SCORE || (hasKeyword && isKnown) || (isCovered && score >= MEDIUM_SCORE)) {
    return 'confident';
  }
  const isPossible = hasKeyword || (isKnown && score >= MEDIUM_SCORE) || (isCovered && score >= LOW_SCORE);
  return isPossible ? 'possible' : 'none';
}

/**
 * Finds the subject of `text`: `topic` for a confident match, with `secondTopic` when another subject matches
 * as well, or `possibleTopic` for a match that the user should confirm. Each may be null.
 */
export function searchTopics(text) {
  const terms = convertWordsToTerms(correctSpelling(splitWords(text)));
  const keywordMatches = matchKeywords(rulesByPhrase, terms);
  const [best, runnerUp] = rankTopics(keywordMatches, scoreText(terms));
  const isInScope = best.score > (keywordMatches.get(OUT_OF_SCOPE_ID)?.score ?? 0) * OUT_OF_SCOPE_WEIGHT;
  const confidence = isInScope ? classifyConfidence(best, terms, keywordMatches.size > 0) : 'none';
  return {
    terms,
    topic: confidence === 'confident' ? best.topic : null,
    secondTopic: confidence === 'confident' && isSecondSubject(runnerUp, best) ? runnerUp.topic : null,
    possibleTopic: confidence === 'possible' ? best.topic : null,
  };
}
