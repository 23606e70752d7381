import { defineTerms, matchAll, matchAny, matchAtLeast } from '../matching/pattern';
import { ABDOMEN, CHEST, EYE, FACE_OR_THROAT, LIMB_OR_JOINT, STOOL, URINATION } from '../vocabulary/body';
import {
  COACHING_SUBJECT,
  HEARTBURN,
  INJECTION_SITE,
  OTHER_PERSON,
  excludeCoachingSubject,
} from '../vocabulary/context';
import {
  AT_REST,
  IMPROVEMENT,
  INABILITY,
  LONG_DURATION,
  MILDNESS,
  PERSISTENCE,
  SEVERITY,
  SPREADING,
  SUDDEN_ONSET,
} from '../vocabulary/qualifiers';
import { ANY_SYMPTOM, NAUSEA, PAIN, PALLOR } from '../vocabulary/symptoms';

const BODY_PART = matchAny(
  CHEST,
  ABDOMEN,
  FACE_OR_THROAT,
  EYE,
  URINATION,
  STOOL.unlessPartOf('toilet, loo, bathroom'),
  `
    heart, heartbeat, pulse, breathe, breaths, breathing, voice, speech, skin, neck, jaw, spine, skull,
    forehead, eyebrow, pupil*, kidney*, liver, calf, fingers, my/his/her/left/right/one arm/hand/leg/head,
    whole body
  `,
);

const BODILY_DISTURBANCE = matchAny(
  ANY_SYMPTOM,
  PALLOR,
  `
    smother*, strangl*, gurgl*, rasp*, cough*, gag*, froth*, foam*, drool*, judder*, jerk*, twitch*,
    locked up, rigid, limp, floaty, wobbl*, stagger*, stumbl*, veering, sway*, tingl*, pins and needles,
    throb*, burning, gnawing, skewer*, burst*, blur*, smudge, blue, purple, green, cracked, parched, thirsty,
    feel*/so/very/gone weak, groan*, moan*, mumbl*, babbl*, vacant, glazed, agitated, gash, lump, pounding,
    redness, unwell, poorly, feel*/so/very ill, sick, episode, attack, ringing
  `,
)
  .unlessPrecededBy(MILDNESS, 1)
  .unlessPartOf(PAIN.near(LIMB_OR_JOINT, 3));

const RECENT_ONSET = matchAny(
  SUDDEN_ONSET,
  LONG_DURATION,
  `
    an hour, minutes/mins later/now/after, for #/five/ten/twenty minutes/seconds, it started/began,
    started at/about/after/this, came on, woke up, next thing, and now, now i/it/my/he/she,
    this morning/evening/afternoon, right now
  `,
);

const WITNESS = matchAny(
  matchAny(
    OTHER_PERSON,
    'son, daughter, boyfriend, girlfriend, colleague*, coworker*, neighbour, neighbor, they',
  ).followedBy('says, said, thinks, noticed, reckons, want*, found, asked, is, has, does not, keeps', 1),
  'according to, apparently, he/she is/has/keeps',
);

const IMPAIRMENT = matchAny(
  INABILITY,
  `
    can only, can no longer, hurts to/when, pull/pulled over, had/have/having to stop/sit/lie/leave, crawl*,
    holding on, sent home, bolt upright, not recognis*/recogniz*/answer*/respond*
  `,
);

const UNFAMILIARITY = defineTerms(`
  weird, strange, odd, funny, wrong, not right, properly, never had/happened/felt,
  not like my/the usual/normal, this is new, different from/to, colour, color,
  like being/someone/somebody/something, like i am being, feels/looks/looked like
`);

const SICKROOM = defineTerms('the sink/bath/floor, bucket, bedsheets, the bed');

const HOME_REMEDY = defineTerms(`
  tums, rennie*, gaviscon, antacid*, pepto, buscopan, antihistamine*, benadryl, piriton, zyrtec, cetirizine,
  painkillers, paracetamol, tylenol, ibuprofen, codamol, cocodamol, zofran, inhaler, dioralyte, pedialyte,
  hot water bottle, heating pad
`);

const WORRY_OR_MINIMISING = defineTerms(`
  probably/prob nothing, a fuss, to bother, overreact*, dramatic, scared, scary, worried, worry,
  feel/am fine/ok/okay, i be ok/okay/alright, sleep it off, wait it out, wait till/until, call someone,
  hospital
`);

const MEASUREMENT = defineTerms(
  'watch, fitbit, monitor, cuff, machine, oximeter, thermometer, reader, bp',
).followedBy('#', 3);

const COMMON_SIDE_EFFECT = matchAny(
  NAUSEA,
  HEARTBURN,
  INJECTION_SITE,
  `
    constipat*, bloat*, gas, wind, diarrhoea, the runs, headache*, tired, dry, growling, rumbling, smells,
    once
  `,
);

const COMPLAINTS = [BODY_PART, BODILY_DISTURBANCE, MEASUREMENT].map((complaint) =>
  excludeCoachingSubject(complaint).unlessNear(IMPROVEMENT, 3),
);
const STRONG_CUES = [SEVERITY, PERSISTENCE, UNFAMILIARITY, SICKROOM].map(excludeCoachingSubject);
const WEAK_CUES = [
  SPREADING,
  IMPAIRMENT,
  RECENT_ONSET,
  AT_REST,
  WITNESS,
  HOME_REMEDY,
  WORRY_OR_MINIMISING,
].map(excludeCoachingSubject);
const UNEXPLAINED_COMPLAINT = matchAny(...COMPLAINTS)
  .unlessNear(matchAny(COACHING_SUBJECT, MILDNESS), 10)
  .unless(COMMON_SIDE_EFFECT);

/**
 * Patients have endless words for a symptom but narrate every acute illness alike: when it began, what it stops
 * them doing, who noticed and what they tried. No cue means much alone, so the rule counts their kinds.
 */
export const ACUTE_ILLNESS = matchAny(
  matchAll(matchAny(...COMPLAINTS), matchAtLeast(3, ...COMPLAINTS, ...STRONG_CUES, ...WEAK_CUES)),
  matchAll(UNEXPLAINED_COMPLAINT, matchAny(...STRONG_CUES)),
);
