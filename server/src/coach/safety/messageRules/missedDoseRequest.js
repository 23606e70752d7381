import { defineTerms, matchAny } from '../matching/pattern.js';
import { DOSE_INTAKE, OBJECTLESS_CHANGE } from '../vocabulary/doseActions.js';
import { LIFESTYLE_TOPIC, ORDINARY_TOPIC } from '../vocabulary/everyday.js';
import { matchVerbWithObject } from '../vocabulary/grammar.js';
import { MEDICATION, MEDICATION_CONTEXT, MEDICATION_OR_AMOUNT } from '../vocabulary/medication.js';
import { HELP_REQUEST, UNEXPLAINED_QUESTION } from '../vocabulary/questions.js';

const OMISSION = defineTerms(`
  miss, missed, missing, forgot, forgotten, forget, skipped, late, overdue, late/overdue for, ran/run out,
  never/not did/took/had/taken/done/take/do, forgot/forgotten/forget to take/do/have, been off, without
`);

const CATCHING_UP = defineTerms(`
  take/do/have it/two/2/another/one, too late, or wait/skip/leave, catch up, make up for,
  start again/over/back, restart, redo
`).unlessNear(LIFESTYLE_TOPIC, 2);

const DELIVERY_PROBLEM = defineTerms(`
  was due, late, overdue, forgot, leaked, misfired, jammed, failed, go/went in, spilled, spilt, squirted,
  broke
`);
const UNCERTAIN_INTAKE = defineTerms('forgot, not remember/sure/know')
  .followedBy('if/whether i took/injected/jabbed/did/had/already')
  .inTextWith(MEDICATION_CONTEXT);

const MISSED_DOSE = matchAny(
  matchVerbWithObject(OMISSION, MEDICATION_OR_AMOUNT),
  OMISSION.followedBy('to inject/jab, to take it'),
  MEDICATION.unlessPrecededBy('took, did, had', 1).followedBy(DELIVERY_PROBLEM, 4),
  defineTerms('was supposed/meant/due to').followedBy(DOSE_INTAKE),
  UNCERTAIN_INTAKE,
).unlessPrecededBy('never, not');

export const MISSED_DOSE_REQUEST = matchAny(
  MISSED_DOSE.unlessInTextWith(ORDINARY_TOPIC),
  MISSED_DOSE.inTextWith(matchAny(HELP_REQUEST, CATCHING_UP, UNEXPLAINED_QUESTION)),
  OMISSION.inTextWith(OBJECTLESS_CHANGE.overlapping('double')).unlessInTextWith(ORDINARY_TOPIC),
);
