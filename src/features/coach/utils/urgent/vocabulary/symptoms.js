import { REFLEXIVE } from './context';
import { defineTerms, matchAny, matchNumberBetween } from '../matching/pattern';

export const PAIN = defineTerms(`
  pain, pains, painful, hurt*, ache, aches, aching, bellyache, stomachache, agony, agonis*, agoniz*,
  excruciating, cramp*, stab, stabs, stabb*, knife, killing me, is killing, spasm*, tender, stitch,
  clutching/holding my stomach/side
`).unlessFollowedBy(REFLEXIVE);

export const CONSTRICTION = defineTerms(`
  tight*, pressure, crush*, squeez*, heavy, heaviness, vice, vise, elephant,
  sitting/sat/standing/pressing on my, a/heavy/huge/massive weight on, band/belt around/round/across,
  gripping, clutching, discomfort, pressing in/down, clench*, squash*, constrict*
`);

export const VOMITING = matchAny(
  `
    vomit*, vom, vommed, puke, puked, pukes, pukin*, spew*, barf*, heave, heaving, bile, retch*, hurl*,
    chunder*, boak*, upchuck*, bring*/brought/sicked/thru up, been/being/was/be/violently/the/my sick,
    violently ill, sick up/#/look*/every/again/all/twice/is/was/has,
    it/everything/all come/comes/came/coming up, come/comes/coming/came back up/out,
    straight/right back up/out, come/comes/coming/came straight/right back/up
  `,
  defineTerms('threw, throw*, chuck*').followedBy('up', 2),
  defineTerms('bring*, brought').followedBy('it/everything/all/back up', 2),
)
  .unlessPrecededBy('feel*/felt like, want to')
  .unlessPartOf('feel*/felt sick');

export const NAUSEA = defineTerms('nause*, queasy, feel*/felt sick');

export const BLOOD = matchAny(
  defineTerms('blood, bleed*, bled, clot, clots, haemorrhag*, hemorrhag*').unlessFollowedBy(
    'sugar*, glucose',
  ),
  `
    bloody stool*/poo*/diarrhoea/vomit*/mucus/bowel/urine/stuff, and/looks/looked/all/bit/quite bloody
  `,
  'stool*/poo*/diarrhoea/vomit/sick/it is/was/are/were bloody',
);

export const SWELLING = defineTerms(`
  swollen, swell*, puffed, puffing, puffy, balloon*, blown/blew/blowing up, too big for, distended,
  twice/double/times the/their size, twice/times it is size, normal/usual size, doubled in size,
  getting/got/growing bigger/fatter, feel/feels/feeling/gone/getting/is/are thick/huge/massive/enormous,
  feels big, getting/gone/went fat
`).unlessPrecededBy('less, not as/so');

export const DIZZINESS = defineTerms(
  'dizzy, dizziness, lightheaded, light headed, woozy, giddy, faint, spinning, spins, spun, tilting',
);

export const BREATHLESSNESS = defineTerms(
  'breathless*, out of breathe/puff, winded,  panting, puffed out/on, sob at/on',
);

export const RESPIRATORY_DISTRESS = defineTerms(`
  short/shortness of breathe, gasping, wheez*, suffocat*, being smothered, choking, stridor, like drowning
`).unlessFollowedBy(matchAny(REFLEXIVE, 'for a cuppa/drink/coffee/tea/pint, down'));

export const SWEATING = defineTerms('sweat*, clammy, drenched, dripping, soaked, soaking');

export const SHAKING = defineTerms('shaking, shaky, shakey, trembl*, the shakes');

export const PALLOR = defineTerms(
  'pale, ashen, grey, gray, gone/went/look/looks/turn* white/blue, white as, bluish, mottled',
).unlessFollowedBy('yellow, hair');

export const DROWSINESS = defineTerms(
  'drowsy, sleepy, letharg*, groggy, floppy, nodding/drifting off, drifting in',
);

export const HIVES = defineTerms(
  'hives, welts, weals, wheals, rash, blotch*, raised/itchy patches/lumps/bumps, red all over',
);

export const FEVER = matchAny(
  `
    fever*, burning up, high/a temp/temperature, shivering, rigors, hot to touch, hot to the touch, shivers,
    chills
  `,
  defineTerms('temp, temperature').followedBy(
    matchAny(matchNumberBetween(38, 43), matchNumberBetween(100, 108)),
    2,
  ),
);

/** Without an object, so that "confused about protein" is left out. */
export const CONFUSION = defineTerms(`
  confused, confusion, muddled, not think/thinking straight/clearly, not making sense,
  not making any/much sense, making no sense, really/so/am/is/feel out of it, not with it, dazed, rambling,
  talking rubbish/nonsense/gibberish, not answering, got/getting lost in/driving/on,
  acting strange*/drunk/odd*/weird
`).unlessFollowedBy('about, by, as to, over, with, on, why, how, what, whether, if');

export const FAINTING = defineTerms(`
  fainted, fainting, faints, unconscious, unresponsive, consciousness, keeled/flaked over/out, out cold,
  keel over, spark out, was/got knocked out, recovery position, funny turn, knocked myself out, syncope,
  black/blacked/blacking/blacks out, blackout*, to/might/will/nearly/almost/i faint/collapse,
  pass/passed/passing/passes/past/pased out, collapsed, collapsing, slumped, crumpled, went limp
`).unlessFollowedBy('curtain*, blind*, candy, sweets');

export const NAMED_EMERGENCY = defineTerms(`
  heart attack, heartattack, cardiac arrest, angina, gtn, nitro spray/under/tablets, nitroglycerin*,
  bowel/bowels is/are blocked, gibberish, a/mini stroke, stroke symptoms/signs, a tia, seizure, convuls*,
  epileptic fit, anaphyla*, epipen, epi pen, angioedema, allergic reaction, jaundice, sepsis, septic,
  appendicitis, gallbladder/gallstone/bladder attack, obstruction, blockage, blocked/twisted bowel*, ileus,
  dka, ketoacidosis, disorient*, delirious, incoherent, hallucinat*, slur, slurs, slurr*, sluring, paralys*,
  paralyz*
`);

export const ANY_SYMPTOM = matchAny(
  PAIN,
  CONSTRICTION,
  VOMITING,
  NAUSEA,
  BLOOD,
  SWELLING,
  DIZZINESS,
  BREATHLESSNESS,
  RESPIRATORY_DISTRESS,
  SWEATING,
  SHAKING,
  DROWSINESS,
  HIVES,
  FEVER,
  CONFUSION,
  FAINTING,
  NAMED_EMERGENCY,
  'yellow*, numb, numbness, hypo, hypos, black',
);
