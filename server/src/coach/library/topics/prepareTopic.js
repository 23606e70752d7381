import { MATCHING_BY_TOPIC_ID, MESSAGES_BY_TOPIC_ID } from '../matching/index.js';
import { extractTerms, isSpecificTerm } from '../retrieval/terms.js';

/** Questions use these words whichever step they are about. */
const COMMON_TERMS = new Set(extractTerms('eat food meal routine workout clinician medication'));

/** A step's distinctive terms are the keywords and related words that occur in that step alone. */
function prepareSteps({ id, steps, opening }, candidateTerms) {
  const stepObjects = steps.map((step) => (typeof step === 'string' ? { text: step } : step));
  const stepTermSets = stepObjects.map(({ text }) => new Set(extractTerms(text)));
  const termSets = [...stepTermSets, new Set(extractTerms(`${id} ${opening}`)), COMMON_TERMS];
  const isDistinctive = (term) =>
    candidateTerms.has(term) && termSets.filter((termSet) => termSet.has(term)).length === 1;
  return stepObjects.map((step, index) => ({
    ...step,
    distinctiveTerms: [...stepTermSets[index]].filter(isDistinctive),
  }));
}

/**
 * Applies defaults to `definition` and precomputes the terms that messages are compared with.
 *
 * @param {import('./index.js').TopicDefinition} definition
 */
export function prepareTopic(definition) {
  const { id, opening, careNote, question } = definition;
  const {
    keywords = [],
    relatedWords = '',
    examples = [],
    rank = 'normal',
    isGoodNews = false,
  } = MATCHING_BY_TOPIC_ID[id] ?? {};
  const searchText = [...keywords, relatedWords, ...examples].join(' ');
  const exampleTermLists = [...examples, ...(MESSAGES_BY_TOPIC_ID[id] ?? [])].map(extractTerms);
  const searchTerms = new Set(
    [...extractTerms(searchText), ...exampleTermLists.flat()].filter(isSpecificTerm),
  );
  const candidateTerms = new Set([...keywords, relatedWords].flatMap(extractTerms).filter(isSpecificTerm));
  const steps = prepareSteps(definition, candidateTerms);
  const questionPassages = question ? [question.text, ...Object.values(question.responses)] : [];
  return {
    figures: [],
    actions: [],
    ...definition,
    keywords,
    keywordTerms: new Set(keywords.flatMap(extractTerms)),
    searchText,
    searchTerms,
    relatedWords,
    examples,
    exampleTermLists,
    rank,
    isGoodNews,
    hasUrgentCareNote: Boolean(careNote?.includes('urgent care')),
    steps,
    question: question && { ...question, expectedTerms: new Set(extractTerms(question.expectedWords ?? '')) },
    passages: [opening, careNote, ...steps.map(({ text }) => text), ...questionPassages].filter(Boolean),
  };
}
