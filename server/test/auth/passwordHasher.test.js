import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { setImmediate as waitForNextTurn } from 'node:timers/promises';

import { createHashQueue, createPasswordHasher } from '../../src/auth/passwordHasher.js';

describe('createHashQueue', () => {
  it('runs at most 2 tasks at once', async (testContext) => {
    const enqueueTask = createHashQueue();
    const pendingTask = testContext.mock.fn(() => new Promise(() => {}));

    for (let index = 0; index < 10; index += 1) enqueueTask(pendingTask);
    await waitForNextTurn();

    assert.equal(pendingTask.mock.callCount(), 2);
  });

  it('rejects with 503 when 64 tasks are waiting', async () => {
    const enqueueTask = createHashQueue();
    for (let index = 0; index < 66; index += 1) enqueueTask(waitForNextTurn);

    await assert.rejects(enqueueTask(waitForNextTurn), { status: 503, code: 'service_unavailable' });
  });
});

describe('createPasswordHasher', () => {
  it('queues a hash even when there is no account to verify against', async () => {
    const { hashPassword, verifyPassword } = createPasswordHasher();
    const hashes = Array.from({ length: 66 }, () => hashPassword('fills the queue'));

    const verification = verifyPassword({ password: 'any', passwordHash: undefined });

    await assert.rejects(verification, { message: 'Password hash queue is full' });
    await Promise.all(hashes);
  });
});
