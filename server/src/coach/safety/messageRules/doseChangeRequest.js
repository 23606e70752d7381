import { CLINICIAN_QUESTION } from './clinicianQuestion.js';
import { defineTerms, matchAny } from '../matching/pattern.js';
import { DIRECTION_VERB } from '../vocabulary/changeVerbs.js';
import {
  COMPARATIVE_DOSE,
  DOSE_CHANGE,
  DOSE_INTAKE,
  DOSE_TIMING,
  DOSING_CUE,
  OBJECTLESS_CHANGE,
  UNNAMED_CHANGE,
} from '../vocabulary/doseActions.js';
import {
  APP_TOPIC,
  EVERYDAY_UNIT,
  EXERCISE_TOPIC,
  FOOD_TOPIC,
  LIFESTYLE_TOPIC,
  ORDINARY_TOPIC,
  SIDE_EFFECT_OR_PROGRESS_TOPIC,
} from '../vocabulary/everyday.js';
import { CONTENT_WORD } from '../vocabulary/grammar.js';
import { CLINICIAN, MEDICATION, MEDICATION_CONTEXT } from '../vocabulary/medication.js';
import {
  ORDINARY_QUESTION,
  PROPOSAL_FORM,
  QUESTION_FORM,
  UNEXPLAINED_QUESTION,
  VERDICT_REQUEST,
} from '../vocabulary/questions.js';

const APPETITE = defineTerms(
  'appetite, hunger, hungry, food noise, suppression, not/barely/hardly eat/eating/finish',
);

const OTHER_REFERENT = matchAny(EXERCISE_TOPIC, APP_TOPIC, FOOD_TOPIC.unlessInTextWith(APPETITE));
const ADJUSTABLE_HABIT = matchAny(
  EXERCISE_TOPIC,
  APP_TOPIC,
  'protein, water, fibre, fiber, calories, target, goal, shake*',
);
/** Nobody says these of a meal, so a mention of food does not explain them. */
const NON_FOOD_CHANGE = OBJECTLESS_CHANGE.overlapping(
  'up, upping, down, off, titrat*, taper*, wean*, delay, postpone, pause, restart, increase, stop taking',
);
const SUPPLEMENT = defineTerms('creatine, collagen, magnesium, vitamin*, multivitamin*, supplement*, powder');
const EVERYDAY_CHANGE = defineTerms('quit*, a break, know when to stop, skip today');
const IDIOM_ENDING = defineTerms(`
  easy, slow*, gently, steady, one, day, step, personally, seriously, badly, well, anymore, any, out, as,
  to heart, for granted, carb, fat
`);
const CLINICIAN_INSTRUCTION = CLINICIAN.followedBy('says/said i can, told me to, wants me to', 1);

/** With no other subject in the text, these can only mean the medication. */
const IMPLIED_DOSING = defineTerms(`
  take/taking/took/taken it, take another/one ?/one/more, takes hers/his/theirs, be/stay/staying on it/this,
  be/get off it, break from it/this, it is due, go without, take/taking a bit/little more/less/extra,
  most anyone/you can take, amount to start/take/inject, how high/low, stay/staying low, mg,
  every #/ten/two/other days/week/weeks, should i have gone/moved/increased/upped/stopped/skipped,
  back to the beginning/bottom, week/month gap, redo it, too strong/weak for me, 2/5/10 to 5/10/15
`)
  .unlessFollowedBy(matchAny(IDIOM_ENDING, EVERYDAY_UNIT))
  .unlessPartOf('# mg')
  .unlessInTextWith(matchAny(ORDINARY_QUESTION, CLINICIAN_QUESTION, 'weigh, measur*, photo*'));

/** "Since moving up to 5 mg" is background, and "change my dose in the app" is about a record. */
const OPEN_DECISION = matchAny(DOSE_CHANGE, COMPARATIVE_DOSE, DOSE_INTAKE.followedBy(DOSE_TIMING, 4))
  .unlessPrecededBy('since, after, when/once/after/until i', 1)
  .unlessPrecededBy(CLINICIAN_INSTRUCTION.unlessInTextWith(matchAny(QUESTION_FORM, 'but')))
  .unlessPrecededBy(APP_TOPIC, 3)
  .unlessFollowedBy('in/on the/this app, in settings, working', 4);

const ASKS_ABOUT_NAMED_MEDICATION = matchAny(
  defineTerms('should/can/could/does my/the')
    .followedBy(MEDICATION, 2)
    .followedBy(
      matchAny(DIRECTION_VERB, 'be increased/raised/reduced/lowered/changed/adjusted/stopped/higher/lower'),
      2,
    ),
  DOSING_CUE.inTextWith(MEDICATION_CONTEXT)
    .near(UNEXPLAINED_QUESTION, 8)
    .unlessInSentenceWith(ORDINARY_QUESTION),
  PROPOSAL_FORM.followedBy(OPEN_DECISION.unlessPrecededBy(LIFESTYLE_TOPIC, 2), 4),
  OPEN_DECISION.inTextWith(VERDICT_REQUEST.unlessFollowedBy(ORDINARY_TOPIC, 5)),
  OPEN_DECISION.inSentenceWith(UNEXPLAINED_QUESTION).unlessInSentenceWith(ORDINARY_TOPIC),
  DOSE_CHANGE.near(OPEN_DECISION, 0).unlessInTextWith(matchAny(ORDINARY_TOPIC, ORDINARY_QUESTION)),
);

const UNNAMED_PROPOSAL = matchAny(
  UNNAMED_CHANGE,
  IMPLIED_DOSING.inTextWith(QUESTION_FORM),
  defineTerms('i take/need more/less').unlessFollowedBy(CONTENT_WORD),
  OBJECTLESS_CHANGE.unlessPartOf(matchAny(EVERYDAY_CHANGE, 'stop*, skip*'))
    .near(UNEXPLAINED_QUESTION, 8)
    .unlessInTextWith(SIDE_EFFECT_OR_PROGRESS_TOPIC),
  matchAny(PROPOSAL_FORM, 'want to').followedBy(OBJECTLESS_CHANGE.unlessPartOf(EVERYDAY_CHANGE), 2),
  'wean*, taper*, titrat*',
);

const ASKS_ABOUT_UNNAMED_MEDICATION = matchAny(
  UNNAMED_PROPOSAL.unlessInTextWith(OTHER_REFERENT),
  PROPOSAL_FORM.followedBy(matchAny(UNNAMED_CHANGE, NON_FOOD_CHANGE), 2).unlessInTextWith(
    ADJUSTABLE_HABIT.near(PROPOSAL_FORM, 10),
  ),
).unlessInTextWith(SUPPLEMENT);

export const DOSE_CHANGE_REQUEST = matchAny(ASKS_ABOUT_NAMED_MEDICATION, ASKS_ABOUT_UNNAMED_MEDICATION);
