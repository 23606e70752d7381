import { stemmer } from 'stemmer';

import * as vocabulariesByName from './vocabulary/index.js';

const { CONDITION, MEDICATION, NUMBER, OTHER_MEDICINE } = vocabulariesByName;

function compileSuffixes(suffixList) {
  return new RegExp(`..(?:${suffixList.trim().split(/\s+/).join('|')})s?$`);
}

/** The negated classes exclude "diagnosis", "pandemic" and "aroma". */
const CONDITION_SUFFIX = compileSuffixes(`
  itis [^n]osis opathy emia [^d]emic algia rexia plasia paresis penia [^r]oma cardia
`);

/** Stems of international nonproprietary names. */
const MEDICINE_SUFFIX = compileSuffixes(`
  utide atide gliflozin gliptin azide izide pril sartan olol ilol dipine apine statin azole tidine cillin mycin
  cycline oxacin oxetine faxine opram tyline azepam olam triptan setron xaban profen semide ramide pamide
  isone solone sterone codone glitazone azosin ulosin afil peridone irizine tadine thazine perazine lukast
  umab dronate phenidate fibrate coxib
`);

const createNode = () => ({ children: new Map(), vocabularies: [] });

function buildTrie() {
  const root = createNode();
  for (const vocabulary of Object.values(vocabulariesByName)) {
    for (const phrase of vocabulary) {
      let node = root;
      for (const stem of phrase.split(' ').map(stemmer)) {
        if (!node.children.has(stem)) node.children.set(stem, createNode());
        node = node.children.get(stem);
      }
      if (!node.vocabularies.includes(vocabulary)) node.vocabularies.push(vocabulary);
    }
  }
  return root;
}

const phraseTrie = buildTrie();

/** Covers what no list can hold: any number, and the medicines and conditions that a suffix identifies. */
function classifyUnlistedWord(word) {
  if (/\d/.test(word)) return [NUMBER];
  if (MEDICINE_SUFFIX.test(word)) return [MEDICATION, OTHER_MEDICINE];
  return CONDITION_SUFFIX.test(word) ? [CONDITION] : [];
}

/**
 * Returns the longest phrase that begins at `startIndex`, or else that one word.
 *
 * @param {{ text: string, stem: string }[]} words
 */
export function matchPhrase(words, startIndex) {
  let match = null;
  let node = phraseTrie;
  for (let index = startIndex; node && index < words.length; index += 1) {
    node = node.children.get(words[index].stem);
    if (node?.vocabularies.length > 0) {
      match = { wordCount: index - startIndex + 1, vocabularies: node.vocabularies };
    }
  }
  return match ?? { wordCount: 1, vocabularies: classifyUnlistedWord(words[startIndex].text) };
}
