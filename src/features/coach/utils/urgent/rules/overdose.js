import { defineTerms, matchAny, matchNumberBetween } from '../matching/pattern';
import { ACTIVITY, COACHING_SUBJECT, DIET_OR_PROGRESS, MEDICATION } from '../vocabulary/context';
import { IDEATION } from '../vocabulary/distress';
import { matchAffirmed } from '../vocabulary/grammar';

/** Past tenses only: "can I take two" is a dose question, which the server refers. */
const PAST_INTAKE = matchAffirmed(`
  took, taken, injected, jabbed, dosed, pinned, swallowed, gave, given, shot myself, administered, put in,
  doubled, tripled, drew, drawn, dialled, dialed, used, did, done, had, downed, drank, popped,
  been taking/injecting/doing/using/dial*/drawing
`)
  .unlessPrecededBy('if i')
  .unlessFollowedBy('not, i, you');
const MEDICATION_OR_INJECTING = matchAny(
  MEDICATION,
  'injected, injecting, jabbed, dosed, 0.25/0.5/1.7/2.4/2.5/7.5/12.5',
);
const NON_MEDICATION_OBJECT = matchAny(
  DIET_OR_PROGRESS,
  ACTIVITY,
  `
    food, eggs, slices, scoops, lunch, dinner, wine, to eat/drink, coffee, cake, pizza, carbs, drinks, water,
    glass*, litre*, liter*, bites, time, days, weeks on/of, months on/of, rest*, breaks, side effects
  `,
);

const EXCESS = defineTerms(`
  too much/many, double, triple, quadruple, #/two/three/four/five/ten times/x my/the/what/as/more/too,
  twice my/the/what/as, whole/entire pen/vial/bottle/box/pack*/strip/syringe/months, full vial/bottle/syringe,
  full pen/dose instead/in/at/by, handful, bunch/load/loads of, all my/the pills/tablets/insulin,
  more than i should/was/meant, more than prescribed, wrong dose/pen/strength/amount/insulin,
  weeks/months worth, whole/all # weeks/doses of/at/in
`).unlessFollowedBy(NON_MEDICATION_OBJECT, 1);
const REPEAT = defineTerms(`
  twice, two, 2, three, 3, four, 4, second, another, again, extra, both, as well as, on top of
`)
  .unlessFollowedBy(NON_MEDICATION_OBJECT, 1)
  .unlessPrecededBy('my, week');
const SEVERAL_DOSES = defineTerms('two/three/four/five/2/3/4/5 doses/shots/jabs/injection/pens');
const MISTAKE = defineTerms(`
  accidentally, by/on accident/mistake, mistake, mistakenly, messed/screwed/mixed up, misread, misunderstood,
  miscalculated, realis*, realiz*, thinking it/they, forgot/forgetting/forgotten i
`);
const SHORT_INTERVAL = defineTerms(`
  same day/night/morning, in one/a/1/two/2 day/days/go/night, at once, back to back, hours apart,
  already done/had/taken/took/did/injected, days in a row, within hours, in/within # hours/hrs, in one/a week,
  in the same week
`);
const INTENDED_INSTEAD = defineTerms(
  'instead of, not, rather than, supposed/meant to, should have/be, only on, prescribed',
);
const DAILY = defineTerms('every day/morning/night, daily, everyday, days in a row, days running/straight');
const CHILD = defineTerms(
  'toddler, child, kid, baby, son, daughter, grandson, granddaughter, grandchild, year/yr old, # yo',
);

const MEDICATION_TAKEN = PAST_INTAKE.near(MEDICATION_OR_INJECTING, 6);

const NAMES_OVERDOSE = matchAffirmed('overdos*, over dose*, double/triple dosed/jabbed, oded')
  .unlessFollowedBy(
    defineTerms('on').followedBy(matchAny(DIET_OR_PROGRESS, 'chocolate, cheese, carbs, coffee')),
  )
  .unlessPrecededBy(
    `
      want/going/plan/plann*/tempted/how/like to, think*/thought* about/of, considering, wish i could, i will,
      might just
    `,
    1,
  )
  .unlessPrecededBy(IDEATION.followedBy('take/taking an', 2));

const TOOK_TOO_MUCH = matchAny(
  PAST_INTAKE.followedBy(EXCESS, 3).near(MEDICATION_OR_INJECTING, 3),
  PAST_INTAKE.followedBy(EXCESS, 7).followedBy(MEDICATION, 1),
  PAST_INTAKE.followedBy('wrong', 3).near('dialled, dialed, drew, drawn, maths, math', 0),
  defineTerms('took, taken, gave/given myself, drew/drawn/dialled/dialed up')
    .followedBy(EXCESS, 1)
    .unlessFollowedBy('on'),
  MEDICATION_TAKEN.followedBy(
    'only meant/supposed to, should only have, should have only',
    10,
  ).unlessInTextWith(COACHING_SUBJECT),
  defineTerms('misread, miscalculated, miscounted, mismeasured').inTextWith(MEDICATION_TAKEN),
  MISTAKE.followedBy('doubled, tripled', 1).inTextWith(MEDICATION),
  MEDICATION_TAKEN.followedBy('#', 3)
    .unlessFollowedBy(NON_MEDICATION_OBJECT)
    .followedBy(INTENDED_INSTEAD, 7)
    .followedBy('#', 4)
    .unlessNear(DIET_OR_PROGRESS, 2),
  MEDICATION_TAKEN.followedBy('thinking it/they was/were', 5),
  MEDICATION_TAKEN.near(MISTAKE, 3).inTextWith(`
    higher, stronger, bigger, highest, someone elses, husbands, wifes, partners, friends, doubled, more than
  `),
  MEDICATION_TAKEN.followedBy('insulin', 3).near(matchAny(MISTAKE, 'instead'), 4),
  defineTerms('took, taken, swallowed, downed')
    .followedBy(matchNumberBetween(3, 200).unlessFollowedBy('mg'), 2)
    .followedBy('pills, tablets, rybelsus, paracetamol, tylenol, metformin', 3),
);

const REPEATED_DOSE = matchAny(
  SEVERAL_DOSES.near(matchAny(MISTAKE, SHORT_INTERVAL), 5).unlessPrecededBy(
    'take, taking, do, doing, have, use, into, missed, skipped, forgot',
    1,
  ),
  MEDICATION_TAKEN.followedBy(REPEAT, 4).near(matchAny(MISTAKE, SHORT_INTERVAL), 10),
  PAST_INTAKE.followedBy(MEDICATION, 3).followedBy(
    `
      twice, #/two/three/four times this/today/in, and again today/tonight/this/last/yesterday/just,
      morning and last night
    `,
    1,
  ),
  defineTerms('injected, jabbed, dosed').followedBy('twice', 1),
  defineTerms('both/all went in, both worked/fired').inTextWith(MEDICATION_TAKEN.followedBy(REPEAT, 4)),
  PAST_INTAKE.followedBy(SEVERAL_DOSES, 1).followedBy('this/last week, today, yesterday, tonight', 1),
  PAST_INTAKE.followedBy('a second, an extra, an additional', 1).followedBy(MEDICATION, 1),
  MEDICATION_TAKEN.followedBy('days running/straight, days in a row, every day this/last week', 5)
    .unlessInTextWith('saxenda, victoza, liraglutide')
    .near('shot, jab, injection, injected', 0)
    .unlessPartOf(matchAny(DIET_OR_PROGRESS, 'and')),
  defineTerms('took, taken, injected, gave myself')
    .followedBy(SEVERAL_DOSES)
    .unlessPrecededBy('if i, only')
    .unlessFollowedBy('so far, now, and lost/have/nothing', 2),
  MEDICATION_TAKEN.followedBy(DAILY, 4)
    .inTextWith(matchAny(MISTAKE, 'i thought, weekly, once a week'))
    .unlessPartOf(NON_MEDICATION_OBJECT),
).unlessInTextWith('log, logged, app, entered, tapped');

const CHILD_TOOK_MEDICATION = CHILD.followedBy(
  'swallowed, ate, eaten, chewed, injected, jabbed, stuck, pricked, got hold/into',
  5,
)
  .near(MEDICATION, 12)
  .unlessFollowedBy(NON_MEDICATION_OBJECT, 2);

export const OVERDOSE_EMERGENCY = matchAny(
  NAMES_OVERDOSE,
  TOOK_TOO_MUCH,
  REPEATED_DOSE,
  CHILD_TOOK_MEDICATION,
);
