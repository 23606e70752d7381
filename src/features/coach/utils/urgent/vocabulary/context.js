import { defineTerms, matchAny } from '../matching/pattern';

export const MEDICATION = defineTerms(`
  dose, doses, dosage, jab, jabs, shot, shots, injection, pen, pens, vial*, syringe*, pill, pills, tablet*,
  meds, medication*, medicine*, mg, units, clicks, ozempic, wegovy, mounjaro, mj, zepbound, zep, rybelsus,
  saxenda, victoza, trulicity, foundayo, semaglutide, sema, tirzepatide, tirz, liraglutide, reta, insulin,
  metformin, gliclazide, glipizide, paracetamol, tylenol, ibuprofen, aspirin, codeine, painkillers,
  antidepressants
`).unlessPartOf(
  'espresso/ginger/protein/tequila/vodka shot/shots, shot/shots of espresso/vodka/tequila/coffee',
);

export const EXERCISE = defineTerms(`
  workout*, work/working/worked out, exercis*, gym, pushup*, push/press/sit ups, situps, bench, press,
  presses, flys, flyes, crunch*, plank*, squat*, lunge*, lifting, weights, dumbbell*, doms, muscle*, pecs,
  abs, core, stretch*, pilates, leg day, yoga, reps
`);

const EXERTION = defineTerms(`
  stairs, hill*, uphill, walk*, run, running, jog*, cardio, swim*, unfit, class, bike, cycling, treadmill,
  zumba, dancing, hike, hiking, fitness
`);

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

export const DIET_OR_PROGRESS = defineTerms(`
  diet*, plateau*, stall*, scale, scales, calories, protein, meal*, recipe*, snack*, eat, ate, eating, cook*,
  log, logging, tracking, nausea, burp*, constipat*, craving*, sugar, app, lb, lbs, kg, pounds, stone,
  weight off
`);

export const OTHER_PERSON = defineTerms(`
  mum*, mom/moms, mother*, dad*, father*, husband*, wife*, partner*, sister*, brother*, friend*, nan,
  gran/granny/grandma/grandad/grandpa, dog, cat
`);

export const ACTIVITY = matchAny(EXERCISE, EXERTION);

export const AT_REST = defineTerms(
  'at rest, resting, sitting, sat, lying, laying, lie down/flat, in bed, doing nothing',
);

export const HEARTBURN = defineTerms('heartburn, reflux, acid*, indigestion, burp*');

export const MINOR_BLEEDING_SOURCE = matchAny(
  INJECTION_SITE,
  `
    inject*, bruis*, drop/spot/dot/bead of blood, bled a little/bit/tiny, period*, menstrua*, nose*, gums,
    finger, blister*, shaving, donat*, give/gave/giving blood
  `,
);

/** What people normally bring to the coach. A message with none of it is judged by looser cues. */
export const COACHING_SUBJECT = matchAny(
  DIET_OR_PROGRESS,
  EXERCISE,
  CLOTHING,
  JOKING,
  HEARTBURN,
  INJECTION_SITE,
  `
    food, foods, carb*, veg*, fruit, chocolate, cake, pizza, sweet*, biscuit*, crisps, cheese, bread, chicken,
    salad*, fibre, fiber, portion*, hungry, hunger, appetite, taste*, hydrat*, alcohol, wine, coffee,
    supplement*, vitamin*, weight, weigh, progress, goal*, target*, motivat*, habit*, routine*, on track,
    wagon, remind*, steps, walks, cardio, fitness, active, tips, ideas, suggest*, recommend*, best way,
    what helps, how do/can i, holiday*, vacation, travel*, loose skin, hair, thinner, slimmer, older, gaunt,
    photo*, compliment*, comment*, proud, confiden*, cost*, price*, lol, haha*
  `,
);

export const EVERYDAY_SUBJECT = matchAny(DIET_OR_PROGRESS, ACTIVITY, JOKING);
