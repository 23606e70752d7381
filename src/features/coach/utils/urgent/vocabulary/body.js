import { matchAffirmed } from './grammar';
import { defineTerms } from '../matching/pattern';

export const CHEST = matchAffirmed('chest, chests, breastbone, breast bone, sternum').unlessPartOf(`
  chest press*/fly*/flies/exercise*/workout*/day/stretch*/opener*/strap/measurement*/freezer/size/height,
  off my chest
`);

export const ABDOMEN = matchAffirmed(`
  stomach, stomachs, bellyache, stomachache, upper/lower right/left, right/left side, my side/middle/insides,
  flank, navel, under/below/beneath/behind my/the/me rib*, under/below my/the right/left rib*, under rib*,
  right rib*, gallbladder, gall bladder, pancreas, midsection
`).unlessPartOf('empty stomach, not stomach, stomach fat/exercise*/workout*/muscles/skin');

export const AIRWAY_PART = defineTerms(
  'face, facial, lip, lips, tongue, throat, mouth, eyelid*, airway*, windpipe',
);

export const LIMB = defineTerms('arm, arms, leg, legs, hand, face, body, side');

export const ONE_SIDE = defineTerms('one/left/right/1 side/arm/leg/hand, half my/of/his/her');

export const EYESIGHT = defineTerms('vision, sight, eyesight, eye, eyes').unlessPartOf(
  'sight of, vision board, an eye on, in sight',
);

export const STOOL = defineTerms(`
  stool, stools, poo, poos, pooh, poop*, pooing, pooed, bowel*, bm, bms, faeces, feces, shit, shits, shitting,
  crap, diarrhoea, number 2/two, motions, toilet, loo, wipe*, wiping, rectum, rectal*, anus, bum, butt, bottom,
  back passage, backside, bowl, pan, bathroom, the runs
`).unlessPartOf('bean/beans/burrito/rice/a/frying/one/sheet bowl/pan');

export const URINATION = defineTerms(`
  pee, peed, peeing, wee, weed, weeing, urine, urinat*, piss, pissed, pissing, pass/passed/passing water,
  pass/passed any water
`).unlessPartOf('wee bit/while/walk/snack, pissed off');
