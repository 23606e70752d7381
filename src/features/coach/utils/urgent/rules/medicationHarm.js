import { defineTerms, matchAny, matchNumberBetween } from '../matching/pattern';
import { INJECTION_SITE, MEDICATION } from '../vocabulary/context';
import { matchAffirmed } from '../vocabulary/grammar';
import { FEVER, SEVERITY, SWEATING_OR_SHAKING, VOMITING } from '../vocabulary/symptoms';

/** Past tenses only: "can I take two" is a dose question, which the server refers. */
const PAST_INTAKE = matchAffirmed(`
  took, taken, injected, jabbed, dosed, pinned, swallowed, gave/given myself/me/him/her/himself/herself, drew,
  drawn, dialled, dialed, used, did, done, had, downed, been taking/injecting/doing/using
`)
  .unlessPrecededBy('if i')
  .unlessFollowedBy('not, i, you');
const MISTAKE = defineTerms(
  'accidentally, by accident/mistake, mistakenly, messed/screwed/mixed up, misread, without realis*/realiz*',
);
const EXCESS = defineTerms(`
  too much/many, double, triple, #/two/three/four/five/ten times/x my/the/what/as/more, twice my/the/what/as,
  whole/entire pen/vial/bottle/box/pack*/strip/syringe/months, full vial/bottle/syringe, handful, all my/the,
  more than i should/was/meant, more than prescribed, wrong dose/pen/strength/amount/insulin
`).unlessPartOf('all my/the doses/jabs/shots/injection/meds');
const REPEAT = defineTerms('twice, two, 2, three, 3, 4, four, second, another, again, extra, both');
const SHORT_INTERVAL = defineTerms(
  'same day/night/morning, in one/a/1 day/go/night, at once, back to back, hours apart, already, days in a row, forgot i',
);

const OVERDOSE = matchAny(
  matchAffirmed('overdos*, over dose*, double/triple dosed/jabbed, oded').unlessFollowedBy(
    'on protein/carbs/sugar/chocolate/coffee/caffeine/cheese/fibre/fiber',
  ),
  PAST_INTAKE.followedBy(EXCESS, 3)
    .near(MEDICATION, 2)
    .unlessFollowedBy(
      'food, wine, to, coffee, sugar, cake, pizza, carbs, drinks, snacks, time, water, steps, protein, workouts, exercises, nausea, side',
    ),
  defineTerms('injected, jabbed, dosed, drew up').followedBy(EXCESS, 3),
  defineTerms('took/taken too much/many, took/taken way/far too much/many').unlessFollowedBy(
    'on, time, food, days, rest*, breaks, weight, steps, bites',
    2,
  ),
  PAST_INTAKE.followedBy(matchAny(REPEAT, 'instead of, #'), 4)
    .near(matchAny(MEDICATION, 'injected, jabbed'), 2)
    .near(MISTAKE, 8)
    .unlessInTextWith('log, logged, app, entered, tapped'),
  PAST_INTAKE.followedBy(REPEAT, 3)
    .near(matchAny(MEDICATION, 'injected, jabbed'), 6)
    .near(SHORT_INTERVAL, 8)
    .unlessFollowedBy('workout*, walk*, meal*, litre*, liter*, glass*, weeks, months, lb*, kg', 1),
  PAST_INTAKE.followedBy(MEDICATION, 2).followedBy('twice, instead of #, not #', 1),
  defineTerms('injected/jabbed twice, injected/jabbed myself twice'),
  defineTerms('took, taken, injected, swallowed')
    .followedBy('two/three/four/2/3/4 doses/shots/jabs/injection/pens')
    .unlessPrecededBy('if i, only')
    .unlessFollowedBy('so far, now, and', 2),
  defineTerms('took, taken, swallowed, downed')
    .followedBy(matchNumberBetween(5, 200), 2)
    .followedBy('pills, tablets, rybelsus, paracetamol, tylenol, metformin', 3),
  PAST_INTAKE.followedBy('every day, daily, everyday', 4).inTextWith(
    'instead of weekly/once, not weekly, is/was/be weekly, thought it was daily, be once a week',
  ),
);

const CHILD_EXPOSURE = defineTerms(
  'toddler, child, kid, baby, son, daughter, grandson, granddaughter, grandchild, year/yr old, # yo',
)
  .followedBy('swallowed, ate, eaten, chewed, injected, jabbed, stuck, pricked, got hold/into', 4)
  .near(MEDICATION, 4);

const GLUCOSE = defineTerms(
  'blood sugar*, sugars, my/his/her sugar, sugar is/was/level*/dropped/reading, glucose, bg, bs, bgl, cgm, dexcom, libre, glucometer, meter, hypo',
);
/** Below 70 mg/dl or 3.9 mmol/l. */
const LOW_READING = matchAny(matchNumberBetween(20, 69), matchNumberBetween(1, 3.9))
  .unlessPrecededBy('type, t, week, day, a, on, lost, for, last, past')
  .unlessFollowedBy(
    'g, gram*, mg, kg, lb*, pound*, stone, min*, hour*, day*, week*, month*, year*, times, am, pm, points, spoon*, teaspoon*',
  );
const LOW_GLUCOSE = matchAny(
  matchAffirmed('hypo, hypoglyc*'),
  GLUCOSE.near('low, lo, crash*, dropping, plummet*, tank*, falling', 4),
);

const DANGEROUS_GLUCOSE = matchAny(
  GLUCOSE.followedBy(LOW_READING, 5),
  LOW_READING.followedBy('on my/the').followedBy(GLUCOSE),
  matchAny(matchNumberBetween(20, 69).followedBy('mg dl'), matchNumberBetween(1, 3.9).followedBy('mmol')),
  LOW_GLUCOSE.inTextWith(
    matchAny(
      SEVERITY,
      SWEATING_OR_SHAKING,
      'dangerous*, confused, drowsy, glucagon, not come/coming/go/going/bring*/get up/back/it, not working/helping/rising, keeps dropping/falling, still dropping/falling, urgent, very/really low, says/reads/reading lo/low',
    ),
  ),
  matchAffirmed('dka, ketoacidosis'),
  matchAny('ketones', GLUCOSE.followedBy(matchNumberBetween(300, 999), 4)).inTextWith(
    matchAny(VOMITING, 'fruity, drowsy, pear drops'),
  ),
);

const SPREADING_INFECTION = matchAny(
  'red streak*/line/lines, sepsis, septic',
  INJECTION_SITE.inTextWith('pus, oozing, hot, spreading, infected').inTextWith(FEVER),
);

export const MEDICATION_EMERGENCY = matchAny(
  OVERDOSE,
  CHILD_EXPOSURE,
  DANGEROUS_GLUCOSE,
  SPREADING_INFECTION,
);
