import { DISH, FOOD, INGREDIENT, NAMED_FOOD } from './wordClasses.js';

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
  },
  quick_cooking: {
    rank: 'concern',
    keywords: [
      'pan, traybake, washing up, not oven, not kitchen, minimal cooking, not cook meals, rustle',
      'cook + hate, bothered, tired, lazy, terrible, useless, knackered, exhausted, not energy, not time',
      `cook, dinner, meal, recipe + minutes, mins, low effort, not effort + quick, under, takes, easy,
        ideas`,
      `${INGREDIENT} + ${INGREDIENT} + fridge, frozen, bag, tin, leftover, cook, half, cupboard`,
    ],
  },
  first_shop: {
    rank: 'occasion',
    keywords: [`${TREATMENT_START} + ${SHOPPING}`, 'start medication, start injections + food, foods'],
  },
  sample_menu: {
    rank: 'concern',
    keywords: [
      'meal plan, menu plan, eating plan, diet plan, sample menu, sample day, example day',
      'typical day, full day, good day, week worth + eating, meals, food + look, example, show, plan',
      'calorie day, protein day + look',
      'full day, whole day, sample + meals, menu',
      'week, days + meal ideas, menus',
      'plan meals + tomorrow, today, days, week',
    ],
  },
  filling_foods: {
    rank: 'concern',
    keywords: ['stay full, full longer, fuller, satiating', `satiating + ${FOOD}, hungry`],
  },
  sweet_ideas: {
    keywords: [
      'dessert, pudding',
      `dessert, pudding, sweet, sweet tooth + ideas, healthy, healthier, options, swap, alternative, good`,
      'dessert, pudding, sweet + protein, high protein',
    ],
  },
  missing_food: {
    rank: 'concern',
    keywords: [
      'foodie, miss food, miss eating, miss enjoying, miss cooking, not enjoy food, not enjoy eating',
      'food, eating, cooking, baking + grieving, mourning, joy, pleasure, hobby, looked forward',
      'food, eating, cooking, restaurants + loved, enjoy, looked forward + miss, sad',
      'food, eat + dull, miss + life, weekend, socialising',
      'miss + hungry, food noise, old appetite',
    ],
  },
  lighter_cooking: {
    rank: 'concern',
    keywords: [
      `lighten, lighter version, healthier version, healthy version, less oil, less greasy, low fat version`,
      `${DISH}, recipe + lighter, healthier, light, version`,
      'cream, mayo, mayonnaise, butter, oil, sour cream + swap, replace, substitute, instead, less',
      'lighter + cook, bake, dish, meal',
    ],
  },
  using_ingredients: {
    keywords: [`${INGREDIENT} + recipe, cook, season, marinade, leftover, roast, tin, glut, ideas, uses`],
  },
  leftovers: {
    rank: 'concern',
    keywords: [
      'reheat, leftovers',
      `${NAMED_FOOD}, cooked, leftovers, meal prep + freeze, long fridge, last fridge, days fridge,
        days old`,
      'food, leftovers + wasting, waste, wasteful',
    ],
  },
  cooking_for_one: {
    rank: 'concern',
    keywords: ['solo cooking, live alone, halve recipe, scale down'],
  },
  food_boredom: {
    rank: 'concern',
    keywords: [
      'same meals, food rut, variety meals',
      `${INGREDIENT}, salad, soup, food, meals, eating, meal prep + bored, fed up, variety, repetitive`,
    ],
  },
};
