import { STOOL } from './body';
import { matchAffirmed } from './grammar';
import { defineTerms, matchAny, matchNumberBetween } from '../matching/pattern';

export const PAIN = matchAffirmed(`
  pain, pains, painful, hurt, hurts, hurting, hurtin, ache, aches, aching, bellyache, stomachache, agony,
  agonis*, agoniz*, excruciating, cramp*, stab, stabbing, stabbed, knife, killing me, is killing, spasm*,
  tender
`).unlessPrecededBy('no chest/stomach');

export const EXTREME_SEVERITY = matchAffirmed(`
  severe, severely, excruciating, unbearable, agony, agonis*, agoniz*, extreme*, worst, horrendous, horrific,
  crippling, searing, blinding, indescribable, intolerable, debilitating, hellish, ungodly, atrocious,
  off the scale/chart*, doubled/doubling over/up, bent double, scream*, writhing, sobbing,
  fetal/foetal position, 7/8/9/10/11 out of 10, is a/an 8/9/10,
  than/like labour/labor/childbirth/giving/contractions, pain/anything like this/it, poker,
  ripped/torn/tearing apart/open
`);

export const SEVERITY = matchAffirmed(
  EXTREME_SEVERITY,
  `
    intense*, horrible, terrible, terribly, awful, dreadful, insane, brutal, violent*, vicious, fierce,
    unreal, unbelievable, incredibl*, immense, acute, nasty, savage, piercing, gripping, shooting,
    ridiculous*, shocking, takes my breathe, not get comfortable/comfy, not sleep/function/cope/take, serious,
    massive, really/so/very/real/super/that/proper bad/badly/painful/strong, so much pain, lot/lots of pain,
    hurts/hurting so/bad/badly, like hell/crazy/mad, stabbing, stabbed, knife, knives, sharp, tearing,
    twisting, bent over, curled/curl up/in/into, crying, cry, in tears, on the floor, bathroom floor,
    all fours, woke me, not/barely/hardly stand/move/walk/straighten/bear/sit/touch/speak,
    able to move/stand/walk
  `,
).unlessFollowedBy('week, weekend, day, month, habit*, at, trapped, wind, gas, bloat*, burp*, heartburn');

export const MILDNESS = defineTerms(
  'mild, mildly, slight, slightly, little, bit, minor, occasional*, niggl*',
);

export const CONSTRICTION = matchAffirmed(`
  tight*, pressure, crush*, squeez*, heavy, heaviness, vice, vise, elephant, sitting/sat/standing/pressing on,
  a/heavy/huge/massive weight on, band/belt around/round/across, gripping, clutching, discomfort, constrict*
`).unlessPartOf('blood pressure, resistance band');

export const VOMITING = matchAffirmed(`
  vomit*, vommit*, vom, vommed, puk*, threw/throw/throws/throwing/thrown/thru up, spew*, barf*, heaving,
  retching, hurl*, chunder*, boak*, upchuck*, chuck*/bring*/brought up, been/being/was/be/violently sick,
  violently ill, my/the sick, sicked, sick up, sick #/every/again/all, the sickness,
  come/comes/coming/came back up, straight/right back up,
  throw*/threw/bring*/brought it/everything back/up/straight
`)
  .unlessPartOf(
    `
    sick of/to, sick and tired, was/were brought up, brought up to/on/in/with, feel*/felt sick,
    feel*/felt so/really/quite sick, bit/off sick
  `,
  )
  .unlessPrecededBy('feel*/felt like, want to');

const BLOODY_AS_INTENSIFIER = defineTerms('bloody')
  .unlessFollowedBy('stool*, poo/poos/pooed/poop*, diarrhoea, vomit*, mucus, bowel, urine, stuff')
  .unlessPrecededBy('and, looks, looked, stool*/poo/poos/pooed/poop*/diarrhoea/vomit/sick is/was/are/were')
  .unlessPrecededBy(defineTerms('is, was, all, bit, quite, slightly').near(matchAny(VOMITING, STOOL), 4));

export const BLOOD = matchAffirmed('blood, bloody, bleed*, bled, clots, haemorrhag*, hemorrhag*')
  .unlessFollowedBy('sugar*, pressure, test*, work, glucose, orange*, sweat, result*, draw*, thinner*, flow')
  .unlessPartOf(BLOODY_AS_INTENSIFIER);

export const SWELLING = matchAffirmed(`
  swollen, swelling, swell, swells, puffed, puffing, puffy, balloon*, blown/blew/blowing up, too big for,
  twice/double the/its/their size, twice it is size, twice/double the/their normal/usual size,
  doubled in size, getting/got/growing bigger/fatter,
  feel/feels/feeling/gone/getting/is/are thick/huge/massive/enormous, feels big
`).unlessPrecededBy('less, not as/so, used to be');

export const DIZZINESS = matchAffirmed(`
  dizzy, dizziness, lightheaded, light headed, woozy, giddy, feel/feeling/felt/very/really/and faint,
  room spun/spins/spinning, room is/was/started spinning
`);

export const BREATHLESSNESS = matchAffirmed('breathless*, out of breathe, winded, puffed out, panting');

export const SWEATING_OR_SHAKING = matchAffirmed('sweat*, clammy, shaking, shaky, shakey, trembl*');

export const HIVES = matchAffirmed('hives, welts, rash, blotch*');

const HIGH_TEMPERATURE = matchAny(matchNumberBetween(38, 43), matchNumberBetween(100, 108));

export const FEVER = matchAffirmed(
  'fever*, burning up, high/a temp/temperature, shivering, rigors, chills',
  defineTerms('temp, temperature').followedBy(HIGH_TEMPERATURE, 2),
);

/** Without an object, so that "confused about protein" is left out. */
export const MENTAL_CLOUDING = matchAffirmed(`
  confused, confusion, muddled, not think/thinking straight/clearly, not making sense, not making any sense,
  making no sense, really/so/am/is/feel out of it, dazed
`).unlessFollowedBy('about, by, as to, over, with, on, why, how, what, whether, if');

export const YELLOW = matchAffirmed('yellow*');
