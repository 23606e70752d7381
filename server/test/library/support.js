import { composeLibraryReply } from '../../src/coach/library/index.js';
import { EXAMPLES_BY_TOPIC_ID } from '../../src/coach/library/retrieval/examples.js';
import { TOPICS } from '../../src/coach/library/topics/index.js';

const FREE_HISTORY_LENGTH = 6;
const PRO_HISTORY_LENGTH = 20;

export const SEARCHABLE_TOPICS = TOPICS.filter(({ id }) => EXAMPLES_BY_TOPIC_ID.has(id));

export function getFirstExample(topic) {
  return EXAMPLES_BY_TOPIC_ID.get(topic.id)[0].text;
}

export function createSummary({ targets, averages, ...overrides } = {}) {
  return {
    periodDays: 7,
    loggedDayCount: 6,
    goal: 'weight_loss',
    units: { weight: 'kg', water: 'ml' },
    targets: { kcal: 1400, proteinG: 95, waterMl: 2250, moveMin: 15, ...targets },
    averages: { kcal: 1310, proteinG: 68, waterMl: 1900, moveMin: 16, mood: 3.4, energy: 2.8, ...averages },
    weightChangeKg: -0.2,
    strengthSessionCount: 2,
    symptoms: ['nausea', 'stomach_pain'],
    ...overrides,
  };
}

/** Sends `texts` in order, truncating the history as the route does, and returns the replies. */
export function runConversation(texts, { summary, isPro = false } = {}) {
  const history = [];
  const historyLength = isPro ? PRO_HISTORY_LENGTH : FREE_HISTORY_LENGTH;
  return texts.map((text) => {
    const reply = composeLibraryReply({ text, history: history.slice(-historyLength), summary, isPro });
    history.push({ role: 'user', text }, { role: 'coach', text: reply.text });
    return reply;
  });
}

export function getLastReply(texts, options) {
  return runConversation(texts, options).at(-1);
}

/** Returns the replies to the first example of `topic` and to follow-ups until its steps run out. */
export function exhaustTopic(topic, options) {
  return runConversation(
    [getFirstExample(topic), 'tell me more', 'tell me more', 'tell me more', 'tell me more'],
    options,
  );
}

export function listParagraphs(replies) {
  return replies.flatMap(({ text }) => text.split('\n\n'));
}

export function listDuplicates(values) {
  return values.filter((value, index) => values.indexOf(value) !== index);
}
