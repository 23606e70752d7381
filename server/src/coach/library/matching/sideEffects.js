import { PAIN, WEIGHT } from './wordClasses.js';

export const SIDE_EFFECT_MATCHING = {
  side_effects: {
    rank: 'broad',
    keywords: [
      `side effects, symptoms, under weather, poorly, unwell, flu, covid, caught cold, feel rough,
        feel awful, feel rubbish, feel crap, feel terrible, feel off, feel lousy`,
      'side effects + common, expect, last, long, normal, away, ease, settle, manage, reduce, better',
      'feel + off, weird, strange, rough, worse, dreadful, grotty, gross + injection, medication, week',
    ],
    relatedWords: 'side effects worse rough ill dreadful normal adjust subside',
    examples: [
      'what side effects should I expect',
      'do the side effects ever go away',
      'I feel rough this week',
      'how long until my body adjusts',
      'I have come down with a cold',
      'how do I cope with the symptoms',
      'is it normal to feel worse for a few days each week',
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
    ],
    relatedWords: 'energy sofa couch yawn weary flagging stamina lifeless heavy afternoon',
    examples: [
      'why am I so tired all the time',
      'I sleep for nine hours and wake up exhausted',
      'I have no energy',
      'I crash every afternoon',
      'I could fall asleep at my desk',
      'all I want to do is lie on the sofa',
      'my brain feels foggy',
      'is fatigue normal on this',
      'I am dragging myself through the day',
      'I feel run down and weak',
    ],
  },
  headache: {
    rank: 'priority',
    keywords: [
      'headache, headachy, migraine',
      `head + ${PAIN}, pounding, throbbing, banging, splitting, thumping`,
      `behind eyes, temples, forehead + ${PAIN}, pressure`,
    ],
    examples: [
      'I keep getting headaches',
      'my head is pounding',
      'a dull headache after my injection',
      'what helps a sore head',
    ],
  },
  dizziness: {
    rank: 'priority',
    keywords: [
      `dizzy, lightheaded, light headed, woozy, head rush, shaky, giddy, vertigo, unsteady, jittery,
        feel faint`,
      'stand up, stood up, head, room + spin, funny, wobbly, swimmy, stars',
    ],
    relatedWords: 'faint spinning wobbly standing stars',
    examples: [
      'I get dizzy when I stand up',
      'I felt light headed this morning',
      'the room spins for a second',
      'I go a bit wobbly and shaky',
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
    relatedWords: 'hair scalp brush plughole thinning regrow nails',
    examples: [
      'my hair is falling out',
      'will my hair grow back',
      'clumps of hair in the shower',
      'my hairdresser says it is thinner',
      'how do I prevent hair loss',
      'my nails keep breaking',
    ],
  },
  loose_skin: {
    rank: 'priority',
    keywords: [
      `saggy, sagging, flabby, crepey, ozempic face, ozempic butt, gaunt, haggard, jowls, wrinkles,
        stretch marks, bingo wings, turkey neck, deflated, droopy`,
      `skin + loose, excess, extra, baggy, tighten, hanging, bounce, shrink, firm, dry, floppy, wrinkly,
        back, elastic, arms, stomach, neck, thighs`,
      'face, cheeks + older, old, aged, hollow, thin, drawn, sunken',
    ],
    relatedWords: 'skin sag loose wrinkly flab apron arms neck face chin boobs bum elasticity',
    examples: [
      'will I get loose skin',
      'can I tighten saggy skin',
      'my face looks gaunt and older',
      'my arms are flabby and wrinkly',
      'how do I prevent excess skin',
      'my bum and boobs have deflated',
    ],
  },
  feeling_cold: {
    rank: 'concern',
    keywords: [
      'feel cold, feel freezing, colder, chilly, chills, not warm, shivery, shivering',
      'cold, freezing, ice + hands, feet, fingers, constantly, time, layers, jumper, heating',
    ],
    relatedWords: 'cold freezing warm blanket jumper heating temperature',
    examples: [
      'I am always cold now',
      'my hands and feet are like ice',
      'I cannot get warm',
      'I wear three layers indoors',
    ],
  },
  dry_mouth: {
    rank: 'priority',
    keywords: [
      'parched, teeth, halitosis, cottonmouth',
      'mouth, lips, tongue, throat + dry, cotton, desert, sticky, sandpaper, furry',
      'breath + bad, smell, stinks, horrible, awful, terrible, gross, foul',
    ],
    relatedWords: 'mouth breath tongue dry saliva lips',
    examples: ['my mouth is so dry', 'my breath smells bad', 'I wake up with a furry tongue'],
  },
  muscle_cramps: {
    rank: 'priority',
    keywords: [
      'charley horse, spasm, twitching',
      'cramp + leg, muscle, calf, calves, foot, feet, toes, night',
    ],
    examples: ['I get cramp in my calf at night', 'my legs keep cramping', 'my feet and toes seize up'],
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
    examples: [
      'I am hungrier before my period',
      'does menopause make this harder',
      'my weight goes up at that time of the month',
      'my cycle has changed',
      'I have PCOS and hormones are against me',
    ],
  },
};
