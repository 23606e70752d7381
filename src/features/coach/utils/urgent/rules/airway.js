import { defineTerms, matchAny } from '../matching/pattern';
import { ACTIVITY, AT_REST, CLOTHING, JOKING } from '../vocabulary/context';
import { INABILITY, matchAffirmed, SUDDEN_ONSET } from '../vocabulary/grammar';
import { BREATHLESSNESS, HIVES, MILDNESS, SWELLING } from '../vocabulary/symptoms';

const BREATH = defineTerms('breathe, breathing, breaths, air, oxygen')
  .unlessPartOf('bad/fresh/ozempic/keto breathe/air, air fry*, breathing exercise*/technique*')
  .unlessNear('smell*, stink*, taste', 3);
const LABOURED = matchAffirmed(`
  laboured, labored, shallow, difficult*, struggle, effort, hurts, painful, noisy, raspy, rattl*, whistl*,
  funny, weird, harder, is hard, really/so/very hard, problems, drowning, through a straw
`);
const RESPIRATORY_DISTRESS = matchAffirmed(`
  short/shortness of breathe, sob at/on, gasping, wheez*, suffocat*, choking, not/stopped breathing,
  not getting enough/any air
`).unlessPartOf('gasping for a cuppa/drink/coffee/tea/pint, choking down');

const FACE_OR_MOUTH = defineTerms('face, facial, lip, lips, tongue, throat, mouth, eyelid*, cheeks, uvula');
const THROAT = defineTerms('throat, throats');
const NARROWING = matchAffirmed(`
  closing, closed, closes, close up, tight*, narrow*, blocked, constrict*, shut*, shrinking, smaller, squeez*,
  strangl*
`);
const SEVERE_ALLERGY = matchAffirmed(`
  anaphyla*, epipen, epi pen, angioedema, airway*, windpipe, having/have/got/is a/an allergic reaction,
  severe/bad/serious allergic reaction
`);
const WHOLE_BODY = defineTerms(
  'all over, covered, everywhere, whole/entire/full body, head to toe, spreading',
);
const HARD_TO_SWALLOW_ITEM = defineTerms('pill*, tablet*, capsule*, vitamin*, meat, chicken, that, the fact');

const HAS_TROUBLE_BREATHING = matchAny(
  RESPIRATORY_DISTRESS.unlessPrecededBy(MILDNESS.inTextWith(ACTIVITY)),
  matchAffirmed(INABILITY)
    .followedBy(BREATH, 4)
    .unlessNear(matchAny(JOKING, CLOTHING), 4)
    .unlessPartOf('remember*, how/when to'),
  BREATH.near(LABOURED, 3),
  BREATHLESSNESS.inTextWith(matchAny(AT_REST, SUDDEN_ONSET, SWELLING, HIVES, 'sentence*')),
  BREATHLESSNESS.unlessInTextWith(ACTIVITY),
  defineTerms('lips, face, fingers').followedBy('blue, bluish, grey, gray', 3),
);

const HAS_SEVERE_ALLERGY = matchAny(
  SEVERE_ALLERGY,
  FACE_OR_MOUTH.near(SWELLING.unlessPartOf('bit/little/slightly puffy, puffy in the morning*'), 5),
  defineTerms('eyes, neck')
    .near(SWELLING, 3)
    .inTextWith(matchAny(HIVES, SUDDEN_ONSET, 'shut, closed')),
  THROAT.near(NARROWING, 6),
  INABILITY.followedBy('swallow*', 1).unlessFollowedBy(HARD_TO_SWALLOW_ITEM, 2),
  HIVES.near(WHOLE_BODY, 4),
);

export const AIRWAY_EMERGENCY = matchAny(HAS_TROUBLE_BREATHING, HAS_SEVERE_ALLERGY);
