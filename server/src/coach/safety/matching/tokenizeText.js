import { normalizeWord } from './normalizeWord.js';

/** @typedef {{ word: string, index: number, clauseIndex: number, sentenceIndex: number }} Token */

// A question mark stays a token of its sentence. A full stop before a digit is a decimal point.
const SENTENCE_BOUNDARY = /[!\n]|\.(?!\d)|(?<=\?)/;
const CLAUSE_BOUNDARY = /[,;:()–—]| - |(?=\bbut\b)/;
const THOUSANDS_SEPARATOR = /(?<=\d),(?=\d{3})/g;
const DECIMAL_COMMA = /(?<=\d),(?=\d)/g;
const WORD = /[a-z]+|\d+(?:\.\d+)?|\.\d+|\?/g;

function normalizeText(text) {
  return text
    .toLowerCase()
    .replaceAll(/[’‘`´]/g, "'")
    .normalize('NFKD')
    .replaceAll("'ll", ' will')
    .replaceAll(/'d\b/g, ' would')
    .replaceAll(/['\p{Mark}]/gu, '')
    .replaceAll('%', ' percent ')
    .replaceAll(/\b1[/⁄]2\b/g, 'half')
    .replaceAll(THOUSANDS_SEPARATOR, '')
    .replaceAll(DECIMAL_COMMA, '.');
}

/**
 * Splits text into lower-case words, numbers and question marks: "Can't 5mg" is "can", "not", "5", "mg".
 *
 * @returns {Token[]}
 */
export function tokenizeText(text) {
  return normalizeText(text)
    .split(SENTENCE_BOUNDARY)
    .flatMap((sentence, sentenceIndex) =>
      sentence.split(CLAUSE_BOUNDARY).map((clause) => ({ clause, sentenceIndex })),
    )
    .flatMap(({ clause, sentenceIndex }, clauseIndex) =>
      (clause.match(WORD) ?? []).flatMap(normalizeWord).map((word) => ({ word, clauseIndex, sentenceIndex })),
    )
    .map((token, index) => ({ ...token, index }));
}
