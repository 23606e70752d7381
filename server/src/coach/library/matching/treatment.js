import { FEAR, FOOD, PAIN, TREATMENT } from './wordClasses.js';

export const TREATMENT_MATCHING = {
  getting_started: {
    rank: 'broad',
    keywords: [
      `start medication, start injections, new medication, first week, starting tomorrow,
        starting next week, started today, started yesterday, started week, newbie, start journey,
        expect first, brand new, prescribed, first month, starting out, first pen, first prescription,
        first box, started last week`,
      `start, new, first + ${TREATMENT} + expect, prepare, tomorrow, monday, week, wish`,
      `start medication, start injections + ${FOOD}, buy, prepare, stock`,
    ],
    relatedWords: 'new starting beginning first prepare expect journey',
    examples: [
      'I am starting next week, any tips',
      'what should I expect in the first month',
      'I have just picked up my first pen',
      'I am new to all this',
      'how should I prepare before I begin',
      'what do you wish people knew at the start',
      'today is day one',
    ],
  },
  injection_nerves: {
    rank: 'concern',
    keywords: [
      'phobia, squeamish, psych up, first injection',
      `injection, pen, needle + ${FEAR}, hate, freeze, courage, not press, not bring, button, shaking,
        chicken out, cry, putting off, sweat, stare, hesitate, worked up, knot`,
      'injection, needles + fainted, pass out + easier, blood test',
    ],
    relatedWords: 'needle injection afraid nerves dread panic tremble courage pen',
    examples: [
      'I am scared of needles',
      'I get so worked up before every injection',
      'I sit with the pen and cannot press it',
      'how do I calm down before my jab',
      'I dread injecting myself',
      'will the first one hurt',
    ],
  },
  injection_site: {
    keywords: [
      'injection site, bruise, welt, rotate sites, put needle, stick needle',
      `injection, needle + ${PAIN}, sting, burn, itchy, itch, red, redness, lump, bump, bruise, mark, rash,
        patch, spot, site, rotate, thigh, arm, leg, place, bleed, bled`,
      'hurt less, better + thigh, arm + stomach, less, leg',
      'hurt less, less painful + thigh, arm, stomach',
      'injection + sides, alternate, swap',
    ],
    relatedWords: 'injection site lump red itchy thigh spot',
    examples: [
      'where should I inject',
      'is the thigh or stomach better',
      'I have a bruise from my jab',
      'a red itchy patch where I injected',
      'do I need to rotate sites',
      'the injection stings',
    ],
  },
  injection_day: {
    rank: 'broad',
    keywords: [
      `injection day, dose day, day injection, after injection, before injection, injection night,
        night injection`,
      `injection day, dose day, day injection, after injection, before injection, injection night
        + ${FOOD}, plan, prepare, routine`,
      'eat, food, meal + injection + night, day, before, after, morning',
      'before after + injection + eat',
    ],
    examples: [
      'what should I eat on injection day',
      'how do I plan for the day after my shot',
      'any routine for jab night',
      'I feel different for two days after injecting',
    ],
  },
  tablet_routine: {
    keywords: [
      'pill + wait, breakfast, coffee, morning, empty stomach, routine, minutes, mins',
      'wait + medication, coffee, breakfast, before eating + minutes, mins, hour, morning',
    ],
    examples: [
      'the wait after my tablet is hard',
      'how do I fit my pill into the morning',
      'I miss my coffee while waiting',
    ],
  },
  medication_questions: {
    rank: 'broad',
    keywords: [
      `dose, dosage, medication work, sharps, compounded, stop medication, off medication, off injections,
        medication, injection`,
      `${TREATMENT}, needles + store, storage, fridge, left out, broken, leaked, jammed, expired, dispose,
        bin, frozen, temperature, difference between`,
    ],
    examples: [
      'how does this medication work',
      'how should I store my pen',
      'I left it out of the fridge',
      'what do I do with used needles',
    ],
  },
  supplements: {
    rank: 'priority',
    keywords: [
      `supplement, vitamin, multivitamin, creatine, collagen, magnesium, probiotic, biotin, iron, omega,
        berberine, deficiency, zinc, fish oil, cider vinegar, detox`,
      `magnesium, vitamin, collagen, creatine, biotin, iron, probiotic, supplement + take, good, worth,
        sleep, hair, skin, energy`,
    ],
    examples: [
      'should I take a multivitamin',
      'does collagen help',
      'is creatine worthwhile',
      'could I be low in iron or other vitamins',
    ],
  },
  appointments: {
    keywords: [
      'appointment, appt, check up, checkup, follow up, report, blood test, bloodwork, blood work, labs',
      `clinician + questions, ask, see, talk, show, share, visit, listen, review, bring, discuss,
        dismissive, rushes, send, print`,
      'review + tomorrow, telephone, phone, nurse, next week',
    ],
    relatedWords: 'clinician clinic visit questions review consultation',
    examples: [
      'what should I ask my doctor',
      'I have a review with the nurse next week',
      'help me prepare for my appointment',
      'I forget what I wanted to say to my GP',
      'how do I share my progress with my clinician',
      'my doctor does not listen',
    ],
  },
  cost: {
    keywords: [
      'not afford, copay, coverage, shortage, out stock, refill, insurance, prior authorization, out pocket',
      `cost, afford, expensive, price, paying, money, cheaper, supply, fortune, financially, bankrupt
        + ${TREATMENT}, month, prescription, pharmacy, long, afraid, stress, privately, up, stuff,
        treatment, guilty, spending`,
    ],
    relatedWords: 'cost price afford expensive spend money pay pharmacy prescription dollars',
    examples: [
      'I cannot afford this much longer',
      'the price has gone up',
      'my insurance stopped covering it',
      'the pharmacy is out of stock',
      'it is so expensive every month',
    ],
  },
  treatment_length: {
    keywords: ['lifelong', `lifelong, forever + ${TREATMENT}, ${FEAR}, stay`],
    examples: ['will I be on it for ever', 'is this medication for the rest of my life'],
  },
};
