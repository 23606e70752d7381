import { parseVocabulary } from '../parseVocabulary.js';

export const CHEST = parseVocabulary(`
  chest, breastbone, breast bone, sternum, ribcage, rib cage, lung, bosom, substernal, behind/in the breast
`);

export const HEART = parseVocabulary(`
  heart, heartbeat, heartrate, heart rate, pulse, bpm, palpitations, ticker, afib, cardiac, defibrillator,
  tachy
`);

export const ABDOMEN = parseVocabulary(`
  stomach, belly, tummy, tum, abdomen, abdominal, abdo, gut, insides, innards, navel, bellybutton,
  belly button, flank, rib, midsection, midriff, my middle, my side, upper right, lower right, solar plexus,
  epigastric, ruq, gallbladder, gall bladder, pancreas, appendix, intestine, hernia, bellyache, stomachache,
  groin
`);

export const HEAD = parseVocabulary('head, skull, brain, temple, forehead, headache, migraine');

export const FACE = parseVocabulary('face, facial, cheek, eyelid, smile, mouth, lip, tongue');

export const AIRWAY = parseVocabulary(`
  throat, airway, windpipe, uvula, tongue, lip, swallow, voice, hoarse, croaky, saliva, drool, gullet
`);

export const EYE = parseVocabulary('eye, eyeball, vision, sight, eyesight, pupil, whites of, see');

export const UPPER_BODY = parseVocabulary(`
  jaw, neck, arm, shoulder, shoulder blade, my back, upper back, collarbone, teeth
`);

export const LIMB = parseVocabulary(`
  arm, hand, finger, fingertip, leg, foot, feet, toe, calf, calves, thigh, wrist, forearm, shin
`);

export const JOINT_OR_MUSCLE = parseVocabulary(`
  knee, hip, ankle, elbow, joint, lower back, heel, spine, muscle, quads, glutes, hamstring, pecs, abs, bicep,
  tricep, core, chest muscle, stomach muscle
`);

export const ONE_SIDE = parseVocabulary(`
  one side, left side, right side, left arm, right arm, left leg, right leg, left hand, right hand, left eye,
  right eye, one eye, one arm, one leg, one calf, left calf, right calf, side of, one pupil
`);

export const SKIN = parseVocabulary('skin, complexion, nail, scar');

export const STOOL = parseVocabulary(`
  stool, poo, pooh, poop, bowel, bowel movement, bm, faeces, feces, shit, crap, number two, motion, toilet,
  loo, bowl, wipe, rectum, rectal, anus, back passage, backside, bum, dunny, commode
`);

export const URINE = parseVocabulary(`
  urine, urinate, pee, peed, wee, weed, piss, bladder, pass water, pass any water, tinkle, catheter,
  make/made water
`);

export const BLOOD = parseVocabulary('blood, bloody, bleed, bled, clot, haemorrhage, hemorrhage');

export const BREATH = parseVocabulary('breath, breathe, air, oxygen, inhale, inhaler, sats, oximeter');

export const SPEECH = parseVocabulary('speech, speak, talk, word, sentence, pronounce');

export const GLUCOSE = parseVocabulary(`
  blood sugar, bloodsugar, my sugar, his sugar, her sugar, glucose, blood glucose, bg, bs, bgl, bsl, cgm,
  dexcom, libre, glucometer, meter, sensor, mmol, finger prick, fingerstick, hypo, hypoglycemia,
  hypoglycaemia, ketones, glucagon, fruity, pear drops
`);
