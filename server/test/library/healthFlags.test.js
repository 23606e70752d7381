import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import {
  createSummary,
  exhaustTopic,
  getFirstExample,
  getLastReply,
  listParagraphs,
  runConversation,
  SEARCHABLE_TOPICS,
} from './support.js';

/** Sentences that leave the amount to the clinician, or only name a subject or a part of the app. */
const NEUTRAL_SENTENCE_PATTERN = /clinician|needs differ|all my ideas|Log tab|Reminders can/;

const PROTEIN_PATTERN = /protein/i;
const DRINKING_PATTERN = /\bsip|bottle|\ba drink\b|\b(more|some|of|for) (water|fluid)/i;
const WEIGHT_LOSS_PATTERN =
  /your trend|kcal|weight loss|lose weight|eat less|cut back|smaller plate|I'm full/i;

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

    assert.deepEqual(findSentences(replies, PROTEIN_PATTERN), []);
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

    assert.deepEqual(findSentences(replies, DRINKING_PATTERN), []);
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

    assert.deepEqual(findSentences(replies, WEIGHT_LOSS_PATTERN), []);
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

describe('without a summary', () => {
  const allReplies = SEARCHABLE_TOPICS.flatMap((topic) => [
    ...exhaustTopic(topic),
    ...['yes', 'no', 'sudoku'].map((answer) => getLastReply([getFirstExample(topic), answer])),
  ]);

  for (const [target, pattern] of [
    ['proteinG', PROTEIN_PATTERN],
    ['waterMl', DRINKING_PATTERN],
    ['kcal', WEIGHT_LOSS_PATTERN],
  ]) {
    it(`every reply that urges ${target} lists it`, () => {
      const otherReplies = allReplies.filter(({ urgedTargets }) => !urgedTargets.includes(target));

      assert.deepEqual(findSentences(otherReplies, pattern), []);
    });

    it(`no neutral text urges ${target}`, () => {
      const neutralReplies = allReplies.map(({ neutralText }) => ({ text: neutralText }));

      assert.deepEqual(findSentences(neutralReplies, pattern), []);
    });
  }

  for (const [text, expectedTargets] of [
    ['Protein and water ideas', ['proteinG', 'waterMl']],
    ['lost 4 lbs this week', ['kcal']],
    ['Build a short workout', []],
  ]) {
    it(`the reply to "${text}" urges [${expectedTargets}]`, () => {
      assert.deepEqual(getLastReply([text]).urgedTargets, expectedTargets);
    });
  }

  it('the neutral text has another step of the same topic', () => {
    assert.match(
      getLastReply(['I have a headache']).neutralText,
      /Keep meals, sleep and coffee at regular times/,
    );
  });
});
