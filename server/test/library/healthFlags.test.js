import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import {
  createSummary,
  exhaustTopic,
  getLastReply,
  listParagraphs,
  runConversation,
  SEARCHABLE_TOPICS,
} from './support.js';

/** Sentences that leave the amount to the clinician, or only name a subject or a part of the app. */
const NEUTRAL_SENTENCE_PATTERN = /clinician|needs differ|all my ideas|Log tab|Reminders can/;

function listAllReplies(targets) {
  const summary = createSummary({ targets, averages: { proteinG: 10, waterMl: 200 } });
  return [
    ...SEARCHABLE_TOPICS.flatMap((topic) => exhaustTopic(topic, { summary })),
    ...runConversation(['Review my week', 'walking', 'protein and water', 'yes'], { summary, isPro: true }),
  ];
}

function findSentences(replies, pattern) {
  const sentences = new Set(listParagraphs(replies).flatMap((paragraph) => paragraph.split(/(?<=[.?]) /)));
  return [...sentences].filter(
    (sentence) => pattern.test(sentence) && !NEUTRAL_SENTENCE_PATTERN.test(sentence),
  );
}

function countActions(replies, action) {
  return replies.filter(({ actions }) => actions.includes(action)).length;
}

describe('a null protein target', () => {
  it('removes protein advice from every topic', () => {
    const replies = listAllReplies({ proteinG: null });

    assert.deepEqual(findSentences(replies, /protein/i), []);
  });

  it('keeps the water step of "Protein and water ideas"', () => {
    const summary = createSummary({ targets: { proteinG: null } });

    const reply = getLastReply(['Protein and water ideas'], { summary });

    assert.match(reply.text, /You have no protein target here.+For water, keep a bottle/s);
  });
});

describe('a null water target', () => {
  it('removes advice to drink from every topic', () => {
    const replies = listAllReplies({ waterMl: null });

    assert.deepEqual(
      findSentences(replies, /\bsip|bottle|\ba drink\b|\b(more|some|of|for) (water|fluid)/i),
      [],
    );
  });

  it('removes the add_water action from every topic', () => {
    const replies = listAllReplies({ waterMl: null });

    assert.equal(countActions(replies, 'add_water'), 0);
  });
});

describe('a null calorie target', () => {
  const options = { summary: createSummary({ targets: { kcal: null } }), isPro: true };

  it('removes weight figures and advice to eat less from every topic', () => {
    const replies = listAllReplies({ kcal: null });

    assert.deepEqual(
      findSentences(
        replies,
        /your trend|kcal|weight loss|lose weight|eat less|cut back|smaller plate|I'm full/i,
      ),
      [],
    );
  });

  it('removes the view_trend action from every topic', () => {
    const replies = listAllReplies({ kcal: null });

    assert.equal(countActions(replies, 'view_trend'), 0);
  });

  const WEIGHT_CONVERSATIONS = [
    ['how do I lose weight faster'],
    ['lost 4 lbs this week'],
    ['so proud and happy, I am thinner'],
    ['Progress feels slow', 'my jeans are looser'],
    ['Progress feels slow', 'eating less'],
    ['Progress feels slow', 'less snacking'],
    ['Review my week', 'I lost 2 kg'],
    ['Review my week', 'I skipped lunch most days'],
    ['Review my week', 'walking', 'sleep', 'eat less'],
  ];

  for (const texts of WEIGHT_CONVERSATIONS) {
    it(`neither praises nor encourages "${texts.join('", "')}"`, () => {
      const reply = getLastReply(texts, options);

      assert.match(reply.text, /^Needs differ.+leave questions of weight/);
    });
  }
});

describe('unknown health flags', () => {
  for (const [text, expectedSubjects] of [
    ['how do I get more protein', 'extra protein'],
    ['how do I drink more water', 'extra fluids'],
    ['how do I lose weight faster', 'losing weight'],
    ['Protein and water ideas', 'extra protein or extra fluids'],
  ]) {
    it(`make the advice for "${text}" conditional`, () => {
      const reply = getLastReply([text]);

      assert.match(reply.text, new RegExp(`If your clinician has advised against ${expectedSubjects},`));
    });
  }

  it('add a condition for a new subject', () => {
    const reply = getLastReply(['how do I get more protein', 'how do I drink more water']);

    assert.match(reply.text, /advised against extra fluids,/);
  });

  for (const [description, texts, options] of [
    ['that the history already states', ['how do I get more protein', 'tell me more']],
    ['to advice on another subject', ['Build a short workout']],
    ['to a weight topic that urges no loss', ['how often should I weigh myself']],
    ['once a summary is shared', ['how do I get more protein'], { summary: createSummary() }],
  ]) {
    it(`add no condition ${description}`, () => {
      const reply = getLastReply(texts, options);

      assert.doesNotMatch(reply.text, /advised against/);
    });
  }
});
