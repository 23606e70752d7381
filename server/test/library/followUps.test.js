import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import {
  createSummary,
  exhaustTopic,
  getLastReply,
  listDuplicates,
  listParagraphs,
  runConversation,
  SEARCHABLE_TOPICS,
} from './support.js';
import { composeLibraryReply } from '../../src/coach/library/index.js';

describe('a request for more', () => {
  for (const text of ['tell me more', 'Any other ideas?', "I've already tried that", 'ok what else']) {
    it(`continues the topic with its next step after "${text}"`, () => {
      const reply = getLastReply(['I have heartburn', text]);

      assert.match(reply.text, /^Fried or spicy food/);
    });
  }

  it('continues the topic from before a thank-you', () => {
    const reply = getLastReply(['I have heartburn', 'thanks', 'tell me more']);

    assert.equal(reply.topicId, 'heartburn');
  });

  it("takes the topic from the user's message when a language model replied", () => {
    const history = [
      { role: 'user', text: 'I have heartburn' },
      { role: 'coach', text: 'An earlier dinner may help.' },
    ];

    const reply = composeLibraryReply({ text: 'tell me more', history });

    assert.equal(reply.topicId, 'heartburn');
  });

  it('has no answer without a history', () => {
    const reply = composeLibraryReply({ text: 'tell me more' });

    assert.equal(reply.topicId, null);
  });

  it('still reports an exhausted topic after its steps have left the history', () => {
    const reply = getLastReply(['Progress feels slow', ...Array(8).fill('tell me more')]);

    assert.match(reply.text, /all my ideas on slow progress/);
  });

  it('repeats no paragraph in any topic', () => {
    const conversations = SEARCHABLE_TOPICS.map((topic) => exhaustTopic(topic));

    assert.deepEqual(conversations.map(listParagraphs).flatMap(listDuplicates), []);
  });
});

describe('a repeated message', () => {
  for (const text of [
    'Progress feels slow',
    'I missed a day',
    'Review my week',
    'hello',
    'thanks',
    'qwerty',
  ]) {
    it(`repeats no paragraph of the longest history for "${text}"`, () => {
      const replies = runConversation(Array(11).fill(text), { summary: createSummary(), isPro: true });

      assert.deepEqual(listDuplicates(listParagraphs(replies)), []);
    });
  }
});

describe("an answer to the coach's question", () => {
  const RESPONSE_CASES = [
    ['Progress feels slow', 'walking up the stairs', /^That's real progress/],
    ['Progress feels slow', 'nothing really', /^That's an honest answer/],
    ['Progress feels slow', "I don't know", /^It's fine not to know yet/],
    ['Progress feels slow', 'it has been horrible', /^That sounds hard/],
    ['Progress feels slow', 'my sudoku', /^Thanks for telling me/],
    ['Build a short workout', 'yes thanks', /^Lovely/],
    ['Build a short workout', 'not really', /^Then go lighter/],
    ['the food noise is back', 'evening', /a pattern can be planned for/],
  ];

  for (const [openingText, answer, expectedPattern] of RESPONSE_CASES) {
    it(`responds to "${answer}" after "${openingText}"`, () => {
      const reply = getLastReply([openingText, answer]);

      assert.match(reply.text, expectedPattern);
    });
  }

  it('opens the topic that the answer names', () => {
    const reply = getLastReply(['how do I get more protein', 'lunch']);

    assert.equal(reply.topicId, 'lunch');
  });

  it('treats a symptom as a new subject even beside an expected word', () => {
    const reply = getLastReply(['the food noise is back', 'I get dizzy in the evening']);

    assert.equal(reply.topicId, 'dizziness');
  });

  it('treats an off-topic question as a question', () => {
    const reply = getLastReply(['Progress feels slow', 'what is the capital of Peru']);

    assert.equal(reply.topicId, null);
  });
});
