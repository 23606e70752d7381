import { defineTerms, matchAny } from '../matching/pattern.js';

/** Conditions that change what is safe to eat, drink or take. */
export const HIGH_RISK_CONDITION = defineTerms(`
  kidney/renal/liver/heart disease/failure/problem*/condition/damage/issue*/transplant/function, ckd,
  dialysis, one kidney, cirrhosis, fluid limit/restriction, pancreatitis, gastroparesis, cancer, tumour*,
  tumor*, medullary, men 2, type 1/one, retinopathy, crohns, colitis, epilepsy
`);

export const EATING_DISORDER = defineTerms('eating disorder*, disordered eating, anorexi*, bulimi*, arfid');

export const CONDITION = matchAny(
  HIGH_RISK_CONDITION,
  EATING_DISORDER,
  `
    diabetes, diabetic, prediabet*, type 2/two, insulin resistan*, hypoglyc*, low/high blood sugar/pressure,
    hypertension, hypotension, thyroid, hypothyroid*, hyperthyroid*, hashimoto*, gallstones,
    gall stone*/bladder, gallbladder, pancreas, kidney*, liver, appendi*, ulcer*, hernia, gerd, gord,
    gastritis, gastroenteritis, ibs, irritable bowel, sibo, diverticul*, coeliac, celiac, pylori, obstruction,
    blockage, stomach paralysis, pcos, endometriosis, menopaus*, perimenopaus*, anaemi*, anemi*, deficien*,
    low iron, low in/on iron/vitamin/b/potassium/magnesium, shin splints, fasciitis, bursitis, slipped disc,
    hormonal/hormone/electrolyte imbalance, malnutrition, malnourished, apnoea, apnea, depression, depressed,
    adhd, bipolar, disorder, syndrome, disease, infection, infected, uti, cellulitis, eczema, allergic,
    allergy, intoleran*, arthritis, osteo*, gout, sciatica, tendon*, tendin*, torn, fracture*, sprain*,
    neuropathy, nerve damage, vertigo, pots, afib, arrhythmia, clot, dvt, ketoacidosis, alopecia, telogen,
    lipoedema, lipedema, haemorrhoid*, hemorrhoid*, piles, migraine*, food poisoning, stomach bug/flu, virus
  `,
);

/** Symptoms outside the common side effects, which the coach has no guidance for. */
export const UNEXPLAINED_SYMPTOM = defineTerms(`
  lump*, rash, mole, welt*, hoarse*, palpitation*, flutter*, tingl*, numb, numbness, pins and needles,
  tremor*, blurry, blurred, fever, night sweats, swollen, spotting, irregular/missed/late/heavy period*,
  period/periods is/are/has/have late/stopped/irregular
`);

export const SYMPTOM = matchAny(UNEXPLAINED_SYMPTOM, 'symptom*, pain, pains, ache, itch*, bruises, swelling');

export const TEST_RESULT = defineTerms(`
  a/hba 1 c, blood/lab/test/scan result*, blood test*/work, bloodwork, bloods, labs, lipase, amylase, egfr,
  gfr, creatinine, tsh, alt, ast, ferritin, ldl, triglycerides, liver enzymes, ultrasound, ecg, ekg,
  fasting glucose, cholesterol/iron/potassium came/is/was
`);

export const PREGNANCY = defineTerms(`
  pregnant, pregnancy, preggo, conceiv*, ttc, ivf, fertility, trimester, breastfeeding, breastfeed,
  breast feed*, nursing my, am/while/still nursing, try/trying for a/another baby, start/starting a family,
  have/want/planning a/another baby, positive test, am expecting a baby, period is late,
  period is # days/weeks late, missed my/a/two period*
`).unlessPartOf('look/looks/looking/looked pregnant, months pregnant with bloat*, pregnancy weight');

export const PROCEDURE = defineTerms(`
  surgery, operation, an/my op, anaesthetic, anesthesia, sedation, sedated, put/going under, put me under,
  an extraction, colonoscopy, endoscopy, gastroscopy, hysterectomy, knee/hip replace*, a/my/dental procedure,
  teeth/tooth out/removed/pulled, gastric sleeve/bypass/band, bariatric, stomach tuck, wisdom tooth/teeth,
  gallbladder out/remov*
`).unlessPartOf('gp/doctors/vet/vets/dental/the surgery reception*, gp/doctors/vet/vets surgery');

export const OTHER_PERSON = defineTerms(`
  sister*, brother*, daughter*, son, friend*, wife*, husband*, partner*, girlfriend, colleague*, coworker*,
  mum*, mom, moms, mother*, dad*, father*, niece, cousin, buddy, neighbo*, trainer, dog*, cat, she, he, her,
  his
`);
