import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { EMAIL } from '../support/createApiClient.js';
import { createTestServer } from '../support/createTestServer.js';
import { countOutcomes, getOutcome } from '../support/responses.js';
import { TEST_ENVIRONMENT } from '../support/testEnvironment.js';

const INVALID_REQUESTS = {
  'malformed JSON': [
    '400 invalid_request',
    (http) => http.post('/auth/login').type('json').send('{"email":'),
  ],
  'a JSON array': ['400 invalid_request', (http) => http.post('/auth/login').send([])],
  'an empty body': ['400 invalid_request', (http) => http.post('/auth/login').type('json')],
  'a missing field': ['400 invalid_request', (http) => http.post('/auth/login').send({ email: EMAIL })],
  'a field of the wrong type': [
    '400 invalid_request',
    (http) => http.post('/auth/email-link').send({ email: 1 }),
  ],
  'an unknown field': [
    '400 invalid_request',
    (http) => http.post('/auth/email-link').send({ email: EMAIL, pro: true }),
  ],
  'a malformed path parameter': [
    '400 invalid_request',
    (http) => http.put('/entitlements/%E0%A4%A').auth(TEST_ENVIRONMENT.BILLING_API_KEY, { type: 'bearer' }),
  ],
  'a NUL in a token': ['403 invalid_link', (http) => http.post('/auth/verify').send({ token: '\0' })],
  'a NUL in a password': [
    '403 invalid_credentials',
    (http) => http.post('/auth/login').send({ email: EMAIL, password: '\0' }),
  ],
  'an unknown path': ['404 not_found', (http) => http.get('/unknown')],
  'an unknown file of the sign-in page': ['404 not_found', (http) => http.get('/sign-in/unknown.js')],
  'an unknown method': ['405 method_not_allowed', (http) => http.get('/auth/login')],
  'an oversized body': [
    '413 payload_too_large',
    (http) => http.post('/auth/login').send({ email: 'x'.repeat(210_000) }),
  ],
  'a form body': ['415 unsupported_media_type', (http) => http.post('/auth/login').field('email', EMAIL)],
  'no content type': ['415 unsupported_media_type', (http) => http.post('/auth/login')],
};

describe('error responses', () => {
  for (const [description, [expectedOutcome, sendRequest]] of Object.entries(INVALID_REQUESTS)) {
    it(`responds ${expectedOutcome} to ${description}`, async (testContext) => {
      const { api } = await createTestServer(testContext);

      const response = await sendRequest(api.http);

      assert.equal(getOutcome(response), expectedOutcome);
    });
  }

  it('validates the body under every spelling of a path that Express accepts', async (testContext) => {
    const { api } = await createTestServer(testContext);

    const responses = [
      await api.http.post('/AUTH/Login').send({}),
      await api.http.post('/auth/login/').send({}),
    ];

    assert.deepEqual(countOutcomes(responses), { '400 invalid_request': 2 });
  });

  it('hides the details of an unexpected error', async (testContext) => {
    const { api, pool } = await createTestServer(testContext);
    testContext.mock.method(pool, 'query', () => Promise.reject(new Error('private detail')));

    const response = await api.http.get('/health');

    assert.deepEqual(
      [response.status, response.body.error],
      [500, { code: 'internal_error', message: 'Internal error' }],
    );
  });
});
