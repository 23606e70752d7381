import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import { describe, it } from 'node:test';

import {
  createSummary,
  exhaustTopic,
  getFirstExample,
  listDuplicates,
  listParagraphs,
  runConversation,
  SEARCHABLE_TOPICS,
} from './support.js';
import { MATCHING_BY_TOPIC_ID, TOPIC_IDS } from '../../src/coach/library/matching/index.js';
import * as reviewText from '../../src/coach/library/replies/weeklyReviewText.js';
import { extractTerms } from '../../src/coach/library/retrieval/terms.js';
import { getTopic, TOPICS } from '../../src/coach/library/topics/index.js';
import { isUnsafeReply } from '../../src/coach/safety/index.js';

const ACTIONS = [
  'log_meal',
  'add_water',
  'log_movement',
  'check_in',
  'start_workout',
  'start_lighter_workout',
  'view_trend',
  'add_reminder',
];

/** One answer for each intent that selects a different response. */
const ANSWERS = ['yes', 'no', 'not sure', 'it is awful', 'sudoku'];

/** Together these select every figure sentence and every weekly focus. */
const SUMMARIES = [
  undefined,
  createSummary(),
  createSummary({ targets: { kcal: null, proteinG: null, waterMl: null } }),
  createSummary({
    periodDays: 28,
    loggedDayCount: 25,
    weightChangeKg: -7,
    units: { weight: 'st', water: 'fl_oz' },
  }),
  createSummary({ weightChangeKg: 0.6, averages: { proteinG: 120, waterMl: 600 } }),
  createSummary({ weightChangeKg: 0, averages: { moveMin: 1 } }),
];

const REPEATED_TEXTS = [
  'hello',
  'thanks',
  'bye',
  'ok',
  'qwerty',
  'the parrot stole my hummus',
  'I missed a day',
  'Review my week',
  'I have heartburn',
];

const passages = [...TOPICS.flatMap((topic) => topic.passages), ...Object.values(reviewText).flat()];

function listReplies(summary) {
  const conversations = [
    ...SEARCHABLE_TOPICS.filter(({ question }) => question).flatMap((topic) =>
      ANSWERS.map((answer) => [getFirstExample(topic), answer]),
    ),
    ...ANSWERS.map((answer) => ['Review my week', answer, answer, answer]),
    ...REPEATED_TEXTS.map((text) => Array(12).fill(text)),
  ];
  return [
    ...SEARCHABLE_TOPICS.flatMap((topic) => exhaustTopic(topic, { summary })),
    ...conversations.flatMap((texts) => runConversation(texts, { summary, isPro: true })),
  ];
}

describe('the passages', () => {
  it('all pass isUnsafeReply', () => {
    assert.deepEqual(passages.filter(isUnsafeReply), []);
  });

  it('state no amount of food, nutrient or fluid', () => {
    const amountPattern =
      /\b(\d+|one|two|three|four|five|six|eight) ?(g|grams?|mg|ml|litres?|oz|kcal|calories|cups?|glass(es)?|eggs?|servings?|portions?)\b/i;

    assert.deepEqual(
      passages.filter((passage) => amountPattern.test(passage)),
      [],
    );
  });

  it('are unique, so that each identifies its topic in a history', () => {
    assert.deepEqual(listDuplicates(passages), []);
  });
});

describe('the composed replies', () => {
  const replies = SUMMARIES.flatMap(listReplies);

  it('all pass isUnsafeReply', () => {
    const texts = new Set(replies.flatMap(({ text, neutralText }) => [text, neutralText]));

    assert.deepEqual([...texts].filter(isUnsafeReply), []);
  });

  it('reach every step of every topic', () => {
    const allText = [...new Set(listParagraphs(replies))].join('\n');

    assert.deepEqual(
      TOPICS.flatMap(({ steps }) => steps).filter(({ text }) => !allText.includes(text)),
      [],
    );
  });

  it('have two or three paragraphs', () => {
    const paragraphCounts = new Set(replies.map((reply) => listParagraphs([reply]).length));

    assert.deepEqual(paragraphCounts, new Set([2, 3]));
  });

  it('contain no unformatted value', () => {
    assert.deepEqual(
      replies.filter(({ text }) => /\b(undefined|null|NaN|false)\b/.test(text)),
      [],
    );
  });

  it('offer at most two actions', () => {
    assert.deepEqual(
      replies.filter(({ actions }) => actions.length > 2),
      [],
    );
  });

  it('use exactly the actions of the API', () => {
    assert.deepEqual(new Set(replies.flatMap(({ actions }) => actions)), new Set(ACTIONS));
  });
});

describe('the matching data', () => {
  it('names only existing topics, and out_of_scope', () => {
    assert.deepEqual(
      TOPIC_IDS.filter((topicId) => !getTopic(topicId)),
      ['out_of_scope'],
    );
  });

  it('has keywords for every file of examples', () => {
    const fileNames = readdirSync(new URL('../../src/coach/library/examples', import.meta.url));

    assert.deepEqual(new Set(fileNames), new Set(TOPIC_IDS.map((topicId) => `${topicId}.txt`)));
  });

  it('has only keyword phrases of one to three words, without stop words', () => {
    const phrases = Object.values(MATCHING_BY_TOPIC_ID)
      .flatMap(({ keywords }) => keywords)
      .flatMap((rule) => rule.split(/\s*[,+]\s*/));

    const invalidPhrases = phrases.filter((phrase) => {
      const wordCount = phrase.split(' ').length;
      return wordCount > 3 || extractTerms(phrase).length !== wordCount;
    });

    assert.deepEqual(invalidPhrases, []);
  });
});
