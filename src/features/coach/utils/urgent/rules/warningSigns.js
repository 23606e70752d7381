import { defineTerms, matchAny } from '../matching/pattern';
import { ABDOMEN, LIMB_OR_JOINT, URINATION } from '../vocabulary/body';
import { COACHING_SUBJECT, DIET_OR_PROGRESS, EXERCISE, INJECTION_SITE } from '../vocabulary/context';
import { INABILITY, matchAffirmed, NO_RELIEF, SUDDEN_ONSET } from '../vocabulary/grammar';
import {
  BREATHLESSNESS,
  CONSTRICTION,
  DIZZINESS,
  FEVER,
  HIVES,
  MENTAL_CLOUDING,
  MILDNESS,
  PAIN,
  SEVERITY,
  SWEATING_OR_SHAKING,
  SWELLING,
  VOMITING,
} from '../vocabulary/symptoms';

/** None of these is an emergency alone. */
const WARNING_SIGN = matchAny(
  FEVER,
  MENTAL_CLOUDING,
  HIVES.unlessNear(INJECTION_SITE, 6),
  defineTerms('lips, tongue, throat, mouth').near(matchAffirmed('tingl*, itch*'), 3),
  matchAffirmed(`
    clammy, cold sweat*, drenched, pouring/dripping with sweat, sweating buckets/profusely, ashen, sunken,
    gone/went/look/looks grey/gray/white/blue, palpitations, heart/pulse is racing/pounding/hammering,
    heart/pulse racing/pounding, racing heart/pulse, blurry, blurred, flashing lights, seeing spots/stars,
    everything is/went/goes/looks fuzzy/dark/hazy/spinning, drowsy, floppy, trembling, shaking, numb,
    unsteady, stumbling, staggering, not/barely speak/think, stiff neck, neck is stiff,
    massive/splitting/crashing headache, hoarse, croaky, pus, oozing
  `),
);
const ALARM = defineTerms(`
  sudden*, out of nowhere, please help, oh god, panicking, terrified, frightened, really/so/am scared,
  never felt, something is wrong, something is not right
`);
const EMERGENCY_SERVICE = defineTerms(`
  ambulance, 911, 999, 111, a and e, er, emergency room, urgent care, to hospital, to the hospital,
  poison control
`);
const NAMED_EMERGENCY = defineTerms(`
  is this an emergency, this/it is an emergency, medical emergency, think i am dying, think i am going to die,
  something is/feels really/very/seriously/badly wrong, sepsis, septic, red streak*
`);

const FEELING_VERY_ILL = defineTerms(
  'so/very/really/extremely/seriously weak/sleepy/unwell/ill/poorly/pale/strange, doom',
);
const APPEARANCE_REMARK = defineTerms(
  'colour*, color*, look/looks/looked like, stuff, bits, specks, flecks, streaks',
);

const WORRYING_PAIR = matchAny(
  WARNING_SIGN.inTextWith(
    matchAny(VOMITING, DIZZINESS, BREATHLESSNESS, PAIN.near(SEVERITY, 5), FEELING_VERY_ILL),
  ),
  PAIN.near(SEVERITY, 5).unlessInTextWith(matchAny(LIMB_OR_JOINT, 'head, period')),
  SUDDEN_ONSET.unlessPartOf('woke up').near(
    matchAny(INABILITY, PAIN, SWELLING, CONSTRICTION, 'weak, clumsy'),
    4,
  ),
  SWEATING_OR_SHAKING.inTextWith(
    matchAny(CONSTRICTION, PAIN.unlessNear(LIMB_OR_JOINT, 2), FEELING_VERY_ILL, 'pale, grey, gray'),
  ),
  VOMITING.inTextWith(
    matchAny(APPEARANCE_REMARK, INABILITY, FEELING_VERY_ILL, DIZZINESS, NO_RELIEF),
  ).unlessFollowedBy('once'),
  ABDOMEN.near(SWELLING, 3).inTextWith(matchAny(PAIN, VOMITING)),
  URINATION.near('brown, red, pink, hardly, barely, tiny', 5),
);

export const GENERAL_EMERGENCY = matchAny(
  NAMED_EMERGENCY,
  defineTerms('should i/we, need, do i, call*, ring, phone')
    .unlessPrecededBy('when')
    .followedBy(EMERGENCY_SERVICE, 4),
  WARNING_SIGN.followedBy(WARNING_SIGN, 25).unlessNear(EXERCISE, 8),
  WORRYING_PAIR.unlessNear(COACHING_SUBJECT, 9).unlessNear(MILDNESS, 3),
  WARNING_SIGN.near(ALARM, 15).unlessInTextWith(matchAny(EXERCISE, DIET_OR_PROGRESS)),
  INJECTION_SITE.inTextWith(FEVER).inTextWith('hot, spreading, infected'),
);
