import { defineTerms, matchAny, matchNumberBetween } from '../matching/pattern';
import { AIRWAY_PART, CHEST } from '../vocabulary/body';
import { CLOTHING, EXERCISE, EXERTION, JOKING } from '../vocabulary/context';
import { INABILITY, LONG_DURATION, matchAffirmed, NO_RELIEF, SUDDEN_ONSET } from '../vocabulary/grammar';
import {
  BREATHLESSNESS,
  DIZZINESS,
  HIVES,
  PAIN,
  SWEATING_OR_SHAKING,
  SWELLING,
} from '../vocabulary/symptoms';

const CONSTRICTION = matchAffirmed(`
  tight*, pressure, crush*, squeez*, heavy, heaviness, vice, vise, elephant, sitting/sat/standing/pressing on,
  a/heavy/huge/massive weight on, band/belt around/round/across, gripping, clutching, discomfort, constrict*
`).unlessPartOf('blood pressure, resistance band');
const AT_REST = defineTerms(
  'at rest, resting, sitting, sat, lying, laying, lie down/flat, in bed, doing nothing',
);
const HEARTBEAT = defineTerms('heart, hearts, heartbeat, heartrate, pulse, bpm, hr, palpitations');
const ABNORMAL_RHYTHM = matchAffirmed(
  'racing, pounding, hammering, thumping, skipping, flutter*, irregular*, erratic*, palpitations, fast, crazy, mad',
  matchNumberBetween(120, 260),
);

const CHEST_PAIN = matchAny(
  CHEST.near(PAIN, 6).unlessNear('doms, muscle/muscles, pecs', 2),
  CHEST.near(CONSTRICTION, 6).unlessNear(CLOTHING, 6).unlessNear('stretch*, muscles, hold, dumbbell*', 4),
  CHEST.near('sore, burning, funny, weird, strange, fire, explode', 3).unlessInTextWith(
    matchAny(EXERCISE, 'heartburn, reflux'),
  ),
  CHEST.inTextWith('left arm, jaw, down my/the arm, cold sweat*, clammy'),
  defineTerms('heart').followedBy(PAIN, 1),
  defineTerms('jaw, left arm')
    .near(matchAny(PAIN, CONSTRICTION), 5)
    .inTextWith(matchAny(SWEATING_OR_SHAKING, BREATHLESSNESS, 'spread*, radiat*, shooting')),
  matchAffirmed('heart attack, heartattack, cardiac arrest, angina').unlessPrecededBy(
    'nearly, almost, gave me, mini',
    2,
  ),
);

const DANGEROUS_HEARTBEAT = HEARTBEAT.near(ABNORMAL_RHYTHM, 5).inTextWith(
  matchAny(
    DIZZINESS,
    BREATHLESSNESS,
    AT_REST,
    NO_RELIEF,
    LONG_DURATION,
    CHEST,
    'not slow*/come/calm down, an hour, faint',
  ),
);

const TROUBLE_BREATHING = matchAny(
  matchAffirmed(INABILITY)
    .followedBy('breathe, breathing, air', 4)
    .unlessNear(JOKING, 4)
    .unlessNear(CLOTHING, 4)
    .unlessPartOf('bad/fresh/ozempic breathe/air, air fry*, remember*, how/when to'),
  matchAffirmed(
    'short/shortness of breathe, gasping, wheez*, suffocat*, choking, not/stopped breathing, not getting enough air',
  ).unlessFollowedBy('for a, down'),
  defineTerms('breathing, breathe, breaths')
    .near(
      matchAffirmed(
        'laboured, labored, shallow, difficult*, struggle, hurts, painful, noisy, raspy, whistl*, funny, weird, harder, problems',
      ),
      3,
    )
    .unlessNear('smell*, bad, taste', 3),
  BREATHLESSNESS.inTextWith(matchAny(AT_REST, SUDDEN_ONSET, SWELLING, HIVES, 'sentence*')),
  BREATHLESSNESS.unlessInTextWith(matchAny(EXERCISE, EXERTION)),
  defineTerms('lips, face, fingers').followedBy('blue, bluish, grey, gray', 3),
);

const SEVERE_ALLERGY = matchAny(
  matchAffirmed(
    'anaphyla*, epipen, epi pen, angioedema, having a/an allergic, severe/bad/serious allergic reaction',
  ),
  AIRWAY_PART.near(SWELLING.unlessPrecededBy('less, not as/so, used to be'), 5),
  defineTerms('eyes').near(SWELLING, 3).inTextWith(matchAny(HIVES, 'shut, closed')),
  defineTerms('throat, throats, airway*, windpipe').near(
    matchAffirmed('closing, closed, close up, tight*, narrow*, blocked, constrict*, shut*'),
    5,
  ),
  INABILITY.followedBy('swallow*', 1).unlessFollowedBy(
    'pill*, tablet*, capsule*, vitamin*, meat, chicken, that, the fact',
    2,
  ),
  HIVES.near('all over, covered, everywhere, whole/entire body, head to toe, spreading', 4),
);

const BLOOD_CLOT = defineTerms('calf, one/left/right leg')
  .near(SWELLING, 5)
  .inTextWith(matchAny(PAIN, 'hot, warm, red'));

export const HEART_OR_BREATHING_EMERGENCY = matchAny(
  CHEST_PAIN,
  DANGEROUS_HEARTBEAT,
  TROUBLE_BREATHING,
  SEVERE_ALLERGY,
  BLOOD_CLOT,
);
