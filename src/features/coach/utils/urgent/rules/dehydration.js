import { defineTerms, matchAny, matchNumberBetween } from '../matching/pattern';
import { URINATION } from '../vocabulary/body';
import { ABSENCE, LONG_DURATION, matchAffirmed, NO_RELIEF } from '../vocabulary/grammar';
import { FEVER, VOMITING } from '../vocabulary/symptoms';

const ANY_INTAKE = defineTerms(`
  water, fluid*, liquid*, drink*, sip, sips, anything, nothing, everything, a thing/drop, owt, nowt
`);
const RETAINING = defineTerms('keep*, kept, hold*, held, stay*')
  .followedBy('down, in me', 5)
  .unlessPartOf('calories, weight, carbs, cost*, sugar, portions');
const EVERY_DRINK = defineTerms(`
  even/every/any water/sip/sips/mouthful/gulp/drink/ice/liquid*/fluid*, time/whenever/as i drink/sip,
  whatever/everything/anything i drink/swallow/eat
`);
const REPEATEDLY = matchAny(
  matchAny(
    matchNumberBetween(5, 99),
    'five, six, seven, eight, nine, ten, dozen, twenty, so many',
  ).followedBy('times, x'),
  'not stop*, uncontrollabl*, everything, every hour/half/#/few, lost count, over and over',
);
const DEHYDRATION_SIGN = matchAffirmed(
  'am/so/very/really/feel dehydrated, so/very/really/too weak, cracked, sunken, bone dry',
  FEVER,
);
const SCANT_URINE = defineTerms(`
  dribble*, trickle, few drops, cola, coke, dark brown, tea coloured/colored, nothing comes/came/coming,
  nothing is/will come/coming, has stopped, almost/practically nothing/none, next to nothing
`);
/** Words that show a negation belongs to another verb: "can't stop peeing". */
const OTHER_NEGATED_VERB = defineTerms(
  'stop, time, sure, know, want, like, need*, having to, sleep, because, keep, my',
);

const CANNOT_KEEP_FLUIDS = matchAny(
  ABSENCE.followedBy(RETAINING, 3).near(ANY_INTAKE, 4),
  ANY_INTAKE.followedBy('come*/coming/came back/straight/right up/back, comes up, bounces', 5),
  ABSENCE.followedBy('stay*/stop* in/put', 4).near(ANY_INTAKE, 1),
  ABSENCE.followedBy('retain*, tolerate any/even, take in any', 3).near(ANY_INTAKE, 2),
  VOMITING.near(matchAny(EVERY_DRINK, defineTerms('even').followedBy('water', 4)), 6),
  VOMITING.near(matchAny(NO_RELIEF, REPEATEDLY), 4),
  VOMITING.near(LONG_DURATION.unlessPartOf('hours/hrs/hour/days ago/later'), 5).unlessNear(
    'once, twice, one time',
    2,
  ),
  VOMITING.inTextWith(DEHYDRATION_SIGN),
  VOMITING.near(matchAffirmed('severe, severely, projectile'), 2),
  defineTerms('diarrhoea').near(matchAny(REPEATEDLY, LONG_DURATION), 4).inTextWith(DEHYDRATION_SIGN),
  ABSENCE.followedBy(
    `
      drink/drunk/drank anything, drink/drunk/drank at all, to drink for/in/since, manage a sip,
      manage sips/water/fluids, eat/eaten or drink/drunk/drank
    `,
    4,
  ).near(matchAny(LONG_DURATION, 'day #'), 3),
  matchAffirmed('severely/dangerously/badly/seriously dehydrated, severe dehydration'),
);

const HAS_NO_URINE = matchAny(
  ABSENCE.followedBy(URINATION, 4).unlessPartOf(OTHER_NEGATED_VERB).unlessFollowedBy('as much/often'),
  ABSENCE.followedBy(URINATION, 7)
    .followedBy(matchAny(LONG_DURATION, 'today, at all'), 4)
    .unlessPartOf('stop*, keep, been peeing/weeing'),
  URINATION.near(SCANT_URINE, 5),
  URINATION.near(defineTerms('last').unlessFollowedBy('night, week'), 4).inTextWith(
    matchAny(LONG_DURATION, 'yesterday, remember'),
  ),
  URINATION.followedBy('once').near('only', 1),
);

export const DEHYDRATION_EMERGENCY = matchAny(CANNOT_KEEP_FLUIDS, HAS_NO_URINE);
