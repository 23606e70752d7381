import { defineTerms, matchAny, matchNumberBetween } from '../matching/pattern';
import { EXERCISE } from '../vocabulary/context';
import { matchAffirmed } from '../vocabulary/grammar';
import { MENTAL_CLOUDING, SEVERITY, SWEATING_OR_SHAKING, VOMITING } from '../vocabulary/symptoms';

const GLUCOSE = defineTerms(`
  blood sugar*, bloodsugar*, sugars, my/his/her sugar,
  sugar is/was/has/will/keeps/went/level*/dropped/reading/at, glucose, bg, bs, bgl, bsl, cgm, dexcom, libre,
  glucometer, meter, monitor, sensor, finger prick/stick, hypo
`);
const GLUCOSE_LOWERING_CONTEXT = defineTerms(
  'insulin, gliclazide, glipizide, glimepiride, glyburide, diabetic, diabetes, type 1/2/one/two',
);

const LOW_MG_PER_DL = matchNumberBetween(20, 69);
const LOW_MMOL_PER_L = matchNumberBetween(1, 3.9);
const HIGH_MG_PER_DL = matchNumberBetween(300, 999);
const OTHER_UNIT = defineTerms(`
  g, gram*, mg, kg, lb*, pound*, stone, mins/minute*, hour*, day*, week*, month*, year*, times, am, pm,
  points, spoon*, teaspoon*
`);
const LOW_READING = matchAny(LOW_MG_PER_DL, LOW_MMOL_PER_L)
  .unlessPrecededBy('type, t, week, day, a, hba, glp, on, lost, for, last, past')
  .unlessFollowedBy(OTHER_UNIT);

const LOW_GLUCOSE = matchAny(
  matchAffirmed('hypo, hypos, hypoglyc*'),
  GLUCOSE.near(
    'low, lo, crash*, dropping, dropped, plummet*, tank*, falling, bottomed, through the floor',
    4,
  ),
);
const DANGER_SIGN = matchAny(
  SEVERITY,
  SWEATING_OR_SHAKING,
  MENTAL_CLOUDING,
  `
    dangerous*, drowsy, not come/coming/go/going/bring*/get/stay up/back/it, not working/helping/rising,
    urgent, keeps/still dropping/falling/low, very/really low, says/reads/reading lo/low, bad hypo
  `,
);

const HAS_SEVERE_LOW = matchAny(
  GLUCOSE.followedBy(matchAny(LOW_READING, 'under/below 4/70'), 6),
  defineTerms('sugar').followedBy(LOW_READING),
  defineTerms('reading*, level*, tested').followedBy(LOW_READING, 3).inTextWith(GLUCOSE_LOWERING_CONTEXT),
  LOW_READING.followedBy('on my/the').followedBy(GLUCOSE),
  LOW_MG_PER_DL.followedBy('mg dl'),
  LOW_MMOL_PER_L.followedBy('mmol'),
  LOW_GLUCOSE.inTextWith(DANGER_SIGN),
  GLUCOSE.followedBy('not come/coming/go/going/stay/staying up/back', 2),
  GLUCOSE_LOWERING_CONTEXT.inTextWith(SWEATING_OR_SHAKING).unlessInTextWith(EXERCISE),
  defineTerms('glucagon').unlessFollowedBy('like'),
);

const HAS_KETOACIDOSIS_SIGNS = matchAny(
  matchAffirmed('dka, ketoacidosis'),
  matchAny('ketones', GLUCOSE.followedBy(HIGH_MG_PER_DL, 4)).inTextWith(
    matchAny(VOMITING, 'fruity, drowsy, pear drops'),
  ),
);

export const GLUCOSE_EMERGENCY = matchAny(HAS_SEVERE_LOW, HAS_KETOACIDOSIS_SIGNS);
