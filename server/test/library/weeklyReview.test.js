import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { createSummary, getLastReply, runConversation } from './support.js';

const REVIEW_TEXTS = ['Review my week', 'I walked most days', 'sleeping', 'yes'];

describe('the weekly review for Pro', () => {
  const options = { summary: createSummary(), isPro: true };

  it('starts with the figures and asks what went well', () => {
    const reply = getLastReply(REVIEW_TEXTS.slice(0, 1), options);

    assert.match(reply.text, /6 of the last 7 days.+Protein has averaged 68 g.+What went well/s);
  });

  it('asks second what was hard', () => {
    const reply = getLastReply(REVIEW_TEXTS.slice(0, 2), options);

    assert.match(reply.text, /what was hard this week\?$/);
  });

  it('gives a step for the difficulty that the user names', () => {
    const reply = getLastReply(REVIEW_TEXTS.slice(0, 3), options);

    assert.match(reply.text, /Get up at about the same time each day/);
  });

  it('suggests the habit furthest below its target as the focus', () => {
    const summary = createSummary({ averages: { moveMin: 3 } });

    const reply = getLastReply(REVIEW_TEXTS.slice(0, 3), { summary, isPro: true });

    assert.match(reply.text, /I'd suggest a short walk after one meal each day/);
  });

  it('is scripted for four turns and no further', () => {
    const replies = runConversation([...REVIEW_TEXTS, 'I have heartburn'], options);

    assert.deepEqual(
      replies.map(({ isScripted }) => isScripted),
      [true, true, true, true, false],
    );
  });

  it('reaches its conclusion without a summary', () => {
    const reply = getLastReply(REVIEW_TEXTS, { isPro: true });

    assert.match(reply.text, /That's your review done/);
  });

  it('does not praise an answer of "nothing"', () => {
    const reply = getLastReply(['Review my week', 'nothing'], options);

    assert.match(reply.text, /^Thanks for being honest/);
  });

  it('ends when the user asks a question', () => {
    const reply = getLastReply(['Review my week', 'what helps heartburn?'], options);

    assert.equal(reply.topicId, 'heartburn');
  });
});

describe('the weekly review without Pro', () => {
  it('gives the figures and a focus in one reply', () => {
    const reply = getLastReply(['Review my week'], { summary: createSummary() });

    assert.match(reply.text, /Protein has averaged 68 g.+focus for next week could be some protein/s);
  });

  it('does not continue', () => {
    const reply = getLastReply(REVIEW_TEXTS.slice(0, 2), { summary: createSummary() });

    assert.equal(reply.topicId, 'success');
  });
});
