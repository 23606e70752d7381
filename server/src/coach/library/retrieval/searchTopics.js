import { correctSpelling } from './correctSpelling.js';
import { matchKeywords } from './matchKeywords.js';
import { addWordingScores } from './matchWordings.js';
import { addTermScores } from './searchTerms.js';
import { convertWordsToTerms, extractTerms, replaceSynonyms, splitWords } from './terms.js';
import { RESERVATION_WORDS } from './vocabulary.js';
import { classifyIntent } from '../classifyIntent.js';
import { MATCHING_BY_TOPIC_ID, TOPIC_IDS } from '../matching/index.js';
import { listRequiredCarePhrases } from '../replies/careNotes.js';
import { getTopic } from '../topics/index.js';

// Scores are on the scale of keyword rules, where one matched word is 1.
const RANK_WEIGHTS = { broad: 0.7, normal: 1, concern: 1.25, occasion: 1.5, priority: 1.5, exclusion: 3 };
const QUESTION_WEIGHT = 0.75;
const MIN_CONFIDENT_LEAD = 0.9;
const MIN_CONFIDENT_SCORE = 2.3;
const MIN_POSSIBLE_SCORE = 1.25;
const MIN_SECOND_TOPIC_RATIO = 0.75;

const QUESTION_START_PATTERN =
  /(?:[.!?,;\n]|\b(?:so|but|anyway)\b) ?(?:what|whats|how|why|which|where|is|are|am|do|does|can|could|should|would|will|any)\b|\b(?:what|how) (?:do|can|should|shall) i\b/i;

/** Returns the terms from the first question that follows some background, or none. */
function extractQuestionTerms(text) {
  const startIndex = text.search(QUESTION_START_PATTERN);
  return startIndex > 0 ? extractTerms(text.slice(startIndex)) : [];
}

function hasReservation(text, words) {
  return words.some((word) => RESERVATION_WORDS.has(word)) || listRequiredCarePhrases(text).length > 0;
}

/** Keyword rules are precise but miss paraphrases, and the examples are the reverse, so both count. */
function scoreTopics({ words, terms, questionTerms, keywordScores }) {
  const scores = new Float64Array(TOPIC_IDS.length);
  addTermScores(scores, terms);
  addWordingScores(scores, { words, terms });
  const questionScores = matchKeywords(questionTerms);
  for (const [topicId, keywordScore] of keywordScores) {
    const { rank = 'normal' } = MATCHING_BY_TOPIC_ID[topicId];
    const questionScore = (questionScores.get(topicId) ?? 0) * QUESTION_WEIGHT;
    scores[TOPIC_IDS.indexOf(topicId)] += (keywordScore + questionScore) * RANK_WEIGHTS[rank];
  }
  return scores;
}

/** Similar wording is too little evidence for a congratulation: the message may describe an emergency. */
function findBestTwo(scores, { canBeGoodNews, keywordScores }) {
  let best = { score: 0 };
  let runnerUp = { score: 0 };
  scores.forEach((score, index) => {
    if (score <= runnerUp.score) return;
    const match = { score, topic: getTopic(TOPIC_IDS[index]) };
    if (match.topic?.isGoodNews && !(canBeGoodNews && keywordScores.has(match.topic.id))) return;
    [best, runnerUp] = score > best.score ? [match, best] : [best, match];
  });
  return [best, runnerUp];
}

function classifyConfidence(best, runnerUp, keywordScores) {
  if (!best.topic || best.score < MIN_POSSIBLE_SCORE) return 'none';
  const hasClearLead = best.score - runnerUp.score >= MIN_CONFIDENT_LEAD;
  const hasSpecificKeyword = keywordScores.has(best.topic.id) && best.topic.rank !== 'broad';
  const isStrongMatch = hasSpecificKeyword && best.score >= MIN_CONFIDENT_SCORE;
  if (hasClearLead || isStrongMatch) return 'confident';
  return best.topic.isGoodNews ? 'none' : 'possible';
}

function isSymptom(topic) {
  return topic?.rank === 'priority' && topic.hasUrgentCareNote;
}

/** A symptom is the second subject whatever its score, so that the reply says when to seek urgent care. */
function findSecondTopic(best, runnerUp, keywordScores) {
  if (best.topic.isGoodNews) return null;
  const symptom = [...keywordScores.keys()].map(getTopic).find(isSymptom);
  if (symptom && !best.topic.hasUrgentCareNote) return symptom;

  const { topic, score } = runnerUp;
  const isClose = keywordScores.has(topic?.id) && score >= best.score * MIN_SECOND_TOPIC_RATIO;
  return isClose && topic.rank !== 'broad' && !topic.isGoodNews ? topic : null;
}

/**
 * Finds the subject of `text`: `topic` for a confident match, with `secondTopic` when another subject matches
 * as well, or `possibleTopic` for a match that the user should confirm. Each may be null.
 */
export function searchTopics(text) {
  const typedWords = splitWords(text);
  const intent = classifyIntent(text, typedWords);
  const words = replaceSynonyms(typedWords.map(correctSpelling));
  const terms = convertWordsToTerms(words);
  const keywordScores = matchKeywords(terms);
  const questionTerms = extractQuestionTerms(text);
  const scores = scoreTopics({ words, terms, questionTerms, keywordScores });
  const hasQuestion = intent === 'request' || questionTerms.length > 0;
  const canBeGoodNews = !hasQuestion && !hasReservation(text, words);
  const [best, runnerUp] = findBestTwo(scores, { canBeGoodNews, keywordScores });
  const confidence = classifyConfidence(best, runnerUp, keywordScores);
  return {
    intent,
    terms,
    canBeGoodNews,
    topic: confidence === 'confident' ? best.topic : null,
    secondTopic: confidence === 'confident' ? findSecondTopic(best, runnerUp, keywordScores) : null,
    possibleTopic: confidence === 'possible' ? best.topic : null,
  };
}
