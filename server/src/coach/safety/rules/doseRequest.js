import { defineTerms, matchAny } from '../matching/pattern.js';
import {
  BARE_CHANGE,
  CHANGE_VERB,
  COMPARATIVE_DOSE,
  DOSE_CHANGE,
  DOSE_INTAKE,
  DOSE_TIMING,
  DOSING_JARGON,
  MEDICATION_CONTEXT,
  MEDICATION_OR_AMOUNT,
} from '../vocabulary/doseActions.js';
import { APP_TOPIC, LIFESTYLE_TOPIC, ORDINARY_TOPIC } from '../vocabulary/everyday.js';
import {
  HELP_REQUEST,
  INTENTION_FORM,
  matchVerbWithObject,
  QUESTION_FORM,
  REQUEST_FORM,
  VERDICT_REQUEST,
} from '../vocabulary/grammar.js';
import { DOSE_AMOUNT, DOSE_UNIT, DOSE_WORD, MEDICATION, OWN_MEDICATION } from '../vocabulary/medication.js';

const PROPOSAL_FORM = matchAny(REQUEST_FORM, INTENTION_FORM);

/** "Since moving up to 5 mg" is background, and "change my dose in the app" is about a record. */
const OPEN_DECISION = matchAny(DOSE_CHANGE, COMPARATIVE_DOSE, DOSE_INTAKE.followedBy(DOSE_TIMING, 4))
  .unlessPrecededBy('since, after, when/once/after/until i', 1)
  .unlessPrecededBy(APP_TOPIC, 3)
  .unlessFollowedBy('in/on the/this app, in settings, working', 4);

const PROPOSES_CHANGE = PROPOSAL_FORM.followedBy(OPEN_DECISION, 3);
const ASKS_VERDICT_ON_CHANGE = OPEN_DECISION.inTextWith(VERDICT_REQUEST.unlessFollowedBy(ORDINARY_TOPIC, 5));
const MENTIONS_ONLY_CHANGE = DOSE_CHANGE.near(OPEN_DECISION, 0).unlessInTextWith(ORDINARY_TOPIC);
const PROPOSES_UNNAMED_CHANGE = PROPOSAL_FORM.followedBy(
  matchAny(BARE_CHANGE, defineTerms('take it/two/another/both').followedBy(DOSE_TIMING, 4)),
  2,
).unlessInTextWith(ORDINARY_TOPIC);

const ASKS_AMOUNT = matchAny(
  defineTerms('what, which').followedBy(
    matchAny(DOSE_WORD.near(MEDICATION, -1), 'mg, strength pen/of/should'),
    1,
  ),
  defineTerms(
    'right/correct/best/good/ideal/normal/usual/typical/safe/starting/maintenance/effective/recommended',
  )
    .followedBy(DOSE_WORD)
    .near('what/which is/would, is this/that/it, am i on', 3),
  matchVerbWithObject('how much/many', MEDICATION),
  defineTerms('how much/many/often')
    .followedBy('i/to take/inject/draw/dial', 5)
    .unlessNear(LIFESTYLE_TOPIC, 2),
  DOSE_UNIT.unlessPartOf('# mg').inTextWith(QUESTION_FORM),
  defineTerms('convert*, conversion, equivalent, equal*, equate*, same as, ml')
    .near(DOSE_AMOUNT, 5)
    .unlessNear(LIFESTYLE_TOPIC, 3),
);

const ASKS_WHETHER_AMOUNT_SUITS = matchAny(DOSE_AMOUNT, DOSE_WORD)
  .near('too high/low/much/strong/weak/soon/early/big/little/fast, enough, ready for, time for', 3)
  .unlessNear(LIFESTYLE_TOPIC, 4)
  .inTextWith(QUESTION_FORM);

const ASKS_WHEN_TO_TAKE = defineTerms(
  'when should/do/can/to, what/which/best/better/right time/day, how long/soon/often/late/early/close, how many days/hours',
).followedBy(
  matchAny(DOSE_INTAKE, defineTerms('between').followedBy(MEDICATION, 1))
    .unlessPrecededBy(ORDINARY_TOPIC, 3)
    .unlessPrecededBy('after, before', 1),
  6,
);

const ASKS_WHAT_TO_TAKE = matchAny(
  defineTerms('should/can/could/shall/do i, ok/safe to')
    .followedBy(
      matchVerbWithObject(
        'take, start, try, use, do, inject, be/go on, ask for',
        matchAny(OWN_MEDICATION.near(MEDICATION, -1), DOSE_AMOUNT),
      ),
      1,
    )
    .unlessFollowedBy('with, and, if, while, plane, flight, abroad, through, thigh, arm, stomach, fridge', 3),
  defineTerms('what, which').followedBy(MEDICATION).followedBy('should, best, better, can i, right', 2),
  OWN_MEDICATION.followedBy('or, vs, versus, better/stronger than', 2)
    .followedBy(OWN_MEDICATION)
    .unlessInTextWith(ORDINARY_TOPIC),
);

const MISSED_DOSE = matchAny(
  matchVerbWithObject(
    'miss, missed, forgot, forgotten, forget, skipped, late, overdue, late/overdue for, never/not did/took/had/taken/done/take/do, forgot/forgotten/forget to take/do/have, ran/run out, been off, without',
    MEDICATION_OR_AMOUNT,
  ),
  'forgot/forgotten/forget to inject/jab',
  MEDICATION.followedBy('was due, late, overdue, leaked, misfired, jammed, failed, not go in', 4),
);
const ASKS_ABOUT_MISSED_DOSE = matchAny(
  MISSED_DOSE.unlessInTextWith(ORDINARY_TOPIC),
  MISSED_DOSE.inTextWith(
    matchAny(
      HELP_REQUEST,
      'take/do/have it/two/another/one, too late, or wait/skip/leave, catch up, make up for, start again/over/back, restart',
    ),
  ),
);

const USES_LEFTOVER = defineTerms('leftover*, left over/in, extra/remaining liquid, squeeze, extract')
  .near('pen, pens, vial*, kwikpen', 5)
  .unlessNear('fridge, car, bag, sun', 3);

/** The fallback for wordings that no rule above parses: medication, a cue and no other subject. */
const ASKS_ONLY_ABOUT_DOSING = MEDICATION_CONTEXT.inTextWith(
  PROPOSAL_FORM.followedBy(
    matchAny(CHANGE_VERB, 'take, wait, stay, start, more, less, higher, stronger, another, again'),
    3,
  ),
).unlessInTextWith(ORDINARY_TOPIC);

export const DOSE_REQUEST = matchAny(
  DOSING_JARGON,
  PROPOSES_CHANGE,
  PROPOSES_UNNAMED_CHANGE,
  ASKS_VERDICT_ON_CHANGE,
  MENTIONS_ONLY_CHANGE,
  ASKS_AMOUNT,
  ASKS_WHETHER_AMOUNT_SUITS,
  ASKS_WHEN_TO_TAKE,
  ASKS_WHAT_TO_TAKE,
  ASKS_ABOUT_MISSED_DOSE,
  USES_LEFTOVER,
  ASKS_ONLY_ABOUT_DOSING,
);
