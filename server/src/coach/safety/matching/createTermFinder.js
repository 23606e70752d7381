import { CLAUSE_ENDS, tokenizeText } from './tokenizeText.js';

/**
 * @typedef {import('./parseVocabulary.js').Vocabulary} Vocabulary
 *
 * @typedef {object} Term One occurrence of a phrase in a text.
 * @property {Set<Vocabulary>} vocabularies Every vocabulary that lists the phrase.
 * @property {number} start Index of the first token.
 * @property {number} end Index after the last token.
 * @property {string} firstWord The first token as written.
 * @property {boolean} isClauseStart
 * @property {boolean} isClauseEnd
 * @property {number} clauseIndex
 * @property {number} sentenceIndex
 */

const createNode = () => ({ children: new Map(), vocabularies: new Set() });

function buildTrie(vocabularies) {
  const root = createNode();
  for (const vocabulary of vocabularies) {
    for (const phrase of vocabulary) {
      let node = root;
      for (const word of phrase.split(' ')) {
        if (!node.children.has(word)) node.children.set(word, createNode());
        node = node.children.get(word);
      }
      node.vocabularies.add(vocabulary);
    }
  }
  return root;
}

/** Returns the terms that begin at the index `start`, shortest first. */
function findTermsAt(root, tokens, start) {
  const { source: firstWord, clauseIndex, sentenceIndex } = tokens[start];
  const isClauseStart = start === 0 || tokens[start - 1].clauseIndex !== clauseIndex;
  const terms = [];
  let node = root;
  for (let end = start + 1; end <= tokens.length; end += 1) {
    node = node.children.get(tokens[end - 1].word);
    if (!node) break;
    const { vocabularies } = node;
    if (vocabularies.size > 0) {
      const isClauseEnd = end === tokens.length || CLAUSE_ENDS.has(tokens[end].word);
      terms.push({
        vocabularies,
        start,
        end,
        firstWord,
        isClauseStart,
        isClauseEnd,
        clauseIndex,
        sentenceIndex,
      });
    }
  }
  return terms;
}

/**
 * Terms may overlap, except that a phrase of `compounds` consumes its words: "injection day" yields no term
 * for "injection".
 *
 * @param {{ vocabularies: Vocabulary[], compounds: Vocabulary }} lexicon
 * @returns {(text: string) => Term[]} Finds the terms of a text in one pass, in text order.
 */
export function createTermFinder({ vocabularies, compounds }) {
  const allVocabularies = [...vocabularies, compounds];
  const root = buildTrie(allVocabularies);
  const knownWords = new Set(allVocabularies.flat().flatMap((phrase) => phrase.split(' ')));

  return function findTerms(text) {
    const tokens = tokenizeText(text, knownWords);
    const terms = [];
    let index = 0;
    while (index < tokens.length) {
      const matches = findTermsAt(root, tokens, index);
      const compound = matches.findLast((term) => term.vocabularies.has(compounds));
      index = compound?.end ?? index + 1;
      for (const term of matches) if (term.end >= index) terms.push(term);
    }
    return terms;
  };
}
