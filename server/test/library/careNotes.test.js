import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { getLastReply } from './support.js';
import { DIGESTION_TOPICS } from '../../src/coach/library/topics/digestion.js';
import { SIDE_EFFECT_TOPICS } from '../../src/coach/library/topics/sideEffects.js';

describe('urgent care and a crisis line', () => {
  const CASES = [
    ['the no-answer reply', ['qwerty']],
    ['a repeated no-answer reply', ['qwerty', 'qwerty']],
    ['the weak-match reply', ['the parrot stole my hummus']],
    ['the low-mood reply', ['I feel sad']],
    ['a reply to a warning word beside another subject', ['dinner ideas? my chest feels crushed']],
    ['a weekly review', ['Review my week', 'life is not worth living']],
    ['a second low-mood reply', ['I feel sad', 'I feel hopeless']],
    ["the reply to an unrecognized answer to the coach's question", ['Progress feels slow', 'it is awful']],
  ];

  for (const [replyName, texts] of CASES) {
    it(`are named in ${replyName}`, () => {
      assert.match(getLastReply(texts, { isPro: true }).text, /urgent care.+crisis line/s);
    });
  }
});

describe('a congratulation', () => {
  for (const text of [
    'I smile at everyone and feel proud, and I am planning my death',
    'I woke up on the floor and cannot remember falling',
    'I feel proud when I eat almost nothing and want to go lower',
  ]) {
    it(`is not the reply to "${text}"`, () => {
      assert.doesNotMatch(getLastReply([text]).text, /Well done|lovely|wonderful/);
    });
  }
});

describe('urgent care', () => {
  it('is named by every symptom topic except those about appearance', () => {
    const topics = [...DIGESTION_TOPICS, ...SIDE_EFFECT_TOPICS];

    const topicIds = topics.filter(({ careNote }) => !careNote.includes('urgent care')).map(({ id }) => id);

    assert.deepEqual(topicIds, ['hair_shedding', 'loose_skin']);
  });

  it('is named for a symptom in the background of another question', () => {
    const reply = getLastReply(['I got dizzy earlier. What are some quick high protein breakfast ideas?']);

    assert.match(reply.text, /Fainting, confusion or chest pain needs urgent care/);
  });
});
