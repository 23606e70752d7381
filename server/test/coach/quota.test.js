import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { DAY_MS } from '../../src/durations.js';
import { createProUser, createUser, createVisitor } from '../support/callers.js';
import { createModelStub } from '../support/createModelStub.js';
import { createTestServer } from '../support/createTestServer.js';
import { countOutcomes, getOutcome, sendConcurrently } from '../support/responses.js';
import { readTable } from '../support/testDatabase.js';

const DOSE_QUESTION = { text: 'should I double my dose' };

function createFailingModel(testContext) {
  const languageModel = createModelStub();
  testContext.mock.method(languageModel, 'generateText', () => Promise.reject(new TypeError('Unexpected')), {
    times: 1,
  });
  return languageModel;
}

describe('coach quotas', () => {
  for (const [tier, createCaller, limit] of [
    ['visitor', createVisitor, 3],
    ['free', createUser, 10],
    ['pro', createProUser, 100],
  ]) {
    it(`answers ${limit} simultaneous messages on the ${tier} tier`, async (testContext) => {
      const { api } = await createTestServer(testContext);
      const caller = await createCaller(api);

      const responses = await sendConcurrently(limit + 2, () => api.askCoach(caller));

      assert.deepEqual(countOutcomes(responses), { 200: limit, [`429 ${tier}_limit_reached`]: 2 });
    });

    it(`answers "I missed a day" past the ${tier} limit`, async (testContext) => {
      const { api } = await createTestServer(testContext);
      const caller = await createCaller(api);
      await sendConcurrently(limit, () => api.askCoach(caller));

      const { body } = await api.askCoach(caller, { text: 'I missed a day' }).expect(200);

      assert.match(body.text, /missed dose, follow your clinician's instructions/);
      assert.equal(body.usage.count, limit);
    });

    it(`does not count a failed request on the ${tier} tier`, async (testContext) => {
      const { api } = await createTestServer(testContext, {
        languageModel: createFailingModel(testContext),
        environment: { RATE_LIMIT_VISITOR_MESSAGES_PER_IP: '1' },
      });
      const caller = await createCaller(api);
      await api.askCoach(caller).expect(500);

      const { body } = await api.askCoach(caller);

      assert.equal(body.usage.count, 1);
    });
  }

  it('counts a referral like any message', async (testContext) => {
    const { api } = await createTestServer(testContext);
    const visitor = await createVisitor(api);

    const { body } = await api.askCoach(visitor, DOSE_QUESTION);

    assert.deepEqual(body.usage, { count: 1, limit: 3, resetsAt: null });
  });

  it('returns a referral past the limit', async (testContext) => {
    const { api } = await createTestServer(testContext);
    const session = await createUser(api);
    await sendConcurrently(10, () => api.askCoach(session));

    const { body } = await api.askCoach(session, DOSE_QUESTION);

    assert.deepEqual([body.source, body.usage.count], ['safety', 10]);
  });

  it('refuses the weekly review past the limit, although it is scripted', async (testContext) => {
    const { api } = await createTestServer(testContext);
    const visitor = await createVisitor(api);
    await sendConcurrently(3, () => api.askCoach(visitor));

    const response = await api.askCoach(visitor, { text: 'Review my week' });

    assert.equal(getOutcome(response), '429 visitor_limit_reached');
  });

  it('raises the limit as soon as the user has Pro', async (testContext) => {
    const { api } = await createTestServer(testContext);
    const session = await createUser(api);
    await sendConcurrently(11, () => api.askCoach(session));
    await api.setEntitlement(session.user.id);

    const { body } = await api.askCoach(session);

    assert.deepEqual([body.usage.count, body.usage.limit], [11, 100]);
  });

  it('lowers the limit when Pro has expired', async (testContext) => {
    const { api } = await createTestServer(testContext);
    const session = await createUser(api);
    await api.setEntitlement(session.user.id, { expiresAt: '2030-01-15T12:00:00Z' });

    const { body } = await api.askCoach(session);

    assert.equal(body.usage.limit, 10);
  });

  for (const [description, endSession] of [
    ['signing out', (api, session) => api.logOut(session)],
    ['deleting the account', (api, session) => api.deleteAccount(session)],
  ]) {
    it(`refuses an unexpired access token after ${description}`, async (testContext) => {
      const { api } = await createTestServer(testContext);
      const session = await createUser(api);
      await endSession(api, session);

      const response = await api.askCoach(session);

      assert.equal(getOutcome(response), '401 unauthorized');
    });
  }

  it("never resets a visitor's count, even with a new token", async (testContext) => {
    const { api, clock } = await createTestServer(testContext);
    const installationId = '6f1f8a52-3c0d-4b7e-9a41-d2c5e8b70f13';
    const { body: firstToken } = await api.createVisitor(installationId);
    await sendConcurrently(3, () => api.askCoach(firstToken));
    clock.advanceBy(30 * DAY_MS);
    const { body: secondToken } = await api.createVisitor(installationId);

    const response = await api.askCoach(secondToken);

    assert.equal(getOutcome(response), '429 visitor_limit_reached');
  });

  it('answers 30 visitor messages a day from one IP address', async (testContext) => {
    const { api } = await createTestServer(testContext, {
      environment: { RATE_LIMIT_VISITORS_PER_IP: '11' },
    });
    const visitors = await sendConcurrently(11, () => createVisitor(api));

    const responses = await sendConcurrently(33, (index) => api.askCoach(visitors[index % 11]));

    assert.deepEqual(countOutcomes(responses), { 200: 30, '429 visitor_limit_reached': 3 });
  });

  it('does not charge a visitor for a message that the IP limit refused', async (testContext) => {
    const { api } = await createTestServer(testContext, {
      environment: { RATE_LIMIT_VISITOR_MESSAGES_PER_IP: '1' },
    });
    const visitor = await createVisitor(api);
    await api.askCoach(visitor);

    await api.askCoach(visitor).expect(429);

    const [row] = await readTable('visitors');
    assert.equal(row.message_count, 1);
  });
});
