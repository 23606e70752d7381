import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { createTestServer } from '../support/createTestServer.js';

const ENVIRONMENT = { CORS_ORIGINS: 'https://app.example.test' };

function sendPreflight(api, origin) {
  return api.http.options('/account').set('Origin', origin).set('Access-Control-Request-Method', 'DELETE');
}

describe('response headers', () => {
  it('forbids caching tokens', async (testContext) => {
    const { api } = await createTestServer(testContext);

    const response = await api.createVisitor();

    assert.equal(response.get('Cache-Control'), 'no-store');
  });

  it('answers the preflight of a configured origin without a token', async (testContext) => {
    const { api } = await createTestServer(testContext, { environment: ENVIRONMENT });

    const response = await sendPreflight(api, 'https://app.example.test');

    assert.deepEqual(
      [response.status, response.get('Access-Control-Allow-Origin')],
      [204, 'https://app.example.test'],
    );
  });

  it('allows no other origin', async (testContext) => {
    const { api } = await createTestServer(testContext, { environment: ENVIRONMENT });

    const response = await sendPreflight(api, 'https://other.example.test');

    assert.equal(response.get('Access-Control-Allow-Origin'), undefined);
  });
});
