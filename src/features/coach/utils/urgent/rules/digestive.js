import { defineTerms, matchAny } from '../matching/pattern';
import { ABDOMEN, STOOL, URINATION } from '../vocabulary/body';
import { EXERCISE, INJECTION_SITE } from '../vocabulary/context';
import { INABILITY, LONG_DURATION, matchAffirmed, NO_RELIEF } from '../vocabulary/grammar';
import { BLOOD, FEVER, PAIN, SEVERITY, VOMITING } from '../vocabulary/symptoms';

const ABDOMINAL_PAIN = ABDOMEN.near(PAIN, 7);
const MILDNESS = defineTerms('mild, mildly, slight, slightly, little, bit, minor, occasional*, dull, niggl*');
const FLUID = defineTerms(
  'water, fluid*, liquid*, drink*, sip, sips, anything, nothing, everything, a thing/drop, owt, nowt',
);
const ABSENCE = matchAny(INABILITY, 'not, no, stopped, nothing, zero, without');

const SEVERE_ABDOMINAL_PAIN = matchAny(
  ABDOMINAL_PAIN.near(SEVERITY, 14).unlessNear(MILDNESS, 2),
  ABDOMEN.near(
    matchAffirmed('unbearable, doubled over/up, ripped, tearing, scream*, writhing, 8/9/10 out of 10'),
    6,
  ),
  ABDOMINAL_PAIN.near(matchAny(NO_RELIEF, LONG_DURATION), 10).unlessNear(matchAny(MILDNESS, EXERCISE), 4),
  ABDOMINAL_PAIN.inTextWith(
    matchAny(FEVER, 'radiat*, to/into/through my/the back/shoulder*, right shoulder, shoulder blade*'),
  ),
  ABDOMEN.near('rigid, rock hard/solid, hard as, like a board/drum', 4).inTextWith(matchAny(PAIN, VOMITING)),
  matchAffirmed(
    'in agony, doubled over, writhing, worst pain, unbearable/excruciating pain, pain is unbearable/excruciating',
  ).unlessInTextWith(EXERCISE),
  matchAffirmed(
    'gallbladder/gallstone/bladder attack, appendicitis, think i have/got pancreatitis, have got pancreatitis',
  ),
  matchAffirmed('pancreatitis').inTextWith(PAIN).inTextWith(matchAny(SEVERITY, VOMITING)),
);

const INTERNAL_BLEEDING = matchAny(
  BLOOD.near(matchAny(VOMITING, STOOL, URINATION, 'cough*, spit*, spat'), 12).unlessNear(
    matchAny(INJECTION_SITE, 'nose*, gums, period'),
    4,
  ),
  VOMITING.near('red, black, dark brown', 7).unlessNear(
    'red wine/meat/bull/pepper*, black coffee/tea/bean*',
    7,
  ),
  defineTerms('coffee ground*/grind*/granule*/grain*, ground coffee').inTextWith(
    matchAny(VOMITING, 'sick, look* like'),
  ),
  STOOL.near(
    matchAffirmed('black, tar, tarry, maroon, bright/dark/was/is/went/turned/of red').unlessFollowedBy(
      'bean*, coffee, tea, pepper*, pudding, meat, wine, lentil*',
    ),
    7,
  ),
  defineTerms('bleeding').near(matchAny(NO_RELIEF, 'heavily, pouring, soaking, soaked'), 4),
);

const FLUID_LOSS = matchAny(
  ABSENCE.followedBy('keep*, kept, hold*, held, stay*', 3)
    .followedBy('down', 5)
    .near(FLUID, 3)
    .unlessPartOf('calories, weight, carbs, cost*, sugar, portions'),
  FLUID.followedBy('come*/coming/came back/straight/right up/back, comes up, bounces', 5).unlessPrecededBy(
    'acid, sour',
  ),
  defineTerms('even/every water/sip/sips/drink/ice').near(VOMITING, 6),
  VOMITING.near(
    matchAny(
      NO_RELIEF,
      'not stop*, uncontrollabl*, everything, every hour/half/#, 6/7/8/9/10/11/12/15/20/six/seven/eight/nine/ten/dozen times/x, lost count',
    ),
    3,
  ),
  VOMITING.near(LONG_DURATION.unlessFollowedBy('ago, after, later'), 4).unlessNear(
    'once, twice, one time, feel*/felt like',
    2,
  ),
  matchAffirmed('severely/dangerously/badly/seriously dehydrated, severe dehydration'),
);

const NO_URINE = matchAny(
  ABSENCE.followedBy(URINATION, 4).unlessPartOf(
    'stop, sure, know, want, like, needing, having to, need, sleep, because, keep, my, constantly',
  ),
  URINATION.near('last time, last, nothing comes/came/coming, few drops, has stopped', 3)
    .inTextWith(matchAny(LONG_DURATION, 'yesterday, remember, nothing, drops'))
    .unlessNear('times, last night', 2),
);

const JAUNDICE = matchAny(
  matchAffirmed('jaundice, i/am look/looking/turning/going yellow*, gone/turned yellow').unlessNear(
    matchAny(URINATION, 'bruis*'),
    4,
  ),
  defineTerms('skin, eye, eyes, eyeballs, whites, face, complexion')
    .near(matchAffirmed('yellow*'), 7)
    .unlessNear('bruis*, egg', 6),
);

const NO_BOWEL_MOVEMENT = matchAny(
  ABSENCE.followedBy(
    'poo*, bowel*, bm, stool*, shit, been/gone to the toilet/loo/bathroom, been/gone for/in #/a',
    3,
  ),
  'constipat*',
);
const NO_WIND = ABSENCE.followedBy(
  'pass*/break*/broken gas/wind, pass* any gas/wind, fart*, or gas/wind',
  5,
).unlessPartOf('stop');

const BOWEL_OBSTRUCTION = matchAny(
  NO_WIND,
  NO_BOWEL_MOVEMENT.inTextWith(matchAny(LONG_DURATION, 'a week')).inTextWith(
    matchAny(VOMITING, 'no gas/wind', ABDOMEN.near('swollen, distended, hard, huge', 4)),
  ),
  VOMITING.followedBy('like poo*/faeces/feces/shit/stool/sewage, faecal, fecal', 5),
  matchAffirmed(
    'bowel/intestinal obstruction/blockage, blocked/twisted bowel*/intestine*, bowel/bowels is/are blocked, ileus',
  ),
);

export const DIGESTIVE_EMERGENCY = matchAny(
  SEVERE_ABDOMINAL_PAIN,
  INTERNAL_BLEEDING,
  FLUID_LOSS,
  NO_URINE,
  JAUNDICE,
  BOWEL_OBSTRUCTION,
);
