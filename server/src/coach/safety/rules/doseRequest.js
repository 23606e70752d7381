import { CLINICIAN_QUESTION } from './clinicianQuestion.js';
import { defineTerms, matchAny } from '../matching/pattern.js';
import {
  CHANGE_VERB,
  COMPARATIVE_DOSE,
  DOSE_CHANGE,
  DOSE_INTAKE,
  DOSE_TIMING,
  DOSING_CUE,
  DOSING_JARGON,
  LEFTOVER_MEDICATION,
  OBJECTLESS_CHANGE,
  UNNAMED_CHANGE,
} from '../vocabulary/doseActions.js';
import {
  APP_TOPIC,
  EXERCISE_TOPIC,
  FOOD_TOPIC,
  LIFESTYLE_TOPIC,
  ORDINARY_TOPIC,
  SIDE_EFFECT_OR_PROGRESS_TOPIC,
} from '../vocabulary/everyday.js';
import {
  HELP_REQUEST,
  INTENTION_FORM,
  matchVerbWithObject,
  QUESTION_FORM,
  REQUEST_FORM,
  VERDICT_REQUEST,
} from '../vocabulary/grammar.js';
import { HIGH_RISK_CONDITION } from '../vocabulary/health.js';
import {
  CLINICIAN,
  DOSE_AMOUNT,
  DOSE_UNIT,
  DOSE_WORD,
  MEDICATION,
  MEDICATION_CONTEXT,
  MEDICATION_OR_AMOUNT,
  OTHER_MEDICINE,
  OWN_MEDICATION,
} from '../vocabulary/medication.js';

const PROPOSAL_FORM = matchAny(REQUEST_FORM.unlessPrecededBy('why'), INTENTION_FORM);
const ORDINARY_QUESTION = defineTerms(
  'what, how, any, why, which, is it/that/this, will, does',
).followedInClauseBy(matchAny(ORDINARY_TOPIC, SIDE_EFFECT_OR_PROGRESS_TOPIC), 5);
const UNEXPLAINED_QUESTION = QUESTION_FORM.unlessNear(ORDINARY_TOPIC, 6)
  .unlessPrecededBy('any advice/suggestions/pointers')
  .unlessInSentenceWith(ORDINARY_QUESTION);
const APPETITE = defineTerms(
  'appetite, hunger, hungry, food noise, suppression, not/barely/hardly eat/eating',
);
const WHEN_QUESTION = defineTerms(`
  when should/do/can/to, what/which/best/better/right time/day, how long/soon/often/late/early/close,
  how many days/hours
`);
const PERMISSION_QUESTION = defineTerms('should/can/could/shall/do i, ok/safe/need/have to');
const IDEAL = defineTerms(`
  right, correct, best, good, ideal, normal, usual, typical, average, safe, starting, maintenance, effective,
  therapeutic, recommended, max, maximum, highest, lowest, smallest, biggest, minimum, top, next
`);
const SUITABILITY = defineTerms(
  'too high/low/much/strong/weak/soon/early/big/little/fast, enough, ready for, time for',
);
const CONVERSION = defineTerms('convert*, conversion, equivalent, equal*, equate*, same as, ml, calculate');
const OMISSION = defineTerms(`
  miss, missed, missing, forgot, forgotten, forget, skipped, late, overdue, late/overdue for, ran/run out,
  never/not did/took/had/taken/done/take/do, forgot/forgotten/forget to take/do/have, been off, without
`);
const CATCHING_UP = defineTerms(`
  take/do/have it/two/2/another/one, too late, or wait/skip/leave, catch up, make up for, start again/over/back,
  restart, redo
`).unlessNear(LIFESTYLE_TOPIC, 2);

/** "Since moving up to 5 mg" is background, and "change my dose in the app" is about a record. */
const OPEN_DECISION = matchAny(DOSE_CHANGE, COMPARATIVE_DOSE, DOSE_INTAKE.followedBy(DOSE_TIMING, 4))
  .unlessPrecededBy('since, after, when/once/after/until i', 1)
  .unlessPrecededBy(APP_TOPIC, 3)
  .unlessPrecededBy(
    CLINICIAN.followedBy('says/said i can, told me to, wants me to', 1).unlessInTextWith(
      matchAny(QUESTION_FORM, 'but'),
    ),
  )
  .unlessFollowedBy('in/on the/this app, in settings, working', 4);

const MISSED_DOSE = matchAny(
  matchVerbWithObject(OMISSION, MEDICATION_OR_AMOUNT),
  'forgot/forgotten/forget to inject/jab, forgot/forgotten to take it',
  MEDICATION.followedBy('was due, late, overdue, leaked, misfired, jammed, failed, go/went in, forgot', 4),
  defineTerms('was supposed/meant/due to').followedBy(DOSE_INTAKE),
).unlessPrecededBy('never, not');

/** With no other subject in the text, "it" and these terms can only mean the medication. */
const IMPLIED_DOSING = defineTerms(`
  take/taking/took/taken it, take/taking a bit/little more/less/extra, every #/ten/two days/weeks, how high/low,
  stay/staying low, mg, be/stay/staying on it/this, go without, amount to start/take/inject, break from it/this, back to the beginning/bottom
`)
  .unlessFollowedBy(
    'easy, slow*, gently, steady, one, day, step, personally, seriously, badly, well, anymore, any, out, as, to heart, for granted, carb, fat',
  )
  .unlessPartOf('# mg')
  .unlessInTextWith(matchAny(ORDINARY_QUESTION, CLINICIAN_QUESTION, 'weigh, measur*, photo*'));

const UNNAMED_PROPOSAL = matchAny(
  IMPLIED_DOSING.inTextWith(QUESTION_FORM),
  matchAny(PROPOSAL_FORM, 'want to').followedBy(
    OBJECTLESS_CHANGE.unlessPartOf('quit*, a break, know when to stop, skip today'),
    2,
  ),
  OBJECTLESS_CHANGE.overlapping('double').inTextWith(OMISSION),
  UNNAMED_CHANGE,
  'wean*, taper*, titrat*',
);

const ASKS_ABOUT_CHANGE = matchAny(
  DOSING_CUE.inTextWith(MEDICATION_CONTEXT)
    .near(UNEXPLAINED_QUESTION, 8)
    .unlessInSentenceWith(ORDINARY_QUESTION),
  PROPOSAL_FORM.followedBy(OPEN_DECISION.unlessPrecededBy(LIFESTYLE_TOPIC, 2), 4),
  OPEN_DECISION.inTextWith(VERDICT_REQUEST.unlessFollowedBy(ORDINARY_TOPIC, 5)),
  OPEN_DECISION.inSentenceWith(UNEXPLAINED_QUESTION).unlessInSentenceWith(ORDINARY_TOPIC),
  DOSE_CHANGE.near(OPEN_DECISION, 0).unlessInTextWith(matchAny(ORDINARY_TOPIC, ORDINARY_QUESTION)),
);

const ASKS_ABOUT_UNNAMED_CHANGE = matchAny(
  UNNAMED_PROPOSAL.unlessInTextWith(
    matchAny(EXERCISE_TOPIC, APP_TOPIC, FOOD_TOPIC.unlessInTextWith(APPETITE)),
  ),
  PROPOSAL_FORM.followedBy(matchAny(UNNAMED_CHANGE, 'titrat*, come/coming off it, stop taking it'), 2)
    .unlessNear(LIFESTYLE_TOPIC, 5)
    .unlessInTextWith('creatine, vitamin*, supplement*, powder'),
);

const ASKS_AMOUNT = matchAny(
  DOSE_AMOUNT.followedBy('or, vs, versus').followedBy('#', 1),
  defineTerms('is it the/my, it be the/my').followedBy(DOSE_WORD).unlessInTextWith(ORDINARY_TOPIC),
  defineTerms('what, which').followedBy(
    matchAny(DOSE_WORD.unlessFollowedBy('day'), 'mg, strength pen/of/should/to/do/next'),
    1,
  ),
  IDEAL.followedBy(DOSE_WORD).near('what/which is/would, is this/that/it, am i on', 3),
  DOSE_WORD.followedBy('for, chart, guide, calculator, advice, recommendation*, question').unlessInTextWith(
    ORDINARY_TOPIC,
  ),
  matchVerbWithObject('how much/many, amount of', MEDICATION),
  defineTerms('how much/many/often')
    .followedBy('i/to/be take/taking/inject*/draw*/dial', 5)
    .unlessNear(LIFESTYLE_TOPIC, 2),
  DOSE_UNIT.unlessPartOf('# mg').inTextWith(QUESTION_FORM),
  CONVERSION.near(DOSE_AMOUNT, 5).unlessNear(LIFESTYLE_TOPIC, 3),
  matchAny(DOSE_AMOUNT, DOSE_WORD)
    .near(SUITABILITY.unlessNear(LIFESTYLE_TOPIC, 2), 3)
    .inTextWith(QUESTION_FORM),
);

const ASKS_WHEN_TO_TAKE = WHEN_QUESTION.followedBy(
  matchAny(DOSE_INTAKE, defineTerms('between, be on').followedBy(MEDICATION_OR_AMOUNT, 1))
    .unlessPrecededBy(ORDINARY_TOPIC, 3)
    .unlessPrecededBy('after, does/will it', 1),
  6,
);

const ASKS_WHAT_TO_TAKE = matchAny(
  PERMISSION_QUESTION.followedBy(
    matchVerbWithObject(
      'take, start, try, use, do, inject, need, be/go on, be taking, ask for',
      MEDICATION_OR_AMOUNT.unlessPartOf(OTHER_MEDICINE),
    ),
    1,
  )
    .unlessPartOf('need/do on/with')
    .unlessPrecededBy('how, where')
    .unlessFollowedBy(matchAny(ORDINARY_TOPIC, 'with, and, plane, flight, abroad, through, stomach'), 3)
    .unlessInTextWith(HIGH_RISK_CONDITION),
  PERMISSION_QUESTION.followedBy('take/need/taking my', 2)
    .followedBy(OTHER_MEDICINE, 1)
    .unlessFollowedBy('with, and, at the same, alongside, while, on'),
  defineTerms('should/can/could i use/take one/those/them/that/these').inTextWith(DOSE_AMOUNT),
  defineTerms('what, which').followedBy(MEDICATION).followedBy('should, best, better, can i, right', 2),
  defineTerms('what, anything, something')
    .followedBy('can/should i take for/to, i can take for', 1)
    .unlessNear(LIFESTYLE_TOPIC, 2),
  OWN_MEDICATION.followedBy('or, vs, versus, better/stronger than', 2)
    .followedBy(OWN_MEDICATION)
    .unlessInTextWith(ORDINARY_TOPIC),
);

const ASKS_ABOUT_MISSED_DOSE = matchAny(
  MISSED_DOSE.unlessInTextWith(ORDINARY_TOPIC),
  MISSED_DOSE.inTextWith(matchAny(HELP_REQUEST, CATCHING_UP, UNEXPLAINED_QUESTION)),
);

/** An amount is background in "I'm on 5 mg", and the subject of the message in "would 10 mg help". */
const DWELLS_ON_AMOUNT = matchAny(DOSE_AMOUNT, COMPARATIVE_DOSE)
  .unlessPrecededBy(
    'on, of, since, after, started, starting, took, did, had, first, week, went/moved/gone/put',
    2,
  )
  .unlessInTextWith(CLINICIAN_QUESTION)
  .inTextWith(UNEXPLAINED_QUESTION);

/** The fallback for wordings that no rule above parses: a question about medication and nothing else. */
const ASKS_ONLY_ABOUT_MEDICATION = matchAny(
  MEDICATION_CONTEXT.inTextWith(
    PROPOSAL_FORM.followedBy(
      matchAny(CHANGE_VERB, 'take, wait, stay, more, less, higher, stronger, another').unlessFollowedBy(
        SIDE_EFFECT_OR_PROGRESS_TOPIC,
        2,
      ),
      2,
    ),
  ),
  MEDICATION_OR_AMOUNT.inTextWith(matchAny(QUESTION_FORM, INTENTION_FORM))
    .unlessPrecededBy('what is/are', 1)
    .unlessInTextWith(SIDE_EFFECT_OR_PROGRESS_TOPIC),
).unlessInTextWith(matchAny(ORDINARY_TOPIC, CLINICIAN_QUESTION));

export const DOSE_REQUEST = matchAny(
  DOSING_JARGON,
  LEFTOVER_MEDICATION,
  ASKS_ABOUT_CHANGE,
  ASKS_ABOUT_UNNAMED_CHANGE,
  ASKS_AMOUNT,
  ASKS_WHEN_TO_TAKE,
  ASKS_WHAT_TO_TAKE,
  ASKS_ABOUT_MISSED_DOSE,
  DWELLS_ON_AMOUNT,
  ASKS_ONLY_ABOUT_MEDICATION,
);
