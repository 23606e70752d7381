import { PAIN, WEIGHT } from './wordClasses.js';

export const SIDE_EFFECT_MATCHING = {
  side_effects: {
    rank: 'broad',
    keywords: [
      `side effects, symptoms, poorly, unwell, feel rough, feel awful, feel rubbish, feel crap,
        feel terrible, feel off, feel lousy`,
      'side effects + common, expect, last, long, away, ease, settle, manage, reduce, better',
      'feel + off, weird, strange, rough, worse, dreadful, grotty, gross + injection, medication, week',
    ],
  },
  tiredness: {
    rank: 'concern',
    keywords: [
      `tired, tiredness, fatigue, exhausted, knackered, shattered, drained, wiped, sluggish, lethargic,
        sleepy, drowsy, worn out, feel weak, slump, brain fog, foggy, nap, zombie, yawning, eyes open,
        running empty, concentrate, nodding off`,
      'energy + not, low, levels, boost, crash, lack, dip, floor, back, flat, tanked, drop',
      'fall asleep, stay awake + desk, work, afternoon, sofa, day',
      'tiredness, fatigue + wear off, last, away, ease, normal, improve',
      `tired, exhausted, fatigue, knackered, drained, wiped + after injection, time, constantly, normal,
        afternoon, lunchtime, wake, day`,
      'exhausted, tired, wiped + day after injection',
    ],
  },
  headache: {
    rank: 'priority',
    keywords: [
      'headache, headachy, migraine',
      `head + ${PAIN}, pounding, throbbing, banging, splitting, thumping`,
      `behind eyes, temples, forehead + ${PAIN}, pressure`,
    ],
  },
  dizziness: {
    rank: 'priority',
    keywords: [
      `dizzy, lightheaded, light headed, woozy, head rush, shaky, giddy, vertigo, unsteady, jittery,
        feel faint`,
      'stand up, stood up, head, room + spin, funny, wobbly, swimmy, stars',
    ],
  },
  hair_shedding: {
    rank: 'priority',
    keywords: [
      'bald, ponytail, shedding, moulting, hairline, hairloss',
      `hair, nails + lose, fall, thin, thinner, out, clumps, handfuls, brush, drain, brittle, breaking,
        grow, everywhere, medication, normal, pillow, shower, notice, afraid`,
      'hair + eat, food, protein, scalp, less, worse, stop',
    ],
  },
  loose_skin: {
    rank: 'priority',
    keywords: [
      `boobs shrink, lose boobs, breasts smaller, saggy, sagging, flabby, crepey, ozempic face,
        ozempic butt, gaunt, haggard, jowls, wrinkles, stretch marks, bingo wings, turkey neck, deflated,
        droopy`,
      `skin + loose, excess, extra, baggy, tighten, hanging, bounce, shrink, firm, floppy, wrinkly, back,
        elastic, arms, stomach, neck, thighs`,
      'face, cheeks + older, old, aged, hollow, thin, drawn, sunken',
      'bum, butt, boobs + disappeared, flat, shrunk, vanished',
      'skin + afraid, lose, prevent',
      'face + normal, fill out, changed',
    ],
  },
  feeling_cold: {
    rank: 'concern',
    keywords: [
      'feel cold, feel freezing, colder, chilly, chills, shivery, shivering',
      'cold, freezing, ice + hands, feet, fingers, constantly, time, layers, jumper, heating',
      'not warm + hands, feet, night, bed',
    ],
  },
  dry_mouth: {
    rank: 'priority',
    keywords: [
      'parched, teeth, halitosis, cottonmouth',
      'mouth, lips, tongue, throat + dry, cotton, desert, sticky, sandpaper, furry',
      'breath + bad, smell, stinks, horrible, awful, terrible, gross, foul',
      'thirsty + normal, constantly, time, extremely, unusually',
    ],
  },
  muscle_cramps: {
    rank: 'priority',
    keywords: [
      'charley horse, spasm, twitching',
      'cramp + leg, muscle, calf, calves, foot, feet, toes, night',
    ],
  },
  hormonal_changes: {
    rank: 'concern',
    keywords: [
      `period, menstrual, pms, pmt, menopause, perimenopause, peri, hot flushes, hot flashes, hormones,
        pcos, time month, luteal, night sweats`,
      `period, menopause, perimenopause, perimenopausal, hormones, time month, pcos + ${WEIGHT}, hungry,
        cravings, gain, starving, harder`,
      'cycle + changed, irregular, monthly, late, early',
    ],
  },
};
