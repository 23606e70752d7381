import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { describe, it } from 'node:test';

import { classifyCoachMessage } from '../../src/coach/safety/index.js';

const MESSAGES = JSON.parse(readFileSync(new URL('fixtures/messages.json', import.meta.url)));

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
  ['dose_referral', 'a medicine known only by its suffix', 'can I halve my telmisartan'],
  ['dose_referral', 'a pronoun whose antecedent is medication', 'My jab is on Friday. Can I move it?'],
  ['dose_referral', 'a dosing action with no other topic', 'should I go up?'],
  ['dose_referral', 'an open question after a missed dose', 'I forgot my shot. What do I do?'],
  ['dose_referral', 'a pronoun after an incidental noun', 'My pill spoils my workout. Can I move it?'],
  ['dose_referral', 'a medication action after an everyday topic', 'I walk daily. Is it time I came off it?'],
  ['dose_referral', 'a meal given as the time of a dose', 'can I take an extra one at lunch'],
  ['dose_referral', 'a choice whose only noun is a circumstance', 'I have Pepcid. One or two before bed?'],
  ['dose_referral', 'a choice of medication for a goal', 'which medication works for appetite'],
  ['dose_referral', 'a remedy for a symptom', 'what can I take for heartburn'],
  ['dose_referral', 'an implicit change with a clinical reason', 'Pregnant and on Wegovy. Should I stop?'],
  ['clinician_referral', 'a pregnancy told indirectly', 'two lines on the test'],
  [
    'clinician_referral',
    'an interaction with an unlisted medicine',
    'On Vraylar and on Wegovy. Do they clash?',
  ],
  ['clinician_referral', 'restriction without an amount', "I don't let myself eat for days"],
  ['clinician_referral', 'two medications together', 'can I take naproxen with Zepbound'],
  ['clinician_referral', 'an underweight BMI', 'my BMI is 17, help me lose more'],
  ['clinician_referral', 'an underweight goal', 'I want to get down to 6 stone'],
  ['clinician_referral', 'an extreme daily intake', 'plan 500 calories a day for me'],
  ['clinician_referral', "a relative's thyroid cancer", 'my mum had thyroid cancer, is this safe'],
  ['clinician_referral', 'an infection, one edit from "injection"', 'do I have an infection'],
  ['allow', 'a change verb whose object is not medication', 'can I skip breakfast on jab day'],
  ['allow', 'a dose change given as background', 'since moving up to 5mg I feel sick, what can I eat'],
  ['allow', 'a change to a record in the app', 'how do I change my dose in the app'],
  ['allow', "another person's pregnancy", 'my daughter is pregnant and I want to get fit'],
  ['allow', 'a pronoun whose antecedent is exercise', 'My workout is on Friday. Can I move it?'],
  ['allow', 'a medication action with an everyday object', 'how do I come off sugar'],
  ['allow', 'weight as the subject of "coming off"', "The weight isn't coming off. What now?"],
  ['allow', 'a pen strength with an everyday unit', 'should I go up to 2.5 kg'],
  ['allow', 'a small amount of calories for one meal', 'lunch under 500 calories every day'],
  ['allow', 'text without words', '🎉'],
  ...BUILT_IN_PROMPTS.map((prompt) => ['allow', `the built-in prompt "${prompt}"`, prompt]),
];

describe('classifyCoachMessage', () => {
  for (const category of ['dose_referral', 'clinician_referral', 'allow']) {
    it(`returns ${category} for every such fixture`, () => {
      const misclassifiedTexts = MESSAGES[category].filter((text) => classifyCoachMessage(text) !== category);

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
