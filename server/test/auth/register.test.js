import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { createUser } from '../support/callers.js';
import { createTestServer } from '../support/createTestServer.js';
import { countOutcomes, getOutcome, sendConcurrently } from '../support/responses.js';
import { readTable } from '../support/testDatabase.js';

describe('POST /auth/register', () => {
  it('signs in to the new account', async (testContext) => {
    const { api } = await createTestServer(testContext);

    const { body: session } = await api.register();

    const { body: account } = await api.getAccount(session);
    assert.deepEqual(session.user, { id: account.user.id, email: 'user@example.test', hasPassword: true });
  });

  it('treats addresses that differ in case and surrounding space as one', async (testContext) => {
    const { api } = await createTestServer(testContext);
    await createUser(api);

    const response = await api.register({ email: ' User@Example.TEST ' });

    assert.equal(getOutcome(response), '409 email_taken');
  });

  it('creates one account from simultaneous requests', async (testContext) => {
    const { api } = await createTestServer(testContext);

    const responses = await sendConcurrently(5, () => api.register());

    assert.deepEqual(countOutcomes(responses), { 201: 1, '409 email_taken': 4 });
  });

  it('refuses malformed addresses', async (testContext) => {
    const { api } = await createTestServer(testContext);
    const emails = [
      '',
      'user',
      'user@example',
      'a@example.test,b@example.test',
      'a@example.test\r\nBcc: b',
      'a\0@example.test',
    ];

    const responses = await Promise.all(emails.map((email) => api.register({ email })));

    assert.deepEqual(countOutcomes(responses), { '400 invalid_email': 6 });
  });

  for (const [description, password, expectedOutcome] of [
    ['7 characters', 'qmzvkrt', '400 invalid_request'],
    ['8 lower-case letters', 'qmzvkrtw', '201'],
    ['128 characters', 'qmzvkrtw'.padEnd(128, 'x'), '201'],
    ['129 characters', 'qmzvkrtw'.padEnd(129, 'x'), '400 invalid_request'],
    ['a common word', 'Password123', '400 password_too_common'],
    ['one repeated character', '00000000', '400 password_too_common'],
    ['a sequence', '87654321', '400 password_too_common'],
  ]) {
    it(`responds ${expectedOutcome} to a password of ${description}`, async (testContext) => {
      const { api } = await createTestServer(testContext);

      const response = await api.register({ password });

      assert.equal(getOutcome(response), expectedOutcome);
    });
  }

  it('stores the password as Argon2id with 19 MiB, 2 passes and 1 lane', async (testContext) => {
    const { api } = await createTestServer(testContext);

    await api.register();

    const [user] = await readTable('users');
    assert.match(user.password_hash, /^\$argon2id\$v=19\$m=19456,t=2,p=1\$/);
  });

  it('allows 10 attempts an hour from one IP address', async (testContext) => {
    const { api } = await createTestServer(testContext);

    const responses = await sendConcurrently(11, (index) => api.register({ email: `${index}@example.test` }));

    assert.deepEqual(countOutcomes(responses), { 201: 10, '429 rate_limited': 1 });
  });
});
