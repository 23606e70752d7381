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

export const PEN = 'pen, needle, vial, syringe, medication, injection';

export const MUSCLE = `legs, arms, thighs, quads, glutes, calves, abs, core, bum, butt, hamstrings, biceps,
  triceps, shoulders, pecs`;

export const ACTIVITY = `swim, aqua, water aerobics, cycling, bike, bicycle, peloton, elliptical,
  cross trainer, rowing machine, rower, dance, zumba, hiit, crossfit, bootcamp, aerobics, spin class,
  tennis, pickleball, padel, badminton, golf, boxing, kickboxing, barre, skating, bouldering, paddleboard,
  kayak, trampoline, rucking, jump rope, skipping rope, stairmaster`;

export const CHORE = `housework, gardening, chores, cleaning, hoovering, vacuuming, mopping, ironing, mowing,
  digging, raking, shovelling, yard work, decorating, diy`;

export const FRUIT = `fruit, apple, banana, berries, blueberries, strawberries, raspberries, grapes, mango,
  melon, watermelon, oranges, clementines, pineapple, cherries, pear, peach, papaya, figs`;

export const INGREDIENT = `chicken, turkey, beef, pork, lamb, mince, steak, venison, liver, fish, salmon,
  cod, haddock, tilapia, trout, tuna, sardines, mackerel, prawns, shrimp, eggs, cottage cheese, tofu, beans,
  lentils, chickpeas, quinoa, broccoli, cauliflower, cabbage, spinach, kale, courgette, zucchini, aubergine,
  eggplant, mushrooms, leeks, carrots, peppers, tomatoes, asparagus, butternut, pumpkin, sprouts, duck,
  goat, bison, ham, crab, lobster, scallops, mussels, edamame, beetroot, beets, celery, cucumber, okra,
  onions, peas, sweet potato, sweetcorn`;

export const DISH = `adobo, arepas, biryani, bolognese, burrito, carbonara, casserole, chowder, curry,
  dal, dosa, dumplings, empanadas, enchiladas, fajitas, falafel, fufu, gumbo, jambalaya, jollof, lasagna,
  lasagne, mac cheese, meatloaf, moussaka, naan, paella, paratha, pasty, pie, pierogi, poutine, pozole,
  quesadilla, quiche, risotto, roast dinner, roti, samosa, schnitzel, shawarma, spaghetti, stew, tagine,
  tamales, bibimbap, borscht, brisket, ceviche, chilli, congee, gazpacho, gnocchi, goulash, gyro, hot dog,
  hotpot, idli, injera, kofta, korma, laksa, meatballs, nachos, poke bowl, ravioli, ribs, satay, shakshuka,
  souvlaki, stir fry, stroganoff, tikka, wings`;

export const NAMED_FOOD = `${INGREDIENT}, ${DISH}, meat, bacon, sausage, cheese, halloumi, paneer, milk,
  yoghurt, skyr, kefir, butter, margarine, oil, nuts, almonds, peanut butter, hummus, avocado, rice, pasta,
  noodles, bread, sourdough, wrap, tortilla, bagel, potato, oats, porridge, granola, cereal, popcorn,
  cheddar, mozzarella, feta, ricotta, quark, cream, ghee, gravy, ketchup, mayo, mayonnaise, cashews,
  walnuts, pistachios, peanuts, seeds, olives, pickles, kimchi, salami, jerky, couscous, bulgur, grits,
  plantain, toast, crackers, crumpets, muffin, scone, croissant, pancakes, waffles, pita, jelly, jello`;
