import { distance } from 'fastest-levenshtein';
import { stemmer } from 'stemmer';

import { COMMON_WORDS } from './commonWords.js';
import * as vocabulariesByName from './vocabulary/index.js';

const MAX_EDIT_COUNT = 2;
const MIN_LENGTH_FOR_ONE_EDIT = 5;
const MIN_LENGTH_FOR_TWO_EDITS = 8;

const createWord = (text) => ({ text, stem: stemmer(text) });
const sortLetters = (text) => [...text].sort().join('');

const vocabularyTexts = new Set(Object.values(vocabulariesByName).flat().join(' ').split(' '));
/** Most frequent first, so that the likelier of two equally close corrections wins. */
const knownWords = [...new Set([...COMMON_WORDS.trim().split(/\s+/), ...vocabularyTexts])].map(createWord);
const knownStems = new Set(knownWords.map(({ stem }) => stem));

/** Also maps a dropped g, as in "throwin". "Thin" is not one, because the stem of "thing" keeps its ending. */
function indexKnownWords() {
  const wordByText = new Map(knownWords.map((word) => [word.text, word]));
  for (const word of knownWords) {
    if (word.text.endsWith('ing') && word.stem !== word.text) wordByText.set(word.text.slice(0, -1), word);
  }
  return wordByText;
}

function groupCorrectionsByInitial() {
  const wordsByInitial = new Map(knownWords.map(({ text }) => [text[0], []]));
  for (const word of knownWords) {
    if (vocabularyTexts.has(word.text)) wordsByInitial.get(word.text[0]).push(word);
  }
  return wordsByInitial;
}

const knownWordByText = indexKnownWords();
const correctionsByInitial = groupCorrectionsByInitial();

function findCorrection(text) {
  const candidates = correctionsByInitial
    .get(text[0])
    .filter((word) => Math.abs(word.text.length - text.length) <= MAX_EDIT_COUNT)
    .filter((word) => distance(word.text, text) <= MAX_EDIT_COUNT);
  const isTransposition = (word) => sortLetters(word.text) === sortLetters(text);
  const isOneEdit = (word) =>
    Math.max(text.length, word.text.length) >= MIN_LENGTH_FOR_ONE_EDIT && distance(word.text, text) === 1;
  return (
    candidates.find((word) => isTransposition(word) || isOneEdit(word)) ??
    (text.length >= MIN_LENGTH_FOR_TWO_EDITS ? candidates[0] : undefined)
  );
}

function normalizeUnknownWord(text) {
  const word = createWord(text);
  if (knownStems.has(word.stem) || !/^[a-z]/.test(text)) return word;
  return findCorrection(text) ?? word;
}

/** Returns `{ text, stem }`. An unknown word that resembles one of a vocabulary is corrected to it. */
export function normalizeWord(text) {
  return knownWordByText.get(text) ?? normalizeUnknownWord(text);
}
