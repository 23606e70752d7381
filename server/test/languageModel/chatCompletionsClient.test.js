import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { createChatCompletionsClient } from '../../src/languageModel/chatCompletionsClient.js';
import { createCompletion, startFakeModel } from '../support/startFakeModel.js';

const PROMPT = { instructions: 'Be brief.', turns: [{ role: 'user', content: 'Hello' }], maxTokens: 50 };

function sendGreeting(response) {
  response.json(createCompletion({ content: 'Hi' }));
}

async function createClient(testContext, { handleResponse = sendGreeting, path = '', ...options } = {}) {
  const { url, requests } = await startFakeModel(testContext, handleResponse);
  const client = createChatCompletionsClient({
    url: url + path,
    name: 'small',
    timeoutMs: 12_000,
    ...options,
  });
  return { client, requests };
}

describe('the Chat Completions request', () => {
  it('names the model, bounds the reply, and turns off streaming and reasoning', async (testContext) => {
    const { client, requests } = await createClient(testContext);

    await client.generateText(PROMPT);

    assert.deepEqual(requests[0].body, {
      model: 'small',
      messages: [
        { role: 'system', content: 'Be brief.' },
        { role: 'user', content: 'Hello' },
      ],
      max_tokens: 50,
      stream: false,
      reasoning_effort: 'none',
    });
  });

  for (const path of ['/', '/v1', '/v1/']) {
    it(`accepts a url that ends in ${path}`, async (testContext) => {
      const { client } = await createClient(testContext, { path });

      assert.equal(await client.generateText(PROMPT), 'Hi');
    });
  }

  for (const [apiKey, expectedHeader] of [
    ['key', 'Bearer key'],
    [undefined, undefined],
  ]) {
    it(`sets Authorization to ${expectedHeader} when apiKey is ${apiKey}`, async (testContext) => {
      const { client, requests } = await createClient(testContext, { apiKey });

      await client.generateText(PROMPT);

      assert.equal(requests[0].headers.authorization, expectedHeader);
    });
  }

  it('alternates roles from the first user turn by merging neighbours', async (testContext) => {
    const { client, requests } = await createClient(testContext);
    const turns = [
      { role: 'assistant', content: 'Dropped' },
      { role: 'user', content: 'One' },
      { role: 'assistant', content: ' ' },
      { role: 'user', content: 'Two' },
      { role: 'assistant', content: 'Three' },
      { role: 'user', content: 'Four' },
    ];

    await client.generateText({ ...PROMPT, turns });

    assert.deepEqual(requests[0].body.messages.slice(1), [
      { role: 'user', content: 'One\n\nTwo' },
      { role: 'assistant', content: 'Three' },
      { role: 'user', content: 'Four' },
    ]);
  });

  it('requests structured output with response_format', async (testContext) => {
    const { client, requests } = await createClient(testContext);

    await client.generateText({ ...PROMPT, jsonSchema: { name: 'plan', schema: { type: 'object' } } });

    assert.deepEqual(requests[0].body.response_format, {
      type: 'json_schema',
      json_schema: { name: 'plan', schema: { type: 'object' } },
    });
  });
});

const COMPLETE_REPLIES = {
  'a null finish_reason': createCompletion({ content: 'Hi' }, null),
  'an empty finish_reason': createCompletion({ content: 'Hi' }, ''),
  reasoning_content: createCompletion({ content: 'Hi', reasoning_content: 'Hidden' }),
  reasoning: createCompletion({ content: 'Hi', reasoning: 'Hidden' }),
  'a think block': createCompletion({ content: '<think>Hidden\n</think>\n\nHi' }),
  'a think block without its opening tag': createCompletion({ content: 'Hidden</think>Hi' }),
  'an unclosed think block': createCompletion({ content: 'Hi <think>Hidden' }),
};

const UNUSABLE_REPLIES = {
  'empty content': ['empty_reply', createCompletion({ content: '' })],
  'null content': ['empty_reply', createCompletion({ content: null, reasoning: 'Hidden' })],
  'only an unclosed think block': ['empty_reply', createCompletion({ content: '<think>Hidden' })],
  'no choices': ['empty_reply', { choices: [] }],
  'finish_reason length': ['incomplete_reply', createCompletion({ content: 'Hi' }, 'length')],
  'finish_reason tool_calls': ['incomplete_reply', createCompletion({ content: null }, 'tool_calls')],
  'finish_reason abort': ['incomplete_reply', createCompletion({ content: 'Hi' }, 'abort')],
  'finish_reason repetition': ['incomplete_reply', createCompletion({ content: 'Hi Hi' }, 'repetition')],
};

describe('the Chat Completions response', () => {
  for (const [description, completion] of Object.entries(COMPLETE_REPLIES)) {
    it(`returns only the visible text of a reply with ${description}`, async (testContext) => {
      const { client } = await createClient(testContext, {
        handleResponse: (response) => response.json(completion),
      });

      assert.equal(await client.generateText(PROMPT), 'Hi');
    });
  }

  for (const [description, [code, completion]] of Object.entries(UNUSABLE_REPLIES)) {
    it(`rejects a reply with ${description}`, async (testContext) => {
      const { client } = await createClient(testContext, {
        handleResponse: (response) => response.json(completion),
      });

      await assert.rejects(client.generateText(PROMPT), { code });
    });
  }

  for (const [status, code] of [
    [401, 'invalid_api_key'],
    [429, null],
    [503, 503],
  ]) {
    it(`reports status ${status} without the upstream message`, async (testContext) => {
      const error = { message: 'Quotes the prompt', type: 'error', code };
      const { client } = await createClient(testContext, {
        handleResponse: (response) => response.status(status).json({ error }),
      });

      await assert.rejects(client.generateText(PROMPT), {
        message: `Language model failed: status_${status}`,
      });
    });
  }

  for (const [description, handleResponse] of [
    ['a body that is not JSON', (response) => response.send('<html>')],
    ['a closed connection', (response) => response.destroy()],
    [
      'a redirect',
      (response, index) =>
        index === 0 ? response.redirect(307, '/v1/chat/completions') : sendGreeting(response),
    ],
  ]) {
    it(`rejects ${description}`, async (testContext) => {
      const { client } = await createClient(testContext, { handleResponse });

      await assert.rejects(client.generateText(PROMPT), { code: 'request_failed' });
    });
  }

  for (const [description, handleResponse] of [
    ['stalled headers', () => {}],
    ['a stalled body', (response) => response.write('{"choices":')],
  ]) {
    it(`times out on ${description}`, async (testContext) => {
      const { client } = await createClient(testContext, { handleResponse, timeoutMs: 200 });

      await assert.rejects(client.generateText(PROMPT), { code: 'timeout' });
    });
  }
});
