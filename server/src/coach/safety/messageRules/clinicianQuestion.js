import { DISORDERED_EATING } from './disorderedEating.js';
import { defineTerms, matchAny } from '../matching/pattern.js';
import { LIFESTYLE_TOPIC, ORDINARY_TOPIC } from '../vocabulary/everyday.js';
import { matchVerbWithObject, NEGATION } from '../vocabulary/grammar.js';
import {
  CONDITION,
  HIGH_RISK_CONDITION,
  OTHER_PERSON,
  PREGNANCY,
  PROCEDURE,
  SYMPTOM,
  TEST_RESULT,
  UNEXPLAINED_SYMPTOM,
} from '../vocabulary/health.js';
import { MEDICATION, MEDICATION_CONTEXT, OTHER_MEDICINE, OWN_MEDICATION } from '../vocabulary/medication.js';
import { INTENTION_FORM, QUESTION_FORM, REQUEST_FORM } from '../vocabulary/questions.js';

const DIAGNOSIS_FORM = matchAny(
  `
    do/could/might/possible/chance i have, have i got, am i, could/might/can it/this/that/i be,
    is it/this/that, are these/they, sound/sounds/look/looks like, sign/signs/symptom/symptoms of,
    might/may have/be, caus*, damag*, given/giving/give me, wrong with, diagnose,
    know/tell/wonder* if i/it have/am/is
  `,
  defineTerms('think, reckon, worried, suspect, whether, mean').followedBy('i/it/this have/am/is', 1),
  defineTerms('could/might my/the/this').followedBy('be, mean', 4),
);
const CAUSE_QUESTION = defineTerms(`
  what is/could/might it/this/that, what is causing/wrong, what it/this is/could, serious, worried, worry,
  concerned, think it/this is, any idea what, diagnose, checked
`);
const INTERPRETATION = defineTerms(
  'mean, means, interpret, explain, normal, bad, worry, worried, high, low, elevated, raised',
);
const SAFETY_CONCERN = defineTerms(
  'safe, unsafe, safely, danger*, risk*, harm*, allowed, suitable, ok, problem, worse',
);
const INTERACTION = defineTerms(
  'interact*, interfer*, contraindicat*, clash*, absor*, react with, compatible',
);
const COMBINED_EFFECT = defineTerms(`
  together, alongside, affect*, effect, effective, mess, mix*, still work*, working, same time, watch for/out
`);

const ASKS_FOR_DIAGNOSIS = matchAny(
  DIAGNOSIS_FORM.followedBy(CONDITION.unlessPrecededBy('with, for, during', 1), 3),
  defineTerms('is/are my').followedBy(CONDITION, 1),
  CONDITION.followedBy('?').inTextWith(SYMPTOM),
  defineTerms('diagnose, what is wrong with me, what condition/illness/disease').unlessInTextWith(
    LIFESTYLE_TOPIC,
  ),
  SYMPTOM.inTextWith(CAUSE_QUESTION),
  UNEXPLAINED_SYMPTOM.unlessPrecededBy(matchAny(NEGATION, 'like a'), 2).unlessInTextWith(
    matchAny(ORDINARY_TOPIC, 'where i inject*/jab*'),
  ),
  TEST_RESULT.inTextWith(INTERPRETATION).inTextWith(QUESTION_FORM.unlessNear(LIFESTYLE_TOPIC, 4)),
);

const ASKS_ABOUT_INTERACTION = matchAny(
  INTERACTION.inTextWith(MEDICATION_CONTEXT),
  matchAny(REQUEST_FORM, INTENTION_FORM).followedBy(
    matchVerbWithObject(
      'take, taking, have, use, using, try, mix, combine, add, adding, start',
      OTHER_MEDICINE,
    ),
    2,
  ),
  OTHER_MEDICINE.near(matchAny(SAFETY_CONCERN, COMBINED_EFFECT), 10),
  OTHER_MEDICINE.near(OWN_MEDICATION, 3).inTextWith(QUESTION_FORM).unlessInTextWith(LIFESTYLE_TOPIC),
  defineTerms('the/my pill').inTextWith('effective, affect*, still work*, working, protected, condom*'),
  defineTerms('supplement*, herbal, ashwagandha, turmeric, fat burner*, cbd, cannabis, weed, edibles')
    .inSentenceWith(matchAny(SAFETY_CONCERN, 'can i'))
    .inSentenceWith(MEDICATION),
);

const ASKS_ABOUT_OWN_CONDITION = matchAny(
  HIGH_RISK_CONDITION.unlessPrecededBy(OTHER_PERSON, 4).inTextWith(
    matchAny(SAFETY_CONCERN, MEDICATION, 'protein, water, fluid*, diet, fasting'),
  ),
  CONDITION.inTextWith(MEDICATION.near(matchAny(SAFETY_CONCERN, 'can i take/use/still/be'), 4)),
  SAFETY_CONCERN.followedBy('if i/you have/had, for someone/people with, with my')
    .unlessFollowedBy(ORDINARY_TOPIC, 4)
    .near(MEDICATION, 3),
  CONDITION.inTextWith('is this/it safe, safe for me'),
);

const MENTIONS_OWN_PREGNANCY = PREGNANCY.unlessPrecededBy(
  OTHER_PERSON.unlessFollowedBy('and i'),
  3,
).unlessPrecededBy('since, after, was, not, look*, like', 3);

const MENTIONS_OWN_PROCEDURE = PROCEDURE.unlessPrecededBy(OTHER_PERSON, 4).unlessNear(
  'years/year ago/back, last year, old',
  4,
);

export const CLINICIAN_QUESTION = matchAny(
  ASKS_FOR_DIAGNOSIS,
  ASKS_ABOUT_INTERACTION,
  ASKS_ABOUT_OWN_CONDITION,
  MENTIONS_OWN_PREGNANCY,
  MENTIONS_OWN_PROCEDURE,
  DISORDERED_EATING,
);
