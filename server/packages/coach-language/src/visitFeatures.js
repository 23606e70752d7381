import { isIn } from './queryTerms.js';
import * as vocabulariesByName from './vocabulary/index.js';

const MAX_PAIR_DISTANCE = 3;

/** They separate a low glucose reading, a fever, a fast pulse and a starvation diet from other numbers. */
const NUMBER_BOUNDS = [2, 4, 20, 70, 100, 110, 300, 1000];

const nameByVocabulary = new Map(
  Object.entries(vocabulariesByName).map(([name, vocabulary]) => [vocabulary, name]),
);

/** Returns the term's stems and vocabulary names, the size of a number, and the tense that a stem loses. */
function listTags(term) {
  const tags = [...term.stems, ...term.vocabularies.map((vocabulary) => nameByVocabulary.get(vocabulary))];
  const numberBound =
    isIn(term, vocabulariesByName.NUMBER) && NUMBER_BOUNDS.find((bound) => Number(term.text) < bound);
  if (numberBound) tags.push(`UNDER_${numberBound}`);
  if (term.text.endsWith('ed') && !term.stems.at(-1).endsWith('ed')) tags.push('PAST_TENSE');
  return tags;
}

/**
 * Calls `visit(subject, relation, object)` with each feature that a scorecard can weigh.
 * A feature can recur. Its parts are passed separately, because joining them would take most of the time.
 *
 * - `text has CHEST`, `text has faint`: a vocabulary or a stem, anywhere in the text.
 * - `CHEST then PAIN`, `my then CHEST`: one shortly before the other.
 * - `pass next out`: two adjacent stems. `^` and `$` are the ends of the text.
 *
 * @param {import('./findTerms.js').Term[]} terms
 * @param {Function} visit
 * @param {(tag: string) => string | number} [encodeTag] Converts each subject and object for `visit`.
 */
export function visitFeatures(terms, visit, encodeTag = (tag) => tag) {
  const textTag = encodeTag('text');
  const tagLists = terms.map((term) => listTags(term).map(encodeTag));
  tagLists.forEach((tags, index) => {
    for (const tag of tags) visit(textTag, 'has', tag);
    const laterTagLists = tagLists.slice(index + 1, index + 1 + MAX_PAIR_DISTANCE);
    for (const tag of tags) {
      for (const laterTags of laterTagLists) {
        for (const laterTag of laterTags) visit(tag, 'then', laterTag);
      }
    }
  });

  let previousTag = encodeTag('^');
  for (const { stems } of terms) {
    for (const stem of stems) {
      const tag = encodeTag(stem);
      visit(previousTag, 'next', tag);
      previousTag = tag;
    }
  }
  visit(previousTag, 'next', encodeTag('$'));
}
