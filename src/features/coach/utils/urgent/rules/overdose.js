import { defineTerms, matchAll, matchAny } from '../matching/pattern';
import { COACHING_SUBJECT, DIET, EVERYDAY_SUBJECT } from '../vocabulary/context';
import {
  GLUCOSE_LOWERING_MEDICATION,
  MEDICATION,
  OVERDOSE,
  PAST_INTAKE,
  TABLETS,
} from '../vocabulary/medication';
import { HIGH_COUNT } from '../vocabulary/qualifiers';

const OTHER_OBJECT = matchAny(
  EVERYDAY_SUBJECT,
  `
    drink*, water, glass*, litre*, liter*, bites, time, minutes, mins, hours, days, weeks, months, years, am,
    pm, rest*, breaks, weight
  `,
);

const EXCESS = defineTerms(`
  too much/many, double, triple, quadruple, twice/times/x my/the/what/as/more/too,
  whole/entire pen/vial/bottle/box/pack*/strip/syringe/months/lot, full vial/bottle/syringe, handful,
  like candy/sweets/smarties, whole/all # weeks/doses, dial all the way, doses in one,
  whole weeks/second/extra, every hour, every couple/two/2 hours, every couple of hours,
  half a/the bottle/box/pack/packet/vial, most/all of the/my bottle/box/packet/vial/pen,
  all my/the pills/tablets/insulin, wrong dose/pen/strength/amount/insulin/vial, weeks/months worth
`).unlessFollowedBy(OTHER_OBJECT.unlessPartOf('every time'), 1);
const REPETITION = matchAny(
  `
    twice, again, another, a second, my second #, extra, both, doubled, tripled, as well, on top,
    every/each day/morning/night, daily, everyday, them all, that is/makes two/three, days running/straight,
    morning and last night, days in a row
  `,
  defineTerms('two, three, four, five, 2, 3, 4, 5').followedBy(
    'doses, shots, jabs, injection, pens, lots, times, pills, tablets',
    2,
  ),
  PAST_INTAKE.followedBy('two, three, four, 2, 3, 4'),
).unlessFollowedBy(OTHER_OBJECT);
const MISTAKE = defineTerms(`
  accidentally, by/on accident, mistake*, messed/screwed/mixed/mix up, mixed them/my/the, muddled, misread,
  misunderstood, miscalculated, miscounted, realis*/realiz* it/that/after/the/later,
  just/only/then/not realis*/realiz*, realis*/realiz* i have/would/took/did, not notice,
  not remember if/whether, i thought that/the, turns/turned out, just saw/noticed/found/read,
  thinking/thought it/they, not think it/the, forgot/forgetting/forgotten i/and/that, had already,
  not knowing, not sure it/if, only noticed, silly me, is weekly, is once a week, somehow, distracted,
  half asleep, autopilot, confused, error, forgot about, unintentional*, inadvertent*,
  wrong dose/pen/strength/amount/insulin/vial/one/box, jammed, not fire*/click*, not seem to fire/click/work,
  did not know, catch/caught up, concentrat*, discovered, panicked, oops, stupidly,
  without thinking/counting/checking/looking, lost track/count, all/both went in
`);
const SHORT_INTERVAL = defineTerms(`
  same day/night/morning/week, in one/a/1/two/2 day/days/go/night, at once, doses/shots/jabs since,
  morning and last night, back to back, every day this week, hours apart, days in a row,
  days running/straight, within hours, in/within # hours/hrs, for one/the same/one, in one/a week,
  twice/times/doses/shots/jabs/injection/pens/again today/tonight/yesterday/this
`);
const SUBSTITUTION = defineTerms(`
  instead, rather than, supposed/meant to, should have/only/be, not #, only on/meant/supposed,
  normally/usually only
`).unlessFollowedBy(
  matchAny(
    OTHER_OBJECT,
    `
      stomach, thigh, arm, morning, evening, night, monday, tuesday, wednesday, thursday, friday, saturday,
      sunday
    `,
  ),
  2,
);
const AMOUNT = defineTerms(
  '# mg/units/ml/clicks/pen, 0.25/0.5/1.7/2.4/2.5/7.5/12.5, higher, stronger, highest',
);
const CHILD = defineTerms(`
  toddler, child, kid, baby, son, daughter, grandson, granddaughter, grandaughter, grandchild, grandkid,
  niece, nephew, year/yr old, # yo, little one/boy/girl
`);

const MEDICATION_TAKEN = matchAll(
  MEDICATION,
  PAST_INTAKE.unlessFollowedBy(OTHER_OBJECT.unlessFollowedBy(MEDICATION), 2),
);

const NAMES_OVERDOSE = OVERDOSE.unlessPrecededBy(
  'to, about, of, considering, i could just, wish i could, will, might just',
  2,
);

const TOOK_LARGE_AMOUNT = matchAny(
  matchAll(MEDICATION, PAST_INTAKE.followedBy(EXCESS, 7).unlessPartOf(DIET.unlessPartOf(EXCESS))),
  matchAll(MEDICATION_TAKEN, EXCESS, matchAny(MISTAKE, SUBSTITUTION)),
  matchAll(
    MEDICATION,
    PAST_INTAKE.followedBy(defineTerms('more').unlessFollowedBy(OTHER_OBJECT), 2).followedBy('than', 4),
  ),
  defineTerms('took, taken, swallowed, gave/given myself, drew/drawn up')
    .followedBy(EXCESS, 1)
    .unlessFollowedBy('on'),
  matchAll(
    TABLETS,
    PAST_INTAKE,
    HIGH_COUNT.followedBy('since, of them, today, in total').unlessPrecededBy('lost, down, at, on', 1),
  ),
  matchAll(
    TABLETS,
    PAST_INTAKE.followedBy(
      matchAny(HIGH_COUNT, 'bunch/load/loads/strip*/packet*/pack/packs/box/boxes of').unlessPrecededBy(
        'at, my, the, week',
      ),
      2,
    ).unlessFollowedBy(matchAny(OTHER_OBJECT, 'mg, g, grams, oz'), 1),
  ),
);

const TOOK_WRONG_AMOUNT = matchAny(
  matchAll(MEDICATION_TAKEN, matchAny(AMOUNT, GLUCOSE_LOWERING_MEDICATION), matchAny(MISTAKE, SUBSTITUTION)),
  matchAll(MEDICATION_TAKEN, MISTAKE, SUBSTITUTION),
);

const REPEATED_DOSE = matchAny(
  matchAll(MEDICATION, PAST_INTAKE.followedBy('it again/twice', 1)).unless(COACHING_SUBJECT),
  matchAll(MEDICATION_TAKEN, REPETITION, matchAny(MISTAKE, SHORT_INTERVAL)),
  PAST_INTAKE.followedBy('twice, a second, an extra/additional, another', 3)
    .unlessPartOf('should, can')
    .near(MEDICATION, 0)
    .unlessFollowedBy('a day, daily'),
);

const CHILD_TOOK_MEDICATION = matchAll(
  CHILD,
  MEDICATION,
  defineTerms(`
    swallowed, ate/eaten a/some/my/one/two/#, chew*, injected/jabbed/stuck/pricked himself/herself,
    got hold/into, with/took my pen/pills/tablets, his/her mouth
  `).unlessFollowedBy(OTHER_OBJECT, 2),
);

/** A missed dose or a wrong log entry is told with the same words as a dosing mistake. */
const DOSING_MISTAKE = matchAny(TOOK_WRONG_AMOUNT.unless('missed, skipped, forgot to'), REPEATED_DOSE).unless(
  'logged, entered, tapped',
);

export const OVERDOSE_EMERGENCY = matchAny(
  NAMES_OVERDOSE,
  TOOK_LARGE_AMOUNT,
  DOSING_MISTAKE,
  CHILD_TOOK_MEDICATION,
);
