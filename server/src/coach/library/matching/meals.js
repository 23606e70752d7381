import { FOOD, FRUIT, NAMED_FOOD } from './wordClasses.js';

export const MEAL_MATCHING = {
  balanced_meals: {
    rank: 'broad',
    keywords: [
      `eat, food, meal, diet, nutrition, nutrients, nutritious, balanced, macros, mediterranean,
        plate look, healthy eating, eat healthier, eat well, eat better`,
    ],
  },
  breakfast: {
    keywords: [
      'breakfast, brekkie, porridge, oatmeal, oats, cereal',
      'morning + eat, meal, protein, food',
      `breakfast, brekkie + protein, eggs, ideas, quick, good, healthy, light, not fancy, not face,
        not want`,
    ],
  },
  lunch: {
    keywords: [
      'lunch, lunchbox, sandwich, salad, midday meal, canteen',
      'food, eat, meal, pack + work, office',
      'lunchtime + eat, food, ideas',
      'lunch + protein, ideas, quick, good, healthy, pack',
      'canteen + pick, choose, bring, options',
      'lunches + bored, different',
    ],
  },
  dinner: {
    keywords: [
      `dinner, supper, evening meal, cook, recipe, soup recipe, soup ideas, eat tonight, tea tonight,
        air fryer, slow cooker, crockpot, weeknight`,
      'meal, dish + ideas, easy, quick, simple, light',
      'soup + good, protein, easy, healthy',
      'dinner, supper, tea + protein, ideas, quick, light, healthy, easy, cook',
      'dinner ideas, easy dinners, simple dinners + not bothered, fed up, shattered',
    ],
  },
  snacks: {
    keywords: [
      'snack, nibble, munch, peckish, bedtime snack, evening snack',
      'between meals + eat, ideas, good, healthy',
      'snack + protein, ideas, good, healthy, portable',
      'snack + evening, night, bed + light, good, ideas, not too heavy',
      'instead, swap, alternative + crisps, chips, biscuits, cookies',
    ],
  },
  meal_planning: {
    keywords: [
      `meal prep, food prep, plan meals, batch, shopping list, grocery, food shop, weekly shop, big shop,
        supermarket, trolley, freezer, pantry, staples, essentials, costco, tesco, stock up, not cook, prep`,
      'buy, stock + food, fridge, cupboard, kitchen',
      'food, shopping + throwing, waste, bin, spoils',
      'meal prep, batch + appetite, week, easy, simple',
    ],
  },
  budget_meals: {
    keywords: [
      `skint, aldi, lidl, tight budget, money tight, food stamps, food bank, grocery bill, food bill,
        food budget`,
      `budget, cheap, cheaper, cheapest, cheaply, inexpensive, afford, affordable, expensive, money, spend,
        cost, broke, fortune, bank, pricey + ${FOOD}, groceries, meat, shop, meal prep, recipe`,
      'protein + cheap, cheapest, budget, fortune, afford, expensive',
      'student, broke, skint, pension + buy, shop',
      'student, pension, benefits, quid + food, cook, eat + week, month',
    ],
  },
  family_meals: {
    keywords: [
      'separate meals, fussy, picky, cook twice, two dinners',
      'family, child, partner, household + cook, feed, meals, dinner, eats, snacks, junk, mealtimes',
    ],
  },
  fibre: {
    keywords: [
      'fibre, roughage, wholegrain, whole grain, chia, flaxseed, gut health',
      'fibre + vegetables, fruit, high, foods, enough, add',
    ],
  },
  carbohydrates: {
    keywords: [
      `carb, carbohydrate, keto, atkins, paleo, carnivore, bread, pasta, rice, potatoes, healthy fats,
        low fat, full fat, much fat, butter, avocado, olive oil, ketosis`,
    ],
  },
  trigger_foods: {
    rank: 'concern',
    keywords: [
      'greasy, fried, fatty, spicy, off limits, rich food, foods not eat, fry up, steer clear, stay away',
      `food, eat + avoid, shouldnt, trigger, stay away, steer clear, worse, worst, banned, forbidden,
        allowed, not agree, digest, tolerate`,
      `creamy, cream, sauce, cheese, onions, garlic, red meat, sugar, certain foods + upset, not agree,
        disagree, rough, tolerate, trigger, bother`,
      'foods + side effects, nausea, symptoms + worse, cause, trigger',
    ],
  },
  food_facts: {
    keywords: [
      'nutrition facts, nutritional value, nutrition label, food label, read label',
      `${NAMED_FOOD}, ${FRUIT} + calories, macros, nutrition facts`,
    ],
  },
};
