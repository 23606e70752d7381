import { randomUUID } from 'node:crypto';

import supertest from 'supertest';

import { assertDocumentedResponse } from './assertDocumentedResponse.js';
import { TEST_ENVIRONMENT } from './testEnvironment.js';

export const EMAIL = 'user@example.test';
export const PASSWORD = 'seven-quiet-herons';

/**
 * One function per route, with valid defaults. `caller` is any object with an `accessToken`.
 * Every request rejects when its response differs from openapi.yaml.
 */
export function createApiClient(serverUrl) {
  const http = supertest.agent(serverUrl).use((request) => request.expect(assertDocumentedResponse));

  function sendAs(caller, method, path, body) {
    return http[method](path).auth(caller.accessToken, { type: 'bearer' }).send(body);
  }

  return {
    http,
    createVisitor: (installationId = randomUUID()) => http.post('/auth/visitor').send({ installationId }),
    register: (body) => http.post('/auth/register').send({ email: EMAIL, password: PASSWORD, ...body }),
    logIn: (body) => http.post('/auth/login').send({ email: EMAIL, password: PASSWORD, ...body }),
    sendEmailLink: (email = EMAIL) => http.post('/auth/email-link').send({ email }),
    verifyToken: (token) => http.post('/auth/verify').send({ token }),
    verifyCode: (code, email = EMAIL) => http.post('/auth/verify').send({ email, code }),
    refreshTokens: ({ refreshToken }) => http.post('/auth/refresh').send({ refreshToken }),
    logOut: ({ refreshToken }) => http.post('/auth/logout').send({ refreshToken }),
    getAccount: (caller) => sendAs(caller, 'get', '/account'),
    deleteAccount: (caller) => sendAs(caller, 'delete', '/account'),
    setPassword: (caller, body) => sendAs(caller, 'put', '/account/password', body),
    setEntitlement: (userId, body, caller = { accessToken: TEST_ENVIRONMENT.BILLING_API_KEY }) =>
      sendAs(caller, 'put', `/entitlements/${userId}`, {
        expiresAt: '2100-01-01T00:00:00.000Z',
        source: 'test',
        ...body,
      }),
    askCoach: (caller, body) =>
      sendAs(caller, 'post', '/coach', { text: 'Progress feels slow', timeZone: 'Europe/London', ...body }),
    generateWorkout: (caller, body) => sendAs(caller, 'post', '/workouts/generate', body),
  };
}
