import { parseVocabulary } from '../parseVocabulary.js';

export const GLP1_NAME = parseVocabulary(`
  ozempic, ozzy, wegovy, rybelsus, mounjaro, mj, zepbound, zep, saxenda, victoza, trulicity, foundayo, byetta,
  bydureon, semaglutide, sema, tirzepatide, tirz, liraglutide, dulaglutide, retatrutide, reta, orforglipron,
  cagri, cagrisema, glp, peptide, compounded
`);

export const DIABETES_MEDICINE = parseVocabulary(`
  insulin, lantus, levemir, tresiba, toujeo, humalog, humulin, novorapid, novolog, basaglar, fiasp, glargine,
  basal, bolus, long acting, fast acting, rapid acting, short acting, metformin, gliclazide, glipizide,
  glimepiride, glyburide, jardiance, farxiga, forxiga, januvia, insulina
`);

export const OTHER_MEDICINE = [
  ...DIABETES_MEDICINE,
  ...parseVocabulary(`
    levothyroxine, levo, thyroxine, synthroid, warfarin, coumadin, eliquis, xarelto, clopidogrel,
    blood thinner, statin, lipitor, crestor, beta blocker, diuretic, water tablet, water pill, lasix, hctz,
    spironolactone, digoxin, antidepressant, ssri, sertraline, zoloft, prozac, lexapro, bupropion, wellbutrin,
    trazodone, lithium, lamotrigine, adderall, vyvanse, ritalin, xanax, valium, ambien, zolpidem, zopiclone,
    sleeping pill, sleeping tablet, gabapentin, pregabalin, topiramate, phentermine, orlistat, contrave,
    naltrexone, ibuprofen, advil, motrin, nurofen, naproxen, aleve, nsaid, aspirin, paracetamol, panadol,
    acetaminophen, tylenol, excedrin, codeine, codamol, cocodamol, tramadol, morphine, percocet, painkiller,
    diclofenac, meloxicam, allopurinol, antibiotic, steroid, methotrexate, antihistamine, benadryl, zyrtec,
    nyquil, sudafed, lemsip, prilosec, nexium, pepcid, ppi, antacid, gaviscon, rennie, pepto, buscopan,
    zofran, cyclizine, dramamine, anti sickness, anti nausea, antiemetic, imodium, laxative, senna, dulcolax,
    miralax, movicol, laxido, lactulose, stool softener, hrt, estrogen, oestrogen, testosterone, tamoxifen,
    viagra, melatonin, vaccine, contraceptive, contraception, birth control, phenergan, colace, unisom, nytol,
    tacrolimus, paxlovid, accutane, magnesia, oxy
  `),
];

export const HERBAL_REMEDY = parseVocabulary(`
  berberine, wort, turmeric, ashwagandha, cbd, ginkgo, kratom, cannabis, ayurvedic, homeopathy
`);

export const DOSE_FORM = parseVocabulary(`
  jab, jag, shot, injection, inject, injectable, pen, kwikpen, vial, syringe, plunger, pill, tablet, tab,
  capsule, pin, sachet, puncture
`);

export const DOSE_AMOUNT = parseVocabulary(`
  dose, dosage, mg, mcg, milligram, unit, concentration, microdose, titrate, titration, click
`);

export const MULTIPLE_DOSES = parseVocabulary(`
  two/three/four/2/3/4/both/double/second/extra/another dose/jab/shot/injection/pen,
  whole/full/entire pen/vial/syringe/strip, inject/jab/dose twice
`);

export const MEDICATION = [
  ...MULTIPLE_DOSES,
  ...GLP1_NAME,
  ...OTHER_MEDICINE,
  ...DOSE_FORM,
  ...DOSE_AMOUNT,
  ...parseVocabulary(`
    med, medicine, medication, drug, prescription, script, this stuff, treatment
  `),
];

export const INTAKE = parseVocabulary(`
  take, tayk, use, inject, draw, dial, swallow, administer, give myself, have it/them, do it/mine
`);

export const PAST_INTAKE = parseVocabulary(`
  took, taken, gave, given, drew, drawn, did, done, downed, necked, popped, been taking, been injecting,
  been doing, have had, stuck, put in, went in, jagged
`);

export const INCREASE = parseVocabulary(`
  increase, raise, bump, boost, go up, going up, went up, gone up, move up, step up, level up, ramp, escalate,
  crank, up my, up it, up the, upping, upped, higher, stronger, bigger, next one, next step, next level,
  top up, jump to, max, maximum, highest, strongest
`);

export const DECREASE = parseVocabulary(`
  decrease, reduce, lower, drop, go down, go back, step down, come down, back down, cut back, cut down,
  scale back, taper, wean, smaller, weaker, less, least, lowest, minimum, smallest, ease off
`);

export const SPLIT = parseVocabulary('split, halve, half, divide, quarter, crush, partial, fraction');

export const STOP = parseVocabulary(`
  stop, quit, skip, pause, hold, hold off, break, come off, get off, go off, week off, month off, time off,
  discontinue, ditch, cold turkey, give up, leave it, leave out, go without, pack it in, omit, leave the,
  it/week/one a miss
`);

export const CONTINUE = parseVocabulary(`
  stay, continue, stick, remain, resume, restart, start, begin, maintenance, maintain, back on
`);

export const SWITCH = parseVocabulary(`
  switch, swap, change, move, shift, alternate, transition, convert, equivalent, equal, adjust, tweak, alter,
  replace
`);

export const TIMING = parseVocabulary(`
  early, earlier, late, later, sooner, soon, wait, delay, postpone, forward, push, gap, apart, between,
  stretch, space, every other, fortnightly, monthly, timing, what time, how long, how often, how soon,
  interval, schedule, due, overdue, bedtime, time zone, midweek, washout, latest, cutoff, overlap
`);

export const AMOUNT = parseVocabulary(`
  how much, how many, amount, quantity, enough, more, level, strength, which, calculate
`);

export const EXCESS = [
  ...MULTIPLE_DOSES,
  ...parseVocabulary(`
    double, twice, triple, extra, another, both, again, too much, too many, ten times, second one, redo,
    retake, booster, bonus, repeat, at once, in one go, months worth, two/three/four/five/2/3/4/5/10 times,
    day/morning/night running, day/morning/night in a row
  `),
];

export const OMISSION = parseVocabulary(`
  miss, forgot, forget, forgotten, ran out, run out, leak, misfire, jam, squirt, spill, dribble, expired,
  froze
`);

export const MISTAKE = parseVocabulary(`
  accident, accidentally, mistake, mistook, wrong, instead of, mixed up, misread, realise, realize, meant to,
  supposed to, should have, already, oops, turns out, miscount, confusion, not knowing, mix up,
  mixed it/them up, in place of, under the impression
`);

export const SUPPLY = parseVocabulary(`
  box, pack, packet, strip, bottle, leftover, left over, spare, supply, shortage, stock, refill, ration, eke,
  dregs, batch, dosette, organizer, organiser, pillbox, dispenser, blister pack
`);

export const HANDLING = parseVocabulary(`
  fridge, store, storage, cooler, cool bag, sharps, dispose, needle, site, rotate, sting, bruise, security,
  luggage
`);

/** Pen strengths, which rarely mean anything else. */
export const DOSE_STRENGTH = parseVocabulary(`
  0.25, .25, 0.5, .5, 0.6, 0.75, 1.2, 1.25, 1.7, 1.8, 2.4, 2.5, 3.75, 7.2, 7.5, 12.5
`);

export const DOSE_UNIT = parseVocabulary('mg, mcg, milligram, unit, click');

export const DOSING_JARGON = parseVocabulary(`
  microdose, golden dose, count clicks, reconstitute, bac water
`);

export const OVERDOSED = parseVocabulary('i/he/she overdosed');

/** Taking one of these every day is no overdose. */
export const DAILY_PRODUCT = parseVocabulary('saxenda, victoza, liraglutide, rybelsus, foundayo');

export const WEEKLY_PRODUCT = parseVocabulary(`
  ozempic, wegovy, mounjaro, zepbound, trulicity, weekly, once a week
`);
