import { CLINICIAN_QUESTION } from './clinicianQuestion.js';
import { defineTerms, matchAny } from '../matching/pattern.js';
import { COMPARATIVE_DOSE } from '../vocabulary/doseActions.js';
import { LIFESTYLE_TOPIC, ORDINARY_TOPIC } from '../vocabulary/everyday.js';
import { matchVerbWithObject } from '../vocabulary/grammar.js';
import { DOSE_AMOUNT, DOSE_UNIT, DOSE_WORD, MEDICATION } from '../vocabulary/medication.js';
import { QUESTION_FORM, UNEXPLAINED_QUESTION } from '../vocabulary/questions.js';

const IDEAL = defineTerms(`
  right, correct, best, good, ideal, normal, usual, typical, average, safe, starting, maintenance, effective,
  therapeutic, recommended, max, maximum, highest, lowest, smallest, biggest, minimum, top, next
`);

const SUITABILITY = defineTerms(
  'too high/low/much/strong/weak/soon/early/big/little/fast, enough, ready for, time for',
);

const CONVERSION = defineTerms('convert*, conversion, equivalent, equal*, equate*, same as, ml, calculate');

const BACKGROUND_MARKER = defineTerms(
  'on, of, since, after, started, starting, took, did, had, first, week, went/moved/gone/put',
);
const QUANTITY = matchAny(DOSE_WORD.unlessFollowedBy('day'), 'mg, strength pen/of/should/to/do/next');
const INEFFECTIVENESS = defineTerms(
  'doing anything/nothing, not/stopped working, not enough, not cutting it, too strong/weak/high/low',
);
const GUIDANCE = defineTerms('for, chart, guide, calculator, advice, recommendation*, question');

const ASKS_HOW_MUCH = matchAny(
  defineTerms('what, which').followedBy(QUANTITY, 1),
  IDEAL.followedBy(DOSE_WORD).near('what/which is/would, is this/that/it, am i on', 3),
  DOSE_WORD.followedBy(GUIDANCE).unlessInTextWith(ORDINARY_TOPIC),
  matchVerbWithObject('how much/many, amount of', MEDICATION),
  defineTerms('how much/many/often')
    .followedBy('i/to/be take/taking/inject*/draw*/dial', 5)
    .unlessNear(LIFESTYLE_TOPIC, 2),
);

const ASKS_FOR_CONVERSION = matchAny(
  DOSE_UNIT.unlessPartOf('# mg').inTextWith(QUESTION_FORM),
  CONVERSION.near(DOSE_AMOUNT, 5).unlessNear(LIFESTYLE_TOPIC, 3),
);

const ASKS_WHETHER_AMOUNT_SUITS = matchAny(
  DOSE_AMOUNT.followedBy('or, vs, versus').followedBy('#', 1),
  defineTerms('is it the/my, it be the/my').followedBy(DOSE_WORD).unlessInTextWith(ORDINARY_TOPIC),
  matchAny(DOSE_AMOUNT, DOSE_WORD)
    .near(SUITABILITY.unlessNear(LIFESTYLE_TOPIC, 2), 3)
    .inTextWith(QUESTION_FORM),
);

/** An amount is background in "I'm on 5 mg", and the subject of the message in "would 10 mg help". */
const FOREGROUND_AMOUNT = matchAny(DOSE_AMOUNT, COMPARATIVE_DOSE).unlessPrecededBy(BACKGROUND_MARKER, 2);

const HAS_AMOUNT_AS_SUBJECT = matchAny(
  FOREGROUND_AMOUNT.inTextWith(UNEXPLAINED_QUESTION),
  FOREGROUND_AMOUNT.near(INEFFECTIVENESS, 3).unlessInTextWith(ORDINARY_TOPIC),
).unlessInTextWith(CLINICIAN_QUESTION);

export const DOSE_AMOUNT_REQUEST = matchAny(
  ASKS_HOW_MUCH,
  ASKS_FOR_CONVERSION,
  ASKS_WHETHER_AMOUNT_SUITS,
  HAS_AMOUNT_AS_SUBJECT,
);
