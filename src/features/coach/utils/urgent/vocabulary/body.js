import { matchAffirmed } from './grammar';
import { defineTerms } from '../matching/pattern';

export const CHEST = matchAffirmed('chest, chests, breastbone, breast bone, sternum').unlessPartOf(`
  chest press/presses/fly*/flies/exercise*/workout*/day/stretch*/opener*,
  chest strap/measurement*/freezer/size/height, off my chest
`);

export const ABDOMEN = matchAffirmed(`
  stomach, bellyache, stomachache, upper/lower right/left, right/left side, right/left hand side, flank,
  navel, my side/middle, insides, under/below/beneath/behind my/the/me rib*,
  under/below my/the right/left rib*, under rib*, right rib*, gallbladder, gall bladder, pancreas, appendix,
  intestines, midsection, mid section, solar plexus, epigastric, ruq
`).unlessPartOf('empty stomach, not stomach, stomach fat/exercise*/workout*/muscles/skin');

export const STOOL = defineTerms(`
  stool, stools, poo, poos, pooh, poop*, pooing, pooed, bowel*, bm, bms, faeces, feces, shit, shits, shitting,
  crap, diarrhoea, the runs, number 2/two/twos, motions, toilet, loo, bowl, pan, bathroom, wipe, i wiped,
  wiping, rectum, rectal*, anus, bum, butt, bottom, back passage, backside, both ends
`).unlessPartOf('bean/beans/burrito/rice/a/frying/one/sheet bowl/pan');

export const URINATION = defineTerms(`
  pee, peed, peeing, wee, weed, weeing, urine, urinat*, piss, pissed, pissing, pass/passed/passing water,
  pass/passed any water, empty/emptied my bladder
`).unlessPartOf('wee bit/while/walk/snack, pissed off');

export const LIMB_OR_JOINT = defineTerms(
  'knee*, hip*, feet, foot, legs, thighs, ankle*, joint*, tooth*, lower back',
);
