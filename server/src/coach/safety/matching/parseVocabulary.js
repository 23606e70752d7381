/** @typedef {string[]} Vocabulary Phrases, in the words that `normalizeWord` returns. */

const NUMBER_CLASSES = ['<strength>', '<integer-strength>', '<number>'];

/** Generates every regular spelling; the incorrect ones, such as "stoping", match misspellings. */
function listInflections(word) {
  return [word, `${word}s`, `${word}ing`, `${word}${word.at(-1)}ing`, word.replace(/e$/, 'ing')];
}

function expandWord(word) {
  if (word === '#') return NUMBER_CLASSES;
  return word.endsWith('*') ? listInflections(word.slice(0, -1)) : [word];
}

function expandEntry(entry) {
  return entry
    .trim()
    .split(/\s+/)
    .map((alternatives) => alternatives.split('/').flatMap(expandWord))
    .reduce((phrases, words) => phrases.flatMap((phrase) => words.map((word) => `${phrase} ${word}`)));
}

/**
 * Expands comma-separated entries: `/` separates alternative words, a final `*` adds the -s and -ing forms,
 * and `#` is any number. Past tenses are not generated, because "I increased" proposes nothing.
 *
 * @example parseVocabulary('go/move up, increase*, # mg')
 * @returns {Vocabulary}
 */
export function parseVocabulary(entryList) {
  return entryList.split(',').flatMap(expandEntry);
}
