import { EVERYDAY_UNIT, LIFESTYLE_TOPIC } from './everyday.js';
import { defineTerms, matchAny } from '../matching/pattern.js';

const GLP1_NAME = defineTerms(`
  ozempic, ozem, ozzy, wegovy, weygovey, wegovi*, wagovy, rybelsus, mounjaro, mj, jaro, zepbound, zep, zepb,
  zeppy, saxenda, victoza, trulicity, foundayo, byetta, bydureon, semaglutide, sema, tirzepatide, tirz, triz,
  liraglutide, lira, dulaglutide, exenatide, retatrutide, reta, orforglipron, cagri*, glp, glp 1, glps,
  compounded, peptide*
`);

const OTHER_MEDICINE_NAME = defineTerms(`
  insulin, lantus, levemir, tresiba, toujeo, basaglar, humalog, novorapid, novolog, my/your basal, bolus,
  long/fast/rapid/short acting, metformin, glucophage, gliclazide, glipizide, glimepiride, glyburide,
  sulfonylurea*, jardiance, farxiga, forxiga, empagliflozin, dapagliflozin, januvia, sitagliptin,
  levothyroxine, levo, thyroxine, synthroid, warfarin, eliquis, apixaban, xarelto, rivaroxaban, clopidogrel,
  blood thinner*, statin/statins, atorvastatin, simvastatin, rosuvastatin, lipitor, crestor, lisinopril,
  ramipril, losartan, candesartan, amlodipine, bisoprolol, metoprolol, propranolol, atenolol, beta blocker*,
  diuretic*, furosemide, lasix, hydrochlorothiazide, hctz, indapamide, spironolactone, antidepressant,
  anti depressant*, ssri*, sertraline, zoloft, fluoxetine, prozac, citalopram, escitalopram, lexapro,
  venlafaxine, duloxetine, mirtazapine, amitriptyline, bupropion, wellbutrin, lithium, quetiapine,
  lamotrigine, adderall, vyvanse, elvanse, ritalin, xanax, diazepam, gabapentin, pregabalin, topiramate,
  phentermine, orlistat, contrave, naltrexone, ibuprofen, advil, motrin, nurofen, naproxen, aleve, nsaid*,
  aspirin, paracetamol, acetaminophen, tylenol, excedrin, codeine, codamol, cocodamol, tramadol, sumatriptan,
  painkiller*, pain killer*, antibiotic, amoxicillin, doxycycline, penicillin, steroid*, prednis*,
  methotrexate, antihistamine*, benadryl, nyquil, dayquil, sudafed, lemsip, omeprazole, lansoprazole,
  pantoprazole, prilosec, nexium, famotidine, pepcid, ppi, antacid*, gaviscon, rennie*, tums, pepto, buscopan,
  ondansetron, zofran, cyclizine, dramamine, imodium, immodium, loperamide, laxative, senna, senokot,
  dulcolax, miralax, movicol, laxido, lactulose, colace, stool softener*, hrt, testosterone, estrogen,
  oestrogen, progesterone, viagra, melatonin, berberine, johns wort, vaccin*, flu/covid/shingles jab/shot,
  contraceptive, birth control, mini/combined pill
`);

const MEDICINE_PURPOSE = defineTerms(`
  water, sleeping, diet, thyroid, pressure, bp, heart, diabetes, cholesterol, adhd, anxiety, sickness, flu,
  allergy, hayfever, migraine, iron, other
`);

export const OTHER_MEDICINE = matchAny(
  OTHER_MEDICINE_NAME,
  MEDICINE_PURPOSE.followedBy('pill, pills, tablet, tablets, med, meds, medication, medicine'),
);

export const DOSE_WORD = defineTerms('dose, doses, dosing, dosages').unlessPartOf(`
  dose of motivation/encouragement/reality/positivity/sunshine/protein/fibre/fiber/fresh, dose it/this/anyone
`);

const DOSE_FORM = defineTerms(`
  jab, jabs, jag, shot, shots, injection, pen, pens, vial, vials, syringe, pill, pills, tablet, tablets, tabs,
  capsule*, med, meds, medication, medicine, drug, drugs, prescription, script, treatment, injecting, jabbing
`).unlessPartOf(`
  espresso/ginger/protein/tequila/vodka/wellness/collagen/progress/long/best shot/shots/jab,
  shot/shots of espresso/coffee/vodka/tequila/whisk*/ginger/syrup/apple, it/this/that a shot, shot at,
  electrolyte/hydration/fibre/fiber/vitamin/ginger/peppermint/salt tablet*/tabs/capsule*/pill*
`);

/** What follows a medication word in a compound that means something else: "injection site". */
const COMPOUND_HEAD = defineTerms(`
  site*, spot*, area*, location*, day, days, night, reminder*, alarm*, notification*, log, history, entry,
  needle*, journey, anxiety, nerves, burps, face, friendly, group, name, case
`);

export const OWN_MEDICATION = matchAny(GLP1_NAME, DOSE_WORD, DOSE_FORM).unlessPartOf(OTHER_MEDICINE);

export const MEDICATION = matchAny(OWN_MEDICATION, OTHER_MEDICINE).unlessFollowedBy(COMPOUND_HEAD);

const NUTRIENT = defineTerms('caffeine, sodium, salt, potassium, calcium, cholesterol, coffee');
const ALCOHOL = defineTerms('alcohol, wine, beer, gin, prosecco, pint*, drink*, booze');

export const DOSE_UNIT = matchAny(
  defineTerms('mg').unlessNear(NUTRIENT, 3),
  defineTerms('#/many/count*/extra/fewer/more/less/few/of/the/in/by clicks, click count*/chart/method'),
  defineTerms('#/many units').unlessInTextWith(ALCOHOL),
);

const EVERYDAY_QUANTITY = matchAny('#, # to/or/and #, # #').followedBy(EVERYDAY_UNIT);

/** Pen strengths that rarely mean anything else when they carry no unit. */
const DISTINCTIVE_STRENGTH = defineTerms(
  '0.25/.25/0.5/.5/0.50/0.6/0.75/1.0/1.2/1.25/1.7/1.8/2.4/2.5/3.75/5.0/7.2/7.5/12.5',
)
  .unlessPartOf(EVERYDAY_QUANTITY)
  .unlessPrecededBy(
    'lost, lose, losing, gained, gain, put on, am down/up, only, weigh, drank, slept, a 1 c',
    1,
  );

/** Whole numbers are strengths only in the phrases that people use for them, or beside a drug name. */
const WHOLE_STRENGTH = defineTerms('1/2/3/5/7/10/14/15').unlessPartOf(EVERYDAY_QUANTITY);

export const DOSE_AMOUNT = matchAny(
  defineTerms('would, is, will, try, do, take, about, order, on, for, than')
    .followedBy(WHOLE_STRENGTH.unlessPartOf('1, 2, 3'))
    .inTextWith(matchAny(DISTINCTIVE_STRENGTH, DOSE_UNIT))
    .unlessNear(LIFESTYLE_TOPIC, 2),
  defineTerms('# mg/clicks/units').near(DOSE_UNIT, 0),
  DISTINCTIVE_STRENGTH,

  defineTerms(`
    up/down/back/straight/jump*/move/moving/go/going/drop*/increas*/reduc* to,
    stay*/stick*/been/am/is/are/back/currently/weeks/months/start*/restart* on/at/with, ready/soon for,
    jump/straight/down/up from, go/going above/past/beyond
  `)
    .followedBy(WHOLE_STRENGTH)
    .unlessNear(LIFESTYLE_TOPIC, 6),
);

export const MEDICATION_OR_AMOUNT = matchAny(MEDICATION, DOSE_AMOUNT);
export const MEDICATION_CONTEXT = matchAny(
  OWN_MEDICATION,
  OTHER_MEDICINE,
  DOSE_AMOUNT,
  'inject, injected, jabbed',
);

export const CLINICIAN = defineTerms(`
  doctor*, gp, gps, pcp, clinician*, prescriber*, pharmacist*, pharmacy, nurse*, provider*, physician*, endo,
  endocrinologist*, consultant, specialist, dietitian, clinic, care/healthcare/medical/prescribing team*,
  health/healthcare/medical professional*
`);
