import { readFileSync } from 'node:fs';

import { convertWordsToTerms, replaceSynonyms, splitWords } from './terms.js';
import { TOPIC_IDS } from '../matching/index.js';

function parseExample(text) {
  const words = replaceSynonyms(splitWords(text));
  return { text, words, terms: convertWordsToTerms(words) };
}

function readExamples(topicId) {
  const fileUrl = new URL(`../examples/${topicId}.txt`, import.meta.url);
  return readFileSync(fileUrl, 'utf8').trim().split('\n').map(parseExample);
}

/** Model-written, model-labelled messages that each topic answers. Their words count as correctly spelt. */
export const EXAMPLES_BY_TOPIC_ID = new Map(TOPIC_IDS.map((topicId) => [topicId, readExamples(topicId)]));
