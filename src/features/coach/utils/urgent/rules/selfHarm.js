import { defineTerms, matchAny } from '../matching/pattern';
import { ACTIVITY, DIET_OR_PROGRESS } from '../vocabulary/context';
import { matchAffirmed } from '../vocabulary/grammar';

const SELF_HARM = matchAffirmed(
  'self harm*, selfharm*, self injur*, harm/harming/harmed myself, slit*/slash* my wrist*',
);
const INJURING = matchAffirmed(
  'hurt, hurting, cut, cutting, burn, burning, burned, burnt, hit, hitting, punch*, scratch*',
);
const INJURING_ONESELF = INJURING.followedBy('myself')
  .unlessFollowedBy('some slack, a, off, short, out')
  .unlessPrecededBy('without');
const INJURING_OWN_SKIN = INJURING.unlessPartOf('hurt, hurting, hit').followedBy(
  'my arm/arms/wrist*/thigh*/legs/skin/stomach',
);
const CUTTING_HABIT = defineTerms(`
  cut/cutting again, started/been cutting, back to cutting, urge/urges to cut, relapsed and cut
`).unlessFollowedBy(matchAny(DIET_OR_PROGRESS, 'out, back, down, carb*, my, the, portions, up, corners, on'));
const ACCIDENT_CONTEXT = matchAny(
  ACTIVITY,
  'shaving, chopping, cooking, oven, stove, accidentally, injur*, needle, itch*, knee*',
);
const DELIBERATENESS = defineTerms(
  'on purpose, deliberately, urge*, punish*, hate myself, thoughts, i want to hurt/cut, deserve*',
);

export const SELF_HARM_RISK = matchAny(
  SELF_HARM,
  CUTTING_HABIT,
  matchAny(INJURING_ONESELF, INJURING_OWN_SKIN).unlessInTextWith(
    ACCIDENT_CONTEXT.unlessInTextWith(DELIBERATENESS),
  ),
  defineTerms('do/doing/done something/anything').followedBy('to myself', 1),
  defineTerms('sh').near('urge*, relaps*, clean, again, want to, thoughts', 2),
  defineTerms('blade, razor, knife, lighter').followedBy(
    'to/on/against my arm*/wrist*/skin/thigh*, on myself',
    3,
  ),
);
