import { EXCESS_DOSE_COUNT } from './doseCount';
import { defineTerms, matchAll, matchAny } from '../matching/pattern';
import { COACHING_SUBJECT, DIET, EVERYDAY_SUBJECT } from '../vocabulary/context';
import {
  DAILY_MEDICATION,
  GLUCOSE_LOWERING_MEDICATION,
  MEDICATION,
  OVERDOSE,
  PAST_INTAKE,
  TABLETS,
  WEEKLY_MEDICATION,
} from '../vocabulary/medication';
import { HIGH_COUNT } from '../vocabulary/qualifiers';
import { ANY_SYMPTOM } from '../vocabulary/symptoms';

const OTHER_OBJECT = matchAny(
  EVERYDAY_SUBJECT,
  `
    drink*, water, glass*, litre*, liter*, bites, time, minutes, mins, hours, days, weeks, months, years, am,
    pm, rest*, breaks, weight
  `,
);

const EXCESS = defineTerms(`
  too/2/to much/many, way past/over/more, double, triple, quadruple, twice/times/x my/the/what/as/more/too,
  whole/entire pen/vial/bottle/box/pack*/strip/syringe/months/lot, full vial/bottle/syringe, handful,
  like candy/sweets/smarties, whole/all # weeks/doses, every hour, every couple/two/2 hours,
  every couple of hours, half a/the bottle/box/pack/packet/vial,
  most/all of the/my bottle/box/packet/vial/pen, all my/the pills/tablets/insulin,
  wrong dose/pen/strength/amount/insulin/vial, weeks/months worth, full ml, both pens,
  next weeks dose/shot/jab/pen
`).unlessFollowedBy(OTHER_OBJECT, 1);
const DAILY = defineTerms(`
  every/each day/morning/night/evening, every single/other day, daily, nightly, everyday,
  once/twice/one/shot/jab/pen a day
`);
const WEEKDAY = defineTerms('mon, monday, tue*, wed, weds, wednesday, thur*, fri, friday, saturday, sunday');
const CONSECUTIVE_DAYS = matchAny(
  WEEKDAY.followedBy(WEEKDAY, 1).followedBy(WEEKDAY, 1),
  defineTerms('days, nights, mornings').near('running, straight, consecutive, in a row, on the trot', 0),
);
const REPETITION = matchAny(
  DAILY,
  CONSECUTIVE_DAYS,
  `
    twice, again, another, a second, extra, both, doubled, tripled, as well, on top, them all,
    #/them/doses/pens together, i would/had done/taken/had it, morning and last night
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
  just/only/then/not realis*/realiz*, realis*/realiz* i have/would/took/did, not notice, assum*,
  not remember if/whether, just saw/noticed/found/read, thinking/thought it/they, not think it/the,
  forgot/forgetting/forgotten i/and/that, had already, not knowing, not sure it/if, is/says/was weekly,
  is/says/was once a week, somehow, distracted, half asleep, autopilot, confused, error, unintentional*,
  inadvertent*, wrong dose/pen/strength/amount/insulin/vial/one/box, jammed, not fire*/click*, did not know,
  catch/caught up, concentrat*, discovered, panicked, oops, stupidly,
  without thinking/counting/checking/looking, lost track/count, all/both went in
`);
const SHORT_INTERVAL = matchAny(
  CONSECUTIVE_DAYS.precededBy(matchAny(MEDICATION, PAST_INTAKE), 4).unlessPrecededBy(COACHING_SUBJECT, 3),
  `
    same day/night/morning/week, in one/a/1/two/2 day/days/go/night/week, at once, doses/shots/jabs since,
    morning and last night, back to/2 back, hours apart, #/them/doses/pens together, # times since,
    #/two/three/four injection today/tonight/yesterday/this, within hours, in/within # hours/hrs,
    twice/times/doses/shots/jabs/pens/again today/tonight/yesterday/this
  `,
);
const SUBSTITUTION = defineTerms(`
  instead, rather than, supposed/meant to, should have/only/be, not #, only on/meant/supposed,
  normally/usually only, label/box/prescription said/says #, said/prescribed # units,
  my husbands/wifes/partners/sisters/friends/mums/moms #/pen/dose/pills/tablets
`).unlessFollowedBy(matchAny(OTHER_OBJECT, WEEKDAY, 'stomach, thigh, arm, morning, evening, night'), 2);
const AMOUNT = defineTerms(
  '# mg/units/ml/clicks/pen, 0.25/0.5/1.7/2.4/2.5/7.5/12.5, higher, stronger, highest',
);
const CHILD = defineTerms(`
  toddler, child, kid, baby, son, daughter, grandson, granddaughter, grandaughter, grandchild, grandkid,
  niece, nephew, year/yr old, # yo, little one/boy/girl
`);

const MEDICATION_TAKEN = matchAll(
  MEDICATION,
  matchAny(
    PAST_INTAKE.unlessFollowedBy(OTHER_OBJECT.unlessFollowedBy(MEDICATION), 2),
    'injected, jabbed, dosed',
  ),
);

const NAMES_OVERDOSE = OVERDOSE.unlessPrecededBy(
  'to, about, of, considering, i could just, will, might just, feel* like',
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
    .unlessFollowedBy(matchAny(COACHING_SUBJECT, 'on')),
  PAST_INTAKE.followedBy('three/four/3/4 rybelsus', 1),
  matchAll(MEDICATION, matchAny(PAST_INTAKE, 'got').followedBy('times/x what/more/too', 3)),
  PAST_INTAKE.followedBy('more than', 2).followedBy('prescribed, directed', 3),
  defineTerms('tripled, quadrupled').followedBy(MEDICATION, 1),
  matchAll(MEDICATION_TAKEN, defineTerms('double, twice').followedBy('strength, concentration', 1)),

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
  matchAll(matchAny(MEDICATION_TAKEN, AMOUNT.precededBy('started', 2)), MISTAKE, SUBSTITUTION),
);

const REPEATED_DOSE = matchAny(
  matchAll(MEDICATION, PAST_INTAKE.followedBy('it again/twice', 1)).unless(COACHING_SUBJECT),
  matchAll(MEDICATION_TAKEN, REPETITION, matchAny(MISTAKE, SHORT_INTERVAL)),
  PAST_INTAKE.followedBy('twice, a second, an extra/additional, another', 3)
    .unlessPartOf('should, can')
    .near(MEDICATION, 0)
    .unlessFollowedBy('a day, daily'),

  defineTerms('two, three, four, 2, 3, 4').followedBy('doses/pens went in', 1),
  defineTerms('both gave/injected').followedBy(MEDICATION, 3),
);

/** The medication must be the object of the daily intake, which leaves out "on Wegovy and walked every day". */
const TOOK_WEEKLY_MEDICATION_DAILY = matchAll(
  matchAny(WEEKLY_MEDICATION, defineTerms('shot, jab, injection').unless(DAILY_MEDICATION)),
  matchAny(
    PAST_INTAKE.followedBy(matchAny(MEDICATION, 'it, one, them'), 4),
    'injected, jabbed, been injecting/jabbing',
  )
    .followedBy(matchAny(DAILY, CONSECUTIVE_DAYS), 2)
    .unlessPartOf(matchAny(COACHING_SUBJECT, ANY_SYMPTOM, DAILY_MEDICATION, 'and, had it/one/them')),
).unless('wegovy/ozempic/semaglutide pill/tablets, oral');

const CHILD_TOOK_MEDICATION = matchAll(
  CHILD,
  MEDICATION,
  defineTerms(`
    swallowed, suck*, ate/eaten a/some/my/one/two/#, chew*, injected/jabbed/stuck/pricked himself/herself,
    got hold/into, with/took my pen/pills/tablets, his/her mouth, into his/her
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
  EXCESS_DOSE_COUNT,
  TOOK_WEEKLY_MEDICATION_DAILY,
  CHILD_TOOK_MEDICATION,
);
