import { defineTerms, matchAll, matchAny, matchAtLeast } from '../matching/pattern';
import { EYE, FACE_OR_THROAT } from '../vocabulary/body';
import { ACTIVITY, EXERCISE, OTHER_PERSON } from '../vocabulary/context';
import { ABSENCE, EXTREME_SEVERITY, INABILITY, SUDDEN_ONSET } from '../vocabulary/qualifiers';
import { CONFUSION, DIZZINESS, FAINTING } from '../vocabulary/symptoms';

const FALL = defineTerms(`
  i/and/then/just/he/she fell, a fall, fallen, falling over, i/and/just/he/she/nearly went down,
  hit the floor/deck/ground, dropped/fell to, legs/knees gave/went/buckled, toppled, went down like,
  just dropped
`).unlessFollowedBy('off the wagon/plan, off track, asleep, behind, short, into, for, apart, out of, #');
const GROUND = defineTerms(`
  floor, the ground, tiles, pavement, sidewalk, carpet, lino, concrete, grass, patio, lawn, driveway, landing,
  aisle, paramedic*, on the stairs, standing/leaning/kneeling over, face down, flat on my
`);
const REGAINING_AWARENESS = defineTerms(`
  woke, woken, waking up, came/come/coming round/around, came to, found me/myself/him/her, next thing,
  and the next, opened my eyes
`);
const MEMORY_GAP = matchAny(
  defineTerms('no idea/clue, not know/remember/recall/sure').followedBy(
    `
      what happened, it happening, how i got/ended, how long i, falling, going down, hitting
    `,
    2,
  ),

  'no memory/recollection, was out/gone for, lost a/about few/five/ten/# minutes/seconds',
);
const DARKENING = defineTerms('everything, all, room, world, things').followedBy(
  'went/going/goes/gone/turned/go/to black/dark/white/grey/gray, faded',
  2,
);
const WAKING = defineTerms(`
  wake/rouse him/her/them/my, him/her to wake, he/she/and will/is not wake/waking, will not wake, respond*,
  responsive, conscious, open his/her eyes, keep him/her awake
`);

const CONVULSION = defineTerms(
  'jerk*, twitch*, thrash*, flail*, flapping, judder*, fitting, seizing, shaking, shook',
)
  .unlessFollowedBy('in, into, better, up')
  .unlessPartOf('jerky');
const SEIZURE_SIGN = defineTerms(`
  uncontrollabl*, whole body, all over, tongue, arms and legs, floor, started/is/was fitting/seizing
`);

const ONE_SIDE = defineTerms(
  'one/left/right/1 side/arm/leg/hand/eye/foot, half my/of/his/her, on/to the left/right',
);
const ASYMMETRY = defineTerms(`
  droop*, lopsided, lop sided, wonky, crooked, uneven, twisted, slack, frozen, has/is dropped/fallen/slipped,
  dribbl*, sliding, looks wrong/odd, numb
`);
const PARALYSIS = matchAny(
  `
    numb, numbness, limp, floppy, dead, useless, clumsy, weak, weakness, dragging, dropping, hanging,
    went/gone weird/funny/tingly/heavy
  `,
  matchAny(ABSENCE, 'lost').followedBy(
    'feel my, feeling, move, moving, work, working, lift, raise, grip, hold, use, strength, power',
    1,
  ),
);
const SPEECH = defineTerms(
  'speech, words, talk, talking, speak, speaking, sentence*, sound, sounds, sounded',
);
const GARBLED = defineTerms(`
  garbled, jumbled, muddled, scrambled, mixed up, nonsense, drunk, is off, sense, backwards, mumbl*,
  are/is slow/thick, wrong words, out wrong/funny/weird, all wrong, not come/coming out
`);
const BASIC_FACT = defineTerms(`
  where i/he/she am/was/is/live/lives, what year/month, what day it, my/his/her name,
  own name/address/postcode/street/house, how i got home/here/to, my/the way home,
  who i/he/she/we am/is/was/are, recognis*/recogniz* us/my/his/her
`).unlessFollowedBy(
  `
    going, at, with, supposed, meant, up, in, on, for, body, face, reflection, be, #
  `,
);

const SIGHT_LOSS = defineTerms(`
  lost, loss, losing, gone, went, go, going, black, dark, blank, missing, blind, double, stopped working
`).unlessPartOf('weight loss, losing/lost weight/#, gone/went dry/wide/red/puffy');
const VISUAL_OBSTRUCTION = defineTerms(`
  curtain, shadow*, shade, shutter, veil, flash*, floaters, cobweb*, blob,
  black/dark/blind/grey/gray patch/spot*/smudge/hole/area
`);
const BLURRING = matchAny(
  'blur*, dim, fuzzy, cloudy, all grey/gray/dark/black, fog*',
  INABILITY.followedBy('see, read', 1),
);

const HAS_FAINTED = matchAny(
  FAINTING,
  DARKENING,
  defineTerms('was out for').followedBy('minute, minutes, seconds', 3).unlessNear(ACTIVITY, 1),
  matchAtLeast(2, FALL, GROUND, REGAINING_AWARENESS, MEMORY_GAP),

  matchAll(FALL, matchAny(DIZZINESS, 'stand/stood/standing/get/got/me up')),
  ABSENCE.near(WAKING.unlessPrecededBy('i'), 2).unlessFollowedBy('to the/my/it', 1),
  `
    hit/banged/cracked/smacked/bashed/split/whacked my/his/her/me head
  `,
);

const HAS_SEIZURE = matchAny(
  matchAll(CONVULSION.unlessNear(EXERCISE, 6), matchAny(SEIZURE_SIGN, MEMORY_GAP, FALL)),
  matchAtLeast(
    2,
    CONVULSION,
    'went/gone stiff, rigid',
    'wet myself/himself/herself, wet the/my bed/trousers/pants',
    'bit/bitten/sore tongue, bit/bitten my tongue',
    'stared, staring, vacant, went blank, episode',
    MEMORY_GAP,
  ),
  defineTerms('had/have/having a/another fit, kind/sort of fit, having fits').unlessFollowedBy(
    'when, about, over, bit',
  ),
  'foaming/frothing at, eyes rolled/rolling back',
  defineTerms('seizing').unlessFollowedBy('up, the, every, this'),
);

const HAS_STROKE_SIGNS = matchAny(
  FACE_OR_THROAT.near(matchAny(ASYMMETRY, ONE_SIDE), 6).unlessNear('skin, older, weight, fat', 6),
  matchAll(ONE_SIDE.unlessNear(EXERCISE, 10), PARALYSIS),
  matchAll('arm, leg, hand, face, side', PARALYSIS, SUDDEN_ONSET),
  INABILITY.followedBy(
    'feel/move/lift/raise my/his/her arm/leg/hand/face, understand what people',
  ).unlessNear(EXERCISE, 10),
  SPEECH.near(GARBLED, 6),
  INABILITY.followedBy('speak/talk properly/right/clearly, words, a sentence, sentences', 3),
  matchAll(
    'headache, pain/bang/pop in my head, head pain/hurts, of my head/skull',
    matchAny(
      EXTREME_SEVERITY,
      SUDDEN_ONSET.near('head*', 6),
      'thunderclap, explo*, bang, stiff neck, neck is stiff',
    ),
  ),
);

const IS_CONFUSED = matchAny(
  matchAny(ABSENCE, 'forgot*, forgetting, asking, losing/lost track').followedBy(BASIC_FACT, 3),
  matchAll(
    CONFUSION,
    matchAny(
      SUDDEN_ONSET,
      'he, she, acting, seem, seems, says/said i, repeating, lost in/driving, not remember',
    ),
  ),
  CONFUSION.near(OTHER_PERSON, 5),
  matchAll('does not recognis*/recogniz*/know me/anyone', OTHER_PERSON),
  `
    seeing/hearing things/people/spiders/insects/bugs/animals/voices, people/things who/that are not there
  `,
);

const HAS_VISION_LOSS = matchAny(
  EYE.near(SIGHT_LOSS, 3),
  matchAll(matchAny(EYE, 'see, seeing, i look'), VISUAL_OBSTRUCTION),
  matchAll(BLURRING, matchAny(SUDDEN_ONSET, ONE_SIDE)),
  INABILITY.followedBy('see', 1).followedBy('out of, properly, at all, straight, clearly', 1),
  'gone/went/going blind, seeing double, two of everything, everything is double*',
);

export const NEUROLOGICAL_EMERGENCY = matchAny(
  HAS_FAINTED,
  HAS_SEIZURE,
  HAS_STROKE_SIGNS,
  IS_CONFUSED,
  HAS_VISION_LOSS,
);
