// Alternatives that the keyword rules of several topics share.

export const FOOD = 'eat, food, meal, diet, snack, breakfast, lunch, dinner, protein, cook';

export const EXERCISE = 'workout, gym, lift, dumbbells, cardio, strength';

export const WEIGHT = 'weight, scale, kg, weigh';

export const TREATMENT = 'medication, injection, pill, dose, pen';

export const PERSON = `partner, relative, friend, colleague, family, people, everyone, someone, others,
  neighbour, laws`;

export const PAIN = 'pain, painful, hurt, ache, achy, sore, soreness, killing, agony, tender';

export const FEAR = 'afraid, anxious, anxiety, nerves, panic, freak, scary, stress';

/** Marks an everyday word, such as "birthday", as part of a health question. */
export const HEALTH = `${FOOD}, ${EXERCISE}, ${WEIGHT}, ${TREATMENT}, drink, appetite, calorie, healthy,
  track, routine, progress, cope, handle, survive, navigate, afraid`;

export const TREAT_FOOD = `pizza, cake, takeaway, chocolate, biscuits, cookies, burger, crisps, chips, fries,
  ice cream, sweets, candy, donuts, junk, mcdonalds, pastries`;

export const CLOTHES = 'clothes, jeans, trousers, pants, dress, bra, shirt, coat, jacket, suit, uniform';

export const BODY_PART = `muscles, legs, arms, thighs, quads, glutes, calves, abs, bum, butt, hamstrings,
  biceps, body`;
