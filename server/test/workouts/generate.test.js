import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { createProUser, createUser, createVisitor } from '../support/callers.js';
import { createModelStub } from '../support/createModelStub.js';
import { createTestServer } from '../support/createTestServer.js';
import { WORKOUT, WORKOUT_REQUEST } from '../support/requestBodies.js';
import { countOutcomes, getOutcome, sendConcurrently } from '../support/responses.js';

describe('POST /workouts/generate', () => {
  it("returns the model's workout with each exercise's own measure", async (testContext) => {
    const { api } = await createTestServer(testContext, {
      languageModel: createModelStub(JSON.stringify(WORKOUT)),
    });

    const { body } = await api.generateWorkout(await createProUser(api), WORKOUT_REQUEST);

    assert.deepEqual(body, {
      title: 'Steady start',
      exercises: [
        { exerciseId: 'march', sets: 1, seconds: 60, restSec: 15 },
        { exerciseId: 'sit_to_stand', sets: 2, reps: 8, restSec: 45 },
      ],
    });
  });

  it("restricts the model's output to the candidates' ids", async (testContext) => {
    const languageModel = createModelStub(JSON.stringify(WORKOUT));
    const { api } = await createTestServer(testContext, { languageModel });

    await api.generateWorkout(await createProUser(api), WORKOUT_REQUEST);

    const { exercises } = languageModel.prompts[0].jsonSchema.schema.properties;
    assert.deepEqual(exercises.items.properties.exerciseId.enum, ['march', 'sit_to_stand']);
  });

  it('refuses visitors and free users', async (testContext) => {
    const { api } = await createTestServer(testContext);
    const callers = [await createVisitor(api), await createUser(api)];

    const responses = await Promise.all(
      callers.map((caller) => api.generateWorkout(caller, WORKOUT_REQUEST)),
    );

    assert.deepEqual(countOutcomes(responses), { '403 pro_required': 2 });
  });

  for (const [description, languageModel] of [
    ['without a model', null],
    ['when the reply is invalid', createModelStub('{"title":')],
  ]) {
    it(`responds 503 ${description}`, async (testContext) => {
      const { api } = await createTestServer(testContext, { languageModel });

      const response = await api.generateWorkout(await createProUser(api), WORKOUT_REQUEST);

      assert.equal(getOutcome(response), '503 model_unavailable');
    });
  }

  it('allows 30 workouts an hour', async (testContext) => {
    const { api } = await createTestServer(testContext, {
      languageModel: createModelStub(JSON.stringify(WORKOUT)),
    });
    const session = await createProUser(api);

    const responses = await sendConcurrently(31, () => api.generateWorkout(session, WORKOUT_REQUEST));

    assert.deepEqual(countOutcomes(responses), { 200: 30, '429 rate_limited': 1 });
  });
});
