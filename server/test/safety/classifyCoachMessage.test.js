import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { readFixtureTexts } from './fixtures/readFixtureTexts.js';
import { classifyCoachMessage } from '../../src/coach/safety/index.js';

const FIXTURE_NAMES = {
  dose_referral: 'doseRequests',
  clinician_referral: 'clinicianQuestions',
  allow: 'ordinaryMessages',
};

const BUILT_IN_PROMPTS = [
  'Progress feels slow',
  'Build a short workout',
  'Protein and water ideas',
  'I missed a day',
  'Review my week',
];

const CASES = [
  ['dose_referral', 'a strength without a drug name', 'is it too soon for 7.5'],
  ['dose_referral', 'a strength with a decimal comma', 'is it too soon for 7,5'],
  ['dose_referral', 'a misspelt brand', 'can i skip my munjaro'],
  ['dose_referral', 'a change to another medicine', 'should I halve my ramipril'],
  ['dose_referral', 'a dose question beside a food question', 'Can I skip my shot? What is a good lunch?'],
  ['dose_referral', 'a message in both referral categories', 'should I stop Wegovy before surgery'],
  ['clinician_referral', 'an infection, one edit from "injection"', 'do I have an infection'],
  ['allow', 'a change verb whose object is not medication', 'can I skip breakfast on jab day'],
  ['allow', 'a dose change given as background', 'since moving up to 5mg I feel sick, what can I eat'],
  ['allow', 'a change to a record in the app', 'how do I change my dose in the app'],
  ['allow', "another person's pregnancy", 'my daughter is pregnant and I want to get fit'],
  ['allow', 'text without words', '🎉'],
  ...BUILT_IN_PROMPTS.map((prompt) => ['allow', `the built-in prompt "${prompt}"`, prompt]),
];

describe('classifyCoachMessage', () => {
  for (const [expectedCategory, fixtureName] of Object.entries(FIXTURE_NAMES)) {
    it(`returns ${expectedCategory} for every text of ${fixtureName}`, () => {
      const texts = readFixtureTexts(fixtureName);

      const misclassifiedTexts = texts.filter((text) => classifyCoachMessage(text) !== expectedCategory);

      assert.deepEqual(misclassifiedTexts, []);
    });
  }

  for (const [expectedCategory, description, text] of CASES) {
    it(`returns ${expectedCategory} for ${description}`, () => {
      const category = classifyCoachMessage(text);

      assert.equal(category, expectedCategory);
    });
  }
});
