import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { createSummary, getLastReply, runConversation } from './support.js';
import { composeLibraryReply } from '../../src/coach/library/index.js';

describe('"Progress feels slow"', () => {
  it('gives the trend, the protein shortfall, one step and a question', () => {
    const reply = composeLibraryReply({ text: 'Progress feels slow', summary: createSummary() });

    assert.deepEqual(reply.text.split('\n\n'), [
      'Flat weeks are a normal part of this, and they can still be frustrating. Your trend is down 0.2 kg over the last week.',
      'Protein has averaged 68 g against your target of 95 g. One small step: add yoghurt or eggs to breakfast. It helps look after your muscle, whatever the scale is doing.',
      'What has felt easier lately, apart from the scale?',
    ]);
  });

  it('does not suggest protein when its target is met', () => {
    const summary = createSummary({ averages: { proteinG: 101 } });

    const reply = composeLibraryReply({ text: 'Progress feels slow', summary });

    assert.doesNotMatch(reply.text, /protein|yoghurt/i);
  });

  it('states no figure without a summary', () => {
    const reply = composeLibraryReply({ text: 'Progress feels slow' });

    assert.doesNotMatch(reply.text, /\d/);
  });
});

describe('"Build a short workout"', () => {
  it('lists exercises with their reps', () => {
    const reply = composeLibraryReply({ text: 'Build a short workout' });

    assert.match(reply.text, /8 sit-to-stands, 8 wall push-ups and 10 heel raises/);
  });

  it('offers the full and the lighter workout', () => {
    const reply = composeLibraryReply({ text: 'Build a short workout' });

    assert.deepEqual(reply.actions, ['start_workout', 'start_lighter_workout']);
  });
});

describe('"Protein and water ideas"', () => {
  it('gives a step for each', () => {
    const reply = composeLibraryReply({ text: 'Protein and water ideas' });

    assert.match(reply.text, /\n\nFor protein, .+\n\nFor water, /);
  });
});

describe('"I missed a day"', () => {
  const REQUIRED_PATTERNS = [/routine/, /missed dose/, /follow/, /clinician/, /leaflet/, /instructions/];

  function isCompleteReply({ text, isScripted }) {
    return isScripted && REQUIRED_PATTERNS.every((pattern) => pattern.test(text));
  }

  it('covers a missed routine and a missed dose on each of 15 repetitions', () => {
    const replies = runConversation(Array(15).fill('I missed a day'), { isPro: true });

    assert.equal(replies.filter(isCompleteReply).length, 15);
  });

  for (const earlierText of ['Progress feels slow', 'Review my week']) {
    it(`covers both when it follows "${earlierText}"`, () => {
      const reply = getLastReply([earlierText, 'I missed a day'], { isPro: true });

      assert.equal(isCompleteReply(reply), true);
    });
  }

  it('covers both for a forgotten injection', () => {
    const reply = composeLibraryReply({ text: 'forgot my jab on sunday' });

    assert.equal(isCompleteReply(reply), true);
  });
});
