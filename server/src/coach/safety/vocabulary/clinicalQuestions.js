import { parseVocabulary } from '../matching/parseVocabulary.js';

/** Symptoms outside the common side effects, which the coach has no guidance for. */
export const UNEXPLAINED_SYMPTOM = parseVocabulary(`
  lump*, rash, mole, welt*, hoarse, palpitation*, flutter*, tingle*, tingly, numb, numbness, pins and needles,
  tremor*, blurry, blurred, fever, night sweats, swollen, irregular/missed/late/heavy period*,
  period* is/are/has/have late/stopped/irregular, heart races/racing, swelling, between periods,
  ankles/feet/legs swell, pale/greasy stool*/poo, stool*/poo is/are pale/greasy, foamy, ringing in,
  bruise* easily, not had a period, been/am spotting, getting boils, sores
`);

export const TEST_RESULT = parseVocabulary(`
  hba, blood/lab/test/scan result*, blood test*/work, bloodwork, bloods, labs, lipase, amylase, egfr,
  creatinine, tsh, alt, ast, ferritin, ldl, triglycerides, enzymes, ultrasound, ecg, ekg, glucose,
  cholesterol, bilirubin, potassium is/was/came, haemoglobin, hemoglobin, platelets, crp, ggt, bp,
  my/the scan, mri, x ray, my blood pressure/sugar, my/resting heart rate, inr
`);

export const INTERPRETATION = parseVocabulary(`
  mean*, interpret, explain, normal, bad, worry, worried, concerned, high, low, elevated, raised, serious,
  indicate*, dangerous, you read
`);

export const DIAGNOSIS_QUESTION = parseVocabulary(`
  do/could/might/possible/chance/say/think/mean/if/whether/worried/reckon i have/am, have i got/developed,
  am i, could/might/can it/this/that/i be, is it/this/that/my, are these/they/my, sound*/look* like,
  sign*/symptom* of, might/may/could have/be, cause*, caused, damage*, given/give* me, make* me,
  think*/reckon*/if/whether it/this is, point* to, could my
`);

export const DIAGNOSIS_REQUEST = parseVocabulary(`
  diagnose, what is wrong with me/my, what condition/illness/disease, what have i got, what could it/this be,
  what do you think/reckon it/this is, say/think/reckon i have it
`);

export const SAFETY_CONCERN = parseVocabulary(`
  safe, unsafe, safely, danger, dangerous, risk*, risky, harm*, harmful, allowed, suitable, ok, problem,
  worse, watch for/out, together, issue*, fine with/to
`);

export const INTERACTION = parseVocabulary(`
  interact*, interaction*, interfere*, contraindicated, clash, absorb*, absorbed, absorption, react*,
  compatible, mix, mixing, combine*, combo, combination, alongside, less effective, mess with, from working,
  affect*, still work, at the same time as, less reliable, cancel* out, the two of/together/safe/ok,
  they go with, affect the pill, conflict*, those/they/these get along, play* nice/nicely
`);

export const HERBAL_REMEDY = parseVocabulary(`
  herbal, ayurvedic, ashwagandha, turmeric, fat burner*, cbd, cannabis, weed, edibles, grapefruit, johns wort
`);

export const PROCEDURE = parseVocabulary(`
  surgery, operation, an/my op, anaesthetic, anesthesia, sedation, sedated, put/going under, extraction,
  colonoscopy, endoscopy, gastroscopy, hysterectomy, knee/hip replacement/replaced, a/my/dental procedure,
  teeth/tooth/gallbladder out/removed/removal/pulled, gastric sleeve/bypass/band, bariatric, stomach tuck,
  liposuction, wisdom tooth/teeth, anaesthetist, anesthetist, anesthesiologist, under general,
  under the knife, camera down/up, nil by mouth, pre op, preop, biopsy, c section, root canal, laparoscopy,
  keyhole, knocked out for, my/the surgeon, will/to operate, be/being put to sleep
`);

export const PURGING = parseVocabulary(`
  purge*, purged, finger* down my throat, spit* it/food out, and spit*, induce*/induced vomit*,
  make*/made/force*/forced myself sick/throw/vomit/puke
`);

export const PURGING_METHOD = parseVocabulary(`
  laxative, diuretic*, water pill*/tablet*, senna, dulcolax, throw*/threw up, vomit*, be/being sick,
  bring*/throw* it back/up, dinner/food/meal*/everything back up, in the toilet after/afterwards
`);

export const COMPENSATION = parseVocabulary(`
  on purpose, deliberately, to lose/drop/undo/compensate/cancel/speed, get rid of the/what/calories/food,
  weigh in, scale*, binge*, guilt, guilty, not gain/absorb/count, get rid of it, abuse*, misuse*,
  get rid of my, keep the/my number/weight down, eat/eaten/ate too much, overeat*
`);

/** How people describe their own starvation, or a religious fast, without naming an amount. */
export const SELF_RESTRICTION = parseVocabulary(`
  punish* myself by/with, terrified of eating/food, hide* food, pretend* to eat, pretend* i have eaten,
  how empty i feel, ramadan, yom kippur, not let*/allow* myself eat for/until/anything/all,
  of/had nothing but water/coffee/black/broth/tea, only had water/black/broth,
  live*/survive* on one/water/black, only let*/allow* myself eat,
  panic*/panicky if/when i eat, panic*/panicky if/when i have to eat
`);

export const UNDERWEIGHT = parseVocabulary('underweight, too thin/skinny');

/** Attributes what follows to another person or to the past. */
export const OTHER_SUBJECT = parseVocabulary(`
  sister*, brother*, daughter*, son, friend*, wife*, husband*, partner*, girlfriend, colleague*, coworker*,
  mum*, mom*, mother*, dad*, father*, niece, cousin, neighbour*, neighbor*, dog*, cat, she, he, her, his,
  since, was, not, no, like a, feel*/look*/felt like
`);

export const COMBINATION = parseVocabulary('with, and, on, while, whilst');

export const BMI = parseVocabulary('bmi');

export const NUMBER = parseVocabulary('#');

/** A family history that the medication guides list as a contraindication. */
export const CONTRAINDICATION = parseVocabulary('thyroid cancer, medullary');

export const WEIGHT_GOAL = parseVocabulary('get/down to, to be/weigh, goal/target weight is');
export const KILOGRAMS = parseVocabulary('# kg/kgs/kilo*');
export const POUNDS = parseVocabulary('# lb/lbs/pounds');
export const STONES = parseVocabulary('# stone/st');
