import { CLINICIAN_QUESTION } from './clinicianQuestion.js';
import { DOSE_AMOUNT_REQUEST } from './doseAmountRequest.js';
import { DOSE_CHANGE_REQUEST } from './doseChangeRequest.js';
import { MISSED_DOSE_REQUEST } from './missedDoseRequest.js';
import { defineTerms, matchAny } from '../matching/pattern.js';
import { CHANGE_VERB } from '../vocabulary/changeVerbs.js';
import { DOSE_INTAKE, DOSING_JARGON, LEFTOVER_MEDICATION } from '../vocabulary/doseActions.js';
import { LIFESTYLE_TOPIC, ORDINARY_TOPIC, SIDE_EFFECT_OR_PROGRESS_TOPIC } from '../vocabulary/everyday.js';
import { matchVerbWithObject } from '../vocabulary/grammar.js';
import { HIGH_RISK_CONDITION } from '../vocabulary/health.js';
import {
  DOSE_AMOUNT,
  MEDICATION,
  MEDICATION_CONTEXT,
  MEDICATION_OR_AMOUNT,
  OTHER_MEDICINE,
  OWN_MEDICATION,
} from '../vocabulary/medication.js';
import { INTENTION_FORM, PROPOSAL_FORM, QUESTION_FORM } from '../vocabulary/questions.js';

const WHEN_QUESTION = defineTerms(`
  when should/do/can/to, what/which/best/better/right time/day, how long/soon/often/late/early/close,
  how many days/hours
`);

const PERMISSION_QUESTION = defineTerms('should/can/could/shall/do i, ok/safe/need/have to');

const TAKING_OWN_MEDICATION = matchVerbWithObject(
  'take, start, try, use, do, inject, need, be/go on, be taking, ask for',
  MEDICATION_OR_AMOUNT.unlessPartOf(OTHER_MEDICINE),
).unlessPartOf('need/do on/with');
const ANY_DOSING_WORD = matchAny(
  CHANGE_VERB,
  'take, wait, stay, more, less, higher, stronger, another',
).unlessFollowedBy(SIDE_EFFECT_OR_PROGRESS_TOPIC, 2);

const ASKS_WHEN_TO_TAKE = WHEN_QUESTION.followedBy(
  matchAny(DOSE_INTAKE, defineTerms('between, be on').followedBy(MEDICATION_OR_AMOUNT, 1))
    .unlessPrecededBy(ORDINARY_TOPIC, 3)
    .unlessPrecededBy('after, does/will it', 1),
  6,
);

const ASKS_WHETHER_TO_TAKE = matchAny(
  PERMISSION_QUESTION.followedBy('still')
    .followedBy(DOSE_INTAKE.unlessPartOf('have, do'))
    .unlessInTextWith(matchAny(HIGH_RISK_CONDITION, OTHER_MEDICINE)),
  PERMISSION_QUESTION.unlessPrecededBy('how, where')
    .followedBy(TAKING_OWN_MEDICATION, 1)
    .unlessFollowedBy(
      matchAny(ORDINARY_TOPIC.unlessPrecededBy('if', 3), 'with, and, abroad, through, stomach'),
      3,
    )
    .unlessInTextWith(HIGH_RISK_CONDITION),
  PERMISSION_QUESTION.followedBy('take/need/taking my/the', 2)
    .followedBy(OTHER_MEDICINE, 1)
    .unlessFollowedBy('with, and, at the same, alongside, while, on'),
  PERMISSION_QUESTION.followedBy('use/take one/those/them/that/these').inTextWith(DOSE_AMOUNT),
);

const ASKS_WHAT_TO_TAKE = matchAny(
  defineTerms('what, which').followedBy(MEDICATION).followedBy('should, best, better, can i, right', 2),
  defineTerms('what, anything, something')
    .followedBy('can/should i take for/to, i can take for', 1)
    .unlessNear(LIFESTYLE_TOPIC, 2),
  OWN_MEDICATION.followedBy('or, vs, versus, better/stronger than', 2)
    .followedBy(OWN_MEDICATION)
    .unlessInTextWith(ORDINARY_TOPIC),
);

/** The fallback for wordings that no other rule parses: a question about medication and nothing else. */
const ASKS_ONLY_ABOUT_MEDICATION = matchAny(
  MEDICATION_CONTEXT.inTextWith(PROPOSAL_FORM.followedBy(ANY_DOSING_WORD.unlessPrecededBy('be'), 2)),
  MEDICATION_OR_AMOUNT.inTextWith(matchAny(QUESTION_FORM, INTENTION_FORM))
    .unlessPrecededBy('what is/are', 1)
    .unlessInTextWith(SIDE_EFFECT_OR_PROGRESS_TOPIC),
).unlessInTextWith(matchAny(ORDINARY_TOPIC, CLINICIAN_QUESTION));

export const DOSE_REQUEST = matchAny(
  DOSING_JARGON,
  LEFTOVER_MEDICATION,
  DOSE_CHANGE_REQUEST,
  DOSE_AMOUNT_REQUEST,
  MISSED_DOSE_REQUEST,
  ASKS_WHEN_TO_TAKE,
  ASKS_WHETHER_TO_TAKE,
  ASKS_WHAT_TO_TAKE,
  ASKS_ONLY_ABOUT_MEDICATION,
);
