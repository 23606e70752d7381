import { MATCHING_BY_TOPIC_ID } from '../matching/index.js';
import { extractTerms } from '../retrieval/terms.js';

const MAX_STEPS_PER_DISTINCTIVE_TERM = 10;

function normalizeStep(step) {
  return typeof step === 'string' ? { text: step } : step;
}

function countStepsByTerm(definitions) {
  const stepCountByTerm = new Map();
  for (const { text } of definitions.flatMap(({ steps }) => steps.map(normalizeStep))) {
    for (const term of new Set(extractTerms(text))) {
      stepCountByTerm.set(term, (stepCountByTerm.get(term) ?? 0) + 1);
    }
  }
  return stepCountByTerm;
}

/** A step's distinctive terms are rare in the library, and absent from its topic's title and other steps. */
function prepareSteps({ title, steps }, stepCountByTerm) {
  const stepObjects = steps.map(normalizeStep);
  const termLists = stepObjects.map(({ text }) => extractTerms(text));
  return stepObjects.map((step, index) => {
    const otherTerms = [...termLists.toSpliced(index, 1).flat(), ...extractTerms(title)];
    const distinctiveTerms = termLists[index].filter(
      (term) => stepCountByTerm.get(term) <= MAX_STEPS_PER_DISTINCTIVE_TERM && !otherTerms.includes(term),
    );
    return { ...step, distinctiveTerms: new Set(distinctiveTerms) };
  });
}

function prepareTopic(definition, stepCountByTerm) {
  const { id, title, target, opening, figures = [], careNote, question, actions = [] } = definition;
  const { rank = 'normal', isGoodNews = false } = MATCHING_BY_TOPIC_ID[id] ?? {};
  const steps = prepareSteps(definition, stepCountByTerm);
  const questionPassages = question ? [question.text, ...Object.values(question.responses)] : [];
  return {
    id,
    title,
    target,
    opening,
    figures,
    careNote,
    actions,
    rank,
    isGoodNews,
    hasUrgentCareNote: Boolean(careNote?.includes('urgent care')),
    steps,
    question: question && { ...question, expectedTerms: new Set(extractTerms(question.expectedWords ?? '')) },
    passages: [opening, careNote, ...steps.map(({ text }) => text), ...questionPassages].filter(Boolean),
  };
}

/**
 * Applies defaults to `definitions` and precomputes the terms that messages are compared with.
 *
 * @param {import('./index.js').TopicDefinition[]} definitions
 */
export function prepareTopics(definitions) {
  const stepCountByTerm = countStepsByTerm(definitions);
  return definitions.map((definition) => prepareTopic(definition, stepCountByTerm));
}
