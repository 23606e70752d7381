import assert from 'node:assert/strict';

import { createViolationFinder, OPERATIONS } from '../../src/http/openApi.js';

const findErrorViolation = createViolationFinder({ $ref: '#/components/schemas/ErrorResponse' }, 'response');

// supertest parses an empty body as {}.
const EMPTY_BODY_SCHEMA = { const: {} };

const SUCCESS_RESPONSES = OPERATIONS.flatMap(({ method, path, responses }) =>
  Object.entries(responses)
    .filter(([status]) => status !== 'default')
    .map(([status, { content }]) => ({
      pattern: new RegExp(`^${method} ${path.replace(/:\w+/g, '[^/]+')} ${status}$`, 'i'),
      findViolation: createViolationFinder(
        content?.['application/json'].schema ?? EMPTY_BODY_SCHEMA,
        'response',
      ),
    })),
);

/** Throws unless openapi.yaml describes the status and the body of a supertest response. */
export function assertDocumentedResponse({ request, status, body }) {
  if (status >= 400) {
    assert.equal(findErrorViolation(body), null);
    return;
  }
  const { pathname } = new URL(request.url);
  const isApiRequest = request.method !== 'OPTIONS' && !pathname.startsWith('/sign-in/');
  if (!isApiRequest) return;

  const description = `${request.method} ${pathname} ${status}`;
  const documentedResponse = SUCCESS_RESPONSES.find(({ pattern }) => pattern.test(description));
  assert.ok(documentedResponse, `openapi.yaml has no response for ${description}`);
  assert.equal(documentedResponse.findViolation(body), null);
}
