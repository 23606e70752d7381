import { readFileSync, writeFileSync } from 'node:fs';

import { splitWords } from '@evenpace/coach-language';
import dictionaryPath from 'word-list';

import { readCorpus } from './readCorpus.mjs';

const OUTPUT_PATH = 'server/packages/coach-language/src/commonWords.js';
const MIN_DICTIONARY_WORD_COUNT = 3;
/** Admits slang and brands, but not a recurring misspelling such as "sucidal". */
const MIN_OTHER_WORD_COUNT = 30;
const LINE_OF_WORDS = /\S.{0,105}(?= |$)/g;

const dictionary = new Set(readFileSync(dictionaryPath, 'utf8').split('\n'));
const getMinCount = (word) => (dictionary.has(word) ? MIN_DICTIONARY_WORD_COUNT : MIN_OTHER_WORD_COUNT);

const countByWord = new Map();
for (const { text } of [...readCorpus('messages'), ...readCorpus('replies')]) {
  for (const word of splitWords(text)) countByWord.set(word, (countByWord.get(word) ?? 0) + 1);
}

const commonWords = [...countByWord]
  .filter(([word, count]) => count >= getMinCount(word) && /[a-z]/.test(word))
  .sort(([, firstCount], [, secondCount]) => secondCount - firstCount)
  .map(([word]) => word);

writeFileSync(
  OUTPUT_PATH,
  `/** Written by \`npm run train\`: the words of the corpus, most frequent first. They are never corrected. */
export const COMMON_WORDS = \`
  ${commonWords.join(' ').match(LINE_OF_WORDS).join('\n  ')}
\`;
`,
);
