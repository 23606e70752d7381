import { readFileSync } from 'node:fs';

import { TOPIC_IDS } from '../matching/index.js';

function readExamples(topicId) {
  const fileUrl = new URL(`../examples/${topicId}.txt`, import.meta.url);
  return readFileSync(fileUrl, 'utf8').trim().split('\n');
}

/** Model-written, model-labelled messages that each topic answers. */
export const EXAMPLES_BY_TOPIC_ID = new Map(TOPIC_IDS.map((topicId) => [topicId, readExamples(topicId)]));
