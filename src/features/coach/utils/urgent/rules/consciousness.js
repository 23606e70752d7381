import { defineTerms, matchAny } from '../matching/pattern';
import { EXERCISE, JOKING, SLEEP } from '../vocabulary/context';
import { INABILITY, matchAffirmed, SUDDEN_ONSET } from '../vocabulary/grammar';
import { DIZZINESS, FEVER, MENTAL_CLOUDING, SWEATING_OR_SHAKING, VOMITING } from '../vocabulary/symptoms';

const FAINTING = matchAffirmed(`
  fainted, fainting, faints, unconscious, unresponsive, lost/losing/lose/of consciousness,
  keeled/flaked over/out, out cold, was/got knocked out/unconscious, knocked myself out, came to on/in the/my,
  syncope, blacked/blacking/blacks out, about/going to faint/collapse, might/will/could/did faint/collapse,
  blackouts, a blackout/faint at/in/this/today/yesterday/last/and, had a blackout, slumped over, went limp,
  lights went out
`);
/** These also describe falling asleep, or a plan that failed. */
const COLLAPSE = matchAffirmed(`
  pass/passed/passing/passes/past/pased/black out, collapsed, collapsing
`);
const FALL = matchAffirmed(`
  i/and/then/just/he/she fell, a fall, fallen, falling over, i/and/just went down, hit the floor/deck/ground,
  legs gave/went/buckled, dropped to the, remember falling, caught me
`).unlessFollowedBy(
  'off the wagon/plan, asleep, behind, short, into, in love, for, apart, out of, a size, #',
);
const REGAINING_AWARENESS = defineTerms(`
  woke, woken, waking up, came/come/coming round/around, came to, found me/myself/him/her, next thing,
  next i knew, opened my eyes, ended up
`);
const COLLAPSE_SCENE = defineTerms(`
  floor, ground, tiles, pavement, sidewalk, carpet, lino, concrete, grass, lawn, driveway, landing, hallway,
  bottom of the stairs, in the shower/bath/aisle, face down, flat on my, slumped, paramedic*, ambulance,
  first aider, over/around/shaking me
`).unlessNear('exercises, stretches, playing, laughing', 3);
const MEMORY_GAP = matchAny(
  defineTerms('no idea/memory/clue/recollection, not know/remember/recall/sure').followedBy(
    'what happened, how i got/ended, how long i, falling, going down, hitting',
    2,
  ),
  'no memory/recollection of, no clue/idea how, was out for a/about/maybe/like/#',
).unlessFollowedBy('walk, meal, dinner, lunch, run, drink*, curry, hour*, week*, day*', 2);
const DARKENING = defineTerms('everything, all, room, world, things, it').followedBy(
  'went/going/goes/gone/turned/go black/dark/white, faded to black',
  2,
);
const HEAD_INJURY = defineTerms('hit/banged/cracked/smacked/bashed/split/whacked my/his/her/me head');
const UNROUSABLE = defineTerms(`
  not wake/rouse him/her/them/my, he/she/and will/is not wake/waking/respond*, hard to wake him/her,
  barely/not/semi conscious/responsive, hard to rouse
`);

const SEIZURE = matchAffirmed(`
  seizure, siezure*, seisure*, seazure*, convuls*, seizing, started/is/was fitting, foaming/frothing at,
  eyes rolled/rolling back, epileptic fit
`).unlessPartOf('seizing up/the, fitting in/into/better/well/again/me');
const FIT = defineTerms('had/having a/another fit, kind/sort of fit, having fits').unlessFollowedBy(
  'of, when, about, over, bit',
);

const DELIRIUM = matchAffirmed(
  'disorient*, delirious, incoherent, hallucinat*, seeing things, talking nonsense',
);
const NOT_KNOWING = defineTerms(
  'not know/remember/tell/sure/recall, not work/figure out, forgot*, forgetting, no idea',
);
const BASIC_FACT = defineTerms(`
  where i/he/she am/was/is/live, what year/month, what day it,
  own name/address/postcode/birthday/street/phone/age, how i got home/here/there, my/the way home,
  who i/he/she am/is, husbands/wifes/daughters/sons/kids name*
`).unlessFollowedBy('going, at, with, supposed, meant, up, in, on, for');
const PHYSICAL_ILLNESS = matchAny(
  DIZZINESS,
  SWEATING_OR_SHAKING,
  VOMITING,
  FEVER,
  'drowsy, sleepy, weak, diarrhoea, dehydrated, thirsty, insulin, blurr*, unsteady, headache, pale',
);
const ALTERED_BEHAVIOUR = defineTerms(
  'acting, seem, seems, says/said i, strange*, got/getting lost, repeating, not remember, not myself',
);
const STANDING = defineTerms(
  'stand, standing, get up, get off the floor, stay upright, lift my head',
).unlessFollowedBy(
  'the, it, this, that, being, eating, how, early, to, for, in, at, on, my, them, food, meat, and cook, long',
);

const HAS_FAINTED = matchAny(
  FAINTING.unlessNear(JOKING, 3),
  COLLAPSE.unlessFollowedBy(
    matchAny(SLEEP, JOKING, 'curtain*, blind*, candy, sweets, cake*, donuts'),
    1,
  ).unlessPrecededBy(
    'routine*, plan/plans/plann*, diet, motivation, habit*, willpower, week, schedule, chair',
    3,
  ),
  REGAINING_AWARENESS.followedBy(COLLAPSE_SCENE, 7),
  MEMORY_GAP.inTextWith(matchAny(REGAINING_AWARENESS, FALL, COLLAPSE_SCENE, DIZZINESS, 'minute*, seconds')),
  FALL.near(DIZZINESS, 8),
  defineTerms('stand/stood/standing/got up').followedBy(matchAny(FALL, 'just/and dropped'), 3),
  DARKENING,
  HEAD_INJURY,
  UNROUSABLE,
);

const HAS_SEIZURE = matchAny(
  SEIZURE,
  FIT,
  defineTerms('jerk*, twitching, shaking, shook').near(
    'uncontrollabl*, stiff, rigid, whole body, tongue, floor',
    6,
  ),
);

const IS_CONFUSED = matchAny(
  DELIRIUM,
  defineTerms('feel/feeling/acting/sound/sounds drunk').inTextWith(
    'not had, not been drinking, not drunk/drank, no alcohol, sober',
  ),
  MENTAL_CLOUDING.near(matchAny(PHYSICAL_ILLNESS, ALTERED_BEHAVIOUR, SUDDEN_ONSET), 12),
  NOT_KNOWING.followedBy(BASIC_FACT, 1),
  'lost in my own house/home/street/town',
  'not recognis*/recogniz* my own, not recognis*/recogniz* my husband/wife/kids/son/daughter/house',
);

const IS_TOO_WEAK = matchAny(
  INABILITY.followedBy('stay*/keep* awake/conscious, keep him/her awake', 1).unlessFollowedBy(
    'at work/my, in, after, past, during',
  ),
  defineTerms('too/so/very weak/dizzy').followedBy(matchAny(INABILITY, 'to'), 3).followedBy(STANDING, 1),
  INABILITY.followedBy(STANDING, 1).inTextWith(matchAny(PHYSICAL_ILLNESS, FALL)).unlessInTextWith(EXERCISE),
);

export const CONSCIOUSNESS_EMERGENCY = matchAny(HAS_FAINTED, HAS_SEIZURE, IS_CONFUSED, IS_TOO_WEAK);
