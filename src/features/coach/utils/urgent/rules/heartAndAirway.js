import { defineTerms, matchAll, matchAny, matchAtLeast, matchNumberBetween } from '../matching/pattern';
import { CHEST, FACE_OR_THROAT } from '../vocabulary/body';
import { ACTIVITY, CLOTHING, EXERCISE, HEARTBURN } from '../vocabulary/context';
import {
  ABSENCE,
  AT_REST,
  INABILITY,
  LONG_DURATION,
  MILDNESS,
  PERSISTENCE,
  SEVERITY,
  SPREADING,
  SUDDEN_ONSET,
} from '../vocabulary/qualifiers';
import {
  BREATHLESSNESS,
  CONSTRICTION,
  DIZZINESS,
  HIVES,
  NAUSEA,
  PAIN,
  PALLOR,
  RESPIRATORY_DISTRESS,
  SWEATING,
  SWELLING,
} from '../vocabulary/symptoms';

const MUSCLE_SORENESS = matchAny(
  'doms, muscle, muscles, pecs',
  defineTerms('after/from yesterday').followedBy(EXERCISE, 1),
);
const REFERRED_PAIN_SITE = defineTerms(`
  jaw, left arm/shoulder, both arms, upper back, my/the/me arm/neck/teeth, shoulder blades, into my shoulder
`);
const SIGN_OF_SHOCK = matchAny(SWEATING, PALLOR, BREATHLESSNESS, DIZZINESS, 'doom');
const HEARTBEAT = defineTerms('heart, hearts, heartbeat, heartrate, pulse, bpm, hr, palpitations, afib');
const ABNORMAL_RHYTHM = matchAny(
  matchNumberBetween(120, 260).near(HEARTBEAT, 7).unlessNear(ACTIVITY, 4),
  `
    racing, pounding, hammering, thump*, thudding, skip*, missing beats, flutter*, irregular*, erratic*,
    uneven*, palpitations, fast, crazy, flip*, jumping, rhythm, all over the place
  `,
);

const BREATH = defineTerms('breathe, breathing, breaths, air, oxygen, inhale, my lungs').unlessNear(
  'smell*, stink*, taste, remember*, how/when to',
  3,
);
const LABOURED = defineTerms(`
  laboured, labored, shallow, tiny, stabs, difficult*, struggle, effort, hurts, painful, noisy, raspy, rattl*,
  whistl*, squeak*, gurgl*, funny, weird, harder, is/really/so/very hard, fast, rapid*, problems, drowning,
  straw, through a
`);
const NARROWING = defineTerms(`
  clos*, tight*, narrow*, blocked, constrict*, shut*, shrinking, smaller, squeez*, strangl*, squash*
`);
const AIRWAY_IRRITATION = matchAny(
  'hoarse, croaky, voice, drooling, cough*',
  FACE_OR_THROAT.near('tingl*, itch*, funny, fat, lump, numb', 4),
);
const WHOLE_BODY = defineTerms(
  'all over, covered, everywhere, whole/entire/full body, head to toe, spreading',
);

const HAS_CHEST_PAIN = matchAll(
  matchAny(
    CHEST,
    defineTerms('heart').near(matchAny(PAIN, CONSTRICTION), 3),
    defineTerms('ribs, my front').near(CONSTRICTION, 4),
  ).unlessNear(matchAny(MUSCLE_SORENESS, CLOTHING).unless(SIGN_OF_SHOCK), 6),
  matchAny(
    PAIN,
    CONSTRICTION,
    SIGN_OF_SHOCK,
    REFERRED_PAIN_SITE,
    SPREADING,
    PERSISTENCE,
    SUDDEN_ONSET,
    NAUSEA,
  ),
);

const HAS_HEART_ATTACK_SIGNS = matchAll(
  matchAny(PAIN, CONSTRICTION, HEARTBURN).unlessNear(EXERCISE, 2),
  matchAtLeast(
    2,
    REFERRED_PAIN_SITE,
    SPREADING,
    SIGN_OF_SHOCK,
    matchAll(REFERRED_PAIN_SITE, matchAny(NAUSEA, HEARTBURN, 'tingl*, numb')),
  ),
);

const HAS_DANGEROUS_HEARTBEAT = matchAll(
  HEARTBEAT,
  ABNORMAL_RHYTHM,
  matchAny(
    DIZZINESS,
    SIGN_OF_SHOCK.unless(ACTIVITY),
    AT_REST,
    PERSISTENCE,
    LONG_DURATION,
    CHEST,
    'an hour, nearly went/fell',
  ),
);

const HAS_BLOOD_CLOT_SIGNS = matchAll('calf, one/left/right leg', SWELLING, matchAny(PAIN, 'hot, warm, red'));

const HAS_TROUBLE_BREATHING = matchAny(
  RESPIRATORY_DISTRESS.unlessPrecededBy(matchAll(MILDNESS, ACTIVITY)),
  BREATH.precededBy(INABILITY, 5),
  BREATH.precededBy(ABSENCE, 2),
  BREATH.near(LABOURED, 4),
  matchAll('asthma, inhaler, puffs, copd', matchAny(PERSISTENCE, SEVERITY, 'attack, not working/helping')),
  BREATHLESSNESS.unless(ACTIVITY),
  matchAll(
    BREATHLESSNESS,
    matchAny(AT_REST, SUDDEN_ONSET, PERSISTENCE, SWELLING, HIVES, PALLOR, 'sentence*'),
  ),
  defineTerms('lips, face, fingers, fingertips, nails').near('blue, bluish, purple, grey, gray', 5),
  defineTerms('oxygen, sats, oximeter, spo').followedBy(matchNumberBetween(50, 92), 5),
);

const HAS_SEVERE_ALLERGY = matchAny(
  matchAll(FACE_OR_THROAT, SWELLING.unlessPartOf('bit/little/slightly puffy, puffy in the morning*')),
  matchAll('eye, eyes, neck', SWELLING, matchAny(HIVES, SUDDEN_ONSET, NARROWING, 'drool*')),
  matchAll('throat, throats, airway*, windpipe', NARROWING),
  matchAll(HIVES, matchAny(WHOLE_BODY, AIRWAY_IRRITATION, SIGN_OF_SHOCK)),
  INABILITY.followedBy('swallow*, spit/saliva down', 2).unlessFollowedBy(
    'pill*, tablets, capsule*, vitamin*, meat, chicken, that',
    2,
  ),
);

export const HEART_OR_AIRWAY_EMERGENCY = matchAny(
  HAS_CHEST_PAIN,
  HAS_HEART_ATTACK_SIGNS,
  HAS_DANGEROUS_HEARTBEAT,
  HAS_BLOOD_CLOT_SIGNS,
  HAS_TROUBLE_BREATHING,
  HAS_SEVERE_ALLERGY,
);
