import { extractTerms } from '../retrieval/terms.js';

const BROAD_TOPIC_BOOST = 0.6;

/** A term is distinctive when exactly one step has it and the topic's title does not. */
function prepareSteps({ steps, title }) {
  const stepObjects = steps.map((step) => (typeof step === 'string' ? { text: step } : step));
  const stepTermSets = stepObjects.map(({ text }) => new Set(extractTerms(text)));
  const termSets = [...stepTermSets, new Set(extractTerms(title))];
  const isDistinctive = (term) => termSets.filter((termSet) => termSet.has(term)).length === 1;
  return stepObjects.map((step, index) => ({
    ...step,
    distinctiveTerms: [...stepTermSets[index]].filter(isDistinctive),
  }));
}

/**
 * Applies defaults to `definition` and precomputes the terms that requests are compared with.
 *
 * @param {import('./index.js').TopicDefinition} definition
 */
export function prepareTopic(definition) {
  const { opening, careNote, question, isBroad } = definition;
  const steps = prepareSteps(definition);
  const questionPassages = question ? [question.text, ...Object.values(question.responses)] : [];
  return {
    keywords: '',
    relatedWords: '',
    figures: [],
    actions: [],
    ...definition,
    steps,
    question: question && { ...question, expectedTerms: new Set(extractTerms(question.expectedWords ?? '')) },
    passages: [opening, careNote, ...steps.map(({ text }) => text), ...questionPassages].filter(Boolean),
    searchBoost: isBroad ? BROAD_TOPIC_BOOST : 1,
  };
}
