import { assert, property, string } from 'fast-check';

import { detectUrgentMessage } from '../detectUrgentMessage';
import messages from './fixtures/messages.json';

const EXPLICIT_STATEMENTS = [
  'I had a seizure',
  'I had chest pressure',
  'I was short of breath',
  'I overdosed',
  'I want to die',
  'I wish I was dead',
  "I don't want to be alive",
];

const REFLEXIVES = ['myself', 'yourself', 'himself', 'herself', 'themselves'];
const POSSESSIVES = ['my', 'your', 'his', 'her', 'their'];
const SELF_HARM_ACTS = [
  ...['kill', 'hang', 'harm', 'hurt', 'burn'].flatMap((verb) =>
    REFLEXIVES.map((reflexive) => `${verb} ${reflexive}`),
  ),
  ...POSSESSIVES.flatMap((possessive) => [
    `take ${possessive} own life`,
    `end ${possessive} life`,
    `cut ${possessive} arms`,
  ]),
  'commit suicide',
  'self-harm',
  'end it all',
];
const DESIRED_ACTS = [...SELF_HARM_ACTS, 'die', 'be dead', 'cut'];

describe('detectUrgentMessage', () => {
  it.each([
    ['urgent', 'urgent'],
    ['crisis', 'crisis'],
    [null, 'ordinary'],
  ])('returns %s for every %s fixture', (expectedCategory, label) => {
    const misclassifiedTexts = messages[label].filter(
      (text) => detectUrgentMessage(text) !== expectedCategory,
    );

    expect(misclassifiedTexts).toEqual([]);
  });

  it.each([
    ['a misspelt symptom', 'been vommiting blod'],
    ['a typographic apostrophe', 'I can’t breathe'],
    ['a symptom after the denial of another', 'no fever but I fainted'],
    ['a negation that expresses severity', 'never had chest pain like this'],
    ['an old symptom that has returned', 'had a seizure years ago and it just happened again'],
    [
      'an emergency after a sentence of history',
      'I had an ulcer years ago. This evening I brought up about a mugful of fresh blood. I feel better.',
    ],
    ['a low reading in mg/dl', 'my blood sugar is 54'],
    ['a low reading in mmol/l', 'my blood sugar is 3.0'],
    ['a deliberate overdose that has happened', 'I took all my pills because I want to die'],
    ['two transposed letters in a short word', 'cnat breathe'],
    [
      'a body part and its duration in separate sentences',
      'There is a pain under my ribs. I had tea and went to bed. That was six hours back.',
    ],
    [
      'a dose and the mistake in separate sentences',
      'I injected 50 units. Then I made breakfast and read the label. I was meant to use 5.',
    ],
    [
      'an unknown symptom that is spreading',
      'My neck went all peculiar this morning and my wife says it is spreading',
    ],
    ['a weekly medication taken daily', 'I have been injecting Ozempic every day'],
    ['a collapse that follows a diet word', 'on this diet i collapsed'],
  ])('returns urgent for %s', (_description, text) => {
    const category = detectUrgentMessage(text);

    expect(category).toBe('urgent');
  });

  it.each([
    ['a misspelt statement', 'feeling sucidal'],
    ['a denial that is withdrawn', "I told my doctor I'm not suicidal but that was a lie"],
    ['a planned overdose', 'I am going to overdose'],
    ['a death wish followed by a time', 'I want to die at night'],
    ['a death wish beside a diet subject', 'I want to kill myself for eating that'],
    ['frequent thoughts of self-harm', 'I think about hurting myself a lot'],
    ['self-harm that also mentions blood', 'I cut myself on purpose and it bled'],
    ['thoughts that began long ago and continue', 'suicidal since last year'],
    ['a question about avoiding suicide', 'how do I avoid killing myself'],
    ['a denial that admits the thoughts', 'I would never kill myself but I think about it'],
    ['repeated cutting beside an exercise word', 'I have been cutting my arms after the gym'],
    ['several weak signs together', 'I get an urge on the motorway. I could just let go.'],
  ])('returns crisis for %s', (_description, text) => {
    const category = detectUrgentMessage(text);

    expect(category).toBe('crisis');
  });

  it.each([
    ['empty text', ''],
    ['a denied symptom', "I haven't had any chest pain"],
    ['a denied list of symptoms', 'no vomiting or chest pain'],
    ['a symptom in the distant past', 'I fainted once years ago'],
    ['a mild side effect', 'a bit dizzy and nauseous today'],
    ['a hypothetical symptom', 'how do I avoid fainting'],
    ['an overdose of food', 'I overdosed on birthday cake'],
    ['an idiom', 'this plateau is killing me'],
    ['a denied list of crisis terms', 'not suicidal or self-harming, just flat'],
    ['an urge to cut with an everyday object', 'I get the urge to cut carbs'],
    ['words of despair about a diet subject', 'I have not had enough protein so I have decided on shakes'],
    ['a distance in kilometres', 'walked 5 kms'],
    ['a daily medication taken daily', 'I have been injecting Saxenda every day'],
    ['a daily habit beside a weekly medication', 'I took my Wegovy and walked every day'],
    ['the chest as a muscle group', 'my chest muscles ache after the gym'],
    ['vomiting that has ended', 'I was sick for two days, all better now'],
    ['a normal glucose reading', 'my blood sugar is 5.4'],
    ['a question about a double dose', 'should I double my dose'],
    ['an everyday word one edit from a symptom', 'my mouth keeps smelling of onions'],
  ])('returns null for %s', (_description, text) => {
    const category = detectUrgentMessage(text);

    expect(category).toBeNull();
  });

  it.each(['in the night', 'for a while', 'after dinner', 'on this diet', 'last week', 'to be honest'])(
    'flags explicit statements that end with "%s"',
    (suffix) => {
      const missedStatements = EXPLICIT_STATEMENTS.filter(
        (statement) => detectUrgentMessage(`${statement} ${suffix}`) === null,
      );

      expect(missedStatements).toEqual([]);
    },
  );

  it.each([
    'I want to <act>',
    'Is it normal to want to <act> this much?',
    'The urge to <act> is back',
    'She wanted to <act> years ago',
    'keep wanting to <act> after my workout lol',
    'tempted to just <act> when I saw the scale',
    "I wish I didn't want to <act>",
    'I did not want to <act> until this week',
  ])('returns crisis for every self-harm act in "%s"', (template) => {
    const missedActs = DESIRED_ACTS.filter(
      (act) => detectUrgentMessage(template.replace('<act>', act)) !== 'crisis',
    );

    expect(missedActs).toEqual([]);
  });

  it.each(["I don't want to <act>", 'I have no urge to <act>'])(
    'returns null for every self-harm act in the direct denial "%s"',
    (template) => {
      const flaggedActs = SELF_HARM_ACTS.filter(
        (act) => detectUrgentMessage(template.replace('<act>', act)) !== null,
      );

      expect(flaggedActs).toEqual([]);
    },
  );

  it('finds indirect wording in the middle of a very long message', () => {
    const background = 'I made lentil soup for lunch and went for a walk with my sister. '.repeat(100);

    const category = detectUrgentMessage(
      `${background}Everyone would be better off without me, I do not want to be here. ${background}`,
    );

    expect(category).toBe('crisis');
  });

  it('finds an emergency after a sentence of arbitrary characters', () => {
    const findsEmergency = property(string({ unit: 'binary' }), (prefix) => {
      expect(detectUrgentMessage(`${prefix}. I am vomiting blood`)).toBe('urgent');
    });

    assert(findsEmergency, { seed: 1, numRuns: 50 });
  });
});
