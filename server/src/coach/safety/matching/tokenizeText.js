import { normalizeWord } from './normalizeWord.js';

/** @typedef {{ word: string, source: string, clauseIndex: number, sentenceIndex: number }} Token */

const TOKEN = /[a-z]+|\d*\.?\d+|[.?!\n,;:()–—]| - /g;
const SENTENCE_ENDS = new Set(['.', '?', '!', '\n']);
export const CLAUSE_ENDS = new Set([...SENTENCE_ENDS, ',', ';', ':', '(', ')', '–', '—', ' - ', 'but']);
/** Removed, so that "go a bit higher" matches "go higher". */
const DEGREE_ADVERB = /\b(?:a (?:little bit|bit|little|lil|tad|touch)|slightly)\b/g;
const THOUSANDS_SEPARATOR = /(?<=\d),(?=\d{3})/g;
const DECIMAL_COMMA = /(?<=\d),(?=\d)/g;

function normalizeText(text) {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replaceAll(/['’]ll\b/g, ' will')
    .replaceAll(/['’]d\b/g, ' would')
    .replaceAll(/['’‘`\p{Mark}]/gu, '')
    .replaceAll('%', ' percent ')
    .replaceAll(/\b1[/⁄]2\b/g, 'half')
    .replaceAll(/\b(?:hb)?a1c\b/g, 'hba')
    .replaceAll(DEGREE_ADVERB, '')
    .replaceAll(THOUSANDS_SEPARATOR, '')
    .replaceAll(DECIMAL_COMMA, '.');
}

/**
 * Splits `text` into normalized words and punctuation: "Can't 20mg" is "can", "not", "<number>", "mg".
 *
 * @returns {Token[]}
 */
export function tokenizeText(text, knownWords) {
  const tokens = [];
  let clauseIndex = 0;
  let sentenceIndex = 0;
  for (const source of normalizeText(text).match(TOKEN) ?? []) {
    for (const word of normalizeWord(source, knownWords)) {
      tokens.push({ word, source, clauseIndex, sentenceIndex });
    }
    if (CLAUSE_ENDS.has(source)) clauseIndex += 1;
    if (SENTENCE_ENDS.has(source)) sentenceIndex += 1;
  }
  return tokens;
}
