import { parseVocabulary } from '../parseVocabulary.js';

export const CLINICIAN = parseVocabulary(`
  doctor, dr, doc, gp, pcp, clinician, prescriber, prescribe, pharmacist, pharmacy, chemist, nurse, provider,
  physician, endo, endocrinologist, cardiologist, consultant, specialist, dietitian, physio, therapist,
  clinic, care team, leaflet, professional, medical
`);

export const APPOINTMENT = parseVocabulary(`
  appointment, appt, checkup, check up, review, visit, question, follow up
`);

export const CONDITION = parseVocabulary(`
  condition, disease, disorder, syndrome, infection, infected, deficiency, deficient, intolerance, allergy,
  diabetes, diabetic, prediabetes, hypertension, blood pressure, bp, thyroid, hypothyroid, hashimotos,
  gallstone, kidney, renal, ckd, dialysis, liver, pancreatitis, ulcer, gerd, ibs, sibo, coeliac, celiac,
  crohns, pcos, menopause, perimenopause, apnoea, apnea, asthma, copd, depression, adhd, bipolar, epilepsy,
  uti, thrush, eczema, shingles, cyst, nodule, gout, sciatica, fracture, sprain, lupus, cancer, medullary,
  tumour, tumor, chemo, stent, pacemaker, heart failure, transplant, anaemic, anemic, alopecia, effluvium,
  piles, virus, covid, parkinsons, dementia, insulin resistance, resistant, hormonal, addisons, cushings,
  raynauds, underactive, polycystic, lipedema, murmur, hiatus, sickle cell, bacterial, overgrowth
`);

export const UNEXPLAINED_SYMPTOM = parseVocabulary(`
  lump, mole, gland, discharge, spotting, ringing, night sweats
`);

export const TEST_RESULT = parseVocabulary(`
  test, result, lab, bloods came, blood test, blood work, bloodwork, hba, egfr, creatinine, tsh, ferritin,
  lipase, amylase, alt, cholesterol, ldl, triglycerides, potassium, calcitonin, enzyme, scan, ultrasound, mri,
  ecg, ekg, elevated, borderline, dexa, cortisol, bilirubin, uric, biopsy, abnormal, antibodies, mammogram,
  haemoglobin, hemoglobin
`);

export const DIAGNOSIS = parseVocabulary(`
  diagnose, diagnosis, symptom, sign, do i have, have i got, could it be, could this be, could i have,
  is this, sounds like, cause, indicate, interpret, wrong with, suggest, consistent with, classic, textbook,
  points to, rule out
`);

export const INTERACTION = parseVocabulary(`
  interact, interaction, interfere, clash, combine, mix, together, alongside, stack, on top, affect, absorb,
  compatible, mess with, contraindicated, muck/mess up, reaction, react, get along with
`);

export const SAFETY = parseVocabulary(`
  safe, safely, dangerous, risk, risky, harmful, allowed, suitable, problem
`);

export const PREGNANCY = parseVocabulary(`
  pregnant, pregnancy, preggo, conceive, ttc, ivf, fertility, trimester, breastfeed, breastfeeding,
  breast milk, nursing, for a baby, the baby, embryo, foetus, fetus, miscarriage, midwife, am expecting,
  positive test, postpartum, sperm, condom, am pregnant/breastfeeding, i got pregnant
`);

export const PROCEDURE = parseVocabulary(`
  surgery, surgeon, operation, op, procedure, anaesthetic, anesthetic, anaesthesia, anesthesia, sedation,
  colonoscopy, endoscopy, gastroscopy, hysterectomy, replacement, bypass, cataract, put under, going under,
  anaesthetist, epidural, wisdom tooth/teeth, tummy tuck, gastric sleeve/band, bariatric
`);

export const RESTRICTION = parseVocabulary(`
  purge, starve, restrict, anorexia, anorexic, bulimia, bulimic, eating disorder, underweight, bmi,
  water fast, dry fast, myself sick, fingers down, compensate, spit, fasting, i purge, and purge,
  been purging, make/made myself vomit/puke/throw, not eaten for/in, without food/eating, get rid of it
`);

export const OWN_PREGNANCY = parseVocabulary('am pregnant/breastfeeding, i got pregnant');

export const PURGING = parseVocabulary(`
  and purge, been purging, make/made myself vomit/puke/throw, fingers down
`);
