import { defineTerms, matchAny, matchNumberBetween } from '../matching/pattern';

export const INABILITY = defineTerms(`
  can/could not, unable to, not able to, not been able to, barely, hardly, struggl*, fighting to/for, trouble,
  difficult*, hard/harder/impossible to, hard time, problem/problems, not managed/managing, too weak to
`);

export const ABSENCE = matchAny(INABILITY, 'not, no, none, stopped, nothing, nowt, zero, without');

export const EXTREME_SEVERITY = defineTerms(`
  severe, severely, excruciating, unbearable, agony, agonis*, agoniz*, extreme, worst, horrendous, horrific,
  crippling, searing, blinding, indescribable, intolerable, debilitating, off the chart*,
  doubled/doubling over, bent double, scream*, writhing, howling, sobbing, fetal/foetal position,
  7/8/9/10/11 out of 10, eight/nine/ten out of ten, is a/an 8/9/10, worse than any*/when/my,
  like labour/labor/contractions, than labour/labor, childbirth, giving birth, pain/anything like this/it,
  poker, ripped/torn/tearing apart/open
`).unlessFollowedBy('week, weekend, day, month, minute, pound, hour, part, thing');

export const SEVERITY = matchAny(
  EXTREME_SEVERITY,
  `
    intense*, extremely, horribl*, terribl*, awful, dreadful, insane, brutal, violent*, vicious, fierce,
    unreal, unbelievabl*, incredibl*, immense, acute, nasty, savage, serious, massive, piercing, gripping,
    shooting, stabb*, knife, knives, sharp, tearing, ripping, twisting, on fire, like hell/crazy/mad,
    really/so/very/real/super/that/this/proper bad/badly/painful/strong, bad pain/pains,
    bad stomach pain/pains/ache, much/of pain, hurts/hurting so/bad/badly, bent over, curled, in a ball,
    crying, cry, in tears, floor, woke/wakes/waking me, keeping/kept me up/awake, pacing, my breathe away
  `,
  ABSENCE.followedBy(
    `
      stand, move, walk, straighten, bear, sit, lie, touch*, speak, sleep, cope, function, comfortable, comfy,
      position, let
    `,
    2,
  ),
).unlessFollowedBy('week, weekend, day, month, habit*, at, trapped, wind, gas, bloat*, burp*');

export const MILDNESS = defineTerms(
  'mild, mildly, slight, slightly, little, bit, minor, occasional*, niggl*',
);

export const IMPROVEMENT = defineTerms(
  'better, improv*, easier, fine, good, normal, healthy, healthier, lower, smaller',
);

export const RECOVERY = defineTerms(`
  fine/better/ok/okay/normal now/since/again, all better, has/have/it/that/completely passed/settled/cleared
`)
  .unlessPrecededBy('not, no, never, if, until', 3)
  .unlessFollowedBy('out');

export const SUDDEN_ONSET = defineTerms(
  'sudden*, out of nowhere, out of the blue, in seconds, instantly, just now, minutes/mins/hour ago',
);

export const LONG_DURATION = defineTerms(`
  hours, hrs, # h/hr/hour, all day/night/weekend/afternoon/evening/morning, whole day/night/weekend,
  for/in/#/two/three/four/five/six/several/of days/nights, second/third/fourth/nd/rd/th day/night,
  day #/two/three/four/five/six, over a day, day and a half, ever since,
  since yesterday/last/this/breakfast/lunch*/dinner/midnight/#/tea,
  since mon/monday*/tue*/wed/weds/wednesday*/thur*/fri/friday*/sat/saturday*/sun/sunday*, since the weekend
`).unlessPartOf('hours/hrs/hour/days after/before/shift*, few hours');

export const PERSISTENCE = matchAny(
  `
    constant*, getting/got/gotten/gets worse, worsening, worse and worse, nonstop, non stop, relentless*,
    persistent, continuous*
  `,
  defineTerms('not, nothing').followedBy(
    `
      stop*, eas*, settl*, shift*, quit, subsid*, budg*, improv*, go/going/gone away, let/letting up,
      getting better, come/coming down, touch*, slow*, calm*
    `,
    1,
  ),
  `
    nothing helps, is still there, days solid/straight, round/around the clock, never goes/stops/eases,
    no difference/better/relief, does/did/done/doing nothing
  `,
);

export const SPREADING = defineTerms(`
  spread*, radiat*, travel*, creeping, shooting, going/goes/moving/moved/running down/into/up/through
`);

export const AT_REST = defineTerms(`
  at rest, resting, sitting, sat, lying, laying, lie down/flat, in bed, doing nothing, propped, pillows
`);

export const HIGH_COUNT = matchAny(
  matchNumberBetween(5, 200),
  `
    five, six, seven, eight, nine, ten, eleven, twelve, fifteen, sixteen, dozen*, twenty, thirty, forty,
    fifty, so many
  `,
);
