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
  imodium
`);

export const MEDICATION = matchAny(
  GLUCOSE_LOWERING_MEDICATION,
  TABLETS,
  `
    dose, doses, dosed, dosage, jab*, shot, shots, inject*, pen, pens, vial*, syringe, medication*, medicine*,
    mg, units, pharmac*, compound*, clicks, ozempic, wegovy, mounjaro, mj, zepbound, zep, saxenda, victoza,
    trulicity, foundayo, semaglutide, sema, tirzepatide, tirz, liraglutide, reta,
    0.25/0.5/1.7/2.4/2.5/7.5/12.5
  `,
).unlessNear('espresso, latte, ginger, tequila, vodka', 1);

/** Past tenses only: "can I take two" is a dose question, which the server refers. */
export const PAST_INTAKE = defineTerms(`
  took, taken, injected, jabbed, dosed, pinned, swallowed, gave, given, administered, put in,
  went/gone/already in, doubled, tripled, drew, drawn, dialled, dialed, filled, pushed, used, did, done, had,
  downed, drank, necked, popped, pulled, got all/both, picked up the, been through, put #, grabbed, cranked,
  stuck myself, shot up/myself, been clicking, emptied, got/gone through,
  been/kept taking/injecting/jabbing/doing/using/dial*/drawing/giving/popping/having
`).unlessFollowedBy('not, i, you, to, should');

export const OVERDOSE = defineTerms('overdos*, over dose*, od, oded, double/triple dosed/jabbed');
