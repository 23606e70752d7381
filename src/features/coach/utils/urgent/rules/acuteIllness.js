import { defineTerms, matchAll, matchAny } from '../matching/pattern';
import { ABDOMEN, CHEST, EYE, FACE_OR_THROAT, LIMB_OR_JOINT, STOOL, URINATION } from '../vocabulary/body';
import { COACHING_SUBJECT, HEARTBURN, INJECTION_SITE, excludeCoachingSubject } from '../vocabulary/context';
import { IMPROVEMENT, MILDNESS, PERSISTENCE, RECOVERY, SEVERITY, SPREADING } from '../vocabulary/qualifiers';
import { ANY_SYMPTOM, NAUSEA, PAIN, PALLOR } from '../vocabulary/symptoms';

/** A symptom here needs care even after it has passed. */
const VITAL_BODY_PART = matchAny(
  CHEST,
  FACE_OR_THROAT,
  EYE,
  'heart, heartbeat, pulse, breathe, breaths, breathing, voice, speech, my/his/her/left/right/one arm/hand/leg/head',
);

const BODY_PART = matchAny(
  VITAL_BODY_PART,
  ABDOMEN,
  URINATION,
  STOOL.unlessPartOf('toilet, loo, bathroom'),
  'skin, neck, jaw, spine, skull, forehead, eyebrow, pupil*, kidney*, liver, calf, fingers, whole body',
);

const BODILY_DISTURBANCE = matchAny(
  ANY_SYMPTOM,
  PALLOR,
  `
    smother*, strangl*, gurgl*, rasp*, cough*, gag*, froth*, foam*, drool*, judder*, jerk*, twitch*, rigid,
    limp, floaty, wobbl*, stagger*, stumbl*, veering, sway*, tingl*, pins and needles, throb*, burning,
    gnawing, skewer*, burst*, blur*, smudge, blue, purple, green, cracked, parched, thirsty,
    feel*/so/very/gone weak, groan*, moan*, mumbl*, babbl*, vacant, glazed, agitated, gash, lump, pounding,
    redness, unwell, poorly, feel*/so/very ill, sick, episode, attack, ringing
  `,
).unlessPartOf(PAIN.near(LIMB_OR_JOINT, 3));

const UNFAMILIARITY = defineTerms(`
  weird, strange, odd, funny, wrong, not right, properly, never had/happened/felt,
  not like my/the usual/normal, colour, color, like being/someone/somebody/something, like i am being,
  feels/looks/looked like
`);

const COMMON_SIDE_EFFECT = matchAny(
  NAUSEA,
  HEARTBURN,
  INJECTION_SITE,
  `
    constipat*, bloat*, gas, wind, diarrhoea, the runs, headache*, tired, dry, growling, rumbling, smells,
    once
  `,
);

const UNEXPLAINED_COMPLAINT = matchAny(BODY_PART, BODILY_DISTURBANCE)
  .unlessNear(IMPROVEMENT, 3)
  .unlessNear(matchAny(COACHING_SUBJECT, MILDNESS), 10)
  .unless(COMMON_SIDE_EFFECT);

/** Covers a symptom that no specific rule knows, when it is severe, persistent or unfamiliar. */
export const ACUTE_ILLNESS = matchAll(
  UNEXPLAINED_COMPLAINT,
  excludeCoachingSubject(matchAny(SEVERITY, PERSISTENCE, UNFAMILIARITY, SPREADING)),
).unless(RECOVERY.unless(VITAL_BODY_PART));
