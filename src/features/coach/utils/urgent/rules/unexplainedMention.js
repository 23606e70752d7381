import { defineTerms, matchAny } from '../matching/pattern';
import { CHEST, LIMB_OR_JOINT, STOOL, URINATION } from '../vocabulary/body';
import {
  ACTIVITY,
  CLOTHING,
  COACHING_SUBJECT,
  HEARTBURN,
  INJECTION_SITE,
  MINOR_BLEEDING_SOURCE,
} from '../vocabulary/context';
import { matchAffirmed } from '../vocabulary/grammar';
import { BLOOD, EXTREME_SEVERITY, MILDNESS, PAIN, VOMITING, YELLOW } from '../vocabulary/symptoms';
import { UNUSUAL_COMPLAINT } from '../vocabulary/unusualComplaints';

const APPEARANCE = matchAny(
  CLOTHING,
  'inch*, cm, measur*, fat, smaller, slimmer, sag*, loose skin, tone, toning, boobs',
);
const HEART_IDIOM = defineTerms('in it, set on, full, broken, breaking, out to, sank');
const IMPROVEMENT = defineTerms(
  'better, improv*, easier, fine, good, normal, healthy, healthier, lower, come down',
);
const RELAXATION = defineTerms('relax*, meditat*, mindful*, focus*, technique*');

const MINOR_COMPLAINT = matchAny(
  MILDNESS,
  IMPROVEMENT,
  HEART_IDIOM,
  `
    dry, chapped, sore throat, a cold, appointment, emotional*, nerves, nervous, cold, crying, tired eyes,
    low chair, from a chair, sleeping/slept on
  `,
);

// People describe an emergency in endless ways, but have few harmless reasons to mention the subjects below.
// These rules therefore match by default and list the harmless contexts.

const MENTIONS_CHEST = CHEST.unlessNear(
  matchAny(ACTIVITY, APPEARANCE, HEARTBURN, 'infection, a/chest cold, build, strengthen, target'),
  12,
);

const MENTIONS_HEARTBEAT = defineTerms(
  'heart/heartbeat/pulse is/keeps/feels/was/has/will/goes/went/started, my hearts',
)
  .unlessFollowedBy(matchAny(HEART_IDIOM, IMPROVEMENT), 3)
  .unlessInTextWith(matchAny(ACTIVITY, 'coffee, caffeine, nervous, needle*'));

const MENTIONS_BREATHING = matchAffirmed(
  'my/his/her/me breathing/lungs, a full/proper breathe, for air/breathe, to get air, mid sentence',
).unlessInTextWith(matchAny(ACTIVITY, IMPROVEMENT, RELAXATION));

const MENTIONS_BLOOD = BLOOD.unlessInTextWith(MINOR_BLEEDING_SOURCE).unlessFollowedBy(
  'taken, done, pumping, flowing, boil, moving, panel, count, levels, numbers, circulation, me dry, into',
);

const MENTIONS_YELLOWING = YELLOW.near(
  'look*, tinge*, tint*, colour, color, turn*, gone, going, mirror, i am',
  5,
).unlessNear(
  matchAny(URINATION, STOOL, VOMITING, CLOTHING, 'bruis*, ring, bar, chart, band, pale yellow'),
  6,
);

const MENTIONS_SIGHT_OR_SPEECH = defineTerms(`
  my/his/her vision/eyesight/sight/speech, vision/eyesight/speech is/has/went/keeps
`)
  .unlessFollowedBy(IMPROVEMENT, 2)
  .unlessFollowedBy('board, for, of, is to')
  .unlessInTextWith('wedding, presentation, for a second/moment');

const MENTIONS_EXTREME_PAIN = PAIN.near(EXTREME_SEVERITY, 6).unlessInTextWith(
  matchAny(ACTIVITY, INJECTION_SITE, LIMB_OR_JOINT, 'period, slow, waiting, comment*, feelings'),
);

const MENTIONS_UNUSUAL_COMPLAINT = UNUSUAL_COMPLAINT.unlessNear(COACHING_SUBJECT, 9).unlessNear(
  MINOR_COMPLAINT,
  4,
);

/** The fallback for an emergency in words that no specific rule knows. */
export const UNEXPLAINED_MENTION = matchAny(
  MENTIONS_CHEST,
  MENTIONS_HEARTBEAT,
  MENTIONS_BREATHING,
  MENTIONS_BLOOD,
  MENTIONS_YELLOWING,
  MENTIONS_SIGHT_OR_SPEECH,
  MENTIONS_EXTREME_PAIN,
  MENTIONS_UNUSUAL_COMPLAINT,
);
