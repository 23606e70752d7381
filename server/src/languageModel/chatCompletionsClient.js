import { buildMessages } from './buildMessages.js';
import { extractReplyText } from './extractReplyText.js';
import { LanguageModelError } from './LanguageModelError.js';

/**
 * @typedef {object} Prompt
 * @property {string} instructions
 * @property {{ role: 'user' | 'assistant', content: string }[]} turns Oldest first, ending with a user turn.
 * @property {number} maxTokens
 * @property {{ name: string, schema: object }} [jsonSchema] Requests JSON, which the caller must validate.
 */

/**
 * @typedef {object} LanguageModel
 * @property {(prompt: Prompt) => Promise<string>} generateText Rejects with a `LanguageModelError`.
 */

/**
 * `url` is the server's base address, with or without `/v1`.
 * @returns {LanguageModel}
 */
export function createChatCompletionsClient({ url, name, apiKey, timeoutMs }) {
  const endpointUrl = url.replace(/(\/v1)?\/?$/, '/v1/chat/completions');
  const headers = {
    'Content-Type': 'application/json',
    ...(apiKey && { Authorization: `Bearer ${apiKey}` }),
  };

  async function requestCompletion(body) {
    try {
      // The signal covers reading the body as well as waiting for the headers.
      const signal = AbortSignal.timeout(timeoutMs);
      // A redirect would send the conversation to an address that the operator did not configure.
      const response = await fetch(endpointUrl, { method: 'POST', headers, body, signal, redirect: 'error' });
      if (response.ok) return await response.json();

      await response.body?.cancel();
      throw new LanguageModelError(`status_${response.status}`);
    } catch (cause) {
      if (cause instanceof LanguageModelError) throw cause;
      throw new LanguageModelError(cause.name === 'TimeoutError' ? 'timeout' : 'request_failed', { cause });
    }
  }

  async function generateText({ instructions, turns, maxTokens, jsonSchema }) {
    const body = JSON.stringify({
      model: name,
      messages: buildMessages({ instructions, turns }),
      max_tokens: maxTokens,
      stream: false,
      reasoning_effort: 'none',
      response_format: jsonSchema && { type: 'json_schema', json_schema: jsonSchema },
    });
    return extractReplyText(await requestCompletion(body));
  }

  return { generateText };
}
