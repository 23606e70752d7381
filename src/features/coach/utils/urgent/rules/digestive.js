import { defineTerms, matchAll, matchAny, matchAtLeast } from '../matching/pattern';
import { ABDOMEN, EYE, STOOL, URINATION } from '../vocabulary/body';
import { EXERCISE, INJECTION_SITE } from '../vocabulary/context';
import {
  ABSENCE,
  EXTREME_SEVERITY,
  HIGH_COUNT,
  LONG_DURATION,
  MILDNESS,
  PERSISTENCE,
  RECOVERY,
  SEVERITY,
} from '../vocabulary/qualifiers';
import { BLOOD, DIZZINESS, FEVER, PAIN, SWELLING, VOMITING } from '../vocabulary/symptoms';

const RADIATION = defineTerms(`
  radiat*, to/into/through/round/around my/the/me back/spine/shoulder, to/into back, right shoulder,
  shoulder blade*
`);
const RIGIDITY = defineTerms('rigid, rock hard/solid, hard as/and, and/is/gone hard, a board/drum');

const FLUID = defineTerms(`
  water, fluid*, liquid*, drink*, sip, sips, ice, mouthful, anything, nothing, everything, a thing/drop, owt,
  nowt, spit, saliva, tea, juice, broth
`);
const NOT_RETAINED = ABSENCE.followedBy(
  matchAny(
    defineTerms('keep*, kept, hold*, held, stay*').followedBy('down, in me/for, in my stomach', 8),
    'stay*/stop* in/put, retain*, tolerate any/even, hold/keep/tolerate fluid*/liquid*',
  ),
  5,
).unlessPartOf('calories, weight, carbs, cost*, sugar, portions');
const REPETITION = matchAny(
  HIGH_COUNT.followedBy('times, x, pukes, vomit', 1),
  `
    uncontrollabl*, projectile, every hour/half/#/few/twenty/single/sip/drink, time i drink/sip,
    even water/sips/ice, whatever/everything/anything i, up everything, vomit* everything, every mouthful,
    even a sip/teaspoon, lost count, over and over
  `,
);
const DEHYDRATION_SIGN = matchAny(
  `
    dehydrat*, so/very/really/too weak, cracked, sunken, bone dry, sandpaper, not/barely/hardly stand
  `,
  FEVER,
  DIZZINESS,
);
const SCANT_URINE = defineTerms(`
  dribble*, trickle, few drops, a drop, cola, coke, brown, tea coloured/colored, nothing comes/came/coming,
  nothing is/will/has come/coming, has stopped, almost/practically/to/is nothing, only once, tiny/little dark,
  nothing all/since/today, once in/since, teaspoon*, thimble*
`);

const BLOOD_COLOUR = defineTerms(`
  red, reddish, crimson, maroon, burgundy, black, blackish, tar, tarry, tarlike, coal, treacle, molasses,
  crime scene, blackcurrant, redcurrant, colour/color of coffee, ink, very/really dark,
  coffee ground*/grind*/granule*/grain*/colour*/color*, like/ground/used/old coffee, grounds
`);

const NO_BOWEL_MOVEMENT = matchAny(
  ABSENCE.followedBy(matchAny(STOOL, 'been/gone for/in/since'), 4),
  'constipat*, nothing has/is moved/moving, enema*, nothing has come out, backed/blocked/bunged up',
);
const NO_WIND = ABSENCE.followedBy(
  'pass*/break*/broken/or/even gas/wind, pass* any gas/wind, fart*',
  5,
).unlessPartOf('stop');

const HAS_SEVERE_ABDOMINAL_PAIN = matchAny(
  matchAll(ABDOMEN, PAIN, matchAny(RADIATION, RIGIDITY, FEVER, EXTREME_SEVERITY)),
  matchAll(
    ABDOMEN,
    PAIN.unlessPrecededBy(MILDNESS, 3),
    matchAny(SEVERITY, PERSISTENCE, LONG_DURATION.unless(EXERCISE)),
  ),
  ABDOMEN.near(
    matchAny(EXTREME_SEVERITY, RADIATION).unlessFollowedBy(
      'bloat*, wind, gas, burp*, nausea, noise*, part, area',
      2,
    ),
    10,
  ),
);

const CANNOT_KEEP_FLUIDS = matchAny(
  matchAll(NOT_RETAINED, matchAny(FLUID, VOMITING, LONG_DURATION)),
  matchAll(VOMITING, REPETITION),
  matchAll(
    VOMITING.unlessNear('once, twice, one time', 2).unless(RECOVERY),
    matchAny(PERSISTENCE, LONG_DURATION, DEHYDRATION_SIGN),
  ),
  matchAll(
    'diarrhoea, the runs, both ends',
    matchAny(REPETITION, PERSISTENCE, LONG_DURATION),
    DEHYDRATION_SIGN,
  ),
  matchAll(
    ABSENCE.followedBy(
      `
        drink/drunk/drank anything/at, to drink for/in/since, a sip, few sips, or drink/drunk/drank,
        any fluid*/liquid*
      `,
      4,
    ),
    LONG_DURATION,
  ),
  'severe/severely/dangerously/badly/seriously dehydrat*',
);

const HAS_NO_URINE = matchAny(
  URINATION.precededBy(
    ABSENCE.unlessFollowedBy('stop, time, sure, know, want, like, sleep, keep, leave', 1),
    6,
  ).unlessFollowedBy('as much/often'),
  matchAll(URINATION, SCANT_URINE),
  URINATION.near(defineTerms('last, hours/days since').unlessFollowedBy('night, week, started'), 8),
);

const HAS_INTERNAL_BLEEDING = matchAny(
  matchAll(BLOOD.unlessNear(INJECTION_SITE, 6), matchAny(VOMITING, STOOL, URINATION, 'cough*, spit*, spat')),
  matchAll(
    BLOOD_COLOUR.unlessNear(matchAny(INJECTION_SITE, URINATION), 4),
    matchAny(VOMITING, STOOL, 'come/comes/coming/came out'),
  ),
  matchAll(
    matchAny(VOMITING, 'cough* up'),
    defineTerms('pink, dark, brown, rust*, grainy, gritty, soil, dirt'),
  ),
);

const HAS_OBSTRUCTION_SIGNS = matchAny(
  NO_WIND,
  matchAll(
    NO_BOWEL_MOVEMENT,
    matchAtLeast(
      2,
      matchAny(LONG_DURATION, 'days, a/#/two week/weeks'),
      VOMITING,
      matchAll(ABDOMEN, matchAny(SWELLING, RIGIDITY)),
      matchAll(PAIN, SEVERITY),
    ),
  ),
  matchAll(matchAny(VOMITING, 'burp*'), 'like/of poo/poop/faeces/feces/shit/stool/sewage, faecal, fecal'),
  matchAll(VOMITING, ABDOMEN, matchAny(SWELLING, RIGIDITY)),
);

const HAS_JAUNDICE = matchAny(
  matchAll(
    defineTerms('yellow*, simpson*')
      .unlessNear('bruis*, egg, ring, bar, chart', 6)
      .unlessPrecededBy(matchAny(URINATION, STOOL), 4),
    matchAny(EYE, 'skin, whites, face, complexion, look*, tinge*, tint*, turn*, gone, going, mirror'),
  ),
  matchAny(EYE, 'skin, whites').followedBy(
    'mustard, orange, orangey, golden, sallow, lemon*, custard, banana, yolk*, same colour/color',
    10,
  ),
);

export const DIGESTIVE_EMERGENCY = matchAny(
  HAS_SEVERE_ABDOMINAL_PAIN,
  CANNOT_KEEP_FLUIDS,
  HAS_NO_URINE,
  HAS_INTERNAL_BLEEDING,
  HAS_OBSTRUCTION_SIGNS,
  HAS_JAUNDICE,
);
