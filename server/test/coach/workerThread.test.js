import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { runWorkerTask } from '../../src/coach/workerThread.js';

const findRejectionCode = (text) => runWorkerTask('findRejectionCode', { text });

describe('runWorkerTask', () => {
  it('gives each of 100 concurrent tasks its own result', async () => {
    const texts = Array(50).fill(['Take 5 mg.', 'Try a short walk.']).flat();

    const rejectionCodes = await Promise.all(texts.map(findRejectionCode));

    assert.deepEqual(rejectionCodes, Array(50).fill(['unsafe_reply', null]).flat());
  });

  it('finishes 100 concurrent tasks in the order in which they started', async () => {
    const startIndexes = [...Array(100).keys()];
    const finishIndexes = [];

    await Promise.all(
      startIndexes.map((index) => findRejectionCode('Hello').then(() => finishIndexes.push(index))),
    );

    assert.deepEqual(finishIndexes, startIndexes);
  });

  it('rejects only the task that throws', async () => {
    const results = await Promise.allSettled([null, 'Take 5 mg.'].map(findRejectionCode));

    assert.deepEqual(
      results.map(({ status }) => status),
      ['rejected', 'fulfilled'],
    );
  });
});
