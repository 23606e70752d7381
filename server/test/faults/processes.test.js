import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { createProUser, createUser, createVisitor } from '../support/callers.js';
import { WORKOUT, WORKOUT_REQUEST } from '../support/requestBodies.js';
import { countOutcomes, getOutcome, sendConcurrently } from '../support/responses.js';
import { spawnServer } from '../support/spawnServer.js';
import { createCompletion, startFakeModel } from '../support/startFakeModel.js';
import { TEST_DATABASE_URL } from '../support/testDatabase.js';
import { TEST_ENVIRONMENT } from '../support/testEnvironment.js';

const ENVIRONMENT = { ...TEST_ENVIRONMENT, DATABASE_URL: TEST_DATABASE_URL };
const COMPLETION = createCompletion({ content: 'A short walk is a good place to start.' });

/** The model never answers its first request, and answers later ones with `completion`. */
async function spawnWithStalledModel(testContext, completion) {
  const model = await startFakeModel(testContext, (response, requestIndex) => {
    if (requestIndex > 0) response.json(completion);
  });
  const environment = { ...ENVIRONMENT, ...model.environment, LANGUAGE_MODEL_TIMEOUT_MS: '2000' };
  return spawnServer(testContext, { environment }).waitForApi();
}

describe('the production entry point', () => {
  it('exits with one line that names a missing variable', async (testContext) => {
    const server = spawnServer(testContext, { environment: { ...ENVIRONMENT, AUTH_SECRET: undefined } });

    const result = await server.waitForExit();

    assert.deepEqual(result, {
      exitCode: 1,
      stderr: 'Missing or invalid environment variables: AUTH_SECRET\n',
    });
  });

  it('lets exactly 10 of 200 simultaneous messages through two processes on one database', async (testContext) => {
    const startInstance = () => spawnServer(testContext, { environment: ENVIRONMENT }).waitForApi();
    const instances = await Promise.all([startInstance(), startInstance()]);
    const session = await createUser(instances[0]);

    const responses = await sendConcurrently(200, (index) => instances[index % 2].askCoach(session));

    assert.deepEqual(countOutcomes(responses), { 200: 10, '429 free_limit_reached': 190 });
  });

  it('answers from the library while the model stalls, and from the model afterwards', async (testContext) => {
    const api = await spawnWithStalledModel(testContext, COMPLETION);
    const visitor = await createVisitor(api);

    const responses = [await api.askCoach(visitor), await api.askCoach(visitor)];

    assert.deepEqual(
      responses.map(({ body }) => body.source),
      ['library', 'model'],
    );
  });

  it('responds 503 to a workout request while the model stalls, and 200 afterwards', async (testContext) => {
    const api = await spawnWithStalledModel(
      testContext,
      createCompletion({ content: JSON.stringify(WORKOUT) }),
    );
    const session = await createProUser(api, { email: 'pro@example.test' });

    const responses = [
      await api.generateWorkout(session, WORKOUT_REQUEST),
      await api.generateWorkout(session, WORKOUT_REQUEST),
    ];

    assert.deepEqual(responses.map(getOutcome), ['503 model_unavailable', '200']);
  });

  it('finishes a request in flight after SIGTERM, then exits with 0', async (testContext) => {
    const model = await startFakeModel(testContext, async (response) => {
      server.sendSignal('SIGTERM');
      await server.waitForOutput(/Server stopping/);
      response.json(COMPLETION);
    });
    const server = spawnServer(testContext, { environment: { ...ENVIRONMENT, ...model.environment } });
    const api = await server.waitForApi();

    const { body } = await api.askCoach(await createVisitor(api));

    assert.equal(body.source, 'model');
    assert.deepEqual(await server.waitForExit(), { exitCode: 0, stderr: '' });
  });
});
