import { defineTerms, matchAny } from '../matching/pattern';

export const GLUCOSE_LOWERING_MEDICATION = defineTerms(`
  insulin, novorapid, novolog, humalog, humulin, fiasp, apidra, lantus, levemir, tresiba, toujeo, basaglar,
  fast/rapid/short/long/quick acting, bolus*, gliclazide, glipizide, glimepiride, glyburide
`);

export const TABLETS = defineTerms(`
  pill, pills, tablets, tabs, capsules, caplets, meds, painkillers, antidepressants, rybelsus, metformin,
  paracetamol, acetaminophen, tylenol, ibuprofen, advil, nurofen, aleve, naproxen, aspirin, codeine,
  cocodamol, codamol, tramadol, oxy, oxycodone, percocet, morphine, gabapentin, pregabalin, diazepam, xanax,
  zopiclone, ambien, sertraline, citalopram, amitriptyline, lithium, warfarin, lisinopril, ramipril,
  amlodipine, metoprolol, propranolol, bisoprolol, blockers, levothyroxine, zofran, ondansetron, benadryl,
  imodium, methotrexate, alendronate, phentermine, laxatives
`);

export const DAILY_MEDICATION = matchAny(
  GLUCOSE_LOWERING_MEDICATION,
  'saxenda, victoza, liraglutide, rybelsus, foundayo, metformin, pill, tablets',
);

const WEEKLY_BRAND = defineTerms(`
  ozempic, wegovy, mounjaro, mj, zepbound, zep, trulicity, dulaglutide, semaglutide, sema, tirzepatide, tirz,
  reta
`);

export const WEEKLY_MEDICATION = matchAny(WEEKLY_BRAND, 'weekly, once a/per week');

export const MEDICATION = matchAny(
  DAILY_MEDICATION,
  WEEKLY_BRAND,
  TABLETS,
  `
    dose, doses, dosed, dosage, jab*, shot, shots, inject*, pen, pens, kwikpen*, vial*, syringe, medication*,
    medicine*, mg, units, pharmac*, compound*, clicks, 0.1/0.25/0.5/1.7/2.4/2.5/7.5/12.5
  `,
).unlessNear('espresso, latte, ginger, tequila, vodka', 1);

/** Past tenses only: "can I take two" is a dose question, which the server refers. */
export const PAST_INTAKE = defineTerms(`
  took, taken, injected, jabbed, dosed, pinned, swallowed, gave, given, administered, put in,
  went/gone/already in, doubled, tripled, drew, drawn, dialled, dialed, filled, pushed, used, did, done, had,
  downed, drank, necked, popped, pulled, grabbed, cranked, stuck myself, shot up/myself, emptied,
  got/gone through, carried/kept on taking/injecting/jabbing,
  been/kept taking/injecting/jabbing/doing/using/dial*/drawing/giving/popping/having/dosing
`).unlessFollowedBy('not, i, you, to, should');

export const OVERDOSE = defineTerms('overdos*, over dose*, od, oded, odd on, double/triple dosed/jabbed');
