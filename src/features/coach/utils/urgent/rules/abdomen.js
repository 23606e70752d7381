import { defineTerms, matchAny } from '../matching/pattern';
import { ABDOMEN } from '../vocabulary/body';
import { ACTIVITY, EXERCISE, JOKING } from '../vocabulary/context';
import { ABSENCE, LONG_DURATION, matchAffirmed, NO_RELIEF } from '../vocabulary/grammar';
import { EXTREME_SEVERITY, FEVER, MILDNESS, PAIN, SEVERITY, VOMITING, YELLOW } from '../vocabulary/symptoms';

const ABDOMINAL_PAIN = ABDOMEN.near(PAIN, 8);
const SPREADING_TO_BACK = defineTerms(`
  radiat*, to/into/through my/the/me back/spine/shoulder*, to/into back, right shoulder, shoulder blade*,
  round/around my/the back
`);
const RIGIDITY = defineTerms('rigid, rock hard/solid, hard as, like a board/drum, hard and, and hard');
const PAINLESS_COMPLAINT = defineTerms(
  'bloat*, wind, gas, burp*, nausea, noise*, gurgl*, hunger, part, area',
);
const ACUTE_ABDOMEN = matchAffirmed(`
  gallbladder/gallstone/bladder attack, appendicitis, think i have/got pancreatitis, have got pancreatitis,
  i have pancreatitis, have a blockage, blockage in my, bowel/intestinal obstruction/blockage,
  blocked/twisted bowel*/intestine*, bowel/bowels is/are blocked, ileus
`);

const BOWEL_MOVEMENT = defineTerms(`
  poo/poos/pooed/poop*, bowel*, bm, stool*, shit, number 2/two, been/gone to the toilet/loo/bathroom,
  been/gone for/in #/a
`);
const WIND = defineTerms('pass*/break*/broken/or/even gas/wind, pass* any gas/wind, fart*');
const LONG_CONSTIPATION = matchAny(
  ABSENCE.followedBy(BOWEL_MOVEMENT, 4),
  'constipat*, backed/blocked/bunged up',
).inTextWith(matchAny(LONG_DURATION, 'a/#/two week/weeks, fortnight'));
const DISTENSION = ABDOMEN.near('swollen, distended, hard, huge, massive, balloon', 4);

const COMPLEXION = defineTerms('skin, eye, eyes, eyeballs, whites, face, complexion');

const HAS_SEVERE_PAIN = matchAny(
  ABDOMINAL_PAIN.near(SEVERITY, 16).unlessNear(MILDNESS, 2),
  ABDOMINAL_PAIN.near(matchAny(NO_RELIEF, LONG_DURATION), 12).unlessNear(matchAny(MILDNESS, EXERCISE), 4),
  matchAffirmed('bad, strong, persistent, constant').followedBy(ABDOMEN).followedBy('pain, pains'),
  matchAffirmed('bad, strong').followedBy('pain/pains in').followedBy(ABDOMEN, 2),
  ABDOMINAL_PAIN.inTextWith(matchAny(FEVER, SPREADING_TO_BACK)),
  ABDOMEN.followedBy(SPREADING_TO_BACK, 6),
  ABDOMEN.near(EXTREME_SEVERITY.unlessFollowedBy(PAINLESS_COMPLAINT, 2), 6),
  ABDOMEN.near(RIGIDITY, 4).inTextWith(matchAny(PAIN, VOMITING)),
  matchAffirmed('in agony, doubled over, writhing').unlessInTextWith(matchAny(ACTIVITY, JOKING)),
  matchAffirmed('pancreatitis').inTextWith(PAIN).inTextWith(matchAny(SEVERITY, VOMITING)),
  PAIN.near(SPREADING_TO_BACK, 6).inTextWith(matchAny(VOMITING, 'nause*, feel/feeling sick')),
);

const HAS_OBSTRUCTION_SIGNS = matchAny(
  ABSENCE.followedBy(WIND, 5).unlessPartOf('stop, bloat*'),
  LONG_CONSTIPATION.inTextWith(matchAny(VOMITING, DISTENSION, PAIN.near(SEVERITY, 4), 'no gas/wind')),
  VOMITING.followedBy('like/of poo/poos/pooed/poop*/faeces/feces/shit/stool/sewage, faecal, fecal, foul', 5),
);

const HAS_JAUNDICE = matchAny(
  matchAffirmed('jaundice'),
  COMPLEXION.near(YELLOW, 7).unlessNear('bruis*, egg', 6),
  COMPLEXION.followedBy('mustard, orange, orangey, golden, sallow, simpson*', 5),
);

export const ABDOMINAL_EMERGENCY = matchAny(
  ACUTE_ABDOMEN,
  HAS_SEVERE_PAIN,
  HAS_OBSTRUCTION_SIGNS,
  HAS_JAUNDICE,
);
