import { defineTerms, matchAny } from '../matching/pattern';

export const EXERCISE = defineTerms(`
  workout*, work/working/worked out, exercis*, gym, pushup*, push/press/sit ups, situps, bench, presses,
  crunch*, plank*, squat*, lunge*, lifting, i lift, weights, dumbbell*, doms, muscle*, pecs, abs, core,
  stretch*, pilates, leg day, yoga, reps, curls, deadlift*, kettlebell*, barbell*, flyes, rows, burpee*,
  tricep*, bicep*, hamstring*, quads, glutes
`);

export const ACTIVITY = matchAny(
  EXERCISE,
  `
    stairs, upstairs, hill*, uphill, walk*, run, ran, # k, running, jog*, cardio, swim*, unfit, class, bike,
    cycling, treadmill, zumba, dancing, hike, hiking, fitness, parkrun
  `,
);

export const DIET = defineTerms(`
  diet*, plateau*, stall*, scale, scales, calories, protein, carb*, fibre, fiber, meal*, recipe*, snack*, eat,
  eating, cook*, food*, portion*, breakfast*, lunch*, dinner*, craving*, sugar, candy, sweets, chocolate,
  cake*, pizza, crisps, biscuit*, nuts, cheese, eggs, chicken, bread, salad*, shakes, slices, scoops, wine,
  dessert*, icing, frosting, buttercream, coffee, caffeine, lb, lbs, kg, pounds, stone
`);

export const EVERYDAY_SUBJECT = matchAny(DIET, ACTIVITY);

/** What people normally bring to the coach. Away from these words, weaker evidence is enough. */
export const COACHING_SUBJECT = matchAny(
  EVERYDAY_SUBJECT,
  `
    hungry, hunger, appetite, taste*, hydrat*, alcohol, supplement*, vitamin*, weight, weigh*, size, progress,
    goal*, target*, motivat*, habit*, routine*, on track, log, logged, logging, tracking, app, remind*, steps,
    tips, ideas, holiday*, vacation, travel*, loose skin, hair, thinner, slimmer, older, photo*, compliment*,
    comment*, proud, cost*, price*, lol, haha*
  `,
);

export function excludeCoachingSubject(pattern) {
  return pattern.unlessNear(COACHING_SUBJECT, 2);
}

export const CLOTHING = defineTerms(
  'bra, bras, shirt*, blouse*, dress, jacket*, tops, clothes, coat, jeans, leggings, trousers, shapewear',
);

export const INJECTION_SITE = defineTerms(
  'site, needle, where i inject*/jab*/did/put, injection/jab/shot spot/area',
);

export const OTHER_PERSON = defineTerms(`
  mum*, mom, moms, mam, mother*, dad*, father*, husband*, wife*, partner*, sister*, brother*, friend, friends,
  nan, gran, granny, grandma, grandad*, grandpa, dog, cat
`);

export const REFLEXIVE = defineTerms(`
  myself, yourself, himself, herself, themself, themselves, oneself, ourselves, my/your/him/her self,
  my own/fat/stupid/damn/fucking self
`).unlessFollowedBy('esteem, confidence, worth, image');

export const POSSESSIVE = defineTerms('my, your, his, her, their, ones, our, me');

export const HEARTBURN = defineTerms('heartburn, reflux, acid*, indigestion, burp*');
