import { STANDARD_FORMS } from './standardForms.js';

const APOSTROPHE = /[’‘`´]/g;
const DIACRITIC = /[\u0300-\u036f]/g;
const LINE_BREAK = /\.?[\r\n]+/g;
const THOUSANDS_SEPARATOR = /(\d),(\d{3})/g;
const DECIMAL_COMMA = /(\d),(\d)/g;
const SCORE_OUT_OF_TEN = /\/10\b/g;
/** Words are bounded, because the stemmer's time grows faster than their length. */
const WORD_NUMBER_OR_PUNCTUATION = /[a-z]{1,30}|\d*\.?\d+|[.?!,;]/g;

/** Returns lower-case words, numbers and punctuation, with contractions expanded: "Can't" is "can", "not". */
export function splitWords(text) {
  const normalizedText = text
    .replace(APOSTROPHE, "'")
    .normalize('NFKD')
    .replace(DIACRITIC, '')
    .toLowerCase()
    .replaceAll("'ll", ' will')
    .replaceAll("'", '')
    .replaceAll('&', ' and ')
    .replace(LINE_BREAK, '. ')
    .replace(THOUSANDS_SEPARATOR, '$1$2')
    .replace(DECIMAL_COMMA, '$1.$2')
    .replace(SCORE_OUT_OF_TEN, ' out of 10');
  const words = [];
  for (const word of normalizedText.match(WORD_NUMBER_OR_PUNCTUATION) ?? []) {
    words.push(...(STANDARD_FORMS.get(word) ?? [word]));
  }
  return words;
}
