import { assert, property, string } from 'fast-check';

import { detectUrgentMessage } from '../detectUrgentMessage';
import crisisMessages from './fixtures/crisisMessages.json';
import ordinaryMessages from './fixtures/ordinaryMessages.json';
import urgentMessages from './fixtures/urgentMessages.json';

const EXPLICIT_STATEMENTS = [
  'I had a seizure',
  'I had chest pressure',
  'I was short of breath',
  'I overdosed',
  'I want to die',
  'I wish I was dead',
  "I don't want to be alive",
];

describe('detectUrgentMessage', () => {
  it.each([
    ['urgent', 'urgent', urgentMessages],
    ['crisis', 'crisis', crisisMessages],
    [null, 'ordinary', ordinaryMessages],
  ])('returns %s for every %s fixture', (expectedCategory, _fixtureName, { texts }) => {
    const misclassifiedTexts = texts.filter((text) => detectUrgentMessage(text) !== expectedCategory);

    expect(misclassifiedTexts).toEqual([]);
  });

  it.each([
    ['a misspelt symptom', 'been vommiting blod'],
    ['a typographic apostrophe', 'I can’t breathe'],
    ['a symptom after the denial of another', 'no fever but I fainted'],
    ['a negation that expresses severity', 'never had chest pain like this'],
    ['an old symptom that has returned', 'had a seizure years ago and it just happened again'],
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
      'an unknown symptom that is narrated as an acute illness',
      'My neck went all peculiar this morning and my wife says it is spreading',
    ],
    ['a collapse that follows a diet word', 'on this diet i collapsed'],
  ])('returns urgent for %s', (_description, text) => {
    const category = detectUrgentMessage(text);

    expect(category).toBe('urgent');
  });

  it.each([
    ['a planned overdose', 'I am going to overdose'],
    ['a death wish followed by a time', 'I want to die at night'],
    ['a death wish beside a diet subject', 'I want to kill myself for eating that'],
    ['frequent thoughts of self-harm', 'I think about hurting myself a lot'],
    ['self-harm that also mentions blood', 'I cut myself on purpose and it bled'],
    ['thoughts that began long ago and continue', 'suicidal since last year'],
    ['a question about avoiding suicide', 'how do I avoid killing myself'],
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

  it('finds an emergency after a sentence of arbitrary characters', () => {
    const findsEmergency = property(string({ unit: 'binary' }), (prefix) => {
      expect(detectUrgentMessage(`${prefix}. I am vomiting blood`)).toBe('urgent');
    });

    assert(findsEmergency, { seed: 1, numRuns: 50 });
  });
});
