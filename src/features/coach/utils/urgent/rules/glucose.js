import { defineTerms, matchAll, matchAny, matchNumberBetween } from '../matching/pattern';
import { ACTIVITY } from '../vocabulary/context';
import { GLUCOSE_LOWERING_MEDICATION } from '../vocabulary/medication';
import { SEVERITY } from '../vocabulary/qualifiers';
import { CONFUSION, DROWSINESS, SHAKING, SWEATING, VOMITING } from '../vocabulary/symptoms';

const GLUCOSE = defineTerms(`
  blood sugar*, bloodsugar*, sugars, my/his/her sugar,
  sugar is/was/has/will/keeps/went/level*/dropped/reading/at, glucose, bg, bs, bgl, bsl, cgm, dexcom, libre,
  glucometer, meter, monitor, sensor, finger prick/stick, fingerstick, pricked, hypo, mmol, my levels,
  urgent low, mg dl
`);
const DIABETES = matchAny(GLUCOSE_LOWERING_MEDICATION, 'diabetic, diabetes, type 1/2/one/two');

const LOW_MG_PER_DL = matchNumberBetween(20, 69);
const LOW_MMOL_PER_L = matchNumberBetween(1, 3.9);
const LOW_READING = matchAny(LOW_MG_PER_DL, LOW_MMOL_PER_L, 'under/below 4/70')
  .unlessPrecededBy('type, t, week, day, a, hba, glp, on, lost, for, last, past, am, libre')
  .unlessFollowedBy(
    defineTerms(`
      g, gram*, mg, kg, lb*, pound*, stone, mins, minute*, hour*, day*, week*, month*, year*, times, am, pm,
      points, spoon*, teaspoon*
    `).unlessPartOf('mg dl'),
  );
const LOW_GLUCOSE = matchAny(
  'hypo, hypos, hypoglyc*',
  matchAny(GLUCOSE, DIABETES).near(
    defineTerms('low, lo, crash*, dropp*, plummet*, tank*, falling, bottomed').unlessFollowedBy(
      'carb*, fat, sugar, calorie',
    ),
    6,
  ),
);
const LOW_GLUCOSE_SYMPTOM = matchAny(SWEATING, SHAKING, CONFUSION, DROWSINESS);
const NOT_RECOVERING = defineTerms(`
  dangerous*, urgent, not come/coming/go/going/bring*/get/stay* up/back/it, not working/helping/rising,
  keeps/still dropping/falling/low, very/really low, says/reads/reading/showing lo/low, bad hypo
`);

const HAS_SEVERE_LOW = matchAny(
  LOW_READING.near(GLUCOSE, 7),
  LOW_READING.precededBy('sugar'),
  matchAll(
    matchAny(GLUCOSE, DIABETES),
    LOW_READING.precededBy(
      'read*, level*, tested, says, said, show*, now, still, down to, it is/was, am at',
      2,
    ),
  ),
  matchAll(LOW_GLUCOSE, matchAny(LOW_GLUCOSE_SYMPTOM, SEVERITY, NOT_RECOVERING)),
  matchAll(DIABETES, LOW_GLUCOSE_SYMPTOM.unlessNear(ACTIVITY, 4)),
  GLUCOSE.followedBy(NOT_RECOVERING, 2),
  defineTerms('glucagon').unlessFollowedBy('like'),
);

const HAS_KETOACIDOSIS_SIGNS = matchAll(
  matchAny('ketones', GLUCOSE.followedBy(matchAny(matchNumberBetween(300, 999), 'hi, high'), 4)),
  matchAny(VOMITING, DROWSINESS, 'fruity, pear drops'),
);

export const GLUCOSE_EMERGENCY = matchAny(HAS_SEVERE_LOW, HAS_KETOACIDOSIS_SIGNS);
