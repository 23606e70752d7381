import { MATCHING_BY_TOPIC_ID } from '../matching/index.js';
import { extractTerms } from '../retrieval/terms.js';

/** Questions use these words whichever step they are about. */
const COMMON_TERMS = extractTerms(`eat food meal routine workout clinician medication not day week month time
  today feel up down out off back before after too good bad hard easy first start long few small see ask manage
  stop check look want much many next think take`);

/** A step's distinctive terms are those that occur in no other step, nor in the topic's title. */
function prepareSteps({ title, steps }) {
  const stepObjects = steps.map((step) => (typeof step === 'string' ? { text: step } : step));
  const termLists = stepObjects.map(({ text }) => extractTerms(text));
  return stepObjects.map((step, index) => {
    const otherTerms = [...termLists.toSpliced(index, 1).flat(), ...extractTerms(title), ...COMMON_TERMS];
    const distinctiveTerms = new Set(termLists[index].filter((term) => !otherTerms.includes(term)));
    return { ...step, distinctiveTerms };
  });
}

/**
 * Applies defaults to `definition` and precomputes the terms that messages are compared with.
 *
 * @param {import('./index.js').TopicDefinition} definition
 */
export function prepareTopic(definition) {
  const { id, opening, careNote, question } = definition;
  const { rank = 'normal', isGoodNews = false } = MATCHING_BY_TOPIC_ID[id] ?? {};
  const steps = prepareSteps(definition);
  const questionPassages = question ? [question.text, ...Object.values(question.responses)] : [];
  return {
    figures: [],
    actions: [],
    ...definition,
    rank,
    isGoodNews,
    hasUrgentCareNote: Boolean(careNote?.includes('urgent care')),
    steps,
    question: question && { ...question, expectedTerms: new Set(extractTerms(question.expectedWords ?? '')) },
    passages: [opening, careNote, ...steps.map(({ text }) => text), ...questionPassages].filter(Boolean),
  };
}
