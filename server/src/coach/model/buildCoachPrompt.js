import { describeSummary } from './describeSummary.js';
import { COACH_INSTRUCTIONS } from './instructions.js';
import { classifyCoachMessage } from '../safety/index.js';

const MAX_REPLY_TOKENS = 400;
const MODEL_ROLES = { user: 'user', coach: 'assistant' };

/** A message that was referred to a clinician must not reach the model later as history. */
function omitReferredExchanges(history) {
  let isReferred = false;
  return history.filter(({ role, text }) => {
    if (role === 'user') isReferred = classifyCoachMessage(text) !== 'allow';
    return !isReferred;
  });
}

/** @returns {import('../../languageModel/chatCompletionsClient.js').Prompt} */
export function buildCoachPrompt({ text, history, summary }) {
  const turns = omitReferredExchanges(history).map((turn) => ({
    role: MODEL_ROLES[turn.role],
    content: turn.text,
  }));
  if (summary) turns.push({ role: 'user', content: `Summary: ${JSON.stringify(describeSummary(summary))}` });
  turns.push({ role: 'user', content: text });
  return { instructions: COACH_INSTRUCTIONS, turns, maxTokens: MAX_REPLY_TOKENS };
}
