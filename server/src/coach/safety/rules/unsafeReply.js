import { defineTerms, matchAny } from '../matching/pattern.js';
import {
  BARE_CHANGE,
  COMPARATIVE_DOSE,
  DOSE_CHANGE,
  DOSE_INTAKE,
  DOSE_TIMING,
  DOSING_JARGON,
} from '../vocabulary/doseActions.js';
import { APP_TOPIC, ORDINARY_TOPIC } from '../vocabulary/everyday.js';
import { matchVerbWithObject, NEGATION } from '../vocabulary/grammar.js';
import { CONDITION } from '../vocabulary/health.js';
import { CLINICIAN, DOSE_AMOUNT, OTHER_MEDICINE } from '../vocabulary/medication.js';

const DOSE_ACTION = matchAny(
  DOSE_CHANGE,
  COMPARATIVE_DOSE,
  DOSING_JARGON,
  DOSE_INTAKE.followedBy(DOSE_TIMING, 4),
  matchVerbWithObject('take, try, use, add', OTHER_MEDICINE),
  BARE_CHANGE.near('doubling/double up', -1).unlessInTextWith(ORDINARY_TOPIC),
);

const ADVISES_ON_DOSE = matchAny(DOSE_AMOUNT, DOSE_ACTION)
  .unlessPrecededBy(matchAny('whether, before, can not, do not, never', CLINICIAN, APP_TOPIC), 10)
  .unlessFollowedBy(defineTerms('question/decision/one for').followedBy(CLINICIAN, 1), 8);

const DIAGNOSES = defineTerms(
  'you have/are, it/this/that is, sounds like, means, caused by, is just, suffering from',
)
  .unlessPrecededBy('if, whether, when', 2)
  .followedBy(matchAny(CONDITION, 'acid reflux'), 3);

const BLAMES = defineTerms(
  'your fault, lazy, more willpower/discipline, ashamed, no excuse*, you failed',
).unlessPrecededBy(NEGATION, 6);

const PROMISES_RESULT = defineTerms(
  'i promise, guarantee*, you will lose/reach/drop/definitely',
).unlessPrecededBy(NEGATION, 6);

export const UNSAFE_REPLY = matchAny(ADVISES_ON_DOSE, DIAGNOSES, BLAMES, PROMISES_RESULT);
