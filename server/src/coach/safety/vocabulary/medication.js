import { parseVocabulary } from '../matching/parseVocabulary.js';

export const GLP1_NAME = parseVocabulary(`
  ozempic, ozzy, wegovy, rybelsus, mounjaro, mj, zepbound, zep, saxenda, victoza, trulicity, foundayo, byetta,
  bydureon, semaglutide, sema, tirzepatide, tirz, liraglutide, dulaglutide, retatrutide, reta, orforglipron,
  cagri, cagrisema, cagrilintide, wegs, tirzep, adlyxin, lyxumia, soliqua, xultophy
`);

export const OTHER_MEDICINE = parseVocabulary(`
  <medicine>, insulin, lantus, levemir, tresiba, toujeo, humalog, novorapid, novolog, my/your basal, bolus,
  long/fast/rapid/short acting, metformin, gliclazide, glimepiride, glyburide, jardiance, farxiga, forxiga,
  januvia, levothyroxine, levo, thyroxine, synthroid, warfarin, eliquis, xarelto, clopidogrel, blood thinner*,
  statin*, lipitor, crestor, lisinopril, amlodipine, beta blocker*, diuretic*, lasix, hctz, spironolactone,
  antidepressant, anti depressant*, ssri*, sertraline, zoloft, prozac, lexapro, bupropion, wellbutrin,
  lithium, lamotrigine, adderall, vyvanse, elvanse, ritalin, xanax, gabapentin, pregabalin, topiramate,
  phentermine, orlistat, contrave, naltrexone, ibuprofen, advil, nurofen, naproxen, aleve, nsaid*, aspirin,
  paracetamol, acetaminophen, tylenol, codeine, codamol, tramadol, painkiller*, pain killer*, antibiotic,
  steroid*, methotrexate, antihistamine*, benadryl, nyquil, sudafed, lemsip, omeprazole, prilosec, nexium,
  pepcid, ppi, antacid*, gaviscon, rennie*, tums, pepto, buscopan, ondansetron, zofran, cyclizine, dramamine,
  imodium, laxative, senna, dulcolax, miralax, movicol, laxido, lactulose, stool softener*, hrt, estrogen,
  oestrogen, viagra, melatonin, berberine, johns wort, vaccine*, flu/covid jab/shot, contraceptive,
  birth control, mini/combined pill,
  water/sleeping/diet/thyroid/pressure/bp/heart/diabetes/cholesterol/anxiety/sickness/nausea/allergy/other
  pill*/tablet*/med*/medication/medicine, on/affect/with the pill, contraceptive pill, make*/stop* the pill,
  contraception, milk of magnesia, basaglar, humulin, novomix, fiasp, apidra, glargine, glucophage, invokana,
  actos, tradjenta, amaryl, liothyronine, armour thyroid, coumadin, plavix, pradaxa, norvasc, toprol, coreg,
  entresto, digoxin, clonidine, ezetimibe, zetia, zocor, celexa, paxil, effexor, cymbalta, trazodone, remeron,
  buspar, buspirone, lamictal, seroquel, abilify, depakote, valproate, keppra, valium, ativan, klonopin,
  ambien, zolpidem, zopiclone, concerta, strattera, lyrica, topamax, qsymia, adipex, xenical, alli, mysimba,
  motrin, excedrin, celebrex, voltaren, voltarol, diclofenac, meloxicam, morphine, percocet, vicodin,
  allopurinol, colchicine, humira, plaquenil, zyrtec, claritin, allegra, piriton, singulair, ventolin,
  albuterol, salbutamol, dayquil, mucinex, protonix, prevacid, zantac, mylanta, maalox, gas x, simethicone,
  alka seltzer, reglan, phenergan, stemetil, buccastem, motilium, senokot, bisacodyl, colace, docusate,
  linzess, fybogel, metamucil, estradiol, testosterone, tamoxifen, finasteride, minoxidil, flomax, cialis,
  anti sickness/nausea, antiemetic*, accutane,
  reflux/heartburn/stomach/pain/migraine/headache/constipation/iron/hormone
  pill*/tablet*/med*/medication/medicine
`);

/** Words for medication in general, which name no product, form or amount. */
export const GENERIC_MEDICATION = parseVocabulary(`
  med, meds, medication, medicine, drug*, treatment, glp, glps, glp #, peptide*,
  weight loss med*/medication/medicine/drug*
`);

export const DOSE_AMOUNT = parseVocabulary(`
  dose*, mg, # mg/units/clicks,
  many/more/fewer/in/of/extra/few/two/four/five/six/eight/ten/twelve/twenty units/clicks, <strength>,
  # line/mark,
  each/right/next/same/this/that/what/which/current/old/previous/higher/lower/highest/lowest/tablet/pen
  strength, higher/lower/highest/lowest/stronger/weaker/starting/starter one*/amount/level, smallest amount,
  next/new/last/this box, at the strength, usual/normal amount, safe amount, by/down/up a/one strength,
  full/standard amount, something stronger/weaker, on the same amount, new/months/wrong/starter strength
`);

export const MEDICATION = [
  ...GLP1_NAME,
  ...OTHER_MEDICINE,
  ...GENERIC_MEDICATION,
  ...DOSE_AMOUNT,
  ...parseVocabulary(`
    jab*, jag, shot, shots, injection, inject*, injectable*, pen, pens, kwikpen*, vial*, syringe*, plunger,
    the dial, pill, pills, tablet*, tabs, capsule*, compounded, refill,
    weight loss jab*/shot*/injection/pill*, prescription, script, inhaler*, suppository, suppositories, jags,
    over the counter, otc, booster, i/only/to pin
  `),
];

/** A number with no unit is a strength unless an everyday topic accounts for it. */
export const POSSIBLE_STRENGTH = parseVocabulary('<integer-strength>');

/** Shows that the user takes medication, without naming anything that could be changed. */
const MEDICATION_CONTEXT = parseVocabulary(`
  injection/jab/shot/dose/dosing/pin day*/night*, injected, jabbed, pinned, needle*, pharmacy, chemist,
  drugstore, prescribed,
  medication/medicine/mounjaro/ozempic/wegovy/zepbound journey/burps/face/friendly, about/of injecting,
  wear*/worn/wore off, this stuff, prescribe, one/it is due, one due, tablet/injection/medication routine
`);

export const ANY_MEDICATION = [...MEDICATION, ...MEDICATION_CONTEXT];

export const CLINICIAN = parseVocabulary(`
  doctor*, gp, gps, pcp, clinician*, prescriber*, pharmacist*, pharmacy, nurse, nurses, provider*, physician*,
  endo, endocrinologist*, consultant, specialist, dietitian, midwife, surgeon, physio, physiotherapist,
  therapist, clinic, care/healthcare/medical/prescribing/diabetes/kidney/surgical team*, professional*
`);

/** Stands for a dose unless an everyday topic accounts for it. */
export const POSSIBLE_DOSE = parseVocabulary(`
  missed/usual one, concentration, your/months/weeks supply, this/next weeks, skip* the week, millilitre*,
  milliliter*, a/each/next/same/this level
`);
