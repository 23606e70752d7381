/** @typedef {string[]} Vocabulary Words and phrases that mean the same to a safety check. */

function expandEntry(entry) {
  return entry
    .trim()
    .split(/\s+/)
    .map((alternatives) => alternatives.split('/'))
    .reduce((phrases, words) => phrases.flatMap((phrase) => words.map((word) => `${phrase} ${word}`)));
}

/**
 * Expands comma-separated entries, in which `/` separates alternative words. Words are compared by their
 * stems, so an entry covers its regular inflections.
 *
 * @example parseVocabulary('faint, pass/black out')
 * @returns {Vocabulary}
 */
export function parseVocabulary(entryList) {
  return entryList.split(',').flatMap(expandEntry);
}
