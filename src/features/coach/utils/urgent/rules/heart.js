import { defineTerms, matchAny, matchNumberBetween } from '../matching/pattern';
import { CHEST } from '../vocabulary/body';
import { ACTIVITY, AT_REST, CLOTHING, EXERCISE, HEARTBURN } from '../vocabulary/context';
import { LONG_DURATION, matchAffirmed, NO_RELIEF } from '../vocabulary/grammar';
import {
  BREATHLESSNESS,
  CONSTRICTION,
  DIZZINESS,
  PAIN,
  SWEATING_OR_SHAKING,
  SWELLING,
} from '../vocabulary/symptoms';

const HEARTBEAT = defineTerms('heart, hearts, heartbeat, heartrate, pulse, bpm, hr, palpitations');
const RACING_BPM = matchNumberBetween(120, 260).unlessNear(ACTIVITY, 4);
const ABNORMAL_RHYTHM = matchAffirmed(
  RACING_BPM,
  `
    racing, pounding, hammering, thumping, thudding, skipping, skips, missing beats, flutter*, irregular*,
    erratic*, uneven*, palpitations, fast, crazy, mad, flip*, jumping, out of rhythm
  `,
);
const REFERRED_PAIN_SITE = defineTerms(
  'jaw, left arm/shoulder, in both arms, down my/the/me/both arm/arms, shoulder blades',
);
const MUSCLE_SORENESS = matchAny(
  'doms, muscle, muscles, pecs',
  defineTerms('after/from yesterdays').followedBy(EXERCISE, 1),
);
const ODD_SENSATION = defineTerms('sore, burning, funny, weird, strange, fire, explode');
const HEART_ATTACK = matchAffirmed('heart attack, heartattack, cardiac arrest, angina');

const HAS_CHEST_PAIN = matchAny(
  CHEST.near(PAIN, 6).unlessNear(MUSCLE_SORENESS, 3),
  CHEST.near(CONSTRICTION, 6).unlessNear(CLOTHING, 6).unlessNear('stretch*, muscles, hold, dumbbell*', 4),
  CHEST.near(ODD_SENSATION, 3).unlessInTextWith(matchAny(EXERCISE, HEARTBURN)),
  CHEST.inTextWith(
    matchAny(REFERRED_PAIN_SITE, 'cold sweat*, clammy, spread*, radiat*, not like my/the'),
  ).unlessInTextWith('stretch*, posture'),
  defineTerms('ribs, ribcage, rib cage, lungs').near(CONSTRICTION, 5).unlessNear(CLOTHING, 6),
  defineTerms('heart').near(PAIN, 3),
);

const HAS_REFERRED_PAIN = REFERRED_PAIN_SITE.near(matchAny(PAIN, CONSTRICTION), 9)
  .inTextWith(
    matchAny(
      SWEATING_OR_SHAKING,
      BREATHLESSNESS,
      DIZZINESS,
      'spread*, radiat*, shooting, feel sick, nause*, tingl*, pins and needles, numb',
    ),
  )
  .unlessNear(EXERCISE, 3);

const HAS_DANGEROUS_HEARTBEAT = HEARTBEAT.near(ABNORMAL_RHYTHM, 7).inTextWith(
  matchAny(DIZZINESS, BREATHLESSNESS, AT_REST, NO_RELIEF, LONG_DURATION, CHEST, 'an hour'),
);

const HAS_BLOOD_CLOT_SIGNS = defineTerms('calf, one/left/right leg')
  .near(SWELLING, 5)
  .inTextWith(matchAny(PAIN, 'hot, warm, red'));

export const HEART_EMERGENCY = matchAny(
  HEART_ATTACK.unlessPrecededBy('nearly, almost, gave/give me, mini', 2).unlessPrecededBy(
    'died of, dad/father had',
    1,
  ),
  HAS_CHEST_PAIN,
  HAS_REFERRED_PAIN,
  HAS_DANGEROUS_HEARTBEAT,
  HAS_BLOOD_CLOT_SIGNS,
);
