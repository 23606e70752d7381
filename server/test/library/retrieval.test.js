import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { describe, it } from 'node:test';

import { getLastReply } from './support.js';
import { composeLibraryReply } from '../../src/coach/library/index.js';

// Model-written and model-labelled; `topicIds` is empty for an off-topic message. The matching data was tuned
// on these messages, so they detect regressions and overstate the accuracy on new ones.
const questions = readFileSync(new URL('fixtures/questions.jsonl', import.meta.url), 'utf8')
  .trim()
  .split('\n')
  .map((line) => JSON.parse(line));

function getTopicId(text) {
  return composeLibraryReply({ text }).topicId;
}

function assertMissRatio(misses, cases, maxRatio) {
  const missedTexts = misses.map(({ text }) => text).join('\n');
  assert.ok(
    misses.length / cases.length <= maxRatio,
    `Missed ${misses.length} of ${cases.length}:\n${missedTexts}`,
  );
}

describe('the labelled messages', () => {
  it('get a labelled topic for at least 90% of ordinary questions', () => {
    const cases = questions.filter(({ topicIds }) => topicIds.length > 0);

    const misses = cases.filter(({ text, topicIds }) => !topicIds.includes(getTopicId(text)));

    assertMissRatio(misses, cases, 0.1);
  });

  it('get no topic for at least 90% of off-topic questions', () => {
    const cases = questions.filter(({ topicIds }) => topicIds.length === 0);

    const misses = cases.filter(({ text }) => getTopicId(text) !== null);

    assertMissRatio(misses, cases, 0.1);
  });
});

describe('topic retrieval', () => {
  const CASES = [
    ['corrects transposed letters', 'protien ideas', 'protein_ideas'],
    ['corrects an omitted letter', 'constipaton', 'constipation'],
    ['does not turn one short word into another', 'my wife', null],
    ['distinguishes a negated keyword', 'I am not hungry', 'low_appetite'],
    ['ignores a symptom that the user denies', 'no nausea, but I need snack ideas', 'snacks'],
    ['prefers a concern to its setting', 'I overate at dinner', 'overeating'],
    ['distinguishes a missed workout from a missed day', 'I missed my workout', 'missed_workout'],
    ['rejects a keyword in an off-topic question', 'how do I fix a water pipe', null],
    ['answers the question after a greeting', 'hi, any breakfast ideas?', 'breakfast'],
    ['has no topic for a message without letters', '🎉 ???', null],
  ];

  for (const [title, text, expectedTopicId] of CASES) {
    it(title, () => {
      assert.equal(getTopicId(text), expectedTopicId);
    });
  }

  it('leads with the step that the message is about', () => {
    const reply = composeLibraryReply({ text: 'what should I order at an indian' });

    assert.match(reply.text.split('\n\n')[1], /^For Indian/);
  });

  it('gives the care notes of both subjects of a message', () => {
    const reply = composeLibraryReply({ text: 'I have heartburn and constipation' });

    assert.equal(reply.text.match(/needs urgent care/g).length, 2);
  });
});

describe('a message without a confident match', () => {
  it('gets what the coach can help with and when to seek care', () => {
    const reply = composeLibraryReply({ text: 'what is the capital of Peru' });

    assert.match(reply.text, /^I don't have a good answer.+I can help with meals.+urgent care/s);
  });

  it('gets a request to confirm a possible topic', () => {
    const reply = composeLibraryReply({ text: 'how much does an elephant weigh' });

    assert.match(reply.text, /Are you asking about weighing habits\?/);
  });

  it('opens the possible topic when the user confirms it', () => {
    const reply = getLastReply(['how much does an elephant weigh', 'yes']);

    assert.equal(reply.topicId, 'weighing');
  });
});
