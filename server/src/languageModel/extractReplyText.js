import { LanguageModelError } from './LanguageModelError.js';

/** Either tag can be missing: a chat template may supply the first, and output may end before the second. */
function removeReasoning(content) {
  return content.split('</think>').at(-1).split('<think>')[0];
}

/** Returns the user-visible text of a Chat Completions response body. */
export function extractReplyText(completion) {
  const choice = completion?.choices?.[0];
  // Some servers leave `finish_reason` empty or null on a complete reply.
  if (choice?.finish_reason && choice.finish_reason !== 'stop') {
    throw new LanguageModelError('incomplete_reply');
  }

  const content = choice?.message?.content;
  const text = typeof content === 'string' ? removeReasoning(content).trim() : '';
  if (text === '') throw new LanguageModelError('empty_reply');
  return text;
}
