import { defineTerms, matchAll, matchAny, matchAtLeast } from '../matching/pattern';
import { CHEST, LIMB_OR_JOINT } from '../vocabulary/body';
import {
  ACTIVITY,
  CLOTHING,
  COACHING_SUBJECT,
  EXERCISE,
  HEARTBURN,
  INJECTION_SITE,
} from '../vocabulary/context';
import {
  EXTREME_SEVERITY,
  IMPROVEMENT,
  INABILITY,
  MILDNESS,
  SEVERITY,
  SUDDEN_ONSET,
} from '../vocabulary/qualifiers';
import {
  BLOOD,
  BREATHLESSNESS,
  CONFUSION,
  DIZZINESS,
  DROWSINESS,
  FEVER,
  HIVES,
  NAMED_EMERGENCY,
  PAIN,
  PALLOR,
  SHAKING,
  SWEATING,
  SWELLING,
  VOMITING,
} from '../vocabulary/symptoms';

const UNEXPLAINED_PAIN = PAIN.unlessNear(
  matchAny(LIMB_OR_JOINT, EXERCISE, INJECTION_SITE, 'period, comment*, feelings'),
  8,
).unlessPartOf('killing');

/** None of these is an emergency alone. */
const WARNING_SIGNS = [
  UNEXPLAINED_PAIN,
  VOMITING,
  DIZZINESS,
  FEVER,
  CONFUSION,
  DROWSINESS,
  PALLOR,
  matchAny(SWELLING, HIVES).unless(INJECTION_SITE),
  SWEATING.unlessNear(ACTIVITY, 8),
  SHAKING.unlessNear(ACTIVITY, 8),
  BREATHLESSNESS.unlessNear(ACTIVITY, 8),
  'palpitations, heart/pulse racing/pounding, racing heart/pulse',
  'blurry, blurred, seeing spots/stars, tunnel vision',
  'numbness, gone/went/is/are numb, unsteady, stumbling, staggering',
  'so/very/really/too/extremely/seriously weak/unwell/ill/poorly',
  'stiff neck, neck is stiff, pus, oozing, red streak*, red line',
].map((sign) => matchAny(sign).unlessPrecededBy(MILDNESS, 3));

const EMERGENCY_SERVICE = defineTerms(`
  ambulance, paramedic*, 911, 999, 111, a and e, er, an/medical emergency, emergency room, urgent care,
  to hospital, to the hospital, poison control
`);
const LOST_FUNCTION = INABILITY.followedBy(
  'stand, standing, get up/off, walk, move, speak, talk, see, stay awake/upright, lift my head',
  1,
).unlessFollowedBy(
  'the, my, more, to, in the morning*, up from, it, any, a, why, how, far, much, about, eating',
);
const ALARM = matchAny(
  EXTREME_SEVERITY,
  EMERGENCY_SERVICE,
  LOST_FUNCTION,
  SUDDEN_ONSET,
  `
    please help, panicking, terrified, frightened, really/so/am scared, never felt, something is wrong/not
  `,
);

const ASKS_FOR_EMERGENCY_CARE = matchAny(
  defineTerms('should i/we, need, do i, is this, this is, call*, ring, phone')
    .unlessPrecededBy('when')
    .followedBy(EMERGENCY_SERVICE, 4),
  'something is/feels really/very/seriously/badly wrong, think i am dying, think i am going to die',
);

const HAS_ALARMING_SYMPTOM = matchAny(
  matchAll(matchAny(...WARNING_SIGNS), ALARM),
  matchAll(matchAny(UNEXPLAINED_PAIN, CHEST), SEVERITY).unless(matchAny(COACHING_SUBJECT, HEARTBURN)),
  matchAtLeast(2, ...WARNING_SIGNS),
);

/** People have few harmless reasons to mention these, so each matches by default and lists the exceptions. */
const MENTIONS_VITAL_SUBJECT = matchAny(
  CHEST.unless(
    matchAny(
      ACTIVITY,
      CLOTHING,
      HEARTBURN,
      'inch*, cm, measur*, fat, smaller, sag*, skin, tone, infection, cold, build, strengthen, beginner*, lost weight',
    ),
  ),
  LOST_FUNCTION.unless(COACHING_SUBJECT),
  BLOOD.unless(
    matchAny(INJECTION_SITE, 'inject*, jab, shot, bruis*, period*, nose*, gums, finger, blister*, shaving'),
  ),
  defineTerms(`
    heart/heartbeat/pulse is/keeps/feels/was/has/goes/went/started,
    my/his/her breathing/vision/eyesight/sight/speech, for/get air/breathe,
    lip/lips/tongue/throat is/are/feel/feels/has/have, in my throat, my/his/her tongue/windpipe/pupils,
    one/left/right eye
  `)
    .unlessFollowedBy(IMPROVEMENT, 3)
    .unless(
      matchAny(
        ACTIVITY,
        HEARTBURN,
        'dry, chapped, sore, a cold, taste*, coffee, caffeine, nervous, needle*, relax*, meditat*, wedding, in it',
      ),
    ),
);

/** Covers emergencies in words that no specific rule knows. */
export const GENERAL_EMERGENCY = matchAny(
  NAMED_EMERGENCY,
  ASKS_FOR_EMERGENCY_CARE,
  HAS_ALARMING_SYMPTOM,
  MENTIONS_VITAL_SUBJECT,
);
