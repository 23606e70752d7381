import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { describe, it } from 'node:test';

import { createSummary, getLastReply } from './support.js';
import { composeLibraryReply } from '../../src/coach/library/index.js';

// Model-written and model-labelled; `topicIds` is empty for an off-topic message. These are not indexed, but
// keyword rules were tuned on them, so they detect regressions and overstate the accuracy on new messages.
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
    ['does not correct a real word into a keyword', 'how do I do burpees', 'exercise_form'],
    ['distinguishes a negated keyword', 'I am not hungry', 'low_appetite'],
    ['ignores a symptom that the user denies', 'no nausea, but I need snack ideas', 'snacks'],
    ['prefers a concern to its setting', 'I overate at dinner', 'overeating'],
    ['distinguishes a missed workout from a missed day', 'I missed my workout', 'missed_workout'],
    ['rejects a keyword in an off-topic question', 'how do I fix a water pipe', null],
    ['answers the question after a greeting', 'hi, any breakfast ideas?', 'breakfast'],
    ['corrects a misspelling that is a real word', 'how do i loose my belly', 'belly_fat'],
    ['keeps "loose" where it is meant', 'I have loose stools', 'diarrhoea'],
    ['prefers the question to its background', 'I swim and cycle a lot. What is good for lunch?', 'lunch'],
    ['prefers a coming occasion to a worry about it', 'Our cruise is soon and I dread the scale', 'travel'],
    ['recognizes informal thanks', 'cheers, big help', 'thanks'],
    ['congratulates on a reported achievement', 'cycled to the coast today', 'success'],
    ['does not congratulate on a negated achievement', "I couldn't finish my workout", 'partial_workout'],
    ['answers a question that follows good news', 'Lost 3 kg, so proud! Any snack ideas?', 'snacks'],
    ['does not congratulate on a disappointing result', 'lost 1 lb, so disappointed', 'slow_progress'],
    ['is glad about a symptom that has ended', 'my heartburn has gone at last', 'feeling_better'],
    ['responds to a bereavement before its effect', 'My aunt died and I have lived on toast', 'hard_news'],
    ['compares two foods', 'couscous or quinoa?', 'comparing_foods'],
    ['prefers a pen to the trip it goes on', 'keeping my pen cool on a cruise', 'storing_medication'],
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

  it('suggests the habit furthest below its target as a focus', () => {
    const reply = composeLibraryReply({ text: 'what should I focus on', summary: createSummary() });

    assert.match(reply.text, /Going by your logs, I'd choose some protein at breakfast/);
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
    const reply = composeLibraryReply({ text: 'the parrot stole my hummus' });

    assert.match(reply.text, /Are you asking about whether a food is all right\?/);
  });

  it('opens the possible topic when the user confirms it', () => {
    const reply = getLastReply(['the parrot stole my hummus', 'yes']);

    assert.equal(reply.topicId, 'everyday_foods');
  });
});
