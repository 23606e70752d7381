import { EXAMPLES_BY_TOPIC_ID } from './examples.js';
import { TOPIC_IDS } from '../matching/index.js';

/** A wording that more examples use, such as "how do", says nothing about the topic. */
const MAX_EXAMPLES_PER_WORDING = 60;
const MAX_SHORT_MESSAGE_TERMS = 4;

// Scores are on the scale of keyword rules.
const PAIR_SCORE = 0.3;
const SHORT_MESSAGE_SCORE = 1.3;

function listPairs(values) {
  return values.slice(1).map((value, index) => `${values[index]} ${value}`);
}

/** Pairs of terms tell "not hungry" from "hungry", and pairs of words keep wording such as "how many". */
function listMessagePairs({ words, terms }) {
  return new Set(listPairs(words).concat(listPairs(terms)));
}

/** A short message has few pairs, so it is also compared as a whole, in any order. */
function listShortMessageKeys({ terms }) {
  return terms.length > 0 && terms.length <= MAX_SHORT_MESSAGE_TERMS ? [terms.toSorted().join(' ')] : [];
}

/** Maps each wording to the topic index of every example that uses it. */
function indexExamples(listWordings) {
  const topicIndexesByWording = new Map();
  for (const [topicIndex, topicId] of TOPIC_IDS.entries()) {
    for (const example of EXAMPLES_BY_TOPIC_ID.get(topicId)) {
      for (const wording of listWordings(example)) {
        const topicIndexes = topicIndexesByWording.get(wording);
        if (topicIndexes) topicIndexes.push(topicIndex);
        else topicIndexesByWording.set(wording, [topicIndex]);
      }
    }
  }
  return topicIndexesByWording;
}

const topicIndexesByPair = indexExamples(listMessagePairs);
const topicIndexesByShortMessage = indexExamples(listShortMessageKeys);

/** Each example adds to its topic's score, and adds less the more examples share the wording. */
function addExampleScores(scores, topicIndexes, fullScore) {
  if (!topicIndexes || topicIndexes.length > MAX_EXAMPLES_PER_WORDING) return;
  const score = fullScore / Math.sqrt(topicIndexes.length);
  for (const topicIndex of topicIndexes) scores[topicIndex] += score;
}

/** Adds the score for wording that `message` shares with examples. `scores` is in the order of TOPIC_IDS. */
export function addWordingScores(scores, message) {
  for (const pair of listMessagePairs(message)) {
    addExampleScores(scores, topicIndexesByPair.get(pair), PAIR_SCORE);
  }
  for (const key of listShortMessageKeys(message)) {
    addExampleScores(scores, topicIndexesByShortMessage.get(key), SHORT_MESSAGE_SCORE);
  }
}
