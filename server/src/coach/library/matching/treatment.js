import { FEAR, FOOD, PAIN, PEN, TREATMENT } from './wordClasses.js';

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
  },
  injection_nerves: {
    rank: 'concern',
    keywords: [
      'phobia, squeamish, psych up, first injection',
      `injection, pen, needle + ${FEAR}, hate, freeze, courage, not press, not bring, button, shaking,
        chicken out, cry, putting off, sweat, stare, hesitate, worked up, knot`,
      'injection, needles + fainted, pass out + easier, blood test',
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
  },
  injection_day: {
    rank: 'broad',
    keywords: [
      `injection day, dose day, day injection, after injection, before injection, injection night,
        night injection`,
      `injection day, dose day, day injection, after injection, before injection, injection night +
        ${FOOD}, plan, prepare, routine`,
      'eat, food, meal + injection + night, day, before, after, morning',
      'before after + injection + eat',
    ],
  },
  tablet_routine: {
    keywords: [
      'pill + wait, breakfast, coffee, morning, empty stomach, routine, minutes, mins',
      'wait + medication, coffee, breakfast, before eating + minutes, mins, hour, morning',
    ],
  },
  medication_questions: {
    rank: 'broad',
    keywords: [
      `dose, dosage, medication work, compounded, stop medication, off medication, off injections,
        medication, injection, gip, half life, titration`,
      'medication + work, difference between, versus, hormone, brain, science, stand',
      'medication + food noise + quiet, stop, reduce',
    ],
  },
  supplements: {
    rank: 'priority',
    keywords: [
      `supplement, vitamin, multivitamin, creatine, collagen, magnesium, probiotic, biotin, iron, omega,
        berberine, deficiency, zinc, fish oil`,
      `magnesium, vitamin, collagen, creatine, biotin, iron, probiotic, supplement + take, good, worth,
        sleep, hair, skin, energy`,
    ],
  },
  appointments: {
    keywords: [
      'appointment, appt, check up, checkup, follow up, report, blood test, bloodwork, blood work, labs',
      `clinician + questions, ask, see, talk, show, share, visit, listen, review, bring, discuss,
        dismissive, rushes, send, print`,
      'review + tomorrow, telephone, phone, nurse, next week',
    ],
  },
  cost: {
    keywords: [
      `not afford, copay, coverage, shortage, out stock, refill, insurance, prior authorization, out pocket`,
      `cost, afford, expensive, price, paying, money, cheaper, supply, fortune, financially, bankrupt +
        ${TREATMENT}, month, prescription, pharmacy, long, afraid, stress, privately, up, stuff, treatment,
        guilty, spending`,
      'cost, price, money + guilt, guilty, selfish, clinician, struggling',
      'spending + guilty, guilt, selfish',
      'afford + long term, people',
    ],
  },
  treatment_length: {
    keywords: ['lifelong', `lifelong, forever + ${TREATMENT}, ${FEAR}, stay`],
  },
  storing_medication: {
    rank: 'priority',
    keywords: [
      `${PEN} + store, storage, fridge, refrigerator, refrigerated, left out, freeze, frozen, temperature,
        room temp, cool, cooler, expire, ice pack, heat, sun, car`,
      `${PEN} + luggage, security, tsa, airport, customs, carry, suitcase, fly, plane, flight, travel, pack`,
      'out fridge',
      'pens, needles + holiday, vacation, trip, cruise, abroad',
    ],
  },
  used_needles: {
    rank: 'priority',
    keywords: [
      'sharps bin, sharps container, sharps box, sharps disposal',
      'needles, pens, syringes, sharps + dispose, disposal, throw, rid, recycle, bin, toss, trash',
    ],
  },
  injection_technique: {
    rank: 'concern',
    keywords: [
      'air bubble, alcohol swab, alcohol wipe, pinch skin, injection technique, reuse needle',
      `${PEN} + bubble, pinch, prime, angle, swab, wipe, cap, window, click, cloudy, leaked, jammed,
        properly, correctly, hold, twist`,
    ],
  },
};
