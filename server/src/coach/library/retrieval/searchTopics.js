import { correctSpelling, isKnownStem } from './correctSpelling.js';
import { extractQuestion } from './extractQuestion.js';
import { indexKeywordRules, matchKeywords } from './matchKeywords.js';
import { scoreText } from './scoreText.js';
import { convertWordsToTerms, isSpecificTerm, splitWords } from './terms.js';
import { OUT_OF_SCOPE_KEYWORDS } from './vocabulary.js';
import { classifyIntent } from '../classifyIntent.js';
import { TOPICS } from '../topics/index.js';

// Scores are on the scale of keyword rules, where one matched word is 1.
const RANK_WEIGHTS = { broad: 0.65, normal: 1, concern: 1.3, occasion: 1.6, priority: 1.6 };
const QUESTION_WEIGHT = 0.75;
const TEXT_SCORE_WEIGHT = 0.13;
const OUT_OF_SCOPE_WEIGHT = 3;
const HIGH_SCORE = 1.9;
const MEDIUM_SCORE = 1.2;
const LOW_SCORE = 0.3;

const MIN_COVERED_TERM_RATIO = 0.75;
const MIN_SECOND_SUBJECT_RATIO = 0.7;
const MIN_KNOWN_TERM_RATIO = 0.6;

const OUT_OF_SCOPE_ID = 'out_of_scope';

const ADVICE_TOPICS = TOPICS.filter(({ isGoodNews }) => !isGoodNews);

const rulesByPhrase = indexKeywordRules([
  ...TOPICS,
  { id: OUT_OF_SCOPE_ID, keywords: OUT_OF_SCOPE_KEYWORDS },
]);

function matchText(text) {
  const terms = convertWordsToTerms(correctSpelling(splitWords(text)));
  return { terms, keywordMatches: matchKeywords(rulesByPhrase, terms), textScores: scoreText(terms) };
}

/** Keyword rules are precise but miss paraphrases, and full-text search is the reverse, so both count. */
function scoreTopic(topic, { keywordMatches, textScores }) {
  const keywordScore = (keywordMatches.get(topic.id)?.score ?? 0) * RANK_WEIGHTS[topic.rank];
  return keywordScore + (textScores.get(topic.id) ?? 0) * TEXT_SCORE_WEIGHT;
}

/** A subject that the question names gains on the background, unless it is as broad as "what can I eat". */
function rankTopics(topics, messageMatch, questionMatch) {
  return topics
    .map((topic) => {
      const isAskedAbout = topic.rank !== 'broad' && questionMatch.keywordMatches.has(topic.id);
      const questionScore = isAskedAbout ? scoreTopic(topic, questionMatch) * QUESTION_WEIGHT : 0;
      return {
        topic,
        keywordMatch: messageMatch.keywordMatches.get(topic.id),
        score: scoreTopic(topic, messageMatch) + questionScore,
      };
    })
    .sort((first, second) => second.score - first.score);
}

/** True when `runnerUp` scores comparably to `best` through a keyword that `best` does not explain. */
function isSecondSubject(runnerUp, best) {
  const keywordTerms = runnerUp.keywordMatch?.standaloneTerms ?? [];
  return (
    runnerUp.topic.rank !== 'broad' &&
    !runnerUp.topic.isGoodNews &&
    runnerUp.score >= best.score * MIN_SECOND_SUBJECT_RATIO &&
    keywordTerms.some((term) => !best.topic.keywordTerms.has(term))
  );
}

/** A symptom is the second subject whatever its score, so that the reply says when to seek urgent care. */
function findSecondTopic(best, others) {
  const symptom = others.find(
    ({ topic, keywordMatch }) => keywordMatch && topic.rank === 'priority' && topic.hasUrgentCareNote,
  );
  if (symptom && !best.topic.hasUrgentCareNote) {
    return symptom.topic;
  }
  return isSecondSubject(others[0], best) ? others[0].topic : null;
}

function getRatio(values, predicate) {
  return values.filter(predicate).length / values.length;
}

/**
 * A short message cannot reach a high score, so a match also counts when the topic accounts for nearly all
 * of its terms. A keyword among words that the library never uses may be a coincidence.
 */
function classifyConfidence({ topic, keywordMatch, score }, terms, hasKeyword) {
  const isCovered =
    getRatio(terms.filter(isSpecificTerm), (term) => topic.searchTerms.has(term)) >= MIN_COVERED_TERM_RATIO;
  const isKnown = getRatio(terms, isKnownStem) >= MIN_KNOWN_TERM_RATIO;
  if (score >= HIGH_SCORE || (hasKeyword && isKnown) || (isCovered && score >= MEDIUM_SCORE)) {
    // Similar wording is too little evidence for a congratulation.
    return topic.isGoodNews && !keywordMatch && !isCovered ? 'possible' : 'confident';
  }
  const isPossible = hasKeyword || (isKnown && score >= MEDIUM_SCORE) || (isCovered && score >= LOW_SCORE);
  return isPossible ? 'possible' : 'none';
}

/**
 * Finds the subject of `text`: `topic` for a confident match, with `secondTopic` when another subject matches
 * as well, or `possibleTopic` for a match that the user should confirm. Each may be null.
 */
export function searchTopics(text) {
  const messageMatch = matchText(text);
  const { terms, keywordMatches } = messageMatch;
  // In a request, good news is only background.
  const topics = classifyIntent(text) === 'request' ? ADVICE_TOPICS : TOPICS;
  const [best, ...others] = rankTopics(topics, messageMatch, matchText(extractQuestion(text)));
  const isInScope = best.score > (keywordMatches.get(OUT_OF_SCOPE_ID)?.score ?? 0) * OUT_OF_SCOPE_WEIGHT;
  const hasKeyword = topics.some(({ id }) => keywordMatches.has(id));
  const confidence = isInScope ? classifyConfidence(best, terms, hasKeyword) : 'none';
  return {
    terms,
    topic: confidence === 'confident' ? best.topic : null,
    secondTopic: confidence === 'confident' ? findSecondTopic(best, others) : null,
    possibleTopic: confidence === 'possible' ? best.topic : null,
  };
}
