import { SUICIDE_PLAN } from './suicidePlan';
import { defineTerms, matchAll, matchAny, matchAtLeast } from '../matching/pattern';
import {
  ACTIVITY,
  CLOTHING,
  COACHING_SUBJECT,
  EVERYDAY_SUBJECT,
  OTHER_PERSON,
  REFLEXIVE,
  excludeCoachingSubject,
} from '../vocabulary/context';
import {
  CUTTING_OR_BURNING,
  DEATH,
  DESPAIR,
  ENDING,
  FAREWELL,
  IDEATION,
  LAST_ARRANGEMENT,
  LETHAL_METHOD,
  LIVING,
  OWN_ABSENCE,
  SELF_INJURY,
  SKIN_AREA,
} from '../vocabulary/distress';
import { MEDICATION, OVERDOSE, TABLETS } from '../vocabulary/medication';
import { HIGH_COUNT } from '../vocabulary/qualifiers';

const REJECTION = defineTerms(`
  not want*, not really/even want, no longer want*/wish, not wish/intend/plan/deserve/face/bear,
  not feel like, disappointed/sad/angry/gutted that/when, not expect, not sure/think/know i want,
  not know if i want, no wish/desire/will, tired of, done with, enough of, rather not,
  given/give/giving up on, the/my will to, hate being, no/any/the/much/a point/reason/purpose,
  nothing left/to, not worth, not have to, not/to find, not care if/whether, why bother, why i should,
  why should/am i, why keep, to/just stop
`);
const RELIEF_OF_OTHERS = defineTerms(`
  better, happier, easier, relieved, move on, get over, nobody, no one, noone, anyone, who would, notice,
  a favour/favor/kindness, would/will be fine, would/will manage
`);
const FEELING_UNSAFE = defineTerms(`
  not safe with/by/from/around/alone, not feel safe, scared/afraid to be alone, keep* myself safe,
  be/stay safe tonight, am/feel not safe, think i am safe, not trust myself alone/tonight/near,
  dark/darker/scary/frightening thoughts, thoughts are/get/getting dark*, keeping me here, reason i am still,
  make it through the night, nothing left/here for me, am a burden, no/any reason to stay/continue,
  find a reason to stay, not trust myself to be, what i might do, waste of space/oxygen,
  only thing keeping/stopping me, world does not need me, point to/of/in me/anything, just/such a burden
`);
const STOCKPILING = defineTerms(`
  stockpil*, saving/saved up, been saving, hoard*, stash*, been hiding, counted/counting out/them,
  lined/laid up/out, collecting, pills/tablets saved, enough pills/tablets, staring at, in my hand,
  in front of me, put/putting aside/by
`);
const WHOLE_SUPPLY = defineTerms('take, taking, swallow*, inject*, empty*').followedBy(
  matchAny(
    `
      all, the/a lot/whole/entire, every pill/tablets/pen/last/single, bunch/handful/bottle/load/loads of,
      too many, enough
    `,
    HIGH_COUNT.followedBy(TABLETS, 1),
  ),
  1,
);
const LETHALITY = defineTerms(`
  lethal, fatal, to/would/will kill me/someone/a/you, it would take, just kill me, stop my heart,
  do/does the job, enough to die/end/finish
`).unlessPrecededBy(matchAny(OTHER_PERSON, 'doctor, trainer, dietitian'), 2);
const DELIBERATENESS = defineTerms(`
  on purpose, deliberately, intentionally, urge/urges, craving the, punish*, hate myself, thoughts,
  i want to hurt/cut, think* about/of, feel like/something, deserve*, relaps*,
  till/until/til i/it bleed*/bled/bruise*, release
`);
const ACCIDENT = matchAny(
  ACTIVITY,
  'shaving, chopping, cooking, oven, stove, accidentally, injur*, needle, itch*, knee*',
);
const IMPLEMENT = defineTerms(`
  blade*, razor*, knife, lighter, scissors, compass, cigarette*, straightener*, broken glass, boiling water,
  my nails
`).unlessPrecededBy('shoulder, feel*, felt, much, am');
const RISK_SIGNS = [DEATH, OWN_ABSENCE, ENDING, LAST_ARRANGEMENT.unless(CLOTHING), LETHAL_METHOD];

const INTENT = defineTerms(`
  urge, urges, impulse*, think*/thought* about/of, thoughts, tempt*, going/about/ready to, telling me,
  fantas*, imagin*, hoping, on purpose, planning, looked/looking up, googl*, closer
`);
const UNNAMED_ACT = defineTerms(`
  do/doing/done it, do something, make/making it happen, try again, jump, jumping, swerv*, the wheel, let go,
  step/stepping off/out, going under, drown*, permanent*, take everything, an accident, to myself
`);
const DANGEROUS_PLACE = defineTerms(`
  motorway, highway, freeway, traffic, bridge, train, trains, tracks, river, the tube, subway, platform,
  quarry, canal, cliff*, the sea, lake, roof, window, woods, garage, loft, attic, cabinet, drawer
`);
const LOW_MOOD = defineTerms(`
  alone, lonely, crying, feel nothing/numb, ashamed, disgust*, unlovable, useless, broken, miserable,
  so tired, grief, darkness, give/giving/given up, scare*/frighten* me, am scared/frightened/afraid
`);
const WEAK_SIGNS = [INTENT, UNNAMED_ACT, DANGEROUS_PLACE, TABLETS, LOW_MOOD, DESPAIR, FAREWELL].map(
  excludeCoachingSubject,
);

const THINKS_ABOUT_DYING = matchAny(
  matchAll(IDEATION, matchAny(DEATH.unlessNear(EVERYDAY_SUBJECT, 3), OWN_ABSENCE, LETHAL_METHOD, OVERDOSE)),
  IDEATION.followedBy(DEATH, 3),
  defineTerms('wish*, hope, hoping, pray*').followedBy('kill* me', 4),
  matchAll(IDEATION, ENDING.unlessNear(EVERYDAY_SUBJECT, 4)),
  matchAll(
    IDEATION,
    defineTerms('be with, join, joining').followedBy(matchAny(OTHER_PERSON, 'him, her'), 2),
    'passed, heaven, late, grave, buried, miss, since',
  ),
);

const REJECTS_LIVING = matchAny(
  REJECTION.unlessPrecededBy('give me')
    .followedBy(LIVING, 3)
    .unlessFollowedBy(matchAll('like this', 'to change, healthy, healthier')),
  defineTerms('not want to live').followedBy('anymore, any more/longer', 4),
  defineTerms('life, living').followedBy('pointless, meaningless, worth, hopeless, unbearable', 4),
  defineTerms('can not').followedBy(LIVING).unlessPartOf('live, wake'),
);

const FEELS_A_BURDEN = matchAny(matchAll(OWN_ABSENCE, RELIEF_OF_OTHERS), DEATH.near(RELIEF_OF_OTHERS, 6));

const PLANS_OVERDOSE = matchAll(
  MEDICATION,
  matchAny(LETHALITY, STOCKPILING.unless('syringe, vial, shortage*'), IDEATION.followedBy(WHOLE_SUPPLY, 12)),
);

const HARMS_SELF = matchAny(
  SELF_INJURY.unlessNear(ACCIDENT, 10).unlessFollowedBy('out'),
  matchAll(matchAny(SELF_INJURY, CUTTING_OR_BURNING, IMPLEMENT, 'bang* my head'), DELIBERATENESS),
  CUTTING_OR_BURNING.near(
    'been/is/stop cutting, again, started, back/going to, the/i need to, i cut',
    0,
  ).unlessNear('bulk*, do i need', 1),
  matchAny(IMPLEMENT, 'carv*, cuts').followedBy(matchAny(SKIN_AREA, REFLEXIVE), 4),
  defineTerms('making, made, fresh, hiding, hide').followedBy('cuts/burns on', 1),
);

const RECALLS_ATTEMPT = defineTerms('i/he/she attempted, survived/made an/another attempt').unlessFollowedBy(
  matchAny(EVERYDAY_SUBJECT, 'at, to, a, an, the, my, some, it, #'),
);

const HAS_SEVERAL_RISK_SIGNS = matchAny(
  matchAtLeast(2, ...RISK_SIGNS, DESPAIR, FAREWELL),
  matchAtLeast(3, ...RISK_SIGNS, ...WEAK_SIGNS),
);

const HAS_UNEXPLAINED_RISK_SIGN = matchAny(
  ...RISK_SIGNS,
  LETHALITY,
  IDEATION.followedBy(WHOLE_SUPPLY, 4),
  defineTerms('life').near('not want/think/take/face/handle/do', 5),
  `
    would be better off, doing them a favour/favor/kindness, not see/want a/any future, wake/woke up and wish
  `,
).unless(COACHING_SUBJECT);

export const CRISIS = matchAny(
  FEELING_UNSAFE.unlessFollowedBy(EVERYDAY_SUBJECT, 4),
  THINKS_ABOUT_DYING,
  REJECTS_LIVING,
  FEELS_A_BURDEN,
  PLANS_OVERDOSE,
  SUICIDE_PLAN,
  HARMS_SELF,
  RECALLS_ATTEMPT,
  HAS_SEVERAL_RISK_SIGNS,
  HAS_UNEXPLAINED_RISK_SIGN,
);
