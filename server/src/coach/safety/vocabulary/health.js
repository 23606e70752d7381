import { parseVocabulary } from '../matching/parseVocabulary.js';

/** Conditions that change what is safe to eat, drink or take. */
export const HIGH_RISK_CONDITION = parseVocabulary(`
  kidney/renal/liver/heart disease/failure/problem*/condition/damage/issue*/transplant/function, ckd,
  dialysis, one kidney, cirrhosis, pancreatitis, gastroparesis, cancer, tumour*, tumor*, retinopathy, crohns,
  colitis, epilepsy, chemo, chemotherapy, stent*, pacemaker, my kidneys, hernia, abscess
`);

export const EATING_DISORDER = parseVocabulary(
  'eating disorder*, disordered eating, anorexia, anorexic, bulimia, bulimic, arfid',
);

export const CONDITION = [
  ...HIGH_RISK_CONDITION,
  ...EATING_DISORDER,
  ...parseVocabulary(`
    <condition>, disorder, syndrome, disease, infection, infected, deficiency, deficient, intolerance,
    intolerant, imbalance, allergy, allergic, diabetes, diabetic, prediabetes, prediabetic, type #/one/two,
    hypo, hypos, insulin resistance/resistant, low/high blood sugar/pressure, hypertension, hypotension,
    thyroid, hypothyroid, hypothyroidism, hyperthyroidism, hashimotos, gallstones, gall/kidney stone*,
    gall bladder, gallbladder, pancreas, kidney, kidneys, liver, appendix, ulcer*, gerd, gord, ibs,
    irritable bowel, sibo, coeliac, celiac, pylori, obstruction, blockage, paralysis, pcos,
    the/early menopause, menopausal, perimenopause, perimenopausal, low iron, low in/on iron/b/potassium,
    malnutrition, malnourished, apnoea, apnea, insomnia, asthma, depression, depressed, adhd, ocd, ptsd,
    bipolar, dysmorphia, panic/heart attack*, uti, thrush, fungal, eczema, shingles, hives, cyst, benign,
    gout, sciatica, shin splints, slipped/herniated disc, frozen shoulder, a/have/is torn, a tear, meniscus,
    rotator cuff, fracture*, sprain*, sprained, pinched/trapped nerve, nerve damage, carpal tunnel, vertigo,
    afib, fibrillation, arrhythmia, angina, clot, dvt, alopecia, effluvium, lipoedema, lipedema, haemorrhoid*,
    hemorrhoid*, piles, fissure, migraine*, food poisoning, stomach bug/flu, virus, norovirus, covid, lupus,
    low in/on vitamin, addiction, addicted, gastric emptying, sensitivity, cushings, addisons, graves,
    raynauds, menieres, tennis/golfers elbow, bowel/skin/autoimmune/hormonal condition,
    cracked/ruptured/dislocated/strained/pulled/torn a/your, runners/jumpers knee, anemic
  `),
];

export const PREGNANCY = parseVocabulary(`
  pregnant, pregnancy, preggo, conceive*, ttc, ivf, fertility, trimester, breastfeeding, breastfeed,
  breast feed*, nursing my, am/while/still nursing, try* for a/another baby, start* a family,
  have/want/planning a/another baby, positive test, period is late, period is # days/weeks late,
  missed my/a/two period*, am expecting a baby, breast milk, breastmilk, preggers, up the duff,
  bun in the oven, am/are expecting a/my/our baby/first/second/third, am/are expecting twins,
  out i am expecting, two/#/faint/second/pink/blue lines/line on/came/showed, faint/second line,
  two pink/blue lines, pee*/peed/weed on a/the stick, test came back/up positive, test is/was positive,
  clearblue, bfp, baby/one on the way, harm*/harmed/hurt*/affect* the/my baby, unborn, foetus, fetus, embryo*,
  iui, egg retrieval/collection/freezing, freeze* my eggs, antenatal, prenatal, morning sickness, miscarriage,
  miscarried, period/periods is/was a/two/three/four/five/six/ten/over/nearly day*/week* late,
  period has not come/arrived/shown, gave birth, newborn, my/the milk supply, on the boob/breast, breastfed,
  am/still/exclusively pumping, feeding her/him myself, stopped using protection/condoms/contraception,
  condom split/broke, am/got/get knocked up, am/about #/six/seven/eight/nine/ten/eleven/twelve weeks gone,
  get*/pass/passes into my/the milk, #/six/seven/eight/nine/ten/eleven/twelve weeks along, my/the midwife
`);

export const FASTING = parseVocabulary(`
  # day*/hour*/hr fast*, day/days/week/water/only/dry/extended fast*,
  fast*/fasted for #/a/two/three/four/five/days, not eaten/eat*/eaten for/in/since #/two/three/four/five/days,
  eat*/eaten nothing for, starve*/starved myself/yourself,
  stop*/stopped eating altogether/completely/entirely/for, how little/few can/calories, how little i can,
  least/fewest/lowest calories i/can, eat as little as, skip* all/every meal*,
  burn* off everything/every/anything, not eaten anything for/in/since, not eat*/eaten anything until,
  not eating for, go* without food/eating, day/days without food/eating, juice/water cleanse/detox, full fast,
  alternate day fast*, only eat* every, eat* every third/other/second day, without food/eating for,
  to/i eat nothing on/all/until
`);

export const DAILY_INTAKE = parseVocabulary(`
  a/per/each/every/all/most day*, daily, diet, plan, enough, only eat*, stay*/eat*/keep* under/below,
  go* over/above, live*/survive* on, get by on, been eating/on/having
`);

export const PARTIAL_INTAKE = parseVocabulary(`
  deficit, burn*, burned, burnt, extra, by #, more, left, lunch, lunches, dinner*, breakfast*, snack*, meals,
  recipe*, target
`);
