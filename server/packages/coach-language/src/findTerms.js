import { matchPhrase } from './lexicon.js';
import { maskDeniedFindings } from './maskDeniedFindings.js';
import { normalizeWord } from './normalizeWord.js';
import { splitWords } from './splitWords.js';

/**
 * A phrase of a vocabulary, or else one word or punctuation mark.
 *
 * @typedef {object} Term
 * @property {string} text
 * @property {string[]} stems One for each word.
 * @property {import('./parseVocabulary.js').Vocabulary[]} vocabularies Every vocabulary that has it.
 */

/**
 * Terms do not overlap, and the longest phrase wins: "chest press" is an exercise and not a chest.
 *
 * @returns {Term[]}
 */
export function findTerms(text) {
  const words = splitWords(text).map(normalizeWord);
  const terms = [];
  let index = 0;
  while (index < words.length) {
    const { wordCount, vocabularies } = matchPhrase(words, index);
    const termWords = words.slice(index, index + wordCount);
    terms.push({
      text: termWords.map((word) => word.text).join(' '),
      stems: termWords.map((word) => word.stem),
      vocabularies,
    });
    index += wordCount;
  }
  return maskDeniedFindings(terms);
}
