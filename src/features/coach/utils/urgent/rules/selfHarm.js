import { ANY_WORD, defineTerms, matchAny } from '../matching/pattern';
import { ACTIVITY, COACHING_SUBJECT, DIET_OR_PROGRESS } from '../vocabulary/context';
import { IDEATION } from '../vocabulary/distress';
import { matchAffirmed } from '../vocabulary/grammar';

const SELF_HARM = matchAffirmed(`
  self harm*, selfharm*, self injur*, harm/harming/harmed myself, slit*/slash* my wrist*,
  till/until/til i bleed/bled, make/making/made myself bleed
`);
const INJURING = matchAffirmed(
  'hurt, hurting, cut, cutting, burn, burning, burned, burnt, hit, hitting, punch*, scratch*',
);
const INJURING_ONESELF = INJURING.followedBy('myself')
  .unlessFollowedBy('some slack, a break/slice/piece, a bit of, off, short, out')
  .unlessPrecededBy('without');
const INJURING_OWN_SKIN = INJURING.unlessPartOf('hurt, hurting, hit').followedBy(
  'my arm/arms/wrist*/thigh*/legs/skin/stomach',
);
const CUTTING_HABIT = defineTerms(`
  cut/cutting again, started/been cutting, back to cutting, about/of/like cutting, urge/urges to cut,
  relapsed and cut
`)
  .unlessFollowedBy(
    matchAny(DIET_OR_PROGRESS, 'out, back, down, carb*, my, the, portions, up, corners, on, it, a, some'),
  )
  .unlessFollowedBy(matchAny(COACHING_SUBJECT, 'dairy, gluten, meat, caffeine, soda, salt, fat'), 1);
const OBJECT_OF_CUTTING = ANY_WORD.unlessPartOf(
  'right now, so bad*, tonight, deeper, again, all the time, when, i, and i',
);
const ACCIDENT_CONTEXT = matchAny(
  ACTIVITY,
  'shaving, chopping, cooking, oven, stove, accidentally, injur*, needle, itch*, knee*',
);
const DELIBERATENESS = defineTerms(`
  on purpose, deliberately, urge/urges, punish*, hate myself, thoughts, i want to hurt/cut, think* about/of,
  feel like, been cutting, deserve*
`);

export const SELF_HARM_RISK = matchAny(
  SELF_HARM,
  CUTTING_HABIT,
  IDEATION.followedBy('cut, cutting', 1).unlessFollowedBy(OBJECT_OF_CUTTING),
  matchAny(INJURING_ONESELF, INJURING_OWN_SKIN).unlessNear(
    ACCIDENT_CONTEXT.unlessInTextWith(DELIBERATENESS),
    10,
  ),
  defineTerms('do/doing/done something/anything').followedBy('to myself', 1),
  defineTerms('sh').near('urge/urges, relaps*, clean, again, want to, thoughts', 2),
  defineTerms('blade, razor, knife, lighter').followedBy(
    'to/on/against my arm*/wrist*/skin/thigh*, on myself',
    3,
  ),
);
