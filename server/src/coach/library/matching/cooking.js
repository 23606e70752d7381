import { FOOD } from './wordClasses.js';

const INGREDIENT = `chicken, salmon, fish, mince, prawns, eggs, tofu, tuna, potatoes, rice, pasta, peas,
  broccoli, spinach, peppers, mushrooms, cheese, feta, noodles`;

const SHOPPING =
  'shopping, shop, grocery, buy, stock, supermarket, tesco, online order, house, cupboard, fridge';

const TREATMENT_START = `first week, first weekend, first injection, first dose, first few days, before start,
  start medication, start injections, starting next, starting tomorrow, start monday, start friday,
  start saturday, start sunday`;

export const COOKING_MATCHING = {
  ready_meals: {
    rank: 'concern',
    keywords: [
      `ready meals, microwave meals, frozen meals, frozen dinners, tv dinners, convenience food,
        lean cuisine`,
      'ready meals, microwave meals, frozen meals, frozen dinners + cook, healthy, good, decent, protein',
    ],
    relatedWords: 'frozen freezer',
    examples: ['are ready meals all right', 'which frozen dinners are good'],
  },
  quick_cooking: {
    rank: 'concern',
    keywords: [
      'pan, traybake, washing up, not oven, not kitchen, minimal cooking, not cook meals, rustle',
      'cook + hate, bothered, tired, lazy, terrible, useless, knackered, exhausted, not energy, not time',
      'cook, dinner, meal, recipe + minutes, mins, low effort, not effort + quick, under, takes, easy, ideas',
      `${INGREDIENT} + ${INGREDIENT} + fridge, frozen, bag, tin, leftover, cook, half, cupboard`,
    ],
    relatedWords: 'quick minutes effort microwave kettle omelette',
    examples: [
      'I hate cooking',
      'I am too tired to cook',
      'I have eggs and spinach in the fridge, what can I make',
    ],
  },
  first_shop: {
    rank: 'occasion',
    keywords: [`${TREATMENT_START} + ${SHOPPING}`, 'start medication, start injections + food, foods'],
    examples: ['what should I buy for my first week', 'a shopping list for before I start'],
  },
  sample_menu: {
    rank: 'concern',
    keywords: [
      'meal plan, menu plan, eating plan, diet plan, sample menu, sample day, example day',
      'typical day, full day, good day, week worth + eating, meals, food + look, example, show, plan',
      'calorie day, protein day + look',
      'full day, whole day, sample + meals, menu',
      'week, days + meal ideas, menus',
    ],
    examples: ['can you write me a meal plan', 'what does a good day of eating look like'],
  },
  filling_foods: {
    rank: 'concern',
    keywords: ['stay full, full longer, fuller, satiating', `satiating + ${FOOD}, hungry`],
    examples: ['what will keep me fuller for longer', 'what are some filling foods'],
  },
  sweet_ideas: {
    keywords: [
      'dessert, pudding',
      'dessert, pudding, sweet, sweet tooth + ideas, healthy, healthier, options, swap, alternative, good',
      'dessert, pudding, sweet + protein, high protein',
    ],
    examples: ['healthy dessert ideas', 'what can I have for pudding'],
  },
  missing_food: {
    rank: 'concern',
    keywords: [
      'foodie, miss food, miss eating, miss enjoying, miss cooking, not enjoy food, not enjoy eating',
      'food, eating, cooking, baking + grieving, mourning, joy, pleasure, hobby, looked forward',
      'food, eating, cooking, restaurants + loved, enjoy, looked forward + miss, sad',
      'food, eat + dull, miss + life, weekend, socialising',
    ],
    relatedWords: 'miss sad loved loss',
    examples: ['I miss enjoying my food', 'cooking was my hobby and now the joy has gone'],
  },
};
