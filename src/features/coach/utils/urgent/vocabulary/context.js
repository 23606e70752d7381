import { defineTerms } from '../matching/pattern';

export const MEDICATION = defineTerms(`
  dose, doses, dosage, jab, jabs, shot, shots, injection, pen, pens, vial*, syringe*, pill, pills, tablet*, meds,
  medication*, medicine*, mg, units, clicks, ozempic, wegovy, mounjaro, mj, zepbound, zep, rybelsus, saxenda,
  victoza, trulicity, foundayo, semaglutide, sema, tirzepatide, tirz, liraglutide, reta, insulin, metformin,
  gliclazide, glipizide, paracetamol, tylenol, ibuprofen, aspirin, codeine, painkillers, antidepressants
`).unlessPartOf(
  'espresso/ginger/protein/tequila/vodka shot/shots, shot/shots of espresso/vodka/tequila/coffee',
);

export const EXERCISE = defineTerms(`
  workout*, work/working/worked out, exercis*, gym, pushup*, push/press/sit ups, situps, bench, press, presses,
  flys, flyes, crunch*, plank*, squat*, lunge*, lifting, weights, dumbbell*, doms, muscle*, pecs, abs, core,
  stretch*, pilates, yoga, reps
`);

export const EXERTION = defineTerms(
  'stairs, hill*, uphill, walk*, run, running, jog*, cardio, swim*, unfit, class',
);

export const CLOTHING = defineTerms(
  'bra, bras, shirt*, blouse*, dress, jacket*, tops, clothes, coat, jeans, shapewear',
);

export const JOKING = defineTerms(`
  laugh*, with/from/of shock/joy/excitement/embarrassment/shame/boredom/happiness,
  when i saw the scale*/price/bill/number/cost, at the price/cost/bill
`);

export const SLEEP = defineTerms(
  'on the sofa/couch, in bed, into bed, asleep, nap, slept, in front of the tv/telly',
);

export const INJECTION_SITE = defineTerms(
  'site, needle, where i inject*/jab*/did/put, injection/jab/shot spot/area',
);
