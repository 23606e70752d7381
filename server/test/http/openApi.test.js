import assert from 'node:assert/strict';
import { createServer } from 'node:http';
import { describe, it } from 'node:test';

import express from 'express';

import { OPERATIONS } from '../../src/http/openApi.js';
import { createProUser } from '../support/callers.js';
import { createApiClient } from '../support/createApiClient.js';
import { createTestServer } from '../support/createTestServer.js';
import { listenOnLoopback } from '../support/listenOnLoopback.js';
import { getOutcome } from '../support/responses.js';
import { TEST_ENVIRONMENT } from '../support/testEnvironment.js';

describe('request validation', () => {
  for (const { operationId, method, path } of OPERATIONS.filter(({ requestBody }) => requestBody)) {
    it(`refuses an empty object as the body of ${operationId}`, async (testContext) => {
      const { api } = await createTestServer(testContext);
      const { accessToken, user } = await createProUser(api);
      const token = operationId === 'setEntitlement' ? TEST_ENVIRONMENT.BILLING_API_KEY : accessToken;

      const response = await api.http[method](path.replace(':userId', user.id))
        .auth(token, { type: 'bearer' })
        .send({});

      assert.equal(getOutcome(response), '400 invalid_request');
    });
  }
});

describe('response validation in the test client', () => {
  async function requestHealth(testContext, { status, body }) {
    const app = express().get('/health', (_request, response) => response.status(status).json(body));
    const host = await listenOnLoopback(testContext, createServer(app));
    return createApiClient(`http://${host}`).http.get('/health');
  }

  it('rejects an undocumented field', async (testContext) => {
    const result = requestHealth(testContext, { status: 200, body: { status: 'ok', version: 1 } });

    await assert.rejects(result, /must NOT have additional properties/);
  });

  it('rejects an undocumented status', async (testContext) => {
    const result = requestHealth(testContext, { status: 201, body: { status: 'ok' } });

    await assert.rejects(result, /no response for GET \/health 201/);
  });

  it('rejects an undocumented error code', async (testContext) => {
    const result = requestHealth(testContext, {
      status: 500,
      body: { error: { code: 'other', message: '' } },
    });

    await assert.rejects(result, /code must be equal to one of the allowed values/);
  });
});
