import { defineTerms } from '../matching/pattern';

export const CHEST = defineTerms(`
  chest, chests, breastbone, breast bone, sternum, across/between my boobs/breasts, ribcage, rib cage, lungs
`);

export const ABDOMEN = defineTerms(`
  stomach, bellyache, stomachache, upper/lower right/left, right/left side, right/left hand side, flank,
  navel, bellybutton, my side/middle, insides, rib, ribs, gallbladder, gall bladder, gallstone*, pancrea*,
  appendix, hernia, intestines, midsection, midriff, solar plexus, epigastric, ruq, under my right breast
`);

export const STOOL = defineTerms(`
  stool, stools, poo, poos, pooh, poop*, pooing, pooed, bowel*, bm, bms, faeces, feces, shit, shits, shitting,
  crap, diarrhoea, the runs, number 2/two/twos, motions, toilet, loo, the/whole bowl, the pan,
  to the bathroom, wipe, wiped, wiping, rectum, rectal*, anus, bum, butt, my bottom, back passage, backside,
  both ends, other end
`);

export const URINATION = defineTerms(`
  pee, peed, peeing, wee, weed, weeing, urin*, piss, pissed, pissing, pass/passed/passing water,
  pass/passed any water, my bladder, bladder is/feels/has, catheter, incontinence, a tinkle/leak
`);

export const FACE_OR_THROAT = defineTerms(
  'face, facial, lip, lips, tongue, throat, mouth, eyelid*, cheek, cheeks, uvula, smile',
);

export const EYE = defineTerms('vision, sight, eyesight, eye, eyes, eyeballs');

export const LIMB_OR_JOINT = defineTerms(
  'knee*, hip*, feet, foot, legs, thighs, ankle*, joint*, tooth*, lower back',
);
